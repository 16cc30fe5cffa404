import { expect } from '@playwright/test';

import { TODAY, TOMORROW } from '../support/school';

import { getBalance, getButton, getText, openAs, openTab, test } from './fixtures';

// Check 10, "Counter serve", is in camera.spec.ts.

test('1. Booking deducts the price', async ({ page, school }) => {
  await school.publishDish();
  await openAs(page, school, await school.createPupil());

  await getButton(page, /^Friday 8 January/).click();
  await getButton(page, 'Reserve for €4.50').click();

  await expect(page.getByTestId('reference')).toHaveText(/^[A-Z2-9]{8}$/);
  await expect(getText(page, 'not collected is not refunded')).toBeVisible();
  await getButton(page, 'Done').click();
  for (const tab of ['Home', 'Bookings', 'My card', 'Profile', 'Wallet']) {
    await openTab(page, tab);
    await expect(getBalance(page)).toHaveText('€15.50');
  }
  await expect(getText(page, '−€4.50')).toBeVisible();
});

test('2. Window limit', async ({ page, school }) => {
  await school.setTime(TOMORROW, '07:00');
  await school.publishDish(TOMORROW);
  await openAs(page, school, await school.createPupil(), `/day/${TOMORROW}`);

  await getButton(page, 'Choose a date').click();
  await page.getByRole('radio', { name: 'Saturday 16 January' }).click();

  await expect(getText(page, 'Closed')).toBeVisible();
  await expect(getButton(page, 'Reserve')).toBeDisabled();
});

test('3. Cancel before the deadline', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await pupil.bookDish(await school.publishDish(TODAY));
  await school.setTime(TODAY, '08:29');
  await openAs(page, school, pupil, '/bookings');

  await getButton(page, /^Cancel/).click();
  await expect(getText(page, '€4.50 goes back')).toBeVisible();
  await getButton(page, 'Cancel booking').click();

  await expect(getBalance(page)).toHaveText('€20.00');
  await openTab(page, 'History');
  await expect(getText(page, /^Cancelled$/)).toBeVisible();
});

test('4. Cancel after the deadline', async ({ page, school }) => {
  const pupil = await school.createPupil();
  const booking = await pupil.bookDish(await school.publishDish(TODAY));
  await school.setTime(TODAY, '08:31');

  await openAs(page, school, pupil, '/bookings');

  await expect(getText(page, 'Baked salmon')).toBeVisible();
  await expect(getButton(page, /^Cancel/)).toBeHidden();
  expect((await pupil.post(`/bookings/${booking.id}/cancel`)).body.message).toBe('Cancellation deadline passed');
});

test('5. Insufficient balance', async ({ page, school }) => {
  await school.publishDish();
  const pupil = await school.createPupil({ balanceCents: 200 });

  await openAs(page, school, pupil, `/day/${TOMORROW}`);

  await expect(getText(page, 'Insufficient balance')).toBeVisible();
  await expect(getButton(page, 'Top up')).toBeEnabled();
  await expect(getButton(page, /^Reserve/)).toBeDisabled();
  expect(await pupil.listBookings()).toEqual([]);
});

test('6. Sold out', async ({ page, context, school }) => {
  await school.publishDish(TOMORROW, { capacity: 1 });
  const pages = [page, await context.newPage()];
  for (const ownPage of pages) {
    await openAs(ownPage, school, await school.createPupil(), `/day/${TOMORROW}`);
    await expect(getButton(ownPage, /^Reserve/)).toBeEnabled();
  }

  await Promise.all(pages.map((ownPage) => getButton(ownPage, /^Reserve/).click()));

  const outcomes = await Promise.all(
    pages.map((ownPage) => getText(ownPage, /^(Lunch is booked|Sold out)$/).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Lunch is booked', 'Sold out']);
});

test('7. Top-up and book', async ({ page, school }) => {
  await school.publishDish();
  school.provider.state.behavior.outcome = 'succeed';
  await openAs(page, school, await school.createPupil({ balanceCents: 0 }), `/day/${TOMORROW}`);

  await getButton(page, 'Top up').click();
  await getButton(page, 'Pay €20.00').click();
  await expect(getBalance(page)).toHaveText('€20.00');
  await getButton(page, 'Reserve for €4.50').click();
  await getButton(page, 'Done').click();

  await expect(getBalance(page)).toHaveText('€15.50');
});

test('8. Failed payment', async ({ page, school }) => {
  school.provider.state.behavior.outcome = 'fail';
  await openAs(page, school, await school.createPupil(), '/wallet');

  await getButton(page, 'Top up').click();
  await getButton(page, 'Pay €20.00').click();

  await expect(getText(page, 'Payment failed')).toBeVisible();
  await expect(getBalance(page)).toHaveText('€20.00');
  expect(school.db.getValues('SELECT status FROM payments')).toEqual(['failed']);
});

test('9. Parent books for a child', async ({ page, school }) => {
  await school.publishDish();
  const child = await school.createPupil();
  const parent = await school.createGuardian([child]);
  await openAs(page, school, parent);

  await getButton(page, /^Friday 8 January/).click();
  await getButton(page, /^Reserve/).click();

  await expect(getText(page, 'Léa Weber')).toBeVisible();
  expect(await child.listBookings()).toMatchObject([{ dinerId: child.id, bookedById: parent.id }]);
  expect(await child.getBalance()).toBe(1550);
});

test('11. History', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await school.setTime('2026-12-31', '07:00');
  const served = await pupil.bookDish(await school.publishDish('2026-12-31', { name: 'Goulash' }));
  const cancelled = await pupil.bookDish(await school.publishDish('2027-01-04', { name: 'Risotto' }));
  await pupil.bookDish(await school.publishDish('2027-01-05', { name: 'Quiche' }));
  await school.manager.post('/counter/scan', { code: served.reference });
  await pupil.post(`/bookings/${cancelled.id}/cancel`);
  await school.setTime(TODAY, '07:00');
  await openAs(page, school, pupil, '/bookings');
  const rowTexts = page.getByText(/^(Goulash|Risotto|Quiche|Served|Cancelled|Missed)$/);

  await openTab(page, 'History');
  await expect(rowTexts).toHaveText(['Quiche', 'Missed', 'Risotto', 'Cancelled', 'Goulash', 'Served']);

  await getButton(page, 'All months').click();
  await getButton(page, 'Previous year').click();
  await page.getByRole('radio', { name: 'December' }).click();
  await expect(rowTexts).toHaveText(['Goulash', 'Served']);
});

test('12. Offline', async ({ page, context, school }) => {
  await school.publishDish();
  await openAs(page, school, await school.createPupil());
  await expect(getText(page, 'from €4.50')).toBeVisible();

  await context.setOffline(true);

  await expect(getText(page, 'Offline — last updated 07:00')).toBeVisible();
  await expect(getBalance(page)).toHaveText('€20.00');
  await getButton(page, /^Friday 8 January/).click();
  await expect(getText(page, 'Baked salmon')).toBeVisible();
  await expect(getButton(page, /^Reserve/)).toBeDisabled();
});
