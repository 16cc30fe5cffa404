import { randomUUID } from 'node:crypto';

import { json, Router, type Response } from 'express';
import { z } from 'zod';

import { addMilliseconds, HOUR_MS } from '@contract/rules/calendar';

import type { Clock } from '../../server/context';

import { PROVIDER_ACCOUNT, type Checkout, type ProviderState } from './checkouts';

const { apiUser, apiPassword, customerId, terminalId } = PROVIDER_ACCOUNT;
const AUTHORIZATION = `Basic ${Buffer.from(`${apiUser}:${apiPassword}`).toString('base64')}`;
const ASSERT_ERRORS: Partial<Record<Checkout['status'], string>> = {
  NOT_STARTED: 'TRANSACTION_NOT_STARTED',
  IN_PROGRESS: 'TRANSACTION_IN_WRONG_STATE',
  DECLINED: 'TRANSACTION_DECLINED',
};

const headerSchema = z.object({
  RequestHeader: z.object({
    SpecVersion: z.string(),
    CustomerId: z.literal(customerId),
    RequestId: z.string().regex(/^[\w.:-]{1,50}$/),
    RetryIndicator: z.int().min(0).max(9),
  }),
});

const initializeSchema = z.object({
  TerminalId: z.literal(terminalId),
  Payment: z.object({
    Amount: z.object({ Value: z.string().regex(/^\d+$/), CurrencyCode: z.string() }),
    OrderId: z.string().regex(/^[\w.:-]{1,35}$/),
    Description: z.string().min(1),
  }),
  PaymentMethods: z.tuple([z.string()]),
  ReturnUrl: z.object({ Url: z.url() }),
  Notification: z.object({ SuccessNotifyUrl: z.url() }),
});

function sendError(response: Response, status: number, errorName: string): void {
  response.status(status).json({ Behavior: 'DO_NOT_RETRY', ErrorName: errorName, ErrorMessage: errorName });
}

function describeTransaction(checkout: Checkout): object {
  return {
    Transaction: {
      Type: 'PAYMENT',
      Status: checkout.status,
      Id: checkout.transactionId,
      OrderId: checkout.orderId,
      Amount: checkout.amount,
    },
    PaymentMeans: { Brand: { PaymentMethod: checkout.method } },
    Liability: { LiabilityShift: checkout.hasLiabilityShift },
  };
}

/** The part of Saferpay's JSON API that the adapter uses, as its documentation describes it. */
export function createProviderApi(state: ProviderState, clock: Clock, pageBaseUrl: string): Router {
  const router = Router();

  function addTransactionRoute(operation: string, respond: (checkout: Checkout, response: Response) => void): void {
    router.post(`/Payment/v1/Transaction/${operation}`, (request, response) => {
      const { TransactionId, OrderId } = request.body.TransactionReference;
      const checkout = [...state.checkouts.values()].findLast(
        ({ transactionId, orderId }) => transactionId === TransactionId || orderId === OrderId,
      );
      if (!checkout || ASSERT_ERRORS[checkout.status]) sendError(response, 402, 'TRANSACTION_NOT_FOUND');
      else respond(checkout, response);
    });
  }

  router.use(json(), (request, response, next) => {
    if (request.headers.authorization !== AUTHORIZATION) return sendError(response, 401, 'AUTHENTICATION_FAILED');
    const isValid =
      request.method === 'GET'
        ? request.headers['saferpay-requestid']
        : request.headers['content-length'] && headerSchema.safeParse(request.body).success;
    return isValid ? next() : sendError(response, 400, 'VALIDATION_FAILED');
  });

  router.get(`/rest/customers/${customerId}/terminals/${terminalId}`, (_request, response) => {
    response.json({
      PaymentMethods: state.terminalMethods.map((name) => ({ PaymentMethod: name, Currencies: ['EUR'] })),
    });
  });

  router.post('/Payment/v1/PaymentPage/Initialize', (request, response) => {
    const fields = initializeSchema.safeParse(request.body).data;
    if (!fields) return sendError(response, 400, 'VALIDATION_FAILED');
    const token = randomUUID();
    const isCard = fields.PaymentMethods[0] === 'CARD';
    state.checkouts.set(token, {
      token,
      transactionId: randomUUID().replaceAll('-', '').slice(0, 28),
      orderId: fields.Payment.OrderId,
      amount: fields.Payment.Amount,
      method: isCard ? 'VISA' : fields.PaymentMethods[0],
      hasLiabilityShift: isCard,
      isTokenExpired: false,
      returnUrl: fields.ReturnUrl.Url,
      notifyUrl: fields.Notification.SuccessNotifyUrl,
      status: 'NOT_STARTED',
    });
    response.json({
      Token: token,
      Expiration: addMilliseconds(clock.getNow(), HOUR_MS),
      RedirectUrl: `${pageBaseUrl}/${token}`,
    });
  });

  router.post('/Payment/v1/PaymentPage/Assert', (request, response) => {
    const checkout = state.checkouts.get(request.body.Token);
    if (!checkout) return sendError(response, 402, 'TOKEN_INVALID');
    const errorName = checkout.isTokenExpired ? 'TOKEN_EXPIRED' : ASSERT_ERRORS[checkout.status];
    if (errorName) return sendError(response, 402, errorName);
    response.json(describeTransaction(checkout));
  });

  addTransactionRoute('Inquire', (checkout, response) => response.json(describeTransaction(checkout)));

  addTransactionRoute('Capture', (checkout, response) => {
    if (checkout.status === 'CAPTURED') return sendError(response, 402, 'TRANSACTION_ALREADY_CAPTURED');
    if (checkout.status !== 'AUTHORIZED') return sendError(response, 402, 'TRANSACTION_IN_WRONG_STATE');
    checkout.status = 'CAPTURED';
    response.json({ CaptureId: `${checkout.transactionId}_c`, Status: 'CAPTURED', Date: clock.getNow() });
  });

  addTransactionRoute('Cancel', (checkout, response) => {
    if (checkout.status === 'CAPTURED') return sendError(response, 402, 'TRANSACTION_ALREADY_CAPTURED');
    checkout.status = 'CANCELED';
    response.json({ TransactionId: checkout.transactionId, OrderId: checkout.orderId, Date: clock.getNow() });
  });

  return router;
}
