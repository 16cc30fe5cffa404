import { ENDPOINTS, type Input } from '@contract/endpoints';
import { cardNumberSchema } from '@contract/fields';
import { parseEuroAmount } from '@contract/rules/prices';

export type SaleEntry = { sale?: Input<'chargeSale'>; problem?: 'noAmount' | 'badAmount' | 'pass' | 'badCard' };

export function parseSale(amountText: string, code: string): SaleEntry {
  if (!cardNumberSchema.safeParse(code).success) return { problem: /^[a-z\d]{8}$/i.test(code) ? 'pass' : 'badCard' };
  if (amountText.trim() === '') return { problem: 'noAmount' };
  const sale = ENDPOINTS.chargeSale.input.safeParse({
    cardNumber: code,
    amountCents: parseEuroAmount(amountText),
  }).data;
  return sale ? { sale } : { problem: 'badAmount' };
}
