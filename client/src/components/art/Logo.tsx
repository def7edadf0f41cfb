import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const id = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={`${id}-tile`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#4ade80" />
          <Stop offset="1" stopColor="#16a34a" />
        </LinearGradient>
      </Defs>
      <Path
        fill={`url(#${id}-tile)`}
        d="M24 0H72A24 24 0 0 1 96 24V72A24 24 0 0 1 72 96H24A24 24 0 0 1 0 72V24A24 24 0 0 1 24 0Z"
      />
      <Path
        fill="none"
        stroke="#0f172a"
        strokeWidth="15"
        strokeLinecap="round"
        d="M67 22H47a26 26 0 0 0 0 52H62a13 13 0 0 0 0-26H52"
      />
      <Path
        fill="none"
        stroke="#f8fafc"
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeDasharray="6 7.4"
        d="M67 22H47a26 26 0 0 0 0 52H62a13 13 0 0 0 0-26H52"
      />
    </Svg>
  );
}
