import type { App } from '@/lib/app';
import type { LatLng } from '@/lib/geo/geometry';
import { i18n } from '@/lib/i18n';
import { requestRoute } from '@/lib/routes/requestRoute';
import { convertToRouteError, type RouteErrorReason } from '@/lib/routes/routeError';

import { beginReroute, failReroute, switchRoute } from './engine';
import { isOnRoute } from './guidanceState';
import {
  applyDriveChange,
  createExcludedPoint,
  type DriveChange,
  findAvoidableStretch,
  findBlockingHazards,
  getFailureKind,
  getRemainingStops,
  hasFailureLapsed,
  isDangerousFailure,
  isResponseLate,
} from './rerouting';
import { buildRoutePlan } from './routePlan';
import {
  createContext,
  getVehicleHeadingDeg,
  getVehiclePosition,
  type GuidanceSession,
  type RerouteCause,
} from './session';
import { findSegmentIndex } from './track';
import type { Drive, Route } from './types';
import { getVoice } from './voice';

const REQUEST_TIMEOUT_MS = 8000;

interface SessionAccess {
  getSession(): GuidanceSession | null;
  updateSession(changes: Partial<GuidanceSession>): void;
}

/** Requests new routes for the drive in progress, one at a time. */
export function createRerouter(app: App, { getSession, updateSession }: SessionAccess) {
  const voice = getVoice(app);
  /** The blocking hazards that a reroute has already tried to avoid. */
  const attemptedHazardKeys = new Set<string>();
  let latestRequest: AbortController | null = null;
  let latestCause: RerouteCause | null = null;

  app.onClose(app.connectivity.onReconnect(() => attemptedHazardKeys.clear()));

  function fetchRoute(session: GuidanceSession, drive: Drive, origin: LatLng, signal: AbortSignal) {
    const { route, track } = session.context.plan;
    const request = {
      ...drive.vehicle,
      stops: [origin, ...drive.stops],
      headingDeg: getVehicleHeadingDeg(session) ?? undefined,
      excludedPoints: drive.excludedPoints,
      avoidRoadTypes: drive.avoidRoadTypes,
      tripId: drive.tripId,
    };
    const currentRoute = { route, shapeIndex: findSegmentIndex(track, session.state.matchedM) };
    // Pro's expiry never interrupts a drive, and only Pro can have downloaded a pack.
    const options = { signal, currentRoute, timeoutMs: REQUEST_TIMEOUT_MS, isOfflineAllowed: true };
    return requestRoute(app, request, options);
  }

  function applyRoute(cause: RerouteCause, requested: Drive, origin: LatLng, route: Route): void {
    const session = getSession()!;
    const plan = buildRoutePlan(route);
    const state = switchRoute(plan, session.state);
    const hasReachedStop =
      cause !== 'skip' && getRemainingStops(session).length < requested.stops.length;
    if (hasReachedStop || (cause === 'offRoute' && isResponseLate(origin, state))) {
      updateSession({ state: failReroute(session.state, false) });
      return;
    }
    const drive = { ...requested, route, vehicle: session.drive.vehicle };
    // This route was not asked to avoid them, and may have replaced a request that was.
    if (cause !== 'closure' && cause !== 'restriction') attemptedHazardKeys.clear();
    voice.dropManeuvers();
    updateSession({ drive, context: createContext(plan, drive), state, rerouteFailure: null });
    if (cause !== 'offRoute') {
      const text = i18n.t(`guidance:spoken.newRoute.${cause}`);
      voice.announceMessage({ text, priority: 'normal', cue: 'success' });
    }
  }

  function applyFailure(cause: RerouteCause, reason: RouteErrorReason): void {
    const { state, rerouteFailure } = getSession()!;
    const kind = getFailureKind(cause, reason);
    updateSession({
      state: failReroute(state, kind === 'unreachable'),
      rerouteFailure: { cause, kind, timeMs: state.nowMs },
    });
    if (cause === 'offRoute' && kind === rerouteFailure?.kind) return;
    const isDanger = isDangerousFailure(kind);
    voice.announceMessage({
      text: i18n.t(`guidance:failures.${kind}.spoken`),
      priority: isDanger ? 'safety' : 'normal',
      cue: isDanger ? 'danger' : 'warning',
    });
  }

  async function reroute(cause: RerouteCause, change: DriveChange = {}): Promise<void> {
    const session = getSession();
    const origin = session && getVehiclePosition(session);
    if (!session || !origin) return;
    latestRequest?.abort();
    const request = new AbortController();
    latestRequest = request;
    latestCause = cause;
    const drive = applyDriveChange(session, change);
    updateSession({ state: beginReroute(session.state) });
    try {
      const route = await fetchRoute(session, drive, origin, request.signal);
      if (!request.signal.aborted) applyRoute(cause, drive, origin, route);
    } catch (error) {
      if (request.signal.aborted) return;
      applyFailure(cause, convertToRouteError(error).reason);
    }
  }

  function avoidBlockingHazard(session: GuidanceSession): void {
    const hazards = findBlockingHazards(session).filter(({ key }) => !attemptedHazardKeys.has(key));
    if (hazards.length === 0) return;
    const violations = hazards.filter(({ type }) => type === 'restriction');
    if (violations.length > 0) {
      violations.forEach(({ key }) => attemptedHazardKeys.add(key));
      void reroute('restriction');
    } else {
      attemptedHazardKeys.add(hazards[0].key);
      void reroute('closure', { excludedPoint: createExcludedPoint(session, hazards[0].startM) });
    }
  }

  function handleOnRoute(session: GuidanceSession): void {
    const { state, rerouteFailure } = session;
    if (rerouteFailure && hasFailureLapsed(rerouteFailure, state.nowMs)) {
      updateSession({ rerouteFailure: null });
    }
    if (!state.isRerouting) {
      avoidBlockingHazard(session);
    } else if (latestCause === 'offRoute') {
      // The driver has found the route again.
      latestRequest?.abort();
      updateSession({ state: failReroute(state, false) });
    }
  }

  function avoidRoadAt(alongM: number): void {
    const session = getSession();
    if (session) void reroute('avoid', { excludedPoint: createExcludedPoint(session, alongM) });
  }

  return {
    /** Called after each engine transition. */
    handleTransition(needsReroute: boolean): void {
      const session = getSession()!;
      if (needsReroute) void reroute('offRoute');
      else if (session.state.status === 'driving' && isOnRoute(session.state))
        handleOnRoute(session);
    },

    skipNextStop(): void {
      const session = getSession();
      const stops = session ? getRemainingStops(session).slice(1) : [];
      if (stops.length > 0) void reroute('skip', { stops });
    },

    avoidRoadAt,

    /** Allows another attempt to avoid each blocking hazard. */
    clearAttempts: () => attemptedHazardKeys.clear(),

    avoidNextStretch(): void {
      const session = getSession();
      const stretch = session && findAvoidableStretch(session);
      if (stretch) avoidRoadAt(stretch.alongM);
    },

    reset(): void {
      latestRequest?.abort();
      attemptedHazardKeys.clear();
    },
  };
}
