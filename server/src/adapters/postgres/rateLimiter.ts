import { ApiError } from '@ghatline/domain/contract/errors';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { calculateKeyedHash } from '../../core/common/keyedHash';
import type { RateLimit, RateLimiter } from '../../ports/RateLimiter';
import { rethrowDatabaseError } from './queryRunner';

export function createRateLimiter(pool: pg.Pool, secretKey: string): RateLimiter {
  const limitersByName = new Map<string, RateLimiterPostgres>();

  function getLimiter({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    const limiter =
      limitersByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
    limitersByName.set(name, limiter);
    return limiter;
  }

  /** A subject can be a phone number or an IP address, which the table must not hold. */
  function hashSubject(subject: string): string {
    return calculateKeyedHash(secretKey, 'rate-limit', subject);
  }

  return {
    async consumeAttempt(limit, subject) {
      try {
        await getLimiter(limit).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) rethrowDatabaseError(rejection);
        throw new ApiError(
          'RATE_LIMITED',
          `${limit.name} exceeds ${limit.maxCount} per ${limit.windowSeconds} s`,
          { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
        );
      }
    },
    async refundAttempt(limit, subject) {
      await getLimiter(limit).reward(hashSubject(subject)).catch(rethrowDatabaseError);
    },
  };
}
