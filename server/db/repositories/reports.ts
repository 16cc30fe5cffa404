import type { MealCounts, Movement, MovementKind, SettledTopUp } from '@contract/endpoints/reports';
import type { CalendarDate, Instant, InstantRange } from '@contract/rules/calendar';

import type { Database } from '../database';
import { buildPage, PAGE_LIMIT, type Page } from '../paging';

/** Entries are immutable, so those up to `lastSequence` form a snapshot that can be read in pieces. */
export type LedgerSnapshot = { lastSequence: number; lastEntryAt: Instant | null; totalBalanceCents: number };

export type LedgerExportRow = {
  sequence: number;
  id: string;
  createdAt: Instant;
  lastName: string;
  firstName: string;
  className: string | null;
  studentNumber: string | null;
  kind: MovementKind;
  amountCents: number;
  shortfallCents: number;
  reason: string | null;
  reference: string | null;
  authorName: string;
};

export function getLedgerSnapshot(db: Database): LedgerSnapshot {
  return db.getRow(
    `SELECT coalesce((SELECT max(sequence) FROM ledger_entries), 0) AS lastSequence,
       (SELECT max(created_at) FROM ledger_entries) AS lastEntryAt,
       (SELECT total(balance_cents) FROM accounts) AS totalBalanceCents`,
  ) as LedgerSnapshot;
}

export function sumMovements(db: Database, range: InstantRange, lastSequence: number): Movement[] {
  return db.getRows(
    `SELECT coalesce(kind, type) AS kind, count(*) AS entryCount, sum(amount_cents) AS amountCents,
       sum(shortfall_cents) AS shortfallCents
     FROM ledger_entries WHERE created_at >= @start AND created_at < @end AND +sequence <= ? GROUP BY 1`,
    range,
    lastSequence,
  );
}

/** Net charges within `range` for meals after `lastDueDate` that were not served before `periodEnd`. */
export function sumPrepaidMeals(
  db: Database,
  range: InstantRange,
  limits: { lastSequence: number; lastDueDate: CalendarDate; periodEnd: Instant },
): number {
  return db.getValue(
    `SELECT total(-amount_cents) FROM ledger_entries AS entry CROSS JOIN bookings ON bookings.id = entry.booking_id
     WHERE entry.created_at >= @start AND entry.created_at < @end AND +entry.sequence <= @lastSequence
       AND date > @lastDueDate AND (served_at IS NULL OR served_at >= @periodEnd)`,
    { ...range, ...limits },
  );
}

export function countMeals(db: Database, date: CalendarDate): MealCounts {
  return db.getRow(
    `SELECT @date AS date, count(*) AS bookedCount, count(served_at) AS servedCount,
       count(*) FILTER (WHERE status = 'missed') AS missedCount
     FROM bookings WHERE date = @date AND status <> 'cancelled'`,
    { date },
  ) as MealCounts;
}

export function listSettledTopUps(db: Database, range: InstantRange, cursor: string | null): Page<SettledTopUp> {
  const rows = db.getRows<SettledTopUp>(
    `SELECT payments.id, provider_ref AS providerRef, trim(first_name || ' ' || last_name) AS dinerName,
       amount_cents AS amountCents, credited_at AS creditedAt
     FROM payments JOIN people ON people.id = account_id
     WHERE credited_at >= @start AND credited_at < @end
       AND (@cursor IS NULL OR (credited_at, sequence) < (SELECT credited_at, sequence FROM payments WHERE id = @cursor))
     ORDER BY credited_at DESC, sequence DESC ${PAGE_LIMIT}`,
    { ...range, cursor },
  );
  return buildPage(rows);
}

/** Entries after `previous` in time order. Entries of a merged record show the person's current name. */
export function listExportRows(
  db: Database,
  previous: Pick<LedgerExportRow, 'createdAt' | 'sequence'>,
  limits: { end: Instant; lastSequence: number; rowCount: number },
): LedgerExportRow[] {
  return db.getRows(
    `SELECT entry.sequence, entry.id, entry.created_at AS createdAt, diner.last_name AS lastName,
       diner.first_name AS firstName, diner.class_name AS className, diner.student_number AS studentNumber,
       coalesce(kind, type) AS kind, entry.amount_cents AS amountCents, shortfall_cents AS shortfallCents, reason,
       coalesce(bookings.reference, payments.provider_ref) AS reference,
       trim(author.first_name || ' ' || author.last_name) AS authorName
     FROM ledger_entries AS entry
     CROSS JOIN people AS holder ON holder.id = entry.account_id
     CROSS JOIN people AS diner ON diner.id = coalesce(holder.merged_into_id, holder.id)
     CROSS JOIN people AS author ON author.id = entry.author_id
     LEFT JOIN bookings ON bookings.id = entry.booking_id
     LEFT JOIN payments ON payments.id = entry.payment_id
     WHERE (entry.created_at, entry.sequence) > (?, ?) AND entry.created_at < @end AND +entry.sequence <= @lastSequence
     ORDER BY entry.created_at, entry.sequence LIMIT @rowCount`,
    previous.createdAt,
    previous.sequence,
    limits,
  );
}
