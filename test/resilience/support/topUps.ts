import type { Checkout } from '../../../dev/payments/checkouts';
import type { PaymentStandIn } from '../../../dev/payments/standIn';
import { createApiClient, requireOk, type ApiClient } from '../../support/apiClient';

/** Pays on the provider's page. The server is not notified. */
export async function payCheckout(provider: PaymentStandIn, checkoutUrl: string) {
  provider.state.behavior = { outcome: 'succeed', notify: false };
  await requireOk(createApiClient(checkoutUrl).get(''));
  return provider.state.checkouts.get(checkoutUrl.split('/').at(-1)!)!;
}

/** Starts a top-up of 20 euros and pays it. The server is not notified. */
export async function payTopUp(provider: PaymentStandIn, payer: ApiClient, method = 'card') {
  const { paymentId, checkoutUrl } = await requireOk(payer.post('/topups', { amountCents: 2000, method }));
  return { paymentId, checkout: await payCheckout(provider, checkoutUrl) };
}

/** `serverUrl` may differ from that of the process that opened the checkout. */
export function sendNotification(serverUrl: string, checkout: Checkout) {
  return requireOk(createApiClient(serverUrl).get(new URL(checkout.notifyUrl).pathname));
}

export async function getPaymentStatus(payer: ApiClient, paymentId: string) {
  return (await requireOk(payer.get(`/payments/${paymentId}`))).status;
}

export async function listCreditedCents(diner: ApiClient) {
  const entries: { type: string; amountCents: number }[] = (await requireOk(diner.get('/wallet'))).transactions;
  return entries.filter((entry) => entry.type === 'topup').map((entry) => entry.amountCents);
}
