import { formatCount } from '@ghatline/domain/common/format';
import { canManageRide } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { EndRideSheet } from '../../rides/sheets/EndRideSheet';
import { SosButton } from '../../sos/components/SosButton';
import { useRideTracker } from '../../tracking/tracker/useRideTracker';
import { FinishRideSheet } from './FinishRideSheet';
import { GroupList } from './GroupList';
import { FreshnessCounts, RiderAlertBanner } from './GroupStatus';
import { PanelHeader } from './PanelHeader';
import { ProgressSummary } from './ProgressSummary';

interface BottomPanelProps {
  ride: Ride;
  route: GuidedRoute;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onSelectRider: (participantNumber: number) => void;
}

/** Unlike a `Sheet` it is not modal: the map, the next turn and SOS stay usable while it is open. */
export function BottomPanel(props: BottomPanelProps): ReactNode {
  const { ride, route, isExpanded, onExpandedChange, onSelectRider } = props;
  const [openSheet, setOpenSheet] = useState<'end' | 'finish' | null>(null);
  const { status } = useRideTracker(ride);
  const isCompact = useIsCompactScreen();
  const canEnd = ride.state === 'active' && canManageRide(ride);
  const canFinish = status === 'tracking';
  const title = formatCount(ride.joinedCount, 'rider');
  const sheetProps = { ride, onClose: () => setOpenSheet(null) };
  const finishProps = {
    label: 'Finish my ride',
    variant: 'outline',
    onPress: () => setOpenSheet('finish'),
  } as const;

  return (
    <View
      className="-mx-px max-h-[60%] rounded-t-3xl border border-b-0 border-border bg-surface"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      <PanelHeader isExpanded={isExpanded} onExpandedChange={onExpandedChange}>
        {isExpanded ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="heading">{title}</Text>
            <FreshnessCounts />
          </View>
        ) : (
          <>
            <RiderAlertBanner />
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <ProgressSummary ride={ride} route={route} />
              </View>
              <Button
                label={isCompact ? String(ride.joinedCount) : title}
                accessibilityLabel={`Show ${title}`}
                icon={isCompact ? List : ChevronUp}
                variant="neutral"
                className="max-w-[48%]"
                onPress={() => onExpandedChange(true)}
              />
            </View>
          </>
        )}
      </PanelHeader>
      {isExpanded && (
        <GroupList
          ride={ride}
          footer={canEnd && canFinish ? <Button {...finishProps} className="mx-4 mt-2" /> : null}
          onSelectRider={onSelectRider}
        />
      )}
      <View className="flex-row gap-3 px-4 py-3">
        <SosButton className="flex-1" />
        {canEnd ? (
          <Button
            label="End ride"
            icon={Flag}
            variant="outline"
            onPress={() => setOpenSheet('end')}
          />
        ) : (
          canFinish && <Button {...finishProps} className="max-w-[50%]" />
        )}
      </View>
      {openSheet === 'end' && <EndRideSheet {...sheetProps} />}
      {openSheet === 'finish' && <FinishRideSheet {...sheetProps} />}
    </View>
  );
}
