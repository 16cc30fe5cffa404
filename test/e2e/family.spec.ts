import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { NEXT_WEEK, TOMORROW } from '../support/school';

import { fillFields, getBalance, getButton, getText, openAs, openTab, test } from './fixtures';
import { uploadFile } from './flows';

async function switchChild(page: Page, name: string) {
  await getButton(page, /switch person$/).click();
  await page.getByRole('radio', { name }).click();
}

test('a parent of three, one with a nut allergy, goes through a week', async ({ page, school }) => {
  await school.setTime(TOMORROW, '18:00');
  for (const date of NEXT_WEEK)
    await school.publishMenu(date, [{ name: 'Pesto', allergens: ['nuts'], priceCents: 400 }, {}]);
  const [lea, tom, nora] = [
    await school.createPupil({ balanceCents: 5000 }),
    await school.createPupil({ firstName: 'Tom', balanceCents: 5000 }),
    await school.createPupil({ firstName: 'Nora', balanceCents: 5000 }),
  ];
  await openAs(page, school, await school.createGuardian([lea, tom, nora]), '/profile');

  await test.step("records Léa's allergy, with consent", async () => {
    await getButton(page, /^Allergies/).click();
    await page.getByRole('checkbox', { name: 'Tree nuts' }).click();
    await expect(getButton(page, 'Save')).toBeDisabled();
    await page.getByRole('switch').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Allergies Tree nuts')).toBeVisible();
  });

  await test.step("books Léa's five days in two taps from Home, around the pesto", async () => {
    await openTab(page, 'Home');
    await getButton(page, 'Book the week').click();
    await expect(getText(page, 'Léa will have €27.50 left')).toBeVisible();
    await getButton(page, 'Reserve 5 days for €22.50').click();
    await expect(getText(page, '5 lunches are booked')).toBeVisible();
    await getButton(page, 'Done').click();
  });

  await test.step('gives Tom a standing order and a cafeteria limit', async () => {
    await switchChild(page, 'Tom');
    await openTab(page, 'Profile');
    await getButton(page, /^Cafeteria limit/).click();
    await fillFields(page, { Amount: '3' });
    await getButton(page, 'Save').click();
    await expect(getText(page, '€3.00 a day')).toBeVisible();
    await getButton(page, /^Standing order/).click();
    for (const name of ['Monday', 'Tuesday']) await page.getByRole('checkbox', { name }).click();
    await getButton(page, 'Save').click();
    await expect(getBalance(page)).toHaveText('€42.00');
    await expect(getText(page, 'Standing order saved')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step("books Nora's week without Wednesday", async () => {
    await switchChild(page, 'Nora');
    await openTab(page, 'Home');
    await getButton(page, 'Book the week').click();
    await page.getByRole('radiogroup', { name: 'Wednesday' }).getByRole('radio', { name: 'No lunch' }).click();
    await getButton(page, 'Reserve 4 days for €16.00').click();
    await getButton(page, 'Done').click();
  });

  await test.step("sees each child's balance and meal on Monday", async () => {
    await school.setTime(NEXT_WEEK[0], '12:10');
    await school.manager.post('/counter/scan', { code: lea.cardNumber });
    await getButton(page, /switch person$/).click();
    await expect(page.getByRole('radio')).toContainText([
      /Léa€27.50Today: Baked salmon · Served/,
      /Tom€42.00Today: Pesto · Booked/,
      /Nora€34.00/,
    ]);
    await page.getByRole('radio', { name: 'Léa' }).click();
  });

  await test.step("is warned when Thursday's salmon gets almonds", async () => {
    const [thursday] = (await school.manager.get(`/menus?from=${NEXT_WEEK[3]}&to=${NEXT_WEEK[3]}`)).body.days;
    await school.publishMenu(NEXT_WEEK[3], [
      thursday.options[0],
      { ...thursday.options[1], allergens: ['fish', 'nuts'] },
    ]);
    await getButton(page, /^Thursday 14 January.*Matches a recorded allergy: Tree nuts/).click();
    await getButton(page, 'Cancel booking').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
    await expect(getBalance(page)).toHaveText('€32.00');
    await getButton(page, 'Back').click();
  });

  await test.step("finds Tom's order paused after two missed meals", async () => {
    await school.setTime(NEXT_WEEK[1], '15:00');
    await switchChild(page, 'Tom');
    await expect(getText(page, 'The standing order is paused')).toBeVisible();
  });
});

test('a guardian books a matching dish only after confirming it', async ({ page, school }) => {
  await school.publishDish();
  const child = await school.createPupil();
  const parent = await school.createGuardian([child]);
  await parent.patch(`/diners/${child.id}/preferences`, { allergens: ['fish'] });
  await openAs(page, school, parent, `/day/${TOMORROW}`);

  await page.getByRole('radio', { name: 'Matches a recorded allergy: Fish' }).click();
  await getButton(page, /^Reserve/).click();
  await getButton(page, 'Book anyway').click();

  await expect(getText(page, 'Lunch is booked')).toBeVisible();
});

test("a child cannot book a dish that matches a guardian's allergy entry", async ({ page, school }) => {
  await school.publishDish();
  const child = await school.createPupil();
  await (await school.createGuardian([child])).patch(`/diners/${child.id}/preferences`, { allergens: ['fish'] });
  await openAs(page, school, child, `/day/${TOMORROW}`);

  await page.getByRole('radio', { name: 'Baked salmon' }).click();

  await expect(getText(page, 'Only a guardian can book this dish')).toBeVisible();
  await expect(getButton(page, /^Reserve/)).toBeDisabled();
});

test('a parent without a child links one from Home, and removes the link', async ({ page, school }) => {
  const child = await school.createPupil();
  const { linkCode } = (await school.manager.post(`/diners/${child.id}/link-codes`)).body;
  await openAs(page, school, await school.createGuardian([]));

  await getButton(page, 'Add a child').click();
  await fillFields(page, { 'Student number': child.studentNumber!, 'Link code': linkCode.toLowerCase() });
  await getButton(page, 'Link child').click();
  await expect(getBalance(page)).toHaveText('€20.00');

  await openTab(page, 'Profile');
  await getButton(page, /^Children/).click();
  await getButton(page, 'Remove Léa').click();
  await getButton(page, 'Remove link').click();
  await expect(getText(page, 'No child linked yet')).toBeVisible();
});

test('a lost card is blocked', async ({ page, school }) => {
  await openAs(page, school, await school.createPupil(), '/card');

  await getButton(page, 'Block lost card').click();
  await getButton(page, 'Block card').click();

  await expect(getText(page, /^Blocked$/)).toBeVisible();
});

test("a message with a photo reaches the manager, and the reply raises the parent's badge", async ({
  page,
  context,
  school,
}) => {
  const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
  const managerPage = await context.newPage();
  await openAs(managerPage, school, school.manager, '/inbox');
  await openAs(page, school, await school.createGuardian([]), '/support');

  await uploadFile(page, 'Attach a photo', 'tray.jpg', photo, 'image/jpeg');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await fillFields(page, { Message: 'See <b>this</b> at https://example.org' });
  await getButton(page, 'Send').click();
  await expect(page.getByRole('textbox')).toHaveValue('');
  await getButton(page, 'Back').click();

  await getButton(managerPage, /Anne Weber/).click();
  await expect(getText(managerPage, 'See <b>this</b> at https://example.org')).toBeVisible();
  await expect(managerPage.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 80);
  await fillFields(managerPage, { Message: 'Thank you' });
  await getButton(managerPage, 'Send').click();

  await openTab(page, 'Profile, 1 unread message');
  await getButton(page, /^Support/).click();
  await expect(getText(page, 'Thank you')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Profile', exact: true })).toBeVisible();
});

test('text survives a failed send', async ({ page, school }) => {
  await page.route('**/support/messages', (route) => route.abort());
  await openAs(page, school, await school.createPupil(), '/support');

  await fillFields(page, { Message: 'My card is lost' });
  await getButton(page, 'Send').click();

  await expect(getText(page, 'this is not confirmed')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('My card is lost');
});

test('a pupil downloads their data', async ({ page, school }) => {
  await openAs(page, school, await school.createPupil(), '/privacy');

  const download = page.waitForEvent('download');
  await getButton(page, 'Export data').click();

  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { firstName: 'Léa' },
    balanceCents: 2000,
  });
});

test('an unsaved standing order survives a switch of child', async ({ page, school }) => {
  const children = [await school.createPupil(), await school.createPupil({ firstName: 'Tom' })];
  await openAs(page, school, await school.createGuardian(children), '/standing-order');
  const monday = page.getByRole('checkbox', { name: 'Monday' });
  await monday.click();

  await switchChild(page, 'Tom');
  await expect(monday).not.toBeChecked();
  await switchChild(page, 'Léa');

  await expect(monday).toBeChecked();
});
