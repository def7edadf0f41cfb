import { formatKilometres, formatMonth, formatNumber } from '@ghatline/domain/common/format';
import { toIndiaTime } from '@ghatline/domain/common/time';
import type { RiderStats } from '@ghatline/domain/tracking/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { joinClassNames } from '../../../theme/classNames';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;

type MonthlyDistance = RiderStats['monthlyDistances'][number];

interface MonthBarProps extends MonthlyDistance {
  maxKm: number;
  isCurrent: boolean;
}

function MonthBar({ monthStartAt, distanceKm, maxKm, isCurrent }: MonthBarProps): ReactNode {
  const labelProps = {
    variant: 'caption',
    color: isCurrent ? 'foreground' : 'muted',
    weight: isCurrent ? 'semibold' : 'regular',
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(monthStartAt)}: ${formatKilometres(distanceKm)}`}
      className="flex-1 items-center gap-1"
    >
      <Text {...labelProps}>{formatNumber(Math.round(distanceKm))}</Text>
      <View
        className={joinClassNames(
          'w-8 rounded-b-sm rounded-t-md',
          isCurrent ? 'bg-primary' : 'bg-input-border',
        )}
        style={{ height: Math.max(MIN_BAR_HEIGHT, (distanceKm / (maxKm || 1)) * MAX_BAR_HEIGHT) }}
      />
      <Text {...labelProps}>{toIndiaTime(monthStartAt).format('MMM')}</Text>
    </View>
  );
}

export function MonthlyDistanceCard({ months }: { months: MonthlyDistance[] }): ReactNode {
  const maxKm = Math.max(...months.map(({ distanceKm }) => distanceKm));
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text role="heading" aria-level={2} variant="smallLabel" className="flex-1">
          Distance by month
        </Text>
        <Text variant="caption" color="muted">
          km
        </Text>
      </View>
      {maxKm === 0 && (
        <Text variant="small" color="muted">
          Open Live ride when you set off, and your distance shows up here.
        </Text>
      )}
      <View className="-mx-2 flex-row items-end">
        {months.map((month) => (
          <MonthBar
            key={month.monthStartAt}
            {...month}
            maxKm={maxKm}
            isCurrent={month === months.at(-1)}
          />
        ))}
      </View>
    </Card>
  );
}
