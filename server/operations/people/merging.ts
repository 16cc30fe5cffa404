import type { Input, Output } from '@contract/endpoints';
import { formatFullName } from '@contract/formatting';
import type { Booking } from '@contract/models/bookings';
import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { findAllergyMatches, listGuardianAllergens } from '@contract/rules/allergies';
import { ALL_DATES } from '@contract/rules/calendar';

import type { Actor, Services, Transaction } from '../../context';
import { getAccount, setAccountLimits } from '../../db/repositories/accounts';
import { listAllergies } from '../../db/repositories/allergies';
import { findLiveBooking, listLiveBookingsFrom } from '../../db/repositories/bookings';
import { findCurrentCard } from '../../db/repositories/cards';
import { deletePersonalRows, movePersonalRows } from '../../db/repositories/identity';
import { isGuardian, listGuardians } from '../../db/repositories/links';
import { findOption } from '../../db/repositories/menus';
import { anonymizePerson, findPerson, findProfile, saveProfile } from '../../db/repositories/people';
import { deletePupilCodes, findPupilIdByCode } from '../../db/repositories/pupilCodes';
import { queueFamilyMail } from '../../mail/queue';
import { guardianAddedMail, loginAddedMail } from '../../mail/templates/family';
import { hashCode } from '../../secrets';
import { requireFound } from '../access';
import { logActivity } from '../activityLog';
import { commitAttempt } from '../attempts';
import { reviewDinerAllergens } from '../bookings/allergyGuard';
import { releaseBooking } from '../bookings/booking';
import { endStandingOrder } from '../bookings/standingOrders';
import { postTransfer } from '../money/ledger';
import { pushToFamily } from '../pushes';

import { blockActiveCard } from './cards';

// The source is the record that a pupil made by signing up. The target is their record on the roster.

/** On a day that both records booked, refunds an unserved meal: one that matches an allergy, or else the source's. */
function refundDoubledBookings(tx: Transaction, authorId: string, sourceId: string, targetId: string): void {
  const allergies = [sourceId, targetId].flatMap((id) => listAllergies(tx.db, id));
  const matchesAllergy = (booking: Booking): boolean =>
    findAllergyMatches(findOption(tx.db, booking.dishOptionId)?.allergens ?? null, allergies).length > 0;

  for (const sourceBooking of listLiveBookingsFrom(tx.db, sourceId, ALL_DATES.from)) {
    const targetBooking = findLiveBooking(tx.db, targetId, sourceBooking.date);
    if (!targetBooking) continue;
    const unserved = [sourceBooking, targetBooking].filter((booking) => booking.status !== 'served');
    const surplus = unserved.find(matchesAllergy) ?? unserved[0];
    if (surplus) releaseBooking(tx, authorId, surplus, null);
  }
}

function moveAccount(tx: Transaction, authorId: string, sourceId: string, targetId: string): void {
  const source = getAccount(tx.db, sourceId);
  const target = getAccount(tx.db, targetId);
  if (source.balanceCents > 0)
    postTransfer(tx, authorId, { fromId: sourceId, toId: targetId, amountCents: source.balanceCents, reason: null });

  const caps = [source.dailyCafeteriaCapCents, target.dailyCafeteriaCapCents].filter((cap) => cap !== null);
  setAccountLimits(tx.db, targetId, {
    lowBalanceCents: target.lowBalanceCents ?? source.lowBalanceCents,
    dailyCafeteriaCapCents: caps.length > 0 ? Math.min(...caps) : null,
  });
}

/** Tells the target's guardians who is about to get access. */
function announceNewAccess(tx: Transaction, sourceId: string, target: Profile): void {
  queueFamilyMail(tx, target, loginAddedMail, {});
  for (const guardian of listGuardians(tx.db, sourceId).filter(({ id }) => !isGuardian(tx.db, id, target.id))) {
    queueFamilyMail(tx, target, guardianAddedMail, { guardianName: formatFullName(guardian) });
  }
}

function mergeRecords(tx: Transaction, actor: Actor, sourceId: string, targetId: string): Profile {
  const { db, now } = tx;
  const source = requireFound(findPerson(db, sourceId));
  const target = requireFound(findPerson(db, targetId));
  const isSourceEligible = source.role === 'student' && source.rosterStatus === 'unlisted';
  const isTargetEligible = target.rosterStatus !== 'unlisted' && target.email === null;
  if (!isSourceEligible || !isTargetEligible) throw new Refusal('cannot_merge');

  const targetGuardianAllergens = listGuardianAllergens(listAllergies(db, targetId));
  announceNewAccess(tx, sourceId, target);
  refundDoubledBookings(tx, actor.id, sourceId, targetId);
  moveAccount(tx, actor.id, sourceId, targetId);
  if (findCurrentCard(db, targetId)?.status === 'active') blockActiveCard(tx, sourceId);
  movePersonalRows(db, { sourceId, targetId });
  deletePersonalRows(db, sourceId);
  anonymizePerson(db, sourceId, now, targetId);

  if (target.rosterStatus === 'left') endStandingOrder(tx, target);
  deletePupilCodes(db, targetId, 'claim');
  saveProfile(db, { ...target, language: source.language });
  reviewDinerAllergens(tx, targetId, targetGuardianAllergens);
  logActivity(tx, actor, 'recordsJoined', targetId);
  pushToFamily(tx, targetId, 'me');
  tx.afterCommit((hub) => hub.revalidateSockets(sourceId));
  return requireFound(findProfile(db, targetId));
}

export function joinRecords(
  tx: Transaction,
  actor: Actor,
  { id, rosterDinerId }: Input<'joinRecords'>,
): Output<'joinRecords'> {
  return { profile: mergeRecords(tx, actor, id, rosterDinerId) };
}

export async function claimRosterRecord(
  services: Services,
  actor: Actor,
  { claimCode }: Input<'claimRosterRecord'>,
): Promise<Output<'claimRosterRecord'>> {
  await commitAttempt(services, 'pupilCode', actor.id);
  return services.runWrite((tx) => {
    const targetId = findPupilIdByCode(tx.db, 'claim', hashCode(claimCode), tx.now);
    if (!targetId) throw new Refusal('invalid_claim_code');
    return { profile: mergeRecords(tx, actor, actor.id, targetId) };
  });
}
