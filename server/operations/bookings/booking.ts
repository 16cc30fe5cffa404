import type { BookingResult, DishChoice } from '@contract/endpoints/bookings';
import type { Booking } from '@contract/models/bookings';
import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { findAvailabilityRefusal } from '@contract/rules/availability';
import { getDinerPriceCents } from '@contract/rules/prices';
import { getDeadline, getSchoolDate } from '@contract/rules/schoolTime';
import { CANTEEN_ROLES } from '@contract/vocabulary';

import type { Transaction } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { findLiveBooking, insertBooking, saveBookingStatus } from '../../db/repositories/bookings';
import { listHolidaysInRange } from '../../db/repositories/closures';
import { listFreeMealPeriods } from '../../db/repositories/freeMeals';
import { getChargeId } from '../../db/repositories/ledger';
import { addToBookedCount, findDayHeader, findOption } from '../../db/repositories/menus';
import { getCurrentRecordId } from '../../db/repositories/people';
import { createBookingReference, createId } from '../../secrets';
import { requireFound } from '../access';
import { postEntry } from '../money/ledger';
import { pushToRoles } from '../pushes';

import { requireAllergensAccepted } from './allergyGuard';

type Booker = Pick<Booking, 'bookedById' | 'source'>;

function changeSeatCount(tx: Transaction, booking: Booking, change: 1 | -1): void {
  addToBookedCount(tx.db, booking.dishOptionId, change);
  if (booking.date === getSchoolDate(tx.now)) pushToRoles(tx, CANTEEN_ROLES, 'counter');
}

/**
 * Every way of booking ends here. All checks precede the first write, so a caller may catch a Refusal
 * and continue in the same transaction.
 */
export function bookDish(tx: Transaction, diner: Profile, choice: DishChoice, booker: Booker): BookingResult {
  const { db, now } = tx;
  const option = requireFound(findOption(db, choice.dishOptionId));
  const { date } = option;

  const service = {
    date,
    day: findDayHeader(db, date),
    holidays: listHolidaysInRange(db, { from: date, to: date }),
    className: diner.className,
  };
  const refusalCode = findAvailabilityRefusal(service, option, findLiveBooking(db, diner.id, date) !== undefined, now);
  if (refusalCode) throw new Refusal(refusalCode);

  const priceCents = getDinerPriceCents(
    option,
    { role: diner.role, freeMealPeriods: listFreeMealPeriods(db, diner.id) },
    date,
  );
  if (choice.expectedPriceCents !== undefined && choice.expectedPriceCents !== priceCents) {
    throw new Refusal('price_changed', { priceCents });
  }
  const acceptedAllergens = requireAllergensAccepted(db, {
    dinerId: diner.id,
    actorId: booker.bookedById,
    dishAllergens: option.allergens,
    acceptance: choice.acceptAllergens,
  });
  if (getBalance(db, diner.id).balanceCents < priceCents) throw new Refusal('insufficient_balance');

  const booking: Booking = {
    id: createId(),
    dinerId: diner.id,
    bookedById: booker.bookedById,
    dishOptionId: option.id,
    dishName: option.name,
    date,
    priceCents,
    reference: createBookingReference(),
    status: 'booked',
    source: booker.source,
    acceptedAllergens,
    flaggedAllergens: [],
    cancelReason: null,
    deadline: getDeadline(date),
    createdAt: now,
    cancelledAt: null,
    servedAt: null,
  };
  while (!insertBooking(db, booking)) booking.reference = createBookingReference();
  changeSeatCount(tx, booking, 1);
  const { dinerId, balanceCents, balanceRevision } = postEntry(tx, booker.bookedById, {
    accountId: diner.id,
    type: 'booking',
    amountCents: -priceCents,
    bookingId: booking.id,
  });
  return { booking, dinerId, balanceCents, balanceRevision };
}

/** Cancels, frees the seat and refunds the price that was paid. `reason` is set when the canteen cancels. */
export function releaseBooking(
  tx: Transaction,
  authorId: string,
  original: Booking,
  reason: string | null,
): BookingResult {
  if (original.status === 'cancelled') throw new Refusal('already_cancelled');
  if (original.status === 'served') throw new Refusal('already_served', { servedAt: original.servedAt });

  const booking: Booking = { ...original, status: 'cancelled', cancelledAt: tx.now, cancelReason: reason };
  saveBookingStatus(tx.db, booking);
  changeSeatCount(tx, booking, -1);
  const { dinerId, balanceCents, balanceRevision } = postEntry(tx, authorId, {
    accountId: getCurrentRecordId(tx.db, booking.dinerId),
    type: 'refund',
    amountCents: booking.priceCents,
    bookingId: booking.id,
    reversesId: getChargeId(tx.db, booking.id),
    reason,
  });
  return { booking, dinerId, balanceCents, balanceRevision };
}
