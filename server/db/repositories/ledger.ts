import type { Sale } from '@contract/endpoints/counter';
import type { WalletEntry } from '@contract/endpoints/wallet';
import type { LedgerEntry } from '@contract/models/ledger';
import type { InstantRange } from '@contract/rules/calendar';

import type { Database } from '../database';
import { buildPage, PAGE_LIMIT, type Page } from '../paging';

const ENTRY_COLUMNS = `entry.id, entry.account_id AS accountId, entry.type, entry.amount_cents AS amountCents,
  entry.booking_id AS bookingId, entry.payment_id AS paymentId, entry.kind, entry.reason,
  entry.reverses_id AS reversesId, entry.shortfall_cents AS shortfallCents, entry.created_at AS createdAt`;

/** Entries after `@cursor` in newest-first order; all of them when it is NULL. */
const AFTER_CURSOR = `(created_at, sequence) < (
  coalesce((SELECT created_at FROM ledger_entries WHERE id = @cursor), '9'),
  (SELECT sequence FROM ledger_entries WHERE id = @cursor))`;

export type WalletRow = WalletEntry & { payerId: string | null };
export type SpendingTotals = { topUpCents: number; mealCents: number; cafeteriaCents: number };

export function insertEntry(db: Database, entry: LedgerEntry, authorId: string): void {
  db.execute(
    `INSERT INTO ledger_entries (id, account_id, type, amount_cents, booking_id, payment_id, kind, reason, reverses_id,
       shortfall_cents, created_at, author_id)
     VALUES (@id, @accountId, @type, @amountCents, @bookingId, @paymentId, @kind, @reason, @reversesId,
       @shortfallCents, @createdAt, ?)`,
    entry,
    authorId,
  );
}

export function findEntry(db: Database, id: string): LedgerEntry | undefined {
  return db.getRow(`SELECT ${ENTRY_COLUMNS} FROM ledger_entries AS entry WHERE id = ?`, id);
}

export function getChargeId(db: Database, bookingId: string): string {
  return db.getValue(`SELECT id FROM ledger_entries WHERE booking_id = ? AND type = 'booking'`, bookingId);
}

export function isEntryReversed(db: Database, id: string): boolean {
  return db.getValue('SELECT 1 FROM ledger_entries WHERE reverses_id = ?', id) === 1;
}

/** Takes one page from each account's index and merges them, so the cost is independent of history. */
export function listWalletRows(db: Database, accountIds: string[], cursor: string | null): Page<WalletRow> {
  const rows = db.getRows<WalletRow>(
    `SELECT ${ENTRY_COLUMNS}, dish_options.name AS dishName, bookings.date AS mealDate, payments.method,
       payments.payer_id AS payerId
     FROM json_each(@accountIds) AS account
     JOIN ledger_entries AS entry ON entry.sequence IN (
       SELECT sequence FROM ledger_entries WHERE account_id = account.value AND ${AFTER_CURSOR}
       ORDER BY created_at DESC, sequence DESC ${PAGE_LIMIT})
     LEFT JOIN bookings ON bookings.id = entry.booking_id
     LEFT JOIN dish_options ON dish_options.id = bookings.dish_option_id
     LEFT JOIN payments ON payments.id = entry.payment_id
     ORDER BY entry.created_at DESC, entry.sequence DESC ${PAGE_LIMIT}`,
    { accountIds: JSON.stringify(accountIds), cursor },
  );
  return buildPage(rows);
}

/** Meals and cafeteria are net of refunds and voids, and positive when money was spent. */
export function sumSpending(db: Database, accountIds: string[], range: InstantRange): SpendingTotals {
  return db.getRow(
    `SELECT total(amount_cents) FILTER (WHERE type = 'topup') AS topUpCents,
       total(-amount_cents) FILTER (WHERE type IN ('booking', 'refund')) AS mealCents,
       total(-amount_cents) FILTER (WHERE type = 'cafeteria') AS cafeteriaCents
     FROM ledger_entries
     WHERE account_id IN (SELECT value FROM json_each(?)) AND created_at >= @start AND created_at < @end`,
    JSON.stringify(accountIds),
    range,
  ) as SpendingTotals;
}

export function listSalesInRange(db: Database, range: InstantRange, cursor: string | null): Page<Sale> {
  const rows = db.getRows<Omit<Sale, 'isVoided'> & { isVoided: number }>(
    `SELECT sale.id, first_name AS firstName, last_name AS lastName, -amount_cents AS amountCents,
       sale.created_at AS createdAt, EXISTS (SELECT 1 FROM ledger_entries WHERE reverses_id = sale.id) AS isVoided
     FROM (
       SELECT * FROM ledger_entries
       WHERE type = 'cafeteria' AND amount_cents < 0 AND created_at >= @start AND created_at < @end AND ${AFTER_CURSOR}
       ORDER BY created_at DESC, sequence DESC ${PAGE_LIMIT}) AS sale
     JOIN people ON people.id = sale.account_id
     ORDER BY sale.created_at DESC, sale.sequence DESC`,
    { ...range, cursor },
  );
  return buildPage(rows.map((row) => ({ ...row, isVoided: row.isVoided === 1 })));
}
