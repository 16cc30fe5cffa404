import type { Input, Output } from '@contract/endpoints';
import type { StudentCard } from '@contract/models/people';
import { Refusal } from '@contract/refusals';

import type { Actor, Services, Transaction } from '../../context';
import {
  deleteOthersBlockedCard,
  findCard,
  findCardByNumber,
  findCurrentCard,
  insertCard,
  setCardStatus,
} from '../../db/repositories/cards';
import { createId } from '../../secrets';
import { requireFound, requireVisibleDiner } from '../access';
import { logActivity } from '../activityLog';
import { commitAttempt } from '../attempts';
import { pushToFamily } from '../pushes';

function logCardActivity(
  tx: Transaction,
  actor: Actor,
  action: 'cardLinked' | 'cardBlocked' | 'cardUnblocked',
  card: StudentCard,
): void {
  logActivity(tx, actor, action, card.dinerId, { label: `…${card.cardNumber.slice(-4)}` });
}

export function blockActiveCard({ db }: Transaction, dinerId: string): void {
  const card = findCurrentCard(db, dinerId);
  if (card?.status === 'active') setCardStatus(db, card.id, 'blocked');
}

/** Makes an unused number the diner's active card, and blocks the one before it. */
export function issueCard(tx: Transaction, dinerId: string, cardNumber: string): StudentCard {
  blockActiveCard(tx, dinerId);
  const card: StudentCard = { id: createId(), dinerId, cardNumber, status: 'active', linkedAt: tx.now };
  insertCard(tx.db, card);
  pushToFamily(tx, dinerId, 'me');
  return card;
}

export function replaceCard(
  tx: Transaction,
  actor: Actor,
  { id, cardNumber }: Input<'replaceCard'>,
): Output<'replaceCard'> {
  const diner = requireVisibleDiner(tx.db, actor, id);
  // A manager corrects a card that was linked to the wrong person by blocking it there first.
  if (actor.role === 'manager') deleteOthersBlockedCard(tx.db, cardNumber, diner.id);
  const existing = findCardByNumber(tx.db, cardNumber);
  if (existing && existing.dinerId !== diner.id) throw new Refusal('card_taken');
  // Linking a blocked card again must not reactivate it.
  if (existing?.status === 'blocked') throw new Refusal('card_blocked');
  if (existing) return { card: existing };

  if (actor.role !== 'manager' && findCurrentCard(tx.db, diner.id)?.status === 'active')
    throw new Refusal('card_already_active');
  const card = issueCard(tx, diner.id, cardNumber);
  logCardActivity(tx, actor, 'cardLinked', card);
  return { card };
}

export async function linkCard(
  services: Services,
  actor: Actor,
  { dinerId = actor.id, cardNumber }: Input<'linkCard'>,
): Promise<Output<'linkCard'>> {
  await commitAttempt(services, 'cardLink', actor.id);
  return services.runWrite((tx) => replaceCard(tx, actor, { id: dinerId, cardNumber }));
}

function changeCardStatus(
  tx: Transaction,
  actor: Actor,
  id: string,
  status: StudentCard['status'],
): Output<'blockCard'> {
  const card = requireFound(findCard(tx.db, id));
  requireVisibleDiner(tx.db, actor, card.dinerId);
  if (card.status === status) return { card };
  if (status === 'active' && findCurrentCard(tx.db, card.dinerId)?.status === 'active')
    throw new Refusal('card_already_active');

  setCardStatus(tx.db, id, status);
  logCardActivity(tx, actor, status === 'active' ? 'cardUnblocked' : 'cardBlocked', card);
  pushToFamily(tx, card.dinerId, 'me');
  return { card: { ...card, status } };
}

export function blockCard(tx: Transaction, actor: Actor, { id }: Input<'blockCard'>): Output<'blockCard'> {
  return changeCardStatus(tx, actor, id, 'blocked');
}

export function unblockCard(tx: Transaction, actor: Actor, { id }: Input<'unblockCard'>): Output<'unblockCard'> {
  return changeCardStatus(tx, actor, id, 'active');
}
