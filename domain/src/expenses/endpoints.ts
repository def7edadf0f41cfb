import { z } from 'zod';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { idSchema, timestampSchema } from '../common/schemas';
import type { EndpointMap } from '../contract/endpoint';
import { ridePathSchema } from '../rides/inputSchemas';
import { amountMinorSchema } from './money';
import {
  expenseFieldsSchema,
  expenseSchema,
  ledgerSchema,
  ownBalanceSchema,
  riderAmountSchema,
  settlementSchema,
} from './schemas';

const expenseWriteSchema = ridePathSchema.extend({
  expenseId: idSchema,
  /** When the rider made the change. The default, and the latest that counts, is now. */
  updatedAt: timestampSchema.optional(),
});

export const expenseEndpoints = {
  listExpenses: {
    method: 'GET',
    path: '/rides/:rideId/expenses',
    summary: 'List a ride’s expenses with their shares, newest first.',
    input: ridePathSchema.extend(pageInputSchema.shape),
    output: createPageSchema(expenseSchema),
  },
  getLedger: {
    method: 'GET',
    path: '/rides/:rideId/ledger',
    summary: 'Get all of a ride’s expenses and settlements in compact form.',
    input: ridePathSchema,
    output: ledgerSchema,
  },
  saveExpense: {
    method: 'PUT',
    path: '/rides/:rideId/expenses/:expenseId',
    summary: 'Add or replace an expense, unless it has a later write. Returns what is stored.',
    input: expenseWriteSchema.extend({
      ...expenseFieldsSchema.shape,
      /** For an expense that was edited before its first upload. The default is `updatedAt`. */
      createdAt: timestampSchema.optional(),
    }),
    output: expenseSchema,
  },
  deleteExpense: {
    method: 'DELETE',
    path: '/rides/:rideId/expenses/:expenseId',
    summary: 'Delete an expense, unless it has a later write. Returns what is stored.',
    input: expenseWriteSchema,
    output: expenseSchema,
  },
  listSettlements: {
    method: 'GET',
    path: '/rides/:rideId/settlements',
    summary: 'List debts and payments, and each balance after payments. A creditor’s is positive.',
    input: ridePathSchema,
    output: z.object({ items: z.array(settlementSchema), balances: z.array(riderAmountSchema) }),
  },
  updateSettlement: {
    method: 'PATCH',
    path: '/rides/:rideId/settlements/:settlementId',
    summary: 'Mark a debt paid, or undo a payment.',
    input: ridePathSchema.extend({
      settlementId: idSchema,
      paid: z.boolean(),
      expectedAmountMinor: z.int().nonnegative().optional(),
    }),
    output: settlementSchema,
  },
  recordPayment: {
    method: 'POST',
    path: '/rides/:rideId/settlements',
    summary: 'Record a payment already made, such as a part payment or an advance.',
    input: ridePathSchema.extend({
      id: idSchema.optional(),
      fromUserId: idSchema,
      toUserId: idSchema,
      amountMinor: amountMinorSchema,
    }),
    output: settlementSchema,
  },
  listOwnBalances: {
    method: 'GET',
    path: '/me/balances',
    summary: 'List the caller’s unsettled balances, and those of rides that they have left.',
    input: pageInputSchema,
    output: createPageSchema(ownBalanceSchema),
  },
} satisfies EndpointMap;
