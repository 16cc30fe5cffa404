import type { Balance } from '@contract/models/ledger';
import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

export type AccountLimits = { lowBalanceCents: number | null; dailyCafeteriaCapCents: number | null };
export type Account = Balance & AccountLimits;

export function insertAccount(db: Database, dinerId: string, now: Instant): void {
  db.execute('INSERT INTO accounts (id, updated_at) VALUES (?, ?)', dinerId, now);
}

export function getAccount(db: Database, dinerId: string): Account {
  const account = db.getRow<Account>(
    `SELECT id AS dinerId, balance_cents AS balanceCents, revision AS balanceRevision,
       low_balance_cents AS lowBalanceCents, daily_cafeteria_cap_cents AS dailyCafeteriaCapCents
     FROM accounts WHERE id = ?`,
    dinerId,
  );
  if (!account) throw new Error(`No account for dinerId ${dinerId}`);
  return account;
}

export function getBalance(db: Database, dinerId: string): Balance {
  const { balanceCents, balanceRevision } = getAccount(db, dinerId);
  return { dinerId, balanceCents, balanceRevision };
}

export function addToBalance(db: Database, dinerId: string, amountCents: number, now: Instant): void {
  db.execute(
    'UPDATE accounts SET balance_cents = balance_cents + ?, revision = revision + 1, updated_at = ? WHERE id = ?',
    amountCents,
    now,
    dinerId,
  );
}

export function setAccountLimits(db: Database, dinerId: string, limits: AccountLimits): void {
  db.execute(
    'UPDATE accounts SET low_balance_cents = @lowBalanceCents, daily_cafeteria_cap_cents = @dailyCafeteriaCapCents WHERE id = ?',
    limits,
    dinerId,
  );
}
