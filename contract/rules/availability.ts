import type { DishOption } from '../models/menus';

import { getWindowState } from './bookingWindow';
import type { Instant } from './calendar';
import { findClosure, type ServiceFacts } from './closures';

type Seats = Pick<DishOption, 'capacity' | 'bookedCount' | 'closureReason'>;

export type AvailabilityRefusal = 'booking_closed' | 'already_booked' | 'sold_out';

export function countSeatsLeft(option: Seats): number {
  return option.closureReason === null ? option.capacity - option.bookedCount : 0;
}

/** Why the dish cannot be booked at `now`, whatever its price and allergens; null when it can. */
export function findAvailabilityRefusal(
  service: ServiceFacts,
  option: Seats,
  hasLiveBooking: boolean,
  now: Instant,
): AvailabilityRefusal | null {
  const isOpen =
    getWindowState(service.date, now) === 'open' && findClosure(service) === null && option.closureReason === null;
  if (!isOpen) return 'booking_closed';
  if (hasLiveBooking) return 'already_booked';
  return countSeatsLeft(option) > 0 ? null : 'sold_out';
}
