import { z } from 'zod';

import { createDateRangeSchema } from '../dateRange';
import { defineEndpoint } from '../endpoint';
import { classNameSchema, dateSchema, emptySchema, idInputSchema, idSchema, nameSchema, reasonSchema } from '../fields';
import { MAX_MENU_RANGE_DAYS } from '../limits';
import { holidaySchema } from '../models/menus';

/** A dish, a class or, with neither, the whole day. */
const closureScopeSchema = z
  .object({ date: dateSchema, dishOptionId: idSchema.optional(), className: classNameSchema.optional() })
  .refine((scope) => !(scope.dishOptionId && scope.className), {
    path: ['className'],
    message: 'dishOptionId and className exclude each other',
  });
export type ClosureScope = z.infer<typeof closureScopeSchema>;

const refundTotalsSchema = z.object({ refundedCount: z.int(), refundedCents: z.int() });
export type RefundTotals = z.infer<typeof refundTotalsSchema>;

export const closureEndpoints = {
  previewClosure: defineEndpoint({
    method: 'GET',
    path: '/menus/:date/close',
    access: 'manager',
    summary: 'What closing would refund.',
    input: closureScopeSchema,
    output: refundTotalsSchema,
  }),
  closeService: defineEndpoint({
    method: 'POST',
    path: '/menus/:date/close',
    access: 'manager',
    summary: 'Closes a day, a dish or a class, refunds its unserved bookings and mails the families.',
    input: closureScopeSchema.safeExtend({ reason: reasonSchema }),
    output: refundTotalsSchema,
    idempotent: true,
  }),
  reopenService: defineEndpoint({
    method: 'POST',
    path: '/menus/:date/reopen',
    access: 'manager',
    summary: 'Accepts bookings again. Refunded bookings stay cancelled.',
    input: closureScopeSchema,
    output: emptySchema,
  }),
  listHolidays: defineEndpoint({
    method: 'GET',
    path: '/holidays',
    access: 'manager',
    summary: 'Current and future holidays.',
    input: emptySchema,
    output: z.object({ holidays: z.array(holidaySchema) }),
  }),
  createHoliday: defineEndpoint({
    method: 'POST',
    path: '/holidays',
    access: 'manager',
    summary: 'Adds a holiday. Over booked days it needs `refundBookings`; the refusal carries the totals.',
    input: createDateRangeSchema(MAX_MENU_RANGE_DAYS).safeExtend({
      name: nameSchema,
      refundBookings: z.boolean().optional(),
    }),
    output: z.object({ holiday: holidaySchema, ...refundTotalsSchema.shape }),
    refusals: ['has_bookings'],
    idempotent: true,
  }),
  removeHoliday: defineEndpoint({
    method: 'DELETE',
    path: '/holidays/:id',
    access: 'manager',
    summary: 'Removes a holiday.',
    input: idInputSchema,
    output: emptySchema,
  }),
};
