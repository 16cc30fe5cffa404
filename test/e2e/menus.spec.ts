import { expect } from '@playwright/test';

import { TODAY } from '../support/school';

import { fillFields, getButton, getText, openAs, pressBrowserBack, test } from './fixtures';
import { addDish, readPrintedHtml } from './flows';

test('a dish typed with the price 2,9 is published at €2.90', async ({ page, school }) => {
  await openAs(page, school, school.manager, '/menus');

  await addDish(page, '2,9');
  await expect(getText(page, '€2.90 · 0 of 30 booked')).toBeVisible();
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(page.getByRole('switch', { name: 'Published' })).toBeChecked();

  const { days } = (await (await school.createPupil()).get(`/menus?from=${TODAY}&to=${TODAY}`)).body;
  expect(days[0].options).toMatchObject([{ priceCents: 290, allergens: ['eggs'] }]);
});

test("an open editor does not overwrite another manager's change", async ({ page, school }) => {
  const dish = await school.publishDish(TODAY);
  await openAs(page, school, school.manager, '/menus');
  await getButton(page, /^Baked salmon/).click();
  await fillFields(page, { Price: '5' });

  await school.publishDish(TODAY, { id: dish.id, allergens: ['fish', 'milk'] });
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getButton(page, 'Load changes').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Baked salmon €5.00.*Fish Milk/)).toBeVisible();
});

test('leaving an edited dish asks before the text is lost', async ({ page, school }) => {
  await openAs(page, school, school.manager, '/menus');
  await getButton(page, 'Add a dish').click();
  await fillFields(page, { Name: 'Soup' });

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Name')).toHaveValue('Soup');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Menus' })).toBeVisible();
});

test("the browser's Back button asks too", async ({ page, school }) => {
  await openAs(page, school, school.manager, '/menus');
  await getButton(page, 'Add a dish').click();
  await page.getByLabel('Name').pressSequentially('Soup');

  await pressBrowserBack(page);
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Menus' })).toBeVisible();
});

test('a dish used before fills the editor', async ({ page, school }) => {
  await school.publishDish('2027-01-04');
  await openAs(page, school, school.manager, `/dish/${TODAY}`);

  await getButton(page, 'Dishes used before').click();
  await getButton(page, /^Baked salmon/).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Baked salmon €4.50 · 0 of 50.*Fish/)).toBeVisible();
});

test('an unbooked dish is deleted', async ({ page, school }) => {
  await school.publishDish(TODAY);
  await openAs(page, school, school.manager, '/menus');

  await getButton(page, /^Baked salmon/).click();
  await getButton(page, 'Delete dish').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete dish' }).click();

  await expect(getButton(page, 'Add a dish')).toBeVisible();
  await expect(getButton(page, /^Baked salmon/)).toBeHidden();
});

test('a week is copied and published at once', async ({ page, school }) => {
  await school.publishDish('2027-01-04');
  await school.publishDish('2027-01-05');
  await openAs(page, school, school.manager, '/menus');

  await getButton(page, 'Copy').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Copy', exact: true }).click();
  await getButton(page, 'Publish week').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish week' }).click();

  await expect(getText(page, '2 days published')).toBeVisible();
});

test('closing a class shows the count and sum first, then refunds', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await pupil.bookDish(await school.publishDish(TODAY));
  await openAs(page, school, school.manager, '/menus');

  await getButton(page, 'Close and refund').click();
  await page.getByRole('tab', { name: 'A class' }).click();
  await page.getByRole('radio', { name: '5C2' }).click();
  await expect(getText(page, '1 booking will be refunded: €4.50')).toBeVisible();
  await fillFields(page, { Reason: 'Trip to Vianden' });
  await getButton(page, 'Close and refund').click();

  await expect(getText(page, 'Closed: 5C2')).toBeVisible();
  expect(await pupil.getBalance()).toBe(2000);
});

test('a holiday over a booked day asks before it refunds', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await pupil.bookDish(await school.publishDish(TODAY));
  await openAs(page, school, school.manager, '/holidays');

  await getButton(page, 'Add a holiday').click();
  await fillFields(page, { Name: 'Snow day' });
  await getButton(page, 'Save').click();
  await expect(getText(page, '1 booking will be refunded')).toBeVisible();
  await getButton(page, 'Close and refund').click();

  await expect(getButton(page, 'Remove Snow day')).toBeVisible();
  expect(await pupil.getBalance()).toBe(2000);
});

test('the printed kitchen list has totals, names as text, and allergy matches', async ({ page, school }) => {
  const pupil = await school.createPupil({ firstName: '<i>Léa' });
  await pupil.bookDish(await school.publishDish(TODAY));
  await pupil.patch(`/diners/${pupil.id}/preferences`, { allergens: ['fish'] });
  await openAs(page, school, school.manager, `/kitchen/${TODAY}`);

  const html = await readPrintedHtml(page);

  expect(html).toMatch(/Baked salmon<\/td><td[^>]*>1</);
  expect(html).toContain('&lt;i&gt;Léa Weber · 5C2 · Baked salmon · Fish');
});
