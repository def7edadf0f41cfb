import type { Ride } from '@ghatline/domain/rides/schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Switch } from '../../../components/forms/Switch';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { usePorts } from '../../../ports/Ports';
import { setLocationSharing } from '../../tracking/tracker/trackerControls';
import { useLocationSharing } from '../../tracking/tracker/useLocationSharing';
import { useRideTracker } from '../../tracking/tracker/useRideTracker';
import { StatusRow } from './StatusRow';

const STOPPED_TEXTS = { finished: 'You’ve finished', parked: 'Parked for 3 hours' };

export function SharingRow({ ride }: { ride: Ride }): ReactNode {
  const { status, isSharing, setSharing, startTracking } = useRideTracker(ride);
  const isAllowedByProfile = useLocationSharing();
  const [isConfirming, setIsConfirming] = useState(false);
  const ports = usePorts();

  function confirmSharing(): void {
    setLocationSharing(ports, true);
    setSharing(true);
    setIsConfirming(false);
  }

  if (status === 'finished' || status === 'parked') {
    return (
      <StatusRow icon={CircleCheck} text={STOPPED_TEXTS[status]}>
        <Button label="Resume" variant="text" size="large" onPress={startTracking} />
      </StatusRow>
    );
  }
  const sharingText = ride.state === 'active' ? 'Sharing your location' : 'Sharing from the start';
  return (
    <StatusRow
      icon={isSharing ? Radio : EyeOff}
      iconColor={isSharing ? 'primary' : 'muted'}
      text={isSharing ? sharingText : 'Location not shared'}
    >
      <Switch
        label="Share my location"
        value={isSharing}
        onChange={(isOn) =>
          isOn && !isAllowedByProfile ? setIsConfirming(true) : setSharing(isOn)
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Share your location on rides?"
        message="This turns on location sharing in Privacy. Only the riders on a ride see you, and only while it’s under way."
        confirmLabel="Turn on"
        cancelLabel="Not now"
        isDestructive={false}
        onConfirm={confirmSharing}
        onClose={() => setIsConfirming(false)}
      />
    </StatusRow>
  );
}
