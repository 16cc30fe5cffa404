import type { Input, Output } from '@contract/endpoints';
import type { Session } from '@contract/endpoints/auth';
import { Refusal } from '@contract/refusals';
import { addMilliseconds, DAY_MS } from '@contract/rules/calendar';

import type { Caller, Services, Transaction } from '../../context';
import { deleteSession, deleteSessions, findLoginByEmail, insertSession } from '../../db/repositories/logins';
import { findProfile } from '../../db/repositories/people';
import { verifyPassword } from '../../passwords';
import { createToken, hashText } from '../../secrets';
import { requireFound } from '../access';
import { commitAttempt, resetAttempts } from '../attempts';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function startSession({ db, now }: Transaction, personId: string): Session {
  const token = createToken();
  insertSession(db, hashText(token), personId, addMilliseconds(now, SESSION_LIFETIME_MS));
  return { token, profile: requireFound(findProfile(db, personId)) };
}

export function endSessions(tx: Transaction, personId: string, keptTokenHash: string | null = null): void {
  deleteSessions(tx.db, personId, keptTokenHash);
  tx.afterCommit((hub) => hub.revalidateSockets(personId));
}

export async function signIn(services: Services, { email, password }: Input<'signIn'>): Promise<Session> {
  await commitAttempt(services, 'password', email);
  const passwordHash = findLoginByEmail(services.db, email)?.passwordHash;
  if (!(await verifyPassword(passwordHash, password))) throw new Refusal('wrong_credentials');

  return services.runWrite((tx) => {
    const login = findLoginByEmail(tx.db, email);
    // The password may have been changed while the old one was being verified.
    if (!login || login.passwordHash !== passwordHash) throw new Refusal('wrong_credentials');
    resetAttempts(tx, 'password', email);
    return startSession(tx, login.personId);
  });
}

export function signOut(tx: Transaction, caller: Caller): Output<'signOut'> {
  deleteSession(tx.db, caller.tokenHash);
  tx.afterCommit((hub) => hub.revalidateSockets(caller.id));
  return {};
}
