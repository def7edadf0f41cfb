import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { TILE_SIZE_PIXELS } from '@ghatline/domain/maps/projection';
import type { Camera, LatLng } from 'react-native-maps';
import type { CameraTarget } from '../core/camera';

/** Google's world is 256 pixels wide at zoom 0, which is half of ours. */
const GOOGLE_ZOOM_OFFSET = 1;
/** MapKit's camera has an altitude in place of a zoom, and a vertical field of view of 30°. */
const MAPKIT_ALTITUDE_PER_VISIBLE_METRE = 1 / (2 * Math.tan(Math.PI / 12));

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function calculateAltitude(lat: number, zoom: number, mapHeight: number): number {
  const metresPerDegree = calculateDistanceKm({ lat, lng: 0 }, { lat, lng: 1 }) * 1000;
  const metresPerPixel = (metresPerDegree * 360) / (TILE_SIZE_PIXELS * 2 ** zoom);
  return metresPerPixel * mapHeight * MAPKIT_ALTITUDE_PER_VISIBLE_METRE;
}

/** Android reads `zoom`, and iOS reads `altitude`. */
export function toNativeCamera({ center, zoom, heading }: CameraTarget, mapHeight: number): Camera {
  return {
    center: toLatLng(center),
    heading,
    pitch: 0,
    zoom: zoom + GOOGLE_ZOOM_OFFSET,
    altitude: calculateAltitude(center.lat, zoom, mapHeight),
  };
}

export function getCameraZoom({ center, zoom = 0, altitude }: Camera, mapHeight: number): number {
  if (!altitude) return zoom - GOOGLE_ZOOM_OFFSET;
  return Math.log2(calculateAltitude(center.latitude, 0, mapHeight) / altitude);
}
