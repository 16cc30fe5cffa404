import { addMilliseconds, MINUTE_MS, type Instant } from '@contract/rules/calendar';

import type { StoredCode } from '../../db/repositories/mailCodes';
import { hashCode } from '../../secrets';

const MAIL_CODE_LIFETIME_MINUTES = 15;

export function issueMailCode(code: string, now: Instant): { code: string; minuteCount: number; stored: StoredCode } {
  const expiresAt = addMilliseconds(now, MAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
  return { code, minuteCount: MAIL_CODE_LIFETIME_MINUTES, stored: { codeHash: hashCode(code), expiresAt } };
}

export function isCodeValid(stored: StoredCode, code: string, now: Instant): boolean {
  return stored.codeHash === hashCode(code) && now < stored.expiresAt;
}
