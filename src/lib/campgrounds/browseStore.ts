import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { defineAppResource, type App } from '../app';
import type { LatLng } from '../geo/geometry';
import type { CameraTarget, MapRegion } from '../services/map';
import { EMPTY_FILTERS, type CampgroundFilters } from './filters';
import type { SortOrder } from './sorting';

const CAMPGROUND_ZOOM = 13;
export const VISIBLE_MAP_PADDING = { top: 170, right: 40, bottom: 260, left: 40 };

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
  /** Whether the camera goes to the next GPS fix: true at launch, until the user looks elsewhere. */
  isAwaitingFix: boolean;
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
        isAwaitingFix: true,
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

/** Centres `position` in the part of the map that the header and the sheet leave visible. */
export function focusMap(
  app: App,
  { lat, lng }: LatLng,
  zoom: number,
  selection: MapSelection | null,
): void {
  getBrowseStore(app).setState({
    camera: { center: { lat, lng }, zoom, padding: VISIBLE_MAP_PADDING },
    isAwaitingFix: false,
    selection,
  });
}

export function showCampgroundOnMap(app: App, campgroundId: string, position: LatLng): void {
  focusMap(app, position, CAMPGROUND_ZOOM, { type: 'campground', campgroundId });
}
