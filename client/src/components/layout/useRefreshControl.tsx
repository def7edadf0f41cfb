import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColor } from '../../theme/useThemeColor';

/** Pull to refresh. The indicator follows the rider's pull only, never a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const indicatorColor = useThemeColor('primary');
  const backgroundColor = useThemeColor('surface');
  if (!onRefresh || Platform.OS === 'web') return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={indicatorColor}
      colors={[indicatorColor]}
      progressBackgroundColor={backgroundColor}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
