import type { TFunction } from 'i18next';

import type { Locale } from '@/i18n/useLocale';
import { capitalizeFirstLetter, formatFullName } from '@contract/formatting';
import { countDaysBetween, type CalendarDate, type DateRange } from '@contract/rules/calendar';

/** Joins the facts that are present with middle dots. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatDayTitle(date: CalendarDate, { formatDate }: Pick<Locale, 'formatDate'>): string {
  return capitalizeFirstLetter(formatDate(date, 'long'));
}

/** "Today", "Yesterday", or the date, with its year if that is not the current one. */
export function formatPastDay(date: CalendarDate, today: CalendarDate, locale: Locale): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return locale.t('common.today');
  if (ageDays === 1) return locale.t('common.yesterday');
  return date.startsWith(today.slice(0, 4)) ? formatDayTitle(date, locale) : locale.formatDate(date, 'withYear');
}

export function formatDateRange({ from, to }: DateRange, { formatDate }: Pick<Locale, 'formatDate'>): string {
  return from === to ? formatDate(from, 'withYear') : `${formatDate(from, 'withYear')} – ${formatDate(to, 'withYear')}`;
}

export function formatPrice(priceCents: number, { t, formatMoney }: Locale): string {
  return priceCents === 0 ? t('common.free') : formatMoney(priceCents);
}

/** `4021 775 308`, as printed on the card. */
export function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/^(\d{4})(\d{3})/, '$1 $2 ');
}

/** An erased person's name is empty. */
export function formatStoredName(name: string, t: TFunction): string {
  return name || t('people.erased');
}

export function formatNameAndClass(person: { firstName: string; lastName: string; className: string | null }): string {
  return joinFacts(formatFullName(person), person.className);
}

/** `weekday` 1 is Monday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday',
  { formatDate }: Pick<Locale, 'formatDate'>,
): string {
  // 1 January 2024 is a Monday.
  return capitalizeFirstLetter(formatDate(`2024-01-0${weekday}`, style));
}
