import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';

import { REALTIME_PATH, UNAUTHORIZED_CLOSE_CODE, type PushMessage } from '@contract/realtime';

import type { Caller, Dependencies } from '../context';
import { getBalance } from '../db/repositories/accounts';
import { findCaller } from '../db/repositories/logins';
import { listOwnDiners, requireFamilyMember } from '../operations/access';
import { hashText } from '../secrets';

import type { RealtimeHub } from './hub';

const MAX_SOCKETS = 20_000;
const MAX_SOCKETS_PER_PERSON = 20;
const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const TRY_LATER_CLOSE_CODE = 1013;

const firstMessageSchema = z.object({ token: z.string() });

export type SocketServer = {
  handleUpgrade: (request: IncomingMessage, stream: Duplex, head: Buffer) => void;
  closeSockets: () => void;
};

function parseToken(text: string): string | undefined {
  try {
    return firstMessageSchema.parse(JSON.parse(text)).token;
  } catch {
    return undefined;
  }
}

export function createSocketServer({ db, clock, logger }: Dependencies, hub: RealtimeHub): SocketServer {
  const server = new WebSocketServer({ noServer: true, path: REALTIME_PATH, maxPayload: MAX_MESSAGE_BYTES });

  /** An exception in a socket's listener would otherwise end the process. */
  function runGuarded(socket: WebSocket, task: () => void): void {
    try {
      task();
    } catch (error) {
      logger.error({ err: error }, 'socket handler failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  /** One timer per socket, so that thousands of pings never go out in one turn. */
  function startHeartbeat(socket: WebSocket, caller: Caller): void {
    let hasAnswered = true;
    socket.on('pong', () => {
      hasAnswered = true;
    });
    const timer = setInterval(() => {
      if (!hasAnswered) return socket.terminate();
      hasAnswered = false;
      socket.ping();
      runGuarded(socket, () => hub.revalidateSockets(caller.id));
    }, HEARTBEAT_INTERVAL_MS);
    socket.once('close', () => clearInterval(timer));
  }

  function authenticateSocket(socket: WebSocket, firstMessage: string): void {
    const token = parseToken(firstMessage);
    const caller = token === undefined ? undefined : findCaller(db, hashText(token), clock.getNow());
    if (!caller) return socket.close(UNAUTHORIZED_CLOSE_CODE);
    if (hub.countSockets(caller.id) >= MAX_SOCKETS_PER_PERSON) return socket.close(TRY_LATER_CLOSE_CODE);

    hub.addSocket(socket, caller);
    startHeartbeat(socket, caller);
    for (const diner of listOwnDiners(db, requireFamilyMember(db, caller))) {
      socket.send(JSON.stringify({ type: 'balance', ...getBalance(db, diner.id) } satisfies PushMessage));
    }
  }

  function acceptSocket(socket: WebSocket): void {
    const timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.on('error', () => socket.terminate());
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (data) => {
      clearTimeout(timeout);
      runGuarded(socket, () => authenticateSocket(socket, String(data)));
    });
  }

  return {
    handleUpgrade(request, stream, head) {
      if (server.clients.size >= MAX_SOCKETS) stream.destroy();
      else server.handleUpgrade(request, stream, head, acceptSocket);
    },
    closeSockets() {
      server.close();
      for (const socket of server.clients) socket.terminate();
    },
  };
}
