import type { TeamMember } from '@contract/endpoints/team';
import type { Instant } from '@contract/rules/calendar';

import type { Caller } from '../../context';
import type { Database } from '../database';

export type Login = { personId: string; email: string; passwordHash: string | null };

const SELECT_LOGIN = 'SELECT person_id AS personId, email, password_hash AS passwordHash FROM logins';

export function insertLogin(db: Database, login: Login): void {
  db.execute('INSERT INTO logins (person_id, email, password_hash) VALUES (@personId, @email, @passwordHash)', login);
}

export function findLoginByEmail(db: Database, email: string): Login | undefined {
  return db.getRow(`${SELECT_LOGIN} WHERE email = ?`, email);
}

export function findLogin(db: Database, personId: string): Login | undefined {
  return db.getRow(`${SELECT_LOGIN} WHERE person_id = ?`, personId);
}

export function setPasswordHash(db: Database, personId: string, passwordHash: string): void {
  db.execute('UPDATE logins SET password_hash = ? WHERE person_id = ?', passwordHash, personId);
}

export function deleteLogin(db: Database, personId: string): void {
  db.execute('DELETE FROM logins WHERE person_id = ?', personId);
}

export function listTeamMembers(db: Database): TeamMember[] {
  return db.getRows(
    `SELECT id, role, first_name AS firstName, last_name AS lastName, email
     FROM people CROSS JOIN logins ON logins.person_id = people.id
     WHERE role IN ('counter', 'manager') ORDER BY search_text`,
  );
}

export function insertSession(db: Database, tokenHash: string, personId: string, expiresAt: Instant): void {
  db.execute(
    'INSERT INTO sessions (token_hash, person_id, expires_at) VALUES (?, ?, ?)',
    tokenHash,
    personId,
    expiresAt,
  );
}

export function findCaller(db: Database, tokenHash: string, now: Instant): Caller | undefined {
  return db.getRow(
    `SELECT id, role, token_hash AS tokenHash FROM sessions JOIN people ON people.id = sessions.person_id
     WHERE token_hash = ? AND expires_at > ?`,
    tokenHash,
    now,
  );
}

export function hasLiveSession(db: Database, tokenHash: string, now: Instant): boolean {
  return db.getValue('SELECT 1 FROM sessions WHERE token_hash = ? AND expires_at > ?', tokenHash, now) === 1;
}

export function deleteSession(db: Database, tokenHash: string): void {
  db.execute('DELETE FROM sessions WHERE token_hash = ?', tokenHash);
}

export function deleteSessions(db: Database, personId: string, keptTokenHash: string | null): void {
  db.execute('DELETE FROM sessions WHERE person_id = ? AND token_hash IS NOT ?', personId, keptTokenHash);
}

/** For a restored database, in which sessions and codes that were ended or used since would be live again. */
export function deleteAllCredentials(db: Database): void {
  for (const table of ['sessions', 'sign_ups', 'password_resets', 'invitations']) db.execute(`DELETE FROM ${table}`);
}
