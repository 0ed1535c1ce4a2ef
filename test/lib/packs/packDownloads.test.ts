import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import { getPackDownloads } from '@/lib/packs/packDownloads';
import { getSectionPath } from '@/lib/packs/packFiles';
import { getPackStore } from '@/lib/packs/packStore';
import { getTripRouteQueryKey } from '@/lib/trips/api';

import { createApiError } from '../../fakes/api/fakeApi';
import {
  addPackEndpoints,
  buildTiles,
  CHUNK_SIZE_BYTES,
  type PackContent,
} from '../../fakes/api/packs';
import { buildRoute } from '../../fakes/api/routes';
import { createTestApp } from '../../support/testApp';

const REQUEST = { tripId: 'trip-1', tripName: 'Desert loop', allowsCellular: false };
const SECOND_CHUNK_OFFSET = CHUNK_SIZE_BYTES;

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

function createInspectors({ app, services }: TestApp) {
  const downloads = getPackDownloads(app);
  const getPacks = async () => (await getPackStore(app).loadState()).packsByTripId[REQUEST.tripId];
  return {
    downloads,
    getPacks,
    download: () => downloads.startDownload(REQUEST),
    getFailure() {
      const activity = downloads.store.getState()[REQUEST.tripId];
      return activity?.status === 'failed' ? activity.failure : null;
    },
    async readReadyTiles() {
      const ready = (await getPacks())?.ready;
      return ready ? services.files.contents.get(getSectionPath(ready.directory, 'tiles')) : null;
    },
  };
}

async function createScenario(content: Partial<PackContent> = {}) {
  const context = await createTestApp();
  const server = addPackEndpoints(context.fakeApi, content);
  /** Runs `action` once, while the second chunk is on its way. */
  const onSecondChunk = (action: (bytes: Uint8Array) => unknown) => {
    server.interceptRange = (offset, bytes) => {
      if (offset !== SECOND_CHUNK_OFFSET) return;
      server.interceptRange = () => undefined;
      action(bytes);
    };
  };
  const cutConnection = () => (context.fakeApi.isReachable = false);
  return { ...context, ...createInspectors(context), server, onSecondChunk, cutConnection };
}

describe('a complete download', () => {
  test('stores the tiles', async () => {
    const { download, readReadyTiles } = await createScenario();

    await download();

    expect(await readReadyTiles()).toEqual(buildTiles(4));
  });

  test("replaces the trip's stored route with the one that the update was built for", async () => {
    const { app, server, download } = await createScenario();
    await download();
    server.replacePack({ route: buildRoute({ id: 'route-2' }) });

    await download();

    const storedRoute = await app.cache.read(getTripRouteQueryKey(REQUEST.tripId));
    expect(storedRoute).toMatchObject({ sections: [{ id: 'route-2' }] });
  });

  test('makes the campground details readable offline', async () => {
    const detail = { id: 'park-1', name: 'Pine Flat' };
    const { app, download } = await createScenario({ campgrounds: [detail] });

    await download();

    expect(await app.cache.read(getDetailQueryKey(detail.id))).toEqual(detail);
  });

  test('waits for a queued build', async () => {
    const { fakeApi, server, download, readReadyTiles } = await createScenario();
    const pack = { ...server.pack, tripId: REQUEST.tripId };
    fakeApi.handle('post', '/packs', () => ({ ...pack, state: 'queued' as const, manifest: null }));
    fakeApi.handle('get', '/packs/{id}', () => pack);

    await download();

    expect(await readReadyTiles()).toEqual(buildTiles(4));
  });

  test('replaces the previous pack and deletes its files', async () => {
    const { services, server, download, readReadyTiles } = await createScenario();
    await download();
    const fileCount = services.files.contents.size;

    server.replacePack({ tiles: buildTiles(2, 7) });
    await download();

    expect(await readReadyTiles()).toEqual(buildTiles(2, 7));
    expect(services.files.contents.size).toBe(fileCount);
  });

  test('runs once when it is started twice', async () => {
    const { server, download } = await createScenario();

    await Promise.all([download(), download()]);

    expect(server.requestedOffsets).toEqual([...new Set(server.requestedOffsets)]);
  });
});

describe('an interrupted download', () => {
  test('keeps its verified progress and publishes nothing', async () => {
    const { onSecondChunk, cutConnection, download, getPacks, getFailure } = await createScenario();
    onSecondChunk(cutConnection);

    await download();

    expect(getFailure()).toEqual({ reason: 'connection' });
    expect(await getPacks()).toMatchObject({
      ready: null,
      partial: { verifiedBytes: 2 * CHUNK_SIZE_BYTES },
    });
  });

  test('resumes by itself after a reconnect', async () => {
    const { onSecondChunk, cutConnection, download, downloads, setOnline } = await createScenario();
    onSecondChunk(cutConnection);
    await download();

    setOnline(true);

    expect(downloads.store.getState()[REQUEST.tripId]).toEqual({ status: 'preparing' });
  });

  test('resumes after the app was killed, without fetching a chunk twice', async () => {
    const { services, fakeApi, server, account, ...scenario } = await createScenario();
    scenario.onSecondChunk(scenario.cutConnection);
    await scenario.download();
    await scenario.app.close();
    fakeApi.isReachable = true;

    const restarted = createInspectors(
      await createTestApp({ services, fakeApi, user: account.user }),
    );
    await restarted.download();

    expect(await restarted.readReadyTiles()).toEqual(buildTiles(4));
    expect(server.requestedOffsets).toEqual([...new Set(server.requestedOffsets)]);
  });

  test('fetches a stored chunk again if it was damaged on disk', async () => {
    const { services, setOnline, download, readReadyTiles, ...scenario } = await createScenario();
    scenario.onSecondChunk(scenario.cutConnection);
    await download();
    [...services.files.contents.values()][0][5] ^= 0xff;

    setOnline(true);
    await download();

    expect(await readReadyTiles()).toEqual(buildTiles(4));
  });

  test('leaves the previous pack in use', async () => {
    const { server, download, readReadyTiles, ...scenario } = await createScenario();
    await download();
    server.replacePack({ tiles: buildTiles(4, 7) });
    scenario.onSecondChunk(scenario.cutConnection);

    await download();

    expect(await readReadyTiles()).toEqual(buildTiles(4));
  });

  test('is no failure when the user pauses it', async () => {
    const { downloads, onSecondChunk, download, getPacks, getFailure } = await createScenario();
    onSecondChunk(() => downloads.pauseDownload(REQUEST.tripId));

    await download();

    expect(getFailure()).toBeNull();
    expect(await getPacks()).toMatchObject({ ready: null, partial: { verifiedBytes: 1024 } });
  });

  test('leaves no file after a cancel', async () => {
    const { services, downloads, download, getPacks, ...scenario } = await createScenario();
    scenario.onSecondChunk(scenario.cutConnection);
    await download();

    await downloads.cancelDownload(REQUEST.tripId);

    expect(await getPacks()).toBeUndefined();
    expect(services.files.contents.size).toBe(0);
  });

  test('stops when the phone changes to cellular data', async () => {
    const { services, onSecondChunk, download, getFailure } = await createScenario();
    onSecondChunk(() => (services.network.state.isCellular = true));

    await download();

    expect(getFailure()).toEqual({ reason: 'cellular' });
  });
});

describe('a faulty response', () => {
  test('is fetched again when one chunk is corrupt', async () => {
    const { onSecondChunk, download, readReadyTiles } = await createScenario();
    onSecondChunk((bytes) => bytes.fill(0));

    await download();

    expect(await readReadyTiles()).toEqual(buildTiles(4));
  });

  test('fails the download when a chunk is always corrupt', async () => {
    const { server, download, getPacks, getFailure } = await createScenario();
    server.interceptRange = (offset, bytes) => offset === SECOND_CHUNK_OFFSET && bytes.fill(0);

    await download();

    expect(getFailure()).toEqual({ reason: 'corrupt' });
    expect(await getPacks()).toMatchObject({ ready: null, partial: { verifiedBytes: 1024 } });
  });

  test("is not stored when it is a portal's page", async () => {
    const { services, fakeApi, download, getFailure } = await createScenario();
    const headers = { 'content-type': 'text/html' };
    fakeApi.handleRaw('get', '/packs/{id}/file', () => ({ status: 200, data: '<html>', headers }));

    await download();

    expect(getFailure()).toEqual({ reason: 'connection' });
    expect(services.files.contents.size).toBe(0);
  });

  test('follows a pack that changes on the server, and keeps the equal chunks', async () => {
    const { server, onSecondChunk, download, readReadyTiles } = await createScenario();
    const changedTiles = buildTiles(4).fill(9, SECOND_CHUNK_OFFSET);
    onSecondChunk(() => server.replacePack({ tiles: changedTiles }));

    await download();

    expect(await readReadyTiles()).toEqual(changedTiles);
    expect(server.requestedOffsets.filter((offset) => offset === 0)).toHaveLength(1);
  });
});

describe('a refused download', () => {
  test('names both sizes before the first byte when space is short', async () => {
    const { services, server, download, getFailure } = await createScenario();
    services.files.capacityBytes = 2000;

    await download();

    expect(getFailure()).toEqual({
      reason: 'insufficientSpace',
      requiredBytes: server.pack.sizeBytes,
      freeBytes: 2000,
    });
    expect(server.requestedOffsets).toEqual([]);
  });

  test('keeps its progress when the disk fills up', async () => {
    const { services, onSecondChunk, download, getPacks, getFailure } = await createScenario();
    onSecondChunk(() => (services.files.capacityBytes = CHUNK_SIZE_BYTES));

    await download();

    expect(getFailure()).toMatchObject({ reason: 'insufficientSpace', freeBytes: 0 });
    expect(await getPacks()).toMatchObject({ ready: null, partial: { verifiedBytes: 1024 } });
  });

  test('fetches nothing of a newer format', async () => {
    const { server, download, getFailure } = await createScenario({ formatVersion: 2 });

    await download();

    expect(getFailure()).toEqual({ reason: 'newerFormat' });
    expect(server.requestedOffsets).toEqual([]);
  });

  test.each([
    [403, 'pro_required', 'proRequired'],
    [404, 'not_found', 'tripDeleted'],
    [422, 'trip_route_incomplete', 'routeIncomplete'],
    [422, 'pack_too_large', 'tooLarge'],
    [503, 'no_region', 'server'],
  ])('reports %i %s as %s', async (status, code, reason) => {
    const { fakeApi, download, getFailure } = await createScenario();
    fakeApi.handle('post', '/packs', () => Promise.reject(createApiError(status, code)));

    await download();

    expect(getFailure()).toMatchObject({ reason });
  });
});
