import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { createDeviceLocation } from '@/device/location';

import { addCleanup } from '../support/cleanup';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const [[TASK_NAME, runTask]] = jest.mocked(TaskManager.defineTask).mock.calls;
const NOTIFICATION = { title: 'Navigating', body: 'Directions continue.' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function createService() {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const service = createDeviceLocation();
  addCleanup(service.stopGuidanceUpdates);
  return service;
}

test.each([
  [{ status: 'undetermined', granted: false }, false, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, false, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, false, 'blocked'],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, false, 'approximate'],
  [GRANTED, false, 'foreground'],
  [GRANTED, true, 'background'],
])('foreground %j and background %s are "%s"', async (foreground, granted, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground as never);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue({ granted } as never);

  expect(await createService().getPermission()).toBe(expected);
});

test('background updates run in a foreground service and never pause', async () => {
  await createService().startGuidanceUpdates(jest.fn(), NOTIFICATION);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TASK_NAME,
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: NOTIFICATION.title }),
    }),
  );
});

describe('the notification permission', () => {
  function mockAndroid(apiLevel: number) {
    addCleanup(jest.replaceProperty(Platform, 'OS', 'android').restore);
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    addCleanup(() => version.mockRestore());
  }

  test.each([
    [33, NOTIFICATION, [['android.permission.POST_NOTIFICATIONS']]],
    [32, NOTIFICATION, []],
    [33, null, []],
  ])('API level %d with notification %j requests %j', async (apiLevel, notification, expected) => {
    mockAndroid(apiLevel);

    await createService().startGuidanceUpdates(jest.fn(), notification);

    expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(expected);
  });

  test('a refusal does not prevent background updates', async () => {
    mockAndroid(33);

    await createService().startGuidanceUpdates(jest.fn(), NOTIFICATION);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
  });
});

test('without a notification, updates stay in the foreground', async () => {
  await createService().startGuidanceUpdates(jest.fn(), null);

  expect(Location.watchPositionAsync).toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the background task delivers fixes, with negative measurements as unknown', async () => {
  const listener = jest.fn();
  await createService().startGuidanceUpdates(listener, NOTIFICATION);
  const coords = { latitude: 35, longitude: -111, accuracy: 4, heading: -1, speed: -1 };

  void runTask({ data: { locations: [{ coords, timestamp: 7 }] }, error: null } as never);

  expect(listener.mock.calls.at(-1)[0].fix).toEqual({
    lat: 35,
    lng: -111,
    accuracyM: 4,
    headingDeg: null,
    speedMps: null,
    timeMs: 7,
  });
});

test('stops a background task that an earlier process left running', async () => {
  const service = createService();
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValueOnce(true);

  await service.stopGuidanceUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
});

test('a stop that follows a start at once leaves no watch running', async () => {
  const service = createService();

  await Promise.all([service.startGuidanceUpdates(jest.fn(), null), service.stopGuidanceUpdates()]);

  const subscription = await jest.mocked(Location.watchPositionAsync).mock.results[0].value;
  expect(subscription.remove).toHaveBeenCalled();
});

/** Returns a mock that is called when the run finishes. */
async function startTaskRun() {
  const onFinish = jest.fn();
  void runTask({ data: { locations: [] }, error: null } as never).then(onFinish);
  await new Promise(setImmediate);
  return onFinish;
}

test('a task run without a drive stops the updates', async () => {
  createService();
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValueOnce(true);

  await startTaskRun();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
});

describe('background timers on Android', () => {
  async function startDrive() {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    addCleanup(() => platform.restore());
    const service = createService();
    await service.startGuidanceUpdates(jest.fn(), NOTIFICATION);
    return { service, onFirstRunFinish: await startTaskRun() };
  }

  test('only the first task run stays pending', async () => {
    const { onFirstRunFinish } = await startDrive();

    const onSecondRunFinish = await startTaskRun();

    expect(onFirstRunFinish).not.toHaveBeenCalled();
    expect(onSecondRunFinish).toHaveBeenCalled();
  });

  test('the pending run is replaced before its 10-minute timeout', async () => {
    const { onFirstRunFinish } = await startDrive();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 9.5 * 60_000);
    addCleanup(() => clock.mockRestore());

    await startTaskRun();
    const onThirdRunFinish = await startTaskRun();

    expect(onFirstRunFinish).toHaveBeenCalled();
    expect(onThirdRunFinish).not.toHaveBeenCalled();
  });

  test('stopping the updates finishes the pending run', async () => {
    const { service, onFirstRunFinish } = await startDrive();

    await service.stopGuidanceUpdates();
    await new Promise(setImmediate);

    expect(onFirstRunFinish).toHaveBeenCalled();
  });
});
