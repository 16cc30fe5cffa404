import sharp from 'sharp';

import { sendRawRequest, startStalledRequest } from '../access/rawClient';
import { encodeRequest } from '../access/requestEncoding';
import { waitUntil } from '../support/processes';

import { MEGABYTE, registerCappedServer } from './cappedServer';

const server = registerCappedServer();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

/** Decoders ignore what follows a JPEG's end marker. */
async function buildPaddedPhoto(byteCount: number) {
  return Buffer.concat([await createImage(8, 8).jpeg().toBuffer()], byteCount);
}

function sendPhoto(photo: Buffer, token = server.pupilToken, extraHeaders = {}) {
  const request = encodeRequest('POST /support/messages', { photo });
  return sendRawRequest(server.url, { ...request, token, headers: { ...request.headers, ...extraHeaders } });
}

test.each([
  ['with a declared length', {}],
  ['in chunks', { 'Transfer-Encoding': 'chunked' }],
])('a photo sent %s is limited to 10 MB', async (_title, headers) => {
  const stateBefore = server.readState();

  expect((await sendPhoto(await buildPaddedPhoto(10 * MEGABYTE + 1), server.pupilToken, headers)).status).toBe(413);
  expect(server.readState()).toEqual(stateBefore);
  expect((await sendPhoto(await buildPaddedPhoto(10 * MEGABYTE), server.pupilToken, headers)).status).toBe(200);
});

test.each(['png', 'jpeg'] as const)('a %s photo is limited to 50 megapixels', async (format) => {
  const stateBefore = server.readState();

  expect((await sendPhoto(await createImage(10_000, 5001).toFormat(format).toBuffer())).body.code).toBe(
    'invalid_photo',
  );
  expect(server.readState()).toEqual(stateBefore);
  expect((await sendPhoto(await createImage(10_000, 5000).toFormat(format).toBuffer())).status).toBe(200);
});

test.each([
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a TIFF', () => createImage(8, 8).tiff().toBuffer()],
  ['an empty file', async () => Buffer.alloc(0)],
])('%s is refused as a photo', async (_title, buildFile) => {
  expect((await sendPhoto(await buildFile())).body.code).toBe('invalid_photo');
});

test.each([
  { scope: 'per person', uploaderIndexes: [1], refusedIndex: 1, limit: 4 },
  { scope: 'in all', uploaderIndexes: [1, 2, 3], refusedIndex: 0, limit: 12 },
])('concurrent uploads are limited to $limit $scope', async ({ uploaderIndexes, refusedIndex }) => {
  const photo = await buildPaddedPhoto(10 * MEGABYTE);
  const request = encodeRequest('POST /support/messages', { photo });
  const refusedToken = server.pupils[refusedIndex]!.token;
  const uploaderTokens = uploaderIndexes.flatMap((index) => Array(4).fill(server.pupils[index]!.token));
  const [abortedUpload, ...uploads] = await Promise.all(
    uploaderTokens.map((token) => startStalledRequest(server.url, { ...request, token })),
  );

  expect((await sendPhoto(photo, refusedToken)).status).toBe(429);

  await abortedUpload!.abort();
  await waitUntil(async () => (await sendPhoto(photo, refusedToken)).status === 200);
  const replies = await Promise.all(uploads.map((upload) => upload.sendBody()));
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
});
