import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches after a live event. Invalidation alone would reuse a query's first request, which the
 * server may have answered before the change.
 */
export async function refreshQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
