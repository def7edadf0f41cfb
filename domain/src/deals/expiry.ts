import { addMilliseconds, countCalendarDays, type Instant, toIndiaTime } from '../common/time';

const ENDING_SOON_DAYS = 7;

/** "Ends today", "Ends in 3 days", "Until 31 Jan", "Until 31 Jan 2028" */
export function describeExpiry(
  expiresAt: Instant,
  now: Instant,
): { label: string; isSoon: boolean } {
  // A deal that expires at midnight is last valid on the day before.
  const lastValidAt = addMilliseconds(expiresAt, -1);
  const dayCount = countCalendarDays(now, lastValidAt);
  if (dayCount <= ENDING_SOON_DAYS) {
    const label = ['Ends today', 'Ends tomorrow'][dayCount] ?? `Ends in ${dayCount} days`;
    return { label, isSoon: true };
  }
  const lastDay = toIndiaTime(lastValidAt);
  const dateFormat = lastDay.year() === toIndiaTime(now).year() ? 'D MMM' : 'D MMM YYYY';
  return { label: `Until ${lastDay.format(dateFormat)}`, isSoon: false };
}
