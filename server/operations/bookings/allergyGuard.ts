import type { Input, Output } from '@contract/endpoints';
import type { DishChoice } from '@contract/endpoints/bookings';
import type { Booking } from '@contract/models/bookings';
import { Refusal } from '@contract/refusals';
import { findAllergyMatches, isGuardianConfirmationRequired, sortAllergens } from '@contract/rules/allergies';
import { getSchoolDate } from '@contract/rules/schoolTime';
import type { Allergen } from '@contract/vocabulary';

import type { Actor, Transaction } from '../../context';
import type { Database } from '../../db/database';
import { listAllergies } from '../../db/repositories/allergies';
import { findBooking, listLiveBookingsFrom, saveBookingAllergens } from '../../db/repositories/bookings';
import { findOption } from '../../db/repositories/menus';
import { queueBookingMail } from '../../mail/queue';
import { allergyMatchMail } from '../../mail/templates/menuChanges';
import { requireFound, requireOwnDiner } from '../access';
import { pushToFamily } from '../pushes';

type AcceptanceCheck = {
  dinerId: string;
  actorId: string;
  dishAllergens: readonly Allergen[] | null;
  acceptance: DishChoice['acceptAllergens'];
};

/** Returns the diner's matches with the dish, and refuses unless someone entitled has confirmed each. */
export function requireAllergensAccepted(
  db: Database,
  { dinerId, actorId, dishAllergens, acceptance }: AcceptanceCheck,
): Allergen[] {
  const allergies = listAllergies(db, dinerId);
  const matches = findAllergyMatches(dishAllergens, allergies);
  if (matches.length === 0) return matches;

  const isAccepted = Array.isArray(acceptance)
    ? matches.every((match) => acceptance.includes(match))
    : acceptance === true;
  const needsGuardian = actorId === dinerId && isGuardianConfirmationRequired(matches, allergies);
  if (!isAccepted || needsGuardian) throw new Refusal('allergen_conflict', { allergens: matches, needsGuardian });
  return matches;
}

/**
 * Call after a booked dish or its diner's allergies changed. Flags unconfirmed matches and mails the
 * family about new ones. Confirmations of `revokedAllergens` no longer count.
 */
export function reviewBookingAllergens(tx: Transaction, booking: Booking, revokedAllergens: Allergen[] = []): void {
  // A child who has just eaten the dish matters most.
  const wasServedToday = booking.status === 'served' && booking.date === getSchoolDate(tx.now);
  if (booking.status !== 'booked' && !wasServedToday) return;
  const option = requireFound(findOption(tx.db, booking.dishOptionId));
  const matches = findAllergyMatches(option.allergens, listAllergies(tx.db, booking.dinerId));
  const acceptedAllergens = matches.filter(
    (match) => booking.acceptedAllergens.includes(match) && !revokedAllergens.includes(match),
  );
  const flaggedAllergens = matches.filter((match) => !acceptedAllergens.includes(match));

  const reviewed = { ...booking, acceptedAllergens, flaggedAllergens };
  saveBookingAllergens(tx.db, reviewed);
  if (flaggedAllergens.some((allergen) => !booking.flaggedAllergens.includes(allergen))) {
    queueBookingMail(tx, reviewed, allergyMatchMail, {});
  }
}

export function reviewDinerAllergens(tx: Transaction, dinerId: string, revokedAllergens: Allergen[]): void {
  for (const booking of listLiveBookingsFrom(tx.db, dinerId, getSchoolDate(tx.now))) {
    reviewBookingAllergens(tx, booking, revokedAllergens);
  }
}

export function acceptBookingAllergens(
  tx: Transaction,
  actor: Actor,
  input: Input<'acceptBookingAllergens'>,
): Output<'acceptBookingAllergens'> {
  const flagged = requireFound(findBooking(tx.db, input.id));
  const diner = requireOwnDiner(tx.db, actor, flagged.dinerId);
  const matches = requireAllergensAccepted(tx.db, {
    dinerId: diner.id,
    actorId: actor.id,
    dishAllergens: flagged.flaggedAllergens,
    acceptance: input.acceptAllergens,
  });

  const booking = {
    ...flagged,
    acceptedAllergens: sortAllergens([...flagged.acceptedAllergens, ...matches]),
    flaggedAllergens: [],
  };
  saveBookingAllergens(tx.db, booking);
  pushToFamily(tx, diner.id, 'me');
  return { booking };
}
