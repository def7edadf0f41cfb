import type { MapTheme } from '@ghatline/domain/maps/mapColors';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useMapTheme } from '../hooks/useMapTheme';
import { toLatLng } from '../native/nativeCamera';
import type { MapMarkerProps } from './mapProps';

const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android copies a tracked marker into a bitmap on every frame, so tracking is kept brief. */
const VIEW_TRACKING_DURATION_MS = 500;

export function MapMarker({
  coordinate,
  zIndex,
  accessibilityLabel,
  children,
}: MapMarkerProps): ReactNode {
  const { theme } = useMapTheme();
  const [capturedView, setCapturedView] = useState<{ children: ReactNode; theme: MapTheme }>();
  const isCaptured = capturedView?.theme === theme && capturedView.children === children;
  // iOS never shrinks a marker's frame, so smaller content is centred in the largest size so far.
  const [largestSize, handleLayout] = useMeasuredSize();

  useEffect(() => {
    const timer = setTimeout(() => setCapturedView({ children, theme }), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [children, theme]);

  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={MARKER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={!isCaptured}
      stopPropagation
      accessibilityLabel={accessibilityLabel}
    >
      {/* Android sizes the bitmap by the marker's first native child, so it must not be flattened. */}
      <View
        collapsable={false}
        aria-hidden={!accessibilityLabel}
        className="items-center justify-center"
        style={largestSize && { minWidth: largestSize.width, minHeight: largestSize.height }}
        onLayout={Platform.OS === 'ios' ? handleLayout : undefined}
      >
        {children}
      </View>
    </Marker>
  );
}
