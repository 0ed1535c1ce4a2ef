import { createHash, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { BuiltPack } from '@/lib/packs/packsApi';
import type { Route } from '@/lib/routes/types';
import type { Place } from '@/lib/search/placesApi';

import { createApiError, type FakeApi } from './fakeApi';
import { buildRoute } from './routes';
import { buildTrip, buildTripRoute } from './trips';

export const CHUNK_SIZE_BYTES = 1024;

export interface PackContent {
  tiles: Uint8Array;
  route: Route;
  campgrounds: object[];
  places: Place[];
  formatVersion: number;
}

export function buildTiles(chunkCount: number, seed = 0): Uint8Array {
  return Uint8Array.from({ length: chunkCount * CHUNK_SIZE_BYTES }, (_, i) => (i + seed) % 251);
}

function buildPack(changes: Partial<PackContent>) {
  const { tiles = buildTiles(4), route = buildRoute(), campgrounds = [], places = [] } = changes;
  const encodeJson = (document: object) => gzipSync(JSON.stringify(document));
  const sectionBytes = [
    ['tiles', tiles],
    ['route', encodeJson(route)],
    ['campgrounds', encodeJson(campgrounds)],
    ['places', encodeJson(places)],
  ] as const;
  let sizeBytes = 0;
  const sections = sectionBytes.map(([name, bytes]) => {
    const chunkHashes = Array.from({ length: Math.ceil(bytes.length / CHUNK_SIZE_BYTES) }, (_, i) =>
      createHash('sha256')
        .update(bytes.subarray(i * CHUNK_SIZE_BYTES, (i + 1) * CHUNK_SIZE_BYTES))
        .digest('hex'),
    );
    sizeBytes += bytes.length;
    return { name, offset: sizeBytes - bytes.length, length: bytes.length, chunkHashes };
  });
  const { formatVersion = 1 } = changes;
  const pack: Omit<BuiltPack, 'tripId'> = {
    id: randomUUID(),
    routeId: route.id,
    state: 'ready',
    bbox: [-116.4, 38.4, -115.9, 38.8],
    sizeBytes,
    manifest: { formatVersion, chunkSizeBytes: CHUNK_SIZE_BYTES, sections },
  };
  return { pack, route, file: Buffer.concat(sectionBytes.map(([, bytes]) => bytes)) };
}

/** Serves one pack and its route for every trip. */
export function addPackEndpoints(fakeApi: FakeApi, content: Partial<PackContent> = {}) {
  const server = {
    ...buildPack(content),
    requestedOffsets: [] as number[],
    /** Runs before each range is sent. It may change the bytes, or throw. */
    interceptRange: (_offset: number, _bytes: Uint8Array): unknown => undefined,
    replacePack(changes: Partial<PackContent>) {
      Object.assign(server, buildPack(changes));
    },
  };
  fakeApi.handle('get', '/campgrounds/changes', () => ({
    results: [],
    deletedIds: [],
    nextUpdatedSince: null,
    hasMore: false,
  }));
  fakeApi.handle('get', '/trips/{id}', ({ path }) => buildTrip({ id: path.id }));
  fakeApi.handle('post', '/trips/{id}/route', () =>
    buildTripRoute([], { sections: [server.route] }),
  );
  fakeApi.handle('get', '/packs/estimate', () => server.pack);
  fakeApi.handle('post', '/packs', ({ body }) => ({ ...server.pack, tripId: body.tripId }));
  fakeApi.handleRaw('get', '/packs/{id}/file', async ({ headers }, { id }) => {
    if (id !== server.pack.id) throw createApiError(404, 'not_found');
    const [start, end] = String(headers.Range).match(/\d+/g)!.map(Number);
    const bytes = Uint8Array.from(server.file.subarray(start, end + 1));
    server.requestedOffsets.push(start);
    await server.interceptRange(start, bytes);
    return {
      status: 206,
      data: bytes.buffer,
      headers: { 'content-type': 'application/octet-stream' },
    };
  });
  return server;
}
