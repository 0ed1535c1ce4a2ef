import type { AddProtocolAction, RequestTransformFunction } from 'maplibre-gl';

export const TILE_CACHE_PROTOCOL = 'cached';
const URL_PREFIX = `${TILE_CACHE_PROTOCOL}://`;
const CACHE_NAME = 'map-tiles';

/** Sends the requests for the server's tiles to `loadCachedTile`. */
export const routeTileRequest: RequestTransformFunction = (url, resourceType) => ({
  url: resourceType === 'Tile' && url.startsWith('http') ? URL_PREFIX + url : url,
});

async function downloadTile(cache: Cache, url: string, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  await cache.put(url, response.clone());
  return response;
}

/**
 * Stands in for MapLibre Native's ambient cache: a stored tile is drawn whatever its age, and the
 * server's copy replaces it in the background. A failed request leaves it stored.
 */
export const loadCachedTile: AddProtocolAction = async (request, { signal }) => {
  const url = request.url.slice(URL_PREFIX.length);
  const cache = await caches.open(CACHE_NAME);
  const storedResponse = await cache.match(url);
  const download = downloadTile(cache, url, signal);
  if (storedResponse) download.catch(console.debug);
  return { data: await (storedResponse ?? (await download)).arrayBuffer() };
};
