import { once } from 'node:events';

import { WebSocket } from 'ws';

export async function openSocket(serverUrl: string, token: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/realtime`);
  const messages: any[] = [];
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));

  /** The messages since the last call. The pong arrives after everything that the server sent before it. */
  async function drainMessages() {
    socket.ping(undefined, undefined, () => null);
    await Promise.race([once(socket, 'pong'), closeCode]);
    return messages.splice(0);
  }

  return { socket, closeCode, drainMessages, initialMessages: await drainMessages() };
}
