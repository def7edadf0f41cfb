import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { formatCount, getFirstName } from '@ghatline/domain/common/format';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { DestructiveRow } from '../../../components/sheets/DestructiveRow';

interface RemoveMemberRowProps {
  clubId: string;
  member: ClubMember;
  onRemoved: () => void;
}

export function RemoveMemberRow({
  clubId,
  member: { userId, name },
  onRemoved,
}: RemoveMemberRowProps): ReactNode {
  const [ban, setBan] = useState(false);
  const firstName = getFirstName(name);
  const rideCount = useApiQuery('getClubMember', { clubId, userId }).data?.upcomingRideCount;
  const consequence = rideCount
    ? `They lose their place on ${formatCount(rideCount, 'ride')}`
    : 'They lose access to the club’s rides';
  const removal = useApiMutation('removeMember', {
    successText: `${firstName} was ${ban ? 'banned' : 'removed'}`,
    onSuccess: onRemoved,
  });

  return (
    <DestructiveRow
      row={{ title: 'Remove from club', subtitle: consequence, icon: UserRoundMinus }}
      title={`Remove ${firstName}?`}
      message={`${consequence}, and ${ban ? 'can’t come back unless you unban them' : 'need an admin’s approval to come back'}.`}
      confirmLabel={ban ? 'Remove and ban' : 'Remove'}
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate({ clubId, userId, ban })}
    >
      <SwitchRow
        title={`Also ban ${firstName}`}
        subtitle="They can’t ask again or join any club ride, even a public one."
        value={ban}
        onChange={setBan}
      />
    </DestructiveRow>
  );
}
