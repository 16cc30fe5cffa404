import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../fields';
import { ALLERGENS, LANGUAGES, ROLES } from '../vocabulary';

export const profileSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  firstName: z.string(),
  lastName: z.string(),
  className: z.string().nullable(),
  studentNumber: z.string().nullable(),
  language: z.enum(LANGUAGES),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const cardSchema = z.object({
  id: idSchema,
  dinerId: idSchema,
  cardNumber: z.string(),
  status: z.enum(['active', 'blocked']),
  linkedAt: instantSchema,
});
export type StudentCard = z.infer<typeof cardSchema>;

export const allergySchema = z.object({ allergen: z.enum(ALLERGENS), setByGuardian: z.boolean() });
export type Allergy = z.infer<typeof allergySchema>;

/** Both dates are inclusive. */
export const freeMealPeriodSchema = z.object({ id: idSchema, from: dateSchema, to: dateSchema });
export type FreeMealPeriod = z.infer<typeof freeMealPeriodSchema>;
