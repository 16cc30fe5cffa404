import type { PeopleFilter, Person } from '@contract/endpoints/people';
import type { SchoolClass } from '@contract/endpoints/roster';
import type { Profile } from '@contract/models/people';
import type { Instant } from '@contract/rules/calendar';
import { normalizeText } from '@contract/rules/text';

import type { Database } from '../database';
import { buildPage, PAGE_LIMIT, type Page } from '../paging';

export const PROFILE_COLUMNS = `people.id, people.role, people.first_name AS firstName, people.last_name AS lastName,
  people.class_name AS className, people.student_number AS studentNumber, people.language,
  people.created_at AS createdAt`;

export const SELECT_PERSON = `SELECT ${PROFILE_COLUMNS}, logins.email, roster_status AS rosterStatus,
  closure_requested_at AS closureRequestedAt
  FROM people LEFT JOIN logins ON logins.person_id = people.id`;

/** True when every word of the JSON array `@words` occurs in the person's search text. */
export const MATCHES_WORDS = `instr(search_text, @words ->> 0) > 0
  AND NOT EXISTS (SELECT 1 FROM json_each(@words) WHERE instr(search_text, value) = 0)`;

const FILTER_CONDITIONS: Record<PeopleFilter, string> = {
  all: `role IN ('student', 'parent', 'staff')`,
  unlisted: `role = 'student' AND roster_status = 'unlisted'`,
  withoutLogin: `roster_status = 'listed' AND logins.email IS NULL`,
  left: `roster_status = 'left'`,
  closureRequested: 'closure_requested_at IS NOT NULL',
};

export function encodeSearchWords(query: string): string {
  return JSON.stringify(normalizeText(query).split(' '));
}

function buildSearchText(profile: Profile): string {
  return normalizeText([profile.lastName, profile.firstName, profile.className, profile.studentNumber].join(' '));
}

export function insertPerson(db: Database, profile: Profile, rosterStatus: Person['rosterStatus']): void {
  db.execute(
    `INSERT INTO people (id, role, first_name, last_name, class_name, student_number, language, created_at,
       search_text, roster_status)
     VALUES (@id, @role, @firstName, @lastName, @className, @studentNumber, @language, @createdAt, ?, ?)`,
    profile,
    buildSearchText(profile),
    rosterStatus,
  );
}

export function saveProfile(db: Database, profile: Profile): void {
  db.execute(
    `UPDATE people SET first_name = @firstName, last_name = @lastName, class_name = @className,
       student_number = @studentNumber, language = @language, search_text = ?
     WHERE id = @id`,
    profile,
    buildSearchText(profile),
  );
}

/** Closed records are not found. */
export function findProfile(db: Database, id: string): Profile | undefined {
  return db.getRow(`SELECT ${PROFILE_COLUMNS} FROM people WHERE id = ? AND closed_at IS NULL`, id);
}

export function findProfileByStudentNumber(db: Database, studentNumber: string): Profile | undefined {
  return db.getRow(`SELECT ${PROFILE_COLUMNS} FROM people WHERE student_number = ?`, studentNumber);
}

export function findPerson(db: Database, id: string): Person | undefined {
  return db.getRow(`${SELECT_PERSON} WHERE people.id = ? AND closed_at IS NULL`, id);
}

export function listPeople(db: Database, query: string, filter: PeopleFilter, cursor = ''): Page<Person> {
  const rows = db.getRows<Person>(
    `${SELECT_PERSON}
     WHERE closed_at IS NULL AND ${FILTER_CONDITIONS[filter]}
       AND (${MATCHES_WORDS} OR people.id = (SELECT diner_id FROM cards WHERE card_number = @cardNumber))
       AND (search_text, people.id) > (coalesce((SELECT search_text FROM people WHERE id = @cursor), ''), @cursor)
     ORDER BY search_text, people.id ${PAGE_LIMIT}`,
    { words: encodeSearchWords(query), cardNumber: query.replace(/\s/g, ''), cursor },
  );
  return buildPage(rows);
}

export function listNumberedPupils(db: Database): Person[] {
  return db.getRows(
    `${SELECT_PERSON} WHERE +student_number IS NOT NULL ORDER BY class_name COLLATE NOCASE, search_text`,
  );
}

export function listSchoolClasses(db: Database): SchoolClass[] {
  return db.getRows(
    `SELECT min(class_name) AS className, count(*) AS pupilCount FROM people
     WHERE role = 'student' AND class_name IS NOT NULL AND roster_status <> 'left'
     GROUP BY class_name COLLATE NOCASE`,
  );
}

export function setRosterStatus(db: Database, id: string, status: Person['rosterStatus']): void {
  db.execute('UPDATE people SET roster_status = ? WHERE id = ?', status, id);
}

export function setClosureRequestedAt(db: Database, id: string, requestedAt: Instant | null): void {
  db.execute('UPDATE people SET closure_requested_at = ? WHERE id = ?', requestedAt, id);
}

export function countClosureRequests(db: Database): number {
  return db.getValue('SELECT count(*) FROM people WHERE closure_requested_at IS NOT NULL');
}

/** Keeps the name, which the activity log shows. */
export function closePerson(db: Database, id: string, now: Instant): void {
  db.execute('UPDATE people SET closed_at = ? WHERE id = ?', now, id);
}

export function anonymizePerson(db: Database, id: string, now: Instant, mergedIntoId: string | null): void {
  db.execute(
    `UPDATE people SET first_name = '', last_name = '', class_name = NULL, student_number = NULL, search_text = '',
       roster_status = 'unlisted', closure_requested_at = NULL, closed_at = ?, merged_into_id = ?
     WHERE id = ?`,
    now,
    mergedIntoId,
    id,
  );
}

/** The person's id, then the ids of records merged into it, whose history belongs to the person. */
export function listRecordIds(db: Database, id: string): string[] {
  return [id, ...db.getValues<string>('SELECT id FROM people WHERE merged_into_id = ?', id)];
}

/** The id under which a possibly merged record lives on. */
export function getCurrentRecordId(db: Database, id: string): string {
  return db.getValue('SELECT coalesce(merged_into_id, id) FROM people WHERE id = ?', id);
}
