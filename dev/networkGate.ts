import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';

import cors from 'cors';

import { WEB_APP_PATH } from '@contract/addresses';

import type { App } from '../server/app';

export type NetworkGate = { setOnline: (isOnline: boolean) => void };

/** Puts the app behind a connectivity switch. Adds CORS, because Expo serves the page from another port. */
export function attachNetworkGate(server: Server, app: App): NetworkGate {
  const allowCrossOrigin = cors({ maxAge: 600, exposedHeaders: ['Content-Disposition'] });
  const sockets = new Set<Duplex>();
  let isOnline = true;

  server.on('request', (request, response) => {
    // The web build stays reachable, as an installed phone app would.
    if (isOnline || request.url?.startsWith(WEB_APP_PATH))
      allowCrossOrigin(request, response, () => app.handleRequest(request, response));
    else request.socket.destroy();
  });
  server.on('upgrade', (request, socket, head) => {
    if (!isOnline) return socket.destroy();
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    app.handleUpgrade(request, socket, head);
  });

  return {
    setOnline(value) {
      isOnline = value;
      if (!isOnline) for (const socket of sockets) socket.destroy();
    },
  };
}
