import type { Ride } from '@ghatline/domain/rides/schemas';
import { type ReactNode, startTransition, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/layout/Screen';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useWakeLock } from '../../../platform/useWakeLock';
import { useGuidedRoute } from '../../guidance/hooks/useGuidedRoute';
import type { CameraMode } from '../core/liveCamera';
import { useLiveSession } from '../hooks/useLiveSession';
import { LiveMap } from '../map/LiveMap';
import { CONTROL_CLEARANCE, MapControls } from '../map/MapControls';
import { BottomPanel } from '../panel/BottomPanel';
import { TopPanel } from '../status/TopPanel';
import { GroupProvider } from './GroupProvider';

/** The map continues behind the rounded corners of the bottom panel. */
const PANEL_OVERLAP = 24;
const TOP_MARGIN = 12;

/** Neither a fix nor a ping renders this component: its parts subscribe for themselves. */
export function LiveRide({ ride }: { ride: Ride }): ReactNode {
  const route = useGuidedRoute(ride);
  const [cameraMode, setCameraMode] = useState<CameraMode>({ kind: 'follow' });
  const [isExpanded, setIsExpanded] = useState(false);
  const [topPanelSize, handleTopPanelLayout] = useMeasuredSize();
  const top = Math.max(useSafeAreaInsets().top, TOP_MARGIN);
  const topInset = top + (topPanelSize?.height ?? 0);
  useLiveSession(ride, route);
  useWakeLock();

  function showRider(participantNumber: number): void {
    setCameraMode({ kind: 'rider', participantNumber });
    setIsExpanded(false);
  }

  return (
    <GroupProvider ride={ride} route={route}>
      <Screen
        title="Live ride"
        header={null}
        body="fixed"
        toastRightInset={isExpanded ? 0 : CONTROL_CLEARANCE}
        bottomPanel={
          <BottomPanel
            ride={ride}
            route={route}
            isExpanded={isExpanded}
            onExpandedChange={(value) => startTransition(() => setIsExpanded(value))}
            onSelectRider={showRider}
          />
        }
      >
        <View className="absolute inset-x-0 top-0" style={{ bottom: -PANEL_OVERLAP }}>
          <LiveMap
            ride={ride}
            route={route}
            cameraMode={cameraMode}
            padding={{ top: topInset, bottom: PANEL_OVERLAP }}
            onUserMove={() => cameraMode.kind !== 'free' && setCameraMode({ kind: 'free' })}
          />
        </View>
        <View className="absolute inset-x-4" style={{ top }} onLayout={handleTopPanelLayout}>
          <TopPanel ride={ride} route={route} />
        </View>
        {!isExpanded && (
          <MapControls
            rideId={ride.id}
            topInset={topInset}
            cameraMode={cameraMode}
            onCameraModeChange={(mode) => startTransition(() => setCameraMode(mode))}
          />
        )}
      </Screen>
    </GroupProvider>
  );
}
