import sharp from 'sharp';

import { buildForm } from '../support/apiClient';
import type { User } from '../support/school';

import { getCode, school } from './harness';

let parent: User;
beforeEach(async () => (parent = await school.createGuardian([])));

function sendMessage(sender: User, parts: Record<string, string | Buffer>) {
  return sender.post('/support/messages', buildForm(parts));
}

it('lists unanswered threads first', async () => {
  const pupil = await school.createPupil();
  await sendMessage(pupil, { text: 'Older, unanswered' });
  await sendMessage(parent, { text: 'Newer' });
  await sendMessage(school.manager, { text: 'Answer', threadOwnerId: parent.id });
  expect((await school.manager.get('/support/threads')).body.threads).toMatchObject([
    { id: pupil.id, unreadCount: 1 },
    { id: parent.id, unreadCount: 0 },
  ]);
});

it('counts replies as unread until the thread is read', async () => {
  await sendMessage(school.manager, { text: 'Hello', threadOwnerId: parent.id });
  expect((await parent.get('/support/unread')).body.unreadCount).toBe(1);
  await parent.post('/support/read');
  expect((await parent.get('/support/unread')).body.unreadCount).toBe(0);
});

it('counts a line break as one of the 1,000 characters', async () => {
  const text = `${'a\n'.repeat(499)}bc`;
  expect((await sendMessage(parent, { text })).body.message.text).toBe(text);
});

it('stores a photo upright and without its metadata', async () => {
  const photo = await sharp({ create: { width: 80, height: 40, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Artist: 'Home address' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photoUrl } = (await sendMessage(parent, { photo })).body.message;
  const { width, height, exif } = await sharp((await parent.get(photoUrl)).bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 80, exif: undefined });
});

it.each(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'refuses %s as a photo',
  async (content) => {
    expect(await getCode(sendMessage(parent, { text: 'Look', photo: Buffer.from(content) }))).toBe('invalid_photo');
  },
);
