import { getLocationTracker } from '@/lib/location/locationStore';

import { createTestApp } from '../../support/testApp';

const POSITION = { lat: 35, lng: -111 };

async function createTracker() {
  const { app, services } = await createTestApp();
  return { tracker: getLocationTracker(app), location: services.location };
}

test('a denied permission is requested again', async () => {
  const { tracker, location } = await createTracker();
  location.permission = 'denied';

  expect(await tracker.requestPermission()).toBe('foreground');
});

test.each(['blocked', 'approximate'] as const)('%s opens the settings', async (permission) => {
  const { tracker, location } = await createTracker();
  location.permission = permission;

  await tracker.requestPermission();

  expect(location.openSettingsCount).toBe(1);
});

test.each([
  [0, 200],
  [20, 90],
])('at %d m/s the heading is %d', async (speedMps, expectedHeadingDeg) => {
  const { tracker, location } = await createTracker();
  tracker.watchPosition();

  location.emitFix({ ...POSITION, speedMps, headingDeg: 90 });
  location.emitCompassHeading(200);

  expect(tracker.store.getState().fix?.headingDeg).toBe(expectedHeadingDeg);
});

test('the watch ends with its last watcher', async () => {
  const { tracker, location } = await createTracker();
  const stopFirst = tracker.watchPosition();
  const stopSecond = tracker.watchPosition();

  stopFirst();
  await new Promise(setImmediate);
  location.emitFix(POSITION);
  stopSecond();
  await new Promise(setImmediate);
  location.emitFix({ lat: 0, lng: 0 });

  expect(tracker.store.getState().fix).toMatchObject(POSITION);
});
