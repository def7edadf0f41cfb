import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Box } from '@ghatline/domain/maps/labelPlacement';
import { LABEL_HEIGHT } from '@ghatline/domain/maps/waypointLayout';
import { WAYPOINT_SYMBOL_SIZE, type WaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { estimateLabelWidth } from '../core/routeMarkers';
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

/** A box is wider than its text, so text beside the symbol is aligned towards it. */
function getTextAlignment({ x, y }: Box): 'left' | 'center' | 'right' {
  if (Math.abs(y) >= WAYPOINT_SYMBOL_SIZE / 2) return 'center';
  return x > 0 ? 'left' : 'right';
}

export function WaypointMarker({
  kind,
  coordinate,
  label,
  labelBox = label ? getBoxAboveSymbol(label) : SYMBOL_BOX,
}: WaypointMarkerProps): ReactNode {
  // Symmetric about the symbol, because a marker is centred on its coordinate.
  const width = Math.max(WAYPOINT_SYMBOL_SIZE, 2 * Math.abs(labelBox.x) + labelBox.width);
  const height = Math.max(WAYPOINT_SYMBOL_SIZE, 2 * Math.abs(labelBox.y) + labelBox.height);
  const labelStyle = {
    left: (width - labelBox.width) / 2 + labelBox.x,
    top: (height - labelBox.height) / 2 + labelBox.y,
    width: labelBox.width,
  };

  return (
    <MapMarker
      coordinate={coordinate}
      zIndex={Z_INDEXES[kind]}
      reservedBoxes={[SYMBOL_CLEARANCE_BOX, labelBox]}
    >
      <View className="items-center justify-center" style={{ width, height }}>
        <WaypointSymbol kind={kind} />
        {label ? (
          <View className="absolute" style={labelStyle}>
            <MapText weight="semibold" style={{ textAlign: getTextAlignment(labelBox) }}>
              {label}
            </MapText>
          </View>
        ) : null}
      </View>
    </MapMarker>
  );
}
