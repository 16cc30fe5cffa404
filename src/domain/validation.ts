import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseEuroAmount } from '@contract/rules/prices';

// A form error is stored as `key` or `key:limit`, and translated when it is shown.

export function encodeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_small') return issue.origin === 'string' ? `tooShort:${issue.minimum}` : 'tooSmall';
  if (issue.code === 'too_big') return issue.origin === 'string' ? `tooLong:${issue.maximum}` : 'tooLarge';
  return 'invalid';
}

export function describeIssue(encodedIssue: string, t: TFunction): string {
  const [key, limit] = encodedIssue.split(':');
  return t(`validation.${key}`, { limit, defaultValue: t('validation.invalid') });
}

/** A typed amount in euros, parsed to cents and checked by the contract's schema. */
export function createAmountSchema(centsSchema: z.ZodType<number, number>): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(parseEuroAmount).pipe(z.number('amount')).pipe(centsSchema);
}

/** An empty field becomes undefined; anything else must satisfy `schema`. */
export function allowEmpty<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform((text): string | undefined => text.trim() || undefined)
    .pipe(schema.optional());
}
