import type { Input, Output } from '@contract/endpoints';
import { formatFullName } from '@contract/formatting';
import { Refusal } from '@contract/refusals';

import type { Actor, Services, Transaction } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { deleteLink, insertLink, isGuardian } from '../../db/repositories/links';
import { findProfile } from '../../db/repositories/people';
import { deletePupilCode, deletePupilCodes, findPupilIdByCode } from '../../db/repositories/pupilCodes';
import { findStandingOrder } from '../../db/repositories/standingOrders';
import { queueFamilyMail } from '../../mail/queue';
import { guardianAddedMail } from '../../mail/templates/family';
import { createId, hashCode, normalizeCode } from '../../secrets';
import { requireFound, requirePupil } from '../access';
import { describeDiner } from '../accounts/overview';
import { logActivity } from '../activityLog';
import { commitAttempt, resetAttempts } from '../attempts';
import { endStandingOrder } from '../bookings/standingOrders';
import { pushToPerson } from '../pushes';

import { getPupilCodeExpiry, issuePupilCode } from './pupilCodes';

export function issueLinkCode(tx: Transaction, actor: Actor, { id }: Input<'issueLinkCode'>): Output<'issueLinkCode'> {
  const pupil = requirePupil(tx.db, id);
  logActivity(tx, actor, 'linkCodeIssued', pupil.id);
  return { linkCode: issuePupilCode(tx, pupil.id, 'link'), expiresAt: getPupilCodeExpiry(tx.now) };
}

function redeemLinkCode(
  tx: Transaction,
  actor: Actor,
  { studentNumber, linkCode }: Input<'linkChild'>,
): Output<'linkChild'> {
  const codeHash = hashCode(linkCode);
  const childId = findPupilIdByCode(tx.db, 'link', codeHash, tx.now);
  const child = childId === undefined ? undefined : findProfile(tx.db, childId);
  if (!child?.studentNumber || normalizeCode(child.studentNumber) !== normalizeCode(studentNumber))
    throw new Refusal('invalid_link');
  if (isGuardian(tx.db, actor.id, child.id)) throw new Refusal('already_linked');

  // Queued before the link exists, so that it reaches everyone but the new guardian.
  queueFamilyMail(tx, child, guardianAddedMail, {
    guardianName: formatFullName(requireFound(findProfile(tx.db, actor.id))),
  });
  insertLink(tx.db, { id: createId(), parentId: actor.id, childId: child.id, createdAt: tx.now });
  deletePupilCode(tx.db, codeHash);
  resetAttempts(tx, 'pupilCode', actor.id);

  const balance = getBalance(tx.db, child.id);
  tx.afterCommit((hub) => hub.sendToPerson(actor.id, { type: 'balance', ...balance }));
  pushToPerson(tx, actor.id, 'me');
  return { child: describeDiner(tx, child) };
}

export async function linkChild(
  services: Services,
  actor: Actor,
  input: Input<'linkChild'>,
): Promise<Output<'linkChild'>> {
  await commitAttempt(services, 'pupilCode', actor.id);
  return services.runWrite((tx) => redeemLinkCode(tx, actor, input));
}

/** Pushes look guardians up when they are sent, so open sockets lose access with the row. */
export function removeLink(tx: Transaction, guardianId: string, childId: string): void {
  if (!deleteLink(tx.db, guardianId, childId)) throw new Refusal('not_found');
  if (findStandingOrder(tx.db, childId)?.setById === guardianId) endStandingOrder(tx, requirePupil(tx.db, childId));
  pushToPerson(tx, guardianId, 'me');
}

export function unlinkChild(tx: Transaction, actor: Actor, { childId }: Input<'unlinkChild'>): Output<'unlinkChild'> {
  removeLink(tx, actor.id, childId);
  return {};
}

export function revokeGuardian(
  tx: Transaction,
  actor: Actor,
  { id, guardianId }: Input<'revokeGuardian'>,
): Output<'revokeGuardian'> {
  removeLink(tx, guardianId, id);
  // The revoked guardian may still hold the letter's second code.
  deletePupilCodes(tx.db, id, 'link');
  logActivity(tx, actor, 'linkRevoked', id);
  logActivity(tx, actor, 'linkRevoked', guardianId);
  return {};
}
