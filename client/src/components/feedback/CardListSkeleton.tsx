import type { ReactNode } from 'react';
import { Card } from '../Card';
import { RowSkeleton } from './ListSkeleton';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const CARD_COUNT = 3;

/** Cards that each hold a rider and a paragraph, followed by `children`. */
export function CardListSkeleton({ children }: { children?: ReactNode }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} padding="rows" className="gap-3 pb-5 pt-1">
          <RowSkeleton />
          <Skeleton className="h-3" />
          <Skeleton className="h-3 w-4/5" />
          {children}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
