import type { SupportMessage, SupportThread } from '@contract/endpoints/support';
import type { Instant } from '@contract/rules/calendar';

import type { Database } from '../database';
import { buildPage, PAGE_LIMIT, type Page } from '../paging';

export type StoredMessage = Omit<SupportMessage, 'photoUrl'> & { photoPath: string | null };

const SELECT_MESSAGE = `SELECT id, thread_owner_id AS threadOwnerId, author_id AS authorId, text,
  photo_path AS photoPath, read_at AS readAt, created_at AS createdAt FROM support_messages`;

export function insertMessage(db: Database, message: StoredMessage): void {
  db.execute(
    `INSERT INTO support_messages (id, thread_owner_id, author_id, text, photo_path, created_at)
     VALUES (@id, @threadOwnerId, @authorId, @text, @photoPath, @createdAt)`,
    message,
  );
}

export function findMessage(db: Database, id: string): StoredMessage | undefined {
  return db.getRow(`${SELECT_MESSAGE} WHERE id = ?`, id);
}

export function listMessages(db: Database, threadOwnerId: string, cursor: string | null): Page<StoredMessage> {
  const rows = db.getRows<StoredMessage>(
    `${SELECT_MESSAGE} WHERE thread_owner_id = @threadOwnerId
       AND (@cursor IS NULL OR sequence < (SELECT sequence FROM support_messages WHERE id = @cursor))
     ORDER BY sequence DESC ${PAGE_LIMIT}`,
    { threadOwnerId, cursor },
  );
  return buildPage(rows);
}

/** Marks the owner's messages or the canteen's. Returns whether any was unread. */
export function markMessagesRead(
  db: Database,
  threadOwnerId: string,
  sender: 'owner' | 'canteen',
  now: Instant,
): boolean {
  const rowCount = db.execute(
    `UPDATE support_messages SET read_at = ?
     WHERE thread_owner_id = ? AND read_at IS NULL AND (author_id = thread_owner_id) = ?`,
    now,
    threadOwnerId,
    Number(sender === 'owner'),
  );
  return rowCount > 0;
}

export function countUnreadReplies(db: Database, threadOwnerId: string): number {
  return db.getValue(
    'SELECT count(*) FROM support_messages WHERE thread_owner_id = ? AND read_at IS NULL AND author_id <> thread_owner_id',
    threadOwnerId,
  );
}

export function countUnreadInInbox(db: Database): number {
  return db.getValue('SELECT count(*) FROM support_messages WHERE read_at IS NULL AND author_id = thread_owner_id');
}

export function listThreads(db: Database, cursor: string | null): Page<SupportThread> {
  const rows = db.getRows<Omit<SupportThread, 'isUnanswered'> & { isUnanswered: number }>(
    `WITH latest AS MATERIALIZED (
       SELECT *, author_id = thread_owner_id AS is_unanswered FROM support_messages
       WHERE sequence IN (SELECT max(sequence) FROM support_messages GROUP BY thread_owner_id))
     SELECT people.id, first_name AS firstName, last_name AS lastName, text AS lastText,
       latest.created_at AS lastMessageAt, is_unanswered AS isUnanswered,
       (SELECT count(*) FROM support_messages
        WHERE thread_owner_id = people.id AND author_id = people.id AND read_at IS NULL) AS unreadCount
     FROM latest JOIN people ON people.id = latest.thread_owner_id
     WHERE @cursor IS NULL
       OR (is_unanswered, sequence) < (SELECT is_unanswered, sequence FROM latest WHERE thread_owner_id = @cursor)
     ORDER BY is_unanswered DESC, sequence DESC ${PAGE_LIMIT}`,
    { cursor },
  );
  return buildPage(rows.map((row) => ({ ...row, isUnanswered: row.isUnanswered === 1 })));
}

export function listThreadPhotoPaths(db: Database, threadOwnerId: string): string[] {
  return db.getValues(
    'SELECT photo_path FROM support_messages WHERE thread_owner_id = ? AND photo_path IS NOT NULL',
    threadOwnerId,
  );
}
