import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  codeSchema,
  dateSchema,
  dinerInputShape,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputShape,
  pageOutputShape,
  reasonSchema,
} from '../fields';
import { MAX_ADJUSTMENT_CENTS, MAX_TOP_UP_CENTS, MIN_TOP_UP_CENTS, TOP_UP_STEP_CENTS } from '../limits';
import { balanceSchema, ledgerEntrySchema } from '../models/ledger';
import { ADJUSTMENT_KINDS, PAYMENT_METHODS } from '../vocabulary';

const paymentSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  method: z.enum(PAYMENT_METHODS),
  amountCents: z.int(),
  status: z.enum(['pending', 'succeeded', 'failed', 'expired']),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

const walletEntrySchema = ledgerEntrySchema.extend({
  dishName: z.string().nullable(),
  mealDate: dateSchema.nullable(),
  /** Like `paymentId`, null unless the caller paid or is a manager. */
  method: z.enum(PAYMENT_METHODS).nullable(),
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

const entryResultSchema = z.object({ transaction: ledgerEntrySchema, ...balanceSchema.shape });
export type EntryResult = z.infer<typeof entryResultSchema>;

export const walletEndpoints = {
  getWallet: defineEndpoint({
    method: 'GET',
    path: '/wallet',
    access: 'member',
    summary: "A diner's balance, entries (newest first), this month's sums and the caller's pending top-ups.",
    input: z.object({ ...dinerInputShape, ...pageInputShape }),
    output: z.object({
      ...balanceSchema.shape,
      transactions: z.array(walletEntrySchema),
      ...pageOutputShape,
      monthTotals: z.object({ topUpCents: z.int(), mealCents: z.int(), cafeteriaCents: z.int() }),
      pendingPayments: z.array(paymentSchema),
      paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
    }),
  }),
  startTopUp: defineEndpoint({
    method: 'POST',
    path: '/topups',
    access: 'family',
    summary: 'Opens a checkout. With `returnToApp`, the browser hands back to the phone app afterwards.',
    input: z.object({
      amountCents: z.int().min(MIN_TOP_UP_CENTS).max(MAX_TOP_UP_CENTS).multipleOf(TOP_UP_STEP_CENTS),
      method: z.enum(PAYMENT_METHODS),
      returnToApp: z.boolean().optional(),
      ...dinerInputShape,
    }),
    output: z.object({ paymentId: idSchema, checkoutUrl: z.string(), ...balanceSchema.shape }),
    refusals: ['method_unavailable', 'payment_unavailable'],
    idempotent: true,
  }),
  getPayment: defineEndpoint({
    method: 'GET',
    path: '/payments/:id',
    access: 'family',
    summary: "The stored status of the caller's own payment.",
    input: idInputSchema,
    output: z.object({ ...paymentSchema.shape, ...balanceSchema.shape }),
  }),
  receivePaymentNotification: defineEndpoint({
    method: 'GET',
    path: '/checkout/:secret/notify',
    access: 'public',
    summary: 'Called by the provider. Only makes the server ask the provider.',
    input: z.object({ secret: codeSchema }),
    output: emptySchema,
  }),
  receivePaymentReturn: defineEndpoint({
    method: 'GET',
    path: '/checkout/:secret/return',
    access: 'public',
    summary: 'The page that the payer lands on. Only makes the server ask the provider.',
    input: z.object({ secret: codeSchema, client: z.enum(['app', 'web']).default('web') }),
    output: 'text/html; charset=utf-8',
  }),
  adjustBalance: defineEndpoint({
    method: 'POST',
    path: '/diners/:id/adjustments',
    access: 'manager',
    summary:
      'Cash credits and a correction follows its sign. A payout or chargeback debits, whatever the sign. A chargeback takes what is there and records the shortfall.',
    input: z
      .object({
        id: idSchema,
        amountCents: z.int().min(-MAX_ADJUSTMENT_CENTS).max(MAX_ADJUSTMENT_CENTS),
        kind: z.enum(ADJUSTMENT_KINDS),
        reason: reasonSchema,
      })
      .refine(({ kind, amountCents }) => (kind === 'cash' ? amountCents > 0 : amountCents !== 0), {
        path: ['amountCents'],
        message: 'must not be 0, and must be positive for cash',
      }),
    output: entryResultSchema,
    refusals: ['insufficient_balance'],
    idempotent: true,
  }),
  transferBalance: defineEndpoint({
    method: 'POST',
    path: '/diners/:id/transfers',
    access: 'manager',
    summary: 'Moves money to a pupil who shares a guardian.',
    input: z.object({
      id: idSchema,
      toDinerId: idSchema,
      amountCents: z.int().min(1).max(MAX_ADJUSTMENT_CENTS),
      reason: reasonSchema,
    }),
    output: entryResultSchema,
    refusals: ['insufficient_balance', 'not_siblings'],
    idempotent: true,
  }),
};
