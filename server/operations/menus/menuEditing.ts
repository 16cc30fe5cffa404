import { ACCESS_ROLES } from '@contract/endpoint';
import type { Input, Output } from '@contract/endpoints';
import type { DishInput } from '@contract/endpoints/menus';
import type { DishOption, MenuDay } from '@contract/models/menus';
import { Refusal } from '@contract/refusals';
import type { CalendarDate } from '@contract/rules/calendar';

import type { Actor, Transaction } from '../../context';
import { listDishBookings } from '../../db/repositories/bookings';
import { findMenuDay, markOptionDeleted, saveDayHeader, saveOption } from '../../db/repositories/menus';
import { queueBookingMail } from '../../mail/queue';
import { dishChangedMail } from '../../mail/templates/menuChanges';
import { createId } from '../../secrets';
import { requireFound } from '../access';
import { logActivity } from '../activityLog';
import { reviewBookingAllergens } from '../bookings/allergyGuard';
import { pushToFamily, pushToRoles } from '../pushes';

function checkEdit(stored: MenuDay | undefined, edit: Input<'saveMenuDay'>): void {
  const storedOptions = stored?.options ?? [];
  const sentIds = edit.options.flatMap((option) => option.id ?? []);
  if (new Set(sentIds).size < sentIds.length) {
    throw new Refusal('invalid_input', { issues: [{ path: 'options', message: 'an id occurs twice' }] });
  }

  const isStale = edit.revision !== undefined && edit.revision !== (stored?.revision ?? 0);
  if (isStale || sentIds.some((id) => !storedOptions.some((option) => option.id === id)))
    throw new Refusal('menu_changed');
  if (edit.published && edit.options.some((option) => option.allergens === null)) {
    throw new Refusal('allergens_undeclared', { dates: [edit.date] });
  }

  const endsService = (stored?.published && !edit.published) || (stored?.serviceOpen && !edit.serviceOpen);
  for (const { id, bookedCount } of storedOptions.filter((option) => option.bookedCount > 0)) {
    const edited = edit.options.find((option) => option.id === id);
    if (endsService || !edited || edited.capacity < bookedCount) throw new Refusal('has_bookings');
  }
}

function informDiners(tx: Transaction, date: CalendarDate, previous: DishOption, dish: DishInput): void {
  for (const booking of listDishBookings(tx.db, date, previous.id)) {
    if (booking.status === 'booked')
      queueBookingMail(tx, booking, dishChangedMail, { previousName: previous.name, allergens: dish.allergens ?? [] });
    reviewBookingAllergens(tx, booking);
    pushToFamily(tx, booking.dinerId, 'bookings');
  }
}

function saveDish(
  tx: Transaction,
  actor: Actor,
  date: CalendarDate,
  dish: DishInput,
  position: number,
  previous: DishOption | undefined,
): void {
  const previousStaffPriceCents = previous?.staffPriceCents ?? null;
  const staffPriceCents = dish.staffPriceCents === undefined ? previousStaffPriceCents : dish.staffPriceCents;
  saveOption(tx.db, { ...dish, id: dish.id ?? createId(), date, staffPriceCents }, position);
  if (!previous) return;

  const subject = { label: dish.name, date };
  if (dish.priceCents !== previous.priceCents) {
    logActivity(tx, actor, 'priceSet', null, {
      ...subject,
      previousCents: previous.priceCents,
      amountCents: dish.priceCents,
    });
  }
  if (staffPriceCents !== previousStaffPriceCents) {
    logActivity(tx, actor, 'staffPriceSet', null, {
      ...subject,
      previousCents: previousStaffPriceCents ?? previous.priceCents,
      amountCents: staffPriceCents ?? dish.priceCents,
    });
  }
  const isDifferentDish = dish.name !== previous.name || String(dish.allergens) !== String(previous.allergens);
  if (isDifferentDish && previous.bookedCount > 0) informDiners(tx, date, previous, dish);
}

export function saveMenuDay(tx: Transaction, actor: Actor, edit: Input<'saveMenuDay'>): Output<'saveMenuDay'> {
  const { date, published, serviceOpen } = edit;
  const stored = findMenuDay(tx.db, date);
  checkEdit(stored, edit);

  const closureReason = serviceOpen ? null : (stored?.closureReason ?? null);
  saveDayHeader(tx.db, { id: createId(), date, published, serviceOpen, closureReason });
  const storedOptions = stored?.options ?? [];
  for (const option of storedOptions) {
    if (!edit.options.some((dish) => dish.id === option.id)) markOptionDeleted(tx.db, option.id, tx.now);
  }
  for (const [position, dish] of edit.options.entries()) {
    saveDish(
      tx,
      actor,
      date,
      dish,
      position,
      storedOptions.find((option) => option.id === dish.id),
    );
  }

  const hasNewPrices = !stored?.published || edit.options.some((dish) => dish.id === undefined);
  if (published && hasNewPrices) logActivity(tx, actor, 'menuPublished', null, { date });
  const concernsDiners = published || stored?.published || serviceOpen !== (stored?.serviceOpen ?? true);
  pushToRoles(tx, concernsDiners ? ACCESS_ROLES.member : ACCESS_ROLES.manager, 'menus');
  return { day: requireFound(findMenuDay(tx.db, date)) };
}
