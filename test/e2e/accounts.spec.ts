import { expect } from '@playwright/test';

import { PASSWORD } from '../support/school';

import { fillFields, getBalance, getButton, getText, openAs, openTab, pressBrowserBack, test } from './fixtures';
import { submitCode, submitSignIn, submitSignUp, topUpFromWallet } from './flows';

test('a newcomer signs up, tops up, books, cancels and finds it in History', async ({ page, school }) => {
  await school.publishDish();
  await page.goto(school.url);

  await submitSignUp(page, 'mia@home.test');
  await submitCode(page, await school.readMailedCode('mia@home.test'));
  await expect(getBalance(page)).toHaveText('€0.00');
  await topUpFromWallet(page);
  await expect(getBalance(page)).toHaveText('€20.00');

  await openTab(page, 'Home');
  await getButton(page, /^Friday 8 January/).click();
  await getButton(page, /^Reserve/).click();
  await getButton(page, 'My bookings').click();
  await expect(getBalance(page)).toHaveText('€15.50');
  await getButton(page, /^Cancel/).click();
  await getButton(page, 'Cancel booking').click();
  await openTab(page, 'History');

  await expect(getText(page, 'Fri 8 Jan · €4.50 refunded')).toBeVisible();
  await expect(getBalance(page)).toHaveText('€20.00');
});

test('a failed sign-in says so and keeps the address', async ({ page, school }) => {
  await page.goto(school.url);

  await submitSignIn(page, 'nobody@home.test');

  await expect(getText(page, 'Wrong e-mail or password')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('nobody@home.test');
});

test('a forgotten password is replaced with a mailed code', async ({ page, school }) => {
  const { email } = await school.createPupil({ password: PASSWORD });
  await page.goto(school.url);

  await fillFields(page, { 'E-mail': email });
  await getButton(page, 'Forgot password').click();
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Choose a new password')).toBeVisible();
  await fillFields(page, { Code: await school.readMailedCode(email), 'New password': 'another secret' });
  await getButton(page, 'Save and sign in').click();

  await expect(getText(page, 'No menus published yet')).toBeVisible();
});

test('the password is changed in Profile', async ({ page, school }) => {
  const pupil = await school.createPupil({ password: PASSWORD });
  await openAs(page, school, pupil, '/profile');

  await getButton(page, 'Change password').click();
  await fillFields(page, { 'Current password': PASSWORD, 'New password': 'another secret' });
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Password changed')).toBeVisible();
  expect((await school.anonymous.post('/auth/signin', { email: pupil.email, password: 'another secret' })).status).toBe(
    200,
  );
});

test('the chosen language sets texts, money and dates, and survives a reload', async ({ page, school }) => {
  await school.publishDish();
  await openAs(page, school, await school.createPupil(), '/profile');

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await openTab(page, 'Start');
  await page.reload();

  await expect(getBalance(page)).toHaveText('20,00 €');
  await expect(getButton(page, /^Freitag, 8\. Januar/)).toBeVisible();
});

for (const [role, tabs] of [
  ['counter', ['Counter', 'Profile']],
  ['manager', ['Menus', 'Counter', 'People', 'Support', 'Office']],
] as const) {
  test(`the ${role} role signs in to its own tabs`, async ({ page, school }) => {
    const { email } = await school.createUser({ role, password: PASSWORD });
    await page.goto(school.url);

    await submitSignIn(page, email);

    await expect(page.getByRole('heading', { name: tabs[0] })).toBeVisible();
    await expect(page.getByRole('tablist').last().getByRole('tab')).toContainText([...tabs]);
    await expect(page.getByRole('tablist').last().getByRole('tab')).toHaveCount(tabs.length);
  });

  test(`the ${role} role reaches its first tab from the start address`, async ({ page, school }) => {
    await openAs(page, school, await school.createUser({ role }));

    await expect(page.getByRole('heading', { name: tabs[0] })).toBeVisible();
  });
}

test('signing out leaves nothing of the person in storage', async ({ page, school }) => {
  const pupil = await school.createPupil();
  const readStorage = () => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  await openAs(page, school, pupil, '/profile');
  await expect.poll(readStorage).toContain('Weber');

  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`Weber|${pupil.id}|${pupil.token}`));
  await expect.poll(async () => (await pupil.get('/me')).status).toBe(401);
});

test('a session that is ended elsewhere returns to the sign-in screen', async ({ page, school }) => {
  const pupil = await school.createPupil();
  await openAs(page, school, pupil);
  await expect(getBalance(page)).toBeVisible();

  await pupil.post('/auth/signout');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a mistyped address is corrected by going back from the code step', async ({ page, school }) => {
  await page.goto(school.url);
  await submitSignUp(page, 'typo@home.test');

  await pressBrowserBack(page);
  await fillFields(page, { 'E-mail': 'mia@home.test' });
  await getButton(page, 'Create account').click();
  await expect(getText(page, /sent a mail to mia@home.test/)).toBeVisible();
  await submitCode(page, await school.readMailedCode('mia@home.test'));

  await expect(getBalance(page)).toHaveText('€0.00');
});

test('a sheet asks before typed text is discarded', async ({ page, school }) => {
  await openAs(page, school, await school.createPupil(), '/profile');
  await getButton(page, 'Change password').click();
  await fillFields(page, { 'New password': 'another secret' });

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'New password' })).toHaveValue('another secret');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('dialog')).toBeHidden();
});
