import { formatDayAndTime } from '@ghatline/domain/common/format';
import { addMilliseconds } from '@ghatline/domain/common/time';
import { renderSms } from '@ghatline/domain/notifications/smsTemplates';
import { formatFixAge } from '@ghatline/domain/sos/fix';
import { CONFIRMATION_TIMEOUT_MS, isAlertLive, SOS_LIFETIME_MS } from '@ghatline/domain/sos/policy';
import type { Transaction } from '../../ports/Database';
import type {
  RecipientKey,
  SmsRecipient,
  SmsStatus,
  SosAlertRecord,
} from '../../ports/repositories/SosRepository';
import { PermanentSmsError, type SmsMessage } from '../../ports/SmsSender';
import type { Dependencies } from '../common/Dependencies';
import { type Job, URGENT_RETRY_INTERVAL_MS } from '../common/Job';

type SmsJob = Job<{ recipientId: string; isEndMessage: boolean }>;

/** A skipped SMS counts too: an attempt that timed out may have been delivered. */
const ALERTED_STATUSES: SmsStatus[] = ['sent', 'skipped'];

function renderAlertSms({ settings, timeSource }: Dependencies, alert: SosAlertRecord): SmsMessage {
  const { name, linkToken: token, placeLabel: place, fixAt } = alert;
  const variables = { name, token, publicUrl: settings.publicUrl };
  if (!place || !fixAt) return renderSms('sosAlertWithoutFix', variables);
  const fixAge = formatFixAge(fixAt, timeSource.getCurrentTime());
  return renderSms('sosAlert', { ...variables, place, fixAge });
}

function renderEndSms(alert: SosAlertRecord): SmsMessage {
  if (alert.isSenderDeleted) {
    return renderSms('sosSenderDeleted', { sentTime: formatDayAndTime(alert.createdAt) });
  }
  return renderSms(alert.state === 'cancelled' ? 'sosCancelled' : 'sosResolved', alert);
}

/** Throws only if another attempt may succeed. */
async function attemptSms(
  { smsSender, logger }: Dependencies,
  { id, phone }: SmsRecipient,
  message: SmsMessage,
): Promise<SmsStatus> {
  if (!phone) return 'failed';
  try {
    await smsSender.send(phone, message);
    return 'sent';
  } catch (error) {
    if (!(error instanceof PermanentSmsError)) throw error;
    logger.error({ error, recipientId: id }, 'gateway refused an SOS SMS');
    return 'failed';
  }
}

/** Under the alert's lock, so that either this or the alert's end enqueues the end message. */
function recordSmsStatus(
  { database }: Dependencies,
  recipient: SmsRecipient,
  status: SmsStatus,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const alert = await transaction.sos.lockAlert(recipient.alertId);
    await transaction.sos.setSmsStatus(recipient.id, status);
    if (alert && alert.state !== 'active' && ALERTED_STATUSES.includes(status)) {
      enqueueSmsJobs(transaction, [recipient], { isEndMessage: true });
    }
  });
}

const deliverSms: SmsJob['run'] = async (
  dependencies,
  { recipientId, isEndMessage },
  { isLast },
) => {
  const { database, timeSource } = dependencies;
  const recipient = await database.sos.findSmsRecipient(recipientId);
  const alert = recipient && (await database.sos.findAlert(recipient.alertId));
  if (!recipient || !alert) return;

  if (isEndMessage) {
    await attemptSms(dependencies, recipient, renderEndSms(alert));
    return;
  }
  if (recipient.smsStatus !== 'queued' && recipient.smsStatus !== 'retrying') return;

  let status: SmsStatus = isLast ? 'failed' : 'retrying';
  try {
    status = isAlertLive(alert, timeSource.getCurrentTime())
      ? await attemptSms(dependencies, recipient, renderAlertSms(dependencies, alert))
      : 'skipped';
  } finally {
    await recordSmsStatus(dependencies, recipient, status);
  }
};

export const sendContactSmsJob: SmsJob = {
  name: 'sendSosContactSms',
  urgentQueue: 'contactSms',
  maxAttempts: SOS_LIFETIME_MS / URGENT_RETRY_INTERVAL_MS,
  run: deliverSms,
};

export const sendRiderSmsJob: SmsJob = {
  ...sendContactSmsJob,
  name: 'sendSosRiderSms',
  urgentQueue: 'riderSms',
};

/** One job for each recipient, so that one failure stops or repeats nobody else's message. */
function enqueueSmsJobs(
  transaction: Transaction,
  recipients: RecipientKey[],
  { isEndMessage }: { isEndMessage: boolean },
): void {
  for (const { id, kind } of recipients) {
    const job = kind === 'contact' ? sendContactSmsJob : sendRiderSmsJob;
    transaction.enqueueJob(job, { recipientId: id, isEndMessage });
  }
}

export const queueUnconfirmedRidersJob: Job<{ alertId: string }> = {
  name: 'queueUnconfirmedRiders',
  urgentQueue: 'riderSms',
  run: ({ database }, { alertId }) =>
    database.runInTransaction(async (transaction) => {
      const alert = await transaction.sos.lockAlert(alertId);
      if (!alert || !isAlertLive(alert, transaction.now)) return;
      const riders = await transaction.sos.queueUnconfirmedRiders(alertId);
      enqueueSmsJobs(transaction, riders, { isEndMessage: false });
    }),
};

/** Texts the contacts at once, and those of `riderIds` whose app has not confirmed in time. */
export async function startSmsDelivery(
  transaction: Transaction,
  alert: Pick<SosAlertRecord, 'id' | 'userId'>,
  riderIds: string[],
): Promise<void> {
  const contacts = await transaction.sos.insertRecipients(alert.id, alert.userId, riderIds);
  enqueueSmsJobs(transaction, contacts, { isEndMessage: false });
  if (riderIds.length === 0) return;
  const runAt = addMilliseconds(transaction.now, CONFIRMATION_TIMEOUT_MS);
  transaction.enqueueJob(queueUnconfirmedRidersJob, { alertId: alert.id }, { runAt });
}

/** A recipient whose SMS is still in progress gets the message from `recordSmsStatus`. */
export async function enqueueEndMessages(
  transaction: Transaction,
  alertIds: string[],
): Promise<void> {
  const recipients = await transaction.sos.listRecipientKeys(alertIds, ALERTED_STATUSES);
  enqueueSmsJobs(transaction, recipients, { isEndMessage: true });
}
