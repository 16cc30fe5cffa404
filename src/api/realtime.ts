import { focusManager, onlineManager } from '@tanstack/react-query';

import { getApiUrl } from '@/services/serverAddress';
import { applyBalance, useBalanceStore } from '@/stores/balances';
import { useSessionStore } from '@/stores/session';
import { REALTIME_PATH, UNAUTHORIZED_CLOSE_CODE, type PushMessage } from '@contract/realtime';

import { probeServer } from './connectivity';
import { scheduleRefresh } from './queryCache';

const FIRST_RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;

function handlePush(message: PushMessage): void {
  if (message.type === 'balance') {
    const wasKnown = message.dinerId in useBalanceStore.getState().balances;
    if (applyBalance(message) && wasKnown) scheduleRefresh('me', 'wallet', 'bookings', 'payments', 'diners');
    return;
  }
  scheduleRefresh(message.topic);
  // The overview holds the upcoming bookings.
  if (message.topic === 'bookings') scheduleRefresh('me');
}

/** Keeps a socket open until the returned function is called. */
export function connectRealtime(token: string): () => void {
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  }

  function handleOpen(): void {
    socket?.send(JSON.stringify({ token }));
    // Pushes were lost while the socket was down.
    if (failureCount > 0) scheduleRefresh('all');
  }

  function handleMessage(event: MessageEvent): void {
    failureCount = 0;
    handlePush(JSON.parse(String(event.data)) as PushMessage);
  }

  function handleClose(event: CloseEvent): void {
    if (event.code === UNAUTHORIZED_CLOSE_CODE) {
      useSessionStore.setState({ session: null });
      return;
    }
    void probeServer();
    // Jitter spreads a whole school's reconnects after a restart.
    const delayMs = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** failureCount) * (0.5 + Math.random());
    failureCount += 1;
    retryTimer = setTimeout(openSocket, delayMs);
  }

  function openSocket(): void {
    closeSocket();
    socket = new WebSocket(getApiUrl().replace(/^http/, 'ws') + REALTIME_PATH);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  // After sleep or a change of network, a socket can look open and be dead.
  const unsubscribers = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => {
      if (isActive) openSocket();
    }),
  );
  openSocket();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    closeSocket();
  };
}
