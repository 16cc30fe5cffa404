import { z } from 'zod';

import {
  MAX_CLASS_NAME_LENGTH,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  MAX_PRICE_CENTS,
  MAX_REASON_LENGTH,
  MAX_STUDENT_NUMBER_LENGTH,
} from './limits';
import { sortAllergens } from './rules/allergies';
import { ALLERGENS } from './vocabulary';

// Field rules shared by forms and the server. A custom message is a key under `validation` in the
// app's locale files.

const SINGLE_LINE_PATTERN = /^[^\u0000-\u001f\u007f]*$/;
const MULTI_LINE_PATTERN = /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]*$/;

/** Required single-line text, trimmed. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength).regex(SINGLE_LINE_PATTERN);
}

/** Text that may be empty or span lines, trimmed. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).regex(MULTI_LINE_PATTERN);
}

export const idSchema = z.guid();
export const dateSchema = z.iso.date().startsWith('20');
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);
export const instantSchema = z.iso.datetime();
export const priceCentsSchema = z.int().min(0).max(MAX_PRICE_CENTS);
export const nameSchema = createLineSchema(MAX_NAME_LENGTH);
export const classNameSchema = createLineSchema(MAX_CLASS_NAME_LENGTH);
export const studentNumberSchema = createLineSchema(MAX_STUDENT_NUMBER_LENGTH);
export const reasonSchema = createLineSchema(MAX_REASON_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email('email'));
export const allergenListSchema = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).overwrite(sortAllergens);

/** Cards are printed with spaces between digit groups, so whitespace is removed first. */
export const cardNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d{10}$/, 'cardNumber');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
/** Letter case, spaces and hyphens in a code are ignored when it is compared. */
export const codeSchema = createLineSchema(MAX_CODE_LENGTH);
export const searchQuerySchema = createTextSchema(100);

export const emptySchema = z.object({});
export const idInputSchema = z.object({ id: idSchema });

/** A cursor is the id of the last row of the previous page. */
export const pageInputShape = { cursor: idSchema.optional() };
export const pageOutputShape = { nextCursor: idSchema.nullable() };

/** Names a linked child or the caller; absent, it means the caller. */
export const dinerInputShape = { dinerId: idSchema.optional() };
