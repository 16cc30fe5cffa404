import type { Input, Output } from '@contract/endpoints';
import { dateSchema } from '@contract/fields';
import { Refusal } from '@contract/refusals';
import { addDays, countDaysBetween, type CalendarDate } from '@contract/rules/calendar';

import type { Actor, Transaction } from '../../context';
import { listHolidaysInRange } from '../../db/repositories/closures';
import { findMenuDay, listMenuDays } from '../../db/repositories/menus';

import { saveMenuDay } from './menuEditing';

function isFreeForCopy({ db }: Transaction, date: CalendarDate): boolean {
  const day = findMenuDay(db, date);
  const isHoliday = listHolidaysInRange(db, { from: date, to: date }).length > 0;
  const isEmptyAndOpen = !day || (day.options.length === 0 && day.serviceOpen);
  return dateSchema.safeParse(date).success && !isHoliday && isEmptyAndOpen;
}

export function copyMenus(
  tx: Transaction,
  actor: Actor,
  { sourceDate, targetDate, dayCount }: Input<'copyMenus'>,
): Output<'copyMenus'> {
  const sourceDays = listMenuDays(tx.db, { from: sourceDate, to: addDays(sourceDate, dayCount - 1) });
  const result: Output<'copyMenus'> = { copiedDates: [], skippedDates: [] };

  for (const source of sourceDays.filter((day) => day.options.length > 0)) {
    const date = addDays(source.date, countDaysBetween(sourceDate, targetDate));
    if (isFreeForCopy(tx, date)) {
      const options = source.options.map((option) => ({ ...option, id: undefined }));
      saveMenuDay(tx, actor, { date, published: false, serviceOpen: true, options });
      result.copiedDates.push(date);
    } else {
      result.skippedDates.push(date);
    }
  }
  return result;
}

export function publishMenus(tx: Transaction, actor: Actor, range: Input<'publishMenus'>): Output<'publishMenus'> {
  const drafts = listMenuDays(tx.db, range).filter((day) => !day.published && day.options.length > 0);
  const undeclaredDays = drafts.filter((day) => day.options.some((option) => option.allergens === null));
  if (undeclaredDays.length > 0)
    throw new Refusal('allergens_undeclared', { dates: undeclaredDays.map((day) => day.date) });

  for (const day of drafts) saveMenuDay(tx, actor, { ...day, published: true });
  return { publishedDates: drafts.map((day) => day.date) };
}
