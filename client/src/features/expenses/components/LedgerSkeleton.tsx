import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';

export function LedgerSkeleton({ isSettling }: { isSettling: boolean }): ReactNode {
  return (
    <>
      <Card className="gap-3">
        <View className="gap-2">
          <Skeleton className="h-3 w-16" />
          <Skeleton className="h-8 w-32" />
        </View>
        <Divider />
        <Skeleton className={isSettling ? 'h-44' : 'h-10'} />
      </Card>
      {isSettling ? <ListSkeleton rowCount={3} isInCard /> : <ListSkeleton leading="tile" />}
    </>
  );
}
