import type { Profile } from '@contract/models/people';

import type { Services, Transaction } from '../../server/context';
import { replaceCard } from '../../server/operations/people/cards';
import { issueLinkCode, linkChild } from '../../server/operations/people/guardians';
import { changePreferences } from '../../server/operations/people/preferences';
import { addPupil } from '../../server/operations/people/roster';
import { createTestPerson } from '../people';

export const SAMPLE_PASSWORD = 'gudden-appetit';
export const SAMPLE_CARD_NUMBER = '4021775308';

export const SAMPLE_LOGINS = {
  pupil: {
    role: 'student',
    email: 'pupil@forschett.test',
    firstName: 'Léa',
    lastName: 'Weber',
    className: '5C2',
    studentNumber: '2027001',
  },
  parent: { role: 'parent', email: 'parent@forschett.test', firstName: 'Anne', lastName: 'Weber' },
  teacher: { role: 'staff', email: 'teacher@forschett.test', firstName: 'Marc', lastName: 'Hoffmann' },
  counter: { role: 'counter', email: 'counter@forschett.test', firstName: 'Paulo', lastName: 'Ferreira' },
  manager: { role: 'manager', email: 'manager@forschett.test', firstName: 'Claudine', lastName: 'Thill' },
} as const;

const FIRST_NAMES =
  'Noah Emma Luca Chloé Diogo Inês Ben Zoé Mathis Lara Gonçalo Mia Félix Sofia Jos Amira Pit Elena'.split(' ');
const LAST_NAMES = 'Schmit Muller Pereira Wagner Kieffer Santos Reuter Schroeder Klein Gonçalves Faber'.split(' ');
const CLASS_NAMES = ['7C1', '6G3', '5C2', '3CB'];
const OTHER_PUPIL_COUNT = 36;

export type SamplePeople = Record<keyof typeof SAMPLE_LOGINS, Profile> & {
  children: Profile[];
  otherPupils: Profile[];
};

function addSamplePupil(tx: Transaction, manager: Profile, index: number, names: Partial<Profile> = {}): Profile {
  return addPupil(tx, manager, {
    studentNumber: String(2027002 + index),
    firstName: names.firstName ?? FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
    lastName: names.lastName ?? LAST_NAMES[index % LAST_NAMES.length] ?? '',
    className: CLASS_NAMES[index % CLASS_NAMES.length] ?? '',
    cardNumber: String(4021776000 + index * 37),
  }).profile;
}

export async function createSamplePeople(services: Services): Promise<SamplePeople> {
  const createLogin = (name: keyof typeof SAMPLE_LOGINS): Promise<Profile> =>
    createTestPerson(services, { ...SAMPLE_LOGINS[name], password: SAMPLE_PASSWORD });
  const [pupil, parent, teacher, counter, manager] = await Promise.all([
    createLogin('pupil'),
    createLogin('parent'),
    createLogin('teacher'),
    createLogin('counter'),
    createLogin('manager'),
  ]);

  const { brother, sister, teachersChild, otherPupils } = await services.runWrite((tx) => {
    replaceCard(tx, manager, { id: pupil.id, cardNumber: SAMPLE_CARD_NUMBER });
    return {
      brother: addSamplePupil(tx, manager, 0, { firstName: 'Tom', lastName: 'Weber' }),
      teachersChild: addSamplePupil(tx, manager, 1, { firstName: 'Jil', lastName: 'Hoffmann' }),
      sister: addSamplePupil(tx, manager, 3, { firstName: 'Nora', lastName: 'Weber' }),
      otherPupils: Array.from({ length: OTHER_PUPIL_COUNT }, (_, index) => addSamplePupil(tx, manager, 4 + index)),
    };
  });

  const links = [
    [parent, pupil],
    [parent, brother],
    [parent, sister],
    [teacher, teachersChild],
  ] as const;
  for (const [guardian, child] of links) {
    const { linkCode } = await services.runWrite((tx) => issueLinkCode(tx, manager, child));
    await linkChild(services, guardian, { studentNumber: child.studentNumber ?? '', linkCode });
  }
  await services.runWrite((tx) => {
    changePreferences(tx, parent, { id: pupil.id, allergens: ['nuts'], lowBalanceCents: 1000 });
    changePreferences(tx, parent, { id: brother.id, dailyCafeteriaCapCents: 300 });
  });

  return {
    pupil,
    parent,
    teacher,
    counter,
    manager,
    children: [pupil, brother, sister],
    otherPupils: [teachersChild, ...otherPupils],
  };
}
