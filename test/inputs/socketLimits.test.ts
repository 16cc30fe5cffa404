import { WebSocket } from 'ws';

import { openRawSocket } from '../access/rawSocket';
import { waitUntil } from '../support/processes';
import { IS_FULL_SIZE } from '../support/proofSize';
import { openSocket } from '../support/socketClient';

import { MEGABYTE, registerCappedServer } from './cappedServer';

const server = registerCappedServer();

test('a person gets 20 sockets, and another once one has closed', async () => {
  const { token } = server.pupils[1]!;
  const clients = await Promise.all(Array.from({ length: 20 }, () => openSocket(server.url, token)));

  const refusedClient = await openSocket(server.url, token);

  expect(clients.flatMap((client) => client.initialMessages)).toHaveLength(20);
  expect(refusedClient.initialMessages).toEqual([]);
  expect(await refusedClient.closeCode).toBe(1013);
  expect((await openSocket(server.url, server.pupilToken)).initialMessages).toHaveLength(1);

  clients[0]!.socket.close();
  await waitUntil(async () => (await openSocket(server.url, token)).initialMessages.length === 1);
});

test.each([
  [1024, 'open', WebSocket.OPEN],
  [1025, 'closed', WebSocket.CLOSED],
])('a message of %i bytes leaves the socket %s', async (byteCount, _stateName, expectedState) => {
  const { socket, drainMessages } = await openRawSocket(server.url);

  socket.send(JSON.stringify({ token: server.pupilToken }).padEnd(byteCount));

  await drainMessages();
  expect(socket.readyState).toBe(expectedState);
});

test('a client that sends pings and reads no pongs is dropped', async () => {
  const { socket, stream } = await openRawSocket(server.url);
  socket.send(JSON.stringify({ token: server.pupilToken }));
  socket.pause();
  // FIN and the ping opcode, the mask bit and length 125, then a zero mask and payload.
  const pingFrame = Buffer.concat([Buffer.from([0x89, 0xfd]), Buffer.alloc(4 + 125)]);
  const pingBatch = Buffer.concat(Array(8000).fill(pingFrame));
  // Well above what the operating system buffers for a loopback connection.
  const maxByteCount = 64 * MEGABYTE;

  let writeError: unknown;
  for (let byteCount = 0; byteCount < maxByteCount && !writeError; byteCount += pingBatch.length) {
    writeError = await new Promise((resolve) => stream.write(pingBatch, resolve));
  }
  socket.terminate();

  expect(writeError).toBeTruthy();
});

// Waits for the server's real 10 s timeout.
if (IS_FULL_SIZE) {
  test('500 sockets that never send a token are dropped', async () => {
    const clients = await Promise.all(Array.from({ length: 500 }, () => openRawSocket(server.url)));

    expect(new Set(await Promise.all(clients.map((client) => client.closeCode)))).toEqual(new Set([1006]));
  });
}
