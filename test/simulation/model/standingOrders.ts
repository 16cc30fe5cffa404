import { addBooking, countSeatsTaken, getPriceCents, isOpenForBooking, listAllergyMatches } from './bookings';
import { PredictedRefusal, requireAccess, type Model, type Person } from './state';
import { addDays, getWeekday } from './time';

export function fulfilStandingOrder(model: Model, diner: Person) {
  const order = diner.standingOrder;
  if (!order || order.isPaused) return;

  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const date = addDays(model.today, dayOffset);
    if (!order.weekdays.includes(getWeekday(date))) continue;
    // Includes cancelled bookings: such a day is never rebooked.
    if (diner.bookings.some((booking) => booking.date === date)) continue;

    const dish = (model.daysByDate.get(date)?.dishes ?? []).find(
      (candidate) =>
        isOpenForBooking(model, diner, candidate) &&
        countSeatsTaken(candidate) < candidate.capacity &&
        listAllergyMatches(diner, candidate).length === 0,
    );
    if (!dish || getPriceCents(diner, dish) > diner.balanceCents) continue;
    addBooking(model, order.setBy, diner, dish);
    model.recordEvent('standing order booked');
  }
}

export function setStandingOrder(model: Model, actor: Person, diner: Person, weekdays: number[]) {
  requireAccess(actor, diner);
  if (weekdays.length > 0 && diner.hasLeft) throw new PredictedRefusal('pupil_left');

  const firstCountedDate = model.localTime < '15:00' ? model.today : addDays(model.today, 1);
  diner.standingOrder = weekdays.length > 0 ? { weekdays, setBy: actor, firstCountedDate, isPaused: false } : null;
  fulfilStandingOrder(model, diner);
  return { preferences: { standingWeekdays: weekdays, standingOrderPaused: false } };
}

export function pauseAfterTwoMissedMeals(model: Model, diner: Person) {
  const order = diner.standingOrder;
  if (!order || order.isPaused) return;

  const [latest, previous] = diner.bookings
    .filter(({ date, status }) => date >= order.firstCountedDate && (status === 'served' || status === 'missed'))
    .sort((first, second) => second.date.localeCompare(first.date));
  if (latest?.status !== 'missed' || previous?.status !== 'missed') return;
  order.isPaused = true;
  model.recordEvent('standing order paused');
}
