import type { UseCase } from '../common/UseCase';
import { assertAlertLive, getVisibleAlert, loadAlertView, toGroupView } from './alertAccess';

export const listSosAlerts: UseCase<'listSosAlerts'> = async (
  { database, timeSource },
  _input,
  { userId },
) => {
  const now = timeSource.getCurrentTime();
  const alerts = await database.sos.listLiveAlerts(userId, now);
  return { items: alerts.map((alert) => toGroupView(alert, now)), nextCursor: null };
};

export const getSosAlert: UseCase<'getSosAlert'> = (
  { database, timeSource },
  { alertId },
  { userId },
) => loadAlertView(database, alertId, userId, timeSource.getCurrentTime());

export const confirmSosAlert: UseCase<'confirmSosAlert'> = async (
  { database },
  { alertId },
  { userId },
) => {
  await getVisibleAlert(database, alertId, userId, 'groupMember');
  await database.sos.saveConfirmation(alertId, userId, null);
  return {};
};

export const respondToSosAlert: UseCase<'respondToSosAlert'> = (
  { database },
  { alertId },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const { sos, now } = transaction;
    assertAlertLive(await getVisibleAlert(transaction, alertId, userId, 'groupMember'), now);
    await sos.saveConfirmation(alertId, userId, now);
    transaction.publishEvent({ type: 'sos_changed', alertId });
    return loadAlertView(transaction, alertId, userId, now);
  });
