import type { PaymentProblem } from '@contract/endpoints/office';
import type { Payment } from '@contract/endpoints/wallet';
import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

export type StoredPayment = Payment & {
  payerId: string;
  provider: string;
  providerRef: string | null;
  checkoutToken: string;
  checkoutExpiresAt: Instant;
  nextCheckAt: Instant | null;
  problem: PaymentProblem['problem'] | null;
  dismissedAt: Instant | null;
  creditedAt: Instant | null;
};

const PAYMENT_COLUMNS =
  'id, account_id AS accountId, method, amount_cents AS amountCents, status, created_at AS createdAt';

const SELECT_STORED_PAYMENT = `SELECT ${PAYMENT_COLUMNS}, payer_id AS payerId, provider, provider_ref AS providerRef,
  checkout_token AS checkoutToken, checkout_expires_at AS checkoutExpiresAt, next_check_at AS nextCheckAt, problem,
  dismissed_at AS dismissedAt, credited_at AS creditedAt FROM payments`;

export function insertPayment(
  db: Database,
  payment: Omit<StoredPayment, 'status' | 'providerRef' | 'problem' | 'dismissedAt' | 'creditedAt'>,
  callbackHash: string,
): void {
  db.execute(
    `INSERT INTO payments (id, account_id, payer_id, method, amount_cents, status, provider, checkout_token,
       checkout_expires_at, next_check_at, created_at, callback_hash)
     VALUES (@id, @accountId, @payerId, @method, @amountCents, 'pending', @provider, @checkoutToken,
       @checkoutExpiresAt, @nextCheckAt, @createdAt, ?)`,
    payment,
    callbackHash,
  );
}

export function savePaymentState(db: Database, payment: StoredPayment): void {
  db.execute(
    `UPDATE payments SET status = @status, method = @method, provider_ref = @providerRef, next_check_at = @nextCheckAt,
       problem = @problem, dismissed_at = @dismissedAt, credited_at = @creditedAt
     WHERE id = @id`,
    payment,
  );
}

export function findPayment(db: Database, id: string): StoredPayment | undefined {
  return db.getRow(`${SELECT_STORED_PAYMENT} WHERE id = ?`, id);
}

export function findPaymentByCallback(db: Database, callbackHash: string): StoredPayment | undefined {
  return db.getRow(`${SELECT_STORED_PAYMENT} WHERE callback_hash = ?`, callbackHash);
}

export function listPendingPayments(db: Database, payerId: string, accountId: string): Payment[] {
  return db.getRows(
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE payer_id = ? AND status = 'pending' AND account_id = ?
     ORDER BY sequence DESC`,
    payerId,
    accountId,
  );
}

export function listPaymentsOfPayer(db: Database, payerId: string): Payment[] {
  return db.getRows(`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE payer_id = ? ORDER BY +sequence DESC`, payerId);
}

export function listDuePaymentIds(db: Database, now: Instant): string[] {
  return db.getValues('SELECT id FROM payments WHERE next_check_at <= ? ORDER BY next_check_at', now);
}

/** True while money can still arrive for the account. */
export function hasUnsettledPayment(db: Database, accountId: string): boolean {
  const sql = `SELECT 1 FROM payments WHERE account_id = ? AND status <> 'succeeded' AND next_check_at IS NOT NULL`;
  return db.getValue(sql, accountId) === 1;
}

export function listPaymentProblems(db: Database): Omit<PaymentProblem, 'orderId'>[] {
  return db.getRows(
    `SELECT payments.id, account_id AS dinerId, trim(first_name || ' ' || last_name) AS dinerName,
       amount_cents AS amountCents, problem, payments.created_at AS createdAt
     FROM payments JOIN people ON people.id = account_id
     WHERE problem IS NOT NULL ORDER BY payments.created_at LIMIT 100`,
  );
}
