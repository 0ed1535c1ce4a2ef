import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import { DownloadError } from './downloadFailure';

const SUPPORTED_FORMAT_VERSION = 1;

const BUILD_POLL_INTERVAL_MS = 1_000;
/** The server gives up on a build after 30 minutes. */
const MAX_BUILD_POLL_COUNT = 1_800;
const PACK_REQUEST_TIMEOUT_MS = 60_000;

export type PackEstimate = Schemas['PackEstimate'];
export type BuiltPack = Schemas['OfflinePack'] & { manifest: Schemas['PackManifest'] };

export function fetchPackEstimate(api: ApiClient, tripId: string, signal: AbortSignal) {
  const options = { query: { tripId }, signal, timeoutMs: PACK_REQUEST_TIMEOUT_MS };
  return api.get('/packs/estimate', options);
}

/** Asks for the trip's current pack and waits until the server has built it. */
export async function requestBuiltPack(
  api: ApiClient,
  tripId: string,
  signal: AbortSignal,
): Promise<BuiltPack> {
  const options = { signal, timeoutMs: PACK_REQUEST_TIMEOUT_MS };
  let pack = await api.post('/packs', { body: { tripId }, ...options });
  for (let count = 0; pack.state === 'queued' && count < MAX_BUILD_POLL_COUNT; count += 1) {
    if (count > 0) await new Promise((resolve) => setTimeout(resolve, BUILD_POLL_INTERVAL_MS));
    pack = await api.get('/packs/{id}', { path: { id: pack.id }, ...options });
  }
  const { manifest } = pack;
  if (manifest === null) throw new DownloadError({ reason: 'server' });
  if (manifest.formatVersion > SUPPORTED_FORMAT_VERSION) {
    throw new DownloadError({ reason: 'newerFormat' });
  }
  return { ...pack, manifest };
}

/**
 * A pack's file never changes, so there is no `If-Range`. An object store behind the redirect has
 * its own ETag, and may answer a mismatch with the whole file.
 */
export async function fetchPackRange(
  api: ApiClient,
  packId: string,
  { offset, length }: { offset: number; length: number },
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await api.send<ArrayBuffer>({
    url: `/packs/${packId}/file`,
    responseType: 'arraybuffer',
    headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    timeout: PACK_REQUEST_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(response.data);
}
