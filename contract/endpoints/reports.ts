import { z } from 'zod';

import { createDateRangeSchema } from '../dateRange';
import { defineEndpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, pageInputShape, pageOutputShape } from '../fields';
import { MAX_REPORT_RANGE_DAYS } from '../limits';
import { ADJUSTMENT_KINDS } from '../vocabulary';

/** An adjustment's kind, or else the entry's type. */
export const MOVEMENT_KINDS = ['topup', 'booking', 'refund', 'cafeteria', ...ADJUSTMENT_KINDS, 'transfer'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

const movementSchema = z.object({
  kind: z.enum(MOVEMENT_KINDS),
  entryCount: z.int(),
  amountCents: z.int(),
  shortfallCents: z.int(),
});
export type Movement = z.infer<typeof movementSchema>;

const mealCountsSchema = z.object({
  date: dateSchema,
  bookedCount: z.int(),
  servedCount: z.int(),
  missedCount: z.int(),
});
export type MealCounts = z.infer<typeof mealCountsSchema>;

const settledTopUpSchema = z.object({
  id: idSchema,
  providerRef: z.string(),
  dinerName: z.string(),
  amountCents: z.int(),
  creditedAt: instantSchema,
});
export type SettledTopUp = z.infer<typeof settledTopUpSchema>;

const periodSchema = createDateRangeSchema(MAX_REPORT_RANGE_DAYS);

export const reportEndpoints = {
  getReport: defineEndpoint({
    method: 'GET',
    path: '/reports/summary',
    access: 'manager',
    summary: 'Opening balance, movements by kind, closing balance, meals paid but not yet due, and meals per day.',
    input: periodSchema,
    output: z.object({
      openingCents: z.int(),
      movements: z.array(movementSchema),
      closingCents: z.int(),
      prepaidMealCents: z.int(),
      meals: z.array(mealCountsSchema),
    }),
  }),
  listTopUps: defineEndpoint({
    method: 'GET',
    path: '/reports/topups',
    access: 'manager',
    summary: "Credited top-ups with the provider's reference, newest first.",
    input: periodSchema.safeExtend(pageInputShape),
    output: z.object({ topUps: z.array(settledTopUpSchema), ...pageOutputShape }),
  }),
  exportLedger: defineEndpoint({
    method: 'GET',
    path: '/reports/ledger.csv',
    access: 'manager',
    summary: "One row per entry. Separator and decimal mark follow the caller's language.",
    input: periodSchema,
    output: 'text/csv; charset=utf-8',
  }),
};
