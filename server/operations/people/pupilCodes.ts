import { addMilliseconds, DAY_MS, type Instant } from '@contract/rules/calendar';

import type { Transaction } from '../../context';
import { insertPupilCode, type PupilCodeKind } from '../../db/repositories/pupilCodes';
import { createLongCode, hashCode } from '../../secrets';

/** Long enough for a letter to be posted and read. */
const PUPIL_CODE_LIFETIME_MS = 30 * DAY_MS;

export function getPupilCodeExpiry(now: Instant): Instant {
  return addMilliseconds(now, PUPIL_CODE_LIFETIME_MS);
}

export function issuePupilCode({ db, now }: Transaction, pupilId: string, kind: PupilCodeKind): string {
  const code = createLongCode();
  insertPupilCode(db, pupilId, kind, { codeHash: hashCode(code), expiresAt: getPupilCodeExpiry(now) });
  return code;
}
