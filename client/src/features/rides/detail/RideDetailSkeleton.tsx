import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { Screen } from '../../../components/layout/Screen';

export function RideDetailSkeleton(): ReactNode {
  return (
    <Screen title="Ride" header={null} body="fixed">
      <FloatingHeader fallbackHref="/rides" />
      <SkeletonGroup>
        <Skeleton className="h-[260px] rounded-none" />
        <View className="gap-3 p-4">
          <Skeleton className="h-7 w-3/5" />
          <Skeleton className="h-4 w-4/5" />
          <RowSkeleton leading="tile" />
          <Skeleton className="h-16 rounded-2xl" />
          <Skeleton className="h-32 rounded-2xl" />
        </View>
      </SkeletonGroup>
    </Screen>
  );
}
