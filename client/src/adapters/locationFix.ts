import type { LocationObject } from 'expo-location';
import type { LocationFix } from '../ports/LocationProvider';

/** Converts a position from expo-location or from a browser, which have the same fields. */
export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}
