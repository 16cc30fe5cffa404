import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getApiUrl } from '@/services/serverAddress';
import { startClock } from '@/stores/clock';
import { isOnline, useConnectivityStore } from '@/stores/connectivity';

import { callApi } from './client';

const PROBE_INTERVAL_MS = 3000;

let isProbing = false;

/** The client records the outcome in the connectivity store. */
export async function probeServer(): Promise<void> {
  if (isProbing || !useConnectivityStore.getState().isDeviceConnected) return;
  isProbing = true;
  await callApi('getHealth', {}).catch(() => null);
  isProbing = false;
}

/** Pauses reads while offline, and repeats them on reconnecting and on returning to the app. Returns the cleanup. */
export function watchConnectivity(): () => void {
  // NetInfo would otherwise poll a third party's address. Reachability is our own probe's job.
  NetInfo.configure({
    reachabilityUrl: `${getApiUrl()}/health`,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) => useConnectivityStore.subscribe((state) => setOnline(isOnline(state))));
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    useConnectivityStore.setState({ isDeviceConnected: isConnected !== false }),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // Timers stand still in the background.
    if (status === 'active') startClock();
    focusManager.setFocused(status === 'active');
  });
  const probeTimer = setInterval(() => {
    if (!useConnectivityStore.getState().isServerReachable) void probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
