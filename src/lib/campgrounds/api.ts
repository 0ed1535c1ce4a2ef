import type { ApiClient } from '../api/client';
import type { BoundingBox } from '../geo/geometry';
import type { Campground } from './types';

const VIEWPORT_PAGE_SIZE = 2000;

/** A zoomed-out map reports longitudes beyond ±180, which the server refuses. */
function formatBbox(bbox: BoundingBox): string {
  return bbox.map((degrees) => Math.max(-180, Math.min(180, degrees)).toFixed(4)).join(',');
}

/** Returns at most `VIEWPORT_PAGE_SIZE` campgrounds. */
export async function fetchCampgroundsInBbox(
  api: ApiClient,
  bbox: BoundingBox,
  signal?: AbortSignal,
): Promise<Campground[]> {
  const query = { bbox: formatBbox(bbox), limit: VIEWPORT_PAGE_SIZE };
  return (await api.get('/campgrounds', { query, signal })).results;
}
