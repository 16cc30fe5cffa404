import { once } from 'node:events';
import type { Socket } from 'node:net';

import { WebSocket } from 'ws';

/** An open socket that has sent no token. `stream` is its TCP connection, for writing malformed frames. */
export async function openRawSocket(serverUrl: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/realtime`);
  const messages: any[] = [];
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const [[response]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'open')]);

  /** The messages since the last call. The pong arrives after everything that the server sent before it. */
  async function drainMessages() {
    socket.ping(undefined, undefined, () => null);
    await Promise.race([once(socket, 'pong'), closeCode]);
    return messages.splice(0);
  }

  return { socket, stream: response.socket as Socket, closeCode, drainMessages };
}
