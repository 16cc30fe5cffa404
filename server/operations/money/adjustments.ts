import type { Input } from '@contract/endpoints';
import type { EntryResult } from '@contract/endpoints/wallet';
import { Refusal } from '@contract/refusals';

import type { Actor, Transaction } from '../../context';
import { getBalance } from '../../db/repositories/accounts';
import { listSiblings } from '../../db/repositories/links';
import { requireVisibleDiner } from '../access';
import { logActivity } from '../activityLog';

import { postEntry, postTransfer } from './ledger';

export function adjustBalance(tx: Transaction, actor: Actor, input: Input<'adjustBalance'>): EntryResult {
  const { id, kind, reason } = input;
  const amountCents = kind === 'payout' || kind === 'chargeback' ? -Math.abs(input.amountCents) : input.amountCents;
  const diner = requireVisibleDiner(tx.db, actor, id);
  const { balanceCents } = getBalance(tx.db, diner.id);
  const shortfallCents = kind === 'chargeback' ? Math.max(0, -amountCents - balanceCents) : 0;

  logActivity(tx, actor, kind, diner.id, { amountCents, label: reason });
  return postEntry(tx, actor.id, {
    accountId: diner.id,
    type: 'adjustment',
    amountCents: amountCents + shortfallCents,
    kind,
    reason,
    shortfallCents,
  });
}

export function transferBalance(
  tx: Transaction,
  actor: Actor,
  { id, toDinerId, amountCents, reason }: Input<'transferBalance'>,
): EntryResult {
  const diner = requireVisibleDiner(tx.db, actor, id);
  if (!listSiblings(tx.db, diner.id).some((sibling) => sibling.id === toDinerId)) throw new Refusal('not_siblings');

  logActivity(tx, actor, 'transfer', diner.id, { amountCents: -amountCents, label: reason });
  logActivity(tx, actor, 'transfer', toDinerId, { amountCents, label: reason });
  return postTransfer(tx, actor.id, { fromId: diner.id, toId: toDinerId, amountCents, reason });
}
