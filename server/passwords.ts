import { hash, verify } from '@node-rs/argon2';
import createLimiter from 'p-limit';

import { Refusal } from '@contract/refusals';

// Unbounded hashing would take every core from bookings during the morning rush.
const MAX_CONCURRENT_HASHES = 2;
const MAX_QUEUED_HASHES = 2000;

const limitConcurrency = createLimiter(MAX_CONCURRENT_HASHES);

function scheduleHash<Result>(task: () => Promise<Result>): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_HASHES) throw new Refusal('too_many_attempts');
  return limitConcurrency(task);
}

/** Argon2id with the library's defaults: 19 MiB, two passes. Keyboards compose accents differently, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
  return scheduleHash(() => hash(password.normalize('NFKC')));
}

/** Takes the same time without a stored hash, so that timing does not reveal an address. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return scheduleHash(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
