import { randomUUID } from 'node:crypto';

import { NEXT_WEEK, TODAY, TOMORROW, type Pupil } from '../support/school';
import { openSocket } from '../support/socketClient';

import { getCode, repeatRequest, school } from './harness';

let pupil: Pupil;
beforeEach(async () => (pupil = await school.createPupil()));

function requestBooking(dish: { id: string }, fields = {}, key?: string) {
  return pupil.post('/bookings', { dishOptionId: dish.id, ...fields }, key);
}

describe('booking', () => {
  it('charges the price and returns the new balance', async () => {
    expect((await requestBooking(await school.publishDish())).body).toMatchObject({
      booking: { date: TOMORROW, status: 'booked', priceCents: 450, deadline: '2027-01-08T07:30:00.000Z' },
      dinerId: pupil.id,
      balanceCents: 1550,
      balanceRevision: 2,
    });
  });

  it('mails the reference', async () => {
    const { reference } = await pupil.bookDish(await school.publishDish());
    expect((await school.readMail(pupil.email))[0]?.text).toContain(reference);
  });

  it('pushes the new balance', async () => {
    const dish = await school.publishDish();
    const { drainMessages } = await openSocket(school.url, pupil.token);
    await pupil.bookDish(dish);
    expect(await drainMessages()).toEqual([
      { type: 'balance', dinerId: pupil.id, balanceCents: 1550, balanceRevision: 2 },
    ]);
  });

  it.each([
    ['08:29:59.999', TODAY, undefined],
    ['08:30:00', TODAY, 'booking_closed'],
    ['00:00:00', '2027-01-14', undefined],
    ['23:59:59', '2027-01-15', 'booking_closed'],
  ])('at %s for %s answers with the code %s', async (time, date, expectedCode) => {
    const dish = await school.publishDish(date);
    await school.setTime(TODAY, time);
    expect(await getCode(requestBooking(dish))).toBe(expectedCode);
  });

  it.each([
    ['sold_out', { capacity: 0 }, {}],
    ['insufficient_balance', { priceCents: 2001 }, {}],
    ['price_changed', {}, { expectedPriceCents: 420 }],
  ])('is refused with %s and charges nothing', async (code, dish, fields) => {
    expect(await getCode(requestBooking(await school.publishDish(TOMORROW, dish), fields))).toBe(code);
    expect(await pupil.getBalance()).toBe(2000);
  });

  it('allows one live booking a day', async () => {
    const [first, second] = await school.publishMenu(TOMORROW, [{}, { name: 'Pasta' }]);
    await pupil.bookDish(first);
    expect(await getCode(requestBooking(second))).toBe('already_booked');
  });

  it('charges staff the staff price', async () => {
    const teacher = await school.createUser({ role: 'staff', balanceCents: 1000 });
    expect((await teacher.bookDish(await school.publishDish(TOMORROW, { staffPriceCents: 720 }))).priceCents).toBe(720);
  });

  it('is free only between the two dates of free meals', async () => {
    await school.manager.post(`/diners/${pupil.id}/free-meals`, { from: TODAY, to: TOMORROW });
    const bookings = [
      await pupil.bookDish(await school.publishDish(TOMORROW)),
      await pupil.bookDish(await school.publishDish(NEXT_WEEK[0])),
    ];
    expect(bookings.map((booking) => booking.priceCents)).toEqual([0, 450]);
  });
});

describe('an idempotency key', () => {
  it('gets the first answer again', async () => {
    const [dish, key] = [await school.publishDish(), randomUUID()];
    const replies = await repeatRequest(3, () => requestBooking(dish, {}, key));
    expect(new Set(replies.map((reply) => reply.text)).size).toBe(1);
    expect(await pupil.getBalance()).toBe(1550);
  });

  it('is refused with another request', async () => {
    const key = randomUUID();
    await requestBooking(await school.publishDish(TODAY), {}, key);
    expect(await getCode(requestBooking(await school.publishDish(TOMORROW), {}, key))).toBe('idempotency_key_reused');
  });
});

describe('cancelling', () => {
  it('refunds the price that was paid, not the current one', async () => {
    const dish = await school.publishDish();
    const booking = await pupil.bookDish(dish);
    await school.publishDish(TOMORROW, { id: dish.id, priceCents: 900 });
    expect((await pupil.post(`/bookings/${booking.id}/cancel`)).body).toMatchObject({
      booking: { status: 'cancelled' },
      balanceCents: 2000,
    });
  });

  it('frees the seat', async () => {
    const dish = await school.publishDish(TOMORROW, { capacity: 1 });
    await pupil.post(`/bookings/${(await pupil.bookDish(dish)).id}/cancel`);
    expect((await requestBooking(dish)).status).toBe(200);
  });

  it('refunds once', async () => {
    const booking = await pupil.bookDish(await school.publishDish());
    await repeatRequest(3, () => pupil.post(`/bookings/${booking.id}/cancel`));
    expect(await pupil.getBalance()).toBe(2000);
  });

  it('is refused at 08:30:00', async () => {
    const booking = await pupil.bookDish(await school.publishDish(TODAY));
    await school.setTime(TODAY, '08:30:00');
    expect(await getCode(pupil.post(`/bookings/${booking.id}/cancel`))).toBe('cancel_deadline_passed');
  });
});

describe('changing dish', () => {
  async function changeTo(otherDish: object) {
    const [first, second] = await school.publishMenu(TOMORROW, [{ priceCents: 1900 }, { name: 'Pasta', ...otherDish }]);
    return pupil.post(`/bookings/${(await pupil.bookDish(first)).id}/change`, { dishOptionId: second.id });
  }

  it('needs only the difference', async () => {
    expect((await changeTo({ priceCents: 2000 })).body).toMatchObject({
      booking: { dishName: 'Pasta' },
      balanceCents: 0,
    });
  });

  it.each([
    ['sold_out', { capacity: 0 }],
    ['insufficient_balance', { priceCents: 2001 }],
  ])('keeps the old booking after %s', async (code, otherDish) => {
    expect(await getCode(changeTo(otherDish))).toBe(code);
    expect(await pupil.listBookings()).toMatchObject([{ dishName: 'Baked salmon', status: 'booked' }]);
    expect(await pupil.getBalance()).toBe(100);
  });
});

it('books a week with a result per day and one mail', async () => {
  const dishes = [
    await school.publishDish(NEXT_WEEK[0]),
    await school.publishDish(NEXT_WEEK[1], { capacity: 0 }),
    await school.publishDish(NEXT_WEEK[2]),
  ];
  const { body } = await pupil.post('/bookings/week', { choices: dishes.map((dish) => ({ dishOptionId: dish.id })) });
  expect(body).toMatchObject({ results: [{ code: null }, { code: 'sold_out' }, { code: null }], balanceCents: 1100 });
  expect(await pupil.listMailSubjects()).toEqual(['Lunch is booked for Léa']);
});

describe('an uncollected meal', () => {
  it.each([
    [TODAY, '14:59:59', 'booked'],
    [TODAY, '15:00:00', 'missed'],
    [NEXT_WEEK[0], '06:00', 'missed'],
  ])('on %s at %s is %s, without a refund', async (date, time, status) => {
    await pupil.bookDish(await school.publishDish(TODAY));
    await school.setTime(date, time);
    expect(await pupil.listBookings()).toMatchObject([{ status }]);
    expect(await pupil.getBalance()).toBe(1550);
  });
});

describe('history', () => {
  it('filters by status', async () => {
    await pupil.bookDish(await school.publishDish(TODAY));
    await pupil.post(`/bookings/${(await pupil.bookDish(await school.publishDish())).id}/cancel`);
    expect((await pupil.get('/bookings?status=cancelled')).body.bookings).toMatchObject([{ date: TOMORROW }]);
  });

  it.each([
    ['/bookings', 'bookings', 'id', 1],
    ['/wallet', 'transactions', 'bookingId', 2],
  ])('%s pages rows of one instant, latest written first', async (path, field, idField, rowsPerBooking) => {
    const dish = await school.publishDish();
    const expectedIds = [];
    for (let index = 0; index < 60; index++) {
      const { id } = await pupil.bookDish(dish);
      await pupil.post(`/bookings/${id}/cancel`);
      expectedIds.unshift(...Array(rowsPerBooking).fill(id));
    }

    let page = (await pupil.get(path)).body;
    const rows = [...page[field]];
    while (page.nextCursor) {
      page = (await pupil.get(`${path}?cursor=${page.nextCursor}`)).body;
      rows.push(...page[field]);
    }

    expect(rows.flatMap((row) => row[idField] ?? [])).toEqual(expectedIds);
  });
});
