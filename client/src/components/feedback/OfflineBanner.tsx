import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from './useIsOnline';
import { WarningBanner } from './WarningBanner';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View className="mb-2">
      <WarningBanner icon={WifiOff} text="You’re offline" />
    </View>
  );
}
