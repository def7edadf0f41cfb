import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useThemeColor } from '../../../theme/useThemeColor';

const DIAL_SIZE = 244;
const RING_WIDTH = 12;
const CENTER = DIAL_SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - RING_WIDTH / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A red disc in a ring that fills clockwise as `progress` goes from 0 to 1. */
export function SosDial({
  progress = 0,
  children,
}: {
  progress?: number;
  children: ReactNode;
}): ReactNode {
  const trackColor = useThemeColor('red-fill');
  const progressColor = useThemeColor('danger-text');
  return (
    <View
      className="items-center justify-center self-center"
      style={{ width: DIAL_SIZE, height: DIAL_SIZE }}
    >
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Circle {...RING} stroke={trackColor} />
          {progress > 0 && (
            <Circle
              {...RING}
              stroke={progressColor}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <View className="h-48 w-48 items-center justify-center rounded-full bg-danger">
        {children}
      </View>
    </View>
  );
}
