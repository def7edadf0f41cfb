import type { Padding } from '@ghatline/domain/maps/projection';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { type ReactNode, startTransition, useState } from 'react';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { useGuidance } from '../../guidance/guidanceStore';
import { MapView } from '../../maps/components/MapView';
import type { CameraTarget } from '../../maps/core/camera';
import { useHasStreets } from '../../maps/hooks/useHasStreets';
import { useLocationStore } from '../../tracking/location/locationService';
import { useGroup } from '../components/GroupProvider';
import { type CameraMode, selectCamera } from '../core/liveCamera';
import { OwnMarker } from './OwnMarker';
import { RiderMarkers } from './RiderMarkers';
import { RouteLayer } from './RouteLayer';
import { RejoinLine } from './RejoinLine';

interface LiveMapProps {
  ride: Ride;
  route: GuidedRoute;
  cameraMode: CameraMode;
  padding: Partial<Padding>;
  onUserMove: () => void;
}

export function LiveMap({ ride, route, cameraMode, ...mapProps }: LiveMapProps): ReactNode {
  const { id: rideId, waypoints } = ride;
  const [view, setView] = useState<CameraTarget | null>(null);
  const ownPosition = useLocationStore((state) => state.position);
  const guidance = useGuidance(rideId);
  const subjects = {
    ownPosition,
    ownProgress: guidance.progress,
    members: useGroup(),
    waypoints,
    hasStreets: useHasStreets(),
    currentZoom: view?.zoom,
  };
  const ownHeading = ownPosition?.heading ?? null;
  const mapHeading = (cameraMode.kind === 'follow' ? ownHeading : view?.heading) ?? 0;

  return (
    <MapView
      {...mapProps}
      isInteractive
      accessibilityLabel={`Live map of ${ride.title}`}
      camera={selectCamera(cameraMode, subjects)}
      onViewChange={(newView) => startTransition(() => setView(newView))}
      className="flex-1"
    >
      <RouteLayer route={route.source} waypoints={waypoints} />
      {view && <RiderMarkers rideId={rideId} view={view} />}
      {ownPosition && (
        <>
          <RejoinLine guidance={guidance} position={ownPosition} />
          <OwnMarker
            coordinate={ownPosition}
            direction={ownHeading === null ? null : ownHeading - mapHeading}
          />
        </>
      )}
    </MapView>
  );
}
