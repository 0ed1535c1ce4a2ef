import { UnreachableError } from '@/lib/api/errors';
import type { App } from '@/lib/app';
import type { BoundingBox } from '@/lib/geo/geometry';
import { findViolatedRestrictions } from '@/lib/offlineRouting/restrictions';
import { createPackReader, readJsonSection } from '@/lib/packs/packFiles';
import type { RouteDimensions } from '@/lib/vehicles/routeDimensions';

import type { Restriction, Route } from './types';

export const MIN_LIMITS_ZOOM = 12;

/** Views within the same grid cells share one request. */
const GRID_CELLS_PER_DEGREE = 4;

const readPackRestrictions = createPackReader<Restriction[]>(async (files, pack) => {
  const route = await readJsonSection<Route>(files, pack, 'route');
  return [...route.routeRestrictions, ...route.nearbyRestrictions];
});

export function expandToGrid([west, south, east, north]: BoundingBox): BoundingBox {
  const snap = (round: (value: number) => number, degrees: number) =>
    round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  return [
    snap(Math.floor, west),
    snap(Math.floor, south),
    snap(Math.ceil, east),
    snap(Math.ceil, north),
  ];
}

/** Without the server, only the limits near the routes of the downloaded packs are known. */
export async function fetchExceededLimits(
  app: App,
  bbox: BoundingBox,
  vehicle: RouteDimensions,
  signal: AbortSignal,
): Promise<Restriction[]> {
  try {
    const query = { bbox: bbox.join(','), ...vehicle };
    return (await app.api.get('/restrictions', { query, signal })).results;
  } catch (error) {
    if (!(error instanceof UnreachableError)) throw error;
    return findViolatedRestrictions((await readPackRestrictions(app)).flat(), vehicle);
  }
}
