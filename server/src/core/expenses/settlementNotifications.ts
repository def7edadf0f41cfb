import { getFirstName } from '@ghatline/domain/common/format';
import { formatMoney } from '@ghatline/domain/expenses/money';
import type { Settlement } from '@ghatline/domain/expenses/schemas';
import type { Transaction } from '../../ports/Database';
import { notifyUsers } from '../notifications/notifyUsers';
import type { LedgerContext } from './ledgerAccess';

/** Tells the debtor and the creditor, except whichever of them made the change. */
export async function notifySettlementChange(
  transaction: Transaction,
  { rideId, title, riders, viewer }: LedgerContext,
  { id, fromUserId, toUserId, amountMinor, paid }: Settlement,
): Promise<void> {
  const userIds = [viewer.userId, fromUserId, toUserId];
  const [actorName, debtorName, creditorName] = userIds.map((userId) =>
    getFirstName(riders.find((rider) => rider.userId === userId)?.name ?? ''),
  );
  const recipientIds = userIds.filter((userId) => userId !== viewer.userId);
  await notifyUsers(transaction, {
    userIds: recipientIds,
    kind: 'settlement_changed',
    title: `${actorName} marked ${formatMoney(amountMinor)} as ${paid ? 'paid' : 'not paid'}`,
    body: `From ${debtorName} to ${creditorName}, for ${title}`,
    path: `/ride/${rideId}/expenses?tab=settle`,
    subjectIds: [rideId, ...userIds],
    groupKey: `settlement:${rideId}:${id}:${paid}`,
  });
}
