import { findLiveBooking, listAllergyMatches } from './bookings';
import { pauseAfterTwoMissedMeals } from './standingOrders';
import {
  addToBalance,
  describeBalance,
  PredictedRefusal,
  type Booking,
  type Card,
  type Model,
  type Sale,
} from './state';
import { formatInstant } from './time';

function isServiceOver({ today, localTime }: Model, date: string) {
  return date < today || (date === today && localTime >= '15:00');
}

function markMissed(model: Model, booking: Booking) {
  booking.status = 'missed';
  model.recordEvent('meal missed');
  pauseAfterTwoMissedMeals(model, booking.diner);
}

export function markMissedMeals(model: Model) {
  const overdueBookings = model.bookings
    .filter((booking) => booking.status === 'booked' && isServiceOver(model, booking.date))
    .sort((first, second) => first.date.localeCompare(second.date));
  for (const booking of overdueBookings) markMissed(model, booking);
}

function requireCardHolder(card: Card | undefined) {
  if (!card) throw new PredictedRefusal('unknown_code');
  if (card.isBlocked) throw new PredictedRefusal('card_blocked');
  return card.diner;
}

function requireMealOfToday(model: Model, booking: Booking) {
  if (booking.status === 'cancelled') throw new PredictedRefusal('already_cancelled');
  if (booking.date !== model.today) throw new PredictedRefusal('booked_other_day');
}

function describeMeal({ id, diner, dish, status, servedAt }: Booking) {
  return {
    diner: { id: diner.id },
    booking: { id, status, servedAt, priceCents: undefined },
    allergyMatches: listAllergyMatches(diner, dish),
  };
}

export function serveBooking(model: Model, booking: Booking) {
  requireMealOfToday(model, booking);
  if (booking.status === 'served') throw new PredictedRefusal('already_served', { servedAt: booking.servedAt });
  if (booking.status === 'missed') model.recordEvent('missed meal served');
  booking.status = 'served';
  booking.servedAt = formatInstant(model.nowMs);
  return describeMeal(booking);
}

export function scanPass(model: Model, booking: Booking) {
  requireMealOfToday(model, booking);
  if (booking.status === 'missed') throw new PredictedRefusal('meal_missed');
  return serveBooking(model, booking);
}

export function scanCard(model: Model, card: Card | undefined) {
  const diner = requireCardHolder(card);
  const booking = findLiveBooking(diner, model.today) ?? diner.bookings.find(({ date }) => date === model.today);
  if (!booking) throw new PredictedRefusal('no_booking_today');
  return scanPass(model, booking);
}

export function undoServe(model: Model, booking: Booking) {
  requireMealOfToday(model, booking);
  if (booking.status !== 'served') throw new PredictedRefusal('not_served');
  booking.status = 'booked';
  booking.servedAt = null;
  if (isServiceOver(model, booking.date)) markMissed(model, booking);
  return describeMeal(booking);
}

export function chargeSale(model: Model, card: Card | undefined, amountCents: number) {
  const diner = requireCardHolder(card);
  const spentCents = model.sales
    .filter((sale) => sale.diner === diner && sale.date === model.today && !sale.isVoided)
    .reduce((sum, sale) => sum + sale.amountCents, 0);
  if (spentCents + amountCents > (diner.dailyCapCents ?? Infinity)) throw new PredictedRefusal('daily_cap_reached');

  addToBalance(diner, -amountCents);
  model.sales.push({ id: '', diner, date: model.today, amountCents, isVoided: false });
  return { transaction: { type: 'cafeteria', amountCents: -amountCents }, ...describeBalance(diner) };
}

export function voidSale(model: Model, sale: Sale) {
  if (sale.isVoided || sale.date !== model.today) throw new PredictedRefusal('sale_not_voidable');
  sale.isVoided = true;
  addToBalance(sale.diner, sale.amountCents);
  return { transaction: { amountCents: sale.amountCents, reversesId: sale.id }, ...describeBalance(sale.diner) };
}
