import type { QueryKey } from '@tanstack/react-query';

import type { App } from '@/lib/app';

import { updateCachedValue } from './cachedValue';

/** `updateCachedValue` for a list, which counts as empty until it is stored. */
export function updateCachedList<Item>(
  app: App,
  queryKey: QueryKey,
  update: (items: Item[]) => Item[],
): Promise<void> {
  return updateCachedValue<Item[]>(app, queryKey, (storedValue) => {
    const storedItems = storedValue ?? [];
    const items = update(storedItems);
    return items === storedItems ? storedValue : items;
  });
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

/** Returns the record id that ends the URL of an update or a deletion. */
export function getUrlRecordId(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}
