import { z } from 'zod';

import { allergenListSchema, dateSchema, idSchema, instantSchema } from '../fields';
import { BOOKING_STATUSES } from '../vocabulary';

export const bookingSchema = z.object({
  id: idSchema,
  dinerId: idSchema,
  bookedById: idSchema,
  dishOptionId: idSchema,
  dishName: z.string(),
  date: dateSchema,
  priceCents: z.int(),
  reference: z.string(),
  status: z.enum(BOOKING_STATUSES),
  source: z.enum(['manual', 'standingOrder']),
  /** Allergy matches that were explicitly confirmed. */
  acceptedAllergens: allergenListSchema,
  /** Allergy matches that arose after booking and that nobody has confirmed. */
  flaggedAllergens: allergenListSchema,
  /** Set when the canteen, not the family, cancelled. */
  cancelReason: z.string().nullable(),
  /** The first instant at which cancelling is refused. */
  deadline: instantSchema,
  createdAt: instantSchema,
  cancelledAt: instantSchema.nullable(),
  servedAt: instantSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;
