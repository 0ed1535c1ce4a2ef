import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import type { Page } from '@/lib/api/types';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import type { CampgroundDetail } from '@/lib/campgrounds/types';
import { overlayReviews, overlayTips } from '@/lib/reviews/overlays';

export interface Paging {
  hasMore: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  loadMore(): void;
}

interface PagedItemsOptions<Item> {
  queryKey: QueryKey;
  /** The newest items, which come with the campground's detail. */
  newestItems: Item[] | undefined;
  hasOlderItems: boolean | undefined;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
}

/** Extends the newest reviews or tips with older pages, on request. */
function usePagedItems<Item extends { id: string }>(options: PagedItemsOptions<Item>) {
  const { queryKey, newestItems, hasOlderItems = false, fetchPage } = options;
  const [isRequested, setIsRequested] = useState(false);
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    enabled: isRequested,
    gcTime: 0,
  });

  const items = useMemo(() => {
    const newestIds = new Set(newestItems?.map(({ id }) => id));
    const pagedItems = data?.pages.flatMap(({ results }) => results) ?? [];
    return [...(newestItems ?? []), ...pagedItems.filter(({ id }) => !newestIds.has(id))];
  }, [newestItems, data]);

  const paging: Paging = {
    hasMore: data ? hasNextPage : hasOlderItems,
    isLoading: isFetching,
    hasFailed: isError,
    loadMore() {
      if (!isRequested) setIsRequested(true);
      else void (data ? fetchNextPage() : refetch());
    },
  };
  return { items, paging };
}

/** A campground's reviews and tips, newest first, with those that are still queued. */
export function useContributionLists(id: string, detail: CampgroundDetail | undefined) {
  const { api } = useApp();
  const user = useUser();
  const writes = useQueuedWrites();
  const reviews = usePagedItems({
    queryKey: [...getDetailQueryKey(id), 'reviews'],
    newestItems: detail?.reviews,
    hasOlderItems: detail?.hasMoreReviews,
    fetchPage: (cursor, signal) =>
      api.get('/campgrounds/{id}/reviews', { path: { id }, query: { cursor }, signal }),
  });
  const tips = usePagedItems({
    queryKey: [...getDetailQueryKey(id), 'tips'],
    newestItems: detail?.tips,
    hasOlderItems: detail?.hasMoreTips,
    fetchPage: (cursor, signal) =>
      api.get('/campgrounds/{id}/tips', { path: { id }, query: { cursor }, signal }),
  });
  return {
    reviews: { ...reviews, items: overlayReviews(reviews.items, writes, id, user) },
    tips: { ...tips, items: overlayTips(tips.items, writes, id, user) },
  };
}
