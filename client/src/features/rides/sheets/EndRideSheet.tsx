import { listJoined } from '@ghatline/domain/rides/participants';
import type { Participant } from '@ghatline/domain/rides/schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { DividedList } from '../../../components/DividedList';
import { CheckboxRow } from '../../../components/forms/CheckboxRow';
import { IconText } from '../../../components/IconText';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { SectionHeader } from '../../../components/SectionHeader';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RideSheetProps } from './rideSheetProps';

const UNSEEN_NOTE = (
  <IconText icon={CircleAlert} color="amber-text">
    Not checked in, never on the map
  </IconText>
);

function wasSeen({ isCheckedIn, hasPinged }: Participant): boolean {
  return isCheckedIn || hasPinged;
}

export function EndRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const [absentUserIds, setAbsentUserIds] = useState<string[]>([]);
  const end = useApiMutation('endRide', { successText: 'Ride completed', onSuccess: onClose });
  // A first ping causes no `changed` message, so `hasPinged` is fetched when the sheet opens.
  const { data: latestRide = ride } = useApiQuery('getRide', { rideId: ride.id }, { staleTime: 0 });
  const riders = listJoined(latestRide).sort(
    (first, second) => Number(wasSeen(first)) - Number(wasSeen(second)),
  );

  function setAbsence(userId: string, isAbsent: boolean): void {
    setAbsentUserIds((userIds) =>
      isAbsent ? [...userIds, userId] : userIds.filter((id) => id !== userId),
    );
  }

  return (
    <ConfirmSheet
      isOpen
      title="End the ride?"
      message="It ends for everyone, and counts in each rider’s stats."
      confirmLabel="End ride"
      cancelLabel="Keep riding"
      isLoading={end.isPending}
      onConfirm={() => end.mutate({ rideId: ride.id, absentUserIds })}
      onClose={onClose}
    >
      {riders.length > 1 && (
        <>
          <SectionHeader title="Tick anyone who didn’t ride" />
          <DividedList>
            {riders.map((rider) => (
              <CheckboxRow
                key={rider.userId}
                leading={<RiderAvatar rider={rider} />}
                title={rider.name}
                subtitle={!wasSeen(rider) && UNSEEN_NOTE}
                isChecked={absentUserIds.includes(rider.userId)}
                onChange={(isAbsent) => setAbsence(rider.userId, isAbsent)}
              />
            ))}
          </DividedList>
        </>
      )}
    </ConfirmSheet>
  );
}
