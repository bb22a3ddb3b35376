import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
  type DataTag,
  type QueryKey,
} from '@tanstack/react-query';
import type { Endpoint, Page, QueryInput, ResponseBody } from '@tiltwatch/contracts';
import type * as z from 'zod';
import { callApi } from './api';
import type { RequestInput } from './httpTransport';

export const queryClient = new QueryClient({
  defaultOptions: {
    // callApi decides what offline means. The library's own mode would queue writes.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

type PagedEndpoint = Endpoint & { query: z.ZodObject; response: z.ZodType<Page<unknown>> };

/** A query key is `[path, {params, query}]`, so `[endpoint.path]` matches all queries of an endpoint. */
export function getQueryOptions<E extends Endpoint>(endpoint: E, input: RequestInput<E>) {
  return queryOptions<ResponseBody<E>>({
    queryKey: [endpoint.path, { params: input.params, query: input.query }],
    queryFn: ({ signal }) => callApi(endpoint, { ...input, signal }),
  });
}

export function getPagedQueryOptions<E extends PagedEndpoint>(endpoint: E, query: QueryInput<E>) {
  return infiniteQueryOptions({
    queryKey: [endpoint.path, { query }] as QueryKey,
    queryFn: ({ pageParam, signal }) =>
      callApi(endpoint, {
        query: { ...query, cursor: pageParam ?? undefined },
        signal,
      } as RequestInput<E>),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  });
}

/** Applies a feed event to a cached reply. `update` must be idempotent, because it may run twice. */
export function updateQueryData<Data>(
  queryKey: DataTag<QueryKey, Data, Error>,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (!query) return;

  const applyUpdate = () => {
    const { data, dataUpdatedAt } = query.state;
    // dataUpdatedAt stays the time of the server's last whole reply.
    if (data !== undefined) query.setData(update(data), { updatedAt: dataUpdatedAt, manual: true });
  };
  applyUpdate();
  // An in-flight reply may be older than the event.
  if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined);
}

/** Refetches what is on screen, and marks the rest as stale. */
export async function refetchAfterGap(): Promise<void> {
  // A request that started before the gap ended is left to finish, and then repeated.
  const runningQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await queryClient.invalidateQueries({}, { cancelRefetch: false });
  await queryClient.invalidateQueries({ predicate: (query) => runningQueries.includes(query) });
}
