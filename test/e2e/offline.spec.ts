import { expect, type Page } from '@playwright/test';

import { TODAY, TOMORROW } from '../support/school';

import { getBalance, getButton, getText, openAs, openTab, test } from './fixtures';

function waitUntilCached(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => sessionStorage.getItem('forschett.cache'))).toContain(text);
}

test("after a reload without the API, each child's pass for the new day comes from yesterday's cache", async ({
  page,
  school,
}) => {
  const children = [await school.createPupil(), await school.createPupil({ firstName: 'Tom' })];
  await children[0]!.bookDish(await school.publishDish(TODAY));
  const dish = await school.publishDish(TOMORROW);
  const bookings = await Promise.all(children.map((child) => child.bookDish(dish)));
  await openAs(page, school, await school.createGuardian(children));
  await waitUntilCached(page, bookings[1].reference);

  school.setOnline(false);
  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();
  await getButton(page, /^Today's pass/).click();

  await expect(getText(page, 'Offline — last updated 07:00 (Thu 7 Jan)')).toBeVisible();
  await expect(getText(page, bookings[0].reference)).toBeVisible();
  await getButton(page, /^Léa, switch/).click();
  await page.getByRole('radio', { name: 'Tom' }).click();
  await expect(getText(page, bookings[1].reference)).toBeVisible();
  await expect(getBalance(page)).toHaveText('€15.50');
});

test('cancelling and topping up are disabled offline, and return with the server', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await pupil.bookDish(await school.publishDish());
  await openAs(page, school, pupil);
  await waitUntilCached(page, 'Opening balance');

  school.setOnline(false);
  await expect(getButton(page, 'Top up')).toBeDisabled();
  await openTab(page, 'Bookings');
  await expect(getButton(page, /^Cancel/)).toBeDisabled();

  school.setOnline(true);
  await expect(getButton(page, /^Cancel/)).toBeEnabled();
});

test('a write that fails is not sent again when the connection returns', async ({ page, school }) => {
  await school.publishDish();
  const pupil = await school.createPupil();
  await page.route('**/bookings', (route) => route.abort(), { times: 2 });
  await openAs(page, school, pupil, `/day/${TOMORROW}`);

  await getButton(page, /^Reserve/).click();
  await expect(getText(page, 'this is not confirmed')).toBeVisible();
  await expect(getButton(page, /^Reserve/)).toBeEnabled();

  expect(await pupil.listBookings()).toEqual([]);
});

test('a server that takes 15 seconds counts as offline and signs nobody out', async ({ page, school }) => {
  await page.clock.install();
  await openAs(page, school, await school.createPupil());
  await waitUntilCached(page, 'Weber');
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    () => null,
  );

  await page.reload();
  await expect(getBalance(page)).toHaveText('€20.00');
  await page.clock.fastForward(15_000);

  await expect(getText(page, 'Offline — last updated')).toBeVisible();
  await expect(getBalance(page)).toHaveText('€20.00');
});

test("today's kitchen list is readable offline without having been opened", async ({ page, school }) => {
  await (await school.createPupil()).bookDish(await school.publishDish(TODAY));
  await openAs(page, school, school.manager, '/menus');
  await waitUntilCached(page, 'Weber');

  school.setOnline(false);
  await getButton(page, 'Kitchen list').click();
  await page.reload();

  await expect(getText(page, 'Léa Weber · 5C2')).toBeVisible();
});
