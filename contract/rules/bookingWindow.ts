import type { Booking } from '../models/bookings';

import { addDays, type CalendarDate, type Instant } from './calendar';
import { getDeadline, getSchoolDate } from './schoolTime';

/** Calendar days, not school days. */
export const BOOKING_WINDOW_DAYS = 7;

export type WindowState = 'notYetOpen' | 'open' | 'deadlinePassed';

export function getOpeningDate(mealDate: CalendarDate): CalendarDate {
  return addDays(mealDate, -BOOKING_WINDOW_DAYS);
}

export function getWindowState(mealDate: CalendarDate, now: Instant): WindowState {
  if (now >= getDeadline(mealDate)) return 'deadlinePassed';
  return getSchoolDate(now) < getOpeningDate(mealDate) ? 'notYetOpen' : 'open';
}

export function canCancelBooking(booking: Pick<Booking, 'status' | 'deadline'>, now: Instant): boolean {
  return booking.status === 'booked' && now < booking.deadline;
}
