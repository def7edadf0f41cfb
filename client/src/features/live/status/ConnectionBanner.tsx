import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectionStatus } from '../../../api/realtime';
import { useIsOnline } from '../../../components/feedback/useIsOnline';
import { IconText } from '../../../components/IconText';

export function ConnectionBanner(): ReactNode {
  const isReconnecting = useConnectionStatus() === 'reconnecting';
  // A socket on a dead network stays open until its heartbeat times out.
  const isOnline = useIsOnline();
  if (isOnline && !isReconnecting) return null;
  return (
    <View aria-live="polite" className="items-center bg-amber-fill px-4 py-2">
      <IconText icon={WifiOff} variant="smallLabel" color="amber-text">
        Connection lost. Reconnecting…
      </IconText>
    </View>
  );
}
