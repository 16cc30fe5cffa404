import { z } from 'zod';

import { createDateRangeSchema } from '../dateRange';
import { defineEndpoint } from '../endpoint';
import {
  allergenListSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  priceCentsSchema,
  searchQuerySchema,
} from '../fields';
import { MAX_CAPACITY, MAX_DISHES_PER_DAY, MAX_MENU_RANGE_DAYS } from '../limits';
import { dishOptionSchema, holidaySchema, menuDaySchema } from '../models/menus';
import { countDaysBetween } from '../rules/calendar';

export const dishInputSchema = z.object({
  id: idSchema.optional(),
  name: createLineSchema(120),
  description: createTextSchema(500).default(''),
  allergens: allergenListSchema.nullable().default(null),
  priceCents: priceCentsSchema,
  /** Absent keeps the stored value; null removes it. */
  staffPriceCents: priceCentsSchema.nullable().optional(),
  capacity: z.int().min(0).max(MAX_CAPACITY),
});
export type DishInput = z.infer<typeof dishInputSchema>;

export const menuEndpoints = {
  listMenus: defineEndpoint({
    method: 'GET',
    path: '/menus',
    access: 'member',
    summary: 'Menu days and holidays in a date range. Only a manager sees drafts.',
    input: createDateRangeSchema(MAX_MENU_RANGE_DAYS),
    output: z.object({ days: z.array(menuDaySchema), holidays: z.array(holidaySchema) }),
  }),
  saveMenuDay: defineEndpoint({
    method: 'PUT',
    path: '/menus/:date',
    access: 'manager',
    summary:
      'Creates or replaces a day. An option left out is deleted. `revision` is the one that the edit started from, 0 for a new day.',
    input: z.object({
      date: dateSchema,
      published: z.boolean(),
      serviceOpen: z.boolean(),
      revision: z.int().min(0).optional(),
      options: z.array(dishInputSchema).max(MAX_DISHES_PER_DAY),
    }),
    output: z.object({ day: menuDaySchema }),
    refusals: ['allergens_undeclared', 'has_bookings', 'menu_changed'],
  }),
  copyMenus: defineEndpoint({
    method: 'POST',
    path: '/menus/copy',
    access: 'manager',
    summary: 'Copies days as drafts. A target day that has dishes or is closed is skipped.',
    input: z
      .object({ sourceDate: dateSchema, targetDate: dateSchema, dayCount: z.int().min(1).max(7) })
      .refine(({ targetDate, dayCount }) => dayCount <= countDaysBetween(targetDate, '2100-01-01'), {
        path: ['dayCount'],
        message: 'the last target date must be before 2100',
      }),
    output: z.object({ copiedDates: z.array(dateSchema), skippedDates: z.array(dateSchema) }),
  }),
  publishMenus: defineEndpoint({
    method: 'POST',
    path: '/menus/publish',
    access: 'manager',
    summary: 'Publishes every draft with dishes in a date range, or none.',
    input: createDateRangeSchema(MAX_MENU_RANGE_DAYS),
    output: z.object({ publishedDates: z.array(dateSchema) }),
    refusals: ['allergens_undeclared'],
  }),
  searchDishes: defineEndpoint({
    method: 'GET',
    path: '/dishes',
    access: 'manager',
    summary: 'The latest version of each dish used before whose name matches.',
    input: z.object({ query: searchQuerySchema.default('') }),
    output: z.object({ dishes: z.array(dishOptionSchema) }),
  }),
};
