import type { SosAlert, SosEndState } from '@ghatline/domain/sos/schemas';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { getVisibleAlert, loadAlertView } from './alertAccess';
import { notifyGroup } from './groupDelivery';
import { enqueueEndMessages } from './smsDelivery';

/** Ends the alerts of `userId` that were live at `createdAt`, and tells their recipients. */
export async function endAlerts(
  transaction: Transaction,
  filter: Pick<SosAlert, 'userId' | 'createdAt'>,
  state: SosEndState,
): Promise<void> {
  for (const alertId of await transaction.sos.endAlerts(filter, state, transaction.now)) {
    await enqueueEndMessages(transaction, alertId);
    await notifyGroup(transaction, await getVisibleAlert(transaction, alertId, filter.userId));
  }
}

/** An alert that has ended keeps its state, so a repeated request tells nobody twice. */
function createEndUseCase(
  state: SosEndState,
): UseCase<'resolveSosAlert'> & UseCase<'cancelSosAlert'> {
  return ({ database }, { alertId }, { userId }) =>
    database.runInTransaction(async (transaction) => {
      const alert = await getVisibleAlert(transaction, alertId, userId, 'sender');
      await endAlerts(transaction, alert, state);
      return loadAlertView(transaction, alertId, userId, transaction.now);
    });
}

export const resolveSosAlert = createEndUseCase('resolved');
export const cancelSosAlert = createEndUseCase('cancelled');
