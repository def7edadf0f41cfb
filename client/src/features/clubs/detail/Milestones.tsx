import {
  formatMilestone,
  formatMilestoneAmount,
  type MilestoneProgress,
} from '@ghatline/domain/clubs/milestones';
import { formatMonth, formatNumber } from '@ghatline/domain/common/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { QueryView } from '../../../components/feedback/QueryView';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { getMilestoneIcon } from './milestoneIcons';
import { MilestonesSkeleton } from './MilestonesSkeleton';

function getProgress({ reachedAt, value, threshold }: MilestoneProgress): number {
  return reachedAt ? 1 : value / threshold;
}

function NextMilestoneCard({ milestone }: { milestone: MilestoneProgress }): ReactNode {
  const { kind, value, threshold } = milestone;
  const title =
    kind === 'km' ? `${formatMilestone(milestone)} together` : formatMilestone(milestone);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Badge icon={getMilestoneIcon(milestone)} progress={getProgress(milestone)} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            Next up
          </Text>
          <Text variant="subheading" weight="bold" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
        </View>
      </View>
      <ProgressBar value={value} max={threshold} label={title} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallLabel">{formatMilestoneAmount(kind, value)}</Text>
        <Text variant="small" color="muted">
          {formatMilestoneAmount(kind, Math.max(0, threshold - value))} to go
        </Text>
      </View>
    </Card>
  );
}

function MilestoneTile({ milestone }: { milestone: MilestoneProgress }): ReactNode {
  const { reachedAt, value, threshold } = milestone;
  const titleVariant = useIsNarrowScreen() ? 'caption' : 'smallLabel';
  return (
    <View accessible className="w-1/3 p-1.5">
      <Card padding="none" className="grow items-center px-1 py-5">
        <Badge icon={getMilestoneIcon(milestone)} progress={getProgress(milestone)} />
        <Text
          variant={titleVariant}
          weight="semibold"
          maxFontSizeMultiplier={1.3}
          className="mt-3 text-center"
        >
          {formatMilestone(milestone)}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
          {reachedAt
            ? formatMonth(reachedAt)
            : `${formatNumber(Math.floor(value))} of ${formatNumber(threshold)}`}
        </Text>
      </Card>
    </View>
  );
}

export function Milestones({ clubId }: { clubId: string }): ReactNode {
  const query = useApiQuery('listClubMilestones', { clubId });
  const milestones = query.data?.items ?? [];
  const reachedMilestones = milestones.filter(({ reachedAt }) => reachedAt);
  const [nearestMilestone, ...laterMilestones] = milestones
    .filter(({ reachedAt }) => !reachedAt)
    .sort((first, second) => getProgress(second) - getProgress(first));

  return (
    <>
      <SectionHeader
        title="Milestones"
        detail={
          reachedMilestones.length > 0
            ? `${reachedMilestones.length} of ${milestones.length} reached`
            : undefined
        }
      />
      <QueryView query={query} skeleton={<MilestonesSkeleton />}>
        {() => (
          <>
            {nearestMilestone && <NextMilestoneCard milestone={nearestMilestone} />}
            <View className="-m-1.5 flex-row flex-wrap">
              {[...reachedMilestones, ...laterMilestones].map((milestone) => (
                <MilestoneTile key={formatMilestone(milestone)} milestone={milestone} />
              ))}
            </View>
          </>
        )}
      </QueryView>
    </>
  );
}
