import { randomUUID } from 'node:crypto';

import { createMailbox } from '../../dev/mailbox';
import { RecipientRejectedError } from '../../server/adapters/smtp';
import { requireOk } from '../support/apiClient';
import { PASSWORD, startSchool, type Pupil, type School } from '../support/school';

const START = '2027-01-07T06:00:00Z';
const NEW_PERSON = { email: 'new@school.test', firstName: 'Mia', lastName: 'Faber' };

let mailbox: ReturnType<typeof createMailbox>;
let school: School;
let pupil: Pupil;
beforeEach(async () => {
  mailbox = createMailbox();
  school = await startSchool({ now: START, mailbox });
  pupil = await school.createPupil({ password: PASSWORD });
});
afterEach(() => school.stop());

function countRows(table: string) {
  return school.db.getValue<number>(`SELECT count(*) FROM ${table}`);
}

const signIn = (password: string) => school.anonymous.post('/auth/signin', { email: pupil.email, password });
const signUp = () => school.anonymous.post('/auth/signup', { ...NEW_PERSON, role: 'parent', password: PASSWORD });
const requestReset = () => school.anonymous.post('/auth/forgot', { email: pupil.email });
const inviteMember = () => school.manager.post('/team/invitations', { ...NEW_PERSON, role: 'counter' });
const issueLinkCode = () => school.manager.post(`/diners/${pupil.id}/link-codes`);
const chargeWithKey = () =>
  school.manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 100 }, randomUUID());

function queueUndeliverableMail() {
  jest.spyOn(mailbox, 'sendMail').mockRejectedValue(new RecipientRejectedError('550'));
  return requestReset();
}

test.each([
  ['sessions', '2027-04-07T06:00:00Z', () => signIn(PASSWORD)],
  ['attempt_counters', '2027-01-07T06:05:00Z', () => signIn('guess')],
  ['sign_ups', '2027-01-14T06:15:00Z', signUp],
  ['password_resets', '2027-01-07T06:15:00Z', requestReset],
  ['invitations', '2027-01-14T06:00:00Z', inviteMember],
  ['pupil_codes', '2027-02-06T06:00:00Z', issueLinkCode],
  ['idempotency_keys', '2027-01-09T06:00:00Z', chargeWithKey],
  ['outbox', '2027-02-06T06:00:00Z', queueUndeliverableMail],
])('a row of %s is pruned at %s and not before', async (table, pruneInstant, createRow) => {
  await createRow();
  await school.setClock(START);
  const oldRowCount = countRows(table);
  expect(oldRowCount).toBeGreaterThan(0);

  await school.setClock(new Date(Date.parse(pruneInstant) - 1000).toISOString());
  expect(countRows(table)).toBe(oldRowCount);

  await school.setClock(pruneInstant);
  expect(countRows(table)).toBe(0);
});

test('one run prunes 1,200 dead tokens and keeps the live one', async () => {
  await Promise.all(Array.from({ length: 1200 }, () => school.createUser()));
  school.clock.holdAt('2027-03-01T06:00:00Z');
  const recentUser = await school.createUser();

  await school.setClock('2027-04-08T06:00:00Z');

  expect(countRows('sessions')).toBe(1);
  expect((await recentUser.get('/me')).status).toBe(200);
});

test('sent mail leaves the database', async () => {
  await requireOk(requestReset());
  expect(countRows('outbox')).toBe(1);

  expect(await school.readMail(pupil.email)).toHaveLength(1);

  expect(countRows('outbox')).toBe(0);
});

test('unsent mail survives 60 days of downtime', async () => {
  await pupil.bookDish(await school.publishDish());
  const queuedContent = school.db.getValue<string>('SELECT content FROM outbox');

  await school.setClock('2027-03-08T06:00:00Z');

  expect(await pupil.listMailSubjects()).toContain(JSON.parse(queuedContent).subject);
});
