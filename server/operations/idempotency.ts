import { Refusal } from '@contract/refusals';

import type { Transaction } from '../context';
import type { Database } from '../db/database';
import { findStoredResponse, insertStoredResponse, type IdempotencyKey } from '../db/repositories/idempotencyKeys';

/** The first successful answer to this key, if there was one. */
export function findEarlierResult<Result>(db: Database, key: IdempotencyKey | undefined): Result | undefined {
  const stored = key && findStoredResponse(db, key);
  if (!stored) return undefined;
  if (stored.requestHash !== key.requestHash) throw new Refusal('idempotency_key_reused');
  return JSON.parse(stored.response) as Result;
}

/** Runs `work` unless the key has succeeded before. The key commits with the work; a refusal stores nothing. */
export function runOnce<Result>(tx: Transaction, key: IdempotencyKey | undefined, work: () => Result): Result {
  const earlierResult = findEarlierResult<Result>(tx.db, key);
  if (earlierResult !== undefined) return earlierResult;

  const result = work();
  if (key) insertStoredResponse(tx.db, key, JSON.stringify(result), tx.now);
  return result;
}
