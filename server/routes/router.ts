import type { Express, Request, RequestHandler, Response } from 'express';
import { rateLimit } from 'express-rate-limit';

import type { Endpoint } from '@contract/endpoint';
import { ENDPOINTS, type EndpointName } from '@contract/endpoints';
import { MAX_JSON_BODY_BYTES } from '@contract/limits';
import { Refusal } from '@contract/refusals';
import { MINUTE_MS } from '@contract/rules/calendar';

import type { FileResult, Services } from '../context';

import type { Handler, PublicHandler } from './handlers';
import { logRequest } from './requestLog';
import {
  authorizeRequest,
  bindServicesToSession,
  createBodyReader,
  parseInput,
  readIdempotencyKey,
  requireLiveSession,
} from './requests';
import { sendFile, sendJson } from './responses';
import { HANDLERS } from './table';
import { createUploadLimit, type UploadLimit } from './uploadLimit';

/** Generous, because a whole school shares one address. Accounts have their own tight limits. */
const MAX_AUTH_REQUESTS_PER_MINUTE = 6000;

function createRouteHandler(services: Services, name: EndpointName, reserveUpload: UploadLimit): RequestHandler {
  const endpoint: Endpoint = ENDPOINTS[name];
  const readBody = endpoint.method === 'GET' ? undefined : createBodyReader(endpoint);

  async function runHandler(request: Request, response: Response): Promise<unknown> {
    // The caller is checked before the body is read.
    const caller = endpoint.access === 'public' ? null : authorizeRequest(services, endpoint.access, request);
    const isSmallBody = Number(request.headers['content-length']) <= MAX_JSON_BODY_BYTES;
    if (caller && endpoint.upload && !isSmallBody) reserveUpload(caller.id, response);
    if (readBody) await readBody(request, response);

    const input = parseInput(endpoint, request);
    if (!caller) return (HANDLERS[name] as PublicHandler<object, unknown>)(services, input);
    // An import's preview writes nothing, and its upload can take minutes.
    if (endpoint.upload) requireLiveSession(services.db, caller, services.clock.getNow());
    const extras = { file: request.file?.buffer, idempotencyKey: readIdempotencyKey(endpoint, request, caller, input) };
    const requestServices = readBody ? bindServicesToSession(services, caller) : services;
    return (HANDLERS[name] as Handler<object, unknown>)(requestServices, caller, input, extras);
  }

  return async (request, response) => {
    logRequest(services.logger, name, response);
    const result = await runHandler(request, response);
    if (typeof endpoint.output === 'string') await sendFile(response, endpoint.output, result as FileResult);
    else sendJson(response, 200, result);
  };
}

export function addApiRoutes(app: Express, services: Services): void {
  const reserveUpload = createUploadLimit();
  const limitByAddress = rateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_AUTH_REQUESTS_PER_MINUTE,
    legacyHeaders: false,
    // Without a trusted proxy, X-Forwarded-For is ignored on purpose.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) => next(new Refusal('too_many_attempts')),
  });

  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const { method, path } = ENDPOINTS[name];
    const middleware = path.startsWith('/auth/') ? [limitByAddress] : [];
    app[method.toLowerCase() as Lowercase<typeof method>](
      path,
      ...middleware,
      createRouteHandler(services, name, reserveUpload),
    );
  }
}
