import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Deferred } from '../../../components/layout/Deferred';
import { Screen } from '../../../components/layout/Screen';
import { NearbyClubsSection } from '../../clubs/home/NearbyClubsSection';
import { OwnClubsSection } from '../../clubs/home/OwnClubsSection';
import { PendingRequestsBanner } from '../../clubs/home/PendingRequestsBanner';
import { OwnBalances } from '../../expenses/components/OwnBalances';
import { RejectedWriteBanners } from '../../expenses/components/RejectedWriteBanners';
import { UpcomingRidesSection } from '../../rides/home/UpcomingRidesSection';
import { HomeSosBanners } from '../../sos/components/HomeSosBanners';
import { SosButton } from '../../sos/components/SosButton';
import { HomeHeader } from '../components/HomeHeader';

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  return (
    <Screen
      isTab
      header={<HomeHeader />}
      footer={<SosButton isWide />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <HomeSosBanners />
      <PendingRequestsBanner />
      <RejectedWriteBanners />
      <UpcomingRidesSection />
      <Deferred>
        <OwnClubsSection />
        <OwnBalances scope="unsettled" />
        <NearbyClubsSection />
      </Deferred>
    </Screen>
  );
}
