import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';

import type {
  BackgroundNotification,
  LocationEvent,
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/lib/services/location';

const GUIDANCE_TASK_NAME = 'rigway-guidance-location';
const UPDATE_INTERVAL_MS = 1000;
const GUIDANCE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: UPDATE_INTERVAL_MS,
  distanceInterval: 0,
};

let guidanceListener: ((event: LocationEvent) => void) | null = null;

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

// The task runs outside React, and must be defined while the bundle is evaluated.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  GUIDANCE_TASK_NAME,
  ({ data, error }) => {
    // An error means that there is no fix, which guidance reports as a lost signal.
    if (!error) data.locations.forEach(deliverLocation);
    return Promise.resolve();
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
  // Starting takes several native calls, and a stop between them would leave the GPS running.
  const mutex = new Mutex();
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let foregroundSubscription: Location.LocationSubscription | undefined;

  async function stopUpdates(): Promise<void> {
    guidanceListener = null;
    clearInterval(tickTimer);
    foregroundSubscription?.remove();
    foregroundSubscription = undefined;
    if (await TaskManager.isTaskRegisteredAsync(GUIDANCE_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(GUIDANCE_TASK_NAME);
    }
  }

  async function startUpdates(
    listener: (event: LocationEvent) => void,
    notification: BackgroundNotification | null,
  ): Promise<void> {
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
