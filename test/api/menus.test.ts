import { DEFAULT_DISH, NEXT_WEEK, TODAY, TOMORROW, type Pupil } from '../support/school';

import { getCode, school } from './harness';

const JANUARY = '/menus?from=2027-01-01&to=2027-01-31';

let pupil: Pupil;
beforeEach(async () => (pupil = await school.createPupil()));

function saveDay(fields: object, date = TOMORROW) {
  return school.manager.put(`/menus/${date}`, {
    published: true,
    serviceOpen: true,
    options: [DEFAULT_DISH],
    ...fields,
  });
}

describe('editing', () => {
  it('hides a draft from diners and refuses to book it', async () => {
    const [dish] = (await saveDay({ published: false })).body.day.options;
    expect((await pupil.get(JANUARY)).body.days).toEqual([]);
    expect(await getCode(pupil.post('/bookings', { dishOptionId: dish.id }))).toBe('booking_closed');
  });

  it('shows each change and each booking in the very next read', async () => {
    const dish = await school.publishDish();
    const readDish = async () => (await pupil.get(JANUARY)).body.days[0].options[0];
    expect(await readDish()).toMatchObject({ bookedCount: 0, priceCents: 450 });
    await pupil.bookDish(dish);
    expect(await readDish()).toMatchObject({ bookedCount: 1 });
    await school.publishDish(TOMORROW, { id: dish.id, priceCents: 500 });
    expect(await readDish()).toMatchObject({ priceCents: 500 });
  });

  it.each([
    [null, 'allergens_undeclared'],
    [undefined, 'allergens_undeclared'],
    [[], undefined],
  ])('publishing with allergens %j answers with the code %s', async (allergens, code) => {
    expect(await getCode(saveDay({ options: [{ ...DEFAULT_DISH, allergens }] }))).toBe(code);
  });

  it('refuses a stale revision', async () => {
    await saveDay({ revision: 0 });
    expect(await getCode(saveDay({ revision: 0 }))).toBe('menu_changed');
  });

  it.each([
    ['deleting the dish', () => ({ options: [] })],
    ['a capacity below the booked count', (dish: object) => ({ options: [{ ...dish, capacity: 0 }] })],
    ['unpublishing', (dish: object) => ({ options: [dish], published: false })],
    ['closing the service', (dish: object) => ({ options: [dish], serviceOpen: false })],
  ])('refuses %s on a booked day', async (_description, buildEdit) => {
    const dish = await school.publishDish();
    await pupil.bookDish(dish);
    expect(await getCode(saveDay(buildEdit(dish)))).toBe('has_bookings');
  });

  it("keeps a deleted dish's name in the history of a cancelled booking", async () => {
    await pupil.post(`/bookings/${(await pupil.bookDish(await school.publishDish())).id}/cancel`);
    expect((await saveDay({ options: [] })).body.day.options).toEqual([]);
    expect(await pupil.listBookings()).toMatchObject([{ dishName: 'Baked salmon' }]);
  });

  it.each([
    [{ name: 'Cod' }, 1],
    [{ allergens: ['fish', 'milk'] }, 1],
    [{ capacity: 60 }, 0],
  ])('changing a booked dish with %j mails its diner %i time(s)', async (change, mailCount) => {
    const dish = await school.publishDish();
    await pupil.bookDish(dish);
    await saveDay({ options: [{ ...dish, ...change }] });
    expect((await pupil.listMailSubjects()).filter((subject) => subject.includes('has changed'))).toHaveLength(
      mailCount,
    );
  });
});

describe('planning', () => {
  it('copies a week as drafts, around filled days and holidays', async () => {
    for (const date of ['2027-01-04', '2027-01-05', '2027-01-06', NEXT_WEEK[1]]) await school.publishDish(date);
    await school.manager.post('/holidays', { name: 'Training', from: NEXT_WEEK[2], to: NEXT_WEEK[2] });
    const { body } = await school.manager.post('/menus/copy', {
      sourceDate: '2027-01-04',
      targetDate: NEXT_WEEK[0],
      dayCount: 7,
    });
    expect(body).toEqual({ copiedDates: [NEXT_WEEK[0]], skippedDates: [NEXT_WEEK[1], NEXT_WEEK[2]] });
  });

  it('publishes no day of a range in which one lacks its allergens', async () => {
    await saveDay({ published: false }, NEXT_WEEK[0]);
    await saveDay({ published: false, options: [{ ...DEFAULT_DISH, allergens: null }] }, NEXT_WEEK[1]);
    expect((await school.manager.post('/menus/publish', { from: NEXT_WEEK[0], to: NEXT_WEEK[4] })).body).toMatchObject({
      code: 'allergens_undeclared',
      dates: [NEXT_WEEK[1]],
    });
    expect((await pupil.get(JANUARY)).body.days).toEqual([]);
  });

  it('refuses bookings on a holiday until it is removed', async () => {
    const dish = await school.publishDish();
    const { holiday } = (await school.manager.post('/holidays', { name: 'Snow', from: TODAY, to: TOMORROW })).body;
    expect(await getCode(pupil.post('/bookings', { dishOptionId: dish.id }))).toBe('booking_closed');
    await school.manager.delete(`/holidays/${holiday.id}`);
    expect((await pupil.bookDish(dish)).status).toBe('booked');
  });
});

describe('close and refund', () => {
  function closeService(scope = {}) {
    return school.manager.post(`/menus/${TODAY}/close`, { reason: 'Power cut', ...scope });
  }

  it('refunds unserved meals after the deadline and mails the reason', async () => {
    const [dish, servedPupil] = [await school.publishDish(TODAY), await school.createPupil()];
    for (const diner of [pupil, servedPupil]) await diner.bookDish(dish);
    await school.manager.post('/counter/scan', { code: servedPupil.cardNumber });
    await school.setTime(TODAY, '16:00');

    expect((await closeService()).body).toEqual({ refundedCount: 1, refundedCents: 450 });
    expect([await pupil.getBalance(), await servedPupil.getBalance()]).toEqual([2000, 1550]);
    expect((await school.readMail(pupil.email)).at(-1)?.text).toContain('Power cut');
  });

  it('closes one dish and leaves the other open', async () => {
    const [closedDish, openDish] = await school.publishMenu(TODAY, [{}, { name: 'Pasta' }]);
    await pupil.bookDish(closedDish);
    await closeService({ dishOptionId: closedDish.id });
    expect(await getCode(pupil.post('/bookings', { dishOptionId: closedDish.id }))).toBe('booking_closed');
    expect((await pupil.bookDish(openDish)).status).toBe('booked');
  });

  it('closes one class however its pupils spelled it', async () => {
    const dish = await school.publishDish(TODAY);
    for (const diner of [
      pupil,
      await school.createPupil({ className: '5 c2' }),
      await school.createPupil({ className: '7C1' }),
    ])
      await diner.bookDish(dish);
    expect((await closeService({ className: '5C2' })).body.refundedCount).toBe(2);
    expect(await getCode(pupil.post('/bookings', { dishOptionId: dish.id }))).toBe('booking_closed');
  });
});
