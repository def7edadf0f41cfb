import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

const WAYPOINT_WIDTH_CLASSES = ['w-2/5', 'w-1/2', 'w-1/4'];

const TIME_CHOICES = (
  <View className="flex-row gap-2">
    {[0, 1, 2].map((index) => (
      <Skeleton key={index} className="h-12 flex-1 rounded-xl" />
    ))}
    <Skeleton className="h-12 w-12 rounded-xl" />
  </View>
);

export function RideFormSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-14 rounded-xl" />
      <Card padding="none">
        <Skeleton className="h-40 rounded-none" />
        {WAYPOINT_WIDTH_CLASSES.map((widthClass) => (
          <View key={widthClass} className="h-12 flex-row items-center gap-3 px-4">
            <Skeleton className="h-6 w-6 rounded-full" />
            <Skeleton className={`h-4 ${widthClass}`} />
          </View>
        ))}
      </Card>
      <View className="gap-2">
        <Skeleton className="my-1 h-3 w-20" />
        {TIME_CHOICES}
        {TIME_CHOICES}
      </View>
      <Skeleton className="h-14 rounded-xl" />
    </SkeletonGroup>
  );
}
