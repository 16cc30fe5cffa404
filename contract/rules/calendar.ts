/** `2027-01-07`. Compares correctly as a string. */
export type CalendarDate = string;
/** `2027-01`. */
export type CalendarMonth = string;
/** The output of `Date.toISOString()`. Compares correctly as a string. */
export type Instant = string;
/** Both dates are inclusive. */
export type DateRange = { from: CalendarDate; to: CalendarDate };
/** Includes `start` and excludes `end`. */
export type InstantRange = { start: Instant; end: Instant };

/** Every date that the API accepts. */
export const ALL_DATES: DateRange = { from: '2000-01-01', to: '2099-12-31' };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A calendar date parses as midnight UTC, so this arithmetic is independent of the device's zone.

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return addMilliseconds(date, dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 is Monday, 7 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function isWeekend(date: CalendarDate): boolean {
  return getWeekday(date) > 5;
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getWeekday(date));
}

export function getWeekRange(date: CalendarDate): DateRange {
  return { from: getWeekStart(date), to: addDays(getWeekStart(date), 6) };
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
