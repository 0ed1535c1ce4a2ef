import type { QueryKey } from '@tanstack/react-query';

import type { App } from '@/lib/app';

/**
 * Applies a change that the server has accepted to the stored list, then refetches in the
 * background. The change stays visible even if the signal drops before the refetch.
 */
export async function updateCachedList<Item>(
  app: App,
  queryKey: QueryKey,
  update: (items: Item[]) => Item[],
): Promise<void> {
  const { cache, queryClient, queue } = app;
  const storedItems =
    queryClient.getQueryData<Item[]>(queryKey) ?? (await cache.read<Item[]>(queryKey)) ?? [];
  const items = update(storedItems);
  if (items === storedItems) return;
  await queryClient.cancelQueries({ queryKey });
  await cache.write(queryKey, items);
  queryClient.setQueryData(queryKey, items);
  // A backlog of writes shares one refetch.
  void queue
    .waitUntilIdle()
    .then(() => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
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
