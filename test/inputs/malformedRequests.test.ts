import fc from 'fast-check';

import { encodeMultipart, type RawRequest } from '../access/rawClient';
import { encodeRequest, getEndpoint } from '../access/requestEncoding';
import { startScenario, type Scenario } from '../access/scenario';
import { buildValidRequests, prepareRequest } from '../access/validRequests';

import { ALLOWED_REQUESTS, sendCheckedRequest } from './checkedRequest';
import { getRunParameters } from './runParameters';
import { createCorruptionArbitrary, textArbitrary } from './values';

const BODIES = [
  ...['', '{', 'null', '"text"', '[]', '[{}]', '{"a":1,}', '\ufeff{}', '{"id":1e999}', 'a=1&b=2'],
  ...['{"__proto__":{"role":"manager"}}', '{"constructor":{"prototype":{"id":1}}}'],
  `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
  `${'{"id":'.repeat(9000)}1${'}'.repeat(9000)}`,
];
const PATH_SEGMENTS = ['', '.', '..', '%', '%zz', '%00', '%2e%2e%2f', '%ED%A0%80', '%C0%AF', '*', 'x'.repeat(9000)];
const QUERIES = [
  ...['%', '=', '&&&', 'id=1&id=2', 'dinerId[]=1', 'cursor[a]=1', '__proto__=1', '__proto__[id]=1', 'query=%FF%00'],
  ...['from=2027-01-01&from=2027-01-02', 'apply=true&apply=false', 'a=1&'.repeat(2000)],
];
const HEADER_VALUES = {
  'Content-Type': [
    ...['', ';', 'text/plain', 'application/json', 'application/x-www-form-urlencoded'],
    ...['application/json; charset=utf-16', 'application/json; charset=utf-99', 'application/json; charset'],
    ...['multipart/form-data', 'multipart/form-data; boundary=other', 'multipart/mixed; boundary=a'],
  ],
  'Content-Encoding': ['gzip', 'deflate', 'br', 'unknown'],
  'Transfer-Encoding': ['chunked'],
  'Idempotency-Key': ['', 'key', 'ÿ', '00000000-0000-0000-0000-000000000000'],
  Authorization: ['', 'Bearer', 'Bearer a b', 'Basic YTpi', 'Bearer ÿ', `Bearer ${'x'.repeat(8000)}`],
  'X-Forwarded-For': ['', 'unknown', ',,,'],
};
const PART_NAMES = [
  ...['text', 'photo', 'file', 'threadOwnerId', 'apply', '', '"', '__proto__', '__proto__[text]', 'constructor'],
  ...['text[]', 'text[0]', 'text[a]', 'text[length]', 'text[99]', `text${'[a]'.repeat(2000)}`],
];

let scenario: Scenario;
beforeAll(async () => {
  scenario = await startScenario();
});
afterAll(() => scenario.school.stop());

function createMalformedPathArbitrary(path: string) {
  const segments = path.split('/');
  return fc.oneof(
    fc
      .tuple(fc.integer({ min: 1, max: segments.length - 1 }), fc.constantFrom(...PATH_SEGMENTS))
      .map(([index, segment]) => segments.with(index, segment).join('/')),
    fc.constantFrom(...QUERIES).map((query) => `${path}${path.includes('?') ? '&' : '?'}${query}`),
  );
}

/** `request` with its method, path, one header or its body damaged. */
function createMalformedRequestArbitrary(request: RawRequest): fc.Arbitrary<RawRequest> {
  const headerSets = Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
    values.map((value) => ({ ...request.headers, [name]: value })),
  );
  const changes: fc.Arbitrary<Partial<RawRequest>>[] = [
    fc.record({ method: fc.constantFrom('GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'TRACE') }),
    fc.record({ path: createMalformedPathArbitrary(request.path) }),
    fc.record({ headers: fc.constantFrom(...headerSets) }),
  ];
  if (request.body) {
    changes.push(
      fc.record({ body: createCorruptionArbitrary(request.body) }),
      fc.record({ body: fc.constantFrom(...BODIES).map((text) => Buffer.from(text)) }),
    );
  }
  return fc.oneof(...changes).map((change) => ({ ...request, ...change }));
}

test.each(ALLOWED_REQUESTS)('$requestName handles malformed HTTP', async ({ requestName, callers }) => {
  const validRequest = encodeRequest(requestName, buildValidRequests(scenario)[requestName]!);
  const requestArbitrary = createMalformedRequestArbitrary(validRequest);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...callers), requestArbitrary, async (caller, request) => {
      await prepareRequest(scenario, requestName);
      await sendCheckedRequest(scenario, caller, request);
    }),
    getRunParameters({ quick: 6, full: 40 }),
  );
});

test.each(ALLOWED_REQUESTS.filter(({ requestName }) => getEndpoint(requestName).upload))(
  '$requestName handles repeated, nested and misnamed parts',
  async ({ requestName }) => {
    const { method, path } = getEndpoint(requestName);
    const valueArbitrary = fc.oneof(textArbitrary, textArbitrary, fc.constantFrom(Buffer.alloc(0), scenario.photo));
    const partsArbitrary = fc.array(fc.tuple(fc.constantFrom(...PART_NAMES), valueArbitrary), { maxLength: 7 });

    await fc.assert(
      fc.asyncProperty(partsArbitrary, async (parts) => {
        scenario.restoreState();
        await sendCheckedRequest(scenario, 'manager', { method, path, ...encodeMultipart(parts) });
      }),
      getRunParameters({ quick: 40, full: 300 }),
    );
  },
);
