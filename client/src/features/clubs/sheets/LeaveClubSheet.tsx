import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { ClubSheetProps } from './clubSheetProps';

export function LeaveClubSheet({ club, onClose }: ClubSheetProps): ReactNode {
  const leaving = useApiMutation('leaveClub', {
    successText: `You left ${club.name}`,
    onSuccess: onClose,
  });
  const returnText =
    club.privacy === 'open'
      ? 'You can join again at any time.'
      : 'To come back, you need an admin’s approval.';
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Leave ${club.name}?`}
      message={`You lose your place on its members-only rides. ${returnText}`}
      confirmLabel="Leave club"
      isLoading={leaving.isPending}
      onConfirm={() => leaving.mutate({ clubId: club.id })}
    />
  );
}
