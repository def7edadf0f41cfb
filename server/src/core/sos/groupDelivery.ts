import { PUSH_RETENTION_MS } from '@ghatline/domain/notifications/pushes';
import type { PushMessage } from '@ghatline/domain/notifications/schemas';
import { describeAlertEnd, formatAlertHeadline } from '@ghatline/domain/sos/format';
import type { SosState } from '@ghatline/domain/sos/schemas';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import type { SosAlertRecord } from '../../ports/repositories/SosRepository';
import type { RiderSocket } from '../../ports/SocketRegistry';
import type { Dependencies } from '../common/Dependencies';
import { deriveUuid } from '../common/deriveUuid';
import type { EventHandler } from '../common/Feature';
import { type Job, URGENT_RETRY_INTERVAL_MS } from '../common/Job';
import { addInboxEntries } from '../notifications/notifyUsers';
import { toGroupView } from './alertAccess';

type GroupAlert = Pick<
  SosAlertRecord,
  'id' | 'userId' | 'name' | 'state' | 'isSenderDeleted' | 'groupUserIds'
>;

/** The inbox rows of a larger group are written by a job, so that they delay no SMS or push. */
const MAX_INLINE_INBOX_COUNT = 50;

/** It names no place, since the inbox keeps its text after the alert has ended. */
function buildMessage(alert: GroupAlert): PushMessage {
  const path = `/sos/${alert.id}`;
  if (alert.state === 'active') {
    const title = `SOS: ${formatAlertHeadline(alert)}`;
    return { title, body: 'Open to see where they are.', priority: 'high', path };
  }
  const { title, message: body } = describeAlertEnd(alert);
  return { title, body, priority: 'normal', path };
}

function buildInboxDraft(alert: GroupAlert): NotificationDraft & { batchId: string } {
  // `sos_ended` is shown as good news, which a deleted account is not.
  const endKind = alert.isSenderDeleted ? 'sos_closed' : 'sos_ended';
  const kind = alert.state === 'active' ? 'sos_alert' : endKind;
  const key = `${kind}:${alert.id}`;
  return {
    ...buildMessage(alert),
    userIds: alert.groupUserIds,
    kind,
    subjectIds: [alert.userId],
    batchId: deriveUuid(key),
    // Overlapping runs of the job cannot see each other's batch, and merge by this.
    groupKey: key,
  };
}

/** A job does nothing once the alert has left `state`, so "needs help" never follows "is safe". */
type GroupJob = Job<{ alertId: string; state: SosState }>;

export const sendSosPushJob: GroupJob = {
  name: 'sendSosPush',
  urgentQueue: 'push',
  maxAttempts: PUSH_RETENTION_MS / URGENT_RETRY_INTERVAL_MS,
  async run({ database, pushSender }, { alertId, state }) {
    const alert = await database.sos.findAlert(alertId);
    if (alert?.state !== state) return;
    await pushSender.send(alert.groupUserIds, buildMessage(alert), `${alertId}:${state}`);
  },
};

export const addSosInboxEntriesJob: GroupJob = {
  name: 'addSosInboxEntries',
  urgentQueue: 'push',
  run: ({ database }, { alertId, state }) =>
    database.runInTransaction(async (transaction) => {
      const alert = await transaction.sos.findAlert(alertId);
      if (alert?.state !== state) return;
      const draft = buildInboxDraft(alert);
      const isRepeated = await transaction.notifications.findBatch(draft.batchId);
      if (!isRepeated) await addInboxEntries(transaction, draft);
    }),
};

/** Tells each group of its alert's current state: by the `sos` event, a push and the inbox. */
export async function notifyGroups(transaction: Transaction, alerts: GroupAlert[]): Promise<void> {
  const drafts: NotificationDraft[] = [];
  for (const alert of alerts) {
    transaction.publishEvent({ type: 'sos_changed', alertId: alert.id });
    if (alert.groupUserIds.length === 0) continue;

    const payload = { alertId: alert.id, state: alert.state };
    transaction.enqueueJob(sendSosPushJob, payload);
    if (alert.groupUserIds.length <= MAX_INLINE_INBOX_COUNT) drafts.push(buildInboxDraft(alert));
    else transaction.enqueueJob(addSosInboxEntriesJob, payload);
  }
  await addInboxEntries(transaction, ...drafts);
}

export const broadcastAlert: EventHandler<'sos_changed'> = async (
  { database, sockets, timeSource },
  { alertId },
) => {
  const alert = sockets.hasSockets() && (await database.sos.findAlert(alertId));
  if (!alert) return;
  sockets.sendToUsers([...alert.groupUserIds, alert.userId], {
    type: 'sos',
    alert: toGroupView(alert, timeSource.getCurrentTime()),
  });
};

export async function sendLiveAlerts(
  { database, timeSource }: Dependencies,
  socket: RiderSocket,
): Promise<void> {
  const now = timeSource.getCurrentTime();
  for (const alert of await database.sos.listLiveAlerts(socket.userId, now)) {
    socket.sendMessage({ type: 'sos', alert: toGroupView(alert, now) });
  }
}
