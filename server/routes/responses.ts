import { pipeline } from 'node:stream/promises';

import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

import { Refusal } from '@contract/refusals';

import type { FileResult } from '../context';
import { hasErrorCode } from '../db/database';

const API_HEADERS = { 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' };
const FILE_HEADERS = {
  ...API_HEADERS,
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};
const STORAGE_ERROR_CODES = [
  'SQLITE_FULL',
  'SQLITE_IOERR',
  'SQLITE_BUSY',
  'SQLITE_READONLY',
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
];

/** Skips `response.json`, whose ETag and content negotiation a no-store API does not need. */
export function sendJson(response: Response, status: number, body: unknown): void {
  const text = JSON.stringify(body);
  response.writeHead(status, {
    ...API_HEADERS,
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(text),
  });
  response.end(text);
}

export async function sendFile(response: Response, mediaType: string, { body, fileName }: FileResult): Promise<void> {
  if (fileName) response.attachment(fileName);
  response.set({ ...FILE_HEADERS, 'Content-Type': mediaType });
  if (typeof body === 'string' || Buffer.isBuffer(body)) response.end(body);
  else await pipeline(body, response);
}

function convertToRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (hasErrorCode(error, STORAGE_ERROR_CODES)) return new Refusal('storage_unavailable');
  // Express gives a 4xx status to what it refuses itself, such as a malformed path.
  const { status = 500 } = error as { status?: number };
  if (status === 404) return new Refusal('not_found');
  return new Refusal(status < 500 ? 'invalid_input' : 'internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = convertToRefusal(error);
    if (status >= 500) logger.error({ err: error, requestId: response.getHeader('X-Request-Id') }, 'request failed');
    if (response.headersSent) response.destroy();
    else sendJson(response, status, { code, message, ...details });
  };
}
