import { SECOND_MS } from '@ghatline/domain/common/time';
import { usePolledValue } from '../../../hooks/usePolledValue';

/** Counts down to zero by the clock, so that time spent in the SMS app counts too. */
export function useSecondsUntil(deadlineMs: number): number {
  return usePolledValue(
    () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS)),
    SECOND_MS / 4,
  );
}
