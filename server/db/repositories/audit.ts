import type { AuditResult } from '@contract/endpoints/office';

import type { Database } from '../database';

/** One audited record. `failedCheck` is null when it is sound. */
export type AuditedRecord = { recordId: string; failedCheck: AuditResult['failures'][number]['check'] | null };

/** Reads the next records with an id above `cursor`. Each call is one statement, so it sees a consistent state. */
export type AuditScan = (db: Database, cursor: string) => AuditedRecord[];

const auditAccounts: AuditScan = (db, cursor) =>
  db.getRows(
    `SELECT id AS recordId,
       CASE WHEN balance_cents < 0
         OR balance_cents <> (SELECT total(amount_cents) FROM ledger_entries WHERE account_id = accounts.id)
       THEN 'balance' END AS failedCheck
     FROM accounts WHERE id > ? ORDER BY id LIMIT 2`,
    cursor,
  );

const auditDishes: AuditScan = (db, cursor) =>
  db.getRows(
    `SELECT id AS recordId,
       CASE WHEN booked_count > capacity OR booked_count <> (
         SELECT count(*) FROM bookings
         WHERE date = dish_options.date AND status <> 'cancelled' AND dish_option_id = dish_options.id)
       THEN 'seats' END AS failedCheck
     FROM dish_options WHERE id > ? ORDER BY id LIMIT 2`,
    cursor,
  );

const auditBookings: AuditScan = (db, cursor) =>
  db.getRows(
    `SELECT bookings.id AS recordId,
       CASE
         WHEN status <> 'cancelled' AND 1 < (
           SELECT count(*) FROM bookings AS other
           WHERE other.date = bookings.date AND other.diner_id = bookings.diner_id AND other.status <> 'cancelled')
           THEN 'doubleBooking'
         WHEN (1, -price_cents) <> (
           SELECT count(*), total(amount_cents) FROM ledger_entries WHERE booking_id = bookings.id AND type = 'booking')
           THEN 'charge'
         WHEN (status = 'cancelled', iif(status = 'cancelled', price_cents, 0)) <> (
           SELECT count(*), total(refund.amount_cents)
           FROM ledger_entries AS charge JOIN ledger_entries AS refund ON refund.reverses_id = charge.id
           WHERE charge.booking_id = bookings.id AND charge.type = 'booking')
           THEN 'refund'
       END AS failedCheck
     FROM bookings WHERE bookings.id > ? ORDER BY bookings.id LIMIT 500`,
    cursor,
  );

// Catches a refund that names a booking without reversing that booking's charge.
const auditRefunds: AuditScan = (db, cursor) =>
  db.getRows(
    `SELECT id AS recordId,
       CASE WHEN type = 'refund' AND NOT EXISTS (
         SELECT 1 FROM ledger_entries AS charge
         WHERE charge.id = entry.reverses_id AND charge.type = 'booking' AND charge.booking_id = entry.booking_id)
       THEN 'refund' END AS failedCheck
     FROM ledger_entries AS entry WHERE id > ? ORDER BY id LIMIT 2000`,
    cursor,
  );

const auditPayments: AuditScan = (db, cursor) =>
  db.getRows(
    `SELECT id AS recordId,
       CASE WHEN (status = 'succeeded', iif(status = 'succeeded', amount_cents, 0)) <> (
         SELECT count(*), total(amount_cents) FROM ledger_entries WHERE payment_id = payments.id AND type = 'topup')
       THEN 'credit' END AS failedCheck
     FROM payments WHERE id > ? ORDER BY id LIMIT 500`,
    cursor,
  );

export const AUDIT_SCANS: AuditScan[] = [auditAccounts, auditDishes, auditBookings, auditRefunds, auditPayments];
