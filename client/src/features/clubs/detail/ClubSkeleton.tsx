import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { Screen } from '../../../components/layout/Screen';
import { COVER_HEIGHT } from './ClubHero';

export function ClubSkeleton(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Screen title="Club" header={null} body="fixed">
      <FloatingHeader fallbackHref="/clubs" />
      <View className="sm:min-h-48" style={{ height: top + COVER_HEIGHT }}>
        <Skeleton className="flex-1 rounded-none" />
      </View>
      <View className="flex-row gap-2 pl-3 pr-4">
        <View className="-mt-3 rounded-3xl bg-background p-1">
          <Skeleton className="h-[68px] w-[68px] rounded-[20px]" />
        </View>
        <View className="flex-1 gap-2 pt-3">
          <Skeleton className="h-6 w-4/5" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      </View>
      <View className="gap-4 p-4">
        <View className="flex-row justify-around">
          <Skeleton className="h-10 w-16" />
          <Skeleton className="h-10 w-16" />
          <Skeleton className="h-10 w-16" />
        </View>
        <Skeleton className="h-16 rounded-2xl" />
        <ListSkeleton rowCount={3} leading="thumbnail" />
      </View>
    </Screen>
  );
}
