import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type {
  BackgroundNotification,
  LocationEvent,
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/lib/services/location';

const GUIDANCE_TASK_NAME = 'rigway-guidance-location';
const UPDATE_INTERVAL_MS = 1000;
const ANDROID_13_API_LEVEL = 33;
/**
 * expo-task-manager lets Android suspend timers again after 10 minutes. Each pending run uses
 * 15 seconds of the app's job quota, so runs are replaced as rarely as that allows.
 */
const MAX_PENDING_RUN_MS = 9 * 60_000;
const GUIDANCE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: UPDATE_INTERVAL_MS,
  distanceInterval: 0,
};

// Starting takes several native calls, and a stop between them would leave the GPS running.
const mutex = new Mutex();
let guidanceListener: ((event: LocationEvent) => void) | null = null;
let pendingRun: { startedAtMs: number; resolve(): void } | null = null;

/** iOS reports an unknown accuracy, course or speed as a negative number. */
function readMeasurement(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: readMeasurement(coords.accuracy),
    headingDeg: readMeasurement(coords.heading),
    speedMps: readMeasurement(coords.speed),
    timeMs: timestamp,
  };
}

function deliverLocation(location: Location.LocationObject): void {
  guidanceListener?.({ type: 'fix', timeMs: Date.now(), fix: convertLocation(location) });
}

function finishPendingRun(): void {
  pendingRun?.resolve();
  pendingRun = null;
}

/**
 * In the background, Android runs JavaScript timers only while a task run is pending. Ticks and
 * offline rerouting need timers, so one run stays pending until a later run replaces it.
 */
async function keepTimersRunning(): Promise<void> {
  if (pendingRun === null) {
    await new Promise<void>((resolve) => (pendingRun = { startedAtMs: Date.now(), resolve }));
  } else if (Date.now() - pendingRun.startedAtMs > MAX_PENDING_RUN_MS) {
    finishPendingRun();
  }
}

async function stopBackgroundUpdates(): Promise<void> {
  finishPendingRun();
  if (await TaskManager.isTaskRegisteredAsync(GUIDANCE_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(GUIDANCE_TASK_NAME);
  }
}

/** The system restores the task after a kill or a reboot, also when no screen will resume a drive. */
function stopOrphanedUpdates(): Promise<void> {
  return mutex.runExclusive(async () => {
    if (guidanceListener === null) await stopBackgroundUpdates();
  });
}

// The task runs outside React, and must be defined while the bundle is evaluated.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  GUIDANCE_TASK_NAME,
  async ({ data, error }) => {
    if (guidanceListener === null) return stopOrphanedUpdates();
    // An error means that there is no fix, which guidance reports as a lost signal.
    if (!error) data.locations.forEach(deliverLocation);
    if (Platform.OS === 'android') await keepTimersRunning();
  },
);

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return foreground.canAskAgain ? 'denied' : 'blocked';
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return 'approximate';
  }
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'background' : 'foreground';
}

/**
 * Android 13 and later hide the foreground service's notification without this permission. The
 * service runs either way, and the system stops asking after two refusals.
 */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch(
    (error) => console.warn('Requesting POST_NOTIFICATIONS failed', error),
  );
}

function startBackgroundUpdates(notification: BackgroundNotification): Promise<void> {
  return Location.startLocationUpdatesAsync(GUIDANCE_TASK_NAME, {
    ...GUIDANCE_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // The iOS implementation defaults to true, although the typings say false.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      killServiceOnDestroy: true,
    },
  });
}

export function createDeviceLocation(): LocationService {
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let foregroundSubscription: Location.LocationSubscription | undefined;

  async function stopUpdates(): Promise<void> {
    guidanceListener = null;
    clearInterval(tickTimer);
    foregroundSubscription?.remove();
    foregroundSubscription = undefined;
    await stopBackgroundUpdates();
  }

  async function startUpdates(
    listener: (event: LocationEvent) => void,
    notification: BackgroundNotification | null,
  ): Promise<void> {
    // Before the stop, so that a drive in progress keeps its fixes while the dialog is open.
    if (notification) await requestNotificationPermission();
    await stopUpdates();
    guidanceListener = listener;
    tickTimer = setInterval(
      () => listener({ type: 'tick', timeMs: Date.now() }),
      UPDATE_INTERVAL_MS,
    );
    if (notification) await startBackgroundUpdates(notification);
    else
      foregroundSubscription = await Location.watchPositionAsync(GUIDANCE_OPTIONS, deliverLocation);
  }

  return {
    getPermission,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermission();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getPermission();
    },
    openSettings: () => Linking.openSettings(),
    async watchPosition(listener) {
      const subscription = await Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, timeInterval: UPDATE_INTERVAL_MS, distanceInterval: 2 },
        (location) => listener(convertLocation(location)),
      );
      return () => subscription.remove();
    },
    async watchCompass(listener) {
      const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(readMeasurement(trueHeading) ?? magHeading),
      );
      return () => subscription.remove();
    },
    startGuidanceUpdates: (listener, notification) =>
      mutex.runExclusive(() => startUpdates(listener, notification)),
    stopGuidanceUpdates: () => mutex.runExclusive(stopUpdates),
  };
}
