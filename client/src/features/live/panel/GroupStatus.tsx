import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Pill } from '../../../components/Pill';
import { useGroup } from '../components/GroupProvider';
import { countByFreshness } from '../core/group';
import { summarizeAlerts } from '../core/groupTexts';

const FRESHNESS_TONES = [
  ['live', 'green'],
  ['stale', 'amber'],
  ['offline', 'neutral'],
] as const;

export function FreshnessCounts(): ReactNode {
  const members = useGroup();
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      {FRESHNESS_TONES.map(([freshness, tone]) => {
        const count = countByFreshness(members, freshness);
        const label = `${count} ${freshness}`;
        return count > 0 && <Pill key={freshness} label={label} tone={tone} />;
      })}
    </View>
  );
}

export function RiderAlertBanner(): ReactNode {
  const message = summarizeAlerts(useGroup());
  return message && <Banner icon={TriangleAlert} message={message} />;
}
