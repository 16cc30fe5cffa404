import { expect } from '@playwright/test';

import { TODAY, TOMORROW } from '../support/school';

import { getBalance, getButton, getText, holdWrites, openAs, openTab, test } from './fixtures';

test('an open screen loses its Cancel button at 08:30', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await pupil.bookDish(await school.publishDish(TODAY));
  await school.setTime(TODAY, '08:25');
  await page.clock.install();
  await openAs(page, school, pupil, '/bookings');
  await expect(getButton(page, /^Cancel/)).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(getButton(page, /^Cancel/)).toBeHidden();
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('today is 8 January at 2027-01-07T23:30Z', async ({ page, school }) => {
    await school.publishDish();
    await school.setClock('2027-01-07T23:30:00Z');

    await openAs(page, school, await school.createPupil());

    await expect(page.getByRole('button', { name: /January/ }).first()).toHaveAccessibleName(/^Friday 8 January/);
  });
});

test('a changed price is asked about again before it is charged', async ({ page, school }) => {
  const dish = await school.publishDish();
  const pupil = await school.createPupil();
  // Without pushes, the screen keeps the old price.
  await page.routeWebSocket('**/realtime', () => null);
  await openAs(page, school, pupil, `/day/${TOMORROW}`);
  await expect(getButton(page, 'Reserve for €4.50')).toBeEnabled();
  await school.publishDish(TOMORROW, { id: dish.id, priceCents: 500 });

  await getButton(page, 'Reserve for €4.50').click();

  await expect(getText(page, 'The price has changed to €5.00')).toBeVisible();
  await expect(getButton(page, 'Reserve for €5.00')).toBeEnabled();
  expect(await pupil.getBalance()).toBe(2000);
});

test('a booking whose reply is lost is confirmed, and charged once', async ({ page, school }) => {
  await school.publishDish();
  const pupil = await school.createPupil();
  await page.route(
    '**/bookings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openAs(page, school, pupil, `/day/${TOMORROW}`);

  await getButton(page, /^Reserve/).click();

  await expect(getText(page, 'Lunch is booked')).toBeVisible();
  expect(await pupil.getBalance()).toBe(1550);
});

test('a dish is changed in one step for the difference', async ({ page, school }) => {
  const [salmon] = await school.publishMenu(TOMORROW, [{}, { name: 'Pasta', priceCents: 420 }]);
  const pupil = await school.createPupil();
  await pupil.bookDish(salmon);
  await openAs(page, school, pupil, '/bookings');

  await getButton(page, 'Change dish').click();
  await page.getByRole('radio', { name: 'Pasta' }).click();
  await getButton(page, 'Change dish (€0.30 back)').click();

  await expect(getText(page, 'Lunch is booked')).toBeVisible();
  await expect(getText(page, '€15.80')).toBeVisible();
});

test('the socket reconnects by itself, and the header follows a till sale', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await openAs(page, school, pupil);
  await expect(getBalance(page)).toHaveText('€20.00');
  const nextSocket = page.waitForEvent('websocket');
  school.setOnline(false);
  school.setOnline(true);
  await nextSocket;

  await school.manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 150 });

  await expect(getBalance(page)).toHaveText('€18.50');
});

test('over a holiday, Home says when lunch is back', async ({ page, school }) => {
  await school.manager.post('/holidays', { name: 'Winter break', from: TODAY, to: '2027-01-22' });

  await openAs(page, school, await school.createPupil());

  await expect(getText(page, 'Lunch is back on Monday 25 January')).toBeVisible();
  await expect(getButton(page, 'Friday 8 January, No service, Winter break')).toBeVisible();
});

test('a slow booking does not pull the user back from another screen', async ({ page, school }) => {
  await school.publishDish();
  const releaseResponse = await holdWrites(page, '/bookings');
  await openAs(page, school, await school.createPupil());
  await getButton(page, /^Friday 8 January/).click();
  await getButton(page, /^Reserve/).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Wallet');

  releaseResponse();

  await expect(getText(page, 'Booked for Friday: Baked salmon')).toBeVisible();
  await expect(page).toHaveURL(/wallet$/);
});
