import { formatCount, formatDayAndTime } from '@ghatline/domain/common/format';
import { listJoined } from '@ghatline/domain/rides/participants';
import { hasJoinedRide } from '@ghatline/domain/rides/policy';
import { getStartWindowOpening, isStartWindowOpen } from '@ghatline/domain/rides/schedule';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { isTransientError } from '../../../api/errorPredicates';
import { showRequestError, useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { showToast } from '../../../components/feedback/toastStore';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useServerTime } from '../../../hooks/useServerTime';
import { usePorts } from '../../../ports/Ports';
import { LocationDeniedSheet } from '../../location/components/LocationDeniedSheet';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { startRideOffline, startTracking } from '../../tracking/tracker/trackerControls';
import { describeBike } from '../core/rideLabels';
import { CallButton } from './CallButton';

export function StartRideButton({ ride }: { ride: Ride }): ReactNode {
  const ports = usePorts();
  const now = useServerTime();
  const { permission, requestPermission } = useLocationPermission();
  const [openSheet, setOpenSheet] = useState<'locationDenied' | 'missingRiders' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const start = useApiMutation('startRide', {
    successText: 'Ride started',
    onSuccess(startedRide) {
      closeSheet();
      if (!hasJoinedRide(startedRide)) return router.dismissTo(`/ride/${ride.id}`);
      startTracking(ports, startedRide);
      router.push(`/ride/${ride.id}/live`);
    },
    onError(error) {
      if (!isTransientError(error) || !hasJoinedRide(ride)) return showRequestError(error);
      closeSheet();
      startRideOffline(ports, ride);
      showToast('No signal. The ride starts for everyone once you’re connected.');
      router.push(`/ride/${ride.id}/live`);
    },
  });
  const missingRiders = listJoined(ride).filter(
    ({ userId, isCheckedIn }) => !isCheckedIn && userId !== ride.viewer.userId,
  );

  async function requestStart(): Promise<void> {
    const isAllowed = permission === 'granted' || (await requestPermission()) === 'granted';
    if (!isAllowed) setOpenSheet('locationDenied');
    else if (missingRiders.length > 0) setOpenSheet('missingRiders');
    else start.mutate({ rideId: ride.id });
  }

  if (!isStartWindowOpen(ride, now)) {
    const label = `Start opens ${joinFacts([formatDayAndTime(getStartWindowOpening(ride))])}`;
    return <Button isDisabled label={label} onPress={() => undefined} />;
  }
  return (
    <>
      <Button
        label="Start ride"
        icon={Navigation}
        isLoading={start.isPending}
        onPress={() => void requestStart()}
      />
      <LocationDeniedSheet
        isOpen={openSheet === 'locationDenied'}
        reason="Starting a ride needs your location, for directions and for the group’s map."
        onRetry={() => void requestStart()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'missingRiders'}
        title={
          missingRiders.length === 0
            ? 'Everyone is here'
            : `${formatCount(missingRiders.length, 'rider isn’t', 'riders aren’t')} here yet`
        }
        message="Riders who are late keep their place, and can catch up."
        confirmLabel="Start now"
        cancelLabel="Wait"
        isDestructive={false}
        isLoading={start.isPending}
        onConfirm={() => start.mutate({ rideId: ride.id })}
        onClose={closeSheet}
      >
        <DividedList>
          {missingRiders.map((rider) => (
            <ListRow
              key={rider.userId}
              leading={<RiderAvatar rider={rider} />}
              title={rider.name}
              subtitle={describeBike(rider)}
              numberOfLines={2}
              action={<CallButton participant={rider} />}
            />
          ))}
        </DividedList>
      </ConfirmSheet>
    </>
  );
}
