import { z } from 'zod';

import { bookingSchema } from './bookings';
import { balanceSchema } from './ledger';
import { allergySchema, cardSchema, freeMealPeriodSchema, profileSchema } from './people';

/** Everything that the app needs to show one diner's week and pass without another request. */
export const dinerSchema = z.object({
  ...profileSchema.shape,
  ...balanceSchema.shape,
  card: cardSchema.nullable(),
  allergies: z.array(allergySchema),
  freeMealPeriods: z.array(freeMealPeriodSchema),
  dailyCafeteriaCapCents: z.int().nullable(),
  /** Live bookings from today on, earliest first. */
  upcomingBookings: z.array(bookingSchema),
});
export type Diner = z.infer<typeof dinerSchema>;
