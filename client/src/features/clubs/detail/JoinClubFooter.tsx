import { getStatusAfterJoin } from '@ghatline/domain/clubs/policy';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { errorDefinitions } from '@ghatline/domain/contract/errors';
import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { describeJoinResult } from '../core/clubTexts';

function MembershipNotice({ membership }: Pick<Club, 'membership'>): ReactNode {
  const { invitedTo } = useLocalSearchParams<{ invitedTo?: string }>();
  const reasonText = membership?.declineReason ? ` “${membership.declineReason}”` : '';
  switch (membership?.status) {
    case 'pending':
      return <Banner icon={Hourglass} message="Your request is waiting for an admin" />;
    case 'declined':
      return (
        <Banner tone="neutral" icon={Info} message={`Your request was declined.${reasonText}`} />
      );
    case 'removed':
      return <Banner tone="neutral" icon={Info} message="An admin removed you from this club" />;
    case 'banned':
      return (
        <Banner tone="red" icon={Ban} message={errorDefinitions.BANNED.displayText + reasonText} />
      );
  }
  if (!invitedTo) return null;
  const message =
    invitedTo === 'ride'
      ? 'That ride is for members. Join the club to see it.'
      : 'You’re invited to this club';
  return <Banner tone="green" icon={MailOpen} message={message} />;
}

/** The state of an outsider's request, and what they can do next. */
export function JoinClubFooter({
  club,
  onOpenForm,
}: {
  club: Club;
  onOpenForm: () => void;
}): ReactNode {
  const { id: clubId, membership } = club;
  const joining = useApiMutation('joinClub', {
    successText: (result) => describeJoinResult(club, result),
  });
  const withdrawal = useApiMutation('leaveClub', { successText: 'Request withdrawn' });
  const nextStatus = getStatusAfterJoin(club.privacy, membership);
  const needsForm = nextStatus === 'pending' || club.joinQuestions.length > 0;

  return (
    <>
      {/* The footer does not scroll, and a decline reason can be 200 characters long. */}
      <MaxFontScaleContext value={1.2}>
        <MembershipNotice membership={membership} />
      </MaxFontScaleContext>
      {nextStatus !== membership?.status && (
        <Button
          label={nextStatus === 'active' ? 'Join club' : 'Ask to join'}
          isLoading={joining.isPending}
          onPress={needsForm ? onOpenForm : () => joining.mutate({ clubId })}
        />
      )}
      {membership?.status === 'pending' && (
        <Button
          label="Withdraw request"
          variant="outline"
          isLoading={withdrawal.isPending}
          onPress={() => withdrawal.mutate({ clubId })}
        />
      )}
    </>
  );
}
