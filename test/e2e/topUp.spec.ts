import { expect } from '@playwright/test';

import { TODAY } from '../support/school';

import { getBalance, getButton, getText, openAs, test } from './fixtures';

test.beforeEach(async ({ page, school }) => {
  await openAs(page, school, await school.createPupil(), '/wallet');
  await getButton(page, 'Top up').click();
  await expect(getButton(page, 'Pay €20.00')).toBeEnabled();
});

test('three taps on a slow link start one payment', async ({ page, school }) => {
  school.provider.setInterceptor((_request, _response, next) => setTimeout(next, 500));

  await getButton(page, 'Pay €20.00').click({ clickCount: 3 });

  await expect(getText(page, '€20.00 by card is pending')).toBeVisible();
  expect(school.provider.state.checkouts.size).toBe(1);
});

test('a pending top-up still shows after a restart, until it expires', async ({ page, school }) => {
  await page.getByRole('radio', { name: 'Payconiq' }).click();
  await getButton(page, '5 euros more').click();
  await getButton(page, 'Pay €25.00').click();
  await expect(getText(page, 'is pending')).toBeVisible();

  await page.reload();
  await expect(getText(page, '€25.00 by Payconiq is pending')).toBeVisible();

  await school.setTime(TODAY, '07:31');
  await expect(getText(page, 'Payment expired')).toBeVisible();
});

test('a blocked pop-up is offered as a button', async ({ page, school }) => {
  school.provider.state.behavior.outcome = 'succeed';
  await page.evaluate(() => {
    const openWindow = window.open;
    window.open = () => {
      window.open = openWindow;
      return null;
    };
  });

  await getButton(page, 'Pay €20.00').click();
  await getButton(page, 'Open payment page').click();

  await expect(getBalance(page)).toHaveText('€40.00');
});
