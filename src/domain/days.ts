import type { Output } from '@contract/endpoints';
import type { DishChoice } from '@contract/endpoints/bookings';
import type { Booking } from '@contract/models/bookings';
import type { Diner } from '@contract/models/diners';
import type { DishOption, Holiday } from '@contract/models/menus';
import { findAllergyMatches } from '@contract/rules/allergies';
import { countSeatsLeft } from '@contract/rules/availability';
import { getWindowState } from '@contract/rules/bookingWindow';
import {
  addDays,
  getWeekRange,
  isInRange,
  isWeekend,
  listDates,
  type CalendarDate,
  type Instant,
} from '@contract/rules/calendar';
import { findClosure } from '@contract/rules/closures';
import { getDinerPriceCents } from '@contract/rules/prices';

const SCHOOL_DAY_COUNT = 7;

type Menus = Output<'listMenus'>;

/** A dish as one diner sees it. */
export type Offer = {
  option: DishOption;
  priceCents: number;
  seatsLeft: number;
  allergyMatches: Booking['flaggedAllergens'];
};

/** A day as one diner sees it. `state` says whether it can be booked, apart from `booking`. */
export type DinerDay = {
  date: CalendarDate;
  state: 'open' | 'soldOut' | 'notYetOpen' | 'deadlinePassed' | 'noService';
  closureReason: string | null;
  booking: Booking | undefined;
  offers: Offer[];
};

/** Weekdays from `firstDate` on, plus any weekend day with a published menu. */
export function listSchoolDates(firstDate: CalendarDate, menus: Menus | undefined): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = firstDate; dates.length < SCHOOL_DAY_COUNT; date = addDays(date, 1)) {
    if (!isWeekend(date) || menus?.days.some((day) => day.date === date && day.published)) dates.push(date);
  }
  return dates;
}

function getDayState(date: CalendarDate, offers: Offer[], now: Instant): DinerDay['state'] {
  const windowState = getWindowState(date, now);
  if (windowState === 'notYetOpen') return windowState;
  if (offers.length === 0) return 'noService';
  if (windowState === 'deadlinePassed') return windowState;
  return offers.some((offer) => offer.seatsLeft > 0) ? 'open' : 'soldOut';
}

export function buildDinerDay(date: CalendarDate, { days, holidays }: Menus, diner: Diner, now: Instant): DinerDay {
  const day = days.find((candidate) => candidate.date === date);
  const closure = findClosure({ date, day, holidays, className: diner.className });
  const offers = (closure ? [] : (day?.options ?? [])).map((option) => ({
    option,
    priceCents: getDinerPriceCents(option, diner, date),
    seatsLeft: countSeatsLeft(option),
    allergyMatches: findAllergyMatches(option.allergens, diner.allergies),
  }));
  return {
    date,
    state: getDayState(date, offers, now),
    closureReason: closure?.reason ?? null,
    booking: diner.upcomingBookings.find((booking) => booking.date === date),
    offers,
  };
}

/** The dish to preselect. One that matches an allergy never is. */
export function findDefaultOffer(offers: Offer[]): Offer | undefined {
  return offers.find((offer) => offer.seatsLeft > 0 && offer.allergyMatches.length === 0);
}

/** About how many meals the balance covers, or null when no upcoming meal has a price. */
export function estimateMealCount(balanceCents: number, days: DinerDay[]): number | null {
  const prices = days.flatMap((day) => day.offers.map((offer) => offer.priceCents)).filter((cents) => cents > 0);
  if (prices.length === 0) return null;
  return Math.floor((balanceCents * prices.length) / prices.reduce((sum, cents) => sum + cents));
}

/** The holiday that covers `date`, and the first weekday after it and any that adjoin it. */
export function findHolidayEnd(
  date: CalendarDate,
  holidays: Holiday[],
): { name: string; returnDate: CalendarDate } | null {
  const holiday = holidays.find((candidate) => isInRange(date, candidate));
  if (!holiday) return null;
  let returnDate = addDays(holiday.to, 1);
  while (isWeekend(returnDate) || holidays.some((other) => isInRange(returnDate, other)))
    returnDate = addDays(returnDate, 1);
  return { name: holiday.name, returnDate };
}

/** States the price and the allergy matches that were on screen, so that the server refuses any others. */
export function buildDishChoice({ option, priceCents, allergyMatches }: Offer): DishChoice {
  return { dishOptionId: option.id, expectedPriceCents: priceCents, acceptAllergens: allergyMatches };
}

export function isBookable(day: DinerDay): boolean {
  return day.state === 'open' && !day.booking;
}

/** Home's school days if they include `date`, and otherwise that date's whole week. */
export function listStripDates(date: CalendarDate, today: CalendarDate, menus: Menus | undefined): CalendarDate[] {
  const schoolDates = listSchoolDates(today, menus);
  return schoolDates.includes(date) ? schoolDates : listDates(getWeekRange(date));
}
