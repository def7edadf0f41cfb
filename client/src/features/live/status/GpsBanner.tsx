import { SECOND_MS } from '@ghatline/domain/common/time';
import type { Fix } from '@ghatline/domain/tracking/pings';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useEffect, useState } from 'react';
import { WarningBanner } from '../../../components/feedback/WarningBanner';
import { useLocationStore } from '../../tracking/location/locationService';

const FIX_TIMEOUT_MS = 30 * SECOND_MS;
/** With only approximate location allowed, a phone reports an accuracy of kilometres. */
const MIN_APPROXIMATE_ACCURACY_M = 1000;

/** Without it, a frozen or wrong instruction would look current, and distance would be lost unseen. */
export function GpsBanner(): ReactNode {
  const position = useLocationStore((state) => state.position);
  const [expiredPosition, setExpiredPosition] = useState<Fix | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpiredPosition(position), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  if (!position) return null;
  if ((position.accuracyM ?? 0) >= MIN_APPROXIMATE_ACCURACY_M) {
    return <WarningBanner icon={LocateOff} text="Weak GPS. Is precise location allowed?" />;
  }
  return (
    position === expiredPosition && (
      <WarningBanner icon={LocateOff} text="No GPS signal. Is location on?" />
    )
  );
}
