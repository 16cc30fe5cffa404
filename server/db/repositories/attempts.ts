import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

export type AttemptCounter = { attemptCount: number; expiresAt: Instant };

export function findAttemptCounter(db: Database, key: string, now: Instant): AttemptCounter | undefined {
  return db.getRow(
    'SELECT attempt_count AS attemptCount, expires_at AS expiresAt FROM attempt_counters WHERE key = ? AND expires_at > ?',
    key,
    now,
  );
}

export function saveAttemptCounter(db: Database, key: string, counter: AttemptCounter): void {
  db.execute(
    'REPLACE INTO attempt_counters (key, attempt_count, expires_at) VALUES (?, @attemptCount, @expiresAt)',
    key,
    counter,
  );
}

export function deleteAttemptCounter(db: Database, key: string): void {
  db.execute('DELETE FROM attempt_counters WHERE key = ?', key);
}
