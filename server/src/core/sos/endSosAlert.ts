import type { SosAlert, SosEndState } from '@ghatline/domain/sos/schemas';
import type { Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { getVisibleAlert, loadAlertView } from './alertAccess';
import { notifyGroups } from './groupDelivery';
import { enqueueEndMessages } from './smsDelivery';

/** Ends the alerts of `userId` that were live at `createdAt`, and tells their recipients. */
export async function endAlerts(
  transaction: Transaction,
  filter: Pick<SosAlert, 'userId' | 'createdAt'>,
  state: SosEndState,
): Promise<void> {
  const { sos, now } = transaction;
  const alertIds = await sos.endAlerts(filter, state, now);
  if (alertIds.length === 0) return;
  const [, alerts] = await awaitInOrder(
    enqueueEndMessages(transaction, alertIds),
    sos.findAlerts(alertIds),
  );
  await notifyGroups(transaction, alerts);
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
