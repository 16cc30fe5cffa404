import { addMilliseconds, DAY_MS, type Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

const BATCH_SIZE = 500;

/** Rows go once `column` is more than `retentionDays` in the past. `candidates` keeps a large table from being scanned. */
type RetentionRule = { table: string; column: string; retentionDays: number; candidates?: string };

export const RETENTION_RULES: RetentionRule[] = [
  { table: 'sessions', column: 'expires_at', retentionDays: 0 },
  // An expired sign-up can still have its code resent.
  { table: 'sign_ups', column: 'expires_at', retentionDays: 7 },
  { table: 'password_resets', column: 'expires_at', retentionDays: 0 },
  { table: 'invitations', column: 'expires_at', retentionDays: 0 },
  { table: 'pupil_codes', column: 'expires_at', retentionDays: 0 },
  { table: 'attempt_counters', column: 'expires_at', retentionDays: 0 },
  { table: 'standing_failures', column: 'date', retentionDays: 2 },
  {
    table: 'idempotency_keys',
    column: 'created_at',
    retentionDays: 2,
    candidates: `sequence IN (SELECT sequence FROM idempotency_keys ORDER BY sequence LIMIT ${BATCH_SIZE})`,
  },
  // Only mail that was given up. `is_urgent` is the index's first column.
  {
    table: 'outbox',
    column: 'created_at',
    retentionDays: 30,
    candidates: 'is_urgent IN (0, 1) AND next_attempt_at IS NULL',
  },
];

/** Deletes up to BATCH_SIZE dead rows and returns how many went. */
export function deleteExpiredRows(db: Database, rule: RetentionRule, now: Instant): number {
  const { table, column, retentionDays, candidates = 'TRUE' } = rule;
  return db.execute(
    `DELETE FROM ${table} WHERE ${candidates} AND ${column} <= ? LIMIT ${BATCH_SIZE}`,
    addMilliseconds(now, -retentionDays * DAY_MS),
  );
}
