import type { UseCase } from '../common/UseCase';
import { assertAlertLive, getVisibleAlert, loadAlertView } from './alertAccess';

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
