import type { Context } from './context';
import { PAYMENT_EXPIRY_MS } from './model/payments';
import type { Model } from './model/state';
import {
  addDays,
  DAY_MS,
  describeInstant,
  formatInstant,
  getClockChanges,
  getInstantMs,
  MINUTE_MS,
} from './model/time';

type Target = { name: string; instantMs: number };

/** The earliest future target among `boundaries` and the millisecond before each. */
function findNextTarget({ nowMs }: Model, boundaries: Target[]): Target | undefined {
  return boundaries
    .flatMap((boundary) => [{ name: `1 ms before ${boundary.name}`, instantMs: boundary.instantMs - 1 }, boundary])
    .filter(({ instantMs }) => instantMs > nowMs)
    .sort((first, second) => first.instantMs - second.instantMs)[0];
}

function listDailyBoundaries({ today }: Model) {
  return [
    { name: '08:30', instantMs: getInstantMs(today, '08:30') },
    { name: '15:00', instantMs: getInstantMs(today, '15:00') },
    { name: 'midnight', instantMs: getInstantMs(addDays(today, 1), '00:00') },
  ];
}

function listPaymentExpiries({ payments }: Model) {
  return payments
    .filter(({ status }) => status === 'pending')
    .map(({ createdMs }) => ({ name: 'minute 30', instantMs: createdMs + PAYMENT_EXPIRY_MS }));
}

function listClockChanges({ today }: Model) {
  const { springMs, autumnMs } = getClockChanges(Number(today.slice(0, 4)));
  return [
    { name: 'the spring change', instantMs: springMs },
    { name: 'the autumn change', instantMs: autumnMs },
  ];
}

function pickTarget({ model, random }: Context) {
  const dailyBoundaries = listDailyBoundaries(model);
  const paymentExpiries = listPaymentExpiries(model);
  const adjacent = [...dailyBoundaries, ...paymentExpiries].find(({ instantMs }) => instantMs === model.nowMs + 1);
  if (adjacent) return adjacent;
  if (random.drawBoolean(0.01))
    return { name: 'the end of downtime', instantMs: model.nowMs + random.drawInteger(DAY_MS, 3 * DAY_MS) };
  const boundaries = random.drawBoolean(0.65) ? dailyBoundaries : paymentExpiries;
  const target = random.drawBoolean(0.7) ? findNextTarget(model, boundaries) : undefined;
  return target ?? { name: 'a random instant', instantMs: model.nowMs + random.drawInteger(1, 20 * MINUTE_MS) };
}

export function setClock({ model, server }: Context, instantMs: number) {
  Object.assign(model, describeInstant(instantMs));
  server.clock.holdAt(formatInstant(instantMs));
}

/** Jumps forward, never across a clock change without stopping at it. */
export function advanceClock(context: Context) {
  const { model } = context;
  const picked = pickTarget(context);
  const clockChange = findNextTarget(model, listClockChanges(model));
  const target = clockChange && clockChange.instantMs <= picked.instantMs ? clockChange : picked;
  setClock(context, target.instantMs);
  model.recordEvent(`clock at ${target.name}`);
}
