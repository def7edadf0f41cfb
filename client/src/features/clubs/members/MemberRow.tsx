import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../session/sessionStore';
import { MembershipPill } from '../components/MembershipPill';
import { describeLastRide, describeMemberHistory } from '../core/clubTexts';

interface MemberRowProps {
  member: ClubMember;
  onPress: (userId: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, onPress }: MemberRowProps): ReactNode {
  const { userId, name, bikes, lastRideAt } = member;
  const isCurrentUser = userId === useCurrentUser().id;
  return (
    <ListRow
      title={isCurrentUser ? `${name} (you)` : name}
      subtitle={
        <>
          {bikes.length > 0 && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {bikes[0]}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {describeMemberHistory(member)}
            {lastRideAt !== null && `\n${describeLastRide(lastRideAt)}`}
          </Text>
        </>
      }
      leading={<RiderAvatar rider={member} />}
      trailing={<MembershipPill membership={member} />}
      onPress={() => onPress(userId)}
    />
  );
});
