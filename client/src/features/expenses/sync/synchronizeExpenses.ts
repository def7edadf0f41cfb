import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Expense } from '@ghatline/domain/expenses/schemas';
import { createShareDecoder } from '@ghatline/domain/expenses/shares';
import { createSynchronizer } from '../../../api/createSynchronizer';
import { describeError } from '../../../api/describeError';
import { isAccessError } from '../../../api/errorPredicates';
import { queryClient } from '../../../api/queryClient';
import { createQueryOptions } from '../../../api/queryOptions';
import { showErrorToast, showToast } from '../../../components/feedback/toastStore';
import type { LedgerHeader, PendingWrite } from '../core/projectLedger';
import { findQueue, resolveWrite, useWriteQueueStore } from './writeQueueStore';

/** After any other failure, the write is sent again later. */
const REJECTION_STATUSES = [400, 403, 404, 409, 413];

function requestWrite(
  apiClient: ApiClient,
  { rideId, riders }: LedgerHeader,
  { entry, isDelete }: PendingWrite,
): Promise<Expense> {
  const { id: expenseId, description, amountMinor, payerId, createdAt, updatedAt } = entry;
  if (isDelete) return apiClient.deleteExpense({ rideId, expenseId, updatedAt });
  const input = { rideId, expenseId, description, amountMinor, payerId, createdAt, updatedAt };
  const shares = createShareDecoder(riders)(entry);
  return apiClient.saveExpense(
    entry.customSharesMinor
      ? { ...input, split: 'custom', shares }
      : { ...input, split: 'equal', participantIds: shares.map(({ userId }) => userId) },
  );
}

async function sendWrite(
  apiClient: ApiClient,
  header: LedgerHeader,
  write: PendingWrite,
): Promise<void> {
  const { description, editorId } = write.entry;
  try {
    const stored = await requestWrite(apiClient, header, write);
    resolveWrite(header.rideId, write, { ...write, status: 'sent' });
    if (stored.editorId !== editorId)
      showToast(`A later change to “${description}” replaced yours`);
  } catch (error) {
    if (!(error instanceof ApiError && REJECTION_STATUSES.includes(error.status))) throw error;
    const rejectionText =
      isAccessError(error) && !error.fields
        ? 'You’re no longer on this ride'
        : describeError(error);
    resolveWrite(header.rideId, write, { ...write, status: 'rejected', rejectionText });
    showErrorToast(`Your change to “${description}” wasn’t saved`);
  }
}

async function synchronizeRide(apiClient: ApiClient, rideId: string): Promise<void> {
  for (;;) {
    const queue = findQueue(rideId);
    const write = queue?.writes.find(({ status }) => status === 'waiting');
    if (!queue || !write) break;
    await sendWrite(apiClient, queue.header, write);
  }

  // A request that is already running may predate the writes.
  const options = createQueryOptions(apiClient, 'getLedger', { rideId });
  await queryClient.cancelQueries(options);
  await queryClient.query({ ...options, staleTime: 0 }).catch((error: unknown) => {
    if (!isAccessError(error)) throw error;
  });
  for (const write of findQueue(rideId)?.writes ?? []) {
    if (write.status === 'sent') resolveWrite(rideId, write);
  }
}

async function sendQueuedWrites(apiClient: ApiClient): Promise<void> {
  const queues = useWriteQueueStore
    .getState()
    .queues.filter(({ writes }) => writes.some(({ status }) => status !== 'rejected'));
  await Promise.allSettled(queues.map(({ header }) => synchronizeRide(apiClient, header.rideId)));
}

export const synchronizeExpenses = createSynchronizer(sendQueuedWrites);
