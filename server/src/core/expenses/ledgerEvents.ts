import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import type { EventHandler } from '../common/Feature';

export const broadcastLedgerChange: EventHandler<'expenses_changed'> = async (
  { database, sockets },
  { rideId },
) => {
  if (!sockets.hasSockets()) return;
  const riders = await database.expenses.listRiders(rideId);
  const userIds = riders.filter(isLedgerMember).map(({ userId }) => userId);
  sockets.sendToUsers(userIds, { type: 'changed', resource: 'expenses', id: rideId });
};
