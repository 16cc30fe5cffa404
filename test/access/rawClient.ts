import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** A request that takes longer counts as a hang. */
const DEFAULT_TIMEOUT_MS = 45_000;
const BOUNDARY = 'boundary-7f3a9c';

export type RawRequest = {
  method: string;
  path: string;
  token?: string;
  headers?: Record<string, string>;
  body?: Buffer;
  timeoutMs?: number;
};

/** Sends the headers and leaves the body to the caller. Unlike `fetch`, it does not normalise `path`. */
function openRequest(serverUrl: string, { method, path, token, headers, body, timeoutMs }: RawRequest) {
  const outgoing = request(serverUrl, {
    method,
    path,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && !headers?.['Transfer-Encoding'] && { 'Content-Length': body.length }),
      ...headers,
    },
    signal: AbortSignal.timeout(timeoutMs ?? DEFAULT_TIMEOUT_MS),
  });

  async function readReply() {
    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    // The server may answer, and close, before the whole body has been written.
    outgoing.on('error', () => null);
    const text = await readText(incoming);
    const isJson = incoming.headers['content-type']?.startsWith('application/json');
    return { status: incoming.statusCode!, text, body: isJson ? JSON.parse(text) : undefined };
  }

  return { outgoing, reply: readReply() };
}

export function sendRawRequest(serverUrl: string, rawRequest: RawRequest) {
  const { outgoing, reply } = openRequest(serverUrl, rawRequest);
  outgoing.end(rawRequest.body);
  return reply;
}

/** Resolves once the server has processed the headers. `sendBody` completes the request. */
export async function startStalledRequest(serverUrl: string, rawRequest: RawRequest) {
  const headers = { ...rawRequest.headers, Expect: '100-continue' };
  const { outgoing, reply } = openRequest(serverUrl, { ...rawRequest, headers });
  await once(outgoing, 'continue');
  return {
    sendBody() {
      outgoing.end(rawRequest.body);
      return reply;
    },
    async abort() {
      outgoing.destroy();
      await reply.catch(() => null);
    },
  };
}

export function encodeJson(value: unknown) {
  return { headers: { 'Content-Type': 'application/json' }, body: Buffer.from(JSON.stringify(value)) };
}

/** A Buffer becomes a file part; a string becomes a text field. Names are not escaped. */
export function encodeMultipart(parts: [name: string, value: string | Buffer][]) {
  const chunks = parts.flatMap(([name, value]) => {
    const fileName = Buffer.isBuffer(value) ? '; filename="upload"' : '';
    return [`--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${fileName}\r\n\r\n`, value, '\r\n'];
  });
  return {
    headers: { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
    body: Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk))),
  };
}
