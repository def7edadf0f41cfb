import type { ClubSummary } from '@ghatline/domain/clubs/schemas';
import { formatCount } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ClubCover } from '../../../components/art/ClubCover';
import { Card } from '../../../components/Card';
import { Emblem } from '../../../components/Emblem';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { MembershipPill } from './MembershipPill';

/** The card is half a screen wide. */
const MAX_FONT_SCALE = 1.4;

export function ClubCard({ club }: { club: ClubSummary }): ReactNode {
  const { id, name, pendingCount } = club;
  return (
    <Card padding="none" className="grow basis-2/5" onPress={() => router.push(`/club/${id}`)}>
      <View className="aspect-[3/1] min-h-[72px] w-full">
        <ClubCover clubId={id} />
      </View>
      <View className="-mt-6 ml-2 self-start rounded-2xl bg-surface p-1">
        <Emblem id={id} name={name} photoUrl={club.emblemUrl} />
      </View>
      <View className="grow px-3 pb-3 pt-1">
        <Text variant="smallLabel" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </Text>
        <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="grow">
          {formatCount(club.memberCount, 'member')}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1">
          <MembershipPill membership={club.membership} />
          {pendingCount > 0 && <Pill label={formatCount(pendingCount, 'request')} tone="amber" />}
        </View>
      </View>
    </Card>
  );
}

export function ClubCardSkeleton(): ReactNode {
  return (
    <Card padding="none" className="flex-1">
      <Skeleton className="h-[72px] rounded-none" />
      <View className="gap-2 px-3 pb-3 pt-8">
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-3 w-1/2" />
        <Skeleton className="h-6 w-16 rounded-full" />
      </View>
    </Card>
  );
}
