import { randomUUID } from 'node:crypto';

import type { Response } from 'express';
import type { Logger } from 'pino';

/** Logs the endpoint's name and never the URL or body, which can hold codes, names and message text. */
export function logRequest(logger: Logger, endpointName: string, response: Response): void {
  const requestId = randomUUID();
  const startMs = performance.now();
  response.setHeader('X-Request-Id', requestId);
  response.on('close', () => {
    logger.info({
      requestId,
      endpoint: endpointName,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startMs),
    });
  });
}
