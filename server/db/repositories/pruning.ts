import { addMilliseconds, DAY_MS, type Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

const BATCH_SIZE = 500;

/** Rows go once `column` is more than `retentionDays` in the past. */
type RetentionRule = { table: string; column: string; retentionDays: number };

export const RETENTION_RULES: RetentionRule[] = [
  { table: 'sessions', column: 'expires_at', retentionDays: 0 },
  // An expired sign-up can still have its code resent.
  { table: 'sign_ups', column: 'expires_at', retentionDays: 7 },
  { table: 'password_resets', column: 'expires_at', retentionDays: 0 },
  { table: 'invitations', column: 'expires_at', retentionDays: 0 },
  { table: 'pupil_codes', column: 'expires_at', retentionDays: 0 },
  { table: 'attempt_counters', column: 'expires_at', retentionDays: 0 },
  { table: 'idempotency_keys', column: 'created_at', retentionDays: 2 },
  { table: 'standing_failures', column: 'date', retentionDays: 2 },
  { table: 'outbox', column: 'iif(next_attempt_at IS NULL, created_at, NULL)', retentionDays: 30 },
];

/** Deletes up to BATCH_SIZE dead rows and returns how many went. */
export function deleteExpiredRows(db: Database, { table, column, retentionDays }: RetentionRule, now: Instant): number {
  return db.execute(
    `DELETE FROM ${table} WHERE ${column} <= ? LIMIT ${BATCH_SIZE}`,
    addMilliseconds(now, -retentionDays * DAY_MS),
  );
}
