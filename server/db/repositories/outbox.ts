import type { MailProblem } from '@contract/endpoints/office';
import type { Instant } from '@contract/rules/calendar';
import type { Language } from '@contract/vocabulary';

import type { MailContent } from '../../mail/template';
import type { Database } from '../database';

export type Recipient = { email: string; language: Language };
export type QueuedMail = Recipient & { id: number; content: MailContent; attemptCount: number; createdAt: Instant };

/** Mail that was given up, or whose third attempt has not succeeded. */
const IS_FAILING = '(attempt_count >= 3 OR next_attempt_at IS NULL)';

export function insertMail(db: Database, recipient: Recipient, content: MailContent, now: Instant): void {
  db.execute(
    'INSERT INTO outbox (recipient, language, content, is_urgent, next_attempt_at, created_at) VALUES (?, ?, ?, ?, ?, ?)',
    recipient.email,
    recipient.language,
    JSON.stringify(content),
    Number(content.code !== undefined),
    now,
    now,
  );
}

export function listDueMail(db: Database, isUrgent: boolean, now: Instant, limit: number): QueuedMail[] {
  const rows = db.getRows<Omit<QueuedMail, 'content'> & { content: string }>(
    `SELECT id, recipient AS email, language, content, attempt_count AS attemptCount, created_at AS createdAt
     FROM outbox WHERE is_urgent = ? AND next_attempt_at <= ? ORDER BY next_attempt_at, id LIMIT ?`,
    Number(isUrgent),
    now,
    limit,
  );
  return rows.map((row) => ({ ...row, content: JSON.parse(row.content) as MailContent }));
}

export function recordMailAttempt(db: Database, id: number, nextAttemptAt: Instant | null): void {
  db.execute(
    'UPDATE outbox SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE id = ?',
    nextAttemptAt,
    id,
  );
}

export function abandonMail(db: Database, id: number): void {
  db.execute('UPDATE outbox SET next_attempt_at = NULL WHERE id = ?', id);
}

export function deleteMail(db: Database, id: number): void {
  db.execute('DELETE FROM outbox WHERE id = ?', id);
}

export function listMailProblems(db: Database): MailProblem[] {
  return db.getRows(
    `SELECT recipient, count(*) AS mailCount, min(created_at) AS since FROM outbox
     WHERE ${IS_FAILING} GROUP BY recipient ORDER BY since LIMIT 100`,
  );
}

export function rescheduleFailingMail(db: Database, recipient: string, now: Instant): void {
  db.execute(
    `UPDATE outbox SET attempt_count = 0, next_attempt_at = ? WHERE recipient = ? AND ${IS_FAILING}`,
    now,
    recipient,
  );
}

export function deleteFailingMail(db: Database, recipient: string): void {
  db.execute(`DELETE FROM outbox WHERE recipient = ? AND ${IS_FAILING}`, recipient);
}

export function hasQueuedMail(db: Database, recipient: string): boolean {
  return db.getValue('SELECT 1 FROM outbox WHERE recipient = ?', recipient) === 1;
}
