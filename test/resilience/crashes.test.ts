import { setTimeout as sleep } from 'node:timers/promises';

import { auditDatabase } from '../../server/operations/office/audit';
import { waitUntil } from '../support/processes';
import { IS_FULL_SIZE, SEED } from '../support/proofSize';
import { NEXT_WEEK } from '../support/school';

import { createCluster, type Cluster, type ServerProcess } from './support/cluster';
import { createPupils } from './support/fixtures';
import { createLoadWorker, OPENING_BALANCE_CENTS, type LoadWorker } from './support/loadWorker';
import { createRandom } from './support/random';
import { getPaymentStatus, listCreditedCents, payTopUp, sendNotification } from './support/topUps';

const KILL_COUNT = IS_FULL_SIZE ? 200 : 8;
const TEST_TIMEOUT_MS = KILL_COUNT * 15_000;
const WORKER_COUNT = 8;
/** Makes interrupted settlements due at each restart, and keeps top-ups below their hourly limit. */
const DOWNTIME_MINUTES = 5;

let cluster: Cluster;

beforeEach(async () => {
  cluster = await createCluster();
});
afterEach(() => cluster.remove());

function createWorkers() {
  return cluster.populateDatabase(async (school) => {
    const dishes = [{ priceCents: 450 }, { name: 'Fish soup', priceCents: 380 }];
    const menus = await Promise.all(NEXT_WEEK.slice(0, 3).map((date) => school.publishMenu(date, dishes)));
    const pupils = await createPupils(school, WORKER_COUNT, OPENING_BALANCE_CENTS);
    return pupils.map((pupil, index) =>
      createLoadWorker({ seed: `${SEED}:${index}`, pupil, manager: school.manager, menus, provider: cluster.provider }),
    );
  });
}

/** Kills the server `delayMs` after acknowledgement number `operationCount`. Returns the number acknowledged. */
async function killUnderLoad(server: ServerProcess, workers: LoadWorker[], operationCount: number, delayMs: number) {
  let acknowledgedCount = 0;
  let isKilled = false;
  let exitCode: Promise<number | null> | undefined;

  async function killAfterDelay() {
    await sleep(delayMs);
    isKilled = true;
    return server.kill();
  }

  async function runWorker(worker: LoadWorker) {
    try {
      while (!isKilled) {
        await worker.sendNextOperation(server);
        if (++acknowledgedCount === operationCount) exitCode = killAfterDelay();
      }
    } catch (error) {
      // fetch reports a broken connection as a TypeError. A refusal is never expected.
      if (!isKilled || (error as Error).name !== 'TypeError') throw error;
    }
  }

  await Promise.all(workers.map(runWorker));
  expect(await exitCode).toBeNull();
  return acknowledgedCount;
}

function countCommittedKeys(keys: string[]) {
  const sql = 'SELECT count(*) FROM idempotency_keys WHERE key IN (SELECT value FROM json_each(?))';
  return cluster.readDatabase((db) => db.getValue<number>(sql, JSON.stringify(keys)));
}

// SEED fixes each worker's operations and the kill schedule. The interleaving is the operating system's.
test(
  `${KILL_COUNT} kills under load lose no acknowledged write and repeat none (SEED=${SEED})`,
  async () => {
    const random = createRandom(`${SEED}:kills`);
    const workers = await createWorkers();
    const operationCounts = { acknowledged: 0, interrupted: 0, interruptedAfterCommit: 0 };
    let server = await cluster.startServer();

    for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber++) {
      const operationCount = random.drawInteger(10, 80);
      const delayMs = random.drawInteger(0, 10);
      operationCounts.acknowledged += await killUnderLoad(server, workers, operationCount, delayMs);
      server = await cluster.startServer({ elapsedMinutes: killNumber * DOWNTIME_MINUTES });
      expect(await cluster.readDatabase(auditDatabase)).toEqual([]);

      const pendingKeys = workers.flatMap((worker) => worker.getPendingKey() ?? []);
      operationCounts.interrupted += pendingKeys.length;
      operationCounts.interruptedAfterCommit += await countCommittedKeys(pendingKeys);

      // An interrupted write may or may not have committed. After its retry, it must be stored exactly once.
      for (const worker of workers) await worker.sendPendingOperation(server);
      for (const worker of workers) {
        expect(await cluster.readDatabase(worker.readStoredState)).toEqual(worker.getExpectedState());
      }
    }

    expect(operationCounts.interrupted).toBeGreaterThan(0);
    expect(await cluster.readDatabase((db) => db.getValue('PRAGMA integrity_check'))).toBe('ok');
    if (IS_FULL_SIZE) console.log({ seed: SEED, killCount: KILL_COUNT, operationCounts });
  },
  TEST_TIMEOUT_MS,
);

test.each([
  ["between the provider's capture and our credit", 'CAPTURED'],
  ['before the provider has captured', 'AUTHORIZED'],
] as const)('a kill %s ends in one credit', async (_description, statusAtKill) => {
  const pupil = await cluster.populateDatabase((school) => school.createPupil());
  const server = await cluster.startServer();
  const { paymentId, checkout } = await payTopUp(cluster.provider, server.createClient(pupil));
  cluster.provider.setInterceptor((request, _response, next) => {
    if (!request.path.endsWith('Capture')) return next();
    checkout.status = statusAtKill;
    void server.kill();
  });
  await expect(sendNotification(server.url, checkout)).rejects.toThrow('fetch failed');
  cluster.provider.setInterceptor(null);

  const restartedServer = await cluster.startServer({ elapsedMinutes: DOWNTIME_MINUTES });
  const client = restartedServer.createClient(pupil);
  await waitUntil(async () => (await getPaymentStatus(client, paymentId)) === 'succeeded');
  // The provider repeats a notification that got no answer.
  await sendNotification(restartedServer.url, checkout);

  expect(checkout.status).toBe('CAPTURED');
  expect(await listCreditedCents(client)).toEqual([2000]);
  expect(await cluster.readDatabase(auditDatabase)).toEqual([]);
});

// A kill leaves the operating system's page cache intact, so it cannot show that a commit reaches the disk.
test('commits are synchronised to the disk', async () => {
  const SYNCHRONOUS_FULL = 2;
  const level = await cluster.populateDatabase(async ({ db }) => db.getValue('PRAGMA synchronous'));
  expect(level).toBe(SYNCHRONOUS_FULL);
});
