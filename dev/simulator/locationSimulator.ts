import { createStore } from 'zustand/vanilla';

import type { LatLng } from '@/lib/geo/geometry';
import type { RoutePlan } from '@/lib/guidance/routePlan';
import type {
  LocationEvent,
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/lib/services/location';

import { driveStraight, driveTowardsRoute, type SimulatedVehicle } from './simulatedVehicle';

const TIMER_INTERVAL_MS = 100;
const FIX_ACCURACY_M = 5;
const WRONG_TURN_ANGLE_DEG = 70;

/** What guidance is following, so that the simulated driver can follow it too. */
export interface FollowedRoute {
  plan: RoutePlan;
  progressM: number;
  legEndM: number;
  isRerouting: boolean;
}

export interface SimulatorState {
  permission: LocationPermission;
  vehicle: SimulatedVehicle;
  isDriving: boolean;
  /** Simulated seconds per real second while driving. At 0 the clock stands still. */
  timeScale: number;
  hasSignal: boolean;
  /** The phone's location switch. While it is off, guidance updates cannot be started. */
  isLocationEnabled: boolean;
  /** Set while the driver ignores the route. The next route clears it. */
  wrongTurnHeadingDeg: number | null;
  /** The clock stops when the vehicle is this far along the route. */
  breakpointM: number | null;
}

export type LocationSimulator = ReturnType<typeof createLocationSimulator>;

/** A location service with a simulated driver and a clock that can run fast. */
export function createLocationSimulator(position: LatLng, permission: LocationPermission) {
  const store = createStore<SimulatorState>(() => ({
    permission,
    vehicle: { position, headingDeg: 0, speedMps: 0, alongM: 0 },
    isDriving: false,
    timeScale: 1,
    hasSignal: true,
    isLocationEnabled: true,
    wrongTurnHeadingDeg: null,
    breakpointM: null,
  }));
  const positionListeners = new Set<(fix: LocationFix) => void>();
  let guidanceListener: ((event: LocationEvent) => void) | null = null;
  let followedRoute: FollowedRoute | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let clockMs = Date.now();
  let pendingMs = 0;

  function createFix(): LocationFix {
    const { position, headingDeg, speedMps } = store.getState().vehicle;
    return { ...position, headingDeg, speedMps, accuracyM: FIX_ACCURACY_M, timeMs: clockMs };
  }

  function moveVehicle(): SimulatedVehicle {
    const { vehicle, isDriving, wrongTurnHeadingDeg } = store.getState();
    if (!isDriving || followedRoute === null) return { ...vehicle, speedMps: 0 };
    if (wrongTurnHeadingDeg !== null) return driveStraight(vehicle, wrongTurnHeadingDeg);
    return driveTowardsRoute(followedRoute.plan, vehicle, followedRoute.legEndM);
  }

  function simulateSecond(): void {
    clockMs += 1000;
    const vehicle = moveVehicle();
    const { hasSignal, breakpointM } = store.getState();
    const isAtBreakpoint = breakpointM !== null && vehicle.alongM >= breakpointM;
    store.setState(isAtBreakpoint ? { vehicle, breakpointM: null, timeScale: 0 } : { vehicle });
    const timeMs = clockMs;
    guidanceListener?.(
      hasSignal ? { type: 'fix', timeMs, fix: createFix() } : { type: 'tick', timeMs },
    );
  }

  /** A route request takes real time, so the clock does not run ahead of it. */
  function getClockRate(): number {
    const { isDriving, timeScale } = store.getState();
    return isDriving && !followedRoute?.isRerouting ? timeScale : Math.min(1, timeScale);
  }

  function advanceClock(): void {
    const clockRate = getClockRate();
    pendingMs += TIMER_INTERVAL_MS * clockRate;
    while (pendingMs >= 1000) {
      pendingMs -= 1000;
      simulateSecond();
      if (getClockRate() !== clockRate) pendingMs = 0;
    }
  }

  function notifyPositionListeners(): void {
    positionListeners.forEach((listener) => listener(createFix()));
  }

  function grantPermission(granted: LocationPermission): Promise<LocationPermission> {
    store.setState({ permission: granted });
    return Promise.resolve(granted);
  }

  function stopGuidanceUpdates(): Promise<void> {
    clearInterval(timer);
    guidanceListener = null;
    store.setState(({ vehicle }) => ({ vehicle: { ...vehicle, speedMps: 0 } }));
    notifyPositionListeners();
    return Promise.resolve();
  }

  const service: LocationService = {
    getPermission: () => Promise.resolve(store.getState().permission),
    requestForegroundPermission: () => grantPermission('foreground'),
    requestBackgroundPermission: () => grantPermission('background'),
    openSettings: () => Promise.resolve(),
    watchPosition(listener) {
      positionListeners.add(listener);
      listener(createFix());
      return Promise.resolve(() => void positionListeners.delete(listener));
    },
    watchCompass(listener) {
      listener(store.getState().vehicle.headingDeg);
      return Promise.resolve(() => undefined);
    },
    async startGuidanceUpdates(listener) {
      await stopGuidanceUpdates();
      if (!store.getState().isLocationEnabled) throw new Error('isLocationEnabled is false');
      guidanceListener = listener;
      clockMs = Date.now();
      listener({ type: 'fix', timeMs: clockMs, fix: createFix() });
      timer = setInterval(advanceClock, TIMER_INTERVAL_MS);
    },
    stopGuidanceUpdates,
  };

  return {
    store,
    service,
    getFollowedRoute: () => followedRoute,
    followRoute(route: FollowedRoute | null): void {
      const isNewRoute = route?.plan !== followedRoute?.plan;
      followedRoute = route;
      if (route === null) return;
      const { vehicle } = store.getState();
      if (isNewRoute || (vehicle.speedMps === 0 && route.progressM > vehicle.alongM)) {
        store.setState({
          vehicle: { ...vehicle, alongM: route.progressM },
          wrongTurnHeadingDeg: null,
        });
      }
    },
    setPosition(newPosition: LatLng): void {
      store.setState(({ vehicle }) => ({ vehicle: { ...vehicle, position: newPosition } }));
      notifyPositionListeners();
    },
    takeWrongTurn(angleDeg = WRONG_TURN_ANGLE_DEG): void {
      const { headingDeg } = store.getState().vehicle;
      store.setState({ wrongTurnHeadingDeg: (headingDeg + angleDeg + 360) % 360 });
    },
    returnToRoute: () => store.setState({ wrongTurnHeadingDeg: null }),
  };
}
