import { ACCESS_ROLES } from '@contract/endpoint';
import type { Input, Output } from '@contract/endpoints';
import type { ClosureScope, RefundTotals } from '@contract/endpoints/closures';
import type { Booking } from '@contract/models/bookings';
import { Refusal } from '@contract/refusals';
import { isSameClass } from '@contract/rules/text';

import type { Actor, Reader, Transaction } from '../../context';
import type { Database } from '../../db/database';
import { listUnservedBookings } from '../../db/repositories/bookings';
import { deleteClassClosure, saveClassClosure, setOptionClosure } from '../../db/repositories/closures';
import { findDayHeader, findOption, saveDayHeader } from '../../db/repositories/menus';
import { findProfile } from '../../db/repositories/people';
import { createId } from '../../secrets';
import { logActivity } from '../activityLog';
import { refundBookings, sumRefunds } from '../bookings/refunds';
import { pushToRoles } from '../pushes';

function listAffectedBookings(db: Database, { date, dishOptionId, className }: ClosureScope): Booking[] {
  const bookings = listUnservedBookings(db, { from: date, to: date });
  if (dishOptionId) return bookings.filter((booking) => booking.dishOptionId === dishOptionId);
  if (className)
    return bookings.filter((booking) => isSameClass(findProfile(db, booking.dinerId)?.className, className));
  return bookings;
}

/** Closes the scope for `reason`, or reopens it for null. Returns the name of the dish or class. */
function saveClosure(
  tx: Transaction,
  { date, dishOptionId, className }: ClosureScope,
  reason: string | null,
): string | undefined {
  const day = findDayHeader(tx.db, date) ?? {
    id: createId(),
    date,
    published: false,
    serviceOpen: true,
    closureReason: null,
    classClosures: [],
  };
  const isWholeDay = !dishOptionId && !className;
  saveDayHeader(tx.db, isWholeDay ? { ...day, serviceOpen: reason === null, closureReason: reason } : day);
  pushToRoles(tx, ACCESS_ROLES.member, 'menus');

  if (dishOptionId) {
    const option = findOption(tx.db, dishOptionId);
    if (option?.date !== date) throw new Refusal('not_found');
    setOptionClosure(tx.db, dishOptionId, reason);
    return option.name;
  }
  if (className) {
    const existing = day.classClosures.find((closure) => isSameClass(closure.className, className));
    if (existing) deleteClassClosure(tx.db, date, existing.className);
    if (reason !== null) saveClassClosure(tx.db, date, { className, reason });
  }
  return className;
}

export function previewClosure({ db }: Reader, _actor: Actor, scope: ClosureScope): RefundTotals {
  return sumRefunds(listAffectedBookings(db, scope));
}

export function closeService(tx: Transaction, actor: Actor, input: Input<'closeService'>): RefundTotals {
  const scopeName = saveClosure(tx, input, input.reason);
  const totals = refundBookings(tx, actor, listAffectedBookings(tx.db, input), input.reason);
  const label = scopeName ? `${scopeName}: ${input.reason}` : input.reason;
  logActivity(tx, actor, 'serviceClosed', null, {
    label,
    date: input.date,
    count: totals.refundedCount,
    amountCents: totals.refundedCents,
  });
  return totals;
}

export function reopenService(tx: Transaction, actor: Actor, scope: ClosureScope): Output<'reopenService'> {
  const label = saveClosure(tx, scope, null);
  logActivity(tx, actor, 'serviceReopened', null, { label, date: scope.date });
  return {};
}
