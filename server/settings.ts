import { isIP } from 'node:net';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import { PAYMENT_METHODS } from '@contract/vocabulary';

import { isLoopbackUrl } from './loopback';

function isUrlMatching(text: string, isAcceptable: (url: URL) => boolean): boolean {
  return URL.canParse(text) && isAcceptable(new URL(text));
}

function isSecureUrl(url: URL): boolean {
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopbackUrl(url));
}

function isProxyAddress(text: string): boolean {
  const [address = '', prefixLength = '1'] = text.split('/');
  const maxPrefixLength = isIP(address) === 4 ? 32 : 128;
  return (
    text === 'loopback' || (isIP(address) !== 0 && Number(prefixLength) >= 1 && Number(prefixLength) <= maxPrefixLength)
  );
}

function removeTrailingSlashes(text: string): string {
  return text.replace(/\/+$/, '');
}

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const requiredText = z.string('is missing');

const environmentSchema = z.object({
  PUBLIC_URL: requiredText
    .refine(
      (text) => isUrlMatching(text, (url) => isSecureUrl(url) && url.href === `${url.origin}/`),
      'must be an https:// address without a path (http:// only on loopback)',
    )
    .transform(removeTrailingSlashes),
  DATA_DIR: requiredText.transform((path) => resolve(path)),
  SMTP_URL: requiredText.refine(
    (text) =>
      isUrlMatching(
        text,
        (url) => /^smtps?:$/.test(url.protocol) && url.hostname !== '' && (url.search === '' || isLoopbackUrl(url)),
      ),
    'must be smtps://user:password@host:465 or, for STARTTLS, smtp://user:password@host:587, without options',
  ),
  MAIL_FROM: requiredText.regex(
    /^([^<>\r\n]*<[^<>\s@]+@[^<>\s@]+>|[^<>\s@]+@[^<>\s@]+)$/,
    'must be an e-mail address or "Name <address>"',
  ),
  PAYMENT_API_URL: requiredText
    .refine((text) => isUrlMatching(text, isSecureUrl), 'must be an https:// address (http:// only on loopback)')
    .transform(removeTrailingSlashes),
  PAYMENT_CUSTOMER_ID: requiredText.regex(/^\d{1,8}$/, 'must be 1 to 8 digits'),
  PAYMENT_TERMINAL_ID: requiredText.regex(/^\d{8}$/, 'must be 8 digits'),
  PAYMENT_API_USER: requiredText,
  PAYMENT_API_PASSWORD: requiredText,
  PAYMENT_METHODS: z
    .string()
    .default('card,payconiq')
    .transform(splitList)
    .pipe(
      z.array(z.enum(PAYMENT_METHODS, `must list only ${PAYMENT_METHODS.join(', ')}`)).min(1, 'must list a method'),
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(1, 65_535).default(4000),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform(splitList)
    .refine((items) => items.every(isProxyAddress), 'must list IP addresses, CIDR ranges or "loopback"'),
  BACKUP_DIR: z.string().optional(),
  BACKUP_INTERVAL_MINUTES: createIntegerSchema(1, 1440).default(60),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

export type Settings = z.output<typeof environmentSchema> & { BACKUP_DIR: string };

/** Throws one error that names every wrong or missing setting, and never quotes a value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
  );
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
    throw new Error(['Invalid settings (see .env.example):', ...new Set(lines)].join('\n'));
  }
  return { ...result.data, BACKUP_DIR: resolve(result.data.BACKUP_DIR ?? join(result.data.DATA_DIR, 'backups')) };
}
