import type { Input, Output } from '@contract/endpoints';
import type { CounterMeal } from '@contract/endpoints/counter';
import { cardNumberSchema } from '@contract/fields';
import type { Booking } from '@contract/models/bookings';
import { Refusal, type RefusalCode } from '@contract/refusals';
import { getLastFinishedServiceDate, getSchoolDate, getSchoolTime } from '@contract/rules/schoolTime';
import { CANTEEN_ROLES } from '@contract/vocabulary';

import type { Actor, Reader, Transaction } from '../../context';
import {
  findBooking,
  findBookingByReference,
  findLiveBooking,
  hasAnyBooking,
  saveBookingStatus,
} from '../../db/repositories/bookings';
import { getCounterMeal, listDishTotals, listMatchingMeals, listMealsByClass } from '../../db/repositories/counter';
import { normalizeCode } from '../../secrets';
import { requireFound } from '../access';
import { markMealMissed } from '../bookings/missedMeals';
import { pushToFamily, pushToRoles } from '../pushes';

import { requireCardHolder } from './cardHolder';

function createMealRefusal({ db }: Reader, code: RefusalCode, booking: Booking): Refusal {
  const { servedAt } = booking;
  const servedDetails =
    code === 'already_served' && servedAt ? { servedAt, message: `Already served at ${getSchoolTime(servedAt)}` } : {};
  return new Refusal(code, { ...getCounterMeal(db, booking.id), ...servedDetails });
}

function requireMealOfToday(reader: Reader, booking: Booking): void {
  if (booking.status === 'cancelled') throw createMealRefusal(reader, 'already_cancelled', booking);
  if (booking.date !== getSchoolDate(reader.now)) throw createMealRefusal(reader, 'booked_other_day', booking);
}

function saveServiceState(tx: Transaction, booking: Booking): CounterMeal {
  saveBookingStatus(tx.db, booking);
  pushToRoles(tx, CANTEEN_ROLES, 'counter');
  pushToFamily(tx, booking.dinerId, 'bookings');
  return getCounterMeal(tx.db, booking.id);
}

function serveMeal(tx: Transaction, booking: Booking): CounterMeal {
  requireMealOfToday(tx, booking);
  if (booking.status === 'served') throw createMealRefusal(tx, 'already_served', booking);
  return saveServiceState(tx, { ...booking, status: 'served', servedAt: tx.now });
}

function requireScannedBooking({ db, now }: Reader, code: string): Booking {
  if (!cardNumberSchema.safeParse(code).success) {
    const booking = findBookingByReference(db, code);
    if (!booking) throw new Refusal('unknown_code');
    return booking;
  }
  const diner = requireCardHolder(db, code);
  const today = getSchoolDate(now);
  const booking = findLiveBooking(db, diner.id, today);
  if (!booking)
    throw new Refusal(hasAnyBooking(db, diner.id, today) ? 'already_cancelled' : 'no_booking_today', { diner });
  return booking;
}

export function scanCode(tx: Transaction, _actor: Actor, input: Input<'scanCode'>): CounterMeal {
  const booking = requireScannedBooking(tx, normalizeCode(input.code));
  const isMissedToday = booking.status === 'missed' && booking.date === getSchoolDate(tx.now);
  if (isMissedToday) throw createMealRefusal(tx, 'meal_missed', booking);
  return serveMeal(tx, booking);
}

export function serveBooking(tx: Transaction, _actor: Actor, { id }: Input<'serveBooking'>): CounterMeal {
  return serveMeal(tx, requireFound(findBooking(tx.db, id)));
}

export function undoServe(tx: Transaction, _actor: Actor, { id }: Input<'undoServe'>): CounterMeal {
  const booking = requireFound(findBooking(tx.db, id));
  requireMealOfToday(tx, booking);
  if (booking.status !== 'served') throw createMealRefusal(tx, 'not_served', booking);
  if (booking.date > getLastFinishedServiceDate(tx.now))
    return saveServiceState(tx, { ...booking, status: 'booked', servedAt: null });
  markMealMissed(tx, booking);
  return getCounterMeal(tx.db, id);
}

export function searchCounterMeals(
  { db, now }: Reader,
  _actor: Actor,
  { query }: Input<'searchCounterMeals'>,
): Output<'searchCounterMeals'> {
  return { meals: listMatchingMeals(db, getSchoolDate(now), query) };
}

export function getCounterTotals({ db, now }: Reader): Output<'getCounterTotals'> {
  const date = getSchoolDate(now);
  return { date, dishes: listDishTotals(db, date) };
}

export function getKitchenList(
  { db }: Reader,
  _actor: Actor,
  { date }: Input<'getKitchenList'>,
): Output<'getKitchenList'> {
  return { dishes: listDishTotals(db, date), meals: listMealsByClass(db, date) };
}
