import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useThemeColor } from '../../theme/useThemeColor';

const SIDE_PEAKS_PATH =
  'M0 126L48 60Q54 52 60 60L76 81L41.6 126ZM162 78.5L178 56Q184 48 190 56L240 126H198.4Z';
const MAIN_PEAK_PATH = 'M34 136L112 34Q120 24 128 34L206 136Z';
/** A disc with a notch where the right peak covers it, because the peaks are translucent. */
const SUN_PATH = 'M176.5 58.1A16 16 0 1 1 191.5 58.1L190 56Q184 48 178 56Z';
const TRAIL_PATH =
  'M86 128H150a11 11 0 0 0 0-22H100a10 10 0 0 1 0-20H133a8.5 8.5 0 0 0 0-17H118Q104 67 112 55L119 44';

export function MountainIllustration(): ReactNode {
  const gradientId = useId();
  const rockColor = useThemeColor('input-border');
  const sunColor = useThemeColor('gold-light');
  const trailColor = useThemeColor('primary');
  const flagColor = useThemeColor('foreground');
  const ringColor = useThemeColor('white');
  // A compact screen needs the height for the action under the picture.
  const height = useIsCompactScreen() ? 88 : 140;
  return (
    <Svg
      aria-hidden
      width={240}
      height={height}
      viewBox="0 0 240 140"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={rockColor} stopOpacity={0.85} />
          <Stop offset="0.95" stopColor={rockColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={SUN_PATH} fill={sunColor} />
      <Path d={SIDE_PEAKS_PATH} fill={`url(#${gradientId})`} opacity={0.7} />
      <Path d={MAIN_PEAK_PATH} fill={`url(#${gradientId})`} />
      <Path
        d={TRAIL_PATH}
        fill="none"
        stroke={trailColor}
        strokeWidth={3.5}
        strokeDasharray="6 7"
      />
      <Path
        d="M120 29V6H136L132 11.5L136 17H120"
        fill={flagColor}
        stroke={flagColor}
        strokeWidth={2}
      />
      <Circle cx={76} cy={128} r={6} fill={trailColor} stroke={ringColor} strokeWidth={2.5} />
    </Svg>
  );
}
