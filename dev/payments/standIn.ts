import { createServer } from 'node:http';

import express, { type RequestHandler } from 'express';

import type { SaferpaySettings } from '../../server/adapters/saferpayTransport';
import type { Clock } from '../../server/context';
import { LOOPBACK_HOST, startListening, stopListening } from '../listen';

import { createCheckoutPage } from './checkoutPage';
import { PROVIDER_ACCOUNT, type ProviderState } from './checkouts';
import { createProviderApi } from './providerApi';

export type PaymentStandIn = {
  settings: SaferpaySettings;
  state: ProviderState;
  /** Runs `interceptor` before each API call, to count calls or inject faults. */
  setInterceptor: (interceptor: RequestHandler | null) => void;
  stop: () => Promise<void>;
};

/** A local server that speaks the provider's protocol, so that the real adapter is what runs. */
export async function startPaymentStandIn(clock: Clock, publicHost = LOOPBACK_HOST): Promise<PaymentStandIn> {
  const state: ProviderState = {
    behavior: { outcome: 'ask', notify: true },
    checkouts: new Map(),
    terminalMethods: ['VISA', 'MASTERCARD', 'PAYCONIQ', 'WERO'],
  };
  let activeInterceptor: RequestHandler | null = null;

  const app = express();
  const server = createServer(app);
  const url = await startListening(server, 0, publicHost);
  app.use('/api', (request, response, next) =>
    activeInterceptor ? activeInterceptor(request, response, next) : next(),
  );
  app.use('/api', createProviderApi(state, clock, `${url}/pay`));
  app.use('/pay', createCheckoutPage(state));

  return {
    settings: { ...PROVIDER_ACCOUNT, apiUrl: `${url.replace(publicHost, LOOPBACK_HOST)}/api` },
    state,
    setInterceptor(interceptor) {
      activeInterceptor = interceptor;
    },
    stop: () => stopListening(server),
  };
}
