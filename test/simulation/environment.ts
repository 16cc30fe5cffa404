import { advanceClock } from './clockJumps';
import { assertSameOpenCounts, copyBookingIds } from './comparison';
import type { Context } from './context';
import { applyDueJobs } from './model/jobs';
import { isMergeTarget } from './model/merging';
import { CHECKOUT_PAGE_LIFETIME_MS, PROVIDER_RETENTION_MS } from './model/payments';
import { CHECKOUT_OUTCOMES, type CheckoutState, type Payment, type ProviderFault } from './model/state';
import { createDuplicatedPupil } from './population';

const PROVIDER_FAULTS: ProviderFault[] = ['unreachable', 'writeRejected', 'writeReplyLost'];
const DUPLICATED_PUPIL_COUNT = 4;

export async function runJobs(context: Context) {
  await context.server.runDueJobs();
  applyDueJobs(context.model);
  copyBookingIds(context);
  assertSameOpenCounts(context);
}

export function setProviderFault({ model, server }: Context, fault: ProviderFault) {
  model.providerFault = fault;
  server.provider.setFault(fault);
}

function pickCheckoutOutcome({ model, random }: Context, { checkoutState, createdMs }: Payment) {
  const ageMs = model.nowMs - createdMs;
  if (checkoutState === 'processing' && ageMs < PROVIDER_RETENTION_MS)
    return random.pickItem<CheckoutState>(['captured', 'failed']);
  if (checkoutState === 'unfinished' && ageMs < CHECKOUT_PAGE_LIFETIME_MS)
    return random.pickItem<CheckoutState>(random.drawBoolean(0.5) ? ['authorized', 'captured'] : CHECKOUT_OUTCOMES);
  return undefined;
}

/** Changes a checkout at the provider without notifying the server. */
function advanceCheckout(context: Context) {
  const { model, random, server } = context;
  const payment = random.pickItem(model.payments.slice(-3));
  const outcome = payment && pickCheckoutOutcome(context, payment);
  if (!outcome) return;
  payment.checkoutState = outcome;
  server.provider.getCheckout(payment.id).state = outcome;
  model.recordEvent(`checkout ${outcome}`);
}

/** Applies what happens between two requests: enrolments, payers, provider faults, time and jobs. */
export async function advanceEnvironment(context: Context) {
  const { model, random } = context;
  if (model.people.filter(isMergeTarget).length < DUPLICATED_PUPIL_COUNT) await createDuplicatedPupil(context);
  if (random.drawBoolean(0.15)) advanceCheckout(context);
  if (random.drawBoolean(0.03))
    setProviderFault(context, random.drawBoolean(0.3) ? random.pickItem(PROVIDER_FAULTS) : 'none');

  const hasClockJump = random.drawBoolean(0.025);
  if (hasClockJump) advanceClock(context);
  // Jobs sometimes lag behind a jump, because no deadline may depend on a job having run.
  if (random.drawBoolean(hasClockJump ? 0.7 : 0.003)) await runJobs(context);
}
