import type { ClubMember, DecisionResult } from '@ghatline/domain/clubs/membership';
import { formatCount, getFirstName } from '@ghatline/domain/common/format';

/** A request to join a club or a ride. */
export type JoinRequest = Pick<
  ClubMember,
  'userId' | 'name' | 'photoUrl' | 'city' | 'bikes' | 'requestedAt' | 'answers' | 'phone'
>;

export interface Decision {
  decision: 'approve' | 'decline';
  userIds: string[];
  reason?: string;
  ban?: boolean;
}

/** "Aditya" for a single request, otherwise "3 riders". */
export function describeRequesters(userIds: string[], requests: JoinRequest[]): string {
  const request = requests.find(({ userId }) => userId === userIds[0]);
  return request && userIds.length === 1
    ? getFirstName(request.name)
    : formatCount(userIds.length, 'rider');
}

/** "2 riders approved. Vikram already declined Pooja." */
export function describeDecision(
  { decision }: Decision,
  { decidedUserIds, skipped }: DecisionResult,
  requests: JoinRequest[],
): string {
  const summary = `${describeRequesters(decidedUserIds, requests)} ${decision === 'approve' ? 'approved' : 'declined'}`;
  if (skipped.length > 1) return `${summary}. ${skipped.length} others were no longer waiting.`;
  return skipped[0] ? `${summary}. ${skipped[0].explanation}` : summary;
}
