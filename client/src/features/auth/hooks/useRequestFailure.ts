import { SECOND_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { useState } from 'react';
import { describeError } from '../../../api/describeError';
import { isTransientError } from '../../../api/errorPredicates';
import { useSecondsUntil } from './useSecondsUntil';

interface RequestFailure {
  /** After a 429 it counts the wait down, and is undefined once the wait is over. */
  text: string | undefined;
  waitSeconds: number;
  isRetryable: boolean;
  setError: (error: Error) => void;
  clearError: () => void;
}

/** The latest failure of a sign-in request, which stays on screen instead of in a toast. */
export function useRequestFailure(): RequestFailure {
  const [failure, setFailure] = useState<{ error: Error; retryAtMs?: number }>();
  const waitSeconds = useSecondsUntil(failure?.retryAtMs ?? 0);
  const isShown = failure && (failure.retryAtMs === undefined || waitSeconds > 0);
  return {
    text: isShown ? describeError(failure.error, waitSeconds) : undefined,
    waitSeconds,
    isRetryable: isTransientError(failure?.error),
    setError(error) {
      const delaySeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
      setFailure({ error, retryAtMs: delaySeconds && Date.now() + delaySeconds * SECOND_MS });
    },
    clearError: () => setFailure(undefined),
  };
}
