import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { describeParkType, joinDetails } from '@/lib/campgrounds/describeCampground';
import type { Campground } from '@/lib/campgrounds/types';
import { sortCampgrounds } from '@/lib/campgrounds/sorting';
import type { LatLng } from '@/lib/geo/geometry';
import { i18n } from '@/lib/i18n';
import { formatCoordinates, parseCoordinates } from '@/lib/map/coordinates';
import { formatPlaceLabel, searchPlaces, type Place } from '@/lib/search/placesApi';
import { createCampgroundCandidate } from '@/lib/trips/tripContent';
import type { StopCandidate } from '@/lib/trips/types';

import { api } from '../app/browser';

const DEBOUNCE_DELAY_MS = 150;
const MIN_QUERY_LENGTH = 2;
const MAX_PLACE_COUNT = 5;
const MAX_PARK_COUNT = 4;
/** The server does not sort by distance, so more parks are fetched than shown. */
const PARK_PAGE_SIZE = 100;

export interface StopResult {
  candidate: StopCandidate;
  description: string;
}

function createPlaceResult(place: Place): StopResult {
  const label = formatPlaceLabel(place);
  const area = !label.includes(place.area) && place.area;
  return {
    candidate: { label, lat: place.lat, lng: place.lng },
    description: joinDetails([i18n.t(`search:kind.${place.kind}`), area]),
  };
}

function createParkResult(campground: Campground): StopResult {
  return {
    candidate: createCampgroundCandidate(campground),
    description: joinDetails([describeParkType(campground), campground.locality]),
  };
}

async function searchStops(
  query: string,
  near: LatLng | null,
  signal: AbortSignal,
): Promise<StopResult[]> {
  const position = parseCoordinates(query);
  if (position) {
    const candidate = { ...position, label: formatCoordinates(position) };
    return [{ candidate, description: i18n.t('search:coordinates') }];
  }
  const [places, { results: parks }] = await Promise.all([
    searchPlaces(api, query, near, signal),
    api.get('/campgrounds', { query: { q: query, limit: PARK_PAGE_SIZE }, signal }),
  ]);
  const sortedParks = near ? sortCampgrounds(parks, 'distance', near) : parks;
  return [
    ...places.slice(0, MAX_PLACE_COUNT).map(createPlaceResult),
    ...sortedParks.slice(0, MAX_PARK_COUNT).map(createParkResult),
  ];
}

/** Places, then parks. Results are only ever those of `query`, so Enter cannot pick a stale one. */
export function useStopResults(query: string, near: LatLng | null) {
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const { data, status } = useQuery({
    queryKey: ['stopResults', query, near?.lat, near?.lng],
    queryFn: ({ signal }) => searchStops(query, near, signal),
    enabled: isSearchable && query === debouncedQuery,
    retry: false,
  });
  return { results: data ?? [], status, isSearchable };
}
