import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SegmentedTabs } from '../../../components/SegmentedTabs';

const TABS = [
  { value: 'rides', label: 'Rides' },
  { value: 'members', label: 'Members' },
  { value: 'about', label: 'About' },
] as const;

/** The tab that the route's `tab` parameter selects. */
export function useClubTab(): (typeof TABS)[number]['value'] {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return TABS.find(({ value }) => value === tab)?.value ?? 'rides';
}

export function ClubTabs(): ReactNode {
  return (
    <SegmentedTabs tabs={TABS} value={useClubTab()} onChange={(tab) => router.setParams({ tab })} />
  );
}
