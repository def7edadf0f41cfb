import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { Screen } from '../../../components/layout/Screen';

export function ClubSkeleton(): ReactNode {
  return (
    <Screen title="Club" header={null} body="fixed">
      <FloatingHeader fallbackHref="/clubs" />
      <Skeleton className="h-40 rounded-none" />
      <View className="gap-4 p-4">
        <Skeleton className="h-7 w-3/5" />
        <Skeleton className="h-12 w-full" />
        <ListSkeleton rowCount={4} />
      </View>
    </Screen>
  );
}
