import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColor } from '../theme/useThemeColor';

export function Spinner({ color = 'muted' }: { color?: ColorToken }): ReactNode {
  return <ActivityIndicator aria-hidden color={useThemeColor(color)} />;
}
