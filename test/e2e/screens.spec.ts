import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/sample/people';
import { createSampleSchool } from '../../dev/sample/school';
import { createApiClient, requireOk } from '../support/apiClient';
import { TODAY, type School } from '../support/school';

import { openAs, test } from './fixtures';
import { TOURS } from './screenTour';

const NOW = `${TODAY}T07:45:00+01:00`;

const LOOKS = [
  { name: 'light', language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 }, textScale: 1 },
  { name: 'dark', language: 'fr', colorScheme: 'dark', viewport: { width: 390, height: 844 }, textScale: 1 },
  { name: 'small', language: 'de', colorScheme: 'light', viewport: { width: 320, height: 640 }, textScale: 1.3 },
  { name: 'wide', language: 'de', colorScheme: 'dark', viewport: { width: 1280, height: 800 }, textScale: 1 },
] as const;

function createTranslator(language: string) {
  const messages = require(`../../src/i18n/locales/${language}.json`);
  return (key: string) => key.split('.').reduce((group, name) => group[name], messages);
}

function signIn(school: School, login: keyof typeof SAMPLE_LOGINS) {
  return requireOk(
    school.anonymous.post('/auth/signin', { email: SAMPLE_LOGINS[login].email, password: SAMPLE_PASSWORD }),
  );
}

/** Imitates a phone's text size setting, which a browser lacks, within each text's own maximum. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[data-max-scale]')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, Number(element.dataset.maxScale));
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, textScale);
}

function listClippedTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[data-max-scale]')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          element.checkVisibility() && (left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1)
        );
      })
      .map((element) => element.textContent),
  );
}

for (const look of LOOKS) {
  test.describe(`screens: ${look.name}`, () => {
    test.use({
      colorScheme: look.colorScheme,
      viewport: look.viewport,
      locale: look.language,
      permissions: ['camera'],
    });

    for (const [login, stops] of Object.entries(TOURS)) {
      test(`every screen of the ${login} is accessible and unclipped`, async ({ page, school }) => {
        test.setTimeout(600_000);
        school.clock.holdAt(NOW);
        await createSampleSchool(school);
        const pupilId = (await signIn(school, 'pupil')).profile.id;
        if (login !== 'visitor') {
          const { token, profile } = await signIn(school, login as keyof typeof SAMPLE_LOGINS);
          await createApiClient(school.url, token).patch('/me', { language: look.language });
          await openAs(page, school, { token, role: profile.role });
        }

        for (const [name, path, ...steps] of stops) {
          await page.goto(`${school.url}/app${path.replace('{pupil}', pupilId)}`);
          await page.locator('[data-max-scale]:visible').first().waitFor();
          for (const step of steps) await step(page, createTranslator(look.language));
          await expect(page.locator('[role=progressbar]:visible')).toHaveCount(0);

          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
              `axe on ${name}`,
            )
            .toEqual([]);
          await scaleText(page, look.textScale);
          expect.soft(await listClippedTexts(page), `clipped text on ${name}`).toEqual([]);
          await page.screenshot({ path: `screenshots/${look.name}/${name}.png` });
        }
      });
    }
  });
}
