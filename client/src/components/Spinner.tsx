import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColor } from '../theme/useThemeColor';

export function Spinner({ color = 'muted' }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden color={useThemeColor(color)} />;
}
