import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

type Step = (page: Page, t: (key: string) => string) => Promise<unknown>;

/** `{pupil}` in a path stands for the id of the sample pupil. */
export type Stop = [name: string, path: string, ...steps: Step[]];

const ROSTER_FILE =
  'Student number;First name;Last name;Class\n2027001;Léa;Weber;4C2\n2028001;Yara;Da Costa Ribeiro;7C1';
const MENU_FILE =
  'Date;Nom;Description;Allergènes;Prix;Capacité\n15/03/2027;Quiche lorraine;;1, 3, 7;4,50;80\n16/03/2027;Moules;;;4,90;60';

function pressButton(key: string): Step {
  return (page, t) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();
}

function pressTab(key: string): Step {
  return (page, t) =>
    page
      .getByRole('tab', { name: t(key) })
      .first()
      .click();
}

function chooseFile(content: string): Step {
  return async (page, t) => {
    const chooser = page.waitForEvent('filechooser');
    await getButton(page, t('imports.choose')).click();
    await (await chooser).setFiles({ name: 'import.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
    await page.getByText('import.csv').waitFor();
  };
}

function typeAndEnter(key: string, text: string): Step {
  return async (page, t) => {
    await page.getByLabel(t(key)).fill(text);
    await page.keyboard.press('Enter');
    await page.getByTestId('scan-result').waitFor();
  };
}

const pressPriceButton: Step = (page) => page.getByRole('button', { name: /€/ }).last().click();

export const TOURS: Record<'visitor' | 'parent' | 'pupil' | 'manager' | 'counter', Stop[]> = {
  visitor: [
    ['sign-in', '/sign-in'],
    ['sign-up-role', '/sign-up'],
    [
      'sign-up-errors',
      '/sign-up',
      pressButton('common.next'),
      (page) => page.getByRole('textbox').first().waitFor(),
      pressButton('common.next'),
    ],
    ['verify', '/verify'],
    ['reset-password', '/reset-password'],
    ['invitation', '/invitation'],
    ['privacy-notice', '/privacy-notice'],
    ['not-found', '/nowhere'],
  ],
  parent: [
    ['home', '/'],
    ['switcher', '/', (page) => page.getByRole('button', { name: /^Léa/ }).click()],
    ['day-menu', '/day/2027-01-12'],
    ['day-closed', '/day/2027-01-15'],
    ['day-no-service', '/day/2027-01-13'],
    ['date-picker', '/day/2027-01-12', pressButton('calendar.chooseDate')],
    ['confirmation', '/day/2027-01-11', pressPriceButton, (page) => page.getByTestId('reference').waitFor()],
    ['day-booked', '/day/2027-01-11'],
    ['week', '/week'],
    ['week-result', '/week', pressPriceButton, (page, t) => getButton(page, t('common.done')).waitFor()],
    ['bookings', '/bookings'],
    ['cancel', '/bookings', pressButton('cancel.short')],
    [
      'history',
      '/bookings',
      pressTab('bookings.history'),
      pressButton('calendar.previous.month'),
      pressButton('calendar.previous.month'),
    ],
    ['month-picker', '/bookings', pressTab('bookings.history'), pressButton('calendar.allMonths')],
    ['wallet', '/wallet'],
    ['top-up', '/wallet', pressButton('topUp.title')],
    ['card', '/card'],
    ['profile', '/profile'],
    ['allergies', '/profile', pressButton('allergy.title'), (page) => page.getByRole('checkbox').first().click()],
    ['cafeteria-limit', '/profile', pressButton('limits.dailyCafeteriaCapCents.title')],
    ['children', '/children'],
    ['add-child', '/children', pressButton('children.add')],
    ['standing-order', '/standing-order'],
    ['alerts', '/alerts'],
    ['support', '/support'],
    ['privacy', '/privacy'],
  ],
  pupil: [
    ['pupil-profile', '/profile'],
    ['change-password', '/profile', pressButton('profile.changePassword')],
    ['support-empty', '/support'],
  ],
  manager: [
    ['menus', '/menus'],
    ['copy-menus', '/menus', pressButton('copy.action')],
    ['close-and-refund', '/menus', pressButton('closure.title')],
    ['dish-editor', '/menus', pressPriceButton],
    ['dish-picker', '/dish/2027-02-15', pressButton('dish.usedBefore')],
    ['kitchen-list', '/kitchen/2027-01-07'],
    ['counter', '/counter', typeAndEnter('counter.field', '4021775308')],
    ['people', '/people'],
    ['add-pupil', '/people', pressButton('people.addPupil')],
    [
      'person',
      '/people',
      (page, t) => page.getByLabel(t('people.search')).fill('weber'),
      (page) => page.getByRole('button', { name: 'Léa Weber' }).click(),
    ],
    ['adjustment', '/person/{pupil}', pressButton('adjustment.title')],
    ['person-records', '/ledger/{pupil}'],
    ['inbox', '/inbox'],
    ['thread', '/inbox', (page) => page.getByRole('button', { name: 'Anne Weber' }).click()],
    ['office', '/office'],
    ['import-start', '/import/roster'],
    ['import-roster', '/import/roster', chooseFile(ROSTER_FILE)],
    ['import-problems', '/import/menus', chooseFile(MENU_FILE)],
    [
      'import-menus',
      '/import/menus',
      chooseFile(MENU_FILE),
      (page) => page.getByRole('switch').click(),
      (page) => page.getByText('Moules').waitFor(),
    ],
    ['letters', '/letters'],
    ['holidays', '/holidays'],
    ['add-holiday', '/holidays', pressButton('holidays.add')],
    ['report', '/report', pressButton('calendar.previous.month')],
    [
      'report-chart',
      '/report',
      pressButton('calendar.previous.month'),
      (page) => page.getByRole('img').first().scrollIntoViewIfNeeded(),
    ],
    ['activity', '/activity'],
    ['team', '/team'],
    ['invite', '/team', pressButton('team.invite')],
  ],
  counter: [
    ['till', '/counter', pressTab('counter.till'), typeAndEnter('till.amount', '1,504021775308')],
    ['counter-account', '/account'],
  ],
};
