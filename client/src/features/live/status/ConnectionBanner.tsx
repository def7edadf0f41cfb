import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useConnectionStatus } from '../../../api/realtime';
import { useIsOnline } from '../../../components/feedback/useIsOnline';
import { WarningBanner } from '../../../components/feedback/WarningBanner';

export function ConnectionBanner(): ReactNode {
  const isReconnecting = useConnectionStatus() === 'reconnecting';
  // A socket on a dead network stays open until its heartbeat times out.
  const isOnline = useIsOnline();
  if (isOnline && !isReconnecting) return null;
  return <WarningBanner icon={WifiOff} text="Connection lost. Reconnecting…" />;
}
