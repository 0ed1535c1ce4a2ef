import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { defineAppResource, type App } from '../app';
import type { BoundingBox } from '../geo/geometry';
import { fetchCampgroundsInBbox } from './api';
import { createCampgroundIndex, type CampgroundIndex } from './campgroundIndex';
import { migrateSummaryTable, readSummaries, readSyncPosition, writeChanges } from './summaryTable';
import type { Campground } from './types';

/** A page of changes is about 100 kB compressed, and must arrive on one bar of signal. */
const PAGE_TIMEOUT_MS = 60_000;

export interface DirectoryState {
  index: CampgroundIndex;
  /** `partial` lasts until the first sync has finished. */
  status: 'loading' | 'partial' | 'complete';
}

/** The phone's copy of every campground's summary. */
export interface Directory {
  store: StoreApi<DirectoryState>;
  /** Loads the stored summaries if necessary, then applies the server's changes. */
  synchronize(): Promise<void>;
  /** Shows the campgrounds of `bbox` without waiting for the first sync to reach them. */
  previewBbox(bbox: BoundingBox, signal?: AbortSignal): Promise<void>;
}

function createDirectory({ api, database }: App): Directory {
  const store = createStore<DirectoryState>(() => ({
    index: createCampgroundIndex([]),
    status: 'loading',
  }));
  const campgroundsById = new Map<string, Campground>();
  const mutex = new Mutex();

  function addCampgrounds(campgrounds: Campground[]): void {
    campgrounds.forEach((campground) => campgroundsById.set(campground.id, campground));
  }

  function rebuildIndex(): void {
    store.setState({ index: createCampgroundIndex([...campgroundsById.values()]) });
  }

  async function loadSummaries(): Promise<void> {
    await migrateSummaryTable(database);
    addCampgrounds(await readSummaries(database));
    const { isComplete } = await readSyncPosition(database);
    rebuildIndex();
    store.setState({ status: isComplete ? 'complete' : 'partial' });
  }

  async function pullChanges(): Promise<void> {
    let changeCount = 0;
    try {
      for (let hasMore = true; hasMore;) {
        const { updatedSince } = await readSyncPosition(database);
        const query = { updatedSince: updatedSince ?? undefined };
        const changes = await api.get('/campgrounds/changes', {
          query,
          timeoutMs: PAGE_TIMEOUT_MS,
        });
        await writeChanges(database, changes);
        addCampgrounds(changes.results);
        changes.deletedIds.forEach((id) => campgroundsById.delete(id));
        changeCount += changes.results.length + changes.deletedIds.length;
        hasMore = changes.hasMore;
      }
    } finally {
      // Once per sync, because a new index also sends every pin to the map again.
      if (changeCount > 0) rebuildIndex();
    }
    store.setState({ status: 'complete' });
  }

  return {
    store,
    synchronize: () =>
      mutex.runExclusive(async () => {
        if (store.getState().status === 'loading') await loadSummaries();
        await pullChanges();
      }),
    async previewBbox(bbox, signal) {
      const campgrounds = await fetchCampgroundsInBbox(api, bbox, signal);
      if (store.getState().status !== 'partial') return;
      addCampgrounds(campgrounds.filter(({ id }) => !campgroundsById.has(id)));
      if (campgroundsById.size !== store.getState().index.size) rebuildIndex();
    },
  };
}

export const getDirectory = defineAppResource(createDirectory);
