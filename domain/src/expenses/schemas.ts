import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../common/schemas';
import { riderSummarySchema } from '../profile/schemas';
import { amountMinorSchema, shareMinorSchema } from './money';

export const MAX_EXPENSE_COUNT = 2000;
export const MAX_PAYMENT_COUNT = 1000;
/** Above a ride's capacity, because riders who have left keep their shares. */
const MAX_SHARE_COUNT = 300;

export const descriptionSchema = createRequiredTextSchema(80, 'Say what it was for');
export const splitSchema = z.enum(['equal', 'custom'], 'Choose an equal or a custom split');

export const expenseFieldsSchema = z.object({
  description: descriptionSchema,
  amountMinor: amountMinorSchema,
  payerId: idSchema,
  split: splitSchema,
  /** For an equal split. By default an edit keeps its riders, and a new expense has all present. */
  participantIds: z.array(idSchema).max(MAX_SHARE_COUNT).optional(),
  shares: z
    .array(z.object({ userId: idSchema, amountMinor: shareMinorSchema }))
    .max(MAX_SHARE_COUNT)
    .optional(),
});

export const riderAmountSchema = z.object({ userId: z.string(), amountMinor: z.number() });

const expenseHeaderSchema = z.object({
  id: z.string(),
  description: z.string(),
  amountMinor: z.number(),
  payerId: z.string(),
  authorId: z.string(),
  /** Who made the last write. */
  editorId: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const expenseSchema = expenseHeaderSchema.extend({
  rideId: z.string(),
  currency: z.literal('INR'),
  split: splitSchema,
  shares: z.array(riderAmountSchema),
  isDeleted: z.boolean(),
});

/** An expense in compact form: an equal split is as small for 100 riders as for 2. */
const ledgerEntrySchema = expenseHeaderSchema.extend({
  /** Runs of participant numbers, each as its first and last. */
  participantRanges: z.array(z.tuple([z.number(), z.number()])),
  /** The share of each of those riders, in order. Null for an equal split. */
  customSharesMinor: z.array(z.number()).nullable(),
});

const ledgerRiderSchema = riderSummarySchema.extend({
  participantNumber: z.number(),
  isJoined: z.boolean(),
  isAbsent: z.boolean(),
  /** Null unless an expense or a payment names the rider. */
  balanceMinor: z.number().nullable(),
});

export const settlementSchema = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  amountMinor: z.number(),
  paid: z.boolean(),
});

const ledgerHeaderSchema = z.object({ rideId: z.string(), title: z.string(), startAt: z.string() });

/** All that a phone needs to show and change a ride's expenses without a network. */
export const ledgerSchema = ledgerHeaderSchema.extend({
  viewer: z.object({ userId: z.string(), isLead: z.boolean() }),
  /** By participant number. */
  riders: z.array(ledgerRiderSchema),
  /** Newest first. */
  entries: z.array(ledgerEntrySchema),
  settlements: z.array(settlementSchema),
});

export const ownBalanceSchema = ledgerHeaderSchema.extend({
  balanceMinor: z.number(),
  isJoined: z.boolean(),
});

export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type RiderAmount = z.infer<typeof riderAmountSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type LedgerRider = z.infer<typeof ledgerRiderSchema>;
export type LedgerViewer = Ledger['viewer'];
export type OwnBalance = z.infer<typeof ownBalanceSchema>;
export type Settlement = z.infer<typeof settlementSchema>;
export type Transfer = Omit<Settlement, 'id' | 'paid'>;
