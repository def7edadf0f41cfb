import { calculateBearing } from '@ghatline/domain/common/geo';
import { isDrift } from '@ghatline/domain/tracking/distance';
import type { Fix } from '@ghatline/domain/tracking/pings';

/**
 * The position to show and to send after `fix`. A stopped phone repeats its last position and
 * heading, and an unknown heading is taken from the direction of travel.
 */
export function stabilizePosition(previous: Fix | null, fix: Fix): Fix {
  if (!previous) return fix;
  const isMoreAccurate = (fix.accuracyM ?? 0) * 2 < (previous.accuracyM ?? 0);
  if (isDrift(previous, fix)) {
    const { timestampMs } = fix;
    return {
      ...(isMoreAccurate ? fix : previous),
      heading: previous.heading,
      speedKmh: 0,
      timestampMs,
    };
  }
  return { ...fix, heading: fix.heading ?? calculateBearing(previous, fix) };
}
