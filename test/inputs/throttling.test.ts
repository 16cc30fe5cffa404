import { encodeRequest, type Fields } from '../access/requestEncoding';
import { startScenario, type Scenario } from '../access/scenario';
import { buildValidRequests } from '../access/validRequests';
import { requireOk } from '../support/apiClient';
import { PASSWORD, TODAY } from '../support/school';

import { sendCheckedRequest, type CallerName } from './checkedRequest';

let scenario: Scenario;
beforeAll(async () => {
  scenario = await startScenario();
});
beforeEach(() => {
  scenario.restoreState();
  setTime('07:00:00');
});
afterAll(() => scenario.school.stop());

function setTime(time: string) {
  scenario.school.clock.holdAt(`${TODAY}T${time}+01:00`);
}

function sendRequest(requestName: string, caller: CallerName, changes: Fields = {}) {
  const fields = { ...buildValidRequests(scenario)[requestName], ...changes };
  return sendCheckedRequest(scenario, caller, encodeRequest(requestName, fields));
}

test.each([
  ['POST /auth/signin', 8, '07:05:00', 'signedOut', { password: 'guess' }],
  ['POST /auth/signin', 8, '07:05:00', 'signedOut', { email: 'unknown@school.test' }],
  ['POST /auth/password', 8, '07:05:00', 'owner', { currentPassword: 'guess' }],
  ['POST /auth/verify', 5, '08:00:00', 'signedOut', { code: 'guess' }],
  ['POST /auth/reset', 5, '08:00:00', 'signedOut', { code: 'guess' }],
  ['POST /auth/invitation', 5, '08:00:00', 'signedOut', { code: 'guess' }],
  ['POST /auth/signup', 5, '08:00:00', 'signedOut', {}],
  ['POST /auth/resend', 5, '08:00:00', 'signedOut', { email: 'unknown@school.test' }],
  ['POST /auth/forgot', 5, '08:00:00', 'signedOut', {}],
  ['POST /children/link', 5, '07:15:00', 'guardian', { linkCode: 'guess' }],
  ['POST /roster/claim', 5, '07:15:00', 'owner', { claimCode: 'guess' }],
  ['POST /cards/link', 10, '08:00:00', 'owner', {}],
  ['POST /topups', 60, '08:00:00', 'otherPupil', { dinerId: undefined }],
  ['POST /support/messages', 120, '08:00:00', 'otherPupil', { threadOwnerId: undefined, photo: undefined }],
  ['GET /people/:id/export', 20, '08:00:00', 'owner', {}],
] as const)('%s allows %i attempts from 07:00 to %s (%s, %j)', async (requestName, limit, endTime, caller, changes) => {
  const statuses: number[] = [];
  while (statuses.length <= limit) statuses.push((await sendRequest(requestName, caller, changes)).status);
  expect(statuses.indexOf(429)).toBe(limit);

  setTime(endTime);

  expect((await sendRequest(requestName, caller, changes)).status).toBe(statuses[0]);
});

describe("after a classmate's wrong passwords have locked the sign-in", () => {
  async function signIn(password: string, email = scenario.people.owner.email) {
    return (await sendRequest('POST /auth/signin', 'signedOut', { email, password })).status;
  }

  beforeEach(async () => {
    for (let attempt = 0; attempt < 20; attempt++) await signIn('guess');
    expect(await signIn(PASSWORD)).toBe(429);
  });

  test('the pupil signs in five minutes later, although the guessing went on', async () => {
    setTime('07:04:59');
    expect(await signIn('guess')).toBe(429);

    setTime('07:05:00');

    expect(await signIn(PASSWORD)).toBe(200);
  });

  test('the pupil still books on a phone that is signed in', async () => {
    expect((await sendRequest('POST /bookings', 'owner')).status).toBe(200);
  });

  test('a password reset lets the pupil in at once', async () => {
    const { anonymous, readMailedCode } = scenario.school;
    const { email } = scenario.people.owner;

    await requireOk(anonymous.post('/auth/forgot', { email }));
    await requireOk(
      anonymous.post('/auth/reset', { email, code: await readMailedCode(email), password: 'new secret' }),
    );

    expect(await signIn('new secret')).toBe(200);
  });

  test('another pupil at the same address signs in', async () => {
    expect(await signIn(PASSWORD, scenario.people.otherPupil.email)).toBe(200);
  });
});

test('parallel wrong passwords get no more attempts than sequential ones', async () => {
  const replies = await Promise.all(
    Array.from({ length: 30 }, () => sendRequest('POST /auth/signin', 'signedOut', { password: 'guess' })),
  );

  expect(replies.filter(({ status }) => status === 401)).toHaveLength(8);
});
