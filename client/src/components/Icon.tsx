import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColor } from '../theme/useThemeColor';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
}: IconProps): ReactNode {
  const strokeColor = useThemeColor(color);
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} />
    </View>
  );
});
