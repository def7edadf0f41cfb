import { formatCount } from '@ghatline/domain/common/format';
import type { Input } from '@ghatline/domain/contract/endpoints';
import { ApiError } from '@ghatline/domain/contract/errors';
import { canChangeExpense } from '@ghatline/domain/expenses/policy';
import { type Expense, MAX_EXPENSE_COUNT } from '@ghatline/domain/expenses/schemas';
import type { EntryContent } from '@ghatline/domain/expenses/shares';
import { getWriteTime, isSuperseded } from '@ghatline/domain/expenses/writeOrder';
import type { Transaction } from '../../ports/Database';
import type { ExpenseCounts, ExpenseRecord } from '../../ports/repositories/ExpenseRepository';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { buildExpenseContent } from './expenseContent';
import { type LedgerContext, lockLedgerContext } from './ledgerAccess';
import { decodeExpense } from './ledgerQueries';
import { reconcileLedger } from './reconcileLedger';

const MAX_DELETED_COUNT = 10 * MAX_EXPENSE_COUNT;

interface ExpenseWrite extends Input<'deleteExpense'> {
  editorId: string;
  createdAt?: string;
  buildContent: (context: LedgerContext, stored: ExpenseRecord | null) => EntryContent;
}

function assertBelowLimit(rideId: string, { activeCount, deletedCount }: ExpenseCounts): void {
  if (activeCount < MAX_EXPENSE_COUNT && deletedCount < MAX_DELETED_COUNT) return;
  throw new ApiError(
    'LIMIT_REACHED',
    `ride ${rideId} has ${activeCount} expenses and ${deletedCount} deleted expenses`,
    { fields: { expenseId: `A ride holds at most ${formatCount(MAX_EXPENSE_COUNT, 'expense')}` } },
  );
}

async function applyWrite(transaction: Transaction, write: ExpenseWrite): Promise<Expense> {
  const { rideId, expenseId, editorId, createdAt } = write;
  const { expenses, now } = transaction;
  const [context, stored, counts] = await awaitInOrder(
    lockLedgerContext(transaction, rideId, editorId),
    expenses.findExpense(rideId, expenseId),
    expenses.countExpenses(rideId),
  );

  // A write from a fast clock counts as made on arrival. Its retry must not count as made later.
  const futureWriteAt =
    write.updatedAt && write.updatedAt > now.toISOString() ? write.updatedAt : null;
  const arrivalTime = getWriteTime(now.getTime(), stored);
  const updatedAt = futureWriteAt ? arrivalTime : (write.updatedAt ?? arrivalTime);

  if (stored) {
    const isAllowed = canChangeExpense(context.viewer, stored);
    // A payer who named another payer has lost the permission by the time of their retry.
    const isRetry =
      write.updatedAt === stored.futureWriteAt ||
      (!isAllowed && editorId === stored.editorId && updatedAt === stored.updatedAt);
    if (!isAllowed && !isRetry) {
      throw new ApiError('FORBIDDEN', `caller fails canChangeExpense for expense ${expenseId}`, {
        fields: { expenseId: 'Only its author, its payer or a ride lead can change this expense' },
      });
    }
    if (isRetry || isSuperseded({ updatedAt, editorId }, stored)) {
      return decodeExpense(context, stored);
    }
  } else {
    assertBelowLimit(rideId, counts);
  }

  const expense = {
    ...write.buildContent(context, stored),
    id: expenseId,
    authorId: stored?.authorId ?? editorId,
    editorId,
    createdAt: stored?.createdAt ?? (createdAt && createdAt < updatedAt ? createdAt : updatedAt),
    updatedAt,
    futureWriteAt: futureWriteAt ?? stored?.futureWriteAt ?? null,
  };
  await expenses.upsertExpense(rideId, expense);
  await reconcileLedger(transaction, context);
  return decodeExpense(context, expense);
}

export const saveExpense: UseCase<'saveExpense'> = ({ database }, input, { userId }) =>
  database.runInTransaction((transaction) =>
    applyWrite(transaction, {
      ...input,
      editorId: userId,
      buildContent: (context, stored) => buildExpenseContent(context, input, stored),
    }),
  );

/** An unknown id is recorded too, since a delete can overtake the request that adds the expense. */
export const deleteExpense: UseCase<'deleteExpense'> = ({ database }, input, { userId }) =>
  database.runInTransaction((transaction) =>
    applyWrite(transaction, {
      ...input,
      editorId: userId,
      buildContent: (_context, stored) => ({
        description: '',
        amountMinor: 0,
        payerId: stored?.payerId ?? userId,
        participantRanges: [],
        customSharesMinor: null,
      }),
    }),
  );
