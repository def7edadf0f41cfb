import { listJoined } from '@ghatline/domain/rides/participants';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Avatar } from '../../../components/Avatar';
import { DividedList } from '../../../components/DividedList';
import { CheckboxRow } from '../../../components/forms/CheckboxRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RideSheetProps } from './rideSheetProps';

export function EndRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const [absentUserIds, setAbsentUserIds] = useState<string[]>([]);
  const end = useApiMutation('endRide', { successText: 'Ride completed', onSuccess: onClose });
  const riders = listJoined(ride).sort(
    (first, second) => Number(first.isCheckedIn) - Number(second.isCheckedIn),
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
            {riders.map(({ userId, name, photoUrl, isCheckedIn }) => (
              <CheckboxRow
                key={userId}
                leading={<Avatar id={userId} name={name} photoUrl={photoUrl} />}
                title={name}
                subtitle={isCheckedIn ? '' : 'Never checked in'}
                isChecked={absentUserIds.includes(userId)}
                onChange={(isAbsent) => setAbsence(userId, isAbsent)}
              />
            ))}
          </DividedList>
        </>
      )}
    </ConfirmSheet>
  );
}
