import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import type * as z from 'zod';
import { runInBackground } from './appLog';
import { subscribeToFeed } from './eventFeed';
import { getPagedQueryOptions, getQueryOptions, queryClient } from './queryCache';
import { createAccountGuard, type Session } from './session';
import { getAccountKey, readStoredValue, writeStoredValue } from './storage';

const EVENT_SAVE_DELAY_MS = 5000;

interface CachedList {
  name: string;
  queryKey: QueryKey;
  schema: z.ZodType;
  /** Of a paged list, only the first unfiltered page is stored. */
  isPaged: boolean;
}

const { listDevices, listAlarms, listPhotos } = endpoints;
const CACHED_LISTS: CachedList[] = [
  {
    name: 'devices',
    queryKey: getQueryOptions(listDevices, {}).queryKey,
    schema: listDevices.response,
    isPaged: false,
  },
  {
    name: 'alarms',
    queryKey: getPagedQueryOptions(listAlarms, {}).queryKey,
    schema: listAlarms.response,
    isPaged: true,
  },
  {
    name: 'photos',
    queryKey: getPagedQueryOptions(listPhotos, {}).queryKey,
    schema: listPhotos.response,
    isPaged: true,
  },
];

// These lists must stay in memory while no screen shows them.
for (const { queryKey } of CACHED_LISTS)
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });

function saveList(session: Session, { name, queryKey, isPaged }: CachedList): void {
  const page = isPaged
    ? queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages[0]
    : queryClient.getQueryData(queryKey);
  runInBackground(`Caching ${name}`, writeStoredValue(getAccountKey(session, name), page));
}

export function saveOfflineCache(session: Session): void {
  for (const list of CACHED_LISTS) saveList(session, list);
}

/** A restored list has a `dataUpdatedAt` of 0 until the server confirms it. */
export async function restoreOfflineCache(session: Session): Promise<void> {
  const checkAccount = createAccountGuard();
  await Promise.all(
    CACHED_LISTS.map(async ({ name, queryKey, schema, isPaged }) => {
      const page = await readStoredValue(getAccountKey(session, name), schema);
      checkAccount();
      if (!page) return;
      queryClient.setQueryData(queryKey, isPaged ? { pages: [page], pageParams: [null] } : page, {
        updatedAt: 0,
      });
    }),
  );
}

/** Alarms and photos must be there offline even if their tabs were never opened. */
export function prefetchOfflineLists(): void {
  void queryClient.prefetchInfiniteQuery(getPagedQueryOptions(listAlarms, {}));
  void queryClient.prefetchInfiniteQuery(getPagedQueryOptions(listPhotos, {}));
}

export function startOfflineCache(session: Session): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const listsByHash = new Map(CACHED_LISTS.map((list) => [hashKey(list.queryKey), list]));

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const list = listsByHash.get(event.query.queryHash);
    if (!list || event.type !== 'updated' || event.action.type !== 'success') return;
    if (!event.action.manual) return saveList(session, list);
    // Feed events can arrive many times a second, so their changes are written together.
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      saveOfflineCache(session);
    }, EVENT_SAVE_DELAY_MS);
  });

  const unsubscribeFromFeed = subscribeToFeed('feed.ready', prefetchOfflineLists);

  return () => {
    unsubscribe();
    unsubscribeFromFeed();
    clearTimeout(saveTimer);
  };
}
