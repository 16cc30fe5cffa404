import {
  addToBalance,
  describeBalance,
  PredictedRefusal,
  requireAccess,
  type Model,
  type Payment,
  type Person,
} from './state';
import { HOUR_MS, MINUTE_MS } from './time';

export const PAYMENT_EXPIRY_MS = 30 * MINUTE_MS;
export const CHECKOUT_LINK_LIFETIME_MS = 20 * MINUTE_MS;
/** A page that was opened just before its link expired stays open for an hour. */
export const CHECKOUT_PAGE_LIFETIME_MS = CHECKOUT_LINK_LIFETIME_MS + HOUR_MS;
export const PROVIDER_RETENTION_MS = 120 * HOUR_MS;

export function validateTopUp(actor: Person, diner: Person, amountCents: number, method: string) {
  if (amountCents < 1000 || amountCents > 20_000 || amountCents % 500 !== 0)
    throw new PredictedRefusal('invalid_input');
  requireAccess(actor, diner);
  if (method !== 'card' && method !== 'payconiq') throw new PredictedRefusal('method_unavailable');
}

export function startTopUp(model: Model, diner: Person, amountCents: number) {
  if (model.providerFault === 'unreachable') throw new PredictedRefusal('payment_unavailable');
  model.payments.push({
    id: '',
    diner,
    amountCents,
    createdMs: model.nowMs,
    status: 'pending',
    checkoutState: 'unfinished',
    nextCheckMs: model.nowMs + PAYMENT_EXPIRY_MS,
  });
  return describeBalance(diner);
}

/** Captures or releases an authorisation, and returns the state as far as the server can know it. */
function queryProvider({ providerFault, recordEvent }: Model, payment: Payment) {
  if (providerFault === 'unreachable') return 'unknown';
  if (payment.checkoutState !== 'authorized' && payment.checkoutState !== 'uncovered') return payment.checkoutState;
  if (providerFault === 'writeRejected') return 'unknown';

  const isCapturable = payment.checkoutState === 'authorized' && payment.status === 'pending';
  payment.checkoutState = isCapturable ? 'captured' : 'failed';
  if (payment.status === 'expired') recordEvent('authorisation released after expiry');
  if (providerFault !== 'writeReplyLost') return payment.checkoutState;
  if (isCapturable) recordEvent('capture reply lost');
  return 'unknown';
}

/** The payment's age at its next scheduled check, or null when none follows. */
function getNextCheckAgeMs(state: ReturnType<typeof queryProvider>, ageMs: number) {
  if (state === 'captured' || state === 'failed') return null;
  if (state === 'unknown' || state === 'processing') {
    if (ageMs >= PROVIDER_RETENTION_MS) return null;
    const retryAgeMs = ageMs + Math.max(MINUTE_MS, Math.round(ageMs / 4));
    return ageMs < PAYMENT_EXPIRY_MS ? Math.min(retryAgeMs, PAYMENT_EXPIRY_MS) : retryAgeMs;
  }
  if (ageMs < PAYMENT_EXPIRY_MS) return PAYMENT_EXPIRY_MS;
  return state === 'unfinished' && ageMs < CHECKOUT_PAGE_LIFETIME_MS ? CHECKOUT_PAGE_LIFETIME_MS : null;
}

export function settlePayment(model: Model, payment: Payment) {
  const previousStatus = payment.status;
  if (previousStatus === 'succeeded') return {};
  const state = queryProvider(model, payment);
  const ageMs = model.nowMs - payment.createdMs;

  if (state === 'captured') {
    payment.status = 'succeeded';
    addToBalance(payment.diner, payment.amountCents);
  } else if (previousStatus === 'pending' && state === 'failed') payment.status = 'failed';
  else if (previousStatus === 'pending' && ageMs >= PAYMENT_EXPIRY_MS) payment.status = 'expired';

  const nextCheckAgeMs = getNextCheckAgeMs(state, ageMs);
  payment.nextCheckMs = nextCheckAgeMs === null ? null : payment.createdMs + nextCheckAgeMs;
  if (payment.status !== previousStatus) model.recordEvent(`payment ${previousStatus} to ${payment.status}`);
  return {};
}

export function sweepPayments(model: Model) {
  for (const payment of model.payments) {
    if (payment.nextCheckMs !== null && payment.nextCheckMs <= model.nowMs) settlePayment(model, payment);
  }
}
