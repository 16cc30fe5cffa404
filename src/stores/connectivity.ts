import { create } from 'zustand';

type ConnectivityState = { isDeviceConnected: boolean; isServerReachable: boolean };

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function isOnline(state: ConnectivityState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectivityStore(isOnline);
}
