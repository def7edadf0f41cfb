import { formatCount } from '@ghatline/domain/common/format';

/** For a club or a ride. `pendingCount` includes the request of the rider who is named. */
export function formatJoinRequestTitle(name: string, pendingCount: number): string {
  const riderName = name || 'A rider';
  return pendingCount > 1
    ? `${riderName} and ${formatCount(pendingCount - 1, 'other')} want to join`
    : `${riderName} wants to join`;
}
