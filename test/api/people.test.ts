import type { Pupil, User } from '../support/school';

import { getCode, repeatRequest, school } from './harness';

let pupil: Pupil;
let parent: User;
beforeEach(async () => {
  pupil = await school.createPupil();
  parent = await school.createGuardian([]);
});

async function issueLinkCode() {
  return (await school.manager.post(`/diners/${pupil.id}/link-codes`)).body.linkCode;
}

function linkChild(linkCode: string, guardian = parent, studentNumber = pupil.studentNumber) {
  return guardian.post('/children/link', { studentNumber, linkCode });
}

describe('a link code', () => {
  it('works once', async () => {
    const linkCode = await issueLinkCode();
    await linkChild(linkCode);
    expect(await getCode(linkChild(linkCode, await school.createGuardian([])))).toBe('invalid_link');
  });

  it('is voided when a manager revokes a guardian', async () => {
    const spareCode = await issueLinkCode();
    await linkChild(await issueLinkCode());
    await school.manager.delete(`/diners/${pupil.id}/guardians/${parent.id}`);
    expect(await getCode(linkChild(spareCode))).toBe('invalid_link');
  });

  it('is not stored', async () => {
    const linkCode = await issueLinkCode();
    const databaseBytes = school.db.connection.serialize();
    expect([linkCode, linkCode.replaceAll('-', '')].some((text) => databaseBytes.includes(text))).toBe(false);
  });

  it('expires after 30 days', async () => {
    const linkCode = await issueLinkCode();
    school.clock.holdAt('2027-02-06T06:00Z');
    expect(await getCode(linkChild(linkCode))).toBe('invalid_link');
  });

  it('gets the same answer with a wrong number as a wrong code does', async () => {
    const wrongNumber = await linkChild(await issueLinkCode(), parent, 'S999');
    expect(await linkChild('AAAA-AAAA-AAAA')).toMatchObject({ status: wrongNumber.status, text: wrongNumber.text });
  });

  it('is refused after five wrong tries', async () => {
    await repeatRequest(5, () => linkChild('AAAA-AAAA-AAAA'));
    expect(await getCode(linkChild(await issueLinkCode()))).toBe('too_many_attempts');
  });
});

describe('guardians', () => {
  it("mails an existing guardian about a new one, without the new one's address", async () => {
    await linkChild(await issueLinkCode());
    const newGuardian = await school.createGuardian([pupil], { firstName: 'Jean' });
    const [mail] = await school.readMail(parent.email);
    expect(mail?.text).toContain('Jean Weber');
    expect(mail?.text).not.toContain(newGuardian.email);
  });

  it('lets a teacher act for themselves and their child', async () => {
    const teacher = await school.createGuardian([pupil], { role: 'staff' });
    expect((await teacher.get('/me')).body.diners).toMatchObject([{ id: teacher.id }, { id: pupil.id }]);
  });

  it('gives a parent no account of their own', async () => {
    expect(await getCode(parent.get('/wallet'))).toBe('no_account');
  });

  it('leaves money and bookings with the child when a link is removed', async () => {
    await linkChild(await issueLinkCode());
    await parent.bookDish(await school.publishDish(), { dinerId: pupil.id });
    await parent.delete(`/children/${pupil.id}`);
    expect(await pupil.listBookings()).toMatchObject([{ status: 'booked' }]);
    expect(await pupil.getBalance()).toBe(1550);
  });
});

describe('cards', () => {
  it('belong to one diner', async () => {
    expect(await getCode((await school.createUser()).post('/cards/link', { cardNumber: pupil.cardNumber }))).toBe(
      'card_taken',
    );
  });

  it('are limited to one active card per diner', async () => {
    expect(await getCode(pupil.post('/cards/link', { cardNumber: '1111111111' }))).toBe('card_already_active');
  });

  it('are not reactivated by linking them again', async () => {
    await pupil.post(`/cards/${pupil.cardId}/block`);
    expect(await getCode(pupil.post('/cards/link', { cardNumber: pupil.cardNumber }))).toBe('card_blocked');
  });

  it('are reactivated by a manager', async () => {
    await pupil.post(`/cards/${pupil.cardId}/block`);
    expect((await school.manager.post(`/cards/${pupil.cardId}/unblock`)).body.card.status).toBe('active');
  });

  it('are moved to their real owner by a manager once they are blocked', async () => {
    const owner = await school.createUser();
    const moveCard = () => school.manager.post(`/diners/${owner.id}/cards`, { cardNumber: pupil.cardNumber });
    expect(await getCode(moveCard())).toBe('card_taken');
    await pupil.post(`/cards/${pupil.cardId}/block`);
    expect((await moveCard()).body.card).toMatchObject({ dinerId: owner.id, status: 'active' });
  });

  it('stop working when they are replaced', async () => {
    await school.manager.post(`/diners/${pupil.id}/cards`, { cardNumber: '1111111111' });
    expect(await getCode(school.manager.post('/counter/scan', { code: pupil.cardNumber }))).toBe('card_blocked');
  });

  it('cannot be guessed more than ten times an hour', async () => {
    const guesser = await school.createUser();
    await repeatRequest(10, () => guesser.post('/cards/link', { cardNumber: pupil.cardNumber }));
    expect(await getCode(guesser.post('/cards/link', { cardNumber: '1111111111' }))).toBe('too_many_attempts');
  });
});

describe('search', () => {
  it.each(['LEA', 'weber léa', '5c2', 's1', '4000 000 001'])('finds the pupil by "%s"', async (query) => {
    expect((await school.manager.get(`/people?query=${encodeURIComponent(query)}`)).body.people).toMatchObject([
      { id: pupil.id },
    ]);
  });

  it('takes wildcards literally', async () => {
    expect((await school.manager.get('/people?query=%25')).body.people).toEqual([]);
  });

  it('pages people of the same name without gaps', async () => {
    await repeatRequest(60, () => school.createUser({ lastName: 'Schmit' }));
    const firstPage = (await school.manager.get('/people?query=schmit')).body;
    const secondPage = (await school.manager.get(`/people?query=schmit&cursor=${firstPage.nextCursor}`)).body;
    expect(new Set([...firstPage.people, ...secondPage.people].map((person) => person.id)).size).toBe(60);
  });
});

it('refuses a student number that another pupil has', async () => {
  const other = await school.createUser();
  expect(await getCode(school.manager.patch(`/people/${other.id}`, { studentNumber: 's1' }))).toBe(
    'student_number_taken',
  );
});
