import type { Input, Output } from '@contract/endpoints';
import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { listGuardianAllergens, listRecordedAllergens } from '@contract/rules/allergies';
import { getWindowState } from '@contract/rules/bookingWindow';
import { getWeekday } from '@contract/rules/calendar';
import { getSchoolDate } from '@contract/rules/schoolTime';
import type { Allergen } from '@contract/vocabulary';

import type { Actor, Reader, Transaction } from '../../context';
import { getAccount, setAccountLimits } from '../../db/repositories/accounts';
import { deleteAllergy, listAllergies, saveAllergy } from '../../db/repositories/allergies';
import { findPerson } from '../../db/repositories/people';
import { findStandingOrder, listStandingFailures } from '../../db/repositories/standingOrders';
import { queueFamilyMail } from '../../mail/queue';
import { allergyRemovedMail } from '../../mail/templates/family';
import { requireOwnDiner, requireVisibleDiner } from '../access';
import { logActivity } from '../activityLog';
import { reviewDinerAllergens } from '../bookings/allergyGuard';
import { setStandingOrder } from '../bookings/standingOrders';
import { pushToFamily } from '../pushes';

export function getPreferences(
  { db, now }: Reader,
  actor: Actor,
  { id }: Input<'getPreferences'>,
): Output<'getPreferences'> {
  requireVisibleDiner(db, actor, id);
  const { dailyCafeteriaCapCents, lowBalanceCents } = getAccount(db, id);
  const allergies = listAllergies(db, id);
  const order = findStandingOrder(db, id);
  const standingWeekdays = order?.weekdays ?? [];
  const standingFailures = listStandingFailures(db, id, getSchoolDate(now)).filter(
    ({ date }) => standingWeekdays.includes(getWeekday(date)) && getWindowState(date, now) === 'open',
  );
  return {
    preferences: {
      allergens: listRecordedAllergens(allergies),
      guardianAllergens: listGuardianAllergens(allergies),
      standingWeekdays,
      standingOrderPaused: Boolean(order?.pausedAt),
      standingFailures,
      dailyCafeteriaCapCents,
      lowBalanceCents,
    },
  };
}

function replaceAllergies(
  tx: Transaction,
  actor: Actor,
  diner: Profile,
  allergens: Allergen[],
  expectedAllergens?: Allergen[],
): void {
  const dinerId = diner.id;
  // A manager acts for a guardian who has no account or is no longer linked.
  const setByGuardian = actor.id !== dinerId;
  const stored = listAllergies(tx.db, dinerId);
  if (expectedAllergens && expectedAllergens.join() !== listRecordedAllergens(stored).join())
    throw new Refusal('allergies_changed');

  const removed = stored.filter(({ allergen }) => !allergens.includes(allergen));
  const removedGuardianAllergens = listGuardianAllergens(removed);
  if (removedGuardianAllergens.length > 0) {
    if (!setByGuardian) throw new Refusal('guardian_only');
    queueFamilyMail(tx, diner, allergyRemovedMail, { allergens: removedGuardianAllergens });
  }
  for (const { allergen } of removed) deleteAllergy(tx.db, dinerId, allergen);
  for (const allergen of allergens) saveAllergy(tx.db, dinerId, { allergen, setByGuardian }, actor.id, tx.now);

  // What the child confirmed for their own entry does not hold once a guardian has set that allergy.
  const earlierGuardianAllergens = listGuardianAllergens(stored);
  reviewDinerAllergens(
    tx,
    dinerId,
    setByGuardian ? allergens.filter((allergen) => !earlierGuardianAllergens.includes(allergen)) : [],
  );
}

export function changePreferences(
  tx: Transaction,
  actor: Actor,
  input: Input<'changePreferences'>,
): Output<'changePreferences'> {
  const { id } = input;
  const diner = requireVisibleDiner(tx.db, actor, id);
  const account = getAccount(tx.db, id);
  const { dailyCafeteriaCapCents = account.dailyCafeteriaCapCents, lowBalanceCents = account.lowBalanceCents } = input;
  if (dailyCafeteriaCapCents !== account.dailyCafeteriaCapCents && actor.id === id) throw new Refusal('guardian_only');
  setAccountLimits(tx.db, id, { dailyCafeteriaCapCents, lowBalanceCents });

  // Allergies first, so that the standing order chooses dishes with them in place.
  if (input.allergens) replaceAllergies(tx, actor, diner, input.allergens, input.expectedAllergens);
  if (input.standingWeekdays) {
    requireOwnDiner(tx.db, actor, id);
    if (input.standingWeekdays.length > 0 && findPerson(tx.db, id)?.rosterStatus === 'left')
      throw new Refusal('pupil_left');
    setStandingOrder(tx, id, actor.id, input.standingWeekdays);
  }

  logActivity(tx, actor, 'preferencesChanged', id);
  pushToFamily(tx, id, 'me');
  pushToFamily(tx, id, 'diners');
  return getPreferences(tx, actor, { id });
}
