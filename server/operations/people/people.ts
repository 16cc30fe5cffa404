import type { Input, Output } from '@contract/endpoints';
import type { Person } from '@contract/endpoints/people';
import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { DINER_ROLES } from '@contract/vocabulary';

import type { Actor, Reader, Transaction } from '../../context';
import type { Database } from '../../db/database';
import { insertAccount } from '../../db/repositories/accounts';
import { listChildren, listGuardians, listSiblings } from '../../db/repositories/links';
import {
  findPerson,
  findProfileByStudentNumber,
  insertPerson,
  listPeople,
  saveProfile,
  setRosterStatus,
} from '../../db/repositories/people';
import { createId } from '../../secrets';
import { requireFound } from '../access';
import { describeDiner } from '../accounts/overview';
import { logActivity } from '../activityLog';
import { endStandingOrder } from '../bookings/standingOrders';
import { pushToFamily } from '../pushes';

export type NewPerson = Pick<Profile, 'role' | 'firstName' | 'lastName'> &
  Partial<Pick<Profile, 'className' | 'studentNumber' | 'language'>>;

function requireStudentNumberFree(db: Database, { id, studentNumber }: Profile): void {
  const holder = studentNumber === null ? undefined : findProfileByStudentNumber(db, studentNumber);
  if (holder && holder.id !== id) throw new Refusal('student_number_taken');
}

/** A diner gets an empty account. */
export function createPerson(
  { db, now }: Transaction,
  person: NewPerson,
  rosterStatus: Person['rosterStatus'] = 'unlisted',
): Profile {
  const { role, firstName, lastName, className = null, studentNumber = null, language = 'fr' } = person;
  const profile = { id: createId(), role, firstName, lastName, className, studentNumber, language, createdAt: now };
  requireStudentNumberFree(db, profile);
  insertPerson(db, profile, rosterStatus);
  if (DINER_ROLES.includes(role)) insertAccount(db, profile.id, now);
  return profile;
}

export function markPupilLeft(tx: Transaction, pupil: Profile): void {
  setRosterStatus(tx.db, pupil.id, 'left');
  endStandingOrder(tx, pupil);
}

export function searchPeople(
  { db }: Reader,
  _actor: Actor,
  { query, filter, cursor }: Input<'searchPeople'>,
): Output<'searchPeople'> {
  const { rows, nextCursor } = listPeople(db, query, filter, cursor);
  return { people: rows, nextCursor };
}

export function getPersonPage(reader: Reader, _actor: Actor, { id }: Input<'getPersonPage'>): Output<'getPersonPage'> {
  const { db } = reader;
  const person = requireFound(findPerson(db, id));
  return {
    person,
    diner: DINER_ROLES.includes(person.role) ? describeDiner(reader, person) : null,
    guardians: listGuardians(db, id),
    children: listChildren(db, id),
    siblings: listSiblings(db, id),
  };
}

export function editPerson(
  tx: Transaction,
  actor: Actor,
  { hasLeft, ...changes }: Input<'editPerson'>,
): Output<'editPerson'> {
  const stored = requireFound(findPerson(tx.db, changes.id));
  const hasPupilFields =
    changes.className !== undefined || changes.studentNumber !== undefined || hasLeft !== undefined;
  if (hasPupilFields && stored.role !== 'student') throw new Refusal('pupils_only');

  const edited = { ...stored, ...changes };
  requireStudentNumberFree(tx.db, edited);
  saveProfile(tx.db, edited);
  if (hasLeft === true) markPupilLeft(tx, edited);
  if (hasLeft === false && stored.rosterStatus === 'left') {
    setRosterStatus(tx.db, edited.id, edited.studentNumber === null ? 'unlisted' : 'listed');
  }
  logActivity(tx, actor, 'personEdited', edited.id, { label: changes.studentNumber });
  pushToFamily(tx, edited.id, 'me');
  return { person: requireFound(findPerson(tx.db, edited.id)) };
}
