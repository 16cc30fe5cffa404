import type { Person } from '@contract/endpoints/people';
import type { Profile } from '@contract/models/people';
import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

import { PROFILE_COLUMNS, SELECT_PERSON } from './people';

export function insertLink(
  db: Database,
  link: { id: string; parentId: string; childId: string; createdAt: Instant },
): void {
  db.execute(
    'INSERT INTO parent_links (id, parent_id, child_id, created_at) VALUES (@id, @parentId, @childId, @createdAt)',
    link,
  );
}

export function deleteLink(db: Database, parentId: string, childId: string): boolean {
  return db.execute('DELETE FROM parent_links WHERE parent_id = ? AND child_id = ?', parentId, childId) > 0;
}

export function isGuardian(db: Database, parentId: string, childId: string): boolean {
  return db.getValue('SELECT 1 FROM parent_links WHERE parent_id = ? AND child_id = ?', parentId, childId) === 1;
}

export function listGuardianIds(db: Database, childId: string): string[] {
  return db.getValues('SELECT parent_id FROM parent_links WHERE child_id = ?', childId);
}

export function listGuardians(db: Database, childId: string): Person[] {
  return db.getRows(
    `${SELECT_PERSON} JOIN parent_links ON parent_id = people.id WHERE child_id = ? ORDER BY parent_links.id`,
    childId,
  );
}

/** In the order in which they were linked. */
export function listChildren(db: Database, parentId: string): Profile[] {
  return db.getRows(
    `SELECT ${PROFILE_COLUMNS} FROM parent_links JOIN people ON people.id = child_id
     WHERE parent_id = ? ORDER BY +parent_links.id`,
    parentId,
  );
}

/** Pupils who share at least one guardian with this one. */
export function listSiblings(db: Database, childId: string): Profile[] {
  return db.getRows(
    `SELECT DISTINCT ${PROFILE_COLUMNS} FROM parent_links AS own
     JOIN parent_links AS other ON other.parent_id = own.parent_id AND other.child_id <> own.child_id
     JOIN people ON people.id = other.child_id
     WHERE own.child_id = ?`,
    childId,
  );
}
