import { DAY_MS, getElapsedMs, type Instant, MINUTE_MS, SECOND_MS } from '../common/time';
import type { SosAlert } from './schemas';

export const EMERGENCY_NUMBER = '112';
export const SOS_COOLDOWN_MS = MINUTE_MS;
export const SOS_LIFETIME_MS = DAY_MS;
/** A rider whose app has not confirmed the alert by then gets it by SMS. */
export const CONFIRMATION_TIMEOUT_MS = 30 * SECOND_MS;

/** Whether the alert still shows a position. */
export function isAlertLive(alert: Pick<SosAlert, 'state' | 'expiresAt'>, now: Instant): boolean {
  return alert.state === 'active' && getElapsedMs(now, alert.expiresAt) > 0;
}

export type SosRole = 'sender' | 'groupMember';

/** Null for a rider who may not see the alert. */
export function getSosRole(
  alert: { userId: string; groupUserIds: string[] },
  userId: string,
): SosRole | null {
  if (alert.userId === userId) return 'sender';
  return alert.groupUserIds.includes(userId) ? 'groupMember' : null;
}
