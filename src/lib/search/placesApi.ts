import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { LatLng } from '@/lib/geo/geometry';

export type Place = Schemas['Place'];

export const MAX_QUERY_LENGTH = 100;
const SEARCH_TIMEOUT_MS = 10_000;

export async function searchPlaces(
  api: ApiClient,
  query: string,
  near: LatLng | null,
  signal?: AbortSignal,
): Promise<Place[]> {
  const parameters = { query, lat: near?.lat, lng: near?.lng };
  const page = await api.get('/places', {
    query: parameters,
    signal,
    timeoutMs: SEARCH_TIMEOUT_MS,
  });
  return page.results;
}

/** For example, "Sedona, AZ". */
export function formatPlaceLabel({ name, kind, area }: Place): string {
  if (kind === 'postalCode') return `${area} ${name}`;
  const isAreaAState = area !== '' && !area.includes(',');
  return isAreaAState ? `${name}, ${area}` : name;
}
