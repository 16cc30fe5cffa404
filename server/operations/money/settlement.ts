import createLimiter from 'p-limit';

import type { Instant } from '@contract/rules/calendar';

import { getOrderId, type ProviderTransaction } from '../../adapters/paymentProvider';
import type { Services, Transaction } from '../../context';
import { findPayment, listDuePaymentIds, savePaymentState, type StoredPayment } from '../../db/repositories/payments';
import { requireFound } from '../access';
import { pushToPerson } from '../pushes';

import { postEntry } from './ledger';
import { getExpiry, getNextRetry, getNextRoutineCheck } from './paymentSchedule';

const MAX_CONCURRENT_CHECKS = 4;

type Outcome =
  | { kind: 'paid'; transaction: ProviderTransaction }
  | { kind: 'failed' | 'gone' | 'unfinished' | 'processing' | 'mismatch' | 'unknown' };

/** Asks the provider and captures or releases an authorisation. Runs outside any transaction. */
async function resolveWithProvider({ payments }: Services, payment: StoredPayment): Promise<Outcome> {
  const answer = await payments.fetchState(payment.id, payment.checkoutToken);
  if (answer.state !== 'authorized' && answer.state !== 'captured') return { kind: answer.state };

  const { transaction } = answer;
  const isOurs =
    transaction.amountCents === payment.amountCents &&
    transaction.currency === 'EUR' &&
    transaction.orderId === getOrderId(payment.id);
  if (!isOurs) return { kind: 'mismatch' };
  if (answer.state === 'captured') return { kind: 'paid', transaction };

  if (payment.status !== 'pending' || !transaction.isLiabilityCovered) {
    await payments.cancelTransaction(transaction.id);
    return { kind: 'failed' };
  }
  const isCaptured = await payments.captureTransaction(transaction.id);
  return isCaptured ? { kind: 'paid', transaction } : { kind: 'processing' };
}

function getNextState(payment: StoredPayment, outcome: Outcome, now: Instant): Partial<StoredPayment> {
  const isPending = payment.status === 'pending';
  const isOverdue = now >= getExpiry(payment.createdAt);
  const unresolvedStatus = isPending && isOverdue ? 'expired' : payment.status;

  switch (outcome.kind) {
    // Money that moved is credited even after our expiry or a failure notice.
    case 'paid':
      if (payment.dismissedAt) return { nextCheckAt: null, problem: 'paidAfterDismissal' };
      return {
        status: 'succeeded',
        providerRef: outcome.transaction.id,
        method: outcome.transaction.method ?? payment.method,
        creditedAt: now,
        nextCheckAt: null,
        problem: null,
      };
    case 'failed':
      return { status: isPending ? 'failed' : payment.status, nextCheckAt: null, problem: null };
    case 'gone':
    case 'unfinished':
      return { status: unresolvedStatus, nextCheckAt: getNextRoutineCheck(payment, now), problem: null };
    case 'processing':
      return { status: unresolvedStatus, nextCheckAt: getNextRetry(payment, now), problem: null };
    case 'mismatch':
      return {
        status: unresolvedStatus,
        nextCheckAt: isOverdue ? null : getExpiry(payment.createdAt),
        problem: 'mismatch',
      };
    case 'unknown':
      return {
        status: unresolvedStatus,
        nextCheckAt: getNextRetry(payment, now),
        problem: payment.problem ?? 'unconfirmed',
      };
  }
}

function recordOutcome(tx: Transaction, paymentId: string, outcome: Outcome): void {
  const payment = requireFound(findPayment(tx.db, paymentId));
  if (payment.status === 'succeeded') return;

  const updated = { ...payment, ...getNextState(payment, outcome, tx.now) };
  savePaymentState(tx.db, updated);
  if (updated.status === 'succeeded') {
    postEntry(tx, payment.payerId, {
      accountId: payment.accountId,
      type: 'topup',
      amountCents: payment.amountCents,
      paymentId,
    });
  }
  if (updated.status !== payment.status) pushToPerson(tx, payment.payerId, 'payments');
}

/** The one path to a credit, for the provider's notification, the browser's return and the sweep. */
export function settlePayment(services: Services, paymentId: string): Promise<void> {
  return services.runExclusive(`payment:${paymentId}`, async () => {
    // A retry is scheduled first, so that a crash between the capture and the credit is repaired.
    const payment = await services.runWrite((tx) => {
      const stored = requireFound(findPayment(tx.db, paymentId));
      if (stored.status !== 'succeeded')
        savePaymentState(tx.db, { ...stored, nextCheckAt: getNextRetry(stored, tx.now) ?? tx.now });
      return stored;
    });
    if (payment.status === 'succeeded') return;

    const outcome = await resolveWithProvider(services, payment).catch((error: unknown): Outcome => {
      services.logger.warn({ err: error, paymentId }, 'payment state is unknown');
      return { kind: 'unknown' };
    });
    await services.runWrite((tx) => recordOutcome(tx, paymentId, outcome));
  });
}

/** Catches lost notifications. A payment expires only here, after the provider was asked. */
export async function sweepPayments(services: Services): Promise<void> {
  const limitConcurrency = createLimiter(MAX_CONCURRENT_CHECKS);
  const checks = listDuePaymentIds(services.db, services.clock.getNow()).map((paymentId) =>
    limitConcurrency(async () => {
      if (!services.shutdownSignal.aborted) await settlePayment(services, paymentId);
    }),
  );
  await Promise.all(checks);
}
