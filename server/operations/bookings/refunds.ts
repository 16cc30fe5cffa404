import type { Input } from '@contract/endpoints';
import type { BookingResult } from '@contract/endpoints/bookings';
import type { RefundTotals } from '@contract/endpoints/closures';
import type { Booking } from '@contract/models/bookings';

import type { Actor, Transaction } from '../../context';
import { findBooking } from '../../db/repositories/bookings';
import { queueBookingMail } from '../../mail/queue';
import { mealRefundedMail } from '../../mail/templates/menuChanges';
import { requireFound, requireVisibleDiner } from '../access';
import { logActivity } from '../activityLog';

import { releaseBooking } from './booking';

// The 08:30 deadline binds diners, not the canteen.

function refundAndInform(tx: Transaction, actor: Actor, booking: Booking, reason: string): BookingResult {
  const result = releaseBooking(tx, actor.id, booking, reason);
  queueBookingMail(tx, booking, mealRefundedMail, { reason });
  return result;
}

export function sumRefunds(bookings: Booking[]): RefundTotals {
  return {
    refundedCount: bookings.length,
    refundedCents: bookings.reduce((sum, booking) => sum + booking.priceCents, 0),
  };
}

export function refundBookings(tx: Transaction, actor: Actor, bookings: Booking[], reason: string): RefundTotals {
  for (const booking of bookings) refundAndInform(tx, actor, booking, reason);
  return sumRefunds(bookings);
}

export function refundBooking(tx: Transaction, actor: Actor, { id, reason }: Input<'refundBooking'>): BookingResult {
  const booking = requireFound(findBooking(tx.db, id));
  requireVisibleDiner(tx.db, actor, booking.dinerId);
  const result = refundAndInform(tx, actor, booking, reason);
  logActivity(tx, actor, 'bookingRefunded', result.dinerId, {
    label: reason,
    date: booking.date,
    amountCents: booking.priceCents,
  });
  return result;
}
