import type { QueryKey } from '@tanstack/react-query';

import type { App } from '../app';

/**
 * Applies a change that the server has accepted to the stored response, then refetches in the
 * background. The change stays visible even if the signal drops before the refetch.
 */
export async function updateCachedValue<Value>(
  { cache, queryClient, queue }: App,
  queryKey: QueryKey,
  update: (storedValue: Value | null) => Value | null,
): Promise<void> {
  const storedValue =
    queryClient.getQueryData<Value>(queryKey) ?? (await cache.read<Value>(queryKey));
  const value = update(storedValue);
  if (value === storedValue) return;
  await queryClient.cancelQueries({ queryKey });
  await cache.write(queryKey, value);
  queryClient.setQueryData(queryKey, value);
  // A backlog of writes shares one refetch.
  void queue
    .waitUntilIdle()
    .then(() => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
}
