import { hasJoinedRide } from '@ghatline/domain/rides/policy';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RideSheetProps } from './rideSheetProps';

export function TakeOverRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const takeOver = useApiMutation('takeOverRide', {
    successText: 'You’re in charge of this ride',
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      isOpen
      title="Take over this ride?"
      message={`You ${hasJoinedRide(ride) ? 'become' : 'join it as'} its organiser, and can cancel it or hand it on. The current organiser keeps their place and is told.`}
      confirmLabel="Take over"
      isDestructive={false}
      isLoading={takeOver.isPending}
      onConfirm={() => takeOver.mutate({ rideId: ride.id })}
      onClose={onClose}
    />
  );
}
