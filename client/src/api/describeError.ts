import { formatCount, formatDuration } from '@ghatline/domain/common/format';
import { ApiError, errorDefinitions } from '@ghatline/domain/contract/errors';
import { NetworkError } from './NetworkError';

function formatWait(waitSeconds: number): string {
  return waitSeconds < 60
    ? formatCount(waitSeconds, 'second')
    : formatDuration(Math.ceil(waitSeconds / 60));
}

/** The text that tells a rider why a request failed. `waitSeconds` overrides its Retry-After. */
export function describeError(error: unknown, waitSeconds?: number): string {
  if (error instanceof NetworkError) {
    return 'Can’t reach Ghatline. Check your connection and try again.';
  }
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';

  const text = Object.values(error.fields ?? {})[0] ?? errorDefinitions[error.code].displayText;
  const remainingSeconds = waitSeconds ?? error.retryAfterSeconds;
  return remainingSeconds ? `${text} Try again in ${formatWait(remainingSeconds)}.` : text;
}
