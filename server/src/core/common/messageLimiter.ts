import { SECOND_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { RateLimit } from '../../ports/RateLimiter';

/**
 * Returns a function that counts one message, and throws RATE_LIMITED beyond the limit. Unlike
 * `RateLimiter` it counts in this instance's memory, for traffic too frequent for a statement each.
 */
export function createMessageLimiter({ name, maxCount, windowSeconds }: RateLimit): () => void {
  let windowEndMs = 0;
  let messageCount = 0;
  return () => {
    const nowMs = performance.now();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + windowSeconds * SECOND_MS;
      messageCount = 0;
    }
    if (++messageCount <= maxCount) return;
    throw new ApiError('RATE_LIMITED', `${name} count exceeds ${maxCount} in ${windowSeconds} s`, {
      retryAfterSeconds: Math.ceil((windowEndMs - nowMs) / SECOND_MS),
    });
  };
}
