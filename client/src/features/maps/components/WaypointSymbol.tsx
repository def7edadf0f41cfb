import {
  WAYPOINT_SYMBOL_SIZE,
  WAYPOINT_SYMBOLS,
  type WaypointKind,
} from '@ghatline/domain/maps/waypointSymbols';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useMapTheme } from '../hooks/useMapTheme';

const VIEW_BOX = [-0.5, -0.5, 1, 1].map((ratio) => ratio * WAYPOINT_SYMBOL_SIZE).join(' ');

export function WaypointSymbol({ kind }: { kind: WaypointKind }): ReactNode {
  const { colors } = useMapTheme();
  return (
    <Svg width={WAYPOINT_SYMBOL_SIZE} height={WAYPOINT_SYMBOL_SIZE} viewBox={VIEW_BOX} aria-hidden>
      {WAYPOINT_SYMBOLS[kind].map(({ path, fill }) => (
        <Path key={path} d={path} fill={colors[fill]} />
      ))}
    </Svg>
  );
}
