import { randomUUID } from 'node:crypto';
import { formatCount } from '@ghatline/domain/common/format';
import { ApiError } from '@ghatline/domain/contract/errors';
import { formatMoney } from '@ghatline/domain/expenses/money';
import { canSettleTransfer } from '@ghatline/domain/expenses/policy';
import { MAX_PAYMENT_COUNT, type Transfer } from '@ghatline/domain/expenses/schemas';
import { haveSameParties } from '@ghatline/domain/expenses/transfers';
import type { Transaction } from '../../ports/Database';
import type { SettlementRecord } from '../../ports/repositories/SettlementRepository';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { deductPayment, revertPayment } from './debtAdjustments';
import { assertLedgerMembers, type LedgerContext, lockLedgerContext } from './ledgerAccess';
import { reconcileLedger } from './reconcileLedger';
import { notifySettlementChange } from './settlementNotifications';

function assertCanSettle({ viewer, rideId }: LedgerContext, transfer: Transfer): void {
  if (canSettleTransfer(viewer, transfer)) return;
  throw new ApiError('FORBIDDEN', `caller fails canSettleTransfer on ride ${rideId}`, {
    fields: { toUserId: 'Only a ride lead can record a payment between other riders' },
  });
}

function assertValidParties(context: LedgerContext, transfer: Transfer): void {
  for (const fieldName of ['fromUserId', 'toUserId'] as const) {
    assertLedgerMembers(
      context,
      [transfer[fieldName]],
      fieldName,
      'That rider is not on this ride',
    );
  }
  if (transfer.fromUserId === transfer.toUserId) {
    throw new ApiError('INVALID_INPUT', `toUserId equals fromUserId ${transfer.fromUserId}`, {
      fields: { toUserId: 'Choose two different riders' },
    });
  }
}

async function saveSettlement(
  transaction: Transaction,
  context: LedgerContext,
  settlement: SettlementRecord,
): Promise<SettlementRecord> {
  await transaction.settlements.upsertSettlement(context.rideId, settlement);
  if (!settlement.isPlanned) {
    const adjustDebts = settlement.paid ? deductPayment : revertPayment;
    await adjustDebts(transaction.settlements, context.rideId, settlement);
  }
  await reconcileLedger(transaction, context);
  await notifySettlementChange(transaction, context, settlement);
  return settlement;
}

export const updateSettlement: UseCase<'updateSettlement'> = (
  { database },
  { rideId, settlementId, paid, expectedAmountMinor },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const [context, stored] = await awaitInOrder(
      lockLedgerContext(transaction, rideId, userId),
      transaction.settlements.findSettlement(rideId, settlementId),
    );
    if (!stored) {
      throw new ApiError('NOT_FOUND', `ride ${rideId} has no settlement ${settlementId}`, {
        fields: { settlementId: 'The expenses have just changed, and this is no longer owed.' },
      });
    }
    assertCanSettle(context, stored);
    const { amountMinor } = stored;
    if (expectedAmountMinor !== undefined && expectedAmountMinor !== amountMinor) {
      const displayText = `This has just changed to ${formatMoney(amountMinor)}. Check it first.`;
      throw new ApiError(
        'SETTLEMENT_CHANGED',
        `amountMinor is ${amountMinor}, not expectedAmountMinor ${expectedAmountMinor}`,
        { fields: { expectedAmountMinor: displayText } },
      );
    }
    return stored.paid === paid
      ? stored
      : saveSettlement(transaction, context, { ...stored, paid });
  });

export const recordPayment: UseCase<'recordPayment'> = (
  { database },
  { rideId, id = randomUUID(), ...transfer },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const [context, stored, settlements] = await awaitInOrder(
      lockLedgerContext(transaction, rideId, userId),
      transaction.settlements.findSettlement(rideId, id),
      transaction.settlements.listSettlements(rideId),
    );
    assertValidParties(context, transfer);
    assertCanSettle(context, transfer);

    if (stored) {
      const isSame =
        haveSameParties(stored, transfer) && stored.amountMinor === transfer.amountMinor;
      if (isSame && !stored.isPlanned) return stored;
      throw new ApiError('ID_CONFLICT', `id ${id} belongs to another settlement`, {
        fields: { id: `This was already recorded as ${formatMoney(stored.amountMinor)}.` },
      });
    }
    if (settlements.filter(({ paid }) => paid).length >= MAX_PAYMENT_COUNT) {
      throw new ApiError('LIMIT_REACHED', `ride ${rideId} has ${MAX_PAYMENT_COUNT} payments`, {
        fields: { id: `A ride holds at most ${formatCount(MAX_PAYMENT_COUNT, 'payment')}.` },
      });
    }
    return saveSettlement(transaction, context, { id, ...transfer, paid: true, isPlanned: false });
  });
