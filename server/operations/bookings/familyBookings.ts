import type { Input, Output } from '@contract/endpoints';
import type { BookingResult } from '@contract/endpoints/bookings';
import type { Booking } from '@contract/models/bookings';
import { Refusal } from '@contract/refusals';
import { getWindowState } from '@contract/rules/bookingWindow';
import { getMonthRange } from '@contract/rules/calendar';

import type { Actor, Reader, Transaction } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { findBooking, listBookingHistory } from '../../db/repositories/bookings';
import { findOption } from '../../db/repositories/menus';
import { listRecordIds } from '../../db/repositories/people';
import { queueFamilyMail } from '../../mail/queue';
import { bookingCancelledMail, bookingConfirmedMail } from '../../mail/templates/bookings';
import { requireFound, requireOwnDiner, requireVisibleDiner } from '../access';

import { bookDish, releaseBooking } from './booking';

export function createBooking(tx: Transaction, actor: Actor, input: Input<'createBooking'>): BookingResult {
  const diner = requireOwnDiner(tx.db, actor, input.dinerId);
  const result = bookDish(tx, diner, input, { bookedById: actor.id, source: 'manual' });
  queueFamilyMail(tx, diner, bookingConfirmedMail, { bookings: [result.booking], balanceCents: result.balanceCents });
  return result;
}

export function bookWeek(tx: Transaction, actor: Actor, input: Input<'bookWeek'>): Output<'bookWeek'> {
  const diner = requireOwnDiner(tx.db, actor, input.dinerId);
  const results = input.choices.map((choice) => {
    try {
      const { booking } = bookDish(tx, diner, choice, { bookedById: actor.id, source: 'manual' });
      return { dishOptionId: choice.dishOptionId, booking, code: null };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { dishOptionId: choice.dishOptionId, booking: null, code: error.code };
    }
  });

  const balance = getBalance(tx.db, diner.id);
  const bookings = results.flatMap((result) => result.booking ?? []);
  if (bookings.length > 0)
    queueFamilyMail(tx, diner, bookingConfirmedMail, { bookings, balanceCents: balance.balanceCents });
  return { results, ...balance };
}

function cancelBeforeDeadline(tx: Transaction, actor: Actor, booking: Booking): BookingResult {
  const isTooLate = getWindowState(booking.date, tx.now) === 'deadlinePassed';
  if (isTooLate && booking.status !== 'cancelled') throw new Refusal('cancel_deadline_passed');
  return releaseBooking(tx, actor.id, booking, null);
}

export function cancelBooking(tx: Transaction, actor: Actor, { id }: Input<'cancelBooking'>): BookingResult {
  const booking = requireFound(findBooking(tx.db, id));
  const diner = requireOwnDiner(tx.db, actor, booking.dinerId);
  const result = cancelBeforeDeadline(tx, actor, booking);
  queueFamilyMail(tx, diner, bookingCancelledMail, result);
  return result;
}

/** A refusal of the new dish rolls the cancellation back. */
export function changeBooking(tx: Transaction, actor: Actor, input: Input<'changeBooking'>): BookingResult {
  const booking = requireFound(findBooking(tx.db, input.id));
  const diner = requireOwnDiner(tx.db, actor, booking.dinerId);
  const option = requireFound(findOption(tx.db, input.dishOptionId));
  if (option.date !== booking.date) {
    throw new Refusal('invalid_input', {
      issues: [{ path: 'dishOptionId', message: `must be a dish of ${booking.date}` }],
    });
  }

  cancelBeforeDeadline(tx, actor, booking);
  if (option.id === booking.dishOptionId) throw new Refusal('already_booked');
  return createBooking(tx, actor, { ...input, dinerId: diner.id });
}

export function listBookings(
  { db }: Reader,
  actor: Actor,
  { dinerId, status, month, cursor }: Input<'listBookings'>,
): Output<'listBookings'> {
  const diner = requireVisibleDiner(db, actor, dinerId);
  const range = month ? getMonthRange(month) : undefined;
  const { rows, nextCursor } = listBookingHistory(db, listRecordIds(db, diner.id), { status, range, cursor });
  return { bookings: rows, nextCursor };
}
