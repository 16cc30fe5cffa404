import { auditDatabase } from '../../server/operations/office/audit';

import { createClient } from './client';
import { setClock } from './clockJumps';
import { assertMatch, assertSameState } from './comparison';
import type { Context, RequestGenerator } from './context';
import { createCoverage, incrementCount } from './coverage';
import { advanceEnvironment, runJobs, setProviderFault } from './environment';
import { createInProcessServer } from './inProcessServer';
import { settlePayment } from './model/payments';
import { createModel } from './model/state';
import { DAY_MS, formatInstant, getClockChanges } from './model/time';
import { createUser, populateSchool } from './population';
import { createRandom, type Random } from './random';
import { BOOKING_GENERATORS } from './requests/bookings';
import { COUNTER_GENERATORS } from './requests/counter';
import { MENU_GENERATORS } from './requests/menus';
import { MONEY_GENERATORS } from './requests/money';
import { PEOPLE_GENERATORS } from './requests/people';

/** An operation is one new request. Retries, clock jumps and job runs come on top. */
const OPERATIONS_PER_EPISODE = 10_000;
const OPERATIONS_PER_COMPARISON = 250;

const GENERATORS = [BOOKING_GENERATORS, COUNTER_GENERATORS, MENU_GENERATORS, MONEY_GENERATORS, PEOPLE_GENERATORS]
  .flat()
  .flatMap(([weight, generator]) => Array<RequestGenerator>(weight).fill(generator));

/** Some days before the spring clock change for an odd seed, and before the autumn change for an even seed. */
function pickStartMs(seed: number, random: Random) {
  const { springMs, autumnMs } = getClockChanges(random.drawInteger(2027, 2036));
  return (seed % 2 === 1 ? springMs : autumnMs) - random.drawInteger(3 * DAY_MS, 10 * DAY_MS);
}

async function generateRequest(context: Context) {
  let request;
  while (!request) request = await context.random.pickItem(GENERATORS)(context);
  return request;
}

/** Once the provider works again and the manager has rechecked the listed problems, no capture is left uncredited. */
async function assertCapturesCredited(context: Context) {
  const { model, server, manager } = context;
  setProviderFault(context, 'none');
  setClock(context, model.nowMs + 2 * DAY_MS);
  await runJobs(context);

  const { paymentProblems } = await server.requireSuccess('getOfficeStatus', manager, {});
  for (const { id } of paymentProblems) {
    await server.requireSuccess('recheckPayment', manager, { id });
    settlePayment(
      model,
      model.payments.find((payment) => payment.id === id)!,
    );
  }
  const capturedCents = model.payments
    .map((payment) => server.provider.getCheckout(payment.id))
    .filter((checkout) => checkout.state === 'captured')
    .reduce((sum, checkout) => sum + checkout.amountCents, 0);
  const creditedCents = server.db.getValue(`SELECT total(amount_cents) FROM ledger_entries WHERE type = 'topup'`);
  assertMatch('creditedCents', creditedCents, capturedCents);
}

/** Runs one school on a new database, and throws at the first difference from the model. */
export async function runEpisode(seed: number) {
  const coverage = createCoverage();
  const random = createRandom(seed);
  const model = createModel(pickStartMs(seed, random), (name) => incrementCount(coverage.eventCounts, name));
  const server = await createInProcessServer(formatInstant(model.nowMs));
  const manager = await createUser({ model, server }, { role: 'manager' });
  const cashier = await createUser({ model, server }, { role: 'counter' });
  const context = { random, model, server, manager, cashier };
  const client = createClient(context, (endpoint, code) =>
    incrementCount(coverage.answerCounts, `${endpoint} ${code}`),
  );

  try {
    await populateSchool(context);
    while (coverage.operationCount < OPERATIONS_PER_EPISODE) {
      coverage.operationCount += 1;
      await advanceEnvironment(context);
      await client.sendRequest(await generateRequest(context));
      if (random.drawBoolean(0.03)) await client.retryEarlierRequest();
      if (coverage.operationCount % OPERATIONS_PER_COMPARISON === 0) assertSameState(context);
    }
    await assertCapturesCredited(context);
    assertSameState(context);
    assertMatch('audit failure', (await auditDatabase(server.db))[0], undefined);
    return coverage;
  } catch (cause) {
    const position = `operation ${coverage.operationCount} at ${formatInstant(model.nowMs)}`;
    throw new Error(`SEED=${seed} replays this failure of ${position}: ${cause}`, { cause });
  } finally {
    await server.stopServer();
  }
}
