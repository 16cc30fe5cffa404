import type { Endpoint } from '@contract/endpoint';
import { ENDPOINTS } from '@contract/endpoints';

import { encodeJson, encodeMultipart, type RawRequest } from './rawClient';

/** Path parameters, query and body as one object. */
export type Fields = Record<string, unknown>;

/** A request name is "METHOD /path", optionally followed by a variant in parentheses. */
export function getRoute(requestName: string) {
  return requestName.replace(/ \(.*\)$/, '');
}

export function getEndpoint(requestName: string): Endpoint {
  return Object.values(ENDPOINTS).find(({ method, path }) => `${method} ${path}` === getRoute(requestName))!;
}

function formatField(value: unknown) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** The UTF-8 round trip replaces lone surrogates, on which `encodeURIComponent` throws. */
function encodeUrlField(value: unknown) {
  return encodeURIComponent(Buffer.from(formatField(value)).toString());
}

export function encodeRequest(requestName: string, fields: Fields): RawRequest {
  const { method, path: pathPattern, upload } = getEndpoint(requestName);
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeUrlField(fields[name]));
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !pathPattern.split('/').includes(`:${name}`),
  );

  if (method === 'GET') {
    const query = entries.map(([name, value]) => `${encodeUrlField(name)}=${encodeUrlField(value)}`).join('&');
    return { method, path: query ? `${path}?${query}` : path };
  }
  const content = upload
    ? encodeMultipart(entries.map(([name, value]) => [name, Buffer.isBuffer(value) ? value : formatField(value)]))
    : encodeJson(Object.fromEntries(entries));
  return { method, path, ...content };
}
