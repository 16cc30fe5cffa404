import type { Profile } from '@contract/models/people';
import { Refusal } from '@contract/refusals';
import { DINER_ROLES } from '@contract/vocabulary';

import type { Actor } from '../context';
import type { Database } from '../db/database';
import { isGuardian, listChildren } from '../db/repositories/links';
import { findProfile } from '../db/repositories/people';

export function requireFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** The actor or a linked child. An unknown id gets the same refusal as a stranger's. */
export function requireFamilyMember(db: Database, actor: Actor, personId: string = actor.id): Profile {
  if (personId !== actor.id && !isGuardian(db, actor.id, personId)) throw new Refusal('forbidden');
  return requireFound(findProfile(db, personId));
}

/** As `requireFamilyMember`, but a manager may name anyone. */
export function requireVisiblePerson(db: Database, actor: Actor, personId: string = actor.id): Profile {
  return actor.role === 'manager' ? requireFound(findProfile(db, personId)) : requireFamilyMember(db, actor, personId);
}

function requireAccount(profile: Profile): Profile {
  if (!DINER_ROLES.includes(profile.role)) throw new Refusal('no_account');
  return profile;
}

/** A diner whose money the actor may spend. */
export function requireOwnDiner(db: Database, actor: Actor, dinerId?: string): Profile {
  return requireAccount(requireFamilyMember(db, actor, dinerId));
}

/** A diner whose records the actor may read and administer. */
export function requireVisibleDiner(db: Database, actor: Actor, dinerId?: string): Profile {
  return requireAccount(requireVisiblePerson(db, actor, dinerId));
}

/** The person, if they have an account, then their children. */
export function listOwnDiners(db: Database, profile: Profile): Profile[] {
  const children = listChildren(db, profile.id);
  return DINER_ROLES.includes(profile.role) ? [profile, ...children] : children;
}

/** For manager-only operations: checks the record, not the actor. */
export function requirePupil(db: Database, id: string): Profile {
  const profile = requireFound(findProfile(db, id));
  if (profile.role !== 'student') throw new Refusal('pupils_only');
  return profile;
}
