import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';

/** Two bars that start at the middle of the chart, and three that end there. */
const BAR_CLASSES = [
  'left-1/2 w-1/2',
  'left-1/2 w-1/5',
  'right-1/2 w-1/6',
  'right-1/2 w-1/4',
  'right-1/2 w-2/5',
];

function BalancesSkeleton(): ReactNode {
  return (
    <View className="py-2.5">
      {BAR_CLASSES.map((barClass) => (
        <View key={barClass} className="h-8 flex-row items-center gap-3">
          <Skeleton className="h-3 w-1/5" />
          <View className="h-5 flex-1">
            <Skeleton className={`absolute h-5 rounded-md ${barClass}`} />
          </View>
          <Skeleton className="h-3 w-1/6" />
        </View>
      ))}
    </View>
  );
}

function TotalsSkeleton(): ReactNode {
  return (
    <View className="h-10 flex-row items-center">
      {[0, 1, 2].map((index) => (
        <View key={index} className="flex-1 gap-2">
          <Skeleton className="h-3 w-1/2" />
          <Skeleton className="h-4 w-3/5" />
        </View>
      ))}
    </View>
  );
}

export function LedgerSkeleton({ isSettling }: { isSettling: boolean }): ReactNode {
  return (
    <>
      <Card className="gap-3">
        <View className="gap-2">
          <Skeleton className="h-3 w-16" />
          <Skeleton className="h-8 w-32" />
        </View>
        <Divider />
        {isSettling ? <BalancesSkeleton /> : <TotalsSkeleton />}
      </Card>
      {isSettling && <Skeleton className="my-1 h-4 w-32" />}
      {isSettling ? <ListSkeleton rowCount={3} isInCard /> : <ListSkeleton leading="tile" />}
    </>
  );
}
