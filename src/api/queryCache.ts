import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { cacheStorage } from '@/services/storage';
import { ENDPOINTS, type EndpointName } from '@contract/endpoints';
import type { Topic } from '@contract/realtime';
import { DAY_MS } from '@contract/rules/calendar';

/** Longer than the booking window, so that a cached pass outlives any wait for its day. */
const CACHE_LIFETIME_MS = 10 * DAY_MS;
const STALE_AFTER_MS = 5000;
const REFRESH_DELAY_MS = 120;
const MAX_STORED_PAGES = 2;

/** Reads that are kept on the device for offline use. */
const STORED_READS: EndpointName[] = [
  'getOverview',
  'listMenus',
  'listBookings',
  'getWallet',
  'getPreferences',
  'listSupportMessages',
  'getKitchenList',
  'getCounterTotals',
];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_AFTER_MS, gcTime: CACHE_LIFETIME_MS, retry: false },
    // The default would queue a write while offline and send it later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Starts with the path's first segment, which is the topic of a push. */
export function buildQueryKey(name: EndpointName, input: object | string): QueryKey {
  return [ENDPOINTS[name].path.split('/')[1], name, input];
}

function limitPages(data: object): object {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_STORED_PAGES), pageParams: pageParams.slice(0, MAX_STORED_PAGES) };
}

export const PERSIST_OPTIONS: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: cacheStorage, key: 'forschett.cache', throttleTime: 200 }),
  maxAge: CACHE_LIFETIME_MS,
  // Raise this when a stored response changes shape.
  buster: '1',
  dehydrateOptions: {
    serializeData: limitPages,
    // By data and not by status: a read that failed while offline still holds its last answer.
    shouldDehydrateQuery: ({ queryKey, state }) =>
      STORED_READS.includes(queryKey[1] as EndpointName) &&
      state.data !== undefined &&
      Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS,
  },
};

const dueTopics = new Set<Topic | 'all'>();

function refreshDueTopics(): void {
  const topics = new Set<unknown>(dueTopics);
  dueTopics.clear();
  const filters = { predicate: ({ queryKey }: { queryKey: QueryKey }) => topics.has('all') || topics.has(queryKey[0]) };
  // A first fetch that is still running may predate the change, and invalidating alone would keep it.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** Repeats reads shortly, so that a write's response and its pushes cause one round of requests. */
export function scheduleRefresh(...topics: (Topic | 'all')[]): void {
  if (dueTopics.size === 0) setTimeout(refreshDueTopics, REFRESH_DELAY_MS);
  for (const topic of topics) dueTopics.add(topic);
}

/** For data that changes without a push, such as booked counts, on a tab that stays mounted. */
export function refetchStaleReads(): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}
