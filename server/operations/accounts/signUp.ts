import type { Input, Output } from '@contract/endpoints';
import type { Session } from '@contract/endpoints/auth';
import { Refusal } from '@contract/refusals';

import type { Services, Transaction } from '../../context';
import { findRecipient } from '../../db/repositories/alerts';
import { findLoginByEmail, insertLogin } from '../../db/repositories/logins';
import {
  deleteSignUps,
  insertSignUp,
  listSignUps,
  replaceSignUpCodes,
  type SignUp,
  type SignUpDetails,
} from '../../db/repositories/mailCodes';
import { findProfile, saveProfile } from '../../db/repositories/people';
import { deletePupilCodes, findPupilIdByCode } from '../../db/repositories/pupilCodes';
import { queueFamilyMail, queueMail } from '../../mail/queue';
import { accountExistsMail, verificationMail } from '../../mail/templates/accounts';
import { loginAddedMail } from '../../mail/templates/family';
import { hashPassword, verifyPassword } from '../../passwords';
import { createSixDigitCode, hashCode } from '../../secrets';
import { requireFound } from '../access';
import { commitAttempt, countAttempt, resetAttempts } from '../attempts';
import { createPerson } from '../people/people';

import { isCodeValid, issueMailCode } from './mailCodes';
import { startSession } from './sessions';

export async function signUp(services: Services, input: Input<'signUp'>): Promise<Output<'signUp'>> {
  const { email, role, firstName, lastName, language } = input;
  const isPupil = role === 'student';
  const claimCodeHash = isPupil && input.claimCode ? hashCode(input.claimCode) : null;
  if (claimCodeHash && !findPupilIdByCode(services.db, 'claim', claimCodeHash, services.clock.getNow())) {
    throw new Refusal('invalid_claim_code');
  }
  await commitAttempt(services, 'mailRecipient', email);
  // Hashed for a known address too, so that the reply takes the same time.
  const passwordHash = await hashPassword(input.password);

  return services.runWrite((tx) => {
    const login = findLoginByEmail(tx.db, email);
    if (login) {
      queueMail(tx, requireFound(findRecipient(tx.db, login.personId, null)), accountExistsMail, {});
      return {};
    }
    const mailCode = issueMailCode(createSixDigitCode(), tx.now);
    const className = isPupil ? (input.className ?? null) : null;
    const details = { role, firstName, lastName, className, language, claimCodeHash };
    insertSignUp(tx.db, { email, passwordHash, details, ...mailCode.stored });
    queueMail(tx, { email, language }, verificationMail, mailCode);
    return {};
  });
}

export function resendSignUpCode(
  services: Services,
  { email }: Input<'resendSignUpCode'>,
): Promise<Output<'resendSignUpCode'>> {
  return services.runWrite((tx) => {
    countAttempt(tx, 'mailRecipient', email);
    const [latestSignUp] = listSignUps(tx.db, email);
    if (latestSignUp) {
      const mailCode = issueMailCode(createSixDigitCode(), tx.now);
      replaceSignUpCodes(tx.db, email, mailCode.stored);
      queueMail(tx, { email, language: latestSignUp.details.language }, verificationMail, mailCode);
    }
    return {};
  });
}

/** Returns the id of the claimed roster record or, without a live claim code, of a new person. */
function claimOrCreatePerson(tx: Transaction, { claimCodeHash, ...details }: SignUpDetails): string {
  const pupilId = claimCodeHash && findPupilIdByCode(tx.db, 'claim', claimCodeHash, tx.now);
  if (!pupilId) return createPerson(tx, details).id;

  deletePupilCodes(tx.db, pupilId, 'claim');
  const pupil = requireFound(findProfile(tx.db, pupilId));
  saveProfile(tx.db, { ...pupil, language: details.language });
  queueFamilyMail(tx, pupil, loginAddedMail, {});
  return pupilId;
}

async function findSignUpByPassword(signUps: SignUp[], password: string): Promise<SignUp | undefined> {
  for (const candidate of signUps) {
    if (await verifyPassword(candidate.passwordHash, password)) return candidate;
  }
  return undefined;
}

/**
 * The code proves the mailbox and the password selects the sign-up. Someone who signs up with another
 * person's address therefore never sets that account's password.
 */
export async function verifySignUp(
  services: Services,
  { email, code, password }: Input<'verifySignUp'>,
): Promise<Session> {
  await commitAttempt(services, 'mailCode', email);
  const signUps = listSignUps(services.db, email);
  const now = services.clock.getNow();
  if (!signUps.some((candidate) => isCodeValid(candidate, code, now))) throw new Refusal('invalid_code');
  const ownSignUp = await findSignUpByPassword(signUps, password);
  if (!ownSignUp) throw new Refusal('wrong_password');

  return services.runWrite((tx) => {
    if (findLoginByEmail(tx.db, email)) throw new Refusal('invalid_code');
    const personId = claimOrCreatePerson(tx, ownSignUp.details);
    insertLogin(tx.db, { personId, email, passwordHash: ownSignUp.passwordHash });
    deleteSignUps(tx.db, email);
    resetAttempts(tx, 'mailCode', email);
    resetAttempts(tx, 'password', email);
    return startSession(tx, personId);
  });
}
