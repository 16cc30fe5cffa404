import { z } from 'zod';

import { PAYMENT_METHODS, type Language, type PaymentMethod } from '@contract/vocabulary';

import { getOrderId, type CheckoutRequest, type PaymentProvider, type ProviderState } from './paymentProvider';
import { callSaferpay, hasErrorName, type SaferpaySettings } from './saferpayTransport';

/** Saferpay's own advice for calls that can move money. */
const TRANSACTION_TIMEOUT_MS = 100_000;
/** Below the app's 15 s. Abandoning these calls costs nothing. */
const INTERACTIVE_TIMEOUT_MS = 12_000;

const METHOD_NAMES: Record<PaymentMethod, [requested: string, ...reported: string[]]> = {
  card: ['CARD', 'VISA', 'MASTERCARD', 'MAESTRO', 'VPAY', 'AMEX', 'DINERS', 'JCB', 'BANCONTACT', 'UNIONPAY'],
  payconiq: ['PAYCONIQ'],
  wero: ['WERO'],
};

const DESCRIPTIONS: Record<Language, string> = {
  en: 'Canteen top-up',
  fr: 'Recharge cantine',
  de: 'Aufladung Kantine',
};

// TRANSACTION_IN_WRONG_STATE can still succeed, although its Behavior says DO_NOT_RETRY.
const UNFINISHED_ERRORS = ['TRANSACTION_NOT_STARTED', 'TRANSACTION_IN_WRONG_STATE', 'TRANSACTION_STILL_IN_PROGRESS'];
const TOKEN_ERRORS = ['TOKEN_EXPIRED', 'TOKEN_INVALID'];
const FAILURE_ERRORS = [
  'TRANSACTION_ABORTED',
  'TRANSACTION_DECLINED',
  'GENERAL_DECLINED',
  '3DS_AUTHENTICATION_FAILED',
  'PAYER_AUTHENTICATION_REQUIRED',
  'BLOCKED_BY_RISK_MANAGEMENT',
  'CONDITION_NOT_SATISFIED',
  'PAYMENTMEANS_INVALID',
  'PAYMENTMEANS_NOT_SUPPORTED',
  'CARD_CVC_INVALID',
  'CARD_CVC_REQUIRED',
  'UPDATE_CARD_INFORMATION',
  'NO_CONTRACT',
];

const checkoutSchema = z.object({
  Token: z.string().min(1),
  Expiration: z.iso.datetime({ offset: true }),
  RedirectUrl: z.url({ protocol: /^https?$/ }),
});
const captureSchema = z.object({ Status: z.enum(['CAPTURED', 'PENDING']) });
const cancelSchema = z.object({ TransactionId: z.string() });
const terminalSchema = z.object({
  PaymentMethods: z.array(z.object({ PaymentMethod: z.string(), Currencies: z.array(z.string()) })),
});

const transactionSchema = z.object({
  Transaction: z.object({
    Type: z.literal('PAYMENT'),
    Status: z.enum(['AUTHORIZED', 'CAPTURED', 'PENDING', 'CANCELED']),
    Id: z.string().min(1),
    OrderId: z.string().optional(),
    Amount: z.object({ Value: z.string().regex(/^\d+$/), CurrencyCode: z.string() }),
  }),
  PaymentMeans: z.object({ Brand: z.object({ PaymentMethod: z.string().optional() }) }),
  Liability: z
    .object({
      LiabilityShift: z.boolean(),
      ThreeDs: z.object({ AuthenticationType: z.string().optional() }).optional(),
    })
    .optional(),
});

function parseTransaction(body: unknown): ProviderState {
  const { Transaction, PaymentMeans, Liability } = transactionSchema.parse(body);
  if (Transaction.Status === 'CANCELED') return { state: 'failed' };
  if (Transaction.Status === 'PENDING') return { state: 'processing' };

  const method = PAYMENT_METHODS.find((candidate) =>
    METHOD_NAMES[candidate].includes(PaymentMeans.Brand.PaymentMethod ?? ''),
  );
  const lacksLiabilityShift =
    Liability?.LiabilityShift === false || Liability?.ThreeDs?.AuthenticationType === 'ATTEMPT';
  return {
    state: Transaction.Status === 'CAPTURED' ? 'captured' : 'authorized',
    transaction: {
      id: Transaction.Id,
      orderId: Transaction.OrderId,
      amountCents: Number(Transaction.Amount.Value),
      currency: Transaction.Amount.CurrencyCode,
      method,
      // Methods without 3-D Secure always report no shift, so the check applies to cards alone.
      isLiabilityCovered: method !== 'card' || !lacksLiabilityShift,
    },
  };
}

function buildInitializeFields(terminalId: string, request: CheckoutRequest): object {
  const description = DESCRIPTIONS[request.payer.language];
  return {
    TerminalId: terminalId,
    Payment: {
      Amount: { Value: String(request.amountCents), CurrencyCode: 'EUR' },
      OrderId: getOrderId(request.paymentId),
      Description: description,
      PayerNote: description,
    },
    PaymentMethods: [METHOD_NAMES[request.method][0]],
    Payer: { LanguageCode: request.payer.language, BillingAddress: { Email: request.payer.email } },
    ReturnUrl: { Url: request.returnUrl },
    Notification: { SuccessNotifyUrl: request.notifyUrl, FailNotifyUrl: request.notifyUrl },
  };
}

export function createSaferpayProvider(settings: SaferpaySettings): PaymentProvider {
  function postOperation(operation: string, fields: object, timeoutMs = TRANSACTION_TIMEOUT_MS): Promise<unknown> {
    return callSaferpay(settings, `/Payment/v1/${operation}`, timeoutMs, fields);
  }

  async function inquireByOrderId(paymentId: string): Promise<ProviderState> {
    try {
      return parseTransaction(
        await postOperation('Transaction/Inquire', { TransactionReference: { OrderId: getOrderId(paymentId) } }),
      );
    } catch (error) {
      if (hasErrorName(error, ['TRANSACTION_NOT_FOUND'])) return { state: 'gone' };
      throw error;
    }
  }

  return {
    name: 'saferpay',

    async createCheckout(request) {
      const fields = buildInitializeFields(settings.terminalId, request);
      const checkout = checkoutSchema.parse(
        await postOperation('PaymentPage/Initialize', fields, INTERACTIVE_TIMEOUT_MS),
      );
      return {
        token: checkout.Token,
        url: checkout.RedirectUrl,
        expiresAt: new Date(checkout.Expiration).toISOString(),
      };
    },

    async fetchState(paymentId, checkoutToken) {
      try {
        return parseTransaction(await postOperation('PaymentPage/Assert', { Token: checkoutToken }));
      } catch (error) {
        if (hasErrorName(error, UNFINISHED_ERRORS)) return { state: 'unfinished' };
        if (hasErrorName(error, FAILURE_ERRORS)) return { state: 'failed' };
        if (hasErrorName(error, TOKEN_ERRORS)) return inquireByOrderId(paymentId);
        throw error;
      }
    },

    async captureTransaction(transactionId) {
      try {
        const body = await postOperation('Transaction/Capture', {
          TransactionReference: { TransactionId: transactionId },
        });
        return captureSchema.parse(body).Status === 'CAPTURED';
      } catch (error) {
        if (hasErrorName(error, ['TRANSACTION_ALREADY_CAPTURED'])) return true;
        throw error;
      }
    },

    async cancelTransaction(transactionId) {
      cancelSchema.parse(
        await postOperation('Transaction/Cancel', { TransactionReference: { TransactionId: transactionId } }),
      );
    },

    async listMethods() {
      const path = `/rest/customers/${settings.customerId}/terminals/${settings.terminalId}`;
      const terminal = terminalSchema.parse(await callSaferpay(settings, path, INTERACTIVE_TIMEOUT_MS));
      const euroNames = terminal.PaymentMethods.filter((entry) => entry.Currencies.includes('EUR')).map(
        (entry) => entry.PaymentMethod,
      );
      return PAYMENT_METHODS.filter((method) => METHOD_NAMES[method].some((name) => euroNames.includes(name)));
    },
  };
}
