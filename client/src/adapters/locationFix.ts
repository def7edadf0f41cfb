import { type Fix, normalizeReading } from '@ghatline/domain/tracking/pings';
import type { LocationObject } from 'expo-location';

const KMH_PER_METRE_PER_SECOND = 3.6;

/** Converts a position from expo-location or from a browser, which have the same fields. */
export function toLocationFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: normalizeReading(coords.speed && coords.speed * KMH_PER_METRE_PER_SECOND),
    // Android reports 0 for both when a fix has neither, such as one from a mobile network.
    heading: coords.speed === 0 ? null : normalizeReading(coords.heading),
    accuracyM: normalizeReading(coords.accuracy),
    timestampMs: timestamp,
  };
}
