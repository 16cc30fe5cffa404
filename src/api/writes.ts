import { randomUUID } from 'expo-crypto';

import { getToken } from '@/stores/session';
import type { Endpoint } from '@contract/endpoint';
import { ENDPOINTS, type EndpointName, type RawInput } from '@contract/endpoints';
import { MINUTE_MS } from '@contract/rules/calendar';

import { callApi, type ApiResult } from './client';
import { ConnectionError } from './errors';

/** After this, the same request is taken as a new action and not as a retry. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;

/** The last write, if its outcome is unknown. Retrying it by hand reuses its key. */
let unconfirmedWrite: { fingerprint: string; idempotencyKey: string; expiresAtMs: number } | null = null;

function takeIdempotencyKey(fingerprint: string): string {
  const earlier = unconfirmedWrite;
  unconfirmedWrite = null;
  return earlier?.fingerprint === fingerprint && Date.now() < earlier.expiresAtMs
    ? earlier.idempotencyKey
    : randomUUID();
}

/**
 * Sends a write now or fails; nothing is queued. When the answer to an idempotent write is lost, it
 * asks once more with the same key, which returns what happened without doing it twice.
 */
export async function sendWrite<Name extends EndpointName>(
  name: Name,
  input: RawInput<Name>,
  file?: Blob,
): Promise<ApiResult<Name>> {
  const endpoint: Endpoint = ENDPOINTS[name];
  if (!endpoint.idempotent) return callApi(name, input, { file });

  const token = getToken();
  const fingerprint = JSON.stringify([name, input, file?.size]);
  const options = { file, idempotencyKey: takeIdempotencyKey(fingerprint) };
  try {
    return await callApi(name, input, options).catch((error: unknown) => {
      if (error instanceof ConnectionError && token === getToken()) return callApi(name, input, options);
      throw error;
    });
  } catch (error) {
    if (error instanceof ConnectionError) {
      unconfirmedWrite = {
        fingerprint,
        idempotencyKey: options.idempotencyKey,
        expiresAtMs: Date.now() + RETRY_WINDOW_MS,
      };
    }
    throw error;
  }
}
