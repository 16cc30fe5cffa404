import type { Input, Output } from '@contract/endpoints';
import type { Session } from '@contract/endpoints/auth';
import { Refusal } from '@contract/refusals';

import type { Caller, Services, Transaction } from '../../context';
import { findCaller, findLogin, findLoginByEmail, setPasswordHash } from '../../db/repositories/logins';
import { deletePasswordReset, findPasswordReset, savePasswordReset } from '../../db/repositories/mailCodes';
import { queuePersonMail } from '../../mail/queue';
import { passwordChangedMail, passwordResetMail } from '../../mail/templates/accounts';
import { hashPassword, verifyPassword } from '../../passwords';
import { createLongCode } from '../../secrets';
import { requireFound } from '../access';
import { commitAttempt, countAttempt, resetAttempts } from '../attempts';

import { isCodeValid, issueMailCode } from './mailCodes';
import { endSessions, startSession } from './sessions';

function replacePassword(
  tx: Transaction,
  login: { personId: string; email: string; passwordHash: string },
  keptTokenHash: string | null,
): void {
  setPasswordHash(tx.db, login.personId, login.passwordHash);
  deletePasswordReset(tx.db, login.personId);
  resetAttempts(tx, 'password', login.email);
  endSessions(tx, login.personId, keptTokenHash);
  queuePersonMail(tx, login.personId, passwordChangedMail, {});
}

export function requestPasswordReset(
  services: Services,
  { email }: Input<'requestPasswordReset'>,
): Promise<Output<'requestPasswordReset'>> {
  return services.runWrite((tx) => {
    countAttempt(tx, 'resetMail', email);
    const login = findLoginByEmail(tx.db, email);
    if (login) {
      const mailCode = issueMailCode(createLongCode(), tx.now);
      savePasswordReset(tx.db, login.personId, mailCode.stored);
      queuePersonMail(tx, login.personId, passwordResetMail, mailCode);
    }
    return {};
  });
}

export async function resetPassword(
  services: Services,
  { email, code, password }: Input<'resetPassword'>,
): Promise<Session> {
  await commitAttempt(services, 'mailCode', email);
  const passwordHash = await hashPassword(password);

  return services.runWrite((tx) => {
    const reset = findPasswordReset(tx.db, email);
    if (!reset || !isCodeValid(reset, code, tx.now)) throw new Refusal('invalid_code');
    resetAttempts(tx, 'mailCode', email);
    replacePassword(tx, { personId: reset.personId, email, passwordHash }, null);
    return startSession(tx, reset.personId);
  });
}

export async function changePassword(
  services: Services,
  caller: Caller,
  input: Input<'changePassword'>,
): Promise<Output<'changePassword'>> {
  const login = requireFound(findLogin(services.db, caller.id));
  await commitAttempt(services, 'password', login.email);
  if (!(await verifyPassword(login.passwordHash, input.currentPassword))) throw new Refusal('wrong_password');
  const passwordHash = await hashPassword(input.newPassword);

  return services.runWrite((tx) => {
    // A reset may have ended this session while the hashes were computed.
    if (!findCaller(tx.db, caller.tokenHash, tx.now)) throw new Refusal('unauthorized');
    replacePassword(tx, { ...login, passwordHash }, caller.tokenHash);
    return {};
  });
}
