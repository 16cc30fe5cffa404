import { readFileSync } from 'node:fs';

import { openSocket } from '../support/socketClient';

import { CALLERS } from './accessMatrix';
import { sendRawRequest } from './rawClient';
import { openRawSocket } from './rawSocket';
import { encodeRequest } from './requestEncoding';
import { startScenario, type Scenario } from './scenario';
import { buildValidRequests } from './validRequests';

const FAMILY = ['owner', 'guardian'];
const CANTEEN = ['counter', 'manager'];
const MENU_READERS = ['owner', 'otherPupil', 'staffDiner', 'guardian', 'formerGuardian', 'manager'];

/** A request, its sender, and every push that it causes with the exact recipients, in the order of CALLERS. */
const PUSH_MATRIX = [
  ['POST /bookings', 'guardian', { balance: FAMILY }],
  ['POST /bookings/:id/cancel', 'owner', { balance: FAMILY, counter: CANTEEN }],
  ['POST /till/sales', 'counter', { balance: FAMILY }],
  ['POST /diners/:id/adjustments', 'manager', { balance: FAMILY }],
  ['POST /office/payments/:id/recheck', 'manager', { balance: FAMILY, payments: ['owner'] }],
  ['POST /counter/scan', 'counter', { bookings: FAMILY, counter: CANTEEN }],
  ['PUT /menus/:date', 'manager', { menus: MENU_READERS, bookings: FAMILY }],
  ['POST /menus/publish', 'manager', { menus: MENU_READERS }],
  ['POST /menus/copy', 'manager', { menus: ['manager'] }],
  ['POST /menus/:date/close', 'manager', { menus: MENU_READERS, balance: FAMILY }],
  ['DELETE /holidays/:id', 'manager', { menus: MENU_READERS }],
  ['POST /support/messages', 'owner', { support: ['owner', 'manager'] }],
  ['POST /support/messages', 'manager', { support: ['owner', 'manager'] }],
  ['PATCH /diners/:id/preferences (allergies)', 'guardian', { me: FAMILY, diners: FAMILY }],
  ['POST /cards/:id/block', 'manager', { me: FAMILY }],
  ['POST /diners/:id/free-meals', 'manager', { me: FAMILY }],
  ['PATCH /people/:id', 'manager', { me: FAMILY }],
  ['PATCH /me', 'owner', { me: ['owner'] }],
  ['POST /children/link', 'staffDiner', { me: ['staffDiner'], balance: ['staffDiner'] }],
  ['DELETE /children/:childId', 'guardian', { me: ['guardian'] }],
] as const;

/** The app derives these from a balance push, so the server sends them to nobody. */
const CLIENT_ONLY_TOPICS = ['wallet'];

let scenario: Scenario;
beforeAll(async () => {
  scenario = await startScenario();
});
beforeEach(() => scenario.restoreState());
afterAll(() => scenario.school.stop());

/** `Topic` and `PushMessage` exist only as types, so their string literals are read from the source. */
function listDeclaredPushes() {
  const source = readFileSync(require.resolve('@contract/realtime'), 'utf8');
  const declarations = source.match(/^export type (Topic|PushMessage) =[^]*?;$/gm)!.join();
  return [...declarations.matchAll(/'(\w+)'/g)].map((match) => match[1]).filter((name) => name !== 'changed');
}

test('the matrix has a row for every topic and message type', () => {
  const matrixPushes = new Set(PUSH_MATRIX.flatMap(([, , recipients]) => Object.keys(recipients)));

  expect([...matrixPushes, ...CLIENT_ONLY_TOPICS].sort()).toEqual(listDeclaredPushes().sort());
});

test.each(PUSH_MATRIX)('%s by %s pushes %j', async (requestName, sender, expectedRecipients) => {
  const { school, people } = scenario;
  const clients = await Promise.all(
    CALLERS.map(async (caller) => ({
      caller,
      ...(await (caller === 'signedOut' ? openRawSocket(school.url) : openSocket(school.url, people[caller].token))),
    })),
  );

  const request = encodeRequest(requestName, buildValidRequests(scenario)[requestName]!);
  const reply = await sendRawRequest(school.url, { ...request, token: people[sender].token });

  const recipients: Record<string, string[]> = {};
  for (const { caller, drainMessages, socket } of clients) {
    const pushNames = new Set((await drainMessages()).map((message) => message.topic ?? message.type));
    for (const name of pushNames) (recipients[name] ??= []).push(caller);
    socket.terminate();
  }
  expect(reply.status).toBe(200);
  expect(recipients).toEqual(expectedRecipients);
});

test.each([
  ['owner', ['owner']],
  ['otherPupil', ['otherPupil']],
  ['staffDiner', ['staffDiner']],
  ['guardian', ['owner', 'sibling']],
  ['formerGuardian', ['sibling']],
  ['counter', []],
  ['manager', []],
] as const)('on connecting, %s gets the balances of %j', async (caller, diners) => {
  const { school, people } = scenario;

  const { initialMessages } = await openSocket(school.url, people[caller].token);

  expect(initialMessages.map(({ dinerId }) => dinerId).sort()).toEqual(diners.map((name) => people[name].id).sort());
});
