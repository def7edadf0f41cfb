import { isActiveOrPending } from '@ghatline/domain/clubs/policy';
import type { ClubSummary } from '@ghatline/domain/clubs/schemas';

export function excludeOwnClubs(clubs: ClubSummary[]): ClubSummary[] {
  return clubs.filter(({ membership }) => !isActiveOrPending(membership));
}
