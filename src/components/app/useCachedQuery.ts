import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useApp } from './runtimeContext';

interface CachedQueryOptions<Value> {
  queryKey: QueryKey;
  queryFn(signal: AbortSignal): Promise<Value>;
  enabled?: boolean;
  staleTime?: number;
}

/** Shows the stored response at once, then the server's. Without signal the stored one stays. */
export function useCachedQuery<Value>({
  queryKey,
  queryFn,
  ...options
}: CachedQueryOptions<Value>): UseQueryResult<Value> {
  const { cache } = useApp();
  const storedQuery = useQuery({
    queryKey: ['storedResponse', queryKey],
    queryFn: () => cache.read<Value>(queryKey),
    enabled: options.enabled,
    staleTime: 'static',
    gcTime: 0,
  });
  return useQuery<Value>({
    ...options,
    queryKey,
    queryFn: ({ signal }) => cache.fetch(queryKey, () => queryFn(signal)),
    placeholderData: (storedQuery.data ?? undefined) as never,
  });
}
