import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { RideList } from '../components/RideList';

export function RideHistoryScreen(): ReactNode {
  return (
    <Screen title="Ride history" body="fixed" fallbackHref="/profile">
      <RideList scope="history" onDiscover={() => router.dismissTo('/rides?scope=discover')} />
    </Screen>
  );
}
