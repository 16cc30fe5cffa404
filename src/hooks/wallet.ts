import { useEffect } from 'react';

import { scheduleRefresh } from '@/api/queryCache';
import { useLocale } from '@/i18n/useLocale';
import { closeCheckoutPage, openCheckoutPage, RETURNS_TO_APP, WAITS_FOR_SHEET } from '@/services/checkout';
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

type TopUp = WriteState & {
  startTopUp: (choice: TopUpChoice) => Promise<void>;
  sheetProps: { isHidden?: boolean; onHidden?: () => void };
};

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

/** Starts a payment, then replaces the sheet with the checkout. */
export function useTopUp(closeSheet: () => void): TopUp {
  const { submit, isPending, error, data } = useApiMutation('startTopUp');

  function leaveForCheckout({ paymentId, checkoutUrl }: Output<'startTopUp'>): void {
    void showCheckout(paymentId, checkoutUrl);
    closeSheet();
  }

  async function startTopUp({ dinerId, amountCents, method }: TopUpChoice): Promise<void> {
    const result = await submit({ dinerId, amountCents, method, returnToApp: RETURNS_TO_APP });
    if (!result) return;
    trackTopUp({ id: result.paymentId, accountId: dinerId, amountCents, method, status: 'pending' });
    if (!WAITS_FOR_SHEET) leaveForCheckout(result);
  }

  const sheetProps = WAITS_FOR_SHEET && data ? { isHidden: true, onHidden: () => leaveForCheckout(data) } : {};
  return { startTopUp, sheetProps, isPending, error };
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
