import { memo, type ReactNode, useMemo } from 'react';
import { useStableValue } from '../../../hooks/useStableValue';
import type { CameraTarget } from '../../maps/core/camera';
import { listCornerBoxes } from '../../maps/core/coveredAreas';
import { useGroup } from '../components/GroupProvider';
import { layOutRiderMarkers } from '../core/markerLayout';
import { listControlBoxes } from './MapControls';
import { RiderMarker } from './RiderMarker';

interface RiderMarkersProps {
  rideId: string;
  view: CameraTarget;
}

export const RiderMarkers = memo(function RiderMarkers({
  rideId,
  view,
}: RiderMarkersProps): ReactNode {
  const members = useGroup();
  const layouts = useMemo(
    () => layOutRiderMarkers(members, view, [...listControlBoxes(view), ...listCornerBoxes(view)]),
    [members, view],
  );
  // A layout that has not changed keeps its identity, so its marker does not render.
  const layoutsByUserId = useStableValue(
    Object.fromEntries(layouts.map((layout) => [layout.participant.userId, layout])),
  );
  return Object.entries(layoutsByUserId).map(([userId, layout]) => (
    <RiderMarker key={userId} rideId={rideId} layout={layout} />
  ));
});
