import type { CameraOptions, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapSurfaceProps } from '../components/mapProps';
import type { CameraTarget } from '../core/camera';
import type { MapContextValue, MapLibreModule } from './mapContext';
import { addSpacerImage } from './overlays';

const MAX_ZOOM = 18;
/** A ratio of 3 more than doubles the pixels to draw, for little visible gain. */
const MAX_PIXEL_RATIO = 2;

type CameraPosition = Pick<CameraTarget, 'center' | 'zoom' | 'heading'>;

interface MapInstance {
  containerRef: RefObject<HTMLDivElement | null>;
  /** Null until the map accepts layers. */
  context: MapContextValue | null;
  isUnsupported: boolean;
}

function readCameraPosition(map: MapLibreMap): CameraPosition {
  return { center: map.getCenter(), zoom: map.getZoom(), heading: map.getBearing() };
}

function toCameraOptions({ center, zoom, heading }: CameraPosition): CameraOptions {
  return { center, zoom, bearing: heading };
}

/** Sets `data-status` outside React, so that drawing a frame renders no component. */
function trackDrawingStatus(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  dataset.status = 'drawing';
  map.on('dataloading', () => (dataset.status = 'drawing'));
  map.on('movestart', () => (dataset.status = 'drawing'));
  map.on('idle', () => (dataset.status = 'drawn'));
}

/** Owns a MapLibre map, which is created anew at the same position when `style` changes. */
export function useMapInstance(
  library: MapLibreModule | null,
  style: StyleSpecification | null,
  props: MapSurfaceProps,
): MapInstance {
  const { accessibilityLabel, target, isCameraControlled, padding, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const lastPositionRef = useRef<CameraPosition>(null);
  const hasLoadedRef = useRef(false);
  const [context, setContext] = useState<MapContextValue | null>(null);
  const [isUnsupported, setIsUnsupported] = useState(false);
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!library || !style || !containerRef.current) return;
    let map: MapLibreMap;
    try {
      map = new library.Map({
        container: containerRef.current,
        style,
        // The style's unit test validates it.
        validateStyle: false,
        ...toCameraOptions(lastPositionRef.current ?? getLatestProps().target),
        interactive: isInteractive,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        fadeDuration: 0,
        pixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
      });
    } catch {
      // The constructor throws when the browser has no WebGL.
      setIsUnsupported(true);
      return;
    }
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.setPadding(getLatestProps().padding);
    trackDrawingStatus(map);
    map.on('style.load', () => setContext({ library, map }));
    map.on('styleimagemissing', addSpacerImage);
    map.on('load', () => (hasLoadedRef.current = true));
    map.on('click', ({ lngLat, originalEvent }) => {
      // A click on a marker bubbles to the map.
      if (originalEvent.target !== map.getCanvas()) return;
      getLatestProps().onPress?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
    });
    map.on('movestart', ({ originalEvent }) => originalEvent && getLatestProps().onUserMove?.());
    map.on('moveend', () => {
      const latestProps = getLatestProps();
      latestProps.onViewChange?.({ ...latestProps.target, ...readCameraPosition(map) });
    });

    return () => {
      lastPositionRef.current = readCameraPosition(map);
      setContext(null);
      map.remove();
    };
  }, [library, style, isInteractive]);

  useEffect(() => {
    if (!context || !isCameraControlled) return;
    const options = { ...toCameraOptions(target), padding };
    if (hasLoadedRef.current) context.map.easeTo(options);
    else context.map.jumpTo(options);
  }, [context, isCameraControlled, target, padding]);

  useEffect(() => {
    context?.map.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [context, accessibilityLabel]);

  return { containerRef, context, isUnsupported };
}
