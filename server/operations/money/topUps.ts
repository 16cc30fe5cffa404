import type { Input, Output } from '@contract/endpoints';
import { Refusal } from '@contract/refusals';

import type { Actor, Reader, RequestExtras, Services } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { findRecipient } from '../../db/repositories/alerts';
import type { IdempotencyKey } from '../../db/repositories/idempotencyKeys';
import { findPayment, insertPayment } from '../../db/repositories/payments';
import { createId, createToken, hashText } from '../../secrets';
import { requireFound, requireOwnDiner } from '../access';
import { commitAttempt } from '../attempts';
import { findEarlierResult, runOnce } from '../idempotency';

import { listOfferedMethods } from './paymentMethods';
import { getExpiry } from './paymentSchedule';

async function openCheckout(
  services: Services,
  actor: Actor,
  input: Input<'startTopUp'>,
  idempotencyKey?: IdempotencyKey,
): Promise<Output<'startTopUp'>> {
  const { db, payments, settings } = services;
  const { amountCents, method } = input;
  const paymentId = createId();
  const callbackSecret = createToken();
  const callbackUrl = `${settings.publicUrl}/checkout/${callbackSecret}`;
  await commitAttempt(services, 'topUp', actor.id);

  // Nobody has the checkout's address before the row below commits, so a crash here loses no money.
  const checkout = await payments
    .createCheckout({
      paymentId,
      amountCents,
      method,
      payer: requireFound(findRecipient(db, actor.id, null)),
      returnUrl: `${callbackUrl}/return?client=${input.returnToApp ? 'app' : 'web'}`,
      notifyUrl: `${callbackUrl}/notify`,
    })
    .catch((error: unknown) => {
      services.logger.error({ err: error }, 'createCheckout failed');
      throw new Refusal('payment_unavailable');
    });

  return services.runWrite((tx) =>
    runOnce(tx, idempotencyKey, () => {
      const diner = requireOwnDiner(db, actor, input.dinerId);
      const payment = {
        id: paymentId,
        accountId: diner.id,
        payerId: actor.id,
        method,
        amountCents,
        provider: payments.name,
        checkoutToken: checkout.token,
        checkoutExpiresAt: checkout.expiresAt,
        nextCheckAt: getExpiry(tx.now),
        createdAt: tx.now,
      };
      insertPayment(db, payment, hashText(callbackSecret));
      return { paymentId, checkoutUrl: checkout.url, ...getBalance(db, diner.id) };
    }),
  );
}

export function startTopUp(
  services: Services,
  actor: Actor,
  input: Input<'startTopUp'>,
  { idempotencyKey }: RequestExtras = {},
): Promise<Output<'startTopUp'>> {
  requireOwnDiner(services.db, actor, input.dinerId);
  if (!listOfferedMethods(services).includes(input.method)) throw new Refusal('method_unavailable');
  if (!idempotencyKey) return openCheckout(services, actor, input);

  // Repeats of a request that is still with the provider wait for it and get its answer.
  return services.runExclusive(`topUp:${actor.id}:${idempotencyKey.key}`, async () => {
    const earlierResult = findEarlierResult<Output<'startTopUp'>>(services.db, idempotencyKey);
    return earlierResult ?? openCheckout(services, actor, input, idempotencyKey);
  });
}

/** Reads only our database: the provider forbids polling. */
export function getPayment({ db }: Reader, actor: Actor, input: Input<'getPayment'>): Output<'getPayment'> {
  const { id, accountId, payerId, method, amountCents, status, createdAt } = requireFound(findPayment(db, input.id));
  if (payerId !== actor.id) throw new Refusal('not_found');
  requireOwnDiner(db, actor, accountId);
  return { id, accountId, method, amountCents, status, createdAt, ...getBalance(db, accountId) };
}
