import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { i18n } from '@/i18n';
import { deleteSavedFiles } from '@/services/files';
import { useBalanceStore } from '@/stores/balances';
import { startClock, useClockStore } from '@/stores/clock';
import { useDraftStore } from '@/stores/drafts';
import { useSessionStore } from '@/stores/session';
import { useSnackbarStore } from '@/stores/snackbar';
import { useTopUpStore } from '@/stores/topUps';
import type { Output } from '@contract/endpoints';
import type { Session } from '@contract/endpoints/auth';

import { callApi } from './client';
import { buildQueryKey, PERSIST_OPTIONS, queryClient } from './queryCache';

function wipePersonalData(): void {
  queryClient.clear();
  void PERSIST_OPTIONS.persister.removeClient();
  useBalanceStore.setState({ balances: {}, selectedDinerId: null });
  useTopUpStore.setState({ topUps: [] });
  useDraftStore.setState({ drafts: {} });
  useSnackbarStore.setState({ message: null });
  deleteSavedFiles();
}

/** Loads what the device has stored. An unreadable cache is discarded. */
export async function restoreStoredState(): Promise<void> {
  await Promise.allSettled([
    useSessionStore.persist.rehydrate(),
    useBalanceStore.persist.rehydrate(),
    useClockStore.persist.rehydrate(),
    persistQueryClientRestore(PERSIST_OPTIONS),
  ]);
  startClock();
  if (!useSessionStore.getState().session) wipePersonalData();
  // However recent, stored data may have missed a push.
  void queryClient.invalidateQueries();

  const overview = queryClient.getQueryData<Output<'getOverview'>>(buildQueryKey('getOverview', {}));
  if (overview) await i18n.changeLanguage(overview.profile.language);
}

/** Stores the cache as it changes, and wipes it however the session ends. Returns the cleanup. */
export function watchSession(): () => void {
  const stopPersisting = persistQueryClientSubscribe(PERSIST_OPTIONS);
  const stopWatching = useSessionStore.subscribe(({ session }) => {
    if (!session) wipePersonalData();
  });
  return () => {
    stopPersisting();
    stopWatching();
  };
}

export function beginSession({ token, profile }: Session): void {
  wipePersonalData();
  void i18n.changeLanguage(profile.language);
  useSessionStore.setState({ session: { token, role: profile.role } });
}

/** Takes effect on this device at once, even if the server cannot be told. */
export function endSession(): void {
  callApi('signOut', {}).catch(() => null);
  useSessionStore.setState({ session: null });
}
