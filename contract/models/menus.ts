import { z } from 'zod';

import { allergenListSchema, dateSchema, idSchema, instantSchema } from '../fields';

export const dishOptionSchema = z.object({
  id: idSchema,
  menuDayId: idSchema,
  date: dateSchema,
  name: z.string(),
  description: z.string(),
  /** `[]` declares none of the 14; `null` is not declared yet. */
  allergens: allergenListSchema.nullable(),
  priceCents: z.int(),
  staffPriceCents: z.int().nullable(),
  capacity: z.int(),
  bookedCount: z.int(),
  /** Set once the canteen has closed and refunded this dish. */
  closureReason: z.string().nullable(),
});
export type DishOption = z.infer<typeof dishOptionSchema>;

const classClosureSchema = z.object({ className: z.string(), reason: z.string() });
export type ClassClosure = z.infer<typeof classClosureSchema>;

export const menuDaySchema = z.object({
  id: idSchema,
  date: dateSchema,
  published: z.boolean(),
  serviceOpen: z.boolean(),
  closureReason: z.string().nullable(),
  /** Rises with each edit by a manager; bookings leave it unchanged. */
  revision: z.int(),
  /** The first instant at which booking and cancelling are refused. */
  deadline: instantSchema,
  options: z.array(dishOptionSchema),
  classClosures: z.array(classClosureSchema),
});
export type MenuDay = z.infer<typeof menuDaySchema>;

/** Both dates are inclusive. A holiday overrides any menu on its dates. */
export const holidaySchema = z.object({ id: idSchema, name: z.string(), from: dateSchema, to: dateSchema });
export type Holiday = z.infer<typeof holidaySchema>;
