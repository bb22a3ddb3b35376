import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@tiltwatch/contracts';
import { useMemo } from 'react';
import { listPagedItems } from '../services/pagedData';
import { useIsOffline } from './useIsOffline';

/** Returns the items of every loaded page, and the `onEndReached` handler of their list. */
export function usePagedItems<Item>(query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>) {
  const { data, hasNextPage, fetchNextPage } = query;
  const isOffline = useIsOffline();
  const items = useMemo(() => listPagedItems(data), [data]);

  function loadNextPage() {
    // A list reports its end only once, so this may interrupt a refetch but must not be dropped.
    if (hasNextPage && !query.isFetchingNextPage && !isOffline) void fetchNextPage();
  }

  return { items, loadNextPage };
}
