import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Box } from '@ghatline/domain/maps/labelPlacement';
import { LABEL_HEIGHT } from '@ghatline/domain/maps/waypointLayout';
import { WAYPOINT_SYMBOL_SIZE, type WaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import type { ReactNode } from 'react';
import { estimateLabelWidth } from '../core/routeMarkers';
import { LabelledSymbol } from './LabelledSymbol';
import { MapMarker } from './MapMarker';
import { MapText } from './MapText';
import { WaypointSymbol } from './WaypointSymbol';

const SYMBOL_BOX: Box = { x: 0, y: 0, width: WAYPOINT_SYMBOL_SIZE, height: WAYPOINT_SYMBOL_SIZE };
/** Wider than the symbol, so that the waypoint's own town is not named a second time. */
const SYMBOL_CLEARANCE_BOX: Box = { x: 0, y: 0, width: 48, height: 48 };
/** The start is on top, so that on a round trip it shows inside the larger end symbol. */
const Z_INDEXES: Record<WaypointKind, number> = { stop: 1, end: 2, start: 3 };

interface WaypointMarkerProps {
  kind: WaypointKind;
  coordinate: Coordinate;
  label?: string;
  /** Relative to `coordinate`. By default the label is above the symbol. */
  labelBox?: Box;
}

function getBoxAboveSymbol(label: string): Box {
  const y = -(WAYPOINT_SYMBOL_SIZE + LABEL_HEIGHT) / 2;
  return { x: 0, y, width: estimateLabelWidth(label), height: LABEL_HEIGHT };
}

export function WaypointMarker({
  kind,
  coordinate,
  label,
  labelBox = label ? getBoxAboveSymbol(label) : SYMBOL_BOX,
}: WaypointMarkerProps): ReactNode {
  return (
    <MapMarker
      coordinate={coordinate}
      zIndex={Z_INDEXES[kind]}
      reservedBoxes={[SYMBOL_CLEARANCE_BOX, labelBox]}
    >
      <LabelledSymbol
        symbol={<WaypointSymbol kind={kind} />}
        symbolSize={WAYPOINT_SYMBOL_SIZE}
        labelBox={label ? labelBox : null}
      >
        <MapText weight="semibold" className="shrink">
          {label}
        </MapText>
      </LabelledSymbol>
    </MapMarker>
  );
}
