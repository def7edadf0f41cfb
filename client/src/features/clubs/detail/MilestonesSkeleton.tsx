import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RowSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

export function MilestonesSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Card padding="rows" className="gap-3 pb-5 pt-2">
        <RowSkeleton />
        <Skeleton className="h-2" />
        <Skeleton className="h-3 w-1/4" />
      </Card>
      <View className="flex-row gap-3">
        {[0, 1, 2].map((index) => (
          <Card key={index} padding="none" className="flex-1 items-center gap-3 py-5">
            <Skeleton className="h-14 w-14 rounded-full" />
            <Skeleton className="h-3 w-3/5" />
            <Skeleton className="h-2 w-2/5" />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}
