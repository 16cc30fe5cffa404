import { ENDPOINTS, type Input } from '@contract/endpoints';
import { cardNumberSchema } from '@contract/fields';
import { parseEuroAmount } from '@contract/rules/prices';

/** Ten digits, or a pass reference that has a letter in it. */
const TRAILING_CODE_PATTERN = /(\d{10}|(?=\d*[A-Z])[A-Z\d]{8})$/;

export type SaleEntry = { sale?: Input<'chargeSale'>; problem?: 'noAmount' | 'badAmount' | 'pass' | 'badCard' };

/** A keyboard-type reader appends its code to whatever is in the amount field. */
export function splitTillInput(text: string): { amountText: string; code: string | undefined } {
  const trimmed = text.trim();
  return { amountText: trimmed.replace(TRAILING_CODE_PATTERN, ''), code: TRAILING_CODE_PATTERN.exec(trimmed)?.[0] };
}

export function parseSale(amountText: string, code: string): SaleEntry {
  if (!cardNumberSchema.safeParse(code).success) return { problem: /^[a-z\d]{8}$/i.test(code) ? 'pass' : 'badCard' };
  if (amountText.trim() === '') return { problem: 'noAmount' };
  const sale = ENDPOINTS.chargeSale.input.safeParse({
    cardNumber: code,
    amountCents: parseEuroAmount(amountText),
  }).data;
  return sale ? { sale } : { problem: 'badAmount' };
}
