import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';

function ChipsSkeleton({ chipCount }: { chipCount: number }): ReactNode {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: chipCount }, (_, index) => (
        <Skeleton key={index} className="h-12 flex-1 rounded-xl" />
      ))}
    </View>
  );
}

export function ExpenseFormSkeleton(): ReactNode {
  return (
    <>
      <FormSkeleton fieldCount={2} />
      <ChipsSkeleton chipCount={4} />
      <FormSkeleton fieldCount={1} />
      <ChipsSkeleton chipCount={2} />
      <Skeleton className="my-1 h-4 w-28" />
      <ListSkeleton rowCount={4} isInCard />
    </>
  );
}
