import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { createInstallation, type Installation } from '../support/installation';
import { waitUntil } from '../support/processes';
import { extractCode, PASSWORD } from '../support/school';

import { fillFields, getButton, getText, openTab, test } from './fixtures';
import { addDish, submitCode, submitSignUp, topUpFromWallet } from './flows';

let installation: Installation;

/** The build and only those packages that `npm ci --omit=dev` installs. */
function copyRelease(directory: string) {
  cpSync('dist', join(directory, 'dist'), { recursive: true });
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const isTopLevel = (path: string) => path.lastIndexOf('node_modules/') === 0;
  for (const path of Object.keys(packages).filter((key) => isTopLevel(key) && !packages[key].dev && existsSync(key))) {
    cpSync(path, join(directory, path), { recursive: true });
  }
}

test.afterEach(() => installation.remove());

test('a school goes from the built server to its first booking', async ({ page, context }) => {
  test.setTimeout(300_000);
  installation = await createInstallation({ installFiles: copyRelease });
  const server = await installation.startServer();
  const readMail = (recipient: string, index: number) =>
    waitUntil(() => installation.inbox.listMail(recipient)[index]?.text);

  await installation.runAdmin(['invite-manager', 'claudine@school.test', 'Claudine', 'Thill', 'en']);
  const invitation = await readMail('claudine@school.test', 0);
  await page.goto(invitation.match(/^http\S+/m)![0]);
  await fillFields(page, { Code: extractCode(invitation), 'New password': PASSWORD });
  await getButton(page, 'Accept invitation').click();

  // The server runs on real time. Three days ahead is inside the window at any hour.
  const mealDate = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const dayName = new Date(mealDate).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });
  await getButton(page, /^\w+ 20\d\d$/).click();
  await getButton(page, 'Today').click();
  await getButton(page, /^\w+ 20\d\d$/).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: `day ${dayName}` })
    .click();
  await addDish(page, '4,50');
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(page.getByRole('switch', { name: 'Published' })).toBeChecked();

  const pupilPage = await context.newPage();
  await pupilPage.goto(installation.url);
  await submitSignUp(pupilPage, 'mia@home.test');
  await submitCode(pupilPage, extractCode(await readMail('mia@home.test', 0)));
  await topUpFromWallet(pupilPage);
  await openTab(pupilPage, 'Home');
  await getButton(pupilPage, /from €4.50/).click();
  await getButton(pupilPage, 'Reserve for €4.50').click();

  await expect(getText(pupilPage, '€15.50')).toBeVisible();
  expect(await readMail('mia@home.test', 1)).toContain('Leek quiche');
  expect(await server.stop()).toBe(0);
});
