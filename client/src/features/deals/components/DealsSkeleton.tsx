import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

export function DealsSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-xl" />
            <Skeleton className="h-4 w-2/5" />
          </View>
          <Skeleton className="h-7 w-4/5" />
          <Skeleton className="h-12 rounded-xl" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
