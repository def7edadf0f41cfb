import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconText } from '../IconText';
import { useIsOnline } from './useIsOnline';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" className="mb-2 items-center bg-amber-fill px-4 py-2">
      <IconText icon={WifiOff} variant="smallLabel" color="amber-text">
        You’re offline
      </IconText>
    </View>
  );
}
