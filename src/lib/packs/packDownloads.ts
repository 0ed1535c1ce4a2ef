import { createStore } from 'zustand/vanilla';

import { hasErrorStatus } from '@/lib/api/errors';
import { type App, defineAppResource } from '@/lib/app';

import { convertToFailure, type DownloadFailure } from './downloadFailure';
import { publishPack } from './packPublication';
import { requestBuiltPack } from './packsApi';
import { getPackStore } from './packStore';
import { transferPack } from './packTransfer';

/** How often a download follows a pack that the server replaces while it is in progress. */
const MAX_PACK_CHANGE_COUNT = 2;

export interface DownloadRequest {
  tripId: string;
  tripName: string;
  allowsCellular: boolean;
}

/** What a download is doing in this run of the app. A partial pack without one is paused. */
export type DownloadActivity =
  | { status: 'preparing' | 'downloading' }
  | { status: 'failed'; failure: DownloadFailure; request: DownloadRequest };

async function downloadPack(
  app: App,
  { tripId, tripName, allowsCellular }: DownloadRequest,
  signal: AbortSignal,
  onTransfer: () => void,
) {
  const { loadState, createDirectoryPath, updateTripPacks } = getPackStore(app);
  const partial = (await loadState()).packsByTripId[tripId]?.partial;
  const directory = partial?.directory ?? createDirectoryPath();
  for (let changeCount = 0; ; changeCount += 1) {
    try {
      const pack = await requestBuiltPack(app.api, tripId, signal);
      const onProgress = async (verifiedBytes: number) => {
        const progress = { directory, verifiedBytes, sizeBytes: pack.sizeBytes };
        await updateTripPacks(tripId, { tripName, partial: progress });
        onTransfer();
      };
      await transferPack(app, pack, { directory, allowsCellular, signal, onProgress });
      return await publishPack(app, pack, directory);
    } catch (error) {
      if (!hasErrorStatus(error, 404) || changeCount === MAX_PACK_CHANGE_COUNT) throw error;
    }
  }
}

export const getPackDownloads = defineAppResource((app) => {
  const { updateTripPacks } = getPackStore(app);
  const store = createStore<Record<string, DownloadActivity | undefined>>(() => ({}));
  const runs = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  async function runDownload(request: DownloadRequest, signal: AbortSignal) {
    const setActivity = (activity?: DownloadActivity) =>
      store.setState({ [request.tripId]: activity });
    setActivity({ status: 'preparing' });
    try {
      await downloadPack(app, request, signal, () => setActivity({ status: 'downloading' }));
      setActivity(undefined);
    } catch (error) {
      const failure = convertToFailure(error);
      setActivity(signal.aborted ? undefined : { status: 'failed', failure, request });
    } finally {
      runs.delete(request.tripId);
    }
  }

  /** Starts or resumes a download, and resolves when it stops for any reason. */
  function startDownload(request: DownloadRequest): Promise<void> {
    const activeRun = runs.get(request.tripId);
    if (activeRun) return activeRun.completion;
    const controller = new AbortController();
    const completion = runDownload(request, controller.signal);
    runs.set(request.tripId, { controller, completion });
    return completion;
  }

  async function pauseDownload(tripId: string): Promise<void> {
    const run = runs.get(tripId);
    run?.controller.abort();
    await run?.completion;
    store.setState({ [tripId]: undefined });
  }

  function resumeInterruptedDownloads() {
    for (const activity of Object.values(store.getState())) {
      if (activity?.status !== 'failed') continue;
      const { failure, request } = activity;
      if (failure.reason === 'connection' || failure.reason === 'cellular') {
        void startDownload(request);
      }
    }
  }

  app.onClose(app.connectivity.onReconnect(resumeInterruptedDownloads));
  app.onClose(app.services.network.onChange(resumeInterruptedDownloads));
  app.onClose(() => Promise.all([...runs.keys()].map(pauseDownload)));

  return {
    store,
    startDownload,
    pauseDownload,
    /** Discards the unfinished download and keeps the ready pack. */
    async cancelDownload(tripId: string) {
      await pauseDownload(tripId);
      await updateTripPacks(tripId, { partial: null });
    },
    async deletePacks(tripId: string) {
      await pauseDownload(tripId);
      await updateTripPacks(tripId, { ready: null, partial: null });
    },
  };
});
