import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

const BAR_CLASSES = ['h-6', 'h-9', 'h-14', 'h-11', 'h-20', 'h-16'];

export function ProfileSkeleton({ hasChart = false }: { hasChart?: boolean }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Card padding="none" className="h-[68px] flex-row items-center justify-around">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} className="h-9 w-1/5" />
        ))}
      </Card>
      {hasChart && (
        <Card className="h-44 justify-between">
          <Skeleton className="h-4 w-32" />
          <View className="flex-row items-end justify-around">
            {BAR_CLASSES.map((heightClass) => (
              <Skeleton key={heightClass} className={`w-8 ${heightClass}`} />
            ))}
          </View>
        </Card>
      )}
      <Skeleton className="mt-2 h-4 w-20" />
      <View className="flex-row gap-3">
        <Skeleton className="h-16 flex-1 rounded-2xl" />
        <Skeleton className="h-16 flex-1 rounded-2xl" />
      </View>
      <Skeleton className="mt-2 h-4 w-32" />
      <View className="h-24 flex-row justify-around">
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} className="gap-2">
            <Skeleton className="h-12 w-12 rounded-full" />
            <Skeleton className="h-3" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}
