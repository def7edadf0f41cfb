import type { Fix } from '@ghatline/domain/tracking/pings';

/** `denied` means that the system no longer prompts, so only its settings can change the answer. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied';

/** Only `requestPermission` prompts. A position is null without permission or without a fix. */
export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getCurrentPosition(): Promise<Fix | null>;
  getLastKnownPosition(): Promise<Fix | null>;
}

/** How long `getCurrentPosition` waits for a fix. */
export const POSITION_TIMEOUT_MS = 10_000;
