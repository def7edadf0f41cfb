import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { TabBar } from '../components/layout/TabBar';
import { usePendingRequestCount } from '../features/clubs/hooks/useOwnClubs';

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const tabs = [
    { name: 'index', label: 'Home', icon: House },
    { name: 'rides', label: 'Rides', icon: Route },
    { name: 'clubs', label: 'Clubs', icon: Users, badgeCount: usePendingRequestCount() },
    { name: 'deals', label: 'Deals', icon: TicketPercent },
    { name: 'profile', label: 'Profile', icon: CircleUserRound },
  ];
  return (
    <TabBar
      tabs={tabs}
      activeName={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
  );
}
