import type { StudentCard } from '@contract/models/people';

import type { Database } from '../database';

const SELECT_CARD =
  'SELECT id, diner_id AS dinerId, card_number AS cardNumber, status, linked_at AS linkedAt FROM cards';

export function insertCard(db: Database, card: StudentCard): void {
  db.execute(
    'INSERT INTO cards (id, diner_id, card_number, status, linked_at) VALUES (@id, @dinerId, @cardNumber, @status, @linkedAt)',
    card,
  );
}

export function findCard(db: Database, id: string): StudentCard | undefined {
  return db.getRow(`${SELECT_CARD} WHERE id = ?`, id);
}

export function findCardByNumber(db: Database, cardNumber: string): StudentCard | undefined {
  return db.getRow(`${SELECT_CARD} WHERE card_number = ?`, cardNumber);
}

/** The active card or, without one, the latest blocked card. */
export function findCurrentCard(db: Database, dinerId: string): StudentCard | undefined {
  return db.getRow(`${SELECT_CARD} WHERE diner_id = ? ORDER BY status = 'active' DESC, sequence DESC LIMIT 1`, dinerId);
}

export function listCards(db: Database, dinerId: string): StudentCard[] {
  return db.getRows(`${SELECT_CARD} WHERE diner_id = ? ORDER BY sequence`, dinerId);
}

export function setCardStatus(db: Database, id: string, status: StudentCard['status']): void {
  db.execute('UPDATE cards SET status = ? WHERE id = ?', status, id);
}

export function deleteOthersBlockedCard(db: Database, cardNumber: string, dinerId: string): void {
  db.execute(`DELETE FROM cards WHERE card_number = ? AND status = 'blocked' AND diner_id <> ?`, cardNumber, dinerId);
}
