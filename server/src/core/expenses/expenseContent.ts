import { ApiError, errorDefinitions } from '@ghatline/domain/contract/errors';
import { sumAmounts } from '@ghatline/domain/expenses/money';
import { listDefaultParticipantIds } from '@ghatline/domain/expenses/policy';
import type { ExpenseFields, LedgerEntry } from '@ghatline/domain/expenses/schemas';
import {
  createShareDecoder,
  describeUnassigned,
  encodeExpense,
  type EntryContent,
  findParticipantIds,
} from '@ghatline/domain/expenses/shares';
import { assertLedgerMembers, type LedgerContext } from './ledgerAccess';

function assertSharesEqualTotal({ amountMinor, shares = [] }: ExpenseFields): void {
  const assignedMinor = sumAmounts(shares);
  if (assignedMinor === amountMinor) return;
  const { displayText } = errorDefinitions.SHARES_MISMATCH;
  throw new ApiError(
    'SHARES_MISMATCH',
    `shares sum to ${assignedMinor}, expected amountMinor ${amountMinor}`,
    { fields: { shares: `${displayText}: ${describeUnassigned(amountMinor - assignedMinor)}` } },
  );
}

function listImpliedParticipantIds(
  { riders }: LedgerContext,
  stored: LedgerEntry | null,
): string[] {
  const shares = stored ? createShareDecoder(riders)(stored) : [];
  return shares.length > 0 ? shares.map(({ userId }) => userId) : listDefaultParticipantIds(riders);
}

/** Validates `fields` against the ride, and returns them in stored form. */
export function buildExpenseContent(
  context: LedgerContext,
  fields: ExpenseFields,
  stored: LedgerEntry | null,
): EntryContent {
  const participantIds = findParticipantIds(fields) ?? listImpliedParticipantIds(context, stored);
  const fieldName = fields.split === 'custom' ? 'shares' : 'participantIds';
  assertLedgerMembers(context, [fields.payerId], 'payerId', 'The payer is not on this ride');
  assertLedgerMembers(
    context,
    participantIds,
    fieldName,
    'Someone in the split is not on this ride',
  );
  if (fields.split === 'custom') assertSharesEqualTotal(fields);
  if (participantIds.length === 0 || new Set(participantIds).size < participantIds.length) {
    throw new ApiError('INVALID_INPUT', `${fieldName} is empty or repeats a user`, {
      fields: { [fieldName]: 'Choose who took part, each rider once' },
    });
  }
  return encodeExpense({ ...fields, participantIds }, context.riders);
}
