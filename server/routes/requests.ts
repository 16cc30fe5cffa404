import { json, type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';

import { ACCESS_ROLES, type Endpoint } from '@contract/endpoint';
import { idSchema } from '@contract/fields';
import { MAX_JSON_BODY_BYTES } from '@contract/limits';
import { Refusal } from '@contract/refusals';
import type { Instant } from '@contract/rules/calendar';
import type { Role } from '@contract/vocabulary';

import type { Caller, Services } from '../context';
import type { Database } from '../db/database';
import type { IdempotencyKey } from '../db/repositories/idempotencyKeys';
import { findCaller, hasLiveSession } from '../db/repositories/logins';
import { hashText } from '../secrets';

const MAX_REPORTED_ISSUES = 10;
const BEARER_PATTERN = /^Bearer (\S+)$/i;

export type BodyReader = (request: Request, response: Response) => Promise<void>;

export function authorizeRequest({ db, clock }: Services, access: keyof typeof ACCESS_ROLES, request: Request): Caller {
  const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  const caller = token === undefined ? undefined : findCaller(db, hashText(token), clock.getNow());
  if (!caller) throw new Refusal('unauthorized');
  const allowedRoles: readonly Role[] = ACCESS_ROLES[access];
  if (!allowedRoles.includes(caller.role)) throw new Refusal('forbidden');
  return caller;
}

export function requireLiveSession(db: Database, caller: Caller, now: Instant): void {
  if (!hasLiveSession(db, caller.tokenHash, now)) throw new Refusal('unauthorized');
}

/** A session can end while its request is arriving or queued, so each write checks it again. */
export function bindServicesToSession(services: Services, caller: Caller): Services {
  return {
    ...services,
    runWrite: (work) =>
      services.runWrite((tx) => {
        requireLiveSession(tx.db, caller, tx.now);
        return work(tx);
      }),
  };
}

function convertBodyError(error: unknown): Refusal {
  const { status, code } = error as { status?: number; code?: string };
  if (status === 413 || code === 'LIMIT_FILE_SIZE' || code === 'LIMIT_FIELD_VALUE')
    return new Refusal('payload_too_large');
  return new Refusal('invalid_input', { issues: [{ path: '', message: 'the request body is malformed' }] });
}

function createBodyMiddleware({ upload }: Endpoint): RequestHandler {
  if (!upload) return json({ limit: MAX_JSON_BODY_BYTES });
  // multer expands a field name such as `text[4294967294]` into an array, and iterating that blocks the event loop.
  return multer({
    limits: { fileSize: upload.maxBytes, files: 1, fields: 5, fieldSize: MAX_JSON_BODY_BYTES, fieldNestingDepth: 0 },
  }).single(upload.field);
}

export function createBodyReader(endpoint: Endpoint): BodyReader {
  const middleware = createBodyMiddleware(endpoint);
  const maxBytes = MAX_JSON_BODY_BYTES + (endpoint.upload?.maxBytes ?? 0);
  return (request, response) =>
    new Promise((resolve, reject) => {
      if (Number(request.headers['content-length']) > maxBytes) return reject(new Refusal('payload_too_large'));
      middleware(request, response, (error?: unknown) => (error ? reject(convertBodyError(error)) : resolve()));
    });
}

export function parseInput(endpoint: Endpoint, request: Request): object {
  // JSON writes ignore the query, so that no password or code ends up in a proxy's log.
  const query = endpoint.method === 'GET' || endpoint.upload ? request.query : undefined;
  const result = endpoint.input.safeParse({ ...query, ...(request.body as object | undefined), ...request.params });
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new Refusal('invalid_input', { issues });
}

export function readIdempotencyKey(
  endpoint: Endpoint,
  request: Request,
  caller: Caller,
  input: object,
): IdempotencyKey | undefined {
  const header = request.headers['idempotency-key'];
  if (!endpoint.idempotent || header === undefined) return undefined;
  const key = idSchema.safeParse(header).data;
  if (!key) throw new Refusal('invalid_input', { issues: [{ path: 'Idempotency-Key', message: 'must be a UUID' }] });
  return {
    callerId: caller.id,
    key: key.toLowerCase(),
    requestHash: hashText(JSON.stringify([endpoint.path, input, request.file?.size])),
  };
}
