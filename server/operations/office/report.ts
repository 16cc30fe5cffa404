import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Input, Output } from '@contract/endpoints';
import { MOVEMENT_KINDS, type Movement } from '@contract/endpoints/reports';
import { BOOKING_WINDOW_DAYS } from '@contract/rules/bookingWindow';
import { addDays, listDates, type CalendarDate, type DateRange, type InstantRange } from '@contract/rules/calendar';
import { getInstantRange, getLastFinishedServiceDate, getSchoolDate } from '@contract/rules/schoolTime';

import type { Actor, Reader, Services } from '../../context';
import {
  countMeals,
  getLedgerSnapshot,
  listSettledTopUps,
  sumMovements,
  sumPrepaidMeals,
} from '../../db/repositories/reports';

/** Reads one day at a time, so that a long period does not hold up the counter. */
async function readEachDay<Row>(
  range: DateRange,
  readDay: (instants: InstantRange, date: CalendarDate) => Row[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const date of listDates(range)) {
    rows.push(...readDay(getInstantRange({ from: date, to: date }), date));
    await yieldToEventLoop();
  }
  return rows;
}

function sumField(movements: Movement[], field: Exclude<keyof Movement, 'kind'>): number {
  return movements.reduce((sum, movement) => sum + movement[field], 0);
}

function totalByKind(movements: Movement[]): Movement[] {
  return MOVEMENT_KINDS.map((kind) => {
    const ofKind = movements.filter((movement) => movement.kind === kind);
    return {
      kind,
      entryCount: sumField(ofKind, 'entryCount'),
      amountCents: sumField(ofKind, 'amountCents'),
      shortfallCents: sumField(ofKind, 'shortfallCents'),
    };
  });
}

export async function getReport(
  { db, clock }: Services,
  _actor: Actor,
  period: Input<'getReport'>,
): Promise<Output<'getReport'>> {
  const now = clock.getNow();
  const { lastSequence, lastEntryAt, totalBalanceCents } = getLedgerSnapshot(db);
  const readMovements = (range: DateRange): Promise<Movement[]> =>
    readEachDay(range, (instants) => sumMovements(db, instants, lastSequence));

  // Works back from today's balances, so that a recent report costs the same after five years.
  const laterMovements = await readMovements({ from: addDays(period.to, 1), to: getSchoolDate(lastEntryAt ?? now) });
  const movements = totalByKind(await readMovements(period));
  const closingCents = totalBalanceCents - sumField(laterMovements, 'amountCents');

  const lastFinishedDate = getLastFinishedServiceDate(now);
  const lastDueDate = period.to < lastFinishedDate ? period.to : lastFinishedDate;
  const limits = { lastSequence, lastDueDate, periodEnd: getInstantRange(period).end };
  const chargeDates = {
    from: addDays(lastDueDate, -BOOKING_WINDOW_DAYS),
    to: lastDueDate < period.to ? addDays(lastDueDate, 1) : lastDueDate,
  };
  const prepaidAmounts = await readEachDay(chargeDates, (instants) => [sumPrepaidMeals(db, instants, limits)]);
  const meals = await readEachDay(period, (_instants, date) => [countMeals(db, date)]);

  return {
    openingCents: closingCents - sumField(movements, 'amountCents'),
    movements,
    closingCents,
    prepaidMealCents: prepaidAmounts.reduce((sum, cents) => sum + cents, 0),
    meals: meals.filter((day) => day.bookedCount > 0),
  };
}

export function listTopUps({ db }: Reader, _actor: Actor, input: Input<'listTopUps'>): Output<'listTopUps'> {
  const { rows, nextCursor } = listSettledTopUps(db, getInstantRange(input), input.cursor ?? null);
  return { topUps: rows, nextCursor };
}
