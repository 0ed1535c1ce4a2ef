import { UnreachableError } from '@/lib/api/errors';
import type { App } from '@/lib/app';
import type { LatLng } from '@/lib/geo/geometry';
import { createPackReader, readJsonSection } from '@/lib/packs/packFiles';

import { findPlaces, indexPlaces } from './offlinePlaces';
import { type Place, searchPlaces } from './placesApi';

const readPackPlaces = createPackReader(async (files, pack) =>
  indexPlaces(await readJsonSection<Place[]>(files, pack, 'places')),
);

/** Searches on the server, or in the downloaded packs while it is unreachable. */
export async function searchAvailablePlaces(
  app: App,
  query: string,
  near: LatLng | null,
  signal?: AbortSignal,
): Promise<Place[]> {
  if (app.connectivity.isOnline()) {
    try {
      return await searchPlaces(app.api, query, near, signal);
    } catch (error) {
      if (!(error instanceof UnreachableError)) throw error;
    }
  }
  return findPlaces((await readPackPlaces(app)).flat(), query, near);
}
