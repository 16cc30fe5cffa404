import { TODAY, TOMORROW, type Pupil, type User } from '../support/school';

import { getCode, school } from './harness';

let child: Pupil;
let parent: User;
beforeEach(async () => {
  child = await school.createPupil();
  parent = await school.createGuardian([child]);
});

function recordAllergies(actor: User, allergens: string[]) {
  return actor.patch(`/diners/${child.id}/preferences`, { allergens });
}

it.each([
  ['child', 'child', undefined, 'allergen_conflict'],
  ['child', 'child', true, undefined],
  ['parent', 'child', true, 'allergen_conflict'],
  ['parent', 'parent', undefined, 'allergen_conflict'],
  ['parent', 'parent', ['milk'], 'allergen_conflict'],
  ['parent', 'parent', ['fish'], undefined],
] as const)(
  'with an allergy set by the %s, a booking by the %s that accepts %j answers with the code %s',
  async (setter, booker, acceptAllergens, code) => {
    const actors = { child, parent };
    await recordAllergies(actors[setter], ['fish']);
    expect(
      await getCode(
        actors[booker].post('/bookings', {
          dinerId: child.id,
          dishOptionId: (await school.publishDish()).id,
          acceptAllergens,
        }),
      ),
    ).toBe(code);
  },
);

it('guards a change of dish', async () => {
  const [salmon, pasta] = await school.publishMenu(TOMORROW, [{}, { name: 'Pasta', allergens: [] }]);
  await recordAllergies(parent, ['fish']);
  expect(
    await getCode(child.post(`/bookings/${(await child.bookDish(pasta)).id}/change`, { dishOptionId: salmon.id })),
  ).toBe('allergen_conflict');
});

it('guards the week booking', async () => {
  await recordAllergies(parent, ['fish']);
  const { results } = (
    await child.post('/bookings/week', { choices: [{ dishOptionId: (await school.publishDish()).id }] })
  ).body;
  expect(results).toMatchObject([{ code: 'allergen_conflict' }]);
});

it("keeps a guardian's entry from the child, even after the child saved it too", async () => {
  await recordAllergies(parent, ['nuts']);
  await recordAllergies(child, ['nuts', 'milk']);
  expect(await getCode(recordAllergies(child, ['milk']))).toBe('guardian_only');
});

describe('a match that arises after booking', () => {
  it('is flagged and mailed when the dish changes', async () => {
    const dish = await school.publishDish();
    await recordAllergies(parent, ['nuts']);
    await child.bookDish(dish);
    await school.publishDish(TOMORROW, { id: dish.id, allergens: ['fish', 'nuts'] });
    expect(await child.listBookings()).toMatchObject([{ flaggedAllergens: ['nuts'] }]);
    expect(await parent.listMailSubjects()).toContain('Allergy warning for Léa');
  });

  it('is mailed once when the allergies change', async () => {
    await child.bookDish(await school.publishDish());
    await recordAllergies(parent, ['fish']);
    await recordAllergies(parent, ['fish', 'soy']);
    expect(await parent.listMailSubjects()).toEqual(['Lunch is booked for Léa', 'Allergy warning for Léa']);
  });

  it("overrides the child's own confirmation once a guardian sets the allergy", async () => {
    await recordAllergies(child, ['fish']);
    await child.bookDish(await school.publishDish(), { acceptAllergens: true });
    await recordAllergies(parent, ['fish']);
    expect(await child.listBookings()).toMatchObject([{ flaggedAllergens: ['fish'] }]);
  });

  it("loses its flag with the guardian's confirmation only", async () => {
    const path = `/bookings/${(await child.bookDish(await school.publishDish())).id}/accept-allergens`;
    await recordAllergies(parent, ['fish']);
    expect(await getCode(child.post(path, { acceptAllergens: ['fish'] }))).toBe('allergen_conflict');
    expect((await parent.post(path, { acceptAllergens: ['fish'] })).body.booking.flaggedAllergens).toEqual([]);
  });
});

it("shows even a confirmed match on the kitchen's list and at the counter", async () => {
  await recordAllergies(parent, ['fish', 'nuts']);
  await parent.bookDish(await school.publishDish(TODAY), { dinerId: child.id, acceptAllergens: true });
  expect((await school.manager.get(`/kitchen/${TODAY}`)).body.meals).toMatchObject([{ allergyMatches: ['fish'] }]);
  expect((await school.manager.post('/counter/scan', { code: child.cardNumber })).body.allergyMatches).toEqual([
    'fish',
  ]);
});

it('warns the family when a dish served today turns out to match', async () => {
  const dish = await school.publishDish(TODAY);
  await recordAllergies(parent, ['nuts']);
  await school.manager.post('/counter/scan', { code: (await child.bookDish(dish)).reference });
  await school.publishDish(TODAY, { id: dish.id, allergens: ['fish', 'nuts'] });
  expect((await school.readMail(parent.email)).at(-1)?.text).toContain('already been served');
});

it("refuses an edit that started before another guardian's entry", async () => {
  await recordAllergies(await school.createGuardian([child]), ['nuts']);
  expect(
    await getCode(parent.patch(`/diners/${child.id}/preferences`, { allergens: ['milk'], expectedAllergens: [] })),
  ).toBe('allergies_changed');
});

it("mails the family when a guardian's entry is removed", async () => {
  await recordAllergies(parent, ['nuts']);
  await recordAllergies(await school.createGuardian([child]), []);
  expect(await parent.listMailSubjects()).toContain('An allergy was removed for Léa');
});
