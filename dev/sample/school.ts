import { hash } from 'node:crypto';

import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { getWindowState } from '@contract/rules/bookingWindow';
import { addDays, getWeekStart, isWeekend, listDates, type CalendarDate } from '@contract/rules/calendar';
import { getSchoolDate, getSchoolInstant } from '@contract/rules/schoolTime';

import type { Services, Transaction } from '../../server/context';
import { getBalance } from '../../server/db/repositories/accounts';
import { listUnservedBookings } from '../../server/db/repositories/bookings';
import { findMenuDay } from '../../server/db/repositories/menus';
import { cancelBooking, createBooking } from '../../server/operations/bookings/familyBookings';
import { markMissedMeals } from '../../server/operations/bookings/missedMeals';
import { scanCode } from '../../server/operations/canteen/counter';
import { chargeSale } from '../../server/operations/canteen/till';
import { createHoliday } from '../../server/operations/menus/holidays';
import { saveMenuDay } from '../../server/operations/menus/menuEditing';
import { adjustBalance } from '../../server/operations/money/adjustments';
import { settlePayment } from '../../server/operations/money/settlement';
import { startTopUp } from '../../server/operations/money/topUps';
import { sendSupportMessage } from '../../server/operations/support';
import type { DevServer } from '../devServer';

import { listSampleDishes } from './dishes';
import { createSamplePeople, SAMPLE_CARD_NUMBER, type SamplePeople } from './people';

const HISTORY_DAYS = 80;
const PUBLISHED_DAYS = 13;
const DRAFT_DAYS = 7;

/** A repeatable number from 0 to 99, so that every start shows the same school. */
function drawPercent(...keys: unknown[]): number {
  return Number.parseInt(hash('sha1', keys.join()).slice(0, 6), 16) % 100;
}

function listWeekdays(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  return listDates({ from, to }).filter((date) => !isWeekend(date));
}

function createMenus(tx: Transaction, manager: Profile, today: CalendarDate): void {
  for (const date of listWeekdays(addDays(today, -HISTORY_DAYS), addDays(today, PUBLISHED_DAYS + DRAFT_DAYS))) {
    saveMenuDay(tx, manager, {
      date,
      published: date <= addDays(today, PUBLISHED_DAYS),
      serviceOpen: true,
      options: listSampleDishes(date),
    });
  }
  const year = Number.parseInt(today, 10);
  const christmas = { name: 'Christmas holidays', from: `${year - 1}-12-21`, to: `${year}-01-01` };
  // Only once it is over: the sample always has days to book.
  if (christmas.to < today) createHoliday(tx, manager, christmas);
  const nextWednesday = addDays(getWeekStart(today), 9);
  createHoliday(tx, manager, { name: 'Staff training day', from: nextWednesday, to: nextWednesday });
}

async function refillBalances(services: Services, people: SamplePeople): Promise<void> {
  const isLow = (diner: Profile): boolean => getBalance(services.db, diner.id).balanceCents < 2000;
  for (const diner of [...people.children, people.teacher].filter(isLow)) {
    const payer = diner === people.teacher ? diner : people.parent;
    const method = drawPercent(services.clock.getNow()) < 60 ? 'card' : 'payconiq';
    const { paymentId, checkoutUrl } = await startTopUp(services, payer, {
      dinerId: diner.id,
      amountCents: 3000,
      method,
    });
    await fetch(checkoutUrl);
    await settlePayment(services, paymentId);
  }
  await services.runWrite((tx) => {
    for (const { id } of people.otherPupils.filter(isLow)) {
      adjustBalance(tx, people.manager, { id, amountCents: 8000, kind: 'cash', reason: 'Paid at the office' });
    }
  });
}

function bookDay(
  tx: Transaction,
  people: SamplePeople,
  date: CalendarDate,
  bookingPercent: number,
  cancelPercent = 0,
): void {
  const options = findMenuDay(tx.db, date)?.options ?? [];
  for (const diner of [...people.children, people.teacher, ...people.otherPupils]) {
    const key = [diner.firstName, diner.lastName, date];
    const option = options[drawPercent(key, 'dish') % options.length];
    if (!option || drawPercent(key, 'books') >= bookingPercent) continue;

    const actor = people.children.includes(diner) ? people.parent : diner;
    try {
      const { booking } = createBooking(tx, actor, { dinerId: diner.id, dishOptionId: option.id });
      if (drawPercent(key, 'cancels') < cancelPercent) cancelBooking(tx, actor, booking);
    } catch (error) {
      // A holiday, a sold-out dish or an allergy match leaves the day unbooked.
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

function serveDay(tx: Transaction, people: SamplePeople, date: CalendarDate): void {
  for (const [index, booking] of listUnservedBookings(tx.db, { from: date, to: date }).entries()) {
    if (drawPercent(date, index) >= 10) scanCode(tx, people.counter, { code: booking.reference });
  }
}

function sellSnack(tx: Transaction, people: SamplePeople, date: CalendarDate): void {
  const percent = drawPercent(date, 'snack');
  if (percent < 45)
    chargeSale(tx, people.counter, { cardNumber: SAMPLE_CARD_NUMBER, amountCents: 120 + (percent % 4) * 30 });
}

async function writeSupportThreads(services: Services, { parent, manager, teacher }: SamplePeople): Promise<void> {
  await sendSupportMessage(services, parent, {
    text: 'Hello, Léa is allergic to tree nuts. Is the pesto made with pine nuts or cashews?',
  });
  await sendSupportMessage(services, manager, {
    threadOwnerId: parent.id,
    text: 'Hello Mrs Weber, with cashews. It is marked "Tree nuts", so the app warns you before booking it.',
  });
  await sendSupportMessage(services, teacher, {
    text: 'Class 6G3 is on a trip next month. Could you close that day for them?',
  });
}

/** Replays the last months through the real operations, up to the clock's time. The caller resets the clock. */
export async function createSampleSchool({ app: { services }, clock, provider }: DevServer): Promise<void> {
  const now = clock.getNow();
  const today = getSchoolDate(now);
  const firstDate = addDays(today, -HISTORY_DAYS);
  const { behavior } = provider.state;
  provider.state.behavior = { outcome: 'succeed', notify: false };

  async function runIfPast(date: CalendarDate, time: string, step: () => Promise<unknown>): Promise<void> {
    clock.holdAt(getSchoolInstant(date, time));
    if (clock.getNow() <= now) await step();
  }

  clock.holdAt(getSchoolInstant(firstDate, '06:00'));
  const people = await createSamplePeople(services);
  await services.runWrite((tx) => createMenus(tx, people.manager, today));
  for (const date of listWeekdays(firstDate, today)) {
    await runIfPast(date, '07:05', () => refillBalances(services, people));
    await runIfPast(date, '07:20', () =>
      services.runWrite((tx) => (date < today ? bookDay(tx, people, date, 85, 12) : bookDay(tx, people, date, 100))),
    );
    await runIfPast(date, '10:05', () => services.runWrite((tx) => sellSnack(tx, people, date)));
    await runIfPast(date, '12:50', () => services.runWrite((tx) => serveDay(tx, people, date)));
    await runIfPast(date, '15:00', () => markMissedMeals(services));
  }

  clock.holdAt(now);
  await refillBalances(services, people);
  const openDates = listWeekdays(addDays(today, 1), addDays(today, PUBLISHED_DAYS)).filter(
    (date) => getWindowState(date, now) === 'open',
  );
  for (const [index, date] of openDates.slice(0, 2).entries()) {
    await services.runWrite((tx) => bookDay(tx, people, date, index === 0 ? 80 : 25));
  }
  await writeSupportThreads(services, people);
  provider.state.behavior = behavior;
}
