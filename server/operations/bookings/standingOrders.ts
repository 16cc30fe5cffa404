import type { StandingFailure } from '@contract/endpoints/preferences';
import type { Booking } from '@contract/models/bookings';
import type { MenuDay } from '@contract/models/menus';
import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { getWeekday } from '@contract/rules/calendar';
import { getLastFinishedServiceDate, getSchoolDate } from '@contract/rules/schoolTime';

import type { Services, Transaction } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { hasAnyBooking, listRecentOutcomes } from '../../db/repositories/bookings';
import { findProfile } from '../../db/repositories/people';
import {
  deleteStandingOrder,
  findStandingOrder,
  listActiveStandingOrders,
  listStandingFailures,
  saveStandingFailure,
  saveStandingOrder,
  type StandingOrder,
} from '../../db/repositories/standingOrders';
import { queueFamilyMail } from '../../mail/queue';
import { bookingConfirmedMail } from '../../mail/templates/bookings';
import {
  standingOrderEndedMail,
  standingOrderFailedMail,
  standingOrderPausedMail,
} from '../../mail/templates/standingOrders';
import { requireFound } from '../access';
import { JOB_BATCH_SIZE, writeInBatches } from '../batches';
import { pushToFamily } from '../pushes';

import { bookDish } from './booking';
import { listOpenDays, readWindowMenus, type WindowMenus } from './openDays';

const MISSED_MEALS_BEFORE_PAUSE = 2;

/** Books the first dish that has seats and matches no allergy, or returns why there is none to be had. */
function bookFirstSuitableDish(
  tx: Transaction,
  diner: Profile,
  order: StandingOrder,
  day: MenuDay,
): Booking | StandingFailure['code'] {
  let failureCode: StandingFailure['code'] = 'sold_out';
  for (const option of day.options) {
    try {
      return bookDish(tx, diner, { dishOptionId: option.id }, { bookedById: order.setById, source: 'standingOrder' })
        .booking;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'insufficient_balance') return error.code;
      if (error.code === 'allergen_conflict') failureCode = error.code;
    }
  }
  return failureCode;
}

function fulfilOrder(tx: Transaction, order: StandingOrder, menus: WindowMenus): void {
  const diner = requireFound(findProfile(tx.db, order.id));
  // A cancelled booking counts too: a day that somebody cancelled is never rebooked.
  const dueDays = listOpenDays(menus, diner.className).filter(
    (day) => order.weekdays.includes(getWeekday(day.date)) && !hasAnyBooking(tx.db, diner.id, day.date),
  );
  if (dueDays.length === 0) return;

  const reportedFailures = listStandingFailures(tx.db, diner.id, getSchoolDate(tx.now));
  const bookings: Booking[] = [];
  const newFailures: StandingFailure[] = [];
  for (const day of dueDays) {
    const result = bookFirstSuitableDish(tx, diner, order, day);
    if (typeof result !== 'string') {
      bookings.push(result);
      continue;
    }
    const failure = { date: day.date, code: result };
    const reported = reportedFailures.find(({ date }) => date === day.date);
    if (reported?.code !== failure.code) saveStandingFailure(tx.db, diner.id, failure);
    if (!reported) newFailures.push(failure);
  }

  if (bookings.length > 0) {
    queueFamilyMail(tx, diner, bookingConfirmedMail, {
      bookings,
      balanceCents: getBalance(tx.db, diner.id).balanceCents,
    });
  }
  if (newFailures.length > 0) {
    queueFamilyMail(tx, diner, standingOrderFailedMail, { failures: newFailures });
    pushToFamily(tx, diner.id, 'diners');
  }
}

export function fulfilStandingOrders(services: Services): Promise<void> {
  return writeInBatches(services, (tx, afterId) => {
    const orders = listActiveStandingOrders(tx.db, afterId, JOB_BATCH_SIZE);
    if (orders.length === 0) return orders;
    const menus = readWindowMenus(tx);
    for (const order of orders) fulfilOrder(tx, order, menus);
    return orders;
  });
}

/** Sets or resumes the order and books the open days. No weekdays ends it. */
export function setStandingOrder(tx: Transaction, dinerId: string, setById: string, weekdays: number[]): void {
  if (weekdays.length === 0) {
    deleteStandingOrder(tx.db, dinerId);
    return;
  }
  const order = { id: dinerId, weekdays: [...new Set(weekdays)].sort(), setById, setAt: tx.now, pausedAt: null };
  saveStandingOrder(tx.db, order);
  fulfilOrder(tx, order, readWindowMenus(tx));
}

/** Ends an order for a reason outside the family's settings, and tells them. */
export function endStandingOrder(tx: Transaction, diner: Profile): void {
  if (!deleteStandingOrder(tx.db, diner.id)) return;
  queueFamilyMail(tx, diner, standingOrderEndedMail, {});
  pushToFamily(tx, diner.id, 'diners');
}

/** Meals missed before the order was last set or resumed do not count. */
export function pauseAfterMissedMeals(tx: Transaction, dinerId: string): void {
  const order = findStandingOrder(tx.db, dinerId);
  if (!order || order.pausedAt !== null) return;
  const outcomes = listRecentOutcomes(
    tx.db,
    dinerId,
    getLastFinishedServiceDate(order.setAt),
    MISSED_MEALS_BEFORE_PAUSE,
  );
  if (outcomes.filter((status) => status === 'missed').length < MISSED_MEALS_BEFORE_PAUSE) return;

  saveStandingOrder(tx.db, { ...order, pausedAt: tx.now });
  queueFamilyMail(tx, requireFound(findProfile(tx.db, dinerId)), standingOrderPausedMail, {});
  pushToFamily(tx, dinerId, 'diners');
}
