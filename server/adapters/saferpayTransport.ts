import { randomUUID } from 'node:crypto';

import { z } from 'zod';

const SPEC_VERSION = '1.53';

export type SaferpaySettings = {
  apiUrl: string;
  customerId: string;
  terminalId: string;
  apiUser: string;
  apiPassword: string;
};

const errorSchema = z.object({ ErrorName: z.string() });

class SaferpayError extends Error {
  readonly errorName: string;

  constructor(path: string, status: number, errorName: string) {
    super(`Saferpay ${path} answered HTTP ${status} with ErrorName ${errorName}`);
    this.errorName = errorName;
  }
}

export function hasErrorName(error: unknown, errorNames: string[]): boolean {
  return error instanceof SaferpayError && errorNames.includes(error.errorName);
}

/** POSTs `fields` with the request header or, without `fields`, sends a GET with it as HTTP headers. */
export async function callSaferpay(
  settings: SaferpaySettings,
  path: string,
  timeoutMs: number,
  fields?: object,
): Promise<unknown> {
  const requestId = randomUUID();
  const requestHeader = {
    SpecVersion: SPEC_VERSION,
    CustomerId: settings.customerId,
    RequestId: requestId,
    RetryIndicator: 0,
  };
  const credentials = Buffer.from(`${settings.apiUser}:${settings.apiPassword}`).toString('base64');

  const response = await fetch(settings.apiUrl + path, {
    method: fields ? 'POST' : 'GET',
    headers: {
      Authorization: `Basic ${credentials}`,
      Accept: 'application/json',
      Connection: 'close',
      'Content-Type': 'application/json; charset=utf-8',
      ...(fields ? {} : { 'Saferpay-ApiVersion': SPEC_VERSION, 'Saferpay-RequestId': requestId }),
    },
    body: fields && JSON.stringify({ RequestHeader: requestHeader, ...fields }),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });

  // A firewall's error page is not JSON.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return body;
  throw new SaferpayError(path, response.status, errorSchema.safeParse(body).data?.ErrorName ?? 'NONE');
}
