import { buildForm } from '../support/apiClient';
import { TODAY, type Pupil, type User } from '../support/school';

import { getCode, school } from './harness';

let pupil: Pupil;
let parent: User;
beforeEach(async () => {
  pupil = await school.createPupil({
    firstName: 'Xaverine',
    lastName: 'Quiring',
    studentNumber: 'NR-77013',
    email: 'xq@home.test',
  });
  parent = await school.createGuardian([pupil]);
  await pupil.bookDish(await school.publishDish(TODAY));
  await parent.patch(`/diners/${pupil.id}/preferences`, { allergens: ['lupin'] });
  await pupil.post('/support/messages', buildForm({ text: 'Private question' }));
});

function payOut() {
  return school.manager.post(`/diners/${pupil.id}/adjustments`, {
    kind: 'payout',
    amountCents: -1550,
    reason: 'Leaver',
  });
}

it("exports a child's canteen records to a guardian, without the child's address and messages", async () => {
  const { body, text } = await parent.get(`/people/${pupil.id}/export`);
  expect(body).toMatchObject({
    balanceCents: 1550,
    preferences: { allergens: ['lupin'] },
    bookings: [{ dishName: 'Baked salmon' }],
  });
  expect(text).not.toMatch(/Private question|xq@/);
});

it('refuses to erase an account that holds money', async () => {
  await school.setTime(TODAY, '15:00');
  expect(await getCode(school.manager.post(`/people/${pupil.id}/erase`))).toBe('account_not_settled');
});

it('refuses to erase an account with a booked meal', async () => {
  await payOut();
  expect(await getCode(school.manager.post(`/people/${pupil.id}/erase`))).toBe('account_not_settled');
});

it('erases the identity from every table and keeps bookings and ledger entries', async () => {
  await school.manager.post('/counter/scan', { code: pupil.cardNumber }, crypto.randomUUID());
  await payOut();

  await school.manager.post(`/people/${pupil.id}/erase`);
  await school.readMail();

  const tables = school.db.getValues<string>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const rows = Object.fromEntries(tables.map((table) => [table, school.db.getRows(`SELECT * FROM ${table}`)]));
  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(`xaverine|quiring|NR-77013|xq@|lupin|Private question|${pupil.cardNumber}`, 'i'),
  );
  expect([rows.bookings?.length, rows.ledger_entries?.length]).toEqual([1, 3]);
});
