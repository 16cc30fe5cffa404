import { buildForm } from '../support/apiClient';
import { NEXT_WEEK, TODAY, TOMORROW, type User } from '../support/school';

import { getCode, school } from './harness';

function importRoster(rows: string[], query = '?apply=true') {
  const file = Buffer.from(['student number,first name,last name,class,card number', ...rows].join('\n'));
  return school.manager.post(`/roster/import${query}`, buildForm({ file }));
}

function importMenus(rows: string[]) {
  const file = Buffer.from(['Date;Nom;Description;Allergènes;Prix;Capacité', ...rows].join('\n'));
  return school.manager.post('/menus/import?apply=true', buildForm({ file }));
}

async function listPeople() {
  return (await school.manager.get('/people')).body.people;
}

async function issueLetters(kind: string) {
  return (await school.manager.post('/roster/letters', { kind, className: '5c2' })).body.letters;
}

describe('the roster import', () => {
  const ROWS = ['1,Léa,Weber,5C2,4021 775 308', '2,Tom,Weber,7C1,'];

  it('changes nothing in a preview', async () => {
    expect((await importRoster(ROWS, '')).body).toMatchObject({
      rows: [{ studentNumber: '1', cardNumber: '4021775308' }, { cardNumber: null }],
      problems: [],
    });
    expect(await listPeople()).toEqual([]);
  });

  it('applies nothing if one row has a problem', async () => {
    expect((await importRoster([...ROWS, '3,Nora,,3CB,'])).body).toMatchObject({
      code: 'import_has_problems',
      problems: [{ line: 4, column: 'last name' }],
    });
    expect(await listPeople()).toEqual([]);
  });

  it('changes nothing when run again, not even a card blocked since', async () => {
    await importRoster(ROWS);
    await school.manager.post(`/cards/${school.db.getValue('SELECT id FROM cards')}/block`);
    const databaseBefore = school.db.connection.serialize();
    expect((await importRoster(ROWS)).body.applied).toBe(true);
    expect(school.db.connection.serialize().equals(databaseBefore)).toBe(true);
  });

  it('moves classes, lists leavers with their balances and removes nobody', async () => {
    await school.createPupil({ studentNumber: '1' });
    await school.createPupil({ studentNumber: '9', firstName: 'Pit' });
    expect((await importRoster(['1,Léa,Weber,4C2,'])).body.leavers).toMatchObject([
      { firstName: 'Pit', balanceCents: 2000 },
    ]);
    expect(await listPeople()).toMatchObject([
      { className: '4C2', rosterStatus: 'listed' },
      { firstName: 'Pit', rosterStatus: 'left' },
    ]);
  });

  it("does not give a leaver's wallet to a newcomer with the same number", async () => {
    await school.manager.patch(`/people/${(await school.createPupil({ studentNumber: '1' })).id}`, { hasLeft: true });
    expect((await importRoster(['1,Yara,Costa,7C1,'])).body.problems).toMatchObject([{ code: 'number_reused' }]);
  });

  it("names a card that is another pupil's, and a number that lost its zeros", async () => {
    const { cardNumber } = await school.createPupil({ studentNumber: '007' });
    expect((await importRoster([`1,Tom,Weber,7C1,${cardNumber}`, '7,Léa,Weber,5C2,'], '')).body.problems).toMatchObject(
      [
        { line: 2, code: 'card_taken' },
        { line: 3, code: 'number_shortened' },
      ],
    );
  });
});

describe('the menu import', () => {
  const ROWS = ['08/01/2027;Moules;;;4,90;60', '11/01/2027;Quiche;;Œufs, lait;4,50 €;80'];

  it('adds drafts and leaves a published day alone', async () => {
    await school.publishDish(TOMORROW);
    await importMenus(ROWS);
    expect((await school.manager.get(`/menus?from=${TOMORROW}&to=${NEXT_WEEK[0]}`)).body.days).toMatchObject([
      { published: true, options: [{ name: 'Baked salmon' }] },
      { published: false, options: [{ name: 'Quiche', allergens: ['eggs', 'milk'], priceCents: 450 }] },
    ]);
  });

  it('changes nothing when run again', async () => {
    await importMenus(ROWS);
    expect((await importMenus(ROWS)).body.days).toMatchObject([{ change: 'unchanged' }, { change: 'unchanged' }]);
  });
});

describe('a pupil who signed up without a code', () => {
  let pupil: User;
  let rosterPupil: { id: string; studentNumber: string };
  let parent: User;

  beforeEach(async () => {
    pupil = await school.createUser({ firstName: 'Lea', balanceCents: 2000 });
    rosterPupil = (
      await school.manager.post('/roster/pupils', {
        studentNumber: '1',
        firstName: 'Léa',
        lastName: 'Weber',
        className: '5C2',
      })
    ).body.profile;
    parent = await school.createGuardian([rosterPupil]);
    await school.manager.post(`/diners/${rosterPupil.id}/adjustments`, {
      kind: 'cash',
      amountCents: 1000,
      reason: 'Cash',
    });
  });

  async function claimRecord() {
    return pupil.post('/roster/claim', { claimCode: (await issueLetters('claim'))[0].codes[0] });
  }

  it('moves their money by a pair of entries', async () => {
    await claimRecord();
    const wallet = (await pupil.get('/wallet')).body;
    expect(wallet).toMatchObject({ dinerId: rosterPupil.id, balanceCents: 3000 });
    expect(wallet.transactions.map((entry: any) => entry.amountCents)).toEqual([2000, -2000, 1000, 2000]);
  });

  it('gets a doubled booking refunded', async () => {
    const dish = await school.publishDish();
    await pupil.bookDish(dish);
    await parent.bookDish(dish, { dinerId: rosterPupil.id });
    await claimRecord();
    expect(await pupil.listBookings(rosterPupil.id)).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
    expect(await pupil.getBalance(rosterPupil.id)).toBe(2550);
  });

  it('keeps, of a doubled booking, the dish that matches no allergy', async () => {
    const [salmon, rice] = await school.publishMenu(TOMORROW, [{}, { name: 'Rice', allergens: [] }]);
    await pupil.patch(`/diners/${pupil.id}/preferences`, { allergens: ['fish'] });
    await pupil.bookDish(rice);
    await parent.bookDish(salmon, { dinerId: rosterPupil.id });
    await claimRecord();
    expect((await pupil.get('/bookings?status=booked')).body.bookings).toMatchObject([{ dishName: 'Rice' }]);
  });

  it("is announced to the roster record's guardians", async () => {
    await claimRecord();
    expect(await parent.listMailSubjects()).toEqual(['Léa now has a login']);
  });

  it('loses a wrongly claimed record when a manager removes the login', async () => {
    await claimRecord();
    await school.manager.delete(`/diners/${rosterPupil.id}/login`);
    expect((await pupil.get('/me')).status).toBe(401);
    expect(await issueLetters('claim')).toHaveLength(1);
  });

  it('keeps their past bookings', async () => {
    await pupil.bookDish(await school.publishDish(TODAY));
    await school.setTime(TOMORROW, '09:00');
    await claimRecord();
    expect(await parent.listBookings(rosterPupil.id)).toMatchObject([{ date: TODAY, status: 'missed' }]);
  });

  it("keeps both records' allergies and flags a booking that now matches", async () => {
    await pupil.bookDish(await school.publishDish());
    await pupil.patch(`/diners/${pupil.id}/preferences`, { allergens: ['milk'] });
    await parent.patch(`/diners/${rosterPupil.id}/preferences`, { allergens: ['fish'] });
    await claimRecord();
    expect((await pupil.get(`/diners/${rosterPupil.id}/preferences`)).body.preferences).toMatchObject({
      allergens: ['fish', 'milk'],
      guardianAllergens: ['fish'],
    });
    expect(await pupil.listBookings(rosterPupil.id)).toMatchObject([{ flaggedAllergens: ['fish'] }]);
  });

  it('keeps both meals of a day on which both records were served', async () => {
    const dish = await school.publishDish(TODAY);
    for (const { reference } of [
      await pupil.bookDish(dish),
      await parent.bookDish(dish, { dinerId: rosterPupil.id }),
    ]) {
      await school.manager.post('/counter/scan', { code: reference });
    }
    await claimRecord();
    expect(await pupil.listBookings(rosterPupil.id)).toMatchObject(
      Array(2).fill({ dinerId: rosterPupil.id, status: 'served' }),
    );
  });

  it("loses their standing order when the roster record is a leaver's", async () => {
    await pupil.patch(`/diners/${pupil.id}/preferences`, { standingWeekdays: [1] });
    await school.manager.patch(`/people/${rosterPupil.id}`, { hasLeft: true });
    await school.manager.post(`/diners/${pupil.id}/merge`, { rosterDinerId: rosterPupil.id });
    expect((await pupil.get(`/diners/${rosterPupil.id}/preferences`)).body.preferences.standingWeekdays).toEqual([]);
  });

  it('is credited a top-up that was pending during the join', async () => {
    const { checkoutUrl } = (await pupil.post('/topups', { amountCents: 1500, method: 'card' })).body;
    await claimRecord();
    school.provider.state.behavior.outcome = 'succeed';
    await fetch(checkoutUrl);
    expect(await pupil.getBalance(rosterPupil.id)).toBe(4500);
  });

  it('cannot use a code that a reprint has voided', async () => {
    const [{ codes }] = await issueLetters('claim');
    await issueLetters('claim');
    expect(await getCode(pupil.post('/roster/claim', { claimCode: codes[0] }))).toBe('invalid_claim_code');
  });

  it("cannot turn their letter's code into a guardian's link", async () => {
    const [{ codes }] = await issueLetters('claim');
    expect(
      await getCode(
        (await school.createGuardian([])).post('/children/link', { studentNumber: '1', linkCode: codes[0] }),
      ),
    ).toBe('invalid_link');
  });
});
