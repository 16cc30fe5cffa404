import { WebSocket } from 'ws';

import { createApiClient, requireOk } from '../support/apiClient';
import { PASSWORD, TODAY } from '../support/school';
import { openSocket } from '../support/socketClient';

import { startStalledRequest } from './rawClient';
import { encodeRequest } from './requestEncoding';
import { startScenario, type Scenario } from './scenario';
import { buildValidRequests } from './validRequests';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const PASSWORD_CHANGE = { currentPassword: PASSWORD, newPassword: 'another password' };

let scenario: Scenario;
let school: Scenario['school'];
let people: Scenario['people'];
beforeAll(async () => {
  scenario = await startScenario();
  ({ school, people } = scenario);
});
beforeEach(() => {
  scenario.restoreState();
  school.clock.holdAt(`${TODAY}T07:00:00+01:00`);
});
afterAll(() => school.stop());

async function startSecondSession(email: string) {
  const { token } = await requireOk(school.anonymous.post('/auth/signin', { email, password: PASSWORD }));
  return createApiClient(school.url, token);
}

/** 'open', or the close code. */
async function getSocketState(client: Awaited<ReturnType<typeof openSocket>>) {
  await client.drainMessages();
  return client.socket.readyState === WebSocket.OPEN ? 'open' : client.closeCode;
}

describe.each([
  ['signing out', 'owner', () => people.owner.post('/auth/signout')],
  [
    'a password change on another device',
    'owner',
    async () => (await startSecondSession(people.owner.email)).post('/auth/password', PASSWORD_CHANGE),
  ],
  [
    'a password reset',
    'unrelatedParent',
    () => school.anonymous.post('/auth/reset', { ...scenario.codes.reset, password: 'another password' }),
  ],
  ['losing the counter role', 'counter', () => people.manager.delete(`/team/members/${people.counter.id}`)],
  ['losing the manager role', 'manager', () => people.secondManager.delete(`/team/members/${people.manager.id}`)],
  ['erasure', 'guardian', () => people.manager.post(`/people/${people.guardian.id}/erase`)],
] as const)('%s', (_title, caller, endSession) => {
  test('closes the open socket', async () => {
    const client = await openSocket(school.url, people[caller].token);
    expect(await getSocketState(client)).toBe('open');

    await requireOk(endSession());

    expect(await getSocketState(client)).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('invalidates the token for requests and new sockets', async () => {
    await requireOk(endSession());

    expect((await people[caller].get('/me')).status).toBe(401);
    expect(await getSocketState(await openSocket(school.url, people[caller].token))).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});

test('an expired token is refused for requests and new sockets', async () => {
  school.clock.holdAt('2027-04-08T07:00:00Z');

  expect((await people.owner.get('/me')).status).toBe(401);
  expect(await getSocketState(await openSocket(school.url, people.owner.token))).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test("signing out leaves another device's socket open", async () => {
  const client = await openSocket(school.url, people.owner.token);

  await requireOk((await startSecondSession(people.owner.email)).post('/auth/signout'));

  expect(await getSocketState(client)).toBe('open');
});

test('a password change leaves the socket of the changing device open', async () => {
  const client = await openSocket(school.url, people.owner.token);

  await requireOk(people.owner.post('/auth/password', PASSWORD_CHANGE));

  expect(await getSocketState(client)).toBe('open');
});

test.each([
  ['the guardian', () => people.guardian.delete(`/children/${people.owner.id}`)],
  ['a manager', () => people.manager.delete(`/diners/${people.owner.id}/guardians/${people.guardian.id}`)],
])("a link removed by %s ends only that child's pushes on an open socket", async (_remover, removeLink) => {
  const { owner, sibling, guardian, counter } = people;
  const client = await openSocket(school.url, guardian.token);
  await requireOk(removeLink());
  await client.drainMessages();

  await requireOk(counter.post('/counter/scan', { code: owner.cardNumber }));
  await requireOk(counter.post('/till/sales', { cardNumber: owner.cardNumber, amountCents: 100 }));
  await requireOk(counter.post('/till/sales', { cardNumber: sibling.cardNumber, amountCents: 100 }));

  expect(await client.drainMessages()).toEqual([expect.objectContaining({ type: 'balance', dinerId: sibling.id })]);
});

test.each(['POST /diners/:id/adjustments', 'POST /team/invitations', 'POST /roster/import'])(
  '%s is refused if the manager is removed before its body arrives',
  async (requestName) => {
    const request = encodeRequest(requestName, buildValidRequests(scenario)[requestName]!);
    const stalledRequest = await startStalledRequest(school.url, { ...request, token: people.manager.token });
    await requireOk(people.secondManager.delete(`/team/members/${people.manager.id}`));
    const stateBefore = school.readState();

    const reply = await stalledRequest.sendBody();

    expect(reply.status).toBe(401);
    expect(school.readState()).toEqual(stateBefore);
  },
);
