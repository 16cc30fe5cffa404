import type { z } from 'zod';

import { cardNumberSchema, priceCentsSchema, studentNumberSchema } from '@contract/fields';
import { MAX_CAPACITY } from '@contract/limits';
import { parseEuroAmount } from '@contract/rules/prices';

import { CellProblem } from './problems';

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$/i;
const SPREADSHEET_ERROR = /^#(?:#+|N\/A|NV|[A-ZÀ-Ü/0]+[!?])$/;
const PLACEHOLDER = /^(?:[-–—/?]*|n\/?a|null)$/i;

/** True for an empty cell and for what people type in one. */
export function isBlank(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** A whole number that was exported from a decimal column ends in ".0". */
function removeZeroDecimals(text: string): string {
  return text.replace(/^(\d+)[.,]00?$/, '$1');
}

export function createTextParser(schema: z.ZodType<string>): (text: string) => string | CellProblem {
  return (text) => {
    if (SPREADSHEET_ERROR.test(text)) return new CellProblem('value_missing');
    return schema.safeParse(text.replace(/\s+/g, ' ')).data ?? new CellProblem('value_invalid');
  };
}

export function parseStudentNumber(text: string): string | CellProblem {
  if (SCIENTIFIC_NOTATION.test(text)) return new CellProblem('number_shortened');
  const isGroupedNumber = /^[\d ]+$|^\d{1,3}([.,']\d{3})+$/.test(text);
  return createTextParser(studentNumberSchema)(isGroupedNumber ? text.replace(/\D/g, '') : removeZeroDecimals(text));
}

export function parseCardNumber(text: string): string | null | CellProblem {
  if (isBlank(text)) return null;
  const digits = removeZeroDecimals(text).replace(/[\s.,'-]/g, '');
  if (SCIENTIFIC_NOTATION.test(text) || /^\d{7,9}$/.test(digits)) return new CellProblem('number_shortened');
  return cardNumberSchema.safeParse(digits).data ?? new CellProblem('card_invalid');
}

export function parsePrice(text: string): number | CellProblem {
  return priceCentsSchema.safeParse(parseEuroAmount(text)).data ?? new CellProblem('price_invalid');
}

export function parseCapacity(text: string): number | CellProblem {
  const digits = removeZeroDecimals(text.replace(/\s/g, '')).replace(/^(\d)[.,'](\d{3})$/, '$1$2');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_CAPACITY ? Number(digits) : new CellProblem('capacity_invalid');
}
