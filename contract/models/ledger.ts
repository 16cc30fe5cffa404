import { z } from 'zod';

import { idSchema, instantSchema } from '../fields';
import { ADJUSTMENT_KINDS, TRANSACTION_TYPES } from '../vocabulary';

/** Part of every response that reports a balance. The revision rises with each ledger entry. */
export const balanceSchema = z.object({ dinerId: idSchema, balanceCents: z.int(), balanceRevision: z.int() });
export type Balance = z.infer<typeof balanceSchema>;

export const ledgerEntrySchema = z.object({
  id: idSchema,
  /** An account has the id of its diner. */
  accountId: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  amountCents: z.int(),
  bookingId: idSchema.nullable(),
  paymentId: idSchema.nullable(),
  kind: z.enum(ADJUSTMENT_KINDS).nullable(),
  reason: z.string().nullable(),
  reversesId: idSchema.nullable(),
  /** The part of a chargeback that the balance could not cover. */
  shortfallCents: z.int(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
