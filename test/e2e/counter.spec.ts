import { expect, type Page } from '@playwright/test';

import { TODAY, type Pupil } from '../support/school';

import { getButton, getText, holdWrites, openAs, openTab, test } from './fixtures';

let pupil: Pupil;

/** A keyboard-type reader types into whatever has the focus. */
async function typeAsReader(page: Page, code: string) {
  await expect(page.locator('input:focus')).toBeVisible();
  await page.keyboard.type(`${code}\n`);
}

function getResult(page: Page) {
  return page.getByTestId('scan-result');
}

test.beforeEach(async ({ page, school }) => {
  pupil = await school.createPupil({ balanceCents: 5450 });
  await pupil.bookDish(await school.publishDish(TODAY));
  await openAs(page, school, await school.createUser({ role: 'counter' }), '/counter');
  await expect(getText(page, '0 of 1 served')).toBeVisible();
});

test('a keyboard-type reader scans one code after another without a tap', async ({ page }) => {
  await typeAsReader(page, pupil.cardNumber);
  await expect(getResult(page)).toContainText('Served at 07:00');
  await typeAsReader(page, pupil.cardNumber);
  await expect(getResult(page)).toContainText('Already served at 07:00');
  await typeAsReader(page, '9999999999');
  await expect(getResult(page)).toContainText('Unknown code');
});

test('a diner is found by name, served, and the serve undone', async ({ page }) => {
  await page.getByRole('textbox').fill('LEA');
  await getButton(page, /^Léa Weber/).click();
  await expect(getText(page, '1 of 1 served')).toBeVisible();

  await getButton(page, 'Undo this serve').click();

  await expect(getText(page, '0 of 1 served')).toBeVisible();
});

test('totals follow a scan on another lane', async ({ page, school }) => {
  await school.manager.post('/counter/scan', { code: pupil.cardNumber });

  await expect(getText(page, '1 of 1 · 0 left')).toBeVisible();
});

test('a missed meal is served by hand', async ({ page, school }) => {
  await school.setTime(TODAY, '15:05');

  await typeAsReader(page, pupil.cardNumber);
  await getButton(page, 'Serve anyway').click();

  await expect(getResult(page)).toContainText('Served at 15:05');
});

test('an allergy match holds the lane until it is acknowledged', async ({ page }) => {
  await pupil.patch(`/diners/${pupil.id}/preferences`, { allergens: ['fish'] });

  await typeAsReader(page, pupil.cardNumber);
  await expect(getResult(page)).toContainText('Allergy: Fish');
  await typeAsReader(page, '9999999999');
  await expect(getText(page, 'Acknowledge the allergy first')).toBeVisible();
  await getButton(page, 'Allergy seen, continue').click();

  await expect(getResult(page)).toContainText('Served at');
});

test("the till charges once, whatever the reader's Enter key or a second scan does", async ({ page }) => {
  await openTab(page, 'Till');

  await typeAsReader(page, `2,5${pupil.cardNumber}`);
  await expect(getResult(page)).toContainText(/Paid €2.50.*Léa Weber · 5C2/);
  await typeAsReader(page, '');
  await typeAsReader(page, pupil.cardNumber);

  await expect(getResult(page)).toContainText('Enter the amount first');
  expect(await pupil.getBalance()).toBe(4750);
});

test('a sale above 20 euros asks first', async ({ page }) => {
  await openTab(page, 'Till');

  await typeAsReader(page, '25');
  await typeAsReader(page, pupil.cardNumber);
  await expect(getText(page, 'Charge €25.00?')).toBeVisible();
  expect(await pupil.getBalance()).toBe(5000);
  await getButton(page, 'Charge').click();

  await expect(getResult(page)).toContainText('Paid €25.00');
});

test('a sale is voided', async ({ page, school }) => {
  await school.manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 150 });
  await openTab(page, 'Till');

  await getButton(page, /^Void/).click();
  await getButton(page, 'Void').click();

  await expect(getText(page, 'Voided')).toBeVisible();
  expect(await pupil.getBalance()).toBe(5000);
});

test('a name left in the field does not swallow the next scan', async ({ page }) => {
  await page.getByRole('textbox').fill('Weber');
  await expect(getButton(page, /^Léa Weber/)).toBeVisible();

  await typeAsReader(page, pupil.cardNumber);

  await expect(getResult(page)).toContainText('Served at 07:00');
});

test('an unacknowledged allergy match survives a switch to the till', async ({ page }) => {
  await pupil.patch(`/diners/${pupil.id}/preferences`, { allergens: ['fish'] });
  await typeAsReader(page, pupil.cardNumber);
  await expect(getResult(page)).toContainText('Allergy: Fish');

  await openTab(page, 'Till');
  await openTab(page, 'Meals');

  await expect(getButton(page, 'Allergy seen, continue')).toBeVisible();
});

test('a second scan of a served meal still names the allergy', async ({ page, school }) => {
  await pupil.patch(`/diners/${pupil.id}/preferences`, { allergens: ['fish'] });
  await school.manager.post('/counter/scan', { code: pupil.cardNumber });

  await typeAsReader(page, pupil.cardNumber);

  await expect(getResult(page)).toContainText(/Already served.*Allergy: Fish/);
});

test('a scan during a slow sale is reported as not charged, and its amount is dropped', async ({ page }) => {
  const releaseResponse = await holdWrites(page, '/till/sales');
  await openTab(page, 'Till');

  await typeAsReader(page, `1${pupil.cardNumber}`);
  await typeAsReader(page, `1${pupil.cardNumber}`);
  await expect(getText(page, 'Not charged')).toBeVisible();
  releaseResponse();
  await expect(getText(page, 'Paid €1.00')).toBeVisible();
  await typeAsReader(page, `2${pupil.cardNumber}`);

  await expect(getResult(page)).toContainText('Paid €2.00');
});
