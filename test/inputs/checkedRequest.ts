import { ACCESS_MATRIX, CALLERS } from '../access/accessMatrix';
import { sendRawRequest, type RawRequest } from '../access/rawClient';
import type { Scenario } from '../access/scenario';

export type CallerName = (typeof CALLERS)[number];

/** Every request of the access matrix that someone may make, with those who may. */
export const ALLOWED_REQUESTS = ACCESS_MATRIX.map(([statuses, requestName]) => ({
  requestName,
  callers: CALLERS.filter((_caller, index) => statuses[index] === 200),
})).filter(({ callers }) => callers.length > 0);

/** Fails on a 5xx, a logged error, a timeout, or a refusal that changed the stored state. */
export async function sendCheckedRequest({ school, people }: Scenario, caller: CallerName, request: RawRequest) {
  const token = caller === 'signedOut' ? undefined : people[caller].token;
  const stateBefore = school.readState();

  const reply = await sendRawRequest(school.url, { ...request, token });

  expect(school.drainErrors()).toEqual([]);
  expect(reply.status).toBeLessThan(500);
  if (reply.status >= 400) expect(school.readState()).toEqual(stateBefore);
  return reply;
}
