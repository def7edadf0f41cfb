import { type ReactNode, useId } from 'react';
import { useStableValue } from '../../../hooks/useStableValue';
import type { MapSurfaceProps } from '../components/mapProps';
import { listCornerBoxes, listEdgeBoxes } from '../core/coveredAreas';
import { buildReservationOverlay } from './overlays';
import { useOverlay } from './useOverlay';

/** Hides the labels that a still map's edges or overlays would cut, since it cannot be dragged. */
export function FrameReservation({ target, padding, coveredCorners }: MapSurfaceProps): ReactNode {
  const sourceId = useId();
  const boxes = [...listEdgeBoxes(target, padding), ...listCornerBoxes(target, coveredCorners)].map(
    (box) => ({ ...box, x: box.x - target.width / 2, y: box.y - target.height / 2 }),
  );
  useOverlay(useStableValue(buildReservationOverlay(sourceId, target.center, boxes)));
  return null;
}
