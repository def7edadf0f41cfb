import type { SosEndState } from '@ghatline/domain/sos/schemas';
import type { UseCase } from '../common/UseCase';
import { getVisibleAlert, loadAlertView } from './alertAccess';
import { notifyGroup } from './groupDelivery';
import { enqueueEndNotices } from './smsDelivery';

/** An alert that has ended keeps its state, so a repeated request tells nobody twice. */
function createEndUseCase(
  state: SosEndState,
): UseCase<'resolveSosAlert'> & UseCase<'cancelSosAlert'> {
  return ({ database }, { alertId }, { userId }) =>
    database.runInTransaction(async (transaction) => {
      const alert = await getVisibleAlert(transaction, alertId, userId, 'sender');
      for (const endedAlertId of await transaction.sos.endAlerts(alert, state, transaction.now)) {
        await enqueueEndNotices(transaction, endedAlertId);
        await notifyGroup(transaction, await getVisibleAlert(transaction, endedAlertId, userId));
      }
      return loadAlertView(transaction, alertId, userId, transaction.now);
    });
}

export const resolveSosAlert = createEndUseCase('resolved');
export const cancelSosAlert = createEndUseCase('cancelled');
