import type { ReactNode } from 'react';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

export function ProfileSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-[68px] rounded-2xl" />
      <Skeleton className="h-44 rounded-2xl" />
      <Skeleton className="mt-2 h-4 w-20" />
      <Skeleton className="h-16 rounded-2xl" />
      <Skeleton className="mt-2 h-4 w-32" />
      <Skeleton className="h-24 rounded-2xl" />
    </SkeletonGroup>
  );
}
