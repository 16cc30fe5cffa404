import type { Input, Output } from '@contract/endpoints';
import { Refusal } from '@contract/refusals';
import type { Instant, InstantRange } from '@contract/rules/calendar';
import { getInstantRange, getSchoolDate } from '@contract/rules/schoolTime';

import type { Actor, Reader, Transaction } from '../../context';
import { getAccount } from '../../db/repositories/accounts';
import { findEntry, isEntryReversed, listSalesInRange, sumSpending } from '../../db/repositories/ledger';
import { getCurrentRecordId, listRecordIds } from '../../db/repositories/people';
import { logActivity } from '../activityLog';
import { postEntry } from '../money/ledger';

import { getDinerLabel, requireCardHolder } from './cardHolder';

function getTodayRange(now: Instant): InstantRange {
  const today = getSchoolDate(now);
  return getInstantRange({ from: today, to: today });
}

export function chargeSale(
  tx: Transaction,
  actor: Actor,
  { cardNumber, amountCents }: Input<'chargeSale'>,
): Output<'chargeSale'> {
  const diner = requireCardHolder(tx.db, cardNumber);
  const { balanceCents, dailyCafeteriaCapCents } = getAccount(tx.db, diner.id);
  if (dailyCafeteriaCapCents !== null) {
    const spentCents = sumSpending(tx.db, listRecordIds(tx.db, diner.id), getTodayRange(tx.now)).cafeteriaCents;
    if (spentCents + amountCents > dailyCafeteriaCapCents) throw new Refusal('daily_cap_reached', { diner });
  }
  if (amountCents > balanceCents) throw new Refusal('insufficient_balance', { diner });
  return { diner, ...postEntry(tx, actor.id, { accountId: diner.id, type: 'cafeteria', amountCents: -amountCents }) };
}

export function voidSale(tx: Transaction, actor: Actor, { id }: Input<'voidSale'>): Output<'voidSale'> {
  const sale = findEntry(tx.db, id);
  if (sale?.type !== 'cafeteria' || sale.reversesId !== null) throw new Refusal('not_found');
  if (getSchoolDate(sale.createdAt) !== getSchoolDate(tx.now) || isEntryReversed(tx.db, id))
    throw new Refusal('sale_not_voidable');

  const diner = getDinerLabel(tx.db, getCurrentRecordId(tx.db, sale.accountId));
  const amountCents = -sale.amountCents;
  logActivity(tx, actor, 'saleVoided', diner.id, { amountCents });
  return { diner, ...postEntry(tx, actor.id, { accountId: diner.id, type: 'cafeteria', amountCents, reversesId: id }) };
}

export function listSales({ db, now }: Reader, _actor: Actor, { cursor }: Input<'listSales'>): Output<'listSales'> {
  const { rows, nextCursor } = listSalesInRange(db, getTodayRange(now), cursor ?? null);
  return { sales: rows, nextCursor };
}
