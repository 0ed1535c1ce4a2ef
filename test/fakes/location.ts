import type {
  BackgroundNotification,
  LocationEvent,
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/lib/services/location';

export interface FakeLocation extends LocationService {
  permission: LocationPermission;
  /** What the user grants at the next system prompt. */
  promptResult: LocationPermission;
  openSettingsCount: number;
  guidanceUpdates: {
    listener: (event: LocationEvent) => void;
    notification: BackgroundNotification | null;
  } | null;
  emitFix(fix: Pick<LocationFix, 'lat' | 'lng'> & Partial<LocationFix>): void;
  emitCompassHeading(headingDeg: number): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return Promise.resolve(() => void listeners.delete(listener));
}

export function createFakeLocation(): FakeLocation {
  const positionListeners = new Set<(fix: LocationFix) => void>();
  const compassListeners = new Set<(headingDeg: number) => void>();
  let lastFix: LocationFix | null = null;

  function showPrompt(): Promise<LocationPermission> {
    fake.permission = fake.promptResult;
    return Promise.resolve(fake.permission);
  }

  const fake: FakeLocation = {
    permission: 'foreground',
    promptResult: 'foreground',
    openSettingsCount: 0,
    guidanceUpdates: null,
    getPermission: () => Promise.resolve(fake.permission),
    requestForegroundPermission: showPrompt,
    requestBackgroundPermission: showPrompt,
    openSettings() {
      fake.openSettingsCount += 1;
      return Promise.resolve();
    },
    watchPosition(listener) {
      if (lastFix) listener(lastFix);
      return addListener(positionListeners, listener);
    },
    watchCompass: (listener) => addListener(compassListeners, listener),
    startGuidanceUpdates(listener, notification) {
      fake.guidanceUpdates = { listener, notification };
      return Promise.resolve();
    },
    stopGuidanceUpdates() {
      fake.guidanceUpdates = null;
      return Promise.resolve();
    },
    emitFix(fields) {
      const fix = { accuracyM: 5, headingDeg: null, speedMps: 0, timeMs: Date.now(), ...fields };
      lastFix = fix;
      positionListeners.forEach((listener) => listener(fix));
      fake.guidanceUpdates?.listener({ type: 'fix', timeMs: fix.timeMs, fix });
    },
    emitCompassHeading: (headingDeg) =>
      compassListeners.forEach((listener) => listener(headingDeg)),
  };
  return fake;
}
