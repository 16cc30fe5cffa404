import { createTestPerson } from '../../dev/people';

import type { Context } from './context';
import type { Model, Person } from './model/state';

export const CLASS_NAMES = ['5C2', '6G1', '7P3'];
const FAMILY_COUNT = 14;

function addToModel(model: Model, fields: Pick<Person, 'id' | 'role'> & Partial<Person>) {
  const person: Person = {
    className: null,
    studentNumber: null,
    hasLogin: true,
    hasLeft: false,
    mergedInto: null,
    guardians: [],
    balanceCents: 0,
    entryCount: fields.balanceCents ? 1 : 0,
    dailyCapCents: null,
    allergens: [],
    guardianAllergens: [],
    freeMealPeriods: [],
    standingOrder: null,
    bookings: [],
    answersByKey: new Map(),
    ...fields,
  };
  model.people.push(person);
  return person;
}

export async function createUser(
  { model, server }: Pick<Context, 'model' | 'server'>,
  fields: Pick<Person, 'role'> & Partial<Person>,
) {
  const { id } = await createTestPerson(server.services, fields);
  return addToModel(model, { id, ...fields });
}

async function issueCard({ model, server, manager }: Context, diner: Person) {
  const cardNumber = String(4_000_000_000 + model.cards.length);
  const { card } = await server.requireSuccess('replaceCard', manager, { id: diner.id, cardNumber });
  model.cards.push({ id: card.id, cardNumber, diner, isBlocked: false });
}

async function linkGuardian({ server, manager }: Context, guardian: Person, child: Person) {
  const { linkCode } = await server.requireSuccess('issueLinkCode', manager, { id: child.id });
  await server.requireSuccess('linkChild', guardian, { studentNumber: child.studentNumber, linkCode });
  child.guardians.push(guardian);
}

async function createDiner(context: Context, fields: Parameters<typeof createUser>[1]) {
  const diner = await createUser(context, { ...fields, balanceCents: context.random.pickItem([0, 900, 5000, 9000]) });
  await issueCard(context, diner);
  return diner;
}

/** One pupil with two records: a sign-up without a code, and a roster record without a login. */
export async function createDuplicatedPupil(context: Context) {
  const { model, server, manager, random } = context;
  const fields = { className: random.pickItem(CLASS_NAMES), studentNumber: `S${model.people.length}` };
  const { profile } = await server.requireSuccess('addPupil', manager, {
    ...fields,
    firstName: 'Léa',
    lastName: 'Weber',
  });
  const rosterPupil = addToModel(model, { ...fields, id: profile.id, role: 'student', hasLogin: false });
  if (random.drawBoolean(0.7)) await issueCard(context, rosterPupil);
  await linkGuardian(context, random.pickItem(model.people.filter(({ role }) => role === 'parent')), rosterPupil);
  await createDiner(context, { role: 'student', className: fields.className });
}

/** Families of one to three pupils. Every third family has a member of staff as its second guardian. */
export async function populateSchool(context: Context) {
  const { model, random } = context;
  for (let familyIndex = 0; familyIndex < FAMILY_COUNT; familyIndex++) {
    const guardians = [await createUser(context, { role: 'parent' })];
    if (familyIndex % 3 === 0) guardians.push(await createDiner(context, { role: 'staff' }));

    const childCount = random.drawInteger(1, 3);
    for (let childIndex = 0; childIndex < childCount; childIndex++) {
      const child = await createDiner(context, {
        role: 'student',
        className: random.pickItem(CLASS_NAMES),
        studentNumber: `S${model.people.length}`,
      });
      for (const guardian of guardians) await linkGuardian(context, guardian, child);
    }
  }
}
