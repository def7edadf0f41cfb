import { documentTypeSchema } from '@ghatline/domain/documents/schemas';
import type { ReactNode } from 'react';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

export function DocumentsSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-[66px] rounded-2xl" />
      {documentTypeSchema.options.map((type) => (
        <Skeleton key={type} className="h-[168px] rounded-2xl" />
      ))}
    </SkeletonGroup>
  );
}
