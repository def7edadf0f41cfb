import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function CardSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card padding="none">
        <Skeleton className="aspect-[12/5] w-full rounded-none" />
        <View className="gap-3 p-4">
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-3 w-4/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
