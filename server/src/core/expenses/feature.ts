import type { expenseEndpoints } from '@ghatline/domain/expenses/endpoints';
import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import type { EventHandler, Feature } from '../common/Feature';
import { deleteExpense, saveExpense } from './expenseWrites';
import { getLedger, listExpenses, listOwnBalances, listSettlements } from './ledgerQueries';
import { recordPayment, updateSettlement } from './settlements';

const broadcastLedgerChange: EventHandler<'expenses_changed'> = async (
  { database, sockets },
  { rideId },
) => {
  if (!sockets.hasSockets()) return;
  const riders = await database.expenses.listRiders(rideId);
  const userIds = riders.filter(isLedgerMember).map(({ userId }) => userId);
  sockets.sendToUsers(userIds, { type: 'changed', resource: 'expenses', id: rideId });
};

export const expenseFeature: Feature<typeof expenseEndpoints> = {
  useCases: {
    deleteExpense,
    getLedger,
    listExpenses,
    listOwnBalances,
    listSettlements,
    recordPayment,
    saveExpense,
    updateSettlement,
  },
  eventHandlers: { expenses_changed: broadcastLedgerChange },
};
