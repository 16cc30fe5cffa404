import type { Context } from '../context';
import { getDay } from '../model/menus';
import { isDiner, isLive, type Person } from '../model/state';
import { addDays } from '../model/time';

// Selections favour requests that can succeed and values at a limit, and include some that must be refused.

/** In EU order, as answers list them. */
export const ALLERGENS = ['gluten', 'fish', 'milk', 'nuts'];

const DAY_OFFSETS = [-1, 0, 0, 0, 1, 1, 2, 3, 4, 5, 6, 7, 7, 8];

export function pickDay({ model, random }: Context) {
  return getDay(model, addDays(model.today, random.pickItem(DAY_OFFSETS)));
}

export function pickDateRange(context: Context, maxDayCount: number) {
  const from = pickDay(context).date;
  return { from, to: addDays(from, context.random.drawInteger(0, maxDayCount - 1)) };
}

/** Occasionally returns a parent or a merged record. */
export function pickDiner({ model, random }: Context) {
  if (random.drawBoolean(0.03)) return random.pickItem(model.people.filter(isFamilyMember));
  return random.pickItem(model.people.filter((person) => isDiner(person) && !person.mergedInto));
}

function isFamilyMember(person: Person) {
  return isDiner(person) || person.role === 'parent';
}

/** The diner or a guardian, and occasionally anyone else. */
export function pickActor({ model, random }: Context, diner: Person) {
  const family = [diner, ...diner.guardians].filter((person) => person.hasLogin);
  if (family.length > 0 && random.drawBoolean(0.97)) return random.pickItem(family);
  return random.pickItem(model.people.filter((person) => isFamilyMember(person) && person.hasLogin));
}

export function pickBooking(context: Context, { bookings } = pickDay(context)) {
  return context.random.pickItem(context.random.drawBoolean(0.85) ? bookings.filter(isLive) : bookings);
}

/** A positive amount, often the whole balance or one cent more. */
export function pickDebitCents({ random }: Context, { balanceCents }: Person) {
  return Math.max(1, random.pickItem([balanceCents, balanceCents + 1, balanceCents - 450, 100, 500, 2000]));
}
