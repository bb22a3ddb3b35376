import type { Page, Photo } from '@tiltwatch/contracts';

// Distances are in photos, from the first visible one. The gap between the two keeps a short
// scroll back and forth from evicting and reloading the same page.
export const RELOAD_DISTANCE = 250;
export const EVICTION_DISTANCE = 500;

/** An evicted page has no `items`, and keeps `evictedCount` slots, so that no tile moves. */
export interface PhotoPage extends Page<Photo> {
  evictedCount?: number;
}

/** Null for a photo of an evicted page. */
export type PhotoSlot = Photo | null;

export function listPhotoSlots(pages: PhotoPage[]): PhotoSlot[] {
  return pages.flatMap(({ items, evictedCount }) =>
    evictedCount ? new Array<PhotoSlot>(evictedCount).fill(null) : items,
  );
}

function measureDistances(pages: PhotoPage[], scrollIndex: number) {
  let endIndex = 0;
  return pages.map((page, pageIndex) => {
    const startIndex = endIndex;
    endIndex += page.evictedCount ?? page.items.length;
    return {
      page,
      cursor: pages[pageIndex - 1]?.nextCursor,
      distance: Math.max(startIndex - scrollIndex, scrollIndex - endIndex, 0),
    };
  });
}

/** The first page is never listed: it has no cursor to reload it by, and is the offline copy. */
export function listEvictablePageIndexes(
  pages: PhotoPage[],
  scrollIndex: number,
  selectedIds: ReadonlySet<string>,
): number[] {
  return measureDistances(pages, scrollIndex).flatMap(({ page, cursor, distance }, pageIndex) => {
    const isEvictable =
      cursor &&
      distance > EVICTION_DISTANCE &&
      page.items.length > 0 &&
      !page.items.some(({ id }) => selectedIds.has(id));
    return isEvictable ? [pageIndex] : [];
  });
}

export function evictPages(pages: PhotoPage[], pageIndexes: number[]): PhotoPage[] {
  return pages.map((page, pageIndex) =>
    pageIndexes.includes(pageIndex) && !page.evictedCount
      ? { ...page, items: [], evictedCount: page.items.length }
      : page,
  );
}

/** Returns the `listPhotos` query for the nearest evicted page within `RELOAD_DISTANCE`. */
export function findReloadQuery(pages: PhotoPage[], scrollIndex: number) {
  const [nearest] = measureDistances(pages, scrollIndex)
    .filter(({ page, distance }) => page.evictedCount && distance <= RELOAD_DISTANCE)
    .sort((left, right) => left.distance - right.distance);
  return nearest?.cursor ? { cursor: nearest.cursor, limit: nearest.page.evictedCount } : undefined;
}

/** Puts `photos` into the evicted page that starts at `cursor`. */
export function restorePage(pages: PhotoPage[], cursor: string, photos: Photo[]): PhotoPage[] {
  // If photos were deleted meanwhile, the reply reaches into the next page.
  const loadedIds = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  const items = photos.filter(({ id }) => !loadedIds.has(id));
  return pages.map((page, pageIndex) =>
    page.evictedCount && pages[pageIndex - 1]?.nextCursor === cursor
      ? { items, nextCursor: page.nextCursor }
      : page,
  );
}
