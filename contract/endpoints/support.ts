import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputShape,
  pageOutputShape,
} from '../fields';
import { MAX_PHOTO_BYTES, MAX_SUPPORT_TEXT_LENGTH } from '../limits';
import { profileSchema } from '../models/people';

const supportMessageSchema = z.object({
  id: idSchema,
  threadOwnerId: idSchema,
  authorId: idSchema,
  text: z.string(),
  photoUrl: z.string().nullable(),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

/** A thread has the id of its owner. */
const supportThreadSchema = profileSchema
  .pick({ id: true, firstName: true, lastName: true })
  .extend({ lastText: z.string(), lastMessageAt: instantSchema, isUnanswered: z.boolean(), unreadCount: z.int() });
export type SupportThread = z.infer<typeof supportThreadSchema>;

const threadInputShape = { threadOwnerId: idSchema.optional() };

// Multipart encoding turns each line break into CRLF, which must not count twice against the limit.
const messageTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n/g, '\n'))
  .pipe(createTextSchema(MAX_SUPPORT_TEXT_LENGTH));

export const supportEndpoints = {
  listSupportMessages: defineEndpoint({
    method: 'GET',
    path: '/support/messages',
    access: 'member',
    summary: "The caller's thread, newest first. A manager names the thread.",
    input: z.object({ ...threadInputShape, ...pageInputShape }),
    output: z.object({ messages: z.array(supportMessageSchema), ...pageOutputShape }),
  }),
  sendSupportMessage: defineEndpoint({
    method: 'POST',
    path: '/support/messages',
    access: 'member',
    summary: 'Adds text, a photo or both to a thread.',
    input: z.object({ text: messageTextSchema.default(''), ...threadInputShape }),
    output: z.object({ message: supportMessageSchema }),
    refusals: ['invalid_photo'],
    upload: { field: 'photo', maxBytes: MAX_PHOTO_BYTES },
    idempotent: true,
  }),
  markSupportRead: defineEndpoint({
    method: 'POST',
    path: '/support/read',
    access: 'member',
    summary: "Marks the other side's messages as read.",
    input: z.object(threadInputShape),
    output: emptySchema,
  }),
  countUnreadSupport: defineEndpoint({
    method: 'GET',
    path: '/support/unread',
    access: 'member',
    summary: 'Unread replies or, for a manager, unread messages of all threads.',
    input: emptySchema,
    output: z.object({ unreadCount: z.int() }),
  }),
  listSupportThreads: defineEndpoint({
    method: 'GET',
    path: '/support/threads',
    access: 'manager',
    summary: 'The inbox: unanswered threads first, then newest first.',
    input: z.object(pageInputShape),
    output: z.object({ threads: z.array(supportThreadSchema), ...pageOutputShape }),
  }),
  getSupportPhoto: defineEndpoint({
    method: 'GET',
    path: '/photos/:id',
    access: 'member',
    summary: "A message's photo, for the thread's owner and managers.",
    input: idInputSchema,
    output: 'image/jpeg',
  }),
};
