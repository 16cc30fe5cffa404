import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { fillFields, getBalance, getButton, getText, openAs, openTab, test } from './fixtures';
import { readPrintedHtml, submitCode, submitSignUp, uploadFile } from './flows';

test.use({ viewport: { width: 1280, height: 800 } });

function confirmDialog(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('an empty school gets 1,200 pupils, a term of menus and letters, and a pupil claims their login', async ({
  page,
  context,
  school,
}) => {
  const pupilRows = Array.from(
    { length: 1200 },
    (_, index) => `${1000 + index};Zoé;Nom${index};${1 + (index % 48)}C;${4_100_000_000 + index}`,
  );
  const roster = ["Numéro d'élève;Prénom;Nom;Classe;Numéro de carte", ...pupilRows].join('\r\n');
  const dishRows = Array.from(
    { length: 90 },
    (_, index) =>
      `${new Date(Date.UTC(2027, 0, 8 + index)).toISOString().slice(0, 10)};Quiche;;1 (Blé, Orge), 8;4,50 €;600`,
  );
  const menus = ['Date;Nom;Description;Allergènes;Prix;Capacité', ...dishRows].join('\r\n');
  await openAs(page, school, school.manager, '/menus');

  await getButton(page, 'Import').click();
  await uploadFile(page, 'Choose a file', 'menus.csv', Buffer.from(menus));
  await expect(getText(page, '90 problems')).toBeVisible();
  await page.getByRole('switch', { name: "EU's allergen numbers" }).click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Publish these days').click();
  await confirmDialog(page, 'Publish these days');
  await expect(getText(page, '90 days published')).toBeVisible();

  await openTab(page, 'Office');
  await getButton(page, /^Import the roster/).click();
  await uploadFile(page, 'Choose a file', 'roster.csv', Buffer.from(roster));
  await getButton(page, 'Import').click();
  await getButton(page, 'Prepare letters').click();
  await expect(page.getByRole('radio', { name: 'All classes' })).toBeChecked();
  await getButton(page, 'Prepare letters').click();
  await confirmDialog(page, 'Create codes');
  const codes = (await readPrintedHtml(page)).match(/\w{4}-\w{4}-\w{4}/g)!;
  expect(new Set(codes).size).toBe(1200);

  const pupilPage = await context.newPage();
  await pupilPage.goto(school.url);
  await submitSignUp(pupilPage, 'zoe@home.test', { 'Code from your school letter (optional)': codes[0] });
  await submitCode(pupilPage, await school.readMailedCode('zoe@home.test'));
  await openTab(pupilPage, 'My card');
  await expect(getText(pupilPage, /^4100 00\d \d{3}$/)).toBeVisible();
});

test('an import problem is shown by line and column, and blocks the import', async ({ page, school }) => {
  await openAs(page, school, school.manager, '/import/roster');

  await uploadFile(
    page,
    'Choose a file',
    'roster.csv',
    Buffer.from('Student number;First name;Last name;Class;Card number\n1;A;B;5C;4,02E+09'),
  );

  await expect(getText(page, 'Line 2 · Card number · 4,02E+09')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
});

test('a manager adds a pupil, takes cash and issues a link code', async ({ page, school }) => {
  await openAs(page, school, school.manager, '/people');

  await getButton(page, 'Add a pupil').click();
  await fillFields(page, { 'First name': 'Jil', 'Last name': 'Faber', Class: '7C1', 'Student number': '77' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Adjust balance').click();
  await fillFields(page, { Amount: '12,5', Reason: 'Envelope' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Issue a link code').click();

  const linkCode = await page.getByTestId('link-code').textContent();
  const { child } = (await (await school.createGuardian([])).post('/children/link', { studentNumber: '77', linkCode }))
    .body;
  expect(child).toMatchObject({ firstName: 'Jil', balanceCents: 1250 });
});

test('a manager joins a signed-up pupil with their roster record', async ({ page, school }) => {
  await school.manager.post('/roster/pupils', {
    studentNumber: '77',
    firstName: 'Jil',
    lastName: 'Faber',
    className: '7C1',
  });
  await school.createUser({ firstName: 'Jill', lastName: 'Faber', balanceCents: 900 });
  await openAs(page, school, school.manager, '/people');

  await getButton(page, /Jill Faber.*Not on the roster/).click();
  await getButton(page, 'Join with roster').click();
  await page.getByRole('radio', { name: 'Jil Faber' }).click();
  await getButton(page, 'Join records').click();
  await getButton(page, /^Jil Faber/).click();

  await expect(getBalance(page)).toHaveText('€9.00');
});

test('a manager transfers money to a sibling', async ({ page, school }) => {
  const brother = await school.createPupil({ firstName: 'Tom' });
  const sister = await school.createPupil();
  await school.createGuardian([sister, brother]);
  await openAs(page, school, school.manager, `/person/${sister.id}`);

  await getButton(page, 'Transfer to a sibling').click();
  await fillFields(page, { Amount: '5', Reason: 'Asked by phone' });
  await getButton(page, 'Save').click();

  await expect(getBalance(page)).toHaveText('€15.00');
  expect(await brother.getBalance()).toBe(2500);
});

test('with free meals granted, a pupil books on an empty wallet', async ({ page, context, school }) => {
  await school.publishDish();
  const pupil = await school.createPupil({ balanceCents: 0 });
  const pupilPage = await context.newPage();
  await openAs(pupilPage, school, pupil);
  await openAs(page, school, school.manager, `/person/${pupil.id}`);

  await getButton(page, 'Grant free meals').click();
  await getButton(page, 'Save').click();
  await expect(getText(pupilPage, 'Lunch costs nothing')).toBeVisible();
  await getButton(pupilPage, /^Friday 8 January.*Free/).click();
  await getButton(pupilPage, 'Reserve').click();

  await expect(getText(pupilPage, 'Lunch is booked')).toBeVisible();
});

test('a closure request leads from the Office to pay-out and erasure', async ({ page, context, school }) => {
  const pupilPage = await context.newPage();
  await openAs(pupilPage, school, await school.createPupil(), '/privacy');
  await getButton(pupilPage, 'Ask to close the account').click();
  await confirmDialog(pupilPage, 'Ask to close the account');
  await expect(getText(pupilPage, 'Closure requested')).toBeVisible();
  await openAs(page, school, school.manager, '/office');

  await getButton(page, 'Review').click();
  await getButton(page, /^Léa Weber/).click();
  await getButton(page, 'Adjust balance').click();
  await page.getByRole('radio', { name: 'Pay-out' }).click();
  await fillFields(page, { Reason: 'Leaving' });
  await getButton(page, 'Save').click();
  await expect(getBalance(page)).toHaveText('€0.00');
  await getButton(page, 'Erase identity').click();
  await confirmDialog(page, 'Erase identity');

  await expect(getText(page, 'Nobody found')).toBeVisible();
  await expect(getButton(pupilPage, 'Sign in')).toBeVisible();
});

test('the report adds up and its ledger downloads', async ({ page, school }) => {
  await (await school.createPupil()).bookDish(await school.publishDish());
  await openAs(page, school, school.manager, '/report');
  await expect(page.getByRole('main')).toContainText(
    /Opening balance€0.00.*−€4.50.*\+€20.00Closing balance€15.50.*not yet due€4.50/,
  );

  const download = page.waitForEvent('download');
  await getButton(page, /^Export the ledger/).click();

  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Weber,Léa,5C2,S1,booking,-4.50');
});

test('a manager invites counter staff', async ({ page, school }) => {
  await openAs(page, school, school.manager, '/team');

  await getButton(page, 'Invite someone').click();
  await fillFields(page, { 'First name': 'Paulo', 'Last name': 'Ferreira', 'E-mail': 'paulo@school.test' });
  await getButton(page, 'Send invitation').click();

  await expect(getButton(page, 'Remove Paulo Ferreira')).toBeVisible();
  expect((await school.readMail('paulo@school.test'))[0]?.text).toContain('as counter staff');
});

test('unprinted letters stay when another class is selected', async ({ page, school }) => {
  await school.manager.post('/roster/pupils', {
    studentNumber: '1001',
    firstName: 'Zoé',
    lastName: 'Thill',
    className: '7C1',
  });
  await openAs(page, school, school.manager, '/letters');
  await getButton(page, 'Prepare letters').click();
  await confirmDialog(page, 'Create codes');
  await expect(getText(page, '1 letter is ready')).toBeVisible();

  await page.getByRole('radio', { name: '7C1' }).click();

  expect(await readPrintedHtml(page)).toContain('Thill');
});
