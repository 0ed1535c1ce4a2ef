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
  const mutex = new Mutex();

  function applyChanges(changed: Campground[], deletedIds: string[] = []): void {
    if (changed.length + deletedIds.length === 0) return;
    store.setState(({ index }) => ({ index: index.applyChanges(changed, deletedIds) }));
  }

  async function loadSummaries(): Promise<void> {
    await migrateSummaryTable(database);
    const index = createCampgroundIndex(await readSummaries(database));
    const { isComplete } = await readSyncPosition(database);
    store.setState({ index, status: isComplete ? 'complete' : 'partial' });
  }

  async function pullChanges(): Promise<void> {
    const changedById = new Map<string, Campground>();
    const deletedIds = new Set<string>();
    try {
      for (let hasMore = true; hasMore;) {
        const { updatedSince } = await readSyncPosition(database);
        const query = { updatedSince: updatedSince ?? undefined };
        const changes = await api.get('/campgrounds/changes', {
          query,
          timeoutMs: PAGE_TIMEOUT_MS,
        });
        await writeChanges(database, changes);
        // A park can change again between two pages; its later state wins.
        for (const campground of changes.results) {
          changedById.set(campground.id, campground);
          deletedIds.delete(campground.id);
        }
        for (const id of changes.deletedIds) {
          changedById.delete(id);
          deletedIds.add(id);
        }
        hasMore = changes.hasMore;
      }
    } finally {
      // Once per sync, because each page of a first sync would rebuild the spatial tree.
      applyChanges([...changedById.values()], [...deletedIds]);
    }
    if (store.getState().status !== 'complete') store.setState({ status: 'complete' });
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
      const { index, status } = store.getState();
      if (status === 'partial') applyChanges(campgrounds.filter(({ id }) => !index.getById(id)));
    },
  };
}

export const getDirectory = defineAppResource(createDirectory);
