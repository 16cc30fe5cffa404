import { ACCESS_ROLES } from '@contract/endpoint';
import type { Input, Output } from '@contract/endpoints';
import { Refusal } from '@contract/refusals';
import { ALL_DATES } from '@contract/rules/calendar';
import { getSchoolDate } from '@contract/rules/schoolTime';

import type { Actor, Reader, Transaction } from '../../context';
import { listUnservedBookings } from '../../db/repositories/bookings';
import { deleteHoliday, insertHoliday, listHolidaysInRange } from '../../db/repositories/closures';
import { createId } from '../../secrets';
import { requireFound } from '../access';
import { logActivity } from '../activityLog';
import { refundBookings, sumRefunds } from '../bookings/refunds';
import { pushToRoles } from '../pushes';

export function listHolidays({ db, now }: Reader): Output<'listHolidays'> {
  return { holidays: listHolidaysInRange(db, { from: getSchoolDate(now), to: ALL_DATES.to }) };
}

export function createHoliday(tx: Transaction, actor: Actor, input: Input<'createHoliday'>): Output<'createHoliday'> {
  const holiday = { id: createId(), name: input.name, from: input.from, to: input.to };
  const bookings = listUnservedBookings(tx.db, holiday);
  if (bookings.length > 0 && !input.refundBookings) throw new Refusal('has_bookings', sumRefunds(bookings));

  insertHoliday(tx.db, holiday);
  const totals = refundBookings(tx, actor, bookings, holiday.name);
  const refundDetails = bookings.length > 0 ? { count: totals.refundedCount, amountCents: totals.refundedCents } : {};
  logActivity(tx, actor, 'holidayAdded', null, {
    label: holiday.name,
    date: holiday.from,
    endDate: holiday.to,
    ...refundDetails,
  });
  pushToRoles(tx, ACCESS_ROLES.member, 'menus');
  return { holiday, ...totals };
}

export function removeHoliday(tx: Transaction, actor: Actor, { id }: Input<'removeHoliday'>): Output<'removeHoliday'> {
  const holiday = requireFound(deleteHoliday(tx.db, id));
  logActivity(tx, actor, 'holidayRemoved', null, { label: holiday.name, date: holiday.from, endDate: holiday.to });
  pushToRoles(tx, ACCESS_ROLES.member, 'menus');
  return {};
}
