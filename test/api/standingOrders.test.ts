import { NEXT_WEEK, TODAY, TOMORROW, type Pupil, type User } from '../support/school';

import { school } from './harness';

let child: Pupil;
let parent: User;
beforeEach(async () => {
  child = await school.createPupil();
  parent = await school.createGuardian([child]);
});

function setOrder(standingWeekdays = [1, 2, 3, 4, 5], otherFields = {}) {
  return parent.patch(`/diners/${child.id}/preferences`, { standingWeekdays, ...otherFields });
}

async function readPreferences() {
  return (await child.get(`/diners/${child.id}/preferences`)).body.preferences;
}

it('books only the chosen weekdays, each as it becomes bookable', async () => {
  for (const date of NEXT_WEEK) await school.publishDish(date);
  await setOrder([1, 5]);
  expect(await child.listBookings()).toMatchObject([
    { date: NEXT_WEEK[0], bookedById: parent.id, source: 'standingOrder' },
  ]);
  await school.setTime(TOMORROW, '00:00');
  expect(await child.listBookings()).toMatchObject([{ date: NEXT_WEEK[4] }, { date: NEXT_WEEK[0] }]);
});

it('takes the first dish that has seats and matches no allergy', async () => {
  await school.publishMenu(TOMORROW, [
    { name: 'Full', allergens: [], capacity: 0 },
    {},
    { name: 'Dal', allergens: [] },
    { name: 'Rice', allergens: [] },
  ]);
  await setOrder([5], { allergens: ['fish'] });
  expect(await child.listBookings()).toMatchObject([{ dishName: 'Dal' }]);
});

it('never rebooks a cancelled day', async () => {
  await school.publishDish();
  await setOrder();
  await child.post(`/bookings/${(await child.listBookings())[0].id}/cancel`);
  await setOrder();
  await school.setTime(TODAY, '09:00');
  expect(await child.listBookings()).toMatchObject([{ status: 'cancelled' }]);
});

describe('when it cannot book', () => {
  beforeEach(async () => {
    await school.publishDish(TOMORROW, { priceCents: 2500 });
    await setOrder();
  });

  it('says why once', async () => {
    for (const time of ['09:00', '10:00']) await school.setTime(TODAY, time);
    expect(await school.readMail(parent.email)).toMatchObject([
      { text: expect.stringContaining('Friday 8 January · Insufficient balance') },
    ]);
  });

  it.each([
    ['08:29', 1],
    ['08:30', 0],
  ])('and money has arrived by %s on the day, it makes %i booking(s)', async (time, bookingCount) => {
    await school.manager.post(`/diners/${child.id}/adjustments`, { amountCents: 1000, kind: 'cash', reason: 'Cash' });
    await school.setTime(TOMORROW, time);
    expect(await child.listBookings()).toHaveLength(bookingCount);
  });
});

it('skips a class trip without a mail', async () => {
  await school.publishDish();
  await school.manager.post(`/menus/${TOMORROW}/close`, { className: '5C2', reason: 'Trip' });
  await setOrder();
  expect([await child.listBookings(), await parent.listMailSubjects()]).toEqual([[], []]);
});

describe('after two booked days', () => {
  beforeEach(async () => {
    for (const date of [TODAY, TOMORROW]) await school.publishDish(date);
    await setOrder();
  });

  it('pauses with a mail if both were missed, until it is resumed', async () => {
    await school.setTime(TOMORROW, '15:00');
    await school.publishDish(NEXT_WEEK[0]);
    await school.setTime(TOMORROW, '16:00');
    expect(await child.listBookings()).toHaveLength(2);
    expect(await parent.listMailSubjects()).toContain('The standing order for Léa is paused');
    await setOrder();
    expect(await child.listBookings()).toHaveLength(3);
  });

  it('goes on if one was served', async () => {
    await school.manager.post('/counter/scan', { code: child.cardNumber });
    await school.setTime(TOMORROW, '15:00');
    expect((await readPreferences()).standingOrderPaused).toBe(false);
  });
});

it('ends when the guardian who set it is unlinked', async () => {
  await setOrder();
  await parent.delete(`/children/${child.id}`);
  expect((await readPreferences()).standingWeekdays).toEqual([]);
});

it('stays when another guardian is unlinked', async () => {
  await setOrder([2]);
  await (await school.createGuardian([child])).delete(`/children/${child.id}`);
  expect((await readPreferences()).standingWeekdays).toEqual([2]);
});

it('ends when the pupil leaves', async () => {
  await setOrder();
  await school.manager.patch(`/people/${child.id}`, { hasLeft: true });
  expect((await readPreferences()).standingWeekdays).toEqual([]);
});
