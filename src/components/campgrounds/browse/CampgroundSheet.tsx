import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { SuggestParkPrompt } from '@/components/reviews/SuggestParkPrompt';
import { Banner, ListGap, Sheet, SheetList } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { VISIBLE_MAP_PADDING } from '@/lib/campgrounds/browseStore';
import { queryCampgrounds } from '@/lib/campgrounds/campgroundIndex';
import { getDirectory } from '@/lib/campgrounds/directory';
import { countActiveFilters, EMPTY_FILTERS } from '@/lib/campgrounds/filters';
import type { Campground } from '@/lib/campgrounds/types';
import { getBoundingBox, type BoundingBox } from '@/lib/geo/geometry';

import { CampgroundCard, CampgroundCardSkeletons } from '../CampgroundCard';
import { LoadFailure } from '../LoadFailure';
import { useBrowseState, useSetBrowseState } from '../useBrowseState';
import { useDirectory } from '../useCampgroundIndex';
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

/** An empty result is a banner, because that fits in the collapsed sheet. */
function EmptyList() {
  const { t } = useTranslation('campgrounds');
  const { index, status, syncError, synchronize } = useDirectory();
  const region = useBrowseState((state) => state.region);
  const hasFilters = useBrowseState(({ filters }) => countActiveFilters(filters) > 0);
  const setBrowseState = useSetBrowseState();

  if (status !== 'complete' && syncError) {
    const offlineText = { title: t('list.offlineTitle'), message: t('list.offlineMessage') };
    return <LoadFailure error={syncError} onRetry={synchronize} offlineText={offlineText} />;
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

/** The parks of the visible map area, filtered and sorted. */
export function CampgroundSheet({ snapPoints }: { snapPoints: number[] }) {
  const { t } = useTranslation('campgrounds');
  const { index, status, syncError } = useDirectory();
  const rv = useActiveRv();
  // Not deferred: FlashList mutates its layout while rendering, so a concurrent render corrupts it.
  const region = useBrowseState((state) => state.region);
  const filters = useBrowseState((state) => state.filters);
  const sortOrder = useBrowseState((state) => state.sortOrder);
  const position = useBrowseState((state) => state.position);
  const listRef = useRef<FlashListRef<Campground>>(null);

  useBboxPreview(region?.bbox, status === 'partial');
  const campgrounds = useMemo(
    () =>
      region
        ? queryCampgrounds(index, {
            bbox: region.bbox,
            filters,
            rv,
            sortOrder,
            origin: position ?? region.center,
          })
        : [],
    [index, region, filters, rv, sortOrder, position],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [region, filters, sortOrder]);

  const isCounted = campgrounds.length > 0 || (status === 'complete' && region !== null);
  const header = (
    <SheetHeader
      title={isCounted ? t('list.count', { count: campgrounds.length }) : t('list.label')}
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
        ListFooterComponent={status === 'complete' ? SuggestParkPrompt : null}
      />
    </Sheet>
  );
}
