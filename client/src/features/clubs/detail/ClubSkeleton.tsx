import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import { Screen } from '../../../components/layout/Screen';
import { CoverHeader } from './ClubHeaders';
import { HeroCover } from './ClubHero';
import { ClubTabs, useClubTab } from './ClubTabs';
import { MilestonesSkeleton } from './MilestonesSkeleton';

function OverviewSkeleton(): ReactNode {
  return (
    <>
      <View className="-ml-1 flex-row gap-2">
        <View className="-mt-6 rounded-3xl bg-background p-1">
          <Skeleton className="h-[68px] w-[68px] rounded-[20px]" />
        </View>
        <View className="flex-1 gap-2">
          <Skeleton className="h-6 w-4/5" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      </View>
      <View className="flex-row justify-around py-1">
        <Skeleton className="h-10 w-16" />
        <Skeleton className="h-10 w-16" />
        <Skeleton className="h-10 w-16" />
      </View>
      <Skeleton className="h-16 rounded-2xl" />
      <Skeleton className="h-16 rounded-2xl" />
      <ListSkeleton rowCount={3} leading="thumbnail" />
    </>
  );
}

function RosterSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="h-12 rounded-xl" />
      <View className="flex-row gap-2">
        <Skeleton className="h-12 w-12 rounded-xl" />
        <Skeleton className="h-12 w-20 rounded-xl" />
        <Skeleton className="h-12 w-20 rounded-xl" />
      </View>
      <ListSkeleton rowCount={7} />
    </>
  );
}

function AboutSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="mt-2 h-4" />
      <Skeleton className="h-4 w-4/5" />
      <Skeleton className="h-3 w-3/5" />
      <Skeleton className="mt-3 h-4 w-24" />
      <MilestonesSkeleton />
    </>
  );
}

const TAB_SKELETONS = { rides: OverviewSkeleton, members: RosterSkeleton, about: AboutSkeleton };

/** The cover depends only on `clubId`, so it is drawn before the club has loaded. */
export function ClubSkeleton({ clubId }: { clubId: string }): ReactNode {
  const tab = useClubTab();
  const TabSkeleton = TAB_SKELETONS[tab];
  return (
    <Screen title="Club" header={null} body="fixed">
      <LightStatusBar />
      {tab === 'rides' ? (
        <>
          <FloatingHeader fallbackHref="/clubs" />
          <HeroCover clubId={clubId} />
        </>
      ) : (
        <>
          <CoverHeader clubId={clubId} />
          <ClubTabs />
        </>
      )}
      <View className="gap-3 px-4 pt-3">
        <TabSkeleton />
      </View>
    </Screen>
  );
}
