import { randomUUID } from 'node:crypto';

import { TODAY, TOMORROW, type Pupil } from '../support/school';

import { getCode, repeatRequest, school } from './harness';

let pupil: Pupil;
beforeEach(async () => (pupil = await school.createPupil({ balanceCents: 0 })));

/** Starts a top-up of 20 euros and puts the provider's record into the given state, without telling the server. */
async function startTopUp(providerState = {}, method = 'card') {
  const { paymentId } = (await pupil.post('/topups', { amountCents: 2000, method })).body;
  const checkout = Object.assign([...school.provider.state.checkouts.values()].at(-1)!, providerState);
  return { checkout, readPayment: async () => (await pupil.get(`/payments/${paymentId}`)).body };
}

it.each([500, 1200, 20500, 1000.5])('refuses an amount of %s cents', async (amountCents) => {
  expect(await getCode(pupil.post('/topups', { amountCents, method: 'card' }))).toBe('invalid_input');
});

it('opens one checkout for requests that share a key', async () => {
  const key = randomUUID();
  const replies = await repeatRequest(3, () => pupil.post('/topups', { amountCents: 2000, method: 'card' }, key));
  expect(new Set(replies.map((reply) => reply.body.paymentId)).size).toBe(1);
  expect(school.provider.state.checkouts.size).toBe(1);
});

it.each([
  ['an authorised card', { status: 'AUTHORIZED' }, 'succeeded', 2000, 'CAPTURED'],
  ['an unpaid checkout', {}, 'pending', 0, 'NOT_STARTED'],
  ['a declined card', { status: 'DECLINED' }, 'failed', 0, 'DECLINED'],
  ['a card without liability shift', { status: 'AUTHORIZED', hasLiabilityShift: false }, 'failed', 0, 'CANCELED'],
  [
    'Wero, which never has a liability shift',
    { status: 'AUTHORIZED', method: 'WERO', hasLiabilityShift: false },
    'succeeded',
    2000,
    'CAPTURED',
  ],
  [
    'another amount',
    { status: 'AUTHORIZED', amount: { Value: '200', CurrencyCode: 'EUR' } },
    'pending',
    0,
    'AUTHORIZED',
  ],
  [
    'another currency',
    { status: 'CAPTURED', amount: { Value: '2000', CurrencyCode: 'CHF' } },
    'pending',
    0,
    'CAPTURED',
  ],
  ['another order', { status: 'CAPTURED', orderId: 'other' }, 'pending', 0, 'CAPTURED'],
  [
    'a paid checkout whose token has expired',
    { status: 'CAPTURED', isTokenExpired: true },
    'succeeded',
    2000,
    'CAPTURED',
  ],
])('settles a notification about %s', async (_description, providerState, status, balanceCents, providerStatus) => {
  const { checkout, readPayment } = await startTopUp(providerState);
  await fetch(checkout.notifyUrl);
  expect(await readPayment()).toMatchObject({ status, balanceCents });
  expect(checkout.status).toBe(providerStatus);
});

it("credits once when notifications repeat and race the browser's return", async () => {
  const { checkout } = await startTopUp({ status: 'AUTHORIZED' });
  await repeatRequest(8, (index) => fetch(index % 2 === 0 ? checkout.notifyUrl : checkout.returnUrl));
  expect(await pupil.getBalance()).toBe(2000);
});

it('credits a payment whose notification was lost after 31 minutes', async () => {
  const { readPayment } = await startTopUp({ status: 'AUTHORIZED' });
  await school.setTime(TODAY, '07:31');
  expect(await readPayment()).toMatchObject({ status: 'succeeded', balanceCents: 2000 });
});

it.each([
  ['07:29:59', 'pending'],
  ['07:30:00', 'expired'],
])('an unpaid top-up of 07:00 is, at %s, %s', async (time, status) => {
  const { readPayment } = await startTopUp();
  await school.setTime(TODAY, time);
  expect((await readPayment()).status).toBe(status);
});

it.each([
  ['CAPTURED', 'succeeded', 2000, 'CAPTURED'],
  ['AUTHORIZED', 'expired', 0, 'CANCELED'],
] as const)(
  'money that is %s after our expiry ends as %s',
  async (lateStatus, status, balanceCents, providerStatus) => {
    const { checkout, readPayment } = await startTopUp();
    await school.setTime(TODAY, '07:31');
    checkout.status = lateStatus;
    await school.setTime(TODAY, '09:01');
    expect(await readPayment()).toMatchObject({ status, balanceCents });
    expect(checkout.status).toBe(providerStatus);
  },
);

it('never lets a failure notice undo a success', async () => {
  const { checkout, readPayment } = await startTopUp({ status: 'AUTHORIZED' });
  await fetch(checkout.notifyUrl);
  checkout.status = 'DECLINED';
  await fetch(checkout.notifyUrl);
  expect(await readPayment()).toMatchObject({ status: 'succeeded', balanceCents: 2000 });
});

it("does not pass the app's polling on to the provider", async () => {
  const { readPayment } = await startTopUp();
  const interceptor = jest.fn((_request, _response, next) => next());
  school.provider.setInterceptor(interceptor);
  await repeatRequest(5, readPayment);
  expect(interceptor).not.toHaveBeenCalled();
});

it('shows a mismatched payment in the Office until it is dealt with', async () => {
  const { checkout } = await startTopUp({ status: 'CAPTURED', orderId: 'other' });
  await fetch(checkout.notifyUrl);
  const [problem] = (await school.manager.get('/office')).body.paymentProblems;
  expect(problem).toMatchObject({ problem: 'mismatch', dinerName: 'Léa Weber' });
  await school.manager.post(`/office/payments/${problem.id}/dismiss`);
  expect((await school.manager.get('/office')).body.paymentProblems).toEqual([]);
});

it('stops offering a method that the terminal lacks', async () => {
  school.provider.state.terminalMethods = ['VISA', 'WERO'];
  await school.setTime(TOMORROW, '08:00');
  expect((await pupil.get('/wallet')).body.paymentMethods).toEqual(['card']);
  expect(await getCode(pupil.post('/topups', { amountCents: 2000, method: 'payconiq' }))).toBe('method_unavailable');
});

it("hides one guardian's payment details from the other", async () => {
  const [payer, otherGuardian] = [await school.createGuardian([pupil]), await school.createGuardian([pupil])];
  school.provider.state.behavior.outcome = 'succeed';
  await fetch(
    (await payer.post('/topups', { dinerId: pupil.id, amountCents: 1000, method: 'payconiq' })).body.checkoutUrl,
  );
  expect((await otherGuardian.get(`/wallet?dinerId=${pupil.id}`)).body.transactions).toMatchObject([
    { amountCents: 1000, method: null, paymentId: null },
  ]);
});

it('does not credit a payment that a manager has taken over, and reports it instead', async () => {
  const { checkout } = await startTopUp({ status: 'CAPTURED' });
  school.provider.setInterceptor((_request, response) => response.sendStatus(500));
  await fetch(checkout.notifyUrl);
  await school.manager.post(`/office/payments/${school.db.getValue('SELECT id FROM payments')}/dismiss`);
  school.provider.setInterceptor(null);

  await fetch(checkout.returnUrl);

  expect(await pupil.getBalance()).toBe(0);
  expect((await school.manager.get('/office')).body.paymentProblems).toMatchObject([{ problem: 'paidAfterDismissal' }]);
});

it('shows a failing job in the Office until it succeeds', async () => {
  school.provider.setInterceptor((_request, response) => response.sendStatus(500));
  await school.setTime(TODAY, '08:00');
  expect((await school.manager.get('/office')).body.failingJobs).toEqual(['paymentMethods']);
  school.provider.setInterceptor(null);
  await school.setTime(TODAY, '08:10');
  expect((await school.manager.get('/office')).body.failingJobs).toEqual([]);
});
