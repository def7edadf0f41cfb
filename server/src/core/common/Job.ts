import type { Dependencies } from './Dependencies';

/** Background work. It runs at least once, and is retried with backoff when it throws. */
export interface Job<Payload = unknown> {
  name: string;
  /** Urgent jobs have workers of their own, so they never wait behind other jobs. */
  isUrgent?: boolean;
  maxAttempts?: number;
  /** A crontab schedule, in UTC, on which one instance runs the job without a payload. */
  cron?: string;
  run(dependencies: Dependencies, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}
