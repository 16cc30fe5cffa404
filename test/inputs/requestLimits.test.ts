import { gzipSync } from 'node:zlib';

import { encodeMultipart, sendRawRequest } from '../access/rawClient';
import type { Fields } from '../access/requestEncoding';
import { DEFAULT_DISH } from '../support/school';

import { MEGABYTE, registerCappedServer } from './cappedServer';

const server = registerCappedServer();

describe('a JSON body', () => {
  function sendBody(body: Buffer, extraHeaders = {}) {
    const headers = { 'Content-Type': 'application/json', ...extraHeaders };
    return sendRawRequest(server.url, { method: 'PATCH', path: '/me', token: server.pupilToken, headers, body });
  }

  function buildPaddedBody(byteCount: number) {
    const body = Buffer.alloc(byteCount, ' ');
    body.write('{"language":"de"}');
    return body;
  }

  test.each([
    ['with a declared length', {}],
    ['in chunks', { 'Transfer-Encoding': 'chunked' }],
  ])('sent %s is limited to 64 KB', async (_title, headers) => {
    expect((await sendBody(buildPaddedBody(65_537), headers)).status).toBe(413);
    expect((await sendBody(buildPaddedBody(65_536), headers)).status).toBe(200);
  });

  test('declared as 10 GB is refused before it is sent', async () => {
    const headers = { 'Content-Length': String(10_240 * MEGABYTE), Connection: 'close' };

    expect((await sendBody(Buffer.alloc(0), headers)).status).toBe(413);
  });

  test('that inflates to 50 MB is refused', async () => {
    const body = gzipSync(buildPaddedBody(50 * MEGABYTE));

    expect(body.length).toBeLessThan(65_536);
    expect((await sendBody(body, { 'Content-Encoding': 'gzip' })).status).toBe(413);
  });
});

function buildText(length: number) {
  return 'é'.repeat(length);
}

function buildRange(dayCount: number) {
  return { from: '2080-01-01', to: new Date(Date.UTC(2080, 0, dayCount)).toISOString().slice(0, 10) };
}

function buildMenu(dishes: object[]) {
  const options = dishes.map((dish) => ({ ...DEFAULT_DISH, ...dish }));
  return { date: '2079-01-02', published: false, serviceOpen: true, options };
}

const SIGN_UP = { email: 'new@school.test', role: 'parent', firstName: 'Mia', lastName: 'Faber' };
const COPY_TO_LAST_DATE = { sourceDate: '2079-01-02', targetDate: '2099-12-31' };
const CASH = { kind: 'cash', amountCents: 100, reason: 'Cash' };

/** Sent by the manager, with a pupil's `id`. None of them queues mail, which would leave in the background. */
const FIELD_LIMITS: [subject: string, requestName: string, limit: number, buildFields: (size: number) => Fields][] = [
  ['text', 'POST /support/messages', 1000, (size) => ({ text: buildText(size), threadOwnerId: server.pupils[0]!.id })],
  ['name', 'PATCH /people/:id', 80, (size) => ({ lastName: buildText(size) })],
  ['class', 'PATCH /people/:id', 20, (size) => ({ className: buildText(size) })],
  ['student number', 'PATCH /people/:id', 32, (size) => ({ studentNumber: buildText(size) })],
  ['query', 'GET /people', 100, (size) => ({ query: buildText(size) })],
  ['reason', 'POST /diners/:id/adjustments', 200, (size) => ({ ...CASH, reason: buildText(size) })],
  ['amount', 'POST /diners/:id/adjustments', 1_000_000, (amountCents) => ({ ...CASH, amountCents })],
  ['amount', 'POST /till/sales', 20_000, (amountCents) => ({ amountCents, cardNumber: server.pupils[0]!.cardNumber })],
  ['dish name', 'PUT /menus/:date', 120, (size) => buildMenu([{ name: buildText(size) }])],
  ['description', 'PUT /menus/:date', 500, (size) => buildMenu([{ description: buildText(size) }])],
  ['price', 'PUT /menus/:date', 10_000, (priceCents) => buildMenu([{ priceCents }])],
  ['capacity', 'PUT /menus/:date', 1_000_000, (capacity) => buildMenu([{ capacity }])],
  ['dish count', 'PUT /menus/:date', 12, (size) => buildMenu(Array(size).fill({}))],
  ['day count at the end of 2099', 'POST /menus/copy', 1, (dayCount) => ({ ...COPY_TO_LAST_DATE, dayCount })],
  ['date range', 'GET /menus', 366, buildRange],
  ['date range', 'POST /menus/publish', 366, buildRange],
  ['date range', 'POST /holidays', 366, (size) => ({ ...buildRange(size), name: 'Rebuilding' })],
  ['date range', 'POST /diners/:id/free-meals', 3660, buildRange],
  ['date range', 'GET /reports/summary', 3660, buildRange],
  ['date range', 'GET /reports/topups', 3660, buildRange],
  ['date range', 'GET /reports/ledger.csv', 3660, buildRange],
];

test.each(FIELD_LIMITS)('the %s of %s is limited to %i', async (_subject, requestName, limit, buildFields) => {
  const sendSize = (size: number) =>
    server.sendFields(server.managerToken, requestName, { id: server.pupils[0]!.id, ...buildFields(size) });
  const stateBefore = server.readState();

  expect((await sendSize(limit + 1)).body.code).toBe('invalid_input');
  expect(server.readState()).toEqual(stateBefore);
  expect((await sendSize(limit)).status).toBe(200);
});

test.each([
  [7, 400],
  [8, 200],
  [200, 200],
  [201, 400],
])('a new password of %i characters gets %i', async (length, expectedStatus) => {
  const reply = await server.sendFields('', 'POST /auth/signup', { ...SIGN_UP, password: buildText(length) });

  expect(reply.status).toBe(expectedStatus);
});

test('one address is throttled on /auth only after 6,000 requests, whatever X-Forwarded-For says', async () => {
  // Fewer than 6,000 are left if earlier tests ran in the same minute; more pass if a new minute starts.
  const [minAcceptedCount, maxRequestCount] = [5990, 20_000];
  let acceptedCount = 0;
  let isThrottled = false;

  async function sendUntilThrottled() {
    while (!isThrottled && acceptedCount < maxRequestCount) {
      const headers = { 'X-Forwarded-For': `192.0.2.${acceptedCount % 250}` };
      const { status } = await sendRawRequest(server.url, { method: 'POST', path: '/auth/signout', headers });
      if (status === 429) isThrottled = true;
      else acceptedCount++;
    }
  }
  await Promise.all(Array.from({ length: 16 }, sendUntilThrottled));

  expect(isThrottled).toBe(true);
  expect(acceptedCount).toBeGreaterThanOrEqual(minAcceptedCount);
});

test('multipart field names that describe an array of 4 billion elements are refused', async () => {
  const content = encodeMultipart([
    ['text[4294967294]', 'a'],
    ['text[key]', 'b'],
  ]);
  const request = { method: 'POST', path: '/support/messages', token: server.pupilToken, ...content };

  expect((await sendRawRequest(server.url, request)).status).toBe(400);
});
