import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useThemeColor } from '../theme/useThemeColor';
import { Icon } from './Icon';

/** Starts at the top vertex and runs clockwise, so that a dash draws the progress. */
const HEXAGON_PATH = 'M28 3L49.65 15.5V40.5L28 53L6.35 40.5V15.5Z';
const HEXAGON_PERIMETER = 150;
const INNER_HEXAGON_PATH = 'M28 6L47.05 17V39L28 50L8.95 39V17Z';

interface BadgeProps {
  icon: LucideIcon;
  /** From 0 to 1. At 1 the badge is earned. */
  progress: number;
  size?: number;
}

export function Badge({ icon, progress, size = 56 }: BadgeProps): ReactNode {
  const gradientId = useId();
  const lightGoldColor = useThemeColor('gold-light');
  const goldColor = useThemeColor('gold');
  const engravingColor = useThemeColor('gold-text');
  const backgroundColor = useThemeColor('background');
  const trackColor = useThemeColor('border');
  const progressColor = useThemeColor('primary');
  const isEarned = progress >= 1;
  const gradient = `url(#${gradientId})`;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 56 56" fill="none" strokeLinejoin="round">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={lightGoldColor} />
            <Stop offset="1" stopColor={goldColor} />
          </LinearGradient>
        </Defs>
        <Path
          d={HEXAGON_PATH}
          fill={isEarned ? gradient : backgroundColor}
          stroke={isEarned ? gradient : trackColor}
          strokeWidth={isEarned ? 5 : 3}
        />
        {isEarned && <Path d={INNER_HEXAGON_PATH} stroke={engravingColor} strokeOpacity={0.25} />}
        {!isEarned && progress > 0 && (
          <Path
            d={HEXAGON_PATH}
            stroke={progressColor}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[progress * HEXAGON_PERIMETER, HEXAGON_PERIMETER]}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={icon} size={Math.round(size * 0.42)} color={isEarned ? 'gold-text' : 'muted'} />
      </View>
    </View>
  );
}
