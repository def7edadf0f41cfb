import type { RateLimit } from '../../ports/RateLimiter';
import type { Dependencies } from './Dependencies';

/** The hourly limit for one IP address on `action`, which sends an SMS or checks a secret. */
export function getIpRateLimit({ settings }: Dependencies, action: string): RateLimit {
  return { name: `${action}_per_ip`, maxCount: settings.ipRateLimitPerHour, windowSeconds: 3600 };
}
