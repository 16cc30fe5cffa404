import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import { ALLERGEN_NAMES } from './allergenNames';
import { memoizeByKey } from './memoize';
import type { CalendarDate, CalendarMonth, Instant } from './rules/calendar';
import { getSchoolDate, getSchoolTime } from './rules/schoolTime';
import type { Allergen, Language } from './vocabulary';

const ENGLISH_DATE_PATTERNS = {
  /** Friday 8 January */
  long: 'EEEE d MMMM',
  /** Fri 8 Jan */
  short: 'EEE d MMM',
  /** 8 January 2027 */
  withYear: 'd MMMM yyyy',
  /** 08/01/2027 */
  numeric: 'dd/MM/yyyy',
  weekday: 'EEEE',
  shortWeekday: 'ccc',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthWithYear: 'LLLL yyyy',
};
export type DateStyle = keyof typeof ENGLISH_DATE_PATTERNS;

const GERMAN_DATE_PATTERNS = {
  ...ENGLISH_DATE_PATTERNS,
  long: 'EEEE, d. MMMM',
  short: 'EEE, d. MMM',
  withYear: 'd. MMMM yyyy',
  numeric: 'dd.MM.yyyy',
};

const CONVENTIONS = {
  en: { numberLocale: 'en-IE', dateLocale: enGB, datePatterns: ENGLISH_DATE_PATTERNS },
  fr: { numberLocale: 'fr-FR', dateLocale: fr, datePatterns: ENGLISH_DATE_PATTERNS },
  de: { numberLocale: 'de-DE', dateLocale: de, datePatterns: GERMAN_DATE_PATTERNS },
};

/** One language's formats, for screens, printed pages and mail. Times are Luxembourg's. */
export type Formatter = {
  formatMoney: (cents: number) => string;
  /** With a leading + or −. */
  formatSignedMoney: (cents: number) => string;
  /** `4,50`: the initial text of an amount field. */
  formatDecimal: (cents: number) => string;
  formatDate: (date: CalendarDate | CalendarMonth, style: DateStyle) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
  formatAllergens: (allergens: readonly Allergen[]) => string;
};

function createFormatter(language: Language): Formatter {
  const { numberLocale, dateLocale, datePatterns } = CONVENTIONS[language];
  const moneyFormat = new Intl.NumberFormat(numberLocale, { style: 'currency', currency: 'EUR' });
  const amountFormat = new Intl.NumberFormat(numberLocale, { minimumFractionDigits: 2, useGrouping: false });
  const getPatternFormatter = memoizeByKey((pattern) =>
    memoizeByKey((date) => format(parseISO(date), pattern, { locale: dateLocale })),
  );

  const formatMoney: Formatter['formatMoney'] = (cents) => moneyFormat.format(cents / 100);
  const formatDate: Formatter['formatDate'] = (date, style) => getPatternFormatter(datePatterns[style])(date);

  return {
    formatMoney,
    formatDate,
    formatSignedMoney: (cents) => {
      if (cents === 0) return formatMoney(0);
      return `${cents < 0 ? '−' : '+'}${formatMoney(Math.abs(cents))}`;
    },
    formatDecimal: (cents) => amountFormat.format(cents / 100),
    formatTime: getSchoolTime,
    formatDateTime: (instant) => `${formatDate(getSchoolDate(instant), 'numeric')} ${getSchoolTime(instant)}`,
    formatAllergens: (allergens) => allergens.map((allergen) => ALLERGEN_NAMES[allergen][language]).join(', '),
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  fr: createFormatter('fr'),
  de: createFormatter('de'),
};

/** French weekdays and months are lower case, except at the start of a title. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`.trim();
}
