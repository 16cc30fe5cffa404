import { i18n } from '@/i18n';
import type { DownloadedFile } from '@/services/files';
import { getApiUrl } from '@/services/serverAddress';
import { applyBalance } from '@/stores/balances';
import { startClock } from '@/stores/clock';
import { useConnectivityStore } from '@/stores/connectivity';
import { getToken, useSessionStore } from '@/stores/session';
import type { Endpoint } from '@contract/endpoint';
import { ENDPOINTS, type EndpointName, type Output, type RawInput } from '@contract/endpoints';
import type { Balance } from '@contract/models/ledger';
import { Refusal, REFUSALS, type RefusalCode } from '@contract/refusals';

import { ConnectionError } from './errors';
import { buildRequestParts } from './requestParts';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiResult<Name extends EndpointName> = (typeof ENDPOINTS)[Name]['output'] extends string
  ? DownloadedFile
  : Output<Name>;
type CallOptions = { file?: Blob; idempotencyKey?: string };

async function readBody(endpoint: Endpoint, response: Response): Promise<object> {
  if (!response.ok || typeof endpoint.output !== 'string') return (await response.json()) as object;
  const name = /filename="(.+?)"/.exec(response.headers.get('Content-Disposition') ?? '')?.[1] ?? 'download';
  return { name, mediaType: endpoint.output, bytes: await response.arrayBuffer() } satisfies DownloadedFile;
}

/** A timeout, a network error and a page that is not ours (a proxy's or a Wi-Fi portal's) all mean offline. */
async function sendRequest(
  endpoint: Endpoint,
  input: object,
  token: string | undefined,
  options: CallOptions,
): Promise<{ isOk: boolean; body: object }> {
  const { path, headers, body } = buildRequestParts(endpoint, input, options.file);
  if (token) headers.Authorization = `Bearer ${token}`;
  if (options.idempotencyKey) headers['Idempotency-Key'] = options.idempotencyKey;

  const url = getApiUrl() + path;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { method: endpoint.method, headers, body, signal: controller.signal });
    // A large download may take longer, once it has started.
    if (typeof endpoint.output === 'string') clearTimeout(timer);
    const result = { isOk: response.ok, body: await readBody(endpoint, response) };
    useConnectivityStore.setState({ isServerReachable: true });
    return result;
  } catch (cause) {
    useConnectivityStore.setState({ isServerReachable: false });
    throw new ConnectionError(`${endpoint.method} ${endpoint.path} got no answer`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Every response passes here, so no screen has to remember to update the balance, the time or the language. */
function updateStores(body: Partial<Balance & Output<'getOverview'>>): void {
  if (body.serverTime && body.profile) {
    startClock(Date.parse(body.serverTime) - Date.now());
    if (body.profile.language !== i18n.language) void i18n.changeLanguage(body.profile.language);
  }
  if (body.balanceRevision !== undefined) applyBalance(body as Balance);
  for (const diner of body.diners ?? []) applyBalance(diner);
}

/** Rejects with a Refusal or a ConnectionError. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input: RawInput<Name>,
  options: CallOptions = {},
): Promise<ApiResult<Name>> {
  const endpoint: Endpoint = ENDPOINTS[name];
  if (options.file && options.file.size > (endpoint.upload?.maxBytes ?? 0)) throw new Refusal('payload_too_large');
  const token = getToken();
  const { isOk, body } = await sendRequest(endpoint, input, token, options);
  // A late answer must not reach whoever has signed in since.
  if (token !== getToken()) throw new Refusal('unauthorized');

  if (!isOk) {
    const { code, ...details } = body as { code: RefusalCode };
    if (code === 'unauthorized') useSessionStore.setState({ session: null });
    throw new Refusal(code in REFUSALS ? code : 'internal_error', details);
  }
  updateStores(body);
  return body as ApiResult<Name>;
}
