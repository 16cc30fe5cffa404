import type { TeamMember } from '@contract/endpoints/team';
import type { Profile } from '@contract/models/people';
import type { Instant } from '@contract/rules/calendar';
import type { Language } from '@contract/vocabulary';

import type { Database } from '../database';

/** Bounds the password hashes that one verification compares. */
const MAX_SIGN_UPS_PER_ADDRESS = 10;

export type StoredCode = { codeHash: string; expiresAt: Instant };

export type SignUpDetails = Pick<Profile, 'role' | 'firstName' | 'lastName' | 'className' | 'language'> & {
  claimCodeHash: string | null;
};
export type SignUp = StoredCode & { email: string; passwordHash: string; details: SignUpDetails };

export type Invitation = TeamMember & StoredCode & { language: Language; invitedById: string | null };

export function insertSignUp(db: Database, signUp: SignUp): void {
  db.execute(
    `INSERT INTO sign_ups (email, password_hash, code_hash, expires_at, details)
     VALUES (@email, @passwordHash, @codeHash, @expiresAt, ?)`,
    signUp,
    JSON.stringify(signUp.details),
  );
}

/** Newest first. */
export function listSignUps(db: Database, email: string): SignUp[] {
  const rows = db.getRows<Omit<SignUp, 'details'> & { details: string }>(
    `SELECT email, password_hash AS passwordHash, details, code_hash AS codeHash, expires_at AS expiresAt
     FROM sign_ups WHERE email = ? ORDER BY id DESC LIMIT ${MAX_SIGN_UPS_PER_ADDRESS}`,
    email,
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) as SignUpDetails }));
}

export function replaceSignUpCodes(db: Database, email: string, code: StoredCode): void {
  db.execute('UPDATE sign_ups SET code_hash = @codeHash, expires_at = @expiresAt WHERE email = ?', code, email);
}

export function deleteSignUps(db: Database, email: string): void {
  db.execute('DELETE FROM sign_ups WHERE email = ?', email);
}

export function savePasswordReset(db: Database, personId: string, code: StoredCode): void {
  db.execute(
    'REPLACE INTO password_resets (person_id, code_hash, expires_at) VALUES (?, @codeHash, @expiresAt)',
    personId,
    code,
  );
}

export function findPasswordReset(db: Database, email: string): (StoredCode & { personId: string }) | undefined {
  return db.getRow(
    `SELECT person_id AS personId, code_hash AS codeHash, expires_at AS expiresAt
     FROM password_resets JOIN logins USING (person_id) WHERE email = ?`,
    email,
  );
}

export function deletePasswordReset(db: Database, personId: string): void {
  db.execute('DELETE FROM password_resets WHERE person_id = ?', personId);
}

export function saveInvitation(db: Database, invitation: Invitation): void {
  db.execute(
    `REPLACE INTO invitations (email, id, role, first_name, last_name, language, invited_by_id, code_hash, expires_at)
     VALUES (@email, @id, @role, @firstName, @lastName, @language, @invitedById, @codeHash, @expiresAt)`,
    invitation,
  );
}

const INVITEE_COLUMNS = 'id, email, role, first_name AS firstName, last_name AS lastName';

export function findInvitation(db: Database, email: string): Invitation | undefined {
  return db.getRow(
    `SELECT ${INVITEE_COLUMNS}, language, invited_by_id AS invitedById, code_hash AS codeHash, expires_at AS expiresAt
     FROM invitations WHERE email = ?`,
    email,
  );
}

export function listInvitations(db: Database, now: Instant): TeamMember[] {
  return db.getRows(`SELECT ${INVITEE_COLUMNS} FROM invitations WHERE expires_at > ? ORDER BY id`, now);
}

export function deleteInvitation(db: Database, id: string): boolean {
  return db.execute('DELETE FROM invitations WHERE id = ?', id) > 0;
}
