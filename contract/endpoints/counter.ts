import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  allergenListSchema,
  cardNumberSchema,
  codeSchema,
  dateSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputShape,
  pageOutputShape,
  searchQuerySchema,
} from '../fields';
import { MAX_SALE_CENTS } from '../limits';
import { bookingSchema } from '../models/bookings';
import { balanceSchema, ledgerEntrySchema } from '../models/ledger';
import { profileSchema } from '../models/people';

const dinerLabelSchema = profileSchema.pick({ id: true, firstName: true, lastName: true, className: true });
export type DinerLabel = z.infer<typeof dinerLabelSchema>;

/** Has no price, so that the counter never shows who eats for free. */
const counterMealSchema = z.object({
  diner: dinerLabelSchema,
  booking: bookingSchema.pick({
    id: true,
    dinerId: true,
    dishOptionId: true,
    dishName: true,
    date: true,
    reference: true,
    status: true,
    servedAt: true,
  }),
  allergyMatches: allergenListSchema,
});
export type CounterMeal = z.infer<typeof counterMealSchema>;

const dishTotalSchema = z.object({
  dishOptionId: idSchema,
  name: z.string(),
  bookedCount: z.int(),
  servedCount: z.int(),
});
export type DishTotal = z.infer<typeof dishTotalSchema>;

const saleSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  amountCents: z.int(),
  isVoided: z.boolean(),
  createdAt: instantSchema,
});
export type Sale = z.infer<typeof saleSchema>;

const saleResultSchema = z.object({ transaction: ledgerEntrySchema, diner: dinerLabelSchema, ...balanceSchema.shape });

export const counterEndpoints = {
  scanCode: defineEndpoint({
    method: 'POST',
    path: '/counter/scan',
    access: 'canteen',
    summary:
      "Serves today's meal of a pass reference or card number. A refusal carries `diner` and `booking` where known.",
    input: z.object({ code: codeSchema }),
    output: counterMealSchema,
    refusals: [
      'already_served',
      'card_blocked',
      'unknown_code',
      'no_booking_today',
      'booked_other_day',
      'already_cancelled',
      'meal_missed',
    ],
    idempotent: true,
  }),
  serveBooking: defineEndpoint({
    method: 'POST',
    path: '/counter/bookings/:id/serve',
    access: 'canteen',
    summary: "Serves one of today's meals by hand, even if it was marked missed.",
    input: idInputSchema,
    output: counterMealSchema,
    refusals: ['already_served', 'booked_other_day', 'already_cancelled'],
    idempotent: true,
  }),
  undoServe: defineEndpoint({
    method: 'POST',
    path: '/counter/bookings/:id/undo',
    access: 'canteen',
    summary: 'Reverts a serve of today.',
    input: idInputSchema,
    output: counterMealSchema,
    refusals: ['not_served', 'booked_other_day'],
  }),
  searchCounterMeals: defineEndpoint({
    method: 'GET',
    path: '/counter/meals',
    access: 'canteen',
    summary: "Finds today's meals by the diner's name or class.",
    input: z.object({ query: searchQuerySchema.min(1) }),
    output: z.object({ meals: z.array(counterMealSchema) }),
  }),
  getCounterTotals: defineEndpoint({
    method: 'GET',
    path: '/counter/totals',
    access: 'canteen',
    summary: "Today's booked and served counts per dish.",
    input: emptySchema,
    output: z.object({ date: dateSchema, dishes: z.array(dishTotalSchema) }),
  }),
  getKitchenList: defineEndpoint({
    method: 'GET',
    path: '/kitchen/:date',
    access: 'manager',
    summary: "A day's totals per dish, and its meals by class and name.",
    input: z.object({ date: dateSchema }),
    output: z.object({ dishes: z.array(dishTotalSchema), meals: z.array(counterMealSchema) }),
  }),
  chargeSale: defineEndpoint({
    method: 'POST',
    path: '/till/sales',
    access: 'canteen',
    summary: 'Charges a cafeteria purchase to a card.',
    input: z.object({ cardNumber: cardNumberSchema, amountCents: z.int().min(1).max(MAX_SALE_CENTS) }),
    output: saleResultSchema,
    refusals: ['insufficient_balance', 'card_blocked', 'daily_cap_reached', 'unknown_code'],
    idempotent: true,
  }),
  voidSale: defineEndpoint({
    method: 'POST',
    path: '/till/sales/:id/void',
    access: 'canteen',
    summary: 'Reverses a sale of today with an opposite entry.',
    input: idInputSchema,
    output: saleResultSchema,
    refusals: ['sale_not_voidable'],
    idempotent: true,
  }),
  listSales: defineEndpoint({
    method: 'GET',
    path: '/till/sales',
    access: 'canteen',
    summary: "Today's sales, newest first.",
    input: z.object(pageInputShape),
    output: z.object({ sales: z.array(saleSchema), ...pageOutputShape }),
  }),
};
