import type { Database } from '../../server/db/database';
import { auditDatabase } from '../../server/operations/office/audit';
import type { ApiClient, Reply } from '../support/apiClient';
import { startSchool, TODAY, TOMORROW, type Pupil, type School } from '../support/school';

import { createCluster, type Cluster } from './support/cluster';
import { createPupils } from './support/fixtures';
import { countOutcomes } from './support/outcomes';
import { listCreditedCents, payTopUp, sendNotification } from './support/topUps';

const PUPIL_COUNT = 60;
const BOOKED_STATE = { balanceCents: 1550, bookingCount: 1, chargeCount: 1, keyCount: 1 };
const UNCHANGED_STATE = { balanceCents: 2000, bookingCount: 0, chargeCount: 0, keyCount: 0 };
/** Keys are scoped to their caller, so every pupil can use this one. */
const IDEMPOTENCY_KEY = '6f1c1f0e-8d0b-4c55-9a57-3f4d2b7c9e10';

let pupils: Pupil[];
let dish: { id: string };

async function populateSchool(school: School) {
  pupils = await createPupils(school, PUPIL_COUNT);
  dish = await school.publishDish(TOMORROW, { capacity: PUPIL_COUNT });
}

function sendBooking(client: ApiClient) {
  return client.post('/bookings', { dishOptionId: dish.id }, IDEMPOTENCY_KEY);
}

function readPupilState(db: Database, { id }: Pupil) {
  return db.getRow(
    `SELECT balance_cents AS balanceCents,
       (SELECT count(*) FROM bookings WHERE diner_id = @id) AS bookingCount,
       (SELECT count(*) FROM ledger_entries WHERE account_id = @id AND type = 'booking') AS chargeCount,
       (SELECT count(*) FROM idempotency_keys WHERE caller_id = @id) AS keyCount
     FROM accounts WHERE id = @id`,
    { id },
  );
}

/** `replies` holds one reply per pupil, in order. */
async function expectStateToMatchReplies(db: Database, replies: Reply[]) {
  const expectedStates = replies.map((reply) => (reply.status === 200 ? BOOKED_STATE : UNCHANGED_STATE));
  expect(pupils.map((pupil) => readPupilState(db, pupil))).toEqual(expectedStates);
  expect(await auditDatabase(db)).toEqual([]);
}

function listDistinctErrors(replies: Reply[]) {
  const errors = replies.filter(({ status }) => status !== 200).map(({ status, body }) => `${status} ${body.code}`);
  return [...new Set(errors)];
}

describe('when SQLite can allocate no page (SQLITE_FULL)', () => {
  let school: School;

  function setPageLimit(pageCount: number) {
    school.db.connection.pragma(`max_page_count = ${pageCount}`);
  }

  function raisePageLimit(extraPageCount: number) {
    setPageLimit(school.db.getValue<number>('PRAGMA max_page_count') + extraPageCount);
  }

  beforeEach(async () => {
    school = await startSchool();
    await populateSchool(school);
    setPageLimit(school.db.getValue('PRAGMA page_count'));
  });
  afterEach(() => school.stop());

  test('concurrent bookings are stored whole or refused with 503', async () => {
    const replies = await Promise.all(pupils.map(sendBooking));

    expect(listDistinctErrors(replies)).toEqual(['503 storage_unavailable']);
    await expectStateToMatchReplies(school.db, replies);
  });

  test('a refused booking leaves nothing, whichever of its statements fails', async () => {
    const MAX_REFUSAL_COUNT = 1000;
    let refusalCount = 0;
    for (const pupil of pupils) {
      // One more page at a time moves the failure from table to table.
      while ((await sendBooking(pupil)).status === 503 && refusalCount < MAX_REFUSAL_COUNT) {
        refusalCount++;
        expect(readPupilState(school.db, pupil)).toEqual(UNCHANGED_STATE);
        raisePageLimit(1);
      }
      expect(readPupilState(school.db, pupil)).toEqual(BOOKED_STATE);
    }

    expect(refusalCount).toBeGreaterThan(10);
    expect(await auditDatabase(school.db)).toEqual([]);
  });

  test('reads are still answered', async () => {
    await Promise.all(pupils.map(sendBooking));

    const paths = ['/wallet', '/bookings', `/menus?from=${TODAY}&to=${TOMORROW}`];
    expect(countOutcomes(await Promise.all(paths.map((path) => pupils[0]!.get(path))))).toEqual({ ok: 3 });
  });

  test('retries succeed without a restart once there is space, with one confirmation each', async () => {
    await Promise.all(pupils.map(sendBooking));
    raisePageLimit(10_000);

    const replies = await Promise.all(pupils.map(sendBooking));

    expect(countOutcomes(replies)).toEqual({ ok: PUPIL_COUNT });
    await expectStateToMatchReplies(school.db, replies);
    const recipients = (await school.readMail()).map((mail) => mail.to);
    expect(recipients.sort()).toEqual(pupils.map((pupil) => pupil.email).sort());
  });
});

describe('when the database becomes unwritable during a capture (SQLITE_READONLY)', () => {
  let school: School;

  beforeEach(async () => {
    school = await startSchool();
  });
  afterEach(() => school.stop());

  test('the payment is credited once after it is writable again', async () => {
    const pupil = await school.createPupil();
    const { checkout } = await payTopUp(school.provider, pupil);
    school.provider.setInterceptor((request, _response, next) => {
      if (request.path.endsWith('Capture')) school.db.connection.pragma('query_only = ON');
      next();
    });
    await sendNotification(school.url, checkout);
    expect(checkout.status).toBe('CAPTURED');
    expect(await listCreditedCents(pupil)).toEqual([]);

    school.db.connection.pragma('query_only = OFF');
    await school.setTime(TODAY, '07:05:00');

    expect(await listCreditedCents(pupil)).toEqual([2000]);
  });
});

describe('when the operating system refuses to extend the WAL file (SQLITE_IOERR)', () => {
  let cluster: Cluster;

  beforeEach(async () => {
    cluster = await createCluster();
    await cluster.populateDatabase(populateSchool);
  });
  afterEach(() => cluster.remove());

  async function bookBeyondFileSizeLimit() {
    const server = await cluster.startServer({ maxFileBytes: 1024 * 1024 });
    const replies = [];
    for (const pupil of pupils) replies.push(await sendBooking(server.createClient(pupil)));
    await server.kill();
    return replies;
  }

  test('a restart finds exactly the bookings that were not refused with 503', async () => {
    const replies = await bookBeyondFileSizeLimit();
    await cluster.startServer();

    expect(countOutcomes(replies).ok).toBeGreaterThan(0);
    expect(listDistinctErrors(replies)).toEqual(['503 storage_unavailable']);
    await cluster.readDatabase((db) => expectStateToMatchReplies(db, replies));
  });

  test('retries succeed once the limit is gone', async () => {
    await bookBeyondFileSizeLimit();
    const server = await cluster.startServer();

    const replies = await Promise.all(pupils.map((pupil) => sendBooking(server.createClient(pupil))));

    expect(countOutcomes(replies)).toEqual({ ok: PUPIL_COUNT });
    await cluster.readDatabase((db) => expectStateToMatchReplies(db, replies));
  });
});
