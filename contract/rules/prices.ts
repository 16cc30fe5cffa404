import type { DishOption } from '../models/menus';
import type { Role } from '../vocabulary';

import { isInRange, type CalendarDate, type DateRange } from './calendar';

export type PricedDiner = { role: Role; freeMealPeriods: readonly DateRange[] };

/** What this diner pays for the dish on `date`. */
export function getDinerPriceCents(
  option: Pick<DishOption, 'priceCents' | 'staffPriceCents'>,
  diner: PricedDiner,
  date: CalendarDate,
): number {
  if (diner.freeMealPeriods.some((period) => isInRange(date, period))) return 0;
  return diner.role === 'staff' ? (option.staffPriceCents ?? option.priceCents) : option.priceCents;
}

const EURO_AMOUNT_PATTERN = /^(?:€|eur)?\s*(\d{1,6}|(?=[.,]\d))(?:[.,](\d{0,2}))?\s*(?:€|euros?|eur)?$/i;

/**
 * Parses a typed amount (`2,9`, `4.50`, `4,50 €`) into cents. Returns null for anything else,
 * including three decimals, where the separator could be a thousands separator.
 */
export function parseEuroAmount(text: string): number | null {
  const match = EURO_AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, euros, decimals = ''] = match;
  return Number(euros) * 100 + Number(decimals.padEnd(2, '0'));
}
