import { Platform } from 'react-native';
import { useLocationStore } from '../../tracking/location/locationService';
import { useSosStore } from './sosStore';

/**
 * Whether an undelivered alert is retried only while the app is open. In the background, only the
 * arrival of a fix runs a retry, and a browser may suspend the page altogether.
 */
export function useIsRetryForegroundOnly(): boolean {
  const isUndelivered = useSosStore(({ ownAlert }) => ownAlert?.isDelivered === false);
  const isReceivingFixes = useLocationStore(
    ({ position, isBlocked }) => position !== null && !isBlocked,
  );
  return isUndelivered && (Platform.OS === 'web' || !isReceivingFixes);
}
