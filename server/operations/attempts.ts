import { Refusal } from '@contract/refusals';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@contract/rules/calendar';

import type { Services, Transaction } from '../context';
import { deleteAttemptCounter, findAttemptCounter, saveAttemptCounter } from '../db/repositories/attempts';
import { hashText } from '../secrets';

const ATTEMPT_LIMITS = {
  // A short window, so that a classmate's wrong guesses cannot lock a pupil out for long.
  password: { maxCount: 8, windowMs: 5 * MINUTE_MS },
  mailCode: { maxCount: 5, windowMs: HOUR_MS },
  mailRecipient: { maxCount: 5, windowMs: HOUR_MS },
  resetMail: { maxCount: 5, windowMs: HOUR_MS },
  pupilCode: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  cardLink: { maxCount: 10, windowMs: HOUR_MS },
  topUp: { maxCount: 60, windowMs: HOUR_MS },
  paymentCallback: { maxCount: 30, windowMs: HOUR_MS },
  supportMessage: { maxCount: 120, windowMs: HOUR_MS },
  dataExport: { maxCount: 20, windowMs: HOUR_MS },
};

type LimitName = keyof typeof ATTEMPT_LIMITS;

function buildKey(limitName: LimitName, subject: string): string {
  return `${limitName}:${hashText(subject)}`;
}

/** Counts an attempt, or refuses it past the limit. The count is rolled back with its transaction. */
export function countAttempt({ db, now }: Transaction, limitName: LimitName, subject: string): void {
  const { maxCount, windowMs } = ATTEMPT_LIMITS[limitName];
  const key = buildKey(limitName, subject);
  const counter = findAttemptCounter(db, key, now) ?? { attemptCount: 0, expiresAt: addMilliseconds(now, windowMs) };
  if (counter.attemptCount >= maxCount) throw new Refusal('too_many_attempts', { retryAt: counter.expiresAt });
  saveAttemptCounter(db, key, { ...counter, attemptCount: counter.attemptCount + 1 });
}

/** Counts in a write of its own, so that a refused or still running attempt counts too. */
export function commitAttempt(services: Services, limitName: LimitName, subject: string): Promise<void> {
  return services.runWrite((tx) => countAttempt(tx, limitName, subject));
}

export function resetAttempts({ db }: Transaction, limitName: LimitName, subject: string): void {
  deleteAttemptCounter(db, buildKey(limitName, subject));
}
