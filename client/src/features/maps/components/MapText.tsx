import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { useMapTheme } from '../hooks/useMapTheme';

/** One line with a halo. Like the base map's own labels, it ignores the system text size. */
export function MapText({ style, ...textProps }: ComponentProps<typeof Text>): ReactNode {
  const { colors } = useMapTheme();
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      style={[{ textShadowColor: colors.land, textShadowRadius: 3 }, style]}
      {...textProps}
    />
  );
}
