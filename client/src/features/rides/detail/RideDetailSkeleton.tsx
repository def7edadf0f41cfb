import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RowSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { Screen } from '../../../components/layout/Screen';
import { useRideMapHeight } from './useRideMapHeight';

export function RideDetailSkeleton(): ReactNode {
  return (
    <Screen
      title="Ride"
      header={null}
      body="scrollFullWidth"
      footer={<Skeleton className="h-14 rounded-xl" />}
    >
      <FloatingHeader fallbackHref="/rides" />
      <SkeletonGroup>
        <View style={{ height: useRideMapHeight() }}>
          <Skeleton className="flex-1 rounded-none" />
        </View>
        <View className="gap-3 p-4">
          <View className="-mb-2.5">
            <Skeleton className="my-1 h-6 w-3/5" />
            <Skeleton className="my-1.5 h-3 w-4/5" />
            <RowSkeleton leading="tile" />
          </View>
          <View className="flex-row flex-wrap gap-3">
            {['lead', 'sweep'].map((role) => (
              <Card key={role} padding="none" className="min-w-40 flex-1 px-3">
                <RowSkeleton />
              </Card>
            ))}
          </View>
          <Card padding="rows" className="pt-5">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="mb-4 mt-5 h-2" />
            <RowSkeleton leading="tile" />
            <RowSkeleton leading="tile" />
          </Card>
        </View>
      </SkeletonGroup>
    </Screen>
  );
}
