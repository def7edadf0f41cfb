import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../ListCard';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const LEADING_CLASSES = {
  circle: 'h-10 w-10 rounded-full',
  tile: 'h-10 w-10 rounded-xl',
  thumbnail: 'h-14 w-16 rounded-xl',
};

interface RowSkeletonProps {
  leading?: keyof typeof LEADING_CLASSES;
}

interface ListSkeletonProps extends RowSkeletonProps {
  rowCount?: number;
  isInCard?: boolean;
}

export function RowSkeleton({ leading = 'circle' }: RowSkeletonProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5">
      <Skeleton className={LEADING_CLASSES[leading]} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </View>
  );
}

export function ListSkeleton({
  rowCount = 5,
  leading,
  isInCard = false,
}: ListSkeletonProps): ReactNode {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <RowSkeleton key={index} leading={leading} />
  ));
  return <SkeletonGroup>{isInCard ? <ListCard>{rows}</ListCard> : rows}</SkeletonGroup>;
}
