import type { Output } from '@contract/endpoints';
import type { MenuDay } from '@contract/models/menus';
import { BOOKING_WINDOW_DAYS, getWindowState } from '@contract/rules/bookingWindow';
import { addDays } from '@contract/rules/calendar';
import { findClosure } from '@contract/rules/closures';
import { getSchoolDate } from '@contract/rules/schoolTime';

import type { Reader } from '../../context';
import { listHolidaysInRange } from '../../db/repositories/closures';
import { listMenuDays } from '../../db/repositories/menus';

export type WindowMenus = Output<'listMenus'>;

/** The days with dishes whose booking window is open now. */
export function readWindowMenus({ db, now }: Reader): WindowMenus {
  const today = getSchoolDate(now);
  const range = { from: today, to: addDays(today, BOOKING_WINDOW_DAYS) };
  const days = listMenuDays(db, range).filter(
    (day) => day.options.length > 0 && getWindowState(day.date, now) === 'open',
  );
  return { days, holidays: listHolidaysInRange(db, range) };
}

export function listOpenDays({ days, holidays }: WindowMenus, className: string | null): MenuDay[] {
  return days.filter((day) => findClosure({ date: day.date, day, holidays, className }) === null);
}
