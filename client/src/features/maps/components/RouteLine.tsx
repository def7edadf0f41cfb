import {
  DASH_PATTERN,
  DASHED_LINE_WIDTH,
  ROUTE_CASING_WIDTH,
  ROUTE_LINE_WIDTH,
} from '@ghatline/domain/maps/mapLayers';
import { Fragment, type ReactNode, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useMapTheme } from '../hooks/useMapTheme';
import { useRouteSections } from '../hooks/useRouteSections';
import { toLatLng } from '../native/nativeCamera';
import type { RouteLineProps } from './mapProps';

/** Android measures dashes in device pixels, and iOS in points. */
const NATIVE_DASH_PATTERN = DASH_PATTERN.map((length) =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length,
);

export function RouteLine({ route }: RouteLineProps): ReactNode {
  const { colors } = useMapTheme();
  const sections = useRouteSections(route);
  const nativeSections = useMemo(
    () =>
      sections.map(({ coordinates, isDashed }) => ({
        coordinates: coordinates.map(toLatLng),
        isDashed,
      })),
    [sections],
  );

  return nativeSections.map(({ coordinates, isDashed }, index) =>
    isDashed ? (
      <Polyline
        key={index}
        coordinates={coordinates}
        strokeColor={colors.routeLine}
        strokeWidth={DASHED_LINE_WIDTH}
        lineDashPattern={NATIVE_DASH_PATTERN}
        lineCap="butt"
      />
    ) : (
      <Fragment key={index}>
        <Polyline
          coordinates={coordinates}
          strokeColor={colors.routeCasing}
          strokeWidth={ROUTE_CASING_WIDTH}
          zIndex={1}
        />
        <Polyline
          coordinates={coordinates}
          strokeColor={colors.routeLine}
          strokeWidth={ROUTE_LINE_WIDTH}
          zIndex={2}
        />
      </Fragment>
    ),
  );
}
