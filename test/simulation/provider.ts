import {
  getOrderId,
  type CheckoutRequest,
  type PaymentProvider,
  type ProviderState,
} from '../../server/adapters/paymentProvider';
import type { Clock } from '../../server/context';

import { CHECKOUT_LINK_LIFETIME_MS } from './model/payments';
import type { CheckoutState, ProviderFault } from './model/state';
import { DAY_MS, formatInstant } from './model/time';

const TOKEN_LIFETIME_MS = DAY_MS;

type Checkout = CheckoutRequest & { state: CheckoutState; createdMs: number };

function describeCheckout(
  { state, paymentId, amountCents, method, createdMs }: Checkout,
  nowMs: number,
): ProviderState {
  if (state === 'unfinished' && nowMs - createdMs > TOKEN_LIFETIME_MS) return { state: 'gone' };
  if (state === 'unfinished' || state === 'processing' || state === 'failed') return { state };
  const transaction = {
    id: paymentId,
    orderId: state === 'wrongOrder' ? 'other' : getOrderId(paymentId),
    amountCents: state === 'wrongAmount' ? amountCents - 1 : amountCents,
    currency: state === 'wrongCurrency' ? 'CHF' : 'EUR',
    method,
    isLiabilityCovered: state !== 'uncovered',
  };
  return { state: state === 'authorized' || state === 'uncovered' ? 'authorized' : 'captured', transaction };
}

/** An in-process payment provider. A checkout's token and transaction id are its `paymentId`. */
export function createProviderStandIn(clock: Clock) {
  const checkouts = new Map<string, Checkout>();
  let fault: ProviderFault = 'none';

  const getCheckout = (paymentId: string) => checkouts.get(paymentId)!;

  function throwOnFault(failingFault: ProviderFault) {
    if (fault === failingFault) throw new Error(`Injected provider fault: ${fault}`);
  }

  function writeState(paymentId: string, state: CheckoutState) {
    throwOnFault('writeRejected');
    getCheckout(paymentId).state = state;
    throwOnFault('writeReplyLost');
  }

  const adapter: PaymentProvider = {
    name: 'simulation',
    async createCheckout(request) {
      throwOnFault('unreachable');
      const createdMs = Date.parse(clock.getNow());
      checkouts.set(request.paymentId, { ...request, state: 'unfinished', createdMs });
      return {
        token: request.paymentId,
        url: `https://provider.test/${request.paymentId}`,
        expiresAt: formatInstant(createdMs + CHECKOUT_LINK_LIFETIME_MS),
      };
    },
    async fetchState(paymentId) {
      throwOnFault('unreachable');
      return describeCheckout(getCheckout(paymentId), Date.parse(clock.getNow()));
    },
    async captureTransaction(paymentId) {
      writeState(paymentId, 'captured');
      return true;
    },
    cancelTransaction: async (paymentId) => writeState(paymentId, 'failed'),
    listMethods: async () => ['card', 'payconiq'],
  };

  return {
    adapter,
    getCheckout,
    getCallbackSecret: (paymentId: string) => getCheckout(paymentId).notifyUrl.split('/').at(-2),
    setFault(nextFault: ProviderFault) {
      fault = nextFault;
    },
  };
}
