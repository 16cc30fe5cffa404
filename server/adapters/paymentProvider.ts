import type { Instant } from '@contract/rules/calendar';
import type { Language, PaymentMethod } from '@contract/vocabulary';

export type CheckoutRequest = {
  paymentId: string;
  amountCents: number;
  method: PaymentMethod;
  payer: { email: string; language: Language };
  returnUrl: string;
  notifyUrl: string;
};

export type ProviderTransaction = {
  id: string;
  orderId: string | undefined;
  amountCents: number;
  currency: string;
  /** The method that was really used, if it is one of ours. */
  method: PaymentMethod | undefined;
  /** False for a card payment whose fraud risk would stay with the school. */
  isLiabilityCovered: boolean;
};

export type ProviderState =
  | { state: 'authorized'; transaction: ProviderTransaction }
  | { state: 'captured'; transaction: ProviderTransaction }
  /** `unfinished`: the payer has not paid yet. `processing`: paid, not confirmed. `gone`: no trace is left. */
  | { state: 'unfinished' | 'processing' | 'failed' | 'gone' };

/** Each call rejects when the outcome is unknown. */
export type PaymentProvider = {
  name: string;
  createCheckout: (request: CheckoutRequest) => Promise<{ token: string; url: string; expiresAt: Instant }>;
  fetchState: (paymentId: string, checkoutToken: string) => Promise<ProviderState>;
  /** Resolves true once the money is taken, and false while that is still being processed. */
  captureTransaction: (transactionId: string) => Promise<boolean>;
  cancelTransaction: (transactionId: string) => Promise<void>;
  listMethods: () => Promise<PaymentMethod[]>;
};

/** Our payment's id in the provider's lists. Wero allows 35 characters, hence no hyphens. */
export function getOrderId(paymentId: string): string {
  return paymentId.replaceAll('-', '');
}
