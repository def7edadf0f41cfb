import type { expenseEndpoints } from '@ghatline/domain/expenses/endpoints';
import type { Feature } from '../common/Feature';
import { deleteExpense, saveExpense } from './expenseWrites';
import { broadcastLedgerChange } from './ledgerEvents';
import { getLedger, listExpenses, listOwnBalances, listSettlements } from './ledgerQueries';
import { recordPayment, updateSettlement } from './settlements';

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
