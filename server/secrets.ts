import { hash, randomBytes, randomInt } from 'node:crypto';

import { v7 } from 'uuid';

/** Leaves out 0, 1, I, L and O, which people misread. */
const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function createRandomText(alphabet: string, length: number): string {
  let text = '';
  while (text.length < length) text += alphabet.charAt(randomInt(alphabet.length));
  return text;
}

/** Time-ordered, so that new rows land at the end of each index. */
export function createId(): string {
  return v7();
}

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createSixDigitCode(): string {
  return createRandomText('0123456789', 6);
}

/** `XXXX-XXXX-XXXX`, 59 bits: for codes that live for days or open an existing account. */
export function createLongCode(): string {
  return Array.from({ length: 3 }, () => createRandomText(READABLE_ALPHABET, 4)).join('-');
}

export function createBookingReference(): string {
  return createRandomText(READABLE_ALPHABET, 8);
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function hashCode(code: string): string {
  return hashText(normalizeCode(code));
}
