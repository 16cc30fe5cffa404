export const CHECKOUT_OUTCOMES = ['ask', 'succeed', 'fail', 'pending'] as const;

/** What opening a checkout does. Without `notify`, the server gets no notification and no return. */
export type CheckoutBehavior = { outcome: (typeof CHECKOUT_OUTCOMES)[number]; notify: boolean };

export type Checkout = {
  token: string;
  transactionId: string;
  orderId: string;
  amount: { Value: string; CurrencyCode: string };
  method: string;
  hasLiabilityShift: boolean;
  isTokenExpired: boolean;
  returnUrl: string;
  notifyUrl: string;
  status: 'NOT_STARTED' | 'IN_PROGRESS' | 'DECLINED' | 'AUTHORIZED' | 'CAPTURED' | 'CANCELED';
};

export type ProviderState = {
  behavior: CheckoutBehavior;
  /** By token. */
  checkouts: Map<string, Checkout>;
  terminalMethods: string[];
};

export const PROVIDER_ACCOUNT = {
  customerId: '123456',
  terminalId: '12345678',
  apiUser: 'API_123456_1',
  apiPassword: 'stand-in-password',
};
