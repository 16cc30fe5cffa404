import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

export type IdempotencyKey = { callerId: string; key: string; requestHash: string };

export function findStoredResponse(
  db: Database,
  { callerId, key }: IdempotencyKey,
): { requestHash: string; response: string } | undefined {
  return db.getRow(
    'SELECT request_hash AS requestHash, response FROM idempotency_keys WHERE caller_id = ? AND key = ?',
    callerId,
    key,
  );
}

export function insertStoredResponse(
  db: Database,
  { callerId, key, requestHash }: IdempotencyKey,
  response: string,
  now: Instant,
): void {
  db.execute(
    'INSERT INTO idempotency_keys (caller_id, key, request_hash, response, created_at) VALUES (?, ?, ?, ?, ?)',
    callerId,
    key,
    requestHash,
    response,
    now,
  );
}
