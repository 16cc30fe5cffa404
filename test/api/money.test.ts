import { NEXT_WEEK, TODAY, TOMORROW, type Pupil } from '../support/school';

import { getCode, repeatRequest, school } from './harness';

let pupil: Pupil;
beforeEach(async () => (pupil = await school.createPupil()));

function adjustBalance(kind: string, amountCents: number, reason = 'Office') {
  return school.manager.post(`/diners/${pupil.id}/adjustments`, { kind, amountCents, reason });
}

describe('adjustments', () => {
  it("show in the family's wallet with kind and reason", async () => {
    await adjustBalance('cash', 500, 'Envelope');
    expect((await pupil.get('/wallet')).body.transactions[0]).toMatchObject({
      kind: 'cash',
      reason: 'Envelope',
      amountCents: 500,
    });
  });

  it.each([
    ['cash', -100],

    ['correction', 0],
  ])('refuse %s of %i cents', async (kind, amountCents) => {
    expect(await getCode(adjustBalance(kind, amountCents))).toBe('invalid_input');
  });

  it.each([500, -500])('debit a payout of %i cents', async (amountCents) => {
    expect((await adjustBalance('payout', amountCents)).body.balanceCents).toBe(1500);
  });

  it('pay out no more than the balance', async () => {
    expect(await getCode(adjustBalance('payout', -2001))).toBe('insufficient_balance');
  });

  it('take what is there for a chargeback and record the shortfall', async () => {
    expect((await adjustBalance('chargeback', -5000)).body).toMatchObject({
      transaction: { amountCents: -2000, shortfallCents: 3000 },
      balanceCents: 0,
    });
  });
});

it('transfers only between pupils who share a guardian', async () => {
  const other = await school.createPupil();
  const requestTransfer = () =>
    school.manager.post(`/diners/${pupil.id}/transfers`, { toDinerId: other.id, amountCents: 500, reason: 'Asked' });
  expect(await getCode(requestTransfer())).toBe('not_siblings');
  await school.createGuardian([pupil, other]);
  await requestTransfer();
  expect([await pupil.getBalance(), await other.getBalance()]).toEqual([1500, 2500]);
});

it("logs a manager's actions on money, links, cards and prices", async () => {
  await adjustBalance('cash', 500);
  await school.manager.post(`/diners/${pupil.id}/link-codes`);
  await school.publishDish(TOMORROW, { id: (await school.publishDish()).id, priceCents: 500 });
  expect((await school.manager.get('/office/activity')).body.activities).toMatchObject([
    { action: 'priceSet', actorName: 'Claudine Thill', details: { previousCents: 450, amountCents: 500 } },
    { action: 'menuPublished' },
    { action: 'linkCodeIssued' },
    { action: 'cash', personName: 'Léa Weber' },
    { action: 'cardLinked' },
  ]);
});

describe('with a top-up, two bookings and a sale on Friday', () => {
  beforeEach(async () => {
    await school.setTime(TOMORROW, '00:00');
    school.provider.state.behavior.outcome = 'succeed';
    await fetch((await pupil.post('/topups', { amountCents: 1000, method: 'card' })).body.checkoutUrl);
    await pupil.bookDish(await school.publishDish(TOMORROW));
    await pupil.bookDish(await school.publishDish(NEXT_WEEK[0], { priceCents: 400 }));
    await school.manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 150 });
    await school.setTime(NEXT_WEEK[1], '09:00');
    await adjustBalance('cash', 9900);
  });

  it("Friday's report adds up and leaves out later entries", async () => {
    const report = (await school.manager.get(`/reports/summary?from=${TOMORROW}&to=${TOMORROW}`)).body;
    expect(report).toMatchObject({
      openingCents: 2000,
      closingCents: 2000,
      prepaidMealCents: 400,
      meals: [{ date: TOMORROW, bookedCount: 1, servedCount: 0, missedCount: 1 }],
    });
    expect(report.movements.filter((movement: any) => movement.entryCount > 0)).toMatchObject([
      { kind: 'topup', amountCents: 1000 },
      { kind: 'booking', amountCents: -850 },
      { kind: 'cafeteria', amountCents: -150 },
    ]);
  });

  it("the top-up is listed by the provider's reference", async () => {
    const [checkout] = school.provider.state.checkouts.values();
    expect((await school.manager.get(`/reports/topups?from=${TODAY}&to=${TOMORROW}`)).body.topUps).toMatchObject([
      { providerRef: checkout?.transactionId, amountCents: 1000 },
    ]);
  });

  it('the wallet sums the month', async () => {
    expect((await pupil.get('/wallet')).body.monthTotals).toEqual({
      topUpCents: 1000,
      mealCents: 850,
      cafeteriaCents: 150,
    });
  });
});

describe('the ledger export', () => {
  async function exportLedger() {
    return (await school.manager.get(`/reports/ledger.csv?from=${TODAY}&to=${TODAY}`)).text;
  }

  it('keeps formulas as text and amounts as numbers', async () => {
    await school.manager.patch(`/people/${pupil.id}`, { lastName: '=1+1' });
    await adjustBalance('correction', -450, '@SUM(A1);=2');
    expect(await exportLedger()).toContain(`'=1+1,Léa,5C2,S1,correction,-4.50,,"'@SUM(A1);=2"`);
  });

  it('uses a byte order mark, semicolons and decimal commas in French', async () => {
    await school.manager.patch('/me', { language: 'fr' });
    await adjustBalance('correction', -450);
    expect(await exportLedger()).toMatch(/^\uFEFFDate;Heure;[^]*;"?-4,50"?;/);
  });

  it('has a row for every entry across its chunks', async () => {
    await repeatRequest(300, () => adjustBalance('cash', 1));
    expect((await exportLedger()).trim().split('\r\n')).toHaveLength(302);
  });
});
