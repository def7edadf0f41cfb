import { errorDefinitions } from '@ghatline/domain/contract/errors';
import {
  amountTextSchema,
  formatEditableAmount,
  formatMoney,
  parseAmount,
  sumAmounts,
} from '@ghatline/domain/expenses/money';
import { formatCount } from '@ghatline/domain/common/format';
import { listDefaultParticipantIds } from '@ghatline/domain/expenses/policy';
import {
  descriptionSchema,
  type ExpenseFields,
  type LedgerEntry,
  type RiderAmount,
  splitSchema,
} from '@ghatline/domain/expenses/schemas';
import { createShareDecoder, describeUnassigned } from '@ghatline/domain/expenses/shares';
import { z } from 'zod';
import type { LedgerHeader } from './projectLedger';

const fieldsSchema = z.object({
  amountMinor: amountTextSchema,
  description: descriptionSchema,
  payerId: z.string(),
  split: splitSchema,
  participantIds: z.array(z.string()),
  /** By user id. A rider without an amount has no part in a custom split. */
  shareTexts: z.record(z.string(), z.string().optional()),
});

export type ExpenseFormFields = z.input<typeof fieldsSchema>;
type SplitFields = Pick<ExpenseFormFields, 'split' | 'participantIds' | 'shareTexts'>;

function listShares({ shareTexts }: SplitFields): RiderAmount[] {
  return Object.entries(shareTexts).flatMap(([userId, text = '']) => {
    const { amountMinor } = parseAmount(text);
    return amountMinor ? { userId, amountMinor } : [];
  });
}

/** How the split stands, and why it cannot be saved if it cannot. */
export function checkSplit(
  fields: SplitFields,
  amountMinor: number,
): { summary: string; error?: string } {
  if (fields.split === 'custom') {
    const unassignedMinor = amountMinor - sumAmounts(listShares(fields));
    if (unassignedMinor === 0) return { summary: 'Nothing left to assign' };
    const error = errorDefinitions.SHARES_MISMATCH.displayText;
    return { summary: describeUnassigned(unassignedMinor), error };
  }
  const riderCount = fields.participantIds.length;
  const countText = formatCount(riderCount, 'rider');
  if (riderCount === 0) return { summary: countText, error: 'Choose who took part' };
  const isExact = amountMinor % riderCount === 0;
  const shareText = `${isExact ? '' : 'about '}${formatMoney(Math.round(amountMinor / riderCount))}`;
  return { summary: `${countText} · ${shareText}${riderCount > 1 ? ' each' : ''}` };
}

export const expenseFormSchema = fieldsSchema.transform((values, context): ExpenseFields => {
  const { shareTexts, participantIds, ...fields } = values;
  function reportError(path: string[], message: string | undefined): void {
    if (message) context.addIssue({ code: 'custom', path, message });
  }

  reportError(['split'], checkSplit(values, fields.amountMinor).error);
  if (fields.split === 'equal') return { ...fields, participantIds };
  for (const [userId, text = ''] of Object.entries(shareTexts)) {
    reportError(['shareTexts', userId], parseAmount(text).error);
  }
  return { ...fields, shares: listShares(values) };
});

export function getDefaultValues(ledger: LedgerHeader, entry?: LedgerEntry): ExpenseFormFields {
  const shares = entry && createShareDecoder(ledger.riders)(entry);
  const customShares = entry?.customSharesMinor ? shares : undefined;
  return {
    amountMinor: entry ? formatEditableAmount(entry.amountMinor) : '',
    description: entry?.description ?? '',
    payerId: entry?.payerId ?? ledger.viewer.userId,
    split: customShares ? 'custom' : 'equal',
    participantIds: shares?.map(({ userId }) => userId) ?? listDefaultParticipantIds(ledger.riders),
    shareTexts: Object.fromEntries(
      ledger.riders.map(({ userId }) => {
        const share = customShares?.find((candidate) => candidate.userId === userId);
        return [userId, share ? formatEditableAmount(share.amountMinor) : ''];
      }),
    ),
  };
}
