import { useInfiniteQuery } from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';
import { MODERATION_QUERY_KEY } from '@/lib/moderation/types';

/** A paged queue. It holds other people's details, so it is never stored on the phone. */
export function useModerationQueue<Item>(
  key: string[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey: [MODERATION_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    // A reopened queue must not show its old items, or claim to be empty, while it loads.
    gcTime: 0,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}

export type ModerationQueue<Item> = ReturnType<typeof useModerationQueue<Item>>;
