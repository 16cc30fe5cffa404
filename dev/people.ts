import { z } from 'zod';

import { emailSchema } from '@contract/fields';
import type { Profile } from '@contract/models/people';
import { DINER_ROLES, LANGUAGES, ROLES } from '@contract/vocabulary';

import type { Services } from '../server/context';
import { insertLogin } from '../server/db/repositories/logins';
import { startSession } from '../server/operations/accounts/sessions';
import { postEntry } from '../server/operations/money/ledger';
import { createPerson } from '../server/operations/people/people';
import { hashPassword } from '../server/passwords';

const testPersonSchema = z.object({
  role: z.enum(ROLES),
  firstName: z.string().default('Alex'),
  lastName: z.string().default('Muller'),
  email: emailSchema.optional(),
  password: z.string().optional(),
  studentNumber: z.string().nullish(),
  className: z.string().nullish(),
  language: z.enum(LANGUAGES).default('en'),
  balanceCents: z.int().min(0).default(0),
});

export type TestPerson = Profile & { email: string; token: string };

/** Makes a verified, signed-in person. A pupil with a student number is on the roster. */
export async function createTestPerson(
  services: Services,
  fields: z.input<typeof testPersonSchema>,
): Promise<TestPerson> {
  const { password, balanceCents, ...person } = testPersonSchema.parse(fields);
  const passwordHash = password === undefined ? null : await hashPassword(password);

  return services.runWrite((tx) => {
    const profile = createPerson(tx, person, person.studentNumber ? 'listed' : 'unlisted');
    const email = person.email ?? `${profile.id}@forschett.test`;
    insertLogin(tx.db, { personId: profile.id, email, passwordHash });
    if (balanceCents > 0 && DINER_ROLES.includes(profile.role)) {
      postEntry(tx, profile.id, {
        accountId: profile.id,
        type: 'adjustment',
        kind: 'cash',
        reason: 'Opening balance',
        amountCents: balanceCents,
      });
    }
    return { ...profile, email, token: startSession(tx, profile.id).token };
  });
}
