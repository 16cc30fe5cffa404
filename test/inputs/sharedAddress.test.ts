import { hash } from '@node-rs/argon2';

import { hashPassword } from '../../server/passwords';
import { sendRawRequest } from '../access/rawClient';
import { encodeRequest, type Fields } from '../access/requestEncoding';
import { IS_FULL_SIZE } from '../support/proofSize';
import { PASSWORD, startSchool, TODAY, type School } from '../support/school';
import { openSocket } from '../support/socketClient';

const PUPIL_COUNT = 1200;
/** The last sign-in waits for every other pupil's password hash. */
const TIMEOUT_MS = 300_000;

let school: School;
beforeAll(async () => {
  school = await startSchool({ now: `${TODAY}T08:25:00+01:00` });
});
afterAll(() => school.stop());

test(
  '1,200 pupils behind one address sign in, connect and book at 08:25 without being throttled',
  async () => {
    const dish = await school.publishDish(TODAY, { capacity: PUPIL_COUNT });
    const pupils = await Promise.all(
      Array.from({ length: PUPIL_COUNT }, () => school.createUser({ balanceCents: 450 })),
    );
    // Verification takes its cost from the stored hash, so the quick run keeps the full number of pupils.
    const passwordHash = await (IS_FULL_SIZE ? hashPassword(PASSWORD) : hash(PASSWORD, { memoryCost: 8, timeCost: 1 }));
    school.db.execute('UPDATE logins SET password_hash = ?', passwordHash);
    const replyCounts: Record<string, number> = {};

    async function sendAndCount(requestName: string, fields: Fields, token?: string) {
      const request = { ...encodeRequest(requestName, fields), token, timeoutMs: TIMEOUT_MS };
      const { status, body } = await sendRawRequest(school.url, request);
      const key = `${requestName} ${status}`;
      replyCounts[key] = (replyCounts[key] ?? 0) + 1;
      return body;
    }

    const pushedBalances = await Promise.all(
      pupils.map(async ({ email }, index) => {
        if (index % 10 === 0) await sendAndCount('POST /auth/signin', { email, password: 'mistyped' });
        const { token } = await sendAndCount('POST /auth/signin', { email, password: PASSWORD });
        const client = await openSocket(school.url, token);
        await sendAndCount('GET /menus', { from: TODAY, to: TODAY }, token);
        await sendAndCount('POST /bookings', { dishOptionId: dish.id }, token);
        return (await client.drainMessages()).map((message) => message.balanceCents);
      }),
    );

    expect(replyCounts).toEqual({
      'POST /auth/signin 401': 120,
      'POST /auth/signin 200': 1200,
      'GET /menus 200': 1200,
      'POST /bookings 200': 1200,
    });
    expect(pushedBalances).toEqual(Array(PUPIL_COUNT).fill([0]));
  },
  TIMEOUT_MS,
);
