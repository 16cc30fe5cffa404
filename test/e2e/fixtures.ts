import { test as base, expect, type Page } from '@playwright/test';

import { startSchool, type School } from '../support/school';

export const WEB_DIRECTORY = 'dist/web';

// Chromium itself logs each refused or dropped request. The app has no say in that.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection/;

/** Collects console errors, uncaught exceptions and requests to any host but loopback. */
export function collectPageFaults(page: Page) {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(String(error)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) faults.push(message.text());
  });
  page.on('request', (request) => {
    if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(`Request to ${request.url()}`);
  });
  page.on('response', (response) => {
    if (response.status() >= 400 && response.url().includes('/app/')) faults.push(`Missing file ${response.url()}`);
  });
  return faults;
}

export const test = base.extend<{ school: School; faultCheck: void }>({
  // Playwright requires a destructuring pattern here.
  // eslint-disable-next-line no-empty-pattern
  school: async ({}, provide) => {
    const school = await startSchool({ webDirectory: WEB_DIRECTORY });
    await provide(school);
    await school.stop();
  },
  faultCheck: [
    async ({ page }, provide) => {
      const faults = collectPageFaults(page);
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens a screen with the user's session already stored. */
export async function openAs(
  page: Page,
  server: { url: string },
  { token, role }: { token: string; role: string },
  path = '/',
) {
  await page.goto(`${server.url}/app/metadata.json`);
  await page.evaluate(
    (session) => sessionStorage.setItem('forschett.session', JSON.stringify({ state: { session }, version: 1 })),
    { token, role },
  );
  await page.goto(`${server.url}/app${path}`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getBalance(page: Page) {
  return page.getByTestId('balance').filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).last().fill(value);
}

/** Delays POST requests to a path until the returned function is called. */
export async function holdWrites(page: Page, path: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**${path}`, async (route) => {
    if (route.request().method() === 'POST') await released;
    await route.continue();
  });
  return release;
}

/** Unlike `page.goBack`, does not wait for a navigation that the app may cancel. */
export async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
