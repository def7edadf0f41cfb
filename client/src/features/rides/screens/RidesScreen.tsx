import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/layout/Screen';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { JoinByCodeSheet } from '../../invites/components/JoinByCodeSheet';
import { RideList, type RideScope } from '../components/RideList';

const TABS = [
  { value: 'mine', label: 'My rides' },
  { value: 'discover', label: 'Discover' },
  { value: 'history', label: 'Past' },
] as const;

function setScope(scope: RideScope): void {
  router.setParams({ scope });
}

export function RidesScreen(): ReactNode {
  const { scope: scopeParameter } = useLocalSearchParams();
  const scope = TABS.find(({ value }) => value === scopeParameter)?.value ?? 'mine';
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  return (
    <Screen
      isTab
      title="Rides"
      body="fixed"
      actions={
        <Button label="Join by code" variant="text" onPress={() => setIsEnteringCode(true)} />
      }
      subheader={<SegmentedTabs tabs={TABS} value={scope} onChange={setScope} />}
      footer={<Button label="Create ride" icon={Plus} onPress={() => router.push('/ride/new')} />}
    >
      <RideList key={scope} scope={scope} onDiscover={() => setScope('discover')} />
      <JoinByCodeSheet isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
    </Screen>
  );
}
