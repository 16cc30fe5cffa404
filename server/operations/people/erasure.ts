import type { Input, Output } from '@contract/endpoints';
import { Refusal } from '@contract/refusals';
import { getSchoolDate } from '@contract/rules/schoolTime';
import { CANTEEN_ROLES, DINER_ROLES } from '@contract/vocabulary';

import type { Actor, Reader, Services, Transaction } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { listLiveBookingsFrom } from '../../db/repositories/bookings';
import { deletePersonalRows } from '../../db/repositories/identity';
import { listChildren, listGuardianIds } from '../../db/repositories/links';
import { hasUnsettledPayment } from '../../db/repositories/payments';
import { anonymizePerson, findPerson, findProfile, setClosureRequestedAt } from '../../db/repositories/people';
import { listThreadPhotoPaths } from '../../db/repositories/support';
import { requireFamilyMember, requireFound } from '../access';
import { endSessions } from '../accounts/sessions';
import { logActivity } from '../activityLog';

import { removeLink } from './guardians';

export function getClosureRequest(
  { db }: Reader,
  actor: Actor,
  { id }: Input<'getClosureRequest'>,
): Output<'getClosureRequest'> {
  requireFamilyMember(db, actor, id);
  return { requestedAt: requireFound(findPerson(db, id)).closureRequestedAt };
}

export function setClosureRequest(
  tx: Transaction,
  actor: Actor,
  { id, requested }: Input<'setClosureRequest'>,
): Output<'setClosureRequest'> {
  const current = getClosureRequest(tx, actor, { id });
  const requestedAt = requested ? (current.requestedAt ?? tx.now) : null;
  setClosureRequestedAt(tx.db, id, requestedAt);
  return { requestedAt };
}

function isAccountSettled({ db, now }: Reader, dinerId: string): boolean {
  const hasOpenBooking = listLiveBookingsFrom(db, dinerId, getSchoolDate(now)).some(
    (booking) => booking.status === 'booked',
  );
  return getBalance(db, dinerId).balanceCents === 0 && !hasOpenBooking && !hasUnsettledPayment(db, dinerId);
}

/** Returns the photos to delete once the erasure has committed. */
function eraseIdentity(tx: Transaction, actor: Actor, id: string): string[] {
  const { role } = requireFound(findProfile(tx.db, id));
  if (CANTEEN_ROLES.includes(role)) throw new Refusal('forbidden');
  if (DINER_ROLES.includes(role) && !isAccountSettled(tx, id)) throw new Refusal('account_not_settled');

  const photoPaths = listThreadPhotoPaths(tx.db, id);
  for (const child of listChildren(tx.db, id)) removeLink(tx, id, child.id);
  for (const guardianId of listGuardianIds(tx.db, id)) removeLink(tx, guardianId, id);
  endSessions(tx, id);
  deletePersonalRows(tx.db, id);
  anonymizePerson(tx.db, id, tx.now, null);
  logActivity(tx, actor, 'personErased', id);
  return photoPaths;
}

export async function erasePerson(
  services: Services,
  actor: Actor,
  { id }: Input<'erasePerson'>,
): Promise<Output<'erasePerson'>> {
  const photoPaths = await services.runWrite((tx) => eraseIdentity(tx, actor, id));
  await Promise.all(photoPaths.map((path) => services.photos.deletePhoto(path)));
  return {};
}
