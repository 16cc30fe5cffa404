import {
  addToBalance,
  describeBalance,
  isInPeriod,
  isLive,
  PredictedRefusal,
  requireAccess,
  type Booking,
  type Dish,
  type Model,
  type Person,
} from './state';
import { addDays } from './time';

export type Choice = { dish: Dish; expectedPriceCents?: number; acceptAllergens?: boolean | string[] };

export function countSeatsTaken(dish: Dish) {
  return dish.day.bookings.filter((booking) => booking.dish === dish && isLive(booking)).length;
}

export function findLiveBooking(diner: Person, date: string) {
  return diner.bookings.find((booking) => booking.date === date && isLive(booking));
}

export function getPriceCents(diner: Person, dish: Dish) {
  if (diner.freeMealPeriods.some((period) => isInPeriod(dish.day.date, period))) return 0;
  if (diner.role === 'staff' && dish.staffPriceCents !== null) return dish.staffPriceCents;
  return dish.priceCents;
}

export function listAllergyMatches(diner: Person, dish: Dish) {
  return (dish.allergens ?? []).filter((allergen) => diner.allergens.includes(allergen));
}

export function requireOnMenu(dish: Dish) {
  if (!dish.day.dishes.includes(dish)) throw new PredictedRefusal('not_found');
}

function isPastDeadline({ today, localTime }: Model, date: string) {
  return date < today || (date === today && localTime >= '08:30');
}

export function isOpenForBooking(model: Model, diner: Person, { day, isClosed }: Dish) {
  const isInWindow = !isPastDeadline(model, day.date) && day.date <= addDays(model.today, 7);
  const isHoliday = model.holidays.some((holiday) => isInPeriod(day.date, holiday));
  const hasService = day.published && day.serviceOpen && !isHoliday;
  return isInWindow && hasService && !isClosed && !day.closedClasses.has(diner.className);
}

/** `replaced` is the booking that a change of dish cancels; its refund counts towards the price. */
function requireBookable(model: Model, actor: Person, diner: Person, choice: Choice, replaced?: Booking) {
  const { dish, expectedPriceCents, acceptAllergens } = choice;
  requireOnMenu(dish);
  if (!isOpenForBooking(model, diner, dish)) throw new PredictedRefusal('booking_closed');
  const existing = findLiveBooking(diner, dish.day.date);
  if (existing && existing !== replaced) throw new PredictedRefusal('already_booked');
  if (countSeatsTaken(dish) >= dish.capacity) throw new PredictedRefusal('sold_out');

  const priceCents = getPriceCents(diner, dish);
  if ((expectedPriceCents ?? priceCents) !== priceCents) throw new PredictedRefusal('price_changed', { priceCents });

  const allergens = listAllergyMatches(diner, dish);
  for (const allergen of allergens) {
    const isConfirmed = Array.isArray(acceptAllergens) ? acceptAllergens.includes(allergen) : acceptAllergens;
    const mayConfirm = actor !== diner || !diner.guardianAllergens.includes(allergen);
    if (!isConfirmed || !mayConfirm) throw new PredictedRefusal('allergen_conflict', { allergens });
  }
  if (diner.balanceCents + (replaced?.priceCents ?? 0) < priceCents) throw new PredictedRefusal('insufficient_balance');
}

export function addBooking(model: Model, bookedBy: Person, diner: Person, dish: Dish) {
  const priceCents = getPriceCents(diner, dish);
  const booking: Booking = {
    id: '',
    reference: '',
    diner,
    bookedBy,
    dish,
    date: dish.day.date,
    priceCents,
    status: 'booked',
    servedAt: null,
  };
  addToBalance(diner, -priceCents);
  for (const owner of [model, diner, dish.day]) owner.bookings.push(booking);
  if (priceCents !== dish.priceCents) model.recordEvent(diner.role === 'staff' ? 'staff price' : 'free meal');
  if (booking.date === addDays(model.today, 7)) model.recordEvent('booking for day 7');
  return booking;
}

export function releaseBooking(booking: Booking) {
  booking.status = 'cancelled';
  addToBalance(booking.diner, booking.priceCents);
}

function describeBooking({ diner, bookedBy, dish, date, priceCents, status }: Booking) {
  return {
    booking: { bookedById: bookedBy.id, dishOptionId: dish.id, date, priceCents, status },
    ...describeBalance(diner),
  };
}

export function createBooking(model: Model, actor: Person, diner: Person, choice: Choice) {
  requireAccess(actor, diner);
  if (choice.dish.day.date === addDays(model.today, 8)) model.recordEvent('attempt for day 8');
  requireBookable(model, actor, diner, choice);
  return describeBooking(addBooking(model, actor, diner, choice.dish));
}

export function bookWeek(model: Model, actor: Person, diner: Person, choices: Choice[]) {
  requireAccess(actor, diner);
  const results = choices.map((choice) => {
    try {
      return { booking: createBooking(model, actor, diner, choice).booking, code: null };
    } catch (error) {
      if (!(error instanceof PredictedRefusal)) throw error;
      model.recordEvent(`bookWeek result ${error.code}`);
      return { booking: null, code: error.code };
    }
  });
  return { results, ...describeBalance(diner) };
}

function requireRefundable({ status, servedAt }: Booking) {
  if (status === 'cancelled') throw new PredictedRefusal('already_cancelled');
  if (status === 'served') throw new PredictedRefusal('already_served', { servedAt });
}

function requireCancellable(model: Model, booking: Booking) {
  if (isLive(booking) && isPastDeadline(model, booking.date)) throw new PredictedRefusal('cancel_deadline_passed');
  requireRefundable(booking);
}

export function cancelBooking(model: Model, actor: Person, booking: Booking) {
  requireAccess(actor, booking.diner);
  requireCancellable(model, booking);
  releaseBooking(booking);
  return describeBooking(booking);
}

export function changeBooking(model: Model, actor: Person, booking: Booking, choice: Choice) {
  requireAccess(actor, booking.diner);
  requireOnMenu(choice.dish);
  if (choice.dish.day.date !== booking.date) throw new PredictedRefusal('invalid_input');
  requireCancellable(model, booking);
  if (choice.dish === booking.dish) throw new PredictedRefusal('already_booked');
  requireBookable(model, actor, booking.diner, choice, booking);
  releaseBooking(booking);
  return describeBooking(addBooking(model, actor, booking.diner, choice.dish));
}

export function refundBooking(booking: Booking) {
  requireRefundable(booking);
  releaseBooking(booking);
  return describeBooking(booking);
}
