import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { defineAppResource } from '@/lib/app';
import type { LatLng } from '@/lib/geo/geometry';

import { formatPlaceLabel, type Place } from './placesApi';

const MAX_RECENT_COUNT = 8;

const ZOOM_BY_PLACE_KIND: Record<Place['kind'], number> = {
  city: 10,
  town: 11,
  village: 12,
  hamlet: 12,
  neighborhood: 13,
  postalCode: 11,
  fuel: 15,
  dumpStation: 15,
  restArea: 14,
  landmark: 12,
};
export const COORDINATES_ZOOM = 14;

export type SearchSelection = LatLng & { label: string } & (
    { type: 'place'; zoom: number } | { type: 'campground'; campgroundId: string }
  );

export function convertPlaceToSelection(place: Place): SearchSelection {
  const { lat, lng, kind } = place;
  const zoom = ZOOM_BY_PLACE_KIND[kind];
  return { type: 'place', label: formatPlaceLabel(place), lat, lng, zoom };
}

interface SearchState {
  /** The result that the Map tab shows. */
  selection: SearchSelection | null;
  recents: SearchSelection[];
}

function isSameSelection(a: SearchSelection, b: SearchSelection): boolean {
  return a.label === b.label && a.lat === b.lat && a.lng === b.lng;
}

export const getSearchStore = defineAppResource(({ keyValueStore }) => {
  const store = createStore<SearchState>()(
    persist((): SearchState => ({ selection: null, recents: [] }), {
      name: 'search',
      storage: createJSONStorage(() => keyValueStore),
      partialize: ({ recents }) => ({ recents }),
    }),
  );
  return {
    store,
    setSelection: (selection: SearchSelection) => void store.setState({ selection }),
    clearSelection: () => void store.setState({ selection: null }),
    clearRecents: () => void store.setState({ recents: [] }),
    addRecent(selection: SearchSelection) {
      const others = store.getState().recents.filter((each) => !isSameSelection(each, selection));
      void store.setState({ recents: [selection, ...others].slice(0, MAX_RECENT_COUNT) });
    },
  };
});
