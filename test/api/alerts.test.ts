import { buildForm } from '../support/apiClient';
import { NEXT_WEEK, TODAY, TOMORROW, type Pupil, type User } from '../support/school';

import { school } from './harness';

const SATURDAY = '2027-01-09';
const SUBJECTS = {
  bookingConfirmation: 'Lunch is booked for Léa',
  lowBalance: 'Low balance for Léa',
  missedMeal: 'Léa missed a booked lunch',
  nothingBooked: 'Nothing booked for Léa next week',
  supportReply: 'The canteen has replied',
};

let child: Pupil;
let parent: User;
beforeEach(async () => {
  child = await school.createPupil();
  parent = await school.createGuardian([child]);
  await parent.patch(`/diners/${child.id}/preferences`, { lowBalanceCents: 1800 });
  await school.publishDish(NEXT_WEEK[0]);
});

async function bookThisWeek() {
  for (const date of [TODAY, TOMORROW]) await child.bookDish(await school.publishDish(date));
}

async function countMails(subject: string) {
  return (await parent.listMailSubjects()).filter((candidate) => candidate === subject).length;
}

it.each(Object.entries(SUBJECTS))('switching off %s stops that alert and no other', async (kind, mutedSubject) => {
  await parent.put(`/alerts/${kind}`, { enabled: false });
  await bookThisWeek();
  await school.manager.post('/support/messages', buildForm({ text: 'Hello', threadOwnerId: parent.id }));
  await school.setTime(SATURDAY, '10:00');
  expect(new Set(await parent.listMailSubjects())).toEqual(
    new Set(Object.values(SUBJECTS).filter((subject) => subject !== mutedSubject)),
  );
});

it("writes to each recipient in that recipient's language", async () => {
  await parent.patch('/me', { language: 'fr' });
  await child.bookDish(await school.publishDish());
  expect(await parent.listMailSubjects()).toContain('Repas réservé pour Léa');
  expect(await child.listMailSubjects()).toContain('Lunch is booked for Léa');
});

describe('the low balance alert', () => {
  it('comes once per crossing', async () => {
    for (const amountCents of [-300, -300, 600, -300])
      await school.manager.post(`/diners/${child.id}/adjustments`, { amountCents, kind: 'correction', reason: 'Test' });
    expect(await countMails(SUBJECTS.lowBalance)).toBe(2);
  });

  it('does not take a change of dish for a second crossing', async () => {
    const [first, second] = await school.publishMenu(TOMORROW, [{}, { name: 'Pasta' }]);
    await child.post(`/bookings/${(await child.bookDish(first)).id}/change`, { dishOptionId: second.id });
    expect(await countMails(SUBJECTS.lowBalance)).toBe(1);
  });
});

describe('the "nothing booked" reminder', () => {
  it('comes once a week', async () => {
    await bookThisWeek();
    for (const date of [TOMORROW, SATURDAY]) await school.setTime(date, '18:00');
    expect(await countMails(SUBJECTS.nothingBooked)).toBe(1);
  });

  it('skips those who do not usually eat', async () => {
    await school.setTime(SATURDAY, '10:00');
    expect(await countMails(SUBJECTS.nothingBooked)).toBe(0);
  });

  it('is not sent before a holiday', async () => {
    await bookThisWeek();
    await school.manager.post('/holidays', { name: 'Break', from: NEXT_WEEK[0], to: NEXT_WEEK[4] });
    await school.setTime(SATURDAY, '10:00');
    expect(await countMails(SUBJECTS.nothingBooked)).toBe(0);
  });

  it('is not sent once a day is booked', async () => {
    await bookThisWeek();
    await child.bookDish(await school.publishDish(NEXT_WEEK[1]));
    await school.setTime(SATURDAY, '10:00');
    expect(await countMails(SUBJECTS.nothingBooked)).toBe(0);
  });
});
