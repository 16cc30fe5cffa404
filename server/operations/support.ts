import { ACCESS_ROLES } from '@contract/endpoint';
import type { Input, Output } from '@contract/endpoints';
import type { SupportMessage } from '@contract/endpoints/support';
import { Refusal } from '@contract/refusals';
import { CANTEEN_ROLES } from '@contract/vocabulary';

import type { Actor, FileResult, Reader, RequestExtras, Services, Transaction } from '../context';
import type { Database } from '../db/database';
import { findProfile } from '../db/repositories/people';
import {
  countUnreadInInbox,
  countUnreadReplies,
  findMessage,
  insertMessage,
  listMessages,
  listThreads,
  markMessagesRead,
  type StoredMessage,
} from '../db/repositories/support';
import { queuePersonMail } from '../mail/queue';
import { supportReplyMail } from '../mail/templates/alerts';
import { reencodePhoto } from '../photos';
import { createId } from '../secrets';

import { requireFound } from './access';
import { commitAttempt } from './attempts';
import { runOnce } from './idempotency';
import { pushToPerson, pushToRoles } from './pushes';

/** A thread is private to its owner and managers; guardianship gives no access to it. */
function requireThreadOwnerId(db: Database, actor: Actor, threadOwnerId: string = actor.id): string {
  if (actor.role !== 'manager' && threadOwnerId !== actor.id) throw new Refusal('forbidden');
  const owner = requireFound(findProfile(db, threadOwnerId));
  if (CANTEEN_ROLES.includes(owner.role)) {
    throw new Refusal('invalid_input', {
      issues: [{ path: 'threadOwnerId', message: 'must name a pupil, parent or staff member' }],
    });
  }
  return owner.id;
}

function describeMessage({ photoPath, ...message }: StoredMessage): SupportMessage {
  return { ...message, photoUrl: photoPath === null ? null : `/photos/${message.id}` };
}

function pushThreadChange(tx: Transaction, threadOwnerId: string): void {
  pushToPerson(tx, threadOwnerId, 'support');
  pushToRoles(tx, ACCESS_ROLES.manager, 'support');
}

function addMessage(
  tx: Transaction,
  actor: Actor,
  input: Input<'sendSupportMessage'>,
  id: string,
  photoPath: string | null,
): SupportMessage {
  const threadOwnerId = requireThreadOwnerId(tx.db, actor, input.threadOwnerId);
  const isReply = threadOwnerId !== actor.id;
  // One mail until the owner has read the thread, however many replies follow.
  if (isReply && countUnreadReplies(tx.db, threadOwnerId) === 0)
    queuePersonMail(tx, threadOwnerId, supportReplyMail, {});

  const message = {
    id,
    threadOwnerId,
    authorId: actor.id,
    text: input.text,
    photoPath,
    readAt: null,
    createdAt: tx.now,
  };
  markMessagesRead(tx.db, threadOwnerId, isReply ? 'owner' : 'canteen', tx.now);
  insertMessage(tx.db, message);
  pushThreadChange(tx, threadOwnerId);
  return describeMessage(message);
}

export async function sendSupportMessage(
  services: Services,
  actor: Actor,
  input: Input<'sendSupportMessage'>,
  { file, idempotencyKey }: RequestExtras = {},
): Promise<Output<'sendSupportMessage'>> {
  const threadOwnerId = requireThreadOwnerId(services.db, actor, input.threadOwnerId);
  if (input.text === '' && !file)
    throw new Refusal('invalid_input', { issues: [{ path: 'text', message: 'text or photo is required' }] });
  await commitAttempt(services, 'supportMessage', `${actor.id}:${threadOwnerId}`);

  const id = createId();
  const photoPath = file ? await services.photos.savePhoto(await reencodePhoto(file)) : null;
  try {
    return await services.runWrite((tx) =>
      runOnce(tx, idempotencyKey, () => ({ message: addMessage(tx, actor, input, id, photoPath) })),
    );
  } finally {
    // A refused or replayed request leaves its file unreferenced.
    if (photoPath && !findMessage(services.db, id)) await services.photos.deletePhoto(photoPath);
  }
}

export function listSupportMessages(
  { db }: Reader,
  actor: Actor,
  input: Input<'listSupportMessages'>,
): Output<'listSupportMessages'> {
  const { rows, nextCursor } = listMessages(
    db,
    requireThreadOwnerId(db, actor, input.threadOwnerId),
    input.cursor ?? null,
  );
  return { messages: rows.map(describeMessage), nextCursor };
}

export function markSupportRead(
  tx: Transaction,
  actor: Actor,
  input: Input<'markSupportRead'>,
): Output<'markSupportRead'> {
  const threadOwnerId = requireThreadOwnerId(tx.db, actor, input.threadOwnerId);
  const sender = threadOwnerId === actor.id ? 'canteen' : 'owner';
  if (markMessagesRead(tx.db, threadOwnerId, sender, tx.now)) pushThreadChange(tx, threadOwnerId);
  return {};
}

export function countUnreadSupport({ db }: Reader, actor: Actor): Output<'countUnreadSupport'> {
  return { unreadCount: actor.role === 'manager' ? countUnreadInInbox(db) : countUnreadReplies(db, actor.id) };
}

export function listSupportThreads(
  { db }: Reader,
  _actor: Actor,
  { cursor }: Input<'listSupportThreads'>,
): Output<'listSupportThreads'> {
  const { rows, nextCursor } = listThreads(db, cursor ?? null);
  return { threads: rows, nextCursor };
}

export async function getSupportPhoto(
  { db, photos }: Services,
  actor: Actor,
  { id }: Input<'getSupportPhoto'>,
): Promise<FileResult> {
  const message = requireFound(findMessage(db, id));
  requireThreadOwnerId(db, actor, message.threadOwnerId);
  if (message.photoPath === null) throw new Refusal('not_found');
  return { body: await photos.readPhoto(message.photoPath) };
}
