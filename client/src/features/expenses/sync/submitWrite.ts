import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { EntryContent } from '@ghatline/domain/expenses/shares';
import { getWriteTime } from '@ghatline/domain/expenses/writeOrder';
import { onlineManager } from '@tanstack/react-query';
import { getServerTimeMs } from '../../../api/serverClock';
import { resolveWithin } from '../../../platform/resolveWithin';
import type { ProjectedLedger } from '../core/projectLedger';
import { synchronizeExpenses } from './synchronizeExpenses';
import { enqueueWrite, findQueue } from './writeQueueStore';

/** A refusal within this time reaches the rider while their form is still open. */
const RESPONSE_TIMEOUT_MS = 1500;

interface ExpenseChange {
  expenseId: string;
  content: EntryContent;
  isDelete?: boolean;
}

/** Queues a change and starts sending it. It rejects only if the server promptly refuses it. */
export async function submitWrite(
  apiClient: ApiClient,
  ledger: ProjectedLedger,
  { expenseId: id, content, isDelete = false }: ExpenseChange,
): Promise<void> {
  const editorId = ledger.viewer.userId;
  const replaced = ledger.entries.find((entry) => entry.id === id);
  const updatedAt = getWriteTime(getServerTimeMs(), replaced);
  const { authorId = editorId, createdAt = updatedAt } = replaced ?? {};
  enqueueWrite(ledger, {
    entry: { ...content, id, authorId, editorId, createdAt, updatedAt },
    isDelete,
    status: 'waiting',
  });

  await resolveWithin(
    synchronizeExpenses(apiClient),
    onlineManager.isOnline() ? RESPONSE_TIMEOUT_MS : 0,
  );
  const write = findQueue(ledger.rideId)?.writes.find(({ entry }) => entry.id === id);
  if (write?.rejectionText) {
    throw new ApiError('INVALID_INPUT', `server rejected the write of expense ${id}`, {
      fields: { expenseId: write.rejectionText },
    });
  }
}
