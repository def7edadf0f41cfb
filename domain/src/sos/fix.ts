import { formatDuration } from '../common/format';
import type { Coordinate } from '../common/geo';
import { getElapsedMs, type Instant, MINUTE_MS } from '../common/time';
import { REGIONAL_ZOOM } from '../maps/mapLayers';
import type { SosAlert } from './schemas';

const STREET_ZOOM = 13;

export interface SosFix extends Coordinate {
  /** By the server's clock. */
  fixAt: string;
}

export function findAlertFix({ lat, lng, fixAt }: Pick<SosAlert, keyof SosFix>): SosFix | null {
  return lat === null || lng === null || fixAt === null ? null : { lat, lng, fixAt };
}

/** "just now", "5 min ago", "2 h 10 min ago" */
export function formatFixAge(fixAt: Instant, now: Instant): string {
  const ageMinutes = Math.floor(getElapsedMs(fixAt, now) / MINUTE_MS);
  return ageMinutes < 1 ? 'just now' : `${formatDuration(ageMinutes)} ago`;
}

export function getFixZoom(hasStreets: boolean): number {
  return hasStreets ? STREET_ZOOM : REGIONAL_ZOOM;
}

/** A link that opens the maps app on Android and iOS, and a web page elsewhere. */
export function buildMapLink({ lat, lng }: Coordinate): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}
