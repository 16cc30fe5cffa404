import { randomUUID } from 'node:crypto';

import { auditDatabase } from '../../server/operations/office/audit';
import { requireOk } from '../support/apiClient';
import { IS_FULL_SIZE } from '../support/proofSize';
import { TODAY } from '../support/school';

import { createCluster, type Cluster } from './support/cluster';
import { createPupils } from './support/fixtures';
import { countOutcomes } from './support/outcomes';
import { getPaymentStatus, listCreditedCents, payTopUp, sendNotification } from './support/topUps';

/** Two requests overlap only by chance, so each race of two is repeated with this many pupils. */
const ROUND_COUNT = IS_FULL_SIZE ? 200 : 25;

let cluster: Cluster;

beforeEach(async () => {
  cluster = await createCluster();
});
afterEach(() => cluster.remove());

/** Today's dish costs 450 cents. */
function populateSchool({ pupilCount = ROUND_COUNT, capacity = ROUND_COUNT, balanceCents = 2000 } = {}) {
  return cluster.populateDatabase(async (school) => ({
    manager: school.manager,
    dish: await school.publishDish(TODAY, { capacity }),
    pupils: await createPupils(school, pupilCount, balanceCents),
  }));
}

function startTwoServers() {
  return Promise.all([cluster.startServer(), cluster.startServer()]);
}

function readBalance(diner: { id: string }) {
  return cluster.readDatabase((db) => db.getValue('SELECT balance_cents FROM accounts WHERE id = ?', diner.id));
}

/** Answers neither call of `operation` until both have arrived, so that the overlap is certain. */
function installProviderBarrier(operation: string) {
  const continuations: (() => void)[] = [];
  cluster.provider.setInterceptor((request, _response, next) => {
    if (!request.path.endsWith(operation)) return next();
    continuations.push(next);
    if (continuations.length === 2) for (const continueCall of continuations) continueCall();
  });
  return { getCallCount: () => continuations.length };
}

test.each([1, 2])('exactly 10 of 200 diners win 10 seats, with %i server process(es)', async (serverCount) => {
  const { dish, pupils } = await populateSchool({ pupilCount: 200, capacity: 10 });
  const servers = await Promise.all(Array.from({ length: serverCount }, () => cluster.startServer()));
  const clients = pupils.map((pupil, index) => servers[index % serverCount]!.createClient(pupil));
  // Opens the connections first, so that the bookings arrive together.
  await Promise.all(clients.map((client) => requireOk(client.get('/wallet'))));

  const replies = await Promise.all(clients.map((client) => client.post('/bookings', { dishOptionId: dish.id })));

  expect(countOutcomes(replies)).toEqual({ ok: 10, sold_out: 190 });
  const expectedBalances = replies.map((reply) => (reply.status === 200 ? 1550 : 2000));
  const wallets = await Promise.all(clients.map((client) => requireOk(client.get('/wallet'))));
  expect(wallets.map((wallet) => wallet.balanceCents)).toEqual(expectedBalances);
  expect(await cluster.readDatabase(auditDatabase)).toEqual([]);
});

describe('with two server processes on one file', () => {
  test('a balance is spent once when a booking races a till sale', async () => {
    const { manager, dish, pupils } = await populateSchool({ balanceCents: 500 });
    const [first, second] = await startTwoServers();

    for (const pupil of pupils) {
      const replies = await Promise.all([
        first.createClient(pupil).post('/bookings', { dishOptionId: dish.id }),
        second.createClient(manager).post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 450 }),
      ]);
      expect(countOutcomes(replies)).toEqual({ ok: 1, insufficient_balance: 1 });
      expect(await readBalance(pupil)).toBe(50);
    }
    expect(await cluster.readDatabase(auditDatabase)).toEqual([]);
  });

  test('a diner who books on both gets one meal', async () => {
    const { dish, pupils } = await populateSchool({ capacity: 2 * ROUND_COUNT });
    const servers = await startTwoServers();

    for (const pupil of pupils) {
      const replies = await Promise.all(
        servers.map((server) => server.createClient(pupil).post('/bookings', { dishOptionId: dish.id })),
      );
      expect(countOutcomes(replies)).toEqual({ ok: 1, already_booked: 1 });
    }
    expect(await cluster.readDatabase(auditDatabase)).toEqual([]);
  });

  test('a pass scanned on two lanes is served once', async () => {
    const { manager, dish, pupils } = await populateSchool();
    const servers = await startTwoServers();

    for (const pupil of pupils) {
      const { booking } = await requireOk(servers[0].createClient(pupil).post('/bookings', { dishOptionId: dish.id }));
      const replies = await Promise.all(
        servers.map((server) => server.createClient(manager).post('/counter/scan', { code: booking.reference })),
      );
      expect(countOutcomes(replies)).toEqual({ ok: 1, already_served: 1 });
    }
  });

  test('a sale sent to both with one idempotency key is charged once', async () => {
    const { manager, pupils } = await populateSchool();
    const tills = (await startTwoServers()).map((server) => server.createClient(manager));

    for (const pupil of pupils) {
      const key = randomUUID();
      const sale = { cardNumber: pupil.cardNumber, amountCents: 150 };
      const results = await Promise.all(tills.map((till) => requireOk(till.post('/till/sales', sale, key))));
      expect(results[0]).toEqual(results[1]);
      expect(await readBalance(pupil)).toBe(1850);
    }
  });

  test('a top-up sent to both with one idempotency key makes one payment', async () => {
    const pupil = await cluster.populateDatabase((school) => school.createPupil());
    const clients = (await startTwoServers()).map((server) => server.createClient(pupil));
    const barrier = installProviderBarrier('Initialize');
    const key = randomUUID();

    const results = await Promise.all(
      clients.map((client) => requireOk(client.post('/topups', { amountCents: 2000, method: 'card' }, key))),
    );

    expect(barrier.getCallCount()).toBe(2);
    expect(results[0]).toEqual(results[1]);
    expect(await cluster.readDatabase((db) => db.getValues('SELECT id FROM payments'))).toEqual([results[0].paymentId]);
  });

  test('a payment settled by both is credited once', async () => {
    const pupil = await cluster.populateDatabase((school) => school.createPupil());
    const servers = await startTwoServers();
    const client = servers[0].createClient(pupil);
    const { paymentId, checkout } = await payTopUp(cluster.provider, client);
    const barrier = installProviderBarrier('Capture');

    await Promise.all(servers.map((server) => sendNotification(server.url, checkout)));

    expect(barrier.getCallCount()).toBe(2);
    expect(await getPaymentStatus(client, paymentId)).toBe('succeeded');
    expect(await listCreditedCents(client)).toEqual([2000]);
    expect(await cluster.readDatabase(auditDatabase)).toEqual([]);
  });

  test('a provider error in one, after the other has credited, reports no problem', async () => {
    const { manager, pupils } = await populateSchool({ pupilCount: 1 });
    const [first, second] = await startTwoServers();
    const { checkout } = await payTopUp(cluster.provider, first.createClient(pupils[0]!));
    cluster.provider.setInterceptor(async (_request, response) => {
      cluster.provider.setInterceptor(null);
      await sendNotification(second.url, checkout);
      response.sendStatus(500);
    });

    await sendNotification(first.url, checkout);

    expect(await listCreditedCents(first.createClient(pupils[0]!))).toEqual([2000]);
    expect((await requireOk(first.createClient(manager).get('/office'))).paymentProblems).toEqual([]);
  });
});
