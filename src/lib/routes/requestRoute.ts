import { ApiError, isTransientError, UnreachableError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { App } from '@/lib/app';
import { addAvoidances } from '@/lib/offlineRouting/addAvoidances';
import { computeOfflineRoute } from '@/lib/offlineRouting/computeOfflineRoute';
import { OfflineRouteError } from '@/lib/offlineRouting/offlineRouteError';
import { openRoadGraph, type RoadGraph } from '@/lib/offlineRouting/roadGraph';
import { createPackReader, getSectionPath } from '@/lib/packs/packFiles';
import { getPackStore, listReadyPacks } from '@/lib/packs/packStore';
import { hasActivePro } from '@/lib/session/membership';

import { RouteError } from './routeError';
import type { Route, RouteRequest } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RouteRequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The route being driven and its last matched vertex; an offline reroute rejoins it. */
  currentRoute?: { route: Route; shapeIndex: number };
  /** Defaults to whether Pro is active. A drive in progress passes true, to outlast an expiry. */
  isOfflineAllowed?: boolean;
  /**
   * If set, an offline route lists what it avoids, as the server's does. That takes a second
   * search, so this callback receives the drivable route first.
   */
  onUnexplainedRoute?: (route: Route) => void;
}

const openRoadGraphs = createPackReader<RoadGraph>((files, { directory }) =>
  openRoadGraph({
    readBytes: (offset, length) =>
      files.readBytes(getSectionPath(directory, 'roadGraph'), offset, length),
  }),
);

function convertApiError(error: ApiError): RouteError {
  if (error.status === 422) {
    const { code, limitingRestrictions, stopIndex } = error.body as Schemas['RouteError'];
    return new RouteError(code, limitingRestrictions, stopIndex);
  }
  if (error.code === 'no_region') return new RouteError('no_road_data');
  return new RouteError(error.status === 400 ? 'invalid_request' : 'unavailable');
}

async function requestOfflineRoute(
  app: App,
  request: RouteRequest,
  { signal, currentRoute, onUnexplainedRoute }: RouteRequestOptions,
): Promise<Route> {
  const routeId = app.services.createUuid();
  try {
    const graphs = await openRoadGraphs(app);
    const route = await computeOfflineRoute(graphs, request, { routeId, signal, currentRoute });
    if (!onUnexplainedRoute) return route;
    onUnexplainedRoute(route);
    return await addAvoidances(graphs, request, route, signal);
  } catch (error) {
    if (!(error instanceof OfflineRouteError)) throw error;
    throw new RouteError(error.reason, error.limitingRestrictions);
  }
}

/** Asks the server, and computes the route from the downloaded packs when it cannot answer. */
export async function requestRoute(
  app: App,
  request: RouteRequest,
  options: RouteRequestOptions = {},
): Promise<Route> {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { isOfflineAllowed = hasActivePro(app.getUser()) } = options;
  const hasPacks = listReadyPacks(await getPackStore(app).loadState()).length > 0;
  const canRouteOffline = isOfflineAllowed && hasPacks;
  // With one bar of signal a request takes its whole timeout to fail, and a driver cannot wait.
  if (canRouteOffline && !app.connectivity.isOnline()) {
    return requestOfflineRoute(app, request, options);
  }
  try {
    return await app.api.post('/routes', { body: request, signal, timeoutMs });
  } catch (error) {
    if (canRouteOffline && isTransientError(error)) {
      return requestOfflineRoute(app, request, options);
    }
    if (error instanceof UnreachableError) {
      throw new RouteError(isOfflineAllowed ? 'offline' : 'offline_needs_pro');
    }
    throw error instanceof ApiError ? convertApiError(error) : error;
  }
}
