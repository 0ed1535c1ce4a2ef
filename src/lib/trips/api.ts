import { fetchAllPages, type ApiClient } from '../api/client';
import { ApiError, hasErrorStatus } from '../api/errors';
import type { Schemas } from '../api/types';
import { MAX_GPX_SIZE_BYTES } from './limits';
import type { Trip, TripContent, TripRoute } from './types';

/** A first request for 50 stops computes 49 legs. */
export const ROUTING_TIMEOUT_MS = 90_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export const TRIPS_QUERY_KEY = ['trips'];
export const getTripRouteQueryKey = (tripId: string) => ['tripRoute', tripId];

/** All of the user's trips, most recently edited first. */
export async function fetchTrips(api: ApiClient, signal?: AbortSignal): Promise<Trip[]> {
  return sortTrips(
    await fetchAllPages((cursor) => api.get('/trips', { query: { cursor }, signal })),
  );
}

/** Resolves to null if the trip has been deleted. */
export async function fetchTrip(api: ApiClient, id: string): Promise<Trip | null> {
  try {
    return await api.get('/trips/{id}', { path: { id } });
  } catch (error) {
    if (hasErrorStatus(error, 404)) return null;
    throw error;
  }
}

export function sortTrips(trips: Trip[]): Trip[] {
  return trips.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function putTrip(api: ApiClient, id: string, version: number, content: TripContent) {
  return api.put('/trips/{id}', { path: { id }, body: { ...content, version } });
}

export function createTrip(api: ApiClient, id: string, content: TripContent): Promise<Trip> {
  return putTrip(api, id, 0, content);
}

/** Also succeeds when another device has already deleted the trip. */
export async function deleteTrip(api: ApiClient, id: string): Promise<void> {
  try {
    await api.delete('/trips/{id}', { path: { id } });
  } catch (error) {
    if (!hasErrorStatus(error, 404)) throw error;
  }
}

export function fetchTripRoute(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<TripRoute> {
  return api.post('/trips/{id}/route', { path: { id }, signal, timeoutMs: ROUTING_TIMEOUT_MS });
}

export async function exportTripGpx(api: ApiClient, id: string): Promise<string> {
  const response = await api.send<string>({ url: `/trips/${id}/gpx`, responseType: 'text' });
  return response.data;
}

export async function importTripGpx(api: ApiClient, file: File): Promise<Schemas['GpxImport']> {
  if (file.size > MAX_GPX_SIZE_BYTES) {
    const detail = `file.size is ${file.size}; the limit is ${MAX_GPX_SIZE_BYTES}.`;
    throw new ApiError(413, { code: 'gpx_too_large', detail });
  }
  const data = new FormData();
  data.append('file', file);
  const response = await api.send<Schemas['GpxImport']>({
    method: 'post',
    url: '/trips/import',
    data,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}
