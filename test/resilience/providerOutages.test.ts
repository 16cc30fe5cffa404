import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import { createMailbox, type Mailbox } from '../../dev/mailbox';
import { requireOk } from '../support/apiClient';
import { waitUntil } from '../support/processes';
import { IS_FULL_SIZE } from '../support/proofSize';
import { startSchool, TODAY, TOMORROW, type Pupil, type School } from '../support/school';

import { expectCanteenToWork } from './support/canteenVisit';
import { getPaymentStatus, listCreditedCents, payTopUp, sendNotification } from './support/topUps';

const TOP_UP = { amountCents: 2000, method: 'card' };

const resetConnection: RequestHandler = (request) => request.socket.resetAndDestroy();

const FAULTS: Record<string, RequestHandler> = {
  'resets connections': resetConnection,
  'answers 503 in HTML': (_request, response) => response.status(503).send('<h1>Maintenance</h1>'),
  'answers 200 in HTML': (_request, response) => response.send('<h1>Welcome</h1>'),
  'answers 200 with an empty object': (_request, response) => response.json({}),
  'answers truncated JSON': (_request, response) => response.type('json').send('{"Transaction":{"Status":"CAPTURED"'),
  'answers an unknown ErrorName': (_request, response) => response.status(402).json({ ErrorName: 'UNDOCUMENTED' }),
  'refuses our credentials': (_request, response) => response.status(401).json({ ErrorName: 'AUTHENTICATION_FAILED' }),
};

const CHECKOUT_FAULTS: Record<string, RequestHandler> = {
  ...FAULTS,
  // Lasts until the adapter's real timeout.
  ...(IS_FULL_SIZE && { 'never answers': () => null }),
};

let mailbox: Mailbox;
let school: School;
let payer: Pupil;

beforeEach(async () => {
  mailbox = createMailbox();
  school = await startSchool({ mailbox });
  payer = await school.createPupil();
});
afterEach(() => school.stop());

async function listPaymentProblems() {
  return (await requireOk(school.manager.get('/office'))).paymentProblems;
}

test.each(Object.entries(CHECKOUT_FAULTS))(
  'a top-up is refused while the provider %s, and its retry succeeds afterwards',
  async (_name, fault) => {
    const key = randomUUID();
    school.provider.setInterceptor(fault);
    expect(await payer.post('/topups', TOP_UP, key)).toMatchObject({
      status: 424,
      body: { code: 'payment_unavailable' },
    });

    school.provider.setInterceptor(null);
    const { paymentId } = await requireOk(payer.post('/topups', TOP_UP, key));

    expect(school.db.getValues('SELECT id FROM payments')).toEqual([paymentId]);
  },
);

describe.each(Object.entries(FAULTS))('when the provider %s', (_name, fault) => {
  test('a paid top-up shows in the Office, and is credited once afterwards', async () => {
    const { paymentId, checkout } = await payTopUp(school.provider, payer);
    school.provider.setInterceptor(fault);
    await sendNotification(school.url, checkout);
    await school.setTime(TODAY, '07:05:00');
    await expectCanteenToWork(school);
    expect(await getPaymentStatus(payer, paymentId)).toBe('pending');
    expect(await listPaymentProblems()).toMatchObject([{ id: paymentId, problem: 'unconfirmed' }]);

    school.provider.setInterceptor(null);
    await school.setTime(TODAY, '07:10:00');

    expect(await listCreditedCents(payer)).toEqual([2000]);
    expect(await listPaymentProblems()).toEqual([]);
  });

  test.each(['AUTHORIZED', 'CAPTURED'] as const)(
    'a capture left %s is credited only once confirmed',
    async (status) => {
      const { checkout } = await payTopUp(school.provider, payer);
      school.provider.setInterceptor((request, response, next) => {
        if (!request.path.endsWith('Capture')) return next();
        checkout.status = status;
        fault(request, response, next);
      });
      await sendNotification(school.url, checkout);
      expect(await listCreditedCents(payer)).toEqual([]);

      school.provider.setInterceptor(null);
      await school.setTime(TODAY, '07:05:00');

      expect(checkout.status).toBe('CAPTURED');
      expect(await listCreditedCents(payer)).toEqual([2000]);
    },
  );
});

test.each([
  ['amount', { amount: { Value: '20000', CurrencyCode: 'EUR' } }],
  ['currency', { amount: { Value: '2000', CurrencyCode: 'CHF' } }],
  ['order id', { orderId: 'another-order' }],
])('an answer with another %s is neither captured nor credited, and shows in the Office', async (_field, changes) => {
  const { paymentId, checkout } = await payTopUp(school.provider, payer);
  Object.assign(checkout, changes);

  await sendNotification(school.url, checkout);

  expect(checkout.status).toBe('AUTHORIZED');
  expect(await listCreditedCents(payer)).toEqual([]);
  expect(await listPaymentProblems()).toMatchObject([{ id: paymentId, problem: 'mismatch' }]);
});

test('the canteen and its mail work while the sweep waits for a slow provider', async () => {
  const { paymentId } = await payTopUp(school.provider, payer);
  const stalledCalls: { path: string; resume: () => void }[] = [];
  school.provider.setInterceptor(({ path }, _response, next) => stalledCalls.push({ path, resume: next }));
  school.clock.holdAt(`${TODAY}T07:31:00+01:00`);
  school.app.startJobs();
  await waitUntil(() => stalledCalls.some((call) => call.path.endsWith('Assert')));

  const pupil = await expectCanteenToWork(school);
  await waitUntil(() => mailbox.listMail(pupil.email).length > 0);
  expect(await getPaymentStatus(payer, paymentId)).toBe('pending');

  school.provider.setInterceptor(null);
  for (const call of stalledCalls) call.resume();
  await waitUntil(async () => (await getPaymentStatus(payer, paymentId)) !== 'pending');
  expect(await listCreditedCents(payer)).toEqual([2000]);
});

describe("after an outage that outlasts a payment's 30 minutes", () => {
  async function payDuringOutage(method: string) {
    const topUp = await payTopUp(school.provider, payer, method);
    school.provider.setInterceptor(resetConnection);
    for (const time of ['07:31:00', '12:00:00', '23:00:00']) await school.setTime(TODAY, time);
    expect(await getPaymentStatus(payer, topUp.paymentId)).toBe('expired');
    school.provider.setInterceptor(null);
    await school.setTime(TOMORROW, '07:00:00');
    return topUp.checkout;
  }

  test('captured money is credited once', async () => {
    await payDuringOutage('payconiq');

    expect(await listCreditedCents(payer)).toEqual([2000]);
    expect(await listPaymentProblems()).toEqual([]);
  });

  test('a card authorisation is released', async () => {
    const checkout = await payDuringOutage('card');

    expect(checkout.status).toBe('CANCELED');
    expect(await listCreditedCents(payer)).toEqual([]);
    expect(await listPaymentProblems()).toEqual([]);
  });
});
