import type { Page } from '@afterglow/contract/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function transformPages<Item>(
  queryKey: QueryKey,
  transformItems: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data } = query.state;
    if (!isInfiniteData(data)) continue;
    const pages = (data.pages as Page<Item>[]).map((page, pageIndex) => ({
      ...page,
      items: transformItems(page.items, pageIndex),
    }));
    // Patching one item says nothing about the others, so a stale list stays stale.
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** Replaces the matching items in every paged query whose key starts with `queryKey`. */
export function updatePagedItems<Item>(
  queryKey: QueryKey,
  isMatch: (item: Item) => boolean,
  updateItem: (item: Item) => Item,
): void {
  transformPages<Item>(queryKey, items =>
    items.map(item => (isMatch(item) ? updateItem(item) : item)),
  );
}

export function removePagedItems<Item>(queryKey: QueryKey, isMatch: (item: Item) => boolean): void {
  transformPages<Item>(queryKey, items => items.filter(item => !isMatch(item)));
}

/** Inserts `newItem` at the start, or moves it there when the list already has its id. */
export function prependPagedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  newItem: Item,
): void {
  transformPages<Item>(queryKey, (items, pageIndex) => {
    const otherItems = items.filter(item => item.id !== newItem.id);
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}
