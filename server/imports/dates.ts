import { dateSchema } from '@contract/fields';
import { FORMATTERS, type DateStyle } from '@contract/formatting';
import { addDays, addMonths, countDaysBetween, getWeekday, type CalendarDate } from '@contract/rules/calendar';
import { normalizeText } from '@contract/rules/text';
import { LANGUAGES } from '@contract/vocabulary';

import { CellProblem } from './problems';

const MAX_DATE_LENGTH = 60;
const TRAILING_TIME = /[t ]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m| ?[+-]\d\d:?\d\d)?$|t00:00:00(\.0+)?z$/;
/** What a spreadsheet writes for a date whose cell has lost its format. */
const SERIAL_NUMBER = /^[4-6]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';
const YEAR_FIRST = /^(20\d\d)[-/. ](\d\d?)[-/. ](\d\d?)$|^(20\d\d)(\d\d)(\d\d)$/;
const DAY_FIRST = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME = /^(?<day>\d\d?)(?:er|st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY = /^(?<month>[a-z]{3,})[. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[, ]+(?<year>\d{4})$/;

function listNames(date: string, style: DateStyle): string[] {
  return LANGUAGES.map((language) => normalizeText(FORMATTERS[language].formatDate(date, style)));
}

// 2024 starts on a Monday.
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => listNames(addMonths('2024-01', index), 'month'));
const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, index) => listNames(addDays('2024-01-01', index), 'weekday'));

/** The 1-based number of the only month or weekday that `word` abbreviates, in any language. */
function findNumberByName(names: string[][], word: string): number | undefined {
  const numbers = names.flatMap((spellings, index) =>
    spellings.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return numbers.length === 1 ? numbers[0] : undefined;
}

function buildDate(year = '', month: string | number = '', day = ''): CalendarDate | undefined {
  return dateSchema.safeParse(`${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`)
    .data;
}

function splitWeekday(text: string): { weekday: number | undefined; rest: string } {
  const normalized = normalizeText(text).replace(TRAILING_TIME, '');
  // "Mar 8, 2027" starts like "mardi".
  const [, word, rest = ''] =
    (!MONTH_NAME_THEN_DAY.test(normalized) && /^([a-z]{2,})[., ]*(?:le |den )?(.*)$/.exec(normalized)) || [];
  const weekday = word === undefined ? undefined : findNumberByName(WEEKDAY_NAMES, word);
  return weekday === undefined ? { weekday, rest: normalized } : { weekday, rest };
}

function parseDateWithoutWeekday(text: string): CalendarDate | CellProblem {
  if (SERIAL_NUMBER.test(text)) return addDays(SERIAL_EPOCH, Number(text));
  const [, first, second, year] = DAY_FIRST.exec(text) ?? [];
  const named = (DAY_THEN_MONTH_NAME.exec(text) ?? MONTH_NAME_THEN_DAY.exec(text))?.groups;
  const yearFirstParts = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean) ?? [];

  const date =
    buildDate(...yearFirstParts) ??
    buildDate(year, second, first) ??
    (named && buildDate(named.year, findNumberByName(MONTH_NAMES, named.month ?? ''), named.day));
  return date ?? new CellProblem(buildDate(year, first, second) ? 'date_month_first' : 'date_invalid');
}

/** Reads ISO dates, day-first dates and dates with a month name, with or without a weekday. */
export function parseDate(text: string): CalendarDate | CellProblem {
  if (text.length > MAX_DATE_LENGTH) return new CellProblem('date_invalid');
  const { weekday, rest } = splitWeekday(text);
  const date = parseDateWithoutWeekday(rest);
  const contradictsWeekday = typeof date === 'string' && weekday !== undefined && getWeekday(date) !== weekday;
  return contradictsWeekday ? new CellProblem('date_weekday_mismatch') : date;
}

/** True for a cell that could head a day's column in a printed week plan. */
export function isDayHeading(text: string): boolean {
  return (
    text.length <= MAX_DATE_LENGTH && (splitWeekday(text).weekday !== undefined || typeof parseDate(text) === 'string')
  );
}

function countSpannedDays(dates: CalendarDate[]): number {
  const sorted = dates.toSorted();
  return countDaysBetween(sorted[0] ?? '', sorted.at(-1) ?? '');
}

/**
 * True when every date also reads month first, and the menu then covers a shorter period:
 * 02/01, 02/02 and 02/03 are more likely three days of February than one day in each of three months.
 */
export function areDatesLikelyMonthFirst(dateTexts: string[]): boolean {
  const dayFirstDates: CalendarDate[] = [];
  const monthFirstDates: CalendarDate[] = [];
  for (const text of dateTexts) {
    const { weekday, rest } = splitWeekday(text.slice(0, MAX_DATE_LENGTH));
    const [, first, second, year] = DAY_FIRST.exec(rest) ?? [];
    const dayFirst = buildDate(year, second, first);
    const monthFirst = buildDate(year, first, second);
    if (!dayFirst || !monthFirst || weekday !== undefined) return false;
    dayFirstDates.push(dayFirst);
    monthFirstDates.push(monthFirst);
  }
  return countSpannedDays(monthFirstDates) < countSpannedDays(dayFirstDates);
}
