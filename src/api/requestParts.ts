import type { Endpoint } from '@contract/endpoint';

export type RequestParts = { path: string; headers: Record<string, string>; body?: string | FormData };

function buildQuery(fields: [string, unknown][]): string {
  return fields.length === 0
    ? ''
    : `?${fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&')}`;
}

/** Spreads an endpoint's input over the path, and the query or body. */
export function buildRequestParts(endpoint: Endpoint, input: object, file?: Blob): RequestParts {
  const fields = new Map(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return value;
  });

  if (endpoint.method === 'GET' || endpoint.method === 'DELETE')
    return { path: path + buildQuery([...fields]), headers: {} };
  if (!endpoint.upload)
    return { path, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(Object.fromEntries(fields)) };

  const form = new FormData();
  for (const [name, value] of fields) form.append(name, String(value));
  if (file) form.append(endpoint.upload.field, file);
  return { path, headers: {}, body: form };
}
