import { type Padding, subtractPadding } from '@ghatline/domain/maps/projection';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useStableValue } from '../../../hooks/useStableValue';
import { joinClassNames } from '../../../theme/classNames';
import { completePadding, type MapCamera, resolveCamera } from '../core/camera';
import type { CoveredCorners } from '../core/coveredAreas';
import { useMapTheme } from '../hooks/useMapTheme';
import type { MapEventProps } from './mapProps';
import { MapSurface } from './MapSurface';

export interface MapViewProps extends MapEventProps {
  accessibilityLabel: string;
  /** The map moves whenever this value changes. Null leaves it where it is. */
  camera: MapCamera | null;
  /** What the screen's overlays cover. The camera and the attribution keep to the rest. */
  padding?: Partial<Padding>;
  /** Smaller overlays, which only labels avoid. */
  coveredCorners?: CoveredCorners;
  /** When false, a drag over the map scrolls the screen. */
  isInteractive?: boolean;
  className?: string;
  /** `MapMarker` and `RouteLine` elements, or components that render them. */
  children?: ReactNode;
}

export function MapView({
  camera,
  padding: partialPadding,
  isInteractive = false,
  className,
  ...surfaceProps
}: MapViewProps): ReactNode {
  const { colors } = useMapTheme();
  const [size, handleLayout] = useMeasuredSize();
  const padding = useStableValue(completePadding(partialPadding));
  const target = useStableValue(
    size && resolveCamera(camera ?? { fit: [] }, subtractPadding(size, padding)),
  );

  return (
    <View
      testID="map-frame"
      className={joinClassNames('overflow-hidden', className)}
      style={{ backgroundColor: colors.land }}
      onLayout={handleLayout}
    >
      {target && (
        <MapSurface
          {...surfaceProps}
          target={target}
          isCameraControlled={camera !== null}
          padding={padding}
          isInteractive={isInteractive}
        />
      )}
    </View>
  );
}
