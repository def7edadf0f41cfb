import type { Coordinate } from '@ghatline/domain/common/geo';
import { type ReactNode, useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useThemeColor } from '../../../theme/useThemeColor';
import { MapMarker } from '../../maps/components/MapMarker';
import { useMapTheme } from '../../maps/hooks/useMapTheme';

const Z_INDEX = 20;
/** Android draws a marker's bitmap again for each new rotation. */
const ROTATION_STEP_DEGREES = 10;

function OwnSymbol({ rotation }: { rotation: number | null }): ReactNode {
  const { routeLine } = useMapTheme().colors;
  return (
    <Svg width={60} height={60} viewBox="-30 -30 60 60">
      <Circle r={30} fill={routeLine} opacity={0.22} />
      <Circle r={18} fill={useThemeColor('white')} />
      {rotation === null ? (
        <Circle r={10} fill={routeLine} />
      ) : (
        <Path d="M0-12 9 9 0 5-9 9Z" fill={routeLine} transform={`rotate(${rotation})`} />
      )}
    </Svg>
  );
}

interface OwnMarkerProps {
  coordinate: Coordinate;
  /** Degrees clockwise from the top of the map. Null until the rider has moved. */
  direction: number | null;
}

export function OwnMarker({ coordinate, direction }: OwnMarkerProps): ReactNode {
  const rotation =
    direction && Math.round(direction / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES;
  const symbol = useMemo(() => <OwnSymbol rotation={rotation} />, [rotation]);
  return (
    <MapMarker coordinate={coordinate} zIndex={Z_INDEX} accessibilityLabel="Your position">
      {symbol}
    </MapMarker>
  );
}
