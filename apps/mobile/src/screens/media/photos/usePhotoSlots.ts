import { skipToken, useQuery } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { callApi } from '../../../services/api';
import { describeError } from '../../../services/requestError';
import { updatePhotoPages } from './photoList';
import {
  evictPages,
  findReloadQuery,
  listEvictablePageIndexes,
  listPhotoSlots,
  restorePage,
  type PhotoPage,
} from './photoPages';

const NO_PAGES: PhotoPage[] = [];

interface PhotoSlotsOptions {
  pages: PhotoPage[] | undefined;
  /** The index of the first visible slot. */
  scrollIndex: number;
  selectedIds: ReadonlySet<string>;
}

/** Keeps memory flat: evicts the pages far from `scrollIndex`, and reloads them as it returns. */
export function usePhotoSlots({ pages = NO_PAGES, scrollIndex, selectedIds }: PhotoSlotsOptions) {
  const isOffline = useIsOffline();
  const slots = useMemo(() => listPhotoSlots(pages), [pages]);

  useEffect(() => {
    // An evicted page could not be reloaded.
    if (isOffline) return;
    const pageIndexes = listEvictablePageIndexes(pages, scrollIndex, selectedIds);
    if (pageIndexes.length > 0)
      updatePhotoPages((cachedPages) => evictPages(cachedPages, pageIndexes));
  }, [pages, scrollIndex, selectedIds, isOffline]);

  const query = findReloadQuery(pages, scrollIndex);
  const cursor = query?.cursor;
  const { data, error, refetch } = useQuery({
    queryKey: [endpoints.listPhotos.path, { evictedPage: query ?? null }],
    queryFn: query ? ({ signal }) => callApi(endpoints.listPhotos, { query, signal }) : skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    if (cursor && data)
      updatePhotoPages((cachedPages) => restorePage(cachedPages, cursor, data.items));
  }, [cursor, data]);

  return {
    slots,
    reloadErrorMessage: error && !isOffline ? describeError(error) : null,
    retryReload: () => void refetch(),
  };
}
