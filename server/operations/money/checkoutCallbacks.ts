import { setTimeout as sleep } from 'node:timers/promises';

import type { Input, Output } from '@contract/endpoints';
import { isRefusal } from '@contract/refusals';

import type { FileResult, Services } from '../../context';
import { findPayment, findPaymentByCallback, type StoredPayment } from '../../db/repositories/payments';
import { findProfile } from '../../db/repositories/people';
import { renderReturnPage } from '../../pages/checkoutReturn';
import { hashText } from '../../secrets';
import { requireFound } from '../access';
import { commitAttempt } from '../attempts';

import { settlePayment } from './settlement';

/** The provider expects an answer within 10 s. Settlement continues after this timeout. */
const SETTLEMENT_TIMEOUT_MS = 8000;

async function settleOnCallback(services: Services, paymentId: string): Promise<void> {
  try {
    // A payer who keeps reloading the return page must not turn into polling of the provider.
    await commitAttempt(services, 'paymentCallback', paymentId);
    await settlePayment(services, paymentId);
  } catch (error) {
    if (!isRefusal(error, 'too_many_attempts'))
      services.logger.error({ err: error, paymentId }, 'settlePayment failed');
  }
}

/** Callbacks are unsigned, so they only prompt us to ask the provider. */
async function handleCallback(services: Services, secret: string): Promise<StoredPayment> {
  const payment = requireFound(findPaymentByCallback(services.db, hashText(secret)));
  if (payment.status === 'succeeded') return payment;
  await Promise.race([settleOnCallback(services, payment.id), sleep(SETTLEMENT_TIMEOUT_MS, null, { ref: false })]);
  return requireFound(findPayment(services.db, payment.id));
}

export async function receivePaymentNotification(
  services: Services,
  { secret }: Input<'receivePaymentNotification'>,
): Promise<Output<'receivePaymentNotification'>> {
  await handleCallback(services, secret);
  return {};
}

export async function receivePaymentReturn(
  services: Services,
  { secret, client }: Input<'receivePaymentReturn'>,
): Promise<FileResult> {
  const payment = await handleCallback(services, secret);
  const language = findProfile(services.db, payment.payerId)?.language ?? 'fr';
  return { body: renderReturnPage(payment.status, language, client) };
}
