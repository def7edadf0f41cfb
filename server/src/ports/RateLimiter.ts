export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one attempt by `subject`, and throws RATE_LIMITED if that exceeds `limit`. */
  consumeAttempt(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one counted attempt. */
  refundAttempt(limit: RateLimit, subject: string): Promise<void>;
}
