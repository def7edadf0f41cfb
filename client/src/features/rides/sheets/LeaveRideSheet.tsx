import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { getLeaveTexts } from '../core/signUpTexts';
import type { RideSheetProps } from './rideSheetProps';

export function LeaveRideSheet({ ride, onClose }: RideSheetProps): ReactNode {
  const { action, consequence, result } = getLeaveTexts(ride);
  const isPrivate = ride.visibility === 'private';
  const leave = useApiMutation('leaveRide', {
    successText: result,
    onSuccess() {
      onClose();
      if (isPrivate) router.dismissTo('/rides');
    },
  });
  return (
    <ConfirmSheet
      isOpen
      title={`${action}?`}
      message={isPrivate ? `${consequence} You’ll need the code to come back.` : consequence}
      confirmLabel={action}
      cancelLabel="Stay"
      isLoading={leave.isPending}
      onConfirm={() => leave.mutate({ rideId: ride.id })}
      onClose={onClose}
    />
  );
}
