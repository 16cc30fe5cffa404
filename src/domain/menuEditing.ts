import { z } from 'zod';

import type { RawInput } from '@contract/endpoints';
import { dishInputSchema } from '@contract/endpoints/menus';
import { priceCentsSchema } from '@contract/fields';
import type { Formatter } from '@contract/formatting';
import type { DishOption, MenuDay } from '@contract/models/menus';
import type { CalendarDate } from '@contract/rules/calendar';

import { allowEmpty, createAmountSchema } from './validation';

export type EditableDay = Omit<MenuDay, 'id' | 'deadline'>;

/** The stored day, or an empty draft. */
export function findEditableDay(days: MenuDay[], date: CalendarDate): EditableDay {
  const emptyDay = {
    date,
    published: false,
    serviceOpen: true,
    closureReason: null,
    revision: 0,
    options: [],
    classClosures: [],
  };
  return days.find((day) => day.date === date) ?? emptyDay;
}

/** Carries the day's revision, so that the server refuses the edit if someone else was first. */
export function buildDayEdit(
  { date, published, serviceOpen, revision, options }: EditableDay,
  changes: Partial<RawInput<'saveMenuDay'>>,
): RawInput<'saveMenuDay'> {
  return { date, published, serviceOpen, revision, options, ...changes };
}

export const dishFormSchema = dishInputSchema.omit({ id: true }).extend({
  priceCents: createAmountSchema(priceCentsSchema),
  staffPriceCents: allowEmpty(createAmountSchema(priceCentsSchema)).transform((cents) => cents ?? null),
  capacity: z
    .string()
    .trim()
    .min(1)
    .regex(/^\d+$/, 'wholeNumber')
    .transform(Number)
    .pipe(dishInputSchema.shape.capacity),
});

export type DishFormValues = z.input<typeof dishFormSchema>;

export function buildDishFormValues(dish: DishOption | undefined, { formatDecimal }: Formatter): DishFormValues {
  if (!dish) return { name: '', description: '', allergens: null, priceCents: '', staffPriceCents: '', capacity: '' };
  return {
    name: dish.name,
    description: dish.description,
    allergens: dish.allergens,
    priceCents: formatDecimal(dish.priceCents),
    staffPriceCents: dish.staffPriceCents === null ? '' : formatDecimal(dish.staffPriceCents),
    capacity: String(dish.capacity),
  };
}
