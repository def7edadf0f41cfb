import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { formatMonth } from '@ghatline/domain/common/format';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { joinFacts } from '../../../components/joinFacts';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentUser } from '../../../session/sessionStore';
import { MembershipPill } from '../components/MembershipPill';
import { describeRideCount, formatLastRide } from '../core/clubTexts';

interface MemberRowProps {
  member: ClubMember;
  onPress: (userId: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, onPress }: MemberRowProps): ReactNode {
  const { userId, name, bikes, joinedAt, lastRideAt } = member;
  const isCurrentUser = userId === useCurrentUser().id;
  return (
    <Touchable className="flex-row gap-3 py-3.5" onPress={() => onPress(userId)}>
      <RiderAvatar rider={member} size={44} />
      <View className="flex-1 gap-0.5">
        <MaxFontScaleContext value={1.5}>
          <View className="flex-row items-start gap-3">
            <Text variant="label" numberOfLines={2} className="flex-1">
              {isCurrentUser ? `${name} (you)` : name}
            </Text>
            <MembershipPill membership={member} />
          </View>
          {bikes.length > 0 && (
            <Text variant="small" color="neutral-text" numberOfLines={1} className="mb-0.5">
              {bikes[0]}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {joinFacts([
              joinedAt && `Joined ${formatMonth(joinedAt)}`,
              describeRideCount(member),
              lastRideAt && `Latest ${formatLastRide(lastRideAt, getServerTimeMs())}`,
            ])}
          </Text>
        </MaxFontScaleContext>
      </View>
    </Touchable>
  );
});
