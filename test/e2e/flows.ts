import { expect, type Page } from '@playwright/test';

import { PASSWORD } from '../support/school';

import { fillFields, getButton, getText, openTab } from './fixtures';

/** From the sign-in screen to the step that asks for the mailed code. */
export async function submitSignUp(page: Page, email: string, extraFields: Record<string, string> = {}) {
  await getButton(page, 'Create an account').click();
  await getButton(page, 'Next').click();
  await fillFields(page, { 'First name': 'Mia', 'Last name': 'Klein', Class: '7C1', ...extraFields });
  await getButton(page, 'Next').click();
  await expect(getText(page, 'Your login')).toBeVisible();
  await fillFields(page, { 'E-mail': email, Password: PASSWORD });
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Check your mail')).toBeVisible();
}

export async function submitCode(page: Page, code: string) {
  await fillFields(page, { Code: code });
  await getButton(page, 'Verify').click();
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
}

/** Pays 20 euros on the stand-in's checkout page. */
export async function topUpFromWallet(page: Page) {
  await openTab(page, 'Wallet');
  await getButton(page, 'Top up').click();
  const checkout = page.waitForEvent('popup');
  await getButton(page, 'Pay €20.00').click();
  await getButton(await checkout, 'Pay').click({ noWaitAfter: true });
}

/** On the manager's Menus screen, for the selected day. */
export async function addDish(page: Page, price: string) {
  await getButton(page, 'Add a dish').click();
  await fillFields(page, { Name: 'Leek quiche', Price: price, Capacity: '30' });
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await getButton(page, 'Save').click();
}

export async function uploadFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  buffer: Buffer,
  mimeType = 'text/csv',
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

/** Presses Print and returns the HTML that was handed to the browser's print dialog. */
export async function readPrintedHtml(page: Page) {
  await page.evaluate(() => {
    new MutationObserver((changes) => {
      const frame = changes
        .flatMap((change) => [...change.addedNodes])
        .find((node) => node instanceof HTMLIFrameElement);
      if (frame) Object.assign(window, { printedHtml: frame.srcdoc });
    }).observe(document.body, { childList: true });
  });
  await getButton(page, 'Print').click();
  return (await page.waitForFunction(() => (window as any).printedHtml as string)).jsonValue();
}
