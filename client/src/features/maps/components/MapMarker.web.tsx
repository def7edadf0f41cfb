import { type ReactNode, useEffect, useId, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { useStableValue } from '../../../hooks/useStableValue';
import { type MapLibreModule, useMapContext } from '../browser/mapContext';
import { buildReservationOverlay } from '../browser/overlays';
import { useOverlay } from '../browser/useOverlay';
import type { MapMarkerProps } from './mapProps';

function createMarker({ Marker }: MapLibreModule): InstanceType<typeof Marker> {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  // Without these, MapLibre makes the element a button named "Map marker".
  element.setAttribute('role', 'group');
  element.setAttribute('aria-label', '');
  return new Marker({ element });
}

export function MapMarker({
  coordinate: { lat, lng },
  zIndex = 0,
  accessibilityLabel,
  reservedBoxes,
  children,
}: MapMarkerProps): ReactNode {
  const { library, map } = useMapContext();
  const marker = useMemo(() => createMarker(library), [library]);

  useEffect(() => {
    const { style } = marker.setLngLat({ lat, lng }).getElement();
    style.zIndex = String(zIndex);
  }, [marker, lat, lng, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  const sourceId = useId();
  useOverlay(
    useStableValue(
      reservedBoxes ? buildReservationOverlay(sourceId, { lat, lng }, reservedBoxes) : null,
    ),
  );

  return createPortal(
    <View role="img" aria-label={accessibilityLabel} aria-hidden={!accessibilityLabel}>
      {children}
    </View>,
    marker.getElement(),
  );
}
