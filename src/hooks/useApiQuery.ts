import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callApi, type ApiResult } from '@/api/client';
import { buildQueryKey, queryClient } from '@/api/queryCache';
import type { EndpointName, Output, RawInput } from '@contract/endpoints';

/** Without data and without an error, the read is loading or waiting for a connection. */
export type Read<Data> = { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };

/** `data` holds the pages loaded so far. */
export type PagedRead<Page> = Read<Page[]> & { hasNextPage: boolean; loadNextPage: () => void };

type ReadOptions = {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  refetchOnWindowFocus?: 'always';
  refetchOnReconnect?: 'always';
  /** Shows the last result while another input loads. For searches only, never across people. */
  keepsPreviousData?: boolean;
};

type PagedName = {
  [Name in EndpointName]: Output<Name> extends { nextCursor: string | null } ? Name : never;
}[EndpointName];

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: RawInput<Name>,
  { keepsPreviousData, ...options }: ReadOptions = {},
): Read<ApiResult<Name>> {
  const { data, error, refetch } = useQuery({
    queryKey: buildQueryKey(name, input),
    queryFn: () => callApi(name, input),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  });
  return { data, error, refetch };
}

export function useApiPages<Name extends PagedName>(
  name: Name,
  input: RawInput<Name>,
  { keepsPreviousData, ...options }: ReadOptions = {},
): PagedRead<ApiResult<Name>> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: buildQueryKey(name, input),
    queryFn: ({ pageParam }) => callApi(name, { ...input, cursor: pageParam ?? undefined }),
    // Null, because the stored cache is JSON.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: data?.pages, error, refetch, hasNextPage, loadNextPage };
}

/** Loads a read into the cache once. With no screen showing it, pushes do not repeat it. */
export function prefetchRead<Name extends EndpointName>(name: Name, input: RawInput<Name>): void {
  void queryClient.prefetchQuery({ queryKey: buildQueryKey(name, input), queryFn: () => callApi(name, input) });
}

/** Puts a write's result into a loaded read at once, and drops any older answer that is still on its way. */
export function cacheRead<Name extends EndpointName>(
  name: Name,
  input: RawInput<Name>,
  updateData: (data: Output<Name>) => Output<Name>,
): void {
  const queryKey = buildQueryKey(name, input);
  void queryClient.cancelQueries({ queryKey, exact: true });
  const data = queryClient.getQueryData(queryKey) as Output<Name> | undefined;
  if (data) queryClient.setQueryData<unknown>(queryKey, updateData(data));
}
