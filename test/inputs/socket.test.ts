import fc from 'fast-check';

import { openRawSocket } from '../access/rawSocket';
import { startScenario, type Scenario } from '../access/scenario';
import { openSocket } from '../support/socketClient';

import { sendCheckedRequest } from './checkedRequest';
import { getRunParameters } from './runParameters';
import { anyValueArbitrary, textArbitrary } from './values';

const MAX_MESSAGE_BYTES = 1024;
const RUN_PARAMETERS = getRunParameters({ quick: 50, full: 1000 });

const messageArbitrary = fc
  .oneof(
    textArbitrary,
    fc.uint8Array(),
    fc.json(),
    anyValueArbitrary.map((token) => JSON.stringify({ token })),
  )
  .filter((message) => Buffer.byteLength(message) <= MAX_MESSAGE_BYTES);

let scenario: Scenario;
let stateBefore: object;
beforeAll(async () => {
  scenario = await startScenario();
  stateBefore = scenario.school.readState();
});
afterEach(async () => {
  const { school, people } = scenario;
  expect(school.drainErrors()).toEqual([]);
  expect(school.readState()).toEqual(stateBefore);
  expect((await openSocket(school.url, people.sibling.token)).initialMessages).toHaveLength(1);
});
afterAll(() => scenario.school.stop());

test('a first message without a valid token gets close code 4401 and no data', async () => {
  await fc.assert(
    fc.asyncProperty(messageArbitrary, async (message) => {
      const { socket, closeCode, drainMessages } = await openRawSocket(scenario.school.url);

      socket.send(message);

      expect(await drainMessages()).toEqual([]);
      expect(await closeCode).toBe(4401);
    }),
    RUN_PARAMETERS,
  );
});

test("messages after the first are ignored, another person's token included", async () => {
  const { school, people } = scenario;
  const laterMessageArbitrary = fc.oneof(messageArbitrary, fc.constant(JSON.stringify({ token: people.owner.token })));

  await fc.assert(
    fc.asyncProperty(fc.array(laterMessageArbitrary, { minLength: 1, maxLength: 5 }), async (messages) => {
      const { socket, closeCode, drainMessages } = await openSocket(school.url, people.otherPupil.token);

      for (const message of messages) socket.send(message);

      expect(await drainMessages()).toEqual([]);
      socket.close(1000);
      expect(await closeCode).toBe(1000);
    }),
    RUN_PARAMETERS,
  );
});

test('bytes that are no WebSocket frames get no data and no internal error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }), async (bytes) => {
      const { stream, closeCode, drainMessages } = await openRawSocket(scenario.school.url);

      stream.end(bytes);

      expect(await closeCode).not.toBe(1011);
      expect(await drainMessages()).toEqual([]);
    }),
    RUN_PARAMETERS,
  );
});

test.each([
  ['an unknown path', { path: '/other' }, {}],
  ['a malformed path', { path: '//%' }, {}],
  ['a malformed key', {}, { 'Sec-WebSocket-Key': 'key' }],
  ['an unknown version', {}, { 'Sec-WebSocket-Version': '99' }],
  ['a malformed protocol list', {}, { 'Sec-WebSocket-Protocol': ',,' }],
])('a handshake with %s is refused', async (_title, requestChange, headerChange) => {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': '13',
    'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
    ...headerChange,
  };
  const request = { method: 'GET', path: '/realtime', headers, ...requestChange };

  expect((await sendCheckedRequest(scenario, 'signedOut', request)).status).toBe(400);
});
