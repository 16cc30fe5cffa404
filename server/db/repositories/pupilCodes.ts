import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

import type { StoredCode } from './mailCodes';

export type PupilCodeKind = 'claim' | 'link';

export function insertPupilCode(db: Database, dinerId: string, kind: PupilCodeKind, code: StoredCode): void {
  db.execute(
    'INSERT INTO pupil_codes (diner_id, kind, code_hash, expires_at) VALUES (?, ?, @codeHash, @expiresAt)',
    dinerId,
    kind,
    code,
  );
}

export function findPupilIdByCode(
  db: Database,
  kind: PupilCodeKind,
  codeHash: string,
  now: Instant,
): string | undefined {
  return db.getValue(
    'SELECT diner_id FROM pupil_codes WHERE code_hash = ? AND kind = ? AND expires_at > ?',
    codeHash,
    kind,
    now,
  );
}

export function deletePupilCode(db: Database, codeHash: string): void {
  db.execute('DELETE FROM pupil_codes WHERE code_hash = ?', codeHash);
}

export function deletePupilCodes(db: Database, dinerId: string, kind: PupilCodeKind): void {
  db.execute('DELETE FROM pupil_codes WHERE diner_id = ? AND kind = ?', dinerId, kind);
}
