import type { Instant } from '@ghatline/domain/common/time';
import type { TimeSource } from '@ghatline/server/ports/TimeSource';

/** The system time plus an adjustable offset. It keeps running after each adjustment. */
export interface AdjustableTimeSource extends TimeSource {
  setTime(instant: Instant): void;
  advanceTime(durationMs: number): void;
  resetTime(): void;
}

export function createAdjustableTimeSource(): AdjustableTimeSource {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
