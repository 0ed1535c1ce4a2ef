import { getDistanceM } from '@/lib/geo/geometry';
import { encodePolyline } from '@/lib/geo/polyline';
import type { Route } from '@/lib/routes/types';
import type { Trip, TripRoute, TripStop } from '@/lib/trips/types';

import { createApiError, type FakeApi } from './fakeApi';
import { buildRoute } from './routes';

/** At this speed, one degree of latitude takes one hour. */
const SPEED_MPS = getDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 }) / 3600;

export function buildStop(label: string, lat: number, values: Partial<TripStop> = {}): TripStop {
  return { id: label, label, lat, lng: -111, campgroundId: null, nights: 0, ...values };
}

export function buildTrip(
  values: Partial<Omit<Trip, 'stops'>> & { stops?: TripStop[] } = {},
): Trip {
  const { stops = [buildStop('Alpha', 34), buildStop('Bravo', 35), buildStop('Charlie', 36)] } =
    values;
  return {
    id: 'trip-1',
    userId: 'user-1',
    version: 1,
    name: 'Canyon loop',
    rvId: null,
    startDate: null,
    dailyLimitS: null,
    dailyLimitM: null,
    routeId: null,
    routeSummary: null,
    updatedAt: '2027-01-01T00:00:00Z',
    ...values,
    stops: stops.map((stop, order) => ({ ...stop, order })),
  };
}

/** A route of straight legs, each with one maneuver. */
export function buildSection(stops: readonly TripStop[], values: Partial<Route> = {}): Route {
  const [maneuver] = buildRoute().maneuvers;
  const legs = stops.slice(1).map((stop, index) => {
    const distanceM = getDistanceM(stops[index], stop);
    const durationS = Math.round(distanceM / SPEED_MPS);
    return { distanceM, durationS, startIndex: 2 * index, endIndex: 2 * index + 1 };
  });
  return buildRoute({
    stops: stops.map(({ lat, lng, label }) => ({ lat, lng, label })),
    polyline: encodePolyline(legs.flatMap((_, index) => stops.slice(index, index + 2))),
    legs,
    maneuvers: legs.map(({ distanceM, durationS, startIndex }) => ({
      ...maneuver,
      distanceM,
      durationS,
      shapeIndex: startIndex,
    })),
    ...values,
  });
}

export function buildTripRoute(
  stops: readonly TripStop[],
  values: Partial<TripRoute> = {},
): TripRoute {
  const sections = stops.length > 1 ? [buildSection(stops)] : [];
  return { rvId: 'rv-1', sections, failures: [], computedLegCount: 0, ...values };
}

/** Adds the trip endpoints with the server's versioning rules, and returns the stored trips. */
export function addTripEndpoints(api: FakeApi, initialTrips: Trip[] = []) {
  const trips = new Map(initialTrips.map((trip) => [trip.id, trip]));
  function getTrip(id: string): Trip {
    const trip = trips.get(id);
    if (!trip) throw createApiError(404, 'not_found');
    return trip;
  }

  api.handle('get', '/trips', () => ({ results: [...trips.values()], next: null }));
  api.handle('get', '/trips/{id}', ({ path }) => getTrip(path.id));
  api.handle('delete', '/trips/{id}', ({ path }) => void trips.delete(path.id));
  api.handle('post', '/trips/{id}/route', ({ path }) => buildTripRoute(getTrip(path.id).stops));
  api.handle('put', '/trips/{id}', ({ path: { id }, body }) => {
    const stored = body.version === 0 ? trips.get(id) : getTrip(id);
    const stops = body.stops.map((stop) => buildStop(stop.label, stop.lat, stop));
    const trip = buildTrip({ ...body, id, stops, version: stored?.version ?? 0 });
    if (JSON.stringify(trip) === JSON.stringify(stored)) return trip;
    if (trip.version !== body.version) throw createApiError(409, 'version_conflict');
    trips.set(id, { ...trip, version: trip.version + 1 });
    return getTrip(id);
  });
  return trips;
}
