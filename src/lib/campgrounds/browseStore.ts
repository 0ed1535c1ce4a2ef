import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { defineAppResource, type App } from '../app';
import type { LatLng } from '../geo/geometry';
import type { CameraTarget, MapRegion } from '../services/map';
import { EMPTY_FILTERS, type CampgroundFilters } from './filters';
import type { SortOrder } from './sorting';

const CAMPGROUND_ZOOM = 13;

export type MapSelection =
  { type: 'campground'; campgroundId: string } | ({ type: 'destination'; label?: string } & LatLng);

/** What the Map tab shows. The filters, sort order and region survive a restart. */
export interface BrowseState {
  isHydrated: boolean;
  filters: CampgroundFilters;
  sortOrder: SortOrder;
  region: MapRegion | null;
  selection: MapSelection | null;
  /** The camera moves whenever this is replaced. */
  camera: CameraTarget | undefined;
  /** The user's position, updated only after a noticeable move. */
  position: LatLng | null;
}

function createBrowseStore({ keyValueStore }: App) {
  const store = createStore<BrowseState>()(
    persist(
      (): BrowseState => ({
        isHydrated: false,
        filters: EMPTY_FILTERS,
        sortOrder: 'distance',
        region: null,
        selection: null,
        camera: undefined,
        position: null,
      }),
      {
        name: 'campgrounds.browse',
        version: 1,
        storage: createJSONStorage(() => keyValueStore),
        partialize: ({ filters, sortOrder, region }) => ({ filters, sortOrder, region }),
        // The callback also runs after a failed read, which leaves the defaults.
        onRehydrateStorage: () => (): void => void store.setState({ isHydrated: true }),
      },
    ),
  );
  return store;
}

export const getBrowseStore = defineAppResource(createBrowseStore);

export function showCampgroundOnMap(app: App, campgroundId: string, { lat, lng }: LatLng): void {
  getBrowseStore(app).setState({
    selection: { type: 'campground', campgroundId },
    camera: { center: { lat, lng }, zoom: CAMPGROUND_ZOOM },
  });
}
