import { getElapsedMs } from '@ghatline/domain/common/time';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { ApiError } from '@ghatline/domain/contract/errors';
import { SOS_LIFETIME_MS } from '@ghatline/domain/sos/policy';
import type { SosEndState } from '@ghatline/domain/sos/schemas';
import { createSynchronizer } from '../../../api/createSynchronizer';
import { queryClient } from '../../../api/queryClient';
import { getServerTimeMs } from '../../../api/serverClock';
import { applyServerAlert, type OwnAlert, updateOwnAlert, useSosStore } from './sosStore';

const RETRY_DELAY_MS = 3000;

/** Every other failure is retried, the cooldown included. */
function isAlertGone(error: unknown): boolean {
  return error instanceof ApiError && ['NOT_FOUND', 'SOS_ENDED'].includes(error.code);
}

/** Sent even for an alert that seems undelivered, since only the response may have been lost. */
async function sendEnd(apiClient: ApiClient, alertId: string, state: SosEndState): Promise<void> {
  try {
    await apiClient[state === 'resolved' ? 'resolveSosAlert' : 'cancelSosAlert']({ alertId });
  } catch (error) {
    if (!isAlertGone(error)) throw error;
  }
  useSosStore.setState(({ pendingEnds }) => ({
    pendingEnds: pendingEnds.filter((end) => end.alertId !== alertId),
  }));
}

async function sendAlertOrFix(
  apiClient: ApiClient,
  { id, isDelivered, fix }: OwnAlert,
): Promise<void> {
  try {
    const alert = await (isDelivered && fix
      ? apiClient.updateSosLocation({ alertId: id, ...fix })
      : apiClient.sendSosAlert({ id, ...fix }));
    queryClient.setQueryData(['getSosAlert', { alertId: id }], alert);
    // The reply to a retry holds the fix of the first attempt, so a newer one is still to report.
    const reportedFixAt = isDelivered ? fix?.fixAt : (alert.fixAt ?? undefined);
    updateOwnAlert(id, { reportedFixAt });
    if (useSosStore.getState().ownAlert) applyServerAlert(alert);
  } catch (error) {
    if (!isDelivered || !isAlertGone(error)) throw error;
    updateOwnAlert(id, null);
  }
}

function hasUnsentData({ isDelivered, fix, reportedFixAt }: OwnAlert): boolean {
  return !isDelivered || (fix !== null && fix.fixAt !== reportedFixAt);
}

async function sendPendingRequests(apiClient: ApiClient): Promise<void> {
  for (;;) {
    const { ownAlert, pendingEnds } = useSosStore.getState();
    if (pendingEnds[0]) {
      await sendEnd(apiClient, pendingEnds[0].alertId, pendingEnds[0].state);
    } else if (ownAlert && getElapsedMs(ownAlert.raisedAt, getServerTimeMs()) >= SOS_LIFETIME_MS) {
      updateOwnAlert(ownAlert.id, null);
    } else if (ownAlert && hasUnsentData(ownAlert)) {
      await sendAlertOrFix(apiClient, ownAlert);
    } else {
      return;
    }
  }
}

/** Sends what the server lacks, one request at a time. */
export const synchronizeSos = createSynchronizer(sendPendingRequests, RETRY_DELAY_MS);
