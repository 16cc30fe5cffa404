import { useEffect } from 'react';

import { scheduleRefresh } from '@/api/queryCache';
import { useLocale } from '@/i18n/useLocale';
import { closeCheckoutPage, openCheckoutPage, RETURNS_TO_APP } from '@/services/checkout';
import { playHaptic } from '@/services/feedback';
import { showSnackbar } from '@/stores/snackbar';
import { trackTopUp, updateTopUp } from '@/stores/topUps';
import type { Output } from '@contract/endpoints';
import type { PaymentMethod } from '@contract/vocabulary';

import { useOverview } from './overview';
import { useApiMutation, type WriteState } from './useApiMutation';
import { useApiPages, useApiQuery, type PagedRead } from './useApiQuery';

const PAYMENT_POLL_MS = 2000;

type TopUpChoice = { dinerId: string; amountCents: number; method: PaymentMethod };

/** Also tracks the pending top-ups that the server knows, so that they show after a restart. */
export function useWallet(dinerId: string): PagedRead<Output<'getWallet'>> {
  const wallet = useApiPages('getWallet', { dinerId });
  const pendingPayments = wallet.data?.[0]?.pendingPayments;
  useEffect(() => pendingPayments?.forEach(trackTopUp), [pendingPayments]);
  return wallet;
}

export async function showCheckout(paymentId: string, checkoutUrl: string): Promise<void> {
  updateTopUp(paymentId, { blockedUrl: undefined });
  if (!(await openCheckoutPage(paymentId, checkoutUrl))) updateTopUp(paymentId, { blockedUrl: checkoutUrl });
}

export function useTopUp(onStarted: () => void): WriteState & { startTopUp: (choice: TopUpChoice) => Promise<void> } {
  const { submit, isPending, error } = useApiMutation('startTopUp');

  async function startTopUp(choice: TopUpChoice): Promise<void> {
    const result = await submit({ ...choice, returnToApp: RETURNS_TO_APP });
    if (!result) return;
    trackTopUp({
      id: result.paymentId,
      accountId: choice.dinerId,
      amountCents: choice.amountCents,
      method: choice.method,
      status: 'pending',
    });

    const checkout = showCheckout(result.paymentId, result.checkoutUrl);
    // iOS presents the browser from the open sheet, and would dismiss the two together.
    if (RETURNS_TO_APP) await checkout;
    onStarted();
  }

  return { startTopUp, isPending, error };
}

/** Polls a pending payment, and reports its outcome. */
export function usePaymentWatch(paymentId: string): void {
  const { t, formatMoney } = useLocale();
  const payment = useApiQuery('getPayment', { id: paymentId }, { refetchInterval: PAYMENT_POLL_MS }).data;
  const diners = useOverview().data?.diners;
  const name = diners?.find((diner) => diner.id === payment?.accountId)?.firstName ?? '';

  useEffect(() => {
    if (!payment || payment.status === 'pending') return;
    closeCheckoutPage(payment.id);
    scheduleRefresh('wallet');
    updateTopUp(payment.id, { status: payment.status });
    playHaptic(payment.status === 'succeeded' ? 'success' : 'warning');
    if (payment.status === 'succeeded')
      showSnackbar(t('topUp.added', { amount: formatMoney(payment.amountCents), name }));
  }, [payment, name, t, formatMoney]);
}
