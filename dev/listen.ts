import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the server's address under `publicHost`. Only a non-loopback host opens other interfaces. Port 0 takes a free one. */
export async function startListening(server: Server, port = 0, publicHost = LOOPBACK_HOST): Promise<string> {
  const host = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  await once(server.listen({ port, host, backlog: 4096 }), 'listening');
  return `http://${publicHost}:${(server.address() as AddressInfo).port}`;
}

export async function stopListening(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}
