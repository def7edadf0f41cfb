import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { HomeRidesSection } from '../../rides/components/HomeRidesSection';
import { HomeHeader } from '../components/HomeHeader';

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  return (
    <Screen isTab header={<HomeHeader />} onRefresh={() => queryClient.invalidateQueries()}>
      <HomeRidesSection />
    </Screen>
  );
}
