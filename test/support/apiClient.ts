export type Reply = { status: number; body: any; text: string; bytes: Buffer; headers: Headers };

/** Plain HTTP, independent of the contract's endpoint table. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, extraHeaders = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      signal: AbortSignal.timeout(30_000),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const hasJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      body: hasJson ? JSON.parse(text) : undefined,
      text,
      bytes,
      headers: response.headers,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown = {}, idempotencyKey?: string) =>
      sendRequest('POST', path, body, idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {}),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A Buffer becomes a file part; a string becomes a text field. */
export function buildForm(parts: Record<string, string | Buffer>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (typeof value === 'string') form.append(name, value);
    else form.append(name, new Blob([new Uint8Array(value)]), 'upload');
  }
  return form;
}

/** The body of a reply that a test's setup depends on. Throws unless the status is 200. */
export async function requireOk(request: Promise<Reply>) {
  const reply = await request;
  if (reply.status !== 200) throw new Error(`Expected status 200, received ${reply.status}: ${reply.text}`);
  return reply.body;
}
