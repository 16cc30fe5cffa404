import type { DinerLabel } from '@contract/endpoints/counter';
import { Refusal } from '@contract/refusals';

import type { Database } from '../../db/database';
import { findCardByNumber } from '../../db/repositories/cards';
import { findProfile } from '../../db/repositories/people';
import { requireFound } from '../access';

export function getDinerLabel(db: Database, dinerId: string): DinerLabel {
  const { id, firstName, lastName, className } = requireFound(findProfile(db, dinerId));
  return { id, firstName, lastName, className };
}

/** The diner of an active card. */
export function requireCardHolder(db: Database, cardNumber: string): DinerLabel {
  const card = findCardByNumber(db, cardNumber);
  if (!card) throw new Refusal('unknown_code');
  const diner = getDinerLabel(db, card.dinerId);
  if (card.status === 'blocked') throw new Refusal('card_blocked', { diner });
  return diner;
}
