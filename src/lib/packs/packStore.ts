import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { defineAppResource } from '@/lib/app';
import type { BoundingBox } from '@/lib/geo/geometry';

const KEY_PREFIX = 'packs/';

/** A pack whose every chunk is verified. Its files never change. */
export interface ReadyPack {
  directory: string;
  routeId: string;
  bbox: BoundingBox;
  sizeBytes: number;
  sectionLengths: Record<string, number>;
  /** A few dozen points of the route, for its thumbnail. */
  outlinePolyline: string;
  downloadedAt: string;
}

/** An unfinished download. Nothing reads its directory but the download itself. */
export interface PartialPack {
  directory: string;
  verifiedBytes: number;
  sizeBytes: number;
}

export interface TripPacks {
  tripId: string;
  tripName: string;
  ready: ReadyPack | null;
  partial: PartialPack | null;
}

export interface PackStoreState {
  isLoaded: boolean;
  packsByTripId: Record<string, TripPacks | undefined>;
}

export function listTripPacks({ packsByTripId }: PackStoreState): TripPacks[] {
  return Object.values(packsByTripId).filter((packs) => packs !== undefined);
}

export function listReadyPacks(state: PackStoreState): ReadyPack[] {
  return listTripPacks(state).flatMap(({ ready }) => ready ?? []);
}

/** This device's packs. Writing a trip's record is the one step that publishes a pack. */
export const getPackStore = defineAppResource(({ keyValueStore, services, userId }) => {
  const rootDirectory = `users/${userId}/packs`;
  const store = createStore<PackStoreState>(() => ({ isLoaded: false, packsByTripId: {} }));
  const mutex = new Mutex();

  async function loadRecords() {
    const packsByTripId: PackStoreState['packsByTripId'] = {};
    for (const key of await keyValueStore.getAllKeys()) {
      const json = key.startsWith(KEY_PREFIX) ? await keyValueStore.getItem(key) : null;
      if (json !== null) packsByTripId[key.slice(KEY_PREFIX.length)] = JSON.parse(json);
    }
    store.setState({ isLoaded: true, packsByTripId });
  }

  async function deleteUnreferencedDirectories() {
    const directories = listTripPacks(store.getState()).flatMap(({ ready, partial }) => [
      ready?.directory,
      partial?.directory,
    ]);
    for (const name of await services.files.listDirectory(rootDirectory)) {
      const directory = `${rootDirectory}/${name}`;
      if (!directories.includes(directory)) await services.files.deleteDirectory(directory);
    }
  }

  async function writeRecord(tripId: string, changes: Partial<TripPacks>) {
    const { packsByTripId } = store.getState();
    const defaults = { tripId, tripName: '', ready: null, partial: null };
    const packs: TripPacks = { ...defaults, ...packsByTripId[tripId], ...changes };
    const isEmpty = packs.ready === null && packs.partial === null;
    await (isEmpty
      ? keyValueStore.removeItem(KEY_PREFIX + tripId)
      : keyValueStore.setItem(KEY_PREFIX + tripId, JSON.stringify(packs)));
    store.setState({ packsByTripId: { ...packsByTripId, [tripId]: isEmpty ? undefined : packs } });
    if (packs.partial === null) await deleteUnreferencedDirectories();
  }

  void mutex.runExclusive(loadRecords);
  return {
    store,
    loadState: () => mutex.runExclusive(store.getState),
    createDirectoryPath: () => `${rootDirectory}/${services.createUuid()}`,
    updateTripPacks: (tripId: string, changes: Partial<TripPacks>) =>
      mutex.runExclusive(() => writeRecord(tripId, changes)),
  };
});
