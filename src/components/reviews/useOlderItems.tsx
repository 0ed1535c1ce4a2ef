import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldError } from '@/components/ui';
import type { Page } from '@/lib/api/types';

interface OlderItemsOptions<Item> {
  queryKey: QueryKey;
  /** The newest items, which come with the campground's detail. */
  newestItems: Item[];
  hasOlderItems: boolean;
  buttonLabel: string;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
}

/** Extends the newest reviews or tips with older pages, on request. */
export function useOlderItems<Item extends { id: string }>({
  queryKey,
  newestItems,
  hasOlderItems,
  buttonLabel,
  fetchPage,
}: OlderItemsOptions<Item>) {
  const { t } = useTranslation('reviews');
  const [isRequested, setIsRequested] = useState(false);
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    enabled: isRequested,
    gcTime: 0,
  });

  function loadMore() {
    if (!isRequested) setIsRequested(true);
    else void (data ? fetchNextPage() : refetch());
  }

  const newestIds = new Set(newestItems.map(({ id }) => id));
  const olderItems =
    data?.pages.flatMap(({ results }) => results).filter(({ id }) => !newestIds.has(id)) ?? [];
  const loadMoreButton = (data ? hasNextPage : hasOlderItems) && (
    <>
      <FieldError message={isError ? t('list.moreFailed') : undefined} />
      <Button label={buttonLabel} variant="secondary" isLoading={isFetching} onPress={loadMore} />
    </>
  );
  return { items: [...newestItems, ...olderItems], loadMoreButton };
}
