import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@tiltwatch/contracts';

export function listPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function mapPagedItems<Item, Cursor>(
  data: InfiniteData<Page<Item>, Cursor>,
  mapItems: (pageItems: Item[]) => Item[],
): InfiniteData<Page<Item>, Cursor> {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: mapItems(page.items) })) };
}
