import { findLiveBooking, listAllergyMatches, releaseBooking } from './bookings';
import { hasActiveCard } from './people';
import { addToBalance, isLive, PredictedRefusal, requireOpenRecord, type Dish, type Model, type Person } from './state';

/** A pupil who signed up without a code. */
export function isMergeSource({ role, studentNumber, hasLeft, mergedInto }: Person) {
  return role === 'student' && studentNumber === null && !hasLeft && !mergedInto;
}

/** A roster record that nobody has claimed. */
export function isMergeTarget({ studentNumber, hasLogin }: Person) {
  return studentNumber !== null && !hasLogin;
}

function getUnion<Item>(first: Item[], second: Item[]) {
  return [...new Set([...first, ...second])];
}

function moveBookings(model: Model, source: Person, target: Person) {
  const hasAllergyMatch = (dish: Dish) => [source, target].some((diner) => listAllergyMatches(diner, dish).length > 0);
  for (const booking of source.bookings) {
    const duplicate = isLive(booking) ? findLiveBooking(target, booking.date) : undefined;
    const unserved = duplicate ? [booking, duplicate].filter(({ status }) => status !== 'served') : [];
    const surplus = unserved.find(({ dish }) => hasAllergyMatch(dish)) ?? unserved[0];
    if (surplus) {
      releaseBooking(surplus);
      model.recordEvent('doubled booking refunded');
    }
    booking.diner = target;
    // Two served meals are both paid for, and the target's remains the booking of that day.
    const wereBothServed = duplicate && !surplus;
    if (!wereBothServed) target.bookings.push(booking);
  }
}

function moveSettings(source: Person, target: Person) {
  target.guardians = getUnion(target.guardians, source.guardians);
  target.allergens = getUnion(target.allergens, source.allergens);
  target.guardianAllergens = getUnion(target.guardianAllergens, source.guardianAllergens);
  target.freeMealPeriods = getUnion(target.freeMealPeriods, source.freeMealPeriods);
  if (source.dailyCapCents !== null)
    target.dailyCapCents = Math.min(source.dailyCapCents, target.dailyCapCents ?? Infinity);
  if (source.standingOrder?.setBy === source) source.standingOrder.setBy = target;
  if (!target.hasLeft) target.standingOrder ??= source.standingOrder;
  source.guardians = [];
  source.standingOrder = null;
}

/** A replayed answer of the counter or the till no longer names a closed record. */
function anonymizeStoredAnswers(model: Model, source: Person) {
  for (const { body } of model.people.flatMap(({ answersByKey }) => [...answersByKey.values()])) {
    const answer = body as { diner?: { id: string }; allergyMatches?: string[] };
    if (answer.diner?.id !== source.id) continue;
    Object.assign(answer.diner, { firstName: '', lastName: '', className: null });
    answer.allergyMatches &&= [];
  }
}

export function joinRecords(model: Model, source: Person, target: Person) {
  requireOpenRecord(source);
  requireOpenRecord(target);
  if (!isMergeSource(source) || !isMergeTarget(target)) throw new PredictedRefusal('cannot_merge');

  moveBookings(model, source, target);
  moveSettings(source, target);
  if (source.balanceCents > 0) {
    addToBalance(target, source.balanceCents);
    addToBalance(source, -source.balanceCents);
  }
  for (const card of model.cards.filter(({ diner }) => diner === source)) {
    card.isBlocked ||= hasActiveCard(model, target);
    card.diner = target;
  }
  for (const record of [...model.sales, ...model.payments]) {
    if (record.diner === source) record.diner = target;
  }
  anonymizeStoredAnswers(model, source);
  target.answersByKey = source.answersByKey;
  target.hasLogin = true;
  source.hasLogin = false;
  source.mergedInto = target;
  return { profile: { id: target.id } };
}

/** `target` is undefined for a code that was never issued. */
export function claimRosterRecord(model: Model, actor: Person, target: Person | undefined) {
  if (!target || target.hasLogin) throw new PredictedRefusal('invalid_claim_code');
  return joinRecords(model, actor, target);
}
