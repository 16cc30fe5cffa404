import type { WebSocket } from 'ws';

import { UNAUTHORIZED_CLOSE_CODE, type PushMessage } from '@contract/realtime';
import type { Role } from '@contract/vocabulary';

import type { Caller, Dependencies } from '../context';
import { listGuardianIds } from '../db/repositories/links';
import { findCaller } from '../db/repositories/logins';

/** "Service restart": the client reconnects. */
const RECONNECT_CLOSE_CODE = 1012;
/** A client that reads nothing is dropped before its backlog grows past this. */
const MAX_BUFFERED_BYTES = 256 * 1024;

type Connection = { socket: WebSocket; caller: Caller };

/** The authenticated sockets, and who may receive what. */
export type RealtimeHub = {
  addSocket: (socket: WebSocket, caller: Caller) => void;
  countSockets: (personId: string) => number;
  sendToPerson: (personId: string, message: PushMessage) => void;
  /** To the diner and whoever is their guardian at this moment. */
  sendToFamily: (dinerId: string, message: PushMessage) => void;
  sendToRoles: (roles: readonly Role[], message: PushMessage) => void;
  /** Closes the person's sockets whose session has ended or moved to another record. */
  revalidateSockets: (personId: string) => void;
};

export function createRealtimeHub({ db, clock }: Pick<Dependencies, 'db' | 'clock'>): RealtimeHub {
  // Each connection is in two groups: its person's id and its role.
  const groups = new Map<string, Set<Connection>>();

  function sendToGroups(keys: readonly string[], message: PushMessage): void {
    const text = JSON.stringify(message);
    for (const key of keys) {
      for (const { socket } of groups.get(key) ?? []) {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(text);
      }
    }
  }

  function joinGroup(key: string, connection: Connection): void {
    const group = groups.get(key) ?? new Set();
    groups.set(key, group.add(connection));
    connection.socket.once('close', () => {
      group.delete(connection);
      if (group.size === 0) groups.delete(key);
    });
  }

  return {
    addSocket(socket, caller) {
      for (const key of [caller.id, caller.role]) joinGroup(key, { socket, caller });
    },
    countSockets: (personId) => groups.get(personId)?.size ?? 0,
    sendToPerson: (personId, message) => sendToGroups([personId], message),
    sendToFamily(dinerId, message) {
      if (groups.size > 0) sendToGroups([dinerId, ...listGuardianIds(db, dinerId)], message);
    },
    sendToRoles: sendToGroups,
    revalidateSockets(personId) {
      for (const { socket, caller } of groups.get(personId) ?? []) {
        const current = findCaller(db, caller.tokenHash, clock.getNow());
        if (!current) socket.close(UNAUTHORIZED_CLOSE_CODE);
        else if (current.id !== caller.id) socket.close(RECONNECT_CLOSE_CODE);
      }
    },
  };
}
