import type { Dependencies } from './Dependencies';

export const URGENT_RETRY_INTERVAL_MS = 3000;

export type UrgentQueue = 'push' | 'contactSms' | 'riderSms';

/** Background work. It runs at least once, and is retried with backoff when it throws. */
export interface Job<Payload = unknown> {
  name: string;
  /**
   * Each urgent queue has workers of its own, so its jobs never wait behind those of another. They
   * are retried every `URGENT_RETRY_INTERVAL_MS`, without backoff.
   */
  urgentQueue?: UrgentQueue;
  maxAttempts?: number;
  /** A crontab schedule, in UTC, on which one instance runs the job without a payload. */
  cron?: string;
  run(dependencies: Dependencies, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}
