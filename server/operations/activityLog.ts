import type { Input, Output } from '@contract/endpoints';
import type { Activity } from '@contract/endpoints/office';
import { CANTEEN_ROLES } from '@contract/vocabulary';

import type { Actor, Reader, Transaction } from '../context';
import { insertActivity, listActivities } from '../db/repositories/activity';
import { createId } from '../secrets';

/** Records what canteen staff do. A family's own actions are not logged. */
export function logActivity(
  tx: Transaction,
  actor: Actor,
  action: Activity['action'],
  personId: string | null,
  details: Activity['details'] = {},
): void {
  if (!CANTEEN_ROLES.includes(actor.role)) return;
  insertActivity(tx.db, { id: createId(), actorId: actor.id, action, personId, details, createdAt: tx.now });
}

export function listActivity({ db }: Reader, _actor: Actor, input: Input<'listActivity'>): Output<'listActivity'> {
  const { rows, nextCursor } = listActivities(db, input.cursor ?? null);
  return { activities: rows, nextCursor };
}
