import { expect, test } from 'vitest';
import {
  EVICTION_DISTANCE,
  evictPages,
  findReloadQuery,
  listEvictablePageIndexes,
  listPhotoSlots,
  RELOAD_DISTANCE,
  restorePage,
} from '../photoPages';

const NO_SELECTION = new Set<string>();

function createPhoto(id: string) {
  const urls = { url: `/photos/${id}/image`, thumbnailUrl: `/photos/${id}/thumbnail` };
  return { id, deviceId: 'gate', source: 'snapshot' as const, alarmId: null, takenAt: '', ...urls };
}

const createPhotos = (ids: string) => [...ids].map(createPhoto);

const PAGES = [
  { items: createPhotos('ab'), nextCursor: 'after-b' },
  { items: createPhotos('cd'), nextCursor: 'after-d' },
  { items: createPhotos('ef'), nextCursor: null },
];
const SECOND_PAGE_END_INDEX = 4;
const DISTANT_INDEX = 2 * EVICTION_DISTANCE;

test('only pages beyond the eviction distance are evictable', () => {
  const scrollIndex = SECOND_PAGE_END_INDEX + EVICTION_DISTANCE + 1;

  expect(listEvictablePageIndexes(PAGES, scrollIndex, NO_SELECTION)).toEqual([1]);
});

test('the first page is never evictable', () => {
  expect(listEvictablePageIndexes(PAGES, DISTANT_INDEX, NO_SELECTION)).toEqual([1, 2]);
});

test('a page with a selected photo is not evictable', () => {
  expect(listEvictablePageIndexes(PAGES, DISTANT_INDEX, new Set(['d']))).toEqual([2]);
});

test('an evicted page keeps its slots, also when it is evicted twice', () => {
  const slots = listPhotoSlots(evictPages(evictPages(PAGES, [1]), [1]));

  expect(slots).toEqual([...createPhotos('ab'), null, null, ...createPhotos('ef')]);
});

test('the nearest evicted page is reloaded first', () => {
  const query = findReloadQuery(evictPages(PAGES, [1, 2]), SECOND_PAGE_END_INDEX + 1);

  expect(query).toEqual({ cursor: 'after-d', limit: 2 });
});

test('an evicted page beyond the reload distance is not reloaded', () => {
  const scrollIndex = SECOND_PAGE_END_INDEX + RELOAD_DISTANCE + 1;

  expect(findReloadQuery(evictPages(PAGES, [1]), scrollIndex)).toBeUndefined();
});

test('restoring a page undoes its eviction', () => {
  expect(restorePage(evictPages(PAGES, [1]), 'after-b', createPhotos('cd'))).toEqual(PAGES);
});

test('a reply that reaches into the next page duplicates no photo', () => {
  const pages = restorePage(evictPages(PAGES, [1]), 'after-b', createPhotos('de'));

  expect(listPhotoSlots(pages)).toEqual(createPhotos('abdef'));
});
