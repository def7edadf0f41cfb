import { formatMilestone } from '@ghatline/domain/clubs/milestones';
import { formatDuration, formatKilometres } from '@ghatline/domain/common/format';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { ACHIEVEMENTS } from '@ghatline/domain/tracking/achievements';
import type { RideCompletion } from '@ghatline/domain/tracking/completion';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { getMilestoneIcon } from '../../clubs/detail/milestoneIcons';
import { ACHIEVEMENT_ICONS } from '../../profile/components/achievementIcons';

const UNKNOWN_VALUE = '–';

interface AwardCardProps {
  icon: LucideIcon;
  caption: string;
  title: string;
  message: string;
}

function AwardCard({ icon, caption, title, message }: AwardCardProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 rounded-2xl bg-amber-fill p-4">
      <Badge icon={icon} progress={1} size={60} />
      <View className="flex-1">
        <Text variant="caption" weight="semibold" color="amber-text">
          {caption}
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="small">{message}</Text>
      </View>
    </View>
  );
}

function RideTotalsCard({ completion }: { completion: RideCompletion }): ReactNode {
  const { actualKm, durationMinutes, riderCount, ownDistanceKm } = completion;
  const distance = actualKm > 0 ? formatKilometres(actualKm) : UNKNOWN_VALUE;
  const time = durationMinutes === null ? UNKNOWN_VALUE : formatDuration(durationMinutes);
  const ownDistance = ownDistanceKm ? formatKilometres(ownDistanceKm) : distance;
  return (
    <Card padding="compact" className="gap-2">
      <StatRow
        stats={[
          { label: 'Distance', value: distance },
          { label: 'Time', value: time },
          { label: riderCount === 1 ? 'Rider' : 'Riders', value: riderCount },
        ]}
      />
      {ownDistance !== distance && (
        <Text variant="small" color="muted" className="text-center">
          You rode {ownDistance}
        </Text>
      )}
    </Card>
  );
}

export function CompletionSummary({ ride }: { ride: Ride }): ReactNode {
  const query = useApiQuery('getRideCompletion', { rideId: ride.id });
  return (
    <QueryView query={query} skeleton={<Skeleton className="h-16 rounded-2xl" />}>
      {(completion) => (
        <>
          <RideTotalsCard completion={completion} />
          {completion.achievements.map(({ code }) => (
            <AwardCard
              key={code}
              icon={ACHIEVEMENT_ICONS[code]}
              caption="Achievement earned"
              title={ACHIEVEMENTS[code].title}
              message={
                ACHIEVEMENTS[code].counter === 'totalKm'
                  ? `This ride took you to ${formatKilometres(completion.ownTotalKm)}.`
                  : 'The badge is on your profile.'
              }
            />
          ))}
          {completion.clubMilestones.map((milestone) => (
            <AwardCard
              key={`${milestone.kind}-${milestone.threshold}`}
              icon={getMilestoneIcon(milestone)}
              caption="Club milestone"
              title={formatMilestone(milestone)}
              message={`${ride.clubName ?? 'The club'} got there on this ride.`}
            />
          ))}
        </>
      )}
    </QueryView>
  );
}
