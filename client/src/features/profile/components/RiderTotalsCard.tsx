import { formatKilometres, formatNumber } from '@ghatline/domain/common/format';
import type { RiderProfile } from '@ghatline/domain/profile/riders';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { StatRow } from '../../../components/StatRow';

export function RiderTotalsCard({ stats }: Pick<RiderProfile, 'stats'>): ReactNode {
  return (
    <Card padding="none" className="py-3">
      <StatRow
        stats={[
          { label: 'Total distance', value: formatKilometres(stats.totalKm) },
          { label: 'Completed rides', value: formatNumber(stats.completedRideCount) },
          { label: 'Longest ride', value: formatKilometres(stats.longestRideKm) },
        ]}
      />
    </Card>
  );
}
