import { MINUTE_MS } from '../common/time';

const STALE_THRESHOLD_MS = MINUTE_MS;
const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

export type Freshness = 'live' | 'stale' | 'offline';

/** `ageMs` is the time since the server received the rider's last ping. */
export function getFreshness(ageMs: number): Freshness {
  if (ageMs >= OFFLINE_THRESHOLD_MS) return 'offline';
  return ageMs >= STALE_THRESHOLD_MS ? 'stale' : 'live';
}
