import { randomUUID } from 'node:crypto';

import { TODAY, TOMORROW, type Pupil } from '../support/school';

import { getCode, repeatRequest, school } from './harness';

let pupil: Pupil;
beforeEach(async () => (pupil = await school.createPupil()));

function scanCode(code: string) {
  return school.manager.post('/counter/scan', { code });
}

function chargeSale(amountCents: number, key?: string) {
  return school.manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents }, key);
}

describe('the counter', () => {
  it('serves a reference typed in lower case, and shows no price', async () => {
    const reply = await scanCode((await pupil.bookDish(await school.publishDish(TODAY))).reference.toLowerCase());
    expect(reply.body).toMatchObject({
      diner: { firstName: 'Léa', className: '5C2' },
      booking: { dishName: 'Baked salmon', status: 'served' },
    });
    expect(reply.text).not.toMatch(/price|balance|free/i);
  });

  it('serves one pass once on two lanes', async () => {
    const { reference } = await pupil.bookDish(await school.publishDish(TODAY));
    const replies = await repeatRequest(2, () => scanCode(reference));
    expect(replies.filter((reply) => reply.status !== 200).map((reply) => reply.body)).toMatchObject([
      { code: 'already_served', message: 'Already served at 07:00', servedAt: '2027-01-07T06:00:00.000Z' },
    ]);
  });

  it('refuses a card without a booking', async () => {
    expect(await getCode(scanCode(pupil.cardNumber))).toBe('no_booking_today');
  });

  it("refuses another day's pass", async () => {
    expect(await getCode(scanCode((await pupil.bookDish(await school.publishDish(TOMORROW))).reference))).toBe(
      'booked_other_day',
    );
  });

  it('refuses a cancelled pass', async () => {
    const booking = await pupil.bookDish(await school.publishDish(TODAY));
    await pupil.post(`/bookings/${booking.id}/cancel`);
    expect(await getCode(scanCode(booking.reference))).toBe('already_cancelled');
  });

  it('refuses a blocked card and still serves the pass', async () => {
    const { reference } = await pupil.bookDish(await school.publishDish(TODAY));
    await pupil.post(`/cards/${pupil.cardId}/block`);
    expect(await getCode(scanCode(pupil.cardNumber))).toBe('card_blocked');
    expect((await scanCode(reference)).status).toBe(200);
  });

  it.each([
    [TODAY, undefined],
    [TOMORROW, 'booked_other_day'],
  ])('serving a missed meal by hand on %s answers with the code %s', async (date, code) => {
    const booking = await pupil.bookDish(await school.publishDish(TODAY));
    await school.setTime(date, '15:30');
    expect(await getCode(school.manager.post(`/counter/bookings/${booking.id}/serve`))).toBe(code);
  });

  it('counts a serve in the totals until it is undone', async () => {
    const booking = await pupil.bookDish(await school.publishDish(TODAY));
    const readTotals = async () => (await school.manager.get('/counter/totals')).body.dishes;
    await scanCode(booking.reference);
    expect(await readTotals()).toMatchObject([{ bookedCount: 1, servedCount: 1 }]);
    await school.manager.post(`/counter/bookings/${booking.id}/undo`);
    expect(await readTotals()).toMatchObject([{ bookedCount: 1, servedCount: 0 }]);
  });
});

describe('the till', () => {
  it('posts a cafeteria entry', async () => {
    expect((await chargeSale(150)).body).toMatchObject({
      transaction: { type: 'cafeteria', amountCents: -150 },
      balanceCents: 1850,
    });
  });

  it('never overdraws', async () => {
    await repeatRequest(5, () => chargeSale(900));
    expect(await pupil.getBalance()).toBe(200);
  });

  it('refuses a blocked card', async () => {
    await pupil.post(`/cards/${pupil.cardId}/block`);
    expect(await getCode(chargeSale(100))).toBe('card_blocked');
  });

  it('refuses a pass', async () => {
    const { reference } = await pupil.bookDish(await school.publishDish(TODAY));
    expect(await getCode(school.manager.post('/till/sales', { cardNumber: reference, amountCents: 100 }))).toBe(
      'invalid_input',
    );
  });

  it('charges a replayed request once', async () => {
    const key = randomUUID();
    await repeatRequest(3, () => chargeSale(150, key));
    expect(await pupil.getBalance()).toBe(1850);
  });

  it('voids a sale once, with an opposite entry', async () => {
    const { id } = (await chargeSale(150)).body.transaction;
    expect((await school.manager.post(`/till/sales/${id}/void`)).body.transaction).toMatchObject({
      amountCents: 150,
      reversesId: id,
    });
    expect(await getCode(school.manager.post(`/till/sales/${id}/void`))).toBe('sale_not_voidable');
  });

  it("does not void yesterday's sale", async () => {
    const { id } = (await chargeSale(150)).body.transaction;
    await school.setTime(TOMORROW, '00:00');
    expect(await getCode(school.manager.post(`/till/sales/${id}/void`))).toBe('sale_not_voidable');
  });
});

describe('a daily cap of 3 euros', () => {
  beforeEach(async () =>
    (await school.createGuardian([pupil])).patch(`/diners/${pupil.id}/preferences`, { dailyCafeteriaCapCents: 300 }),
  );

  it('holds until midnight in Luxembourg', async () => {
    await chargeSale(300);
    expect(await getCode(chargeSale(1))).toBe('daily_cap_reached');
    await school.setTime(TOMORROW, '00:00');
    expect((await chargeSale(300)).status).toBe(200);
  });

  it('does not count a voided sale', async () => {
    await school.manager.post(`/till/sales/${(await chargeSale(300)).body.transaction.id}/void`);
    expect((await chargeSale(300)).status).toBe(200);
  });

  it('neither limits nor counts lunch', async () => {
    await pupil.bookDish(await school.publishDish(TODAY));
    expect((await chargeSale(300)).body.balanceCents).toBe(1250);
  });

  it('cannot be changed by the child', async () => {
    expect(await getCode(pupil.patch(`/diners/${pupil.id}/preferences`, { dailyCafeteriaCapCents: null }))).toBe(
      'guardian_only',
    );
  });
});
