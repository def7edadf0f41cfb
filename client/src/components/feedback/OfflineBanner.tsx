import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from './useIsOnline';
import { WarningBanner } from './WarningBanner';

export function OfflineBanner({ className }: { className?: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View className={className}>
      <WarningBanner icon={WifiOff} text="You’re offline" />
    </View>
  );
}
