import fc from 'fast-check';

import { encodeRequest, getEndpoint, type Fields } from '../access/requestEncoding';
import { startScenario, type Scenario } from '../access/scenario';
import { buildValidRequests, prepareRequest } from '../access/validRequests';

import { ALLOWED_REQUESTS, sendCheckedRequest, type CallerName } from './checkedRequest';
import { createMutatedFieldsArbitrary } from './fieldMutations';
import { getRunParameters } from './runParameters';

let scenario: Scenario;
beforeAll(async () => {
  scenario = await startScenario();
});
afterAll(() => scenario.school.stop());

async function sendFields(requestName: string, caller: CallerName, fields: Fields) {
  const reply = await sendCheckedRequest(scenario, caller, encodeRequest(requestName, fields));
  const { output } = getEndpoint(requestName);
  if (reply.status === 200 && typeof output !== 'string' && hasEveryPathParameter(requestName, fields)) {
    expect(output.safeParse(reply.body).error).toBeUndefined();
  }
  return reply;
}

/** An empty parameter can turn the path into another endpoint's, such as /people/ for /people/:id. */
function hasEveryPathParameter(requestName: string, fields: Fields) {
  return [...requestName.matchAll(/:(\w+)/g)].every(([, name]) => fields[name!]);
}

test.each(ALLOWED_REQUESTS)('$requestName handles mutated fields', async ({ requestName, callers }) => {
  const fieldsArbitrary = createMutatedFieldsArbitrary(scenario, requestName);
  let operationCallCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...callers), fieldsArbitrary, async (caller, fields) => {
      await prepareRequest(scenario, requestName);
      const reply = await sendFields(requestName, caller, fields);
      if (reply.body?.code !== 'invalid_input') operationCallCount++;
    }),
    getRunParameters({ quick: 12, full: 80 }),
  );

  expect(operationCallCount).toBeGreaterThan(0);
});

test('sequences of valid and mutated requests are handled, whatever state the earlier ones left', async () => {
  const validRequests = buildValidRequests(scenario);
  const stepArbitraries = ALLOWED_REQUESTS
    // Signing out would turn most later steps into 401s.
    .filter(({ requestName }) => requestName !== 'POST /auth/signout')
    .map(({ requestName, callers }) =>
      fc.tuple(
        fc.constant(requestName),
        fc.constantFrom(...callers),
        fc.oneof(fc.constant(validRequests[requestName]!), createMutatedFieldsArbitrary(scenario, requestName)),
      ),
    );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(...stepArbitraries), { maxLength: 120, size: 'max' }), async (steps) => {
      scenario.restoreState();
      for (const step of steps) await sendFields(...step);
    }),
    getRunParameters({ quick: 5, full: 50 }),
  );
});
