import { ENDPOINTS } from '@contract/endpoints';

import { ACCESS_MATRIX, CALLERS } from './accessMatrix';
import { sendRawRequest } from './rawClient';
import { encodeRequest, getEndpoint, getRoute } from './requestEncoding';
import { startScenario, type Scenario } from './scenario';
import { buildValidRequests, prepareRequest } from './validRequests';

type CallerName = (typeof CALLERS)[number];

const CELLS = ACCESS_MATRIX.flatMap(([statuses, requestName]) =>
  CALLERS.map((caller, index) => [requestName, caller, statuses[index]] as const),
);

let scenario: Scenario;
beforeAll(async () => {
  scenario = await startScenario();
});
afterAll(() => scenario.school.stop());

async function sendCellRequest(requestName: string, caller: CallerName) {
  const { school, people } = scenario;
  await prepareRequest(scenario, requestName);
  const stateBefore = school.readState();
  const reply = await sendRawRequest(school.url, {
    ...encodeRequest(requestName, buildValidRequests(scenario)[requestName]!),
    token: caller === 'signedOut' ? undefined : people[caller].token,
  });
  return { reply, stateBefore, stateAfter: school.readState() };
}

/** Values that no reply to `caller` may contain, even an allowed one. */
function listHiddenValues(caller: CallerName): string[] {
  const { owner, guardian, secondGuardian, formerGuardian } = scenario.people;
  const { draftDish, message, formerGuardianPayment } = scenario.records;
  const hiddenFromFamily = [draftDish.id, secondGuardian.email];
  switch (caller) {
    case 'manager':
      return [];
    case 'owner':
      return hiddenFromFamily;
    case 'guardian':
      return [...hiddenFromFamily, message.text, formerGuardian.email, formerGuardianPayment.id];
    case 'counter':
      return [...hiddenFromFamily, message.text, owner.email, 'priceCents'];
    default:
      return [...hiddenFromFamily, message.text, owner.id, owner.firstName, owner.cardNumber, guardian.id];
  }
}

test('the matrix has a row for every endpoint and for no other route', () => {
  const matrixRoutes = new Set(ACCESS_MATRIX.map(([, requestName]) => getRoute(requestName)));
  const contractRoutes = Object.values(ENDPOINTS).map(({ method, path }) => `${method} ${path}`);

  expect([...matrixRoutes].sort()).toEqual(contractRoutes.sort());
});

test.each(CELLS.filter(([, , status]) => status === 200))('%s succeeds for %s', async (requestName, caller) => {
  const { method, output } = getEndpoint(requestName);

  const { reply, stateBefore, stateAfter } = await sendCellRequest(requestName, caller);

  expect(reply).toMatchObject({ status: 200 });
  if (typeof output === 'string') expect(reply.text).not.toBe('');
  else expect(output.safeParse(reply.body).error).toBeUndefined();
  if (method !== 'GET') expect(stateAfter).not.toEqual(stateBefore);
  expect(listHiddenValues(caller).filter((value) => reply.text.includes(value))).toEqual([]);
});

test.each(CELLS.filter(([, , status]) => status !== 200))(
  '%s is refused for %s with %i',
  async (requestName, caller, expectedStatus) => {
    const { reply, stateBefore, stateAfter } = await sendCellRequest(requestName, caller);

    expect(reply.status === 404 ? 403 : reply.status).toBe(expectedStatus);
    expect(Object.keys(reply.body).filter((key) => key !== 'issues')).toEqual(['code', 'message']);
    expect(stateAfter).toEqual(stateBefore);
  },
);
