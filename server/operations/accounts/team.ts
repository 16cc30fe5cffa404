import { WEB_APP_PATH } from '@contract/addresses';
import type { Input, Output } from '@contract/endpoints';
import type { Session } from '@contract/endpoints/auth';
import { Refusal } from '@contract/refusals';
import { addMilliseconds, DAY_MS } from '@contract/rules/calendar';

import type { Actor, Reader, Services, Transaction } from '../../context';
import { deleteLogin, findLoginByEmail, insertLogin, listTeamMembers } from '../../db/repositories/logins';
import {
  deleteInvitation,
  deleteSignUps,
  findInvitation,
  listInvitations,
  saveInvitation,
} from '../../db/repositories/mailCodes';
import { closePerson } from '../../db/repositories/people';
import { queueMail } from '../../mail/queue';
import { invitationMail } from '../../mail/templates/accounts';
import { hashPassword } from '../../passwords';
import { createId, createLongCode, hashCode } from '../../secrets';
import { requireFound } from '../access';
import { logActivity } from '../activityLog';
import { commitAttempt, countAttempt, resetAttempts } from '../attempts';
import { createPerson } from '../people/people';

import { isCodeValid } from './mailCodes';
import { endSessions, startSession } from './sessions';

const INVITATION_LIFETIME_DAYS = 7;

export function getTeam({ db, now }: Reader): Output<'getTeam'> {
  return { members: listTeamMembers(db), invitations: listInvitations(db, now) };
}

/** `invitedById` is null when the operator invites from the command line. */
export function sendInvitation(tx: Transaction, invitee: Input<'inviteTeamMember'>, invitedById: string | null): void {
  if (findLoginByEmail(tx.db, invitee.email)) throw new Refusal('email_in_use');
  countAttempt(tx, 'mailRecipient', invitee.email);

  const code = createLongCode();
  const expiresAt = addMilliseconds(tx.now, INVITATION_LIFETIME_DAYS * DAY_MS);
  saveInvitation(tx.db, { ...invitee, id: createId(), invitedById, codeHash: hashCode(code), expiresAt });
  const url = `${tx.settings.publicUrl}${WEB_APP_PATH}/invitation?email=${encodeURIComponent(invitee.email)}`;
  queueMail(tx, invitee, invitationMail, {
    code,
    url,
    isManager: invitee.role === 'manager',
    dayCount: INVITATION_LIFETIME_DAYS,
  });
}

export function inviteTeamMember(
  tx: Transaction,
  actor: Actor,
  input: Input<'inviteTeamMember'>,
): Output<'inviteTeamMember'> {
  sendInvitation(tx, input, actor.id);
  logActivity(tx, actor, 'memberInvited', null, { label: input.email });
  return {};
}

export function revokeInvitation(
  { db }: Transaction,
  _actor: Actor,
  { id }: Input<'revokeInvitation'>,
): Output<'revokeInvitation'> {
  if (!deleteInvitation(db, id)) throw new Refusal('not_found');
  return {};
}

export async function acceptInvitation(
  services: Services,
  { email, code, password }: Input<'acceptInvitation'>,
): Promise<Session> {
  await commitAttempt(services, 'mailCode', email);
  const passwordHash = await hashPassword(password);

  return services.runWrite((tx) => {
    const invitation = findInvitation(tx.db, email);
    if (!invitation || !isCodeValid(invitation, code, tx.now)) throw new Refusal('invalid_code');
    if (findLoginByEmail(tx.db, email)) throw new Refusal('email_in_use');

    const personId = createPerson(tx, invitation).id;
    insertLogin(tx.db, { personId, email, passwordHash });
    deleteInvitation(tx.db, invitation.id);
    deleteSignUps(tx.db, email);
    resetAttempts(tx, 'mailCode', email);
    return startSession(tx, personId);
  });
}

export function removeTeamMember(
  tx: Transaction,
  actor: Actor,
  { id }: Input<'removeTeamMember'>,
): Output<'removeTeamMember'> {
  const members = listTeamMembers(tx.db);
  requireFound(members.find((member) => member.id === id));
  if (!members.some((member) => member.role === 'manager' && member.id !== id)) throw new Refusal('last_manager');

  endSessions(tx, id);
  deleteLogin(tx.db, id);
  closePerson(tx.db, id, tx.now);
  logActivity(tx, actor, 'memberRemoved', id);
  return {};
}
