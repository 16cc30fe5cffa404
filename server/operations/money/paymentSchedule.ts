import { addMilliseconds, HOUR_MS, MINUTE_MS, type Instant } from '@contract/rules/calendar';

import type { StoredPayment } from '../../db/repositories/payments';

const PAYMENT_LIFETIME_MS = 30 * MINUTE_MS;
/** The provider stops answering about a checkout after 120 hours. */
const MAX_CHECK_AGE_MS = 120 * HOUR_MS;

export function getExpiry(createdAt: Instant): Instant {
  return addMilliseconds(createdAt, PAYMENT_LIFETIME_MS);
}

/** For an unfinished checkout: at our expiry, then once more when its page can no longer be open. */
export function getNextRoutineCheck(payment: StoredPayment, now: Instant): Instant | null {
  const checks = [getExpiry(payment.createdAt), addMilliseconds(payment.checkoutExpiresAt, HOUR_MS)];
  return checks.find((check) => now < check) ?? null;
}

/** For an outcome that is unknown: gaps grow with the payment's age, and never skip its expiry. */
export function getNextRetry(payment: StoredPayment, now: Instant): Instant | null {
  const ageMs = Date.parse(now) - Date.parse(payment.createdAt);
  if (ageMs >= MAX_CHECK_AGE_MS) return null;
  const retryAt = addMilliseconds(now, Math.max(MINUTE_MS, Math.round(ageMs / 4)));
  const expiry = getExpiry(payment.createdAt);
  return now < expiry && expiry < retryAt ? expiry : retryAt;
}
