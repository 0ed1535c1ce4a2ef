import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/app/runtimeContext';
import { SuggestParkPrompt } from '@/components/reviews/SuggestParkPrompt';
import { Banner, ListGap, Sheet, SheetList } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { UnreachableError } from '@/lib/api/errors';
import { VISIBLE_MAP_PADDING } from '@/lib/campgrounds/browseStore';
import { LIST_PAGE_SIZE, queryCampgrounds } from '@/lib/campgrounds/campgroundIndex';
import { getDirectory } from '@/lib/campgrounds/directory';
import { countActiveFilters, EMPTY_FILTERS } from '@/lib/campgrounds/filters';
import type { Campground } from '@/lib/campgrounds/types';
import { getBoundingBox, type BoundingBox } from '@/lib/geo/geometry';

import { CampgroundCard, CampgroundCardSkeletons } from '../CampgroundCard';
import { useBrowseState, useSetBrowseState } from '../useBrowseState';
import { useDirectory } from '../useDirectory';
import { SheetHeader } from './SheetHeader';

const NEAREST_PARK_COUNT = 5;
const NEAREST_PARKS_MAX_ZOOM = 12;

/** Until the first sync has finished, the visible area is fetched on its own. */
function useBboxPreview(bbox: BoundingBox | undefined, isEnabled: boolean) {
  const directory = getDirectory(useApp());
  useQuery({
    queryKey: ['campgroundDirectory', 'preview', bbox],
    queryFn: ({ signal }) => directory.previewBbox(bbox!, signal).then(() => null),
    enabled: isEnabled && bbox !== undefined,
  });
}

/** Each state is a banner, because that fits in the collapsed sheet. */
function EmptyList() {
  const { t } = useTranslation('campgrounds');
  const { index, status, syncError, synchronize } = useDirectory();
  const region = useBrowseState((state) => state.region);
  const hasFilters = useBrowseState(({ filters }) => countActiveFilters(filters) > 0);
  const setBrowseState = useSetBrowseState();

  if (status !== 'complete' && syncError) {
    const action = { label: t('retry'), onPress: () => void synchronize() };
    return syncError instanceof UnreachableError ? (
      <Banner
        icon="cloud-offline-outline"
        title={t('list.offlineTitle')}
        message={t('list.offlineMessage')}
        action={action}
      />
    ) : (
      <Banner tone="error" title={t('list.failedTitle')} action={action} />
    );
  }
  if (status !== 'complete' || region === null) return <CampgroundCardSkeletons />;
  if (hasFilters) {
    const clearFilters = () => setBrowseState({ filters: EMPTY_FILTERS });
    return (
      <Banner
        icon="options-outline"
        title={t('list.noMatches')}
        action={{ label: t('list.clearFilters'), onPress: clearFilters }}
      />
    );
  }

  const showNearestParks = () => {
    const bounds = getBoundingBox(index.findNearest(region.center, NEAREST_PARK_COUNT));
    setBrowseState({
      camera: { bounds, maxZoom: NEAREST_PARKS_MAX_ZOOM, padding: VISIBLE_MAP_PADDING },
      isAwaitingFix: false,
    });
  };
  return (
    <Banner
      icon="map-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={
        index.size > 0 ? { label: t('list.showNearest'), onPress: showNearestParks } : undefined
      }
    />
  );
}

/** The parks of the visible map area, filtered and sorted as far as the user has scrolled. */
function useVisibleCampgrounds() {
  const { index, status } = useDirectory();
  const rv = useActiveRv();
  // Not deferred: FlashList mutates its layout while rendering, so a concurrent render corrupts it.
  const search = useBrowseState(
    useShallow(({ region, filters, sortOrder }) => ({ region, filters, sortOrder })),
  );
  const position = useBrowseState((state) => state.position);
  const [paging, setPaging] = useState({ search, limit: LIST_PAGE_SIZE });
  const limit = paging.search === search ? paging.limit : LIST_PAGE_SIZE;

  useBboxPreview(search.region?.bbox, status === 'partial');
  const { campgrounds, matchCount } = useMemo(() => {
    const { region, filters, sortOrder } = search;
    if (region === null) return { campgrounds: [], matchCount: 0 };
    const origin = position ?? region.center;
    return queryCampgrounds(index, { bbox: region.bbox, filters, rv, sortOrder, origin, limit });
  }, [index, search, rv, position, limit]);

  function showMore() {
    if (limit < matchCount) setPaging({ search, limit: limit + LIST_PAGE_SIZE });
  }
  return { search, position, campgrounds, matchCount, showMore };
}

export function CampgroundSheet({ snapPoints }: { snapPoints: number[] }) {
  const { t } = useTranslation('campgrounds');
  const { status, syncError } = useDirectory();
  const { search, position, campgrounds, matchCount, showMore } = useVisibleCampgrounds();
  const listRef = useRef<FlashListRef<Campground>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const isCounted = matchCount > 0 || (status === 'complete' && search.region !== null);
  const isAtEnd = status === 'complete' && campgrounds.length === matchCount;
  const header = (
    <SheetHeader
      title={isCounted ? t('list.count', { count: matchCount }) : t('list.label')}
      subtitle={t(status === 'partial' && !syncError ? 'list.downloading' : 'list.inArea')}
    />
  );
  return (
    <Sheet label={t('list.label')} header={header} snapPoints={snapPoints}>
      <SheetList
        ref={listRef}
        data={campgrounds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CampgroundCard campground={item} origin={position} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={EmptyList}
        ListFooterComponent={isAtEnd ? SuggestParkPrompt : null}
        onEndReached={showMore}
        onEndReachedThreshold={2}
      />
    </Sheet>
  );
}
