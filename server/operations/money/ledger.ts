import type { EntryResult } from '@contract/endpoints/wallet';
import type { LedgerEntry } from '@contract/models/ledger';
import { Refusal } from '@contract/refusals';

import type { Transaction } from '../../context';
import { addToBalance, getAccount, getBalance, type Account } from '../../db/repositories/accounts';
import { insertEntry } from '../../db/repositories/ledger';
import { findProfile } from '../../db/repositories/people';
import { queueFamilyMail } from '../../mail/queue';
import { lowBalanceMail } from '../../mail/templates/alerts';
import { createId } from '../../secrets';

type NewEntry = Pick<LedgerEntry, 'accountId' | 'type' | 'amountCents'> &
  Partial<Pick<LedgerEntry, 'bookingId' | 'paymentId' | 'kind' | 'reason' | 'reversesId' | 'shortfallCents'>>;

/** Compares the end of a write with its start, so that a refund followed by a charge is one change. */
function announceBalance(tx: Transaction, before: Account): void {
  const balance = getBalance(tx.db, before.dinerId);
  tx.afterCommit((hub) => hub.sendToFamily(balance.dinerId, { type: 'balance', ...balance }));

  const thresholdCents = before.lowBalanceCents;
  if (thresholdCents === null || before.balanceCents < thresholdCents || balance.balanceCents >= thresholdCents) return;
  const diner = findProfile(tx.db, balance.dinerId);
  if (diner) queueFamilyMail(tx, diner, lowBalanceMail, { balanceCents: balance.balanceCents, thresholdCents });
}

/** The only function that moves money. */
export function postEntry(tx: Transaction, authorId: string, entry: NewEntry): EntryResult {
  const account = getAccount(tx.db, entry.accountId);
  const balanceCents = account.balanceCents + entry.amountCents;
  if (balanceCents < 0) throw new Refusal('insufficient_balance');

  const transaction: LedgerEntry = {
    id: createId(),
    accountId: entry.accountId,
    type: entry.type,
    amountCents: entry.amountCents,
    bookingId: entry.bookingId ?? null,
    paymentId: entry.paymentId ?? null,
    kind: entry.kind ?? null,
    reason: entry.reason ?? null,
    reversesId: entry.reversesId ?? null,
    shortfallCents: entry.shortfallCents ?? 0,
    createdAt: tx.now,
  };
  insertEntry(tx.db, transaction, authorId);
  addToBalance(tx.db, account.dinerId, entry.amountCents, tx.now);
  tx.deferOnce(`balance:${account.dinerId}`, () => announceBalance(tx, account));
  return { transaction, dinerId: account.dinerId, balanceCents, balanceRevision: account.balanceRevision + 1 };
}

/** Posts a pair of entries and returns the debit. */
export function postTransfer(
  tx: Transaction,
  authorId: string,
  transfer: { fromId: string; toId: string; amountCents: number; reason: string | null },
): EntryResult {
  const { fromId, toId, amountCents, reason } = transfer;
  const debit = postEntry(tx, authorId, { accountId: fromId, type: 'transfer', amountCents: -amountCents, reason });
  postEntry(tx, authorId, { accountId: toId, type: 'transfer', amountCents, reason, reversesId: debit.transaction.id });
  return debit;
}
