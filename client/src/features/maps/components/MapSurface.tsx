import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type MapPressEvent } from 'react-native-maps';
import { useMapTheme } from '../hooks/useMapTheme';
import { buildGoogleMapStyle } from '../native/googleMapStyle';
import { getCameraZoom, toNativeCamera } from '../native/nativeCamera';
import type { MapSurfaceProps } from './mapProps';

export function MapSurface({
  accessibilityLabel,
  target,
  isCameraControlled,
  padding,
  isInteractive,
  onPress,
  onViewChange,
  onUserMove,
  children,
}: MapSurfaceProps): ReactNode {
  const { theme, colors } = useMapTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const mapHeight = padding.top + target.height + padding.bottom;
  const [initialCamera] = useState(() => toNativeCamera(target, mapHeight));

  useEffect(() => {
    if (!isReady || !isCameraControlled) return;
    mapRef.current?.animateCamera(toNativeCamera(target, mapHeight));
  }, [isReady, isCameraControlled, target, mapHeight]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function handleReady(): void {
    // Android reports this again when a covered screen returns, with the camera where it was.
    if (isReady) return;
    setIsReady(true);
    // A camera that is already at its target reports no change.
    onViewChange?.(target);
  }

  function reportView(): void {
    if (!onViewChange) return;
    mapRef.current?.getCamera().then(
      (camera) => {
        const { center, heading } = camera;
        const zoom = getCameraZoom(camera, mapHeight);
        onViewChange({
          ...target,
          center: { lat: center.latitude, lng: center.longitude },
          zoom,
          heading,
        });
      },
      // It rejects when the map was unmounted in the meantime.
      () => undefined,
    );
  }

  return (
    <View
      className="flex-1"
      pointerEvents={isInteractive || onPress ? 'auto' : 'none'}
      // Apple Maps does not report `isGesture`.
      onTouchMove={Platform.OS === 'ios' && isInteractive ? () => onUserMove?.() : undefined}
    >
      <NativeMapView
        ref={mapRef}
        testID="map"
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        // Android crashes when the padding changes before the map is ready.
        mapPadding={isReady ? padding : undefined}
        customMapStyle={buildGoogleMapStyle(colors)}
        userInterfaceStyle={theme}
        mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // MapKit ignores the camera's heading unless rotation is enabled.
        rotateEnabled={target.heading !== 0}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        showsCompass={false}
        showsPointsOfInterests={false}
        onMapReady={handleReady}
        onPress={handlePress}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onUserMove?.()}
        onRegionChangeComplete={reportView}
      >
        {children}
      </NativeMapView>
    </View>
  );
}
