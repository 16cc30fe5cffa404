import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  allergenListSchema,
  dinerInputShape,
  idSchema,
  monthSchema,
  pageInputShape,
  pageOutputShape,
  priceCentsSchema,
  reasonSchema,
  idInputSchema,
} from '../fields';
import { bookingSchema } from '../models/bookings';
import { balanceSchema } from '../models/ledger';
import { BOOKING_WINDOW_DAYS } from '../rules/bookingWindow';
import { BOOKING_STATUSES } from '../vocabulary';

const dishChoiceSchema = z.object({
  dishOptionId: idSchema,
  /** The price that the diner saw. Another current price is refused with `price_changed`. */
  expectedPriceCents: priceCentsSchema.optional(),
  /** The allergy matches that the caller confirms, or `true` for all of the dish's. */
  acceptAllergens: z.union([z.boolean(), allergenListSchema]).optional(),
});
export type DishChoice = z.infer<typeof dishChoiceSchema>;

const bookingResultSchema = z.object({ booking: bookingSchema, ...balanceSchema.shape });
export type BookingResult = z.infer<typeof bookingResultSchema>;

const BOOKING_REFUSALS = [
  'sold_out',
  'booking_closed',
  'insufficient_balance',
  'already_booked',
  'price_changed',
  'allergen_conflict',
] as const;
const CANCEL_REFUSALS = ['cancel_deadline_passed', 'already_cancelled', 'already_served'] as const;

export const bookingEndpoints = {
  createBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings',
    access: 'family',
    summary: 'Books a dish and charges its price.',
    input: z.object({ ...dishChoiceSchema.shape, ...dinerInputShape }),
    output: bookingResultSchema,
    refusals: BOOKING_REFUSALS,
    idempotent: true,
  }),
  bookWeek: defineEndpoint({
    method: 'POST',
    path: '/bookings/week',
    access: 'family',
    summary: 'Books several days in the order sent, with one result per choice and one mail.',
    input: z.object({
      choices: z
        .array(dishChoiceSchema)
        .min(1)
        .max(BOOKING_WINDOW_DAYS + 1),
      ...dinerInputShape,
    }),
    output: z.object({
      results: z.array(
        z.object({ dishOptionId: idSchema, booking: bookingSchema.nullable(), code: z.string().nullable() }),
      ),
      ...balanceSchema.shape,
    }),
    idempotent: true,
  }),
  cancelBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/cancel',
    access: 'family',
    summary: 'Cancels before 08:30 on the meal date and refunds the price paid.',
    input: idInputSchema,
    output: bookingResultSchema,
    refusals: CANCEL_REFUSALS,
    idempotent: true,
  }),
  changeBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/change',
    access: 'family',
    summary: 'Replaces a booking with another dish of the same day. If that is refused, the old booking stands.',
    input: z.object({ id: idSchema, ...dishChoiceSchema.shape }),
    output: bookingResultSchema,
    refusals: [...BOOKING_REFUSALS, ...CANCEL_REFUSALS],
    idempotent: true,
  }),
  acceptBookingAllergens: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/accept-allergens',
    access: 'family',
    summary: 'Keeps a booking that was flagged because an allergy match arose after it was made.',
    input: z.object({ id: idSchema, acceptAllergens: allergenListSchema }),
    output: z.object({ booking: bookingSchema }),
    refusals: ['allergen_conflict'],
  }),
  refundBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/refund',
    access: 'manager',
    summary: 'Cancels and refunds one unserved booking, whatever the time.',
    input: z.object({ id: idSchema, reason: reasonSchema }),
    output: bookingResultSchema,
    refusals: ['already_cancelled', 'already_served'],
    idempotent: true,
  }),
  listBookings: defineEndpoint({
    method: 'GET',
    path: '/bookings',
    access: 'member',
    summary: "A diner's bookings, latest meal date first. A manager may name any diner.",
    input: z.object({
      status: z.enum(BOOKING_STATUSES).optional(),
      month: monthSchema.optional(),
      ...dinerInputShape,
      ...pageInputShape,
    }),
    output: z.object({ bookings: z.array(bookingSchema), ...pageOutputShape }),
  }),
};
