import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: fieldCount }, (_, index) => (
        <View
          key={index}
          className="h-14 justify-center gap-2 rounded-xl border border-border bg-surface px-3"
        >
          <Skeleton className="h-2 w-1/5" />
          <Skeleton className="h-4 w-3/5" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
