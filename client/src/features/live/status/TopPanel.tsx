import type { Ride } from '@ghatline/domain/rides/schemas';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { type GuidanceNotice, InstructionPanel } from '../../guidance/components/InstructionPanel';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { useLocationStore } from '../../tracking/location/locationService';
import { useRideTracker } from '../../tracking/tracker/useRideTracker';
import { ConnectionBanner } from './ConnectionBanner';
import { GpsBanner } from './GpsBanner';
import { LocationPromptRow } from './LocationPromptRow';
import { SharingRow } from './SharingRow';

const NOTICES = {
  blocked: { icon: LocateOff, headline: 'Location is off', detail: 'Allow it for directions' },
  stopped: { icon: NavigationOff, headline: 'Tracking is off', detail: 'Your distance is saved' },
  noSteps: { icon: CloudDownload, headline: 'Follow the line', detail: 'Turns need a signal' },
  locating: { icon: Locate, headline: 'Finding you', detail: 'Waiting for GPS' },
};

export function TopPanel({ ride, route }: { ride: Ride; route: GuidedRoute }): ReactNode {
  const { status } = useRideTracker(ride);
  const { permission = 'granted' } = useLocationPermission();
  const isBlocked = useLocationStore((state) => state.isBlocked) || permission !== 'granted';

  function selectNotice(): GuidanceNotice {
    if (isBlocked) return NOTICES.blocked;
    if (status === 'finished' || status === 'parked') return NOTICES.stopped;
    return route.steps.length === 0 ? NOTICES.noSteps : NOTICES.locating;
  }

  return (
    <Card padding="none">
      <InstructionPanel rideId={ride.id} notice={selectNotice()} />
      {isBlocked ? <LocationPromptRow /> : <SharingRow ride={ride} />}
      <GpsBanner />
      <ConnectionBanner />
    </Card>
  );
}
