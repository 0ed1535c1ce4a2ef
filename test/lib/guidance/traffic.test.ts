import { estimateStop, findVisibleHazard } from '@/lib/guidance/driveFigures';
import { getReportLocation, openReport } from '@/lib/guidance/reports';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';

import { drawTownRoute } from '../../fakes/api/drawnRoutes';
import { buildAlert, buildWorkZone } from '../../fakes/api/traffic';
import { createGuidedApp, flushPromises } from './support/guidedApp';

async function driveWithAlerts(...alerts: TrafficAlert[]) {
  const context = await createGuidedApp();
  context.alerts.push(...alerts);
  await context.startDrive(drawTownRoute());
  await context.driveTo([0, 450]);
  return {
    ...context,
    isBannerShown: () => findVisibleHazard(context.getSession())?.type === 'traffic',
    pushAlert: (alert: TrafficAlert) =>
      context.services.network.emitLiveEvent({ type: 'traffic.changed', alert }),
  };
}

test('announces an alert ahead once, with its delay and a haptic cue', async () => {
  const { getSpokenTexts, services } = await driveWithAlerts(buildAlert([0, 1500]));

  expect(getSpokenTexts().filter((text) => text.includes('jam'))).toEqual([
    'Traffic jam, in 1 mile. Expect a delay of 5 minutes.',
  ]);
  expect(services.haptics.cues).toEqual(['warning']);
});

test.each<[string, TrafficAlert, boolean]>([
  ['ahead', buildAlert([10, 1000], { roadName: 'Main Street' }), true],
  ['without a direction', buildAlert([0, 1000], { headingDeg: null, roadName: 'MAIN ST' }), true],
  ['behind', buildAlert([0, 100]), false],
  ['in the opposite direction', buildAlert([0, 1000], { headingDeg: 180 }), false],
  ['on a frontage road', buildAlert([20, 1000], { roadName: 'Frontage Road' }), false],
  ['on a cross street', buildAlert([0, 1000], { headingDeg: null, roadName: 'ELM ST' }), false],
  ['100 m from the route', buildAlert([100, 1000]), false],
  ['that has expired', buildAlert([0, 1000], { expiresAt: '2020-01-01T00:00:00Z' }), false],
])('the banner for an alert %s', async (_name, alert, expected) => {
  expect((await driveWithAlerts(alert)).isBannerShown()).toBe(expected);
});

test('announces a work zone once to a driver who starts inside it', async () => {
  const { getSpokenTexts, isBannerShown } = await driveWithAlerts(
    buildWorkZone([
      [0, -5000],
      [0, 1500],
    ]),
  );

  expect(getSpokenTexts().filter((text) => text.includes('work'))).toEqual(['Road work ahead.']);
  expect(isBannerShown()).toBe(true);
});

test('announces a work zone once when its feed lists it twice', async () => {
  const workZone = buildWorkZone([
    [0, 1000],
    [0, 1500],
  ]);

  const { getSpokenTexts } = await driveWithAlerts(workZone, { ...workZone, id: 'second-shift' });

  expect(getSpokenTexts().filter((text) => text.includes('work'))).toHaveLength(1);
});

test('a work zone that the driver is in does not hide an alert ahead', async () => {
  const jam = buildAlert([0, 1200]);

  const { getSession } = await driveWithAlerts(
    buildWorkZone([
      [0, 0],
      [0, 1900],
    ]),
    jam,
  );

  expect(findVisibleHazard(getSession())?.key).toBe(jam.id);
});

test('a pushed delay changes the ETA, until the alert is cleared', async () => {
  const { getSession, pushAlert, services } = await driveWithAlerts();
  const getDurationS = () => estimateStop(getSession(), 0).durationS;
  const freeFlowS = getDurationS();
  const alert = buildAlert([0, 1500]);

  pushAlert(alert);
  expect(getDurationS()).toBeCloseTo(freeFlowS + 300);

  services.network.emitLiveEvent({ type: 'traffic.removed', alertId: alert.id });
  expect(getDurationS()).toBeCloseTo(freeFlowS);
});

test('subscribes to the cells around the route', async () => {
  const { services } = await driveWithAlerts();

  expect(services.network.sockets.at(-1)!.topics).toContain('traffic.70_-222');
});

test('hides alerts while offline', async () => {
  const { setOnline, isBannerShown } = await driveWithAlerts(buildAlert([0, 1000]));

  setOnline(false);

  expect(isBannerShown()).toBe(false);
});

test('fills the gap after the WebSocket drops and reconnects', async () => {
  const { alerts, services, isBannerShown } = await driveWithAlerts();
  jest.useFakeTimers();
  services.network.sockets.at(-1)!.close();
  alerts.push(buildAlert([0, 1000]));

  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  await flushPromises();

  expect(isBannerShown()).toBe(true);
});

test.each([
  [false, 0],
  [true, 1],
])('a closure with isConfirmed %s causes %d reroutes', async (isConfirmed, expectedCount) => {
  const closure = buildAlert([0, 1500], { kind: 'closure', isConfirmed });

  const { routeRequests } = await driveWithAlerts(closure);

  expect(routeRequests.map(({ body }) => body.excludedPoints?.length)).toEqual(
    Array(expectedCount).fill(1),
  );
});

test('a closure is still avoided after another request replaces the one for it', async () => {
  const closure = buildAlert([1500, 2000], { kind: 'closure', isConfirmed: true, headingDeg: 90 });
  const { guidance, answerRequest, driveTo, routeRequests } = await driveWithAlerts(closure);

  guidance.avoidRoadAt(1000);
  await answerRequest(drawTownRoute());
  await driveTo([0, 480]);

  expect(routeRequests.at(-1)!.body.excludedPoints).toHaveLength(2);
});

test('a report records the road and heading, and does not warn its reporter', async () => {
  const { app, fakeApi, getSession, pushAlert, isBannerShown } = await driveWithAlerts();
  fakeApi.handle('post', '/traffic', ({ body }) => {
    const alert = buildAlert([0, 450], body);
    pushAlert(alert);
    return alert;
  });

  await openReport(app, 'jam', getReportLocation(getSession())!).submission;

  expect(fakeApi.requests.at(-1)!.body).toMatchObject({ roadName: 'Main Street', headingDeg: 0 });
  expect(isBannerShown()).toBe(false);
});

test('a low clearance reported offline waits in the write queue', async () => {
  const { app, getSession, setOnline } = await driveWithAlerts();
  setOnline(false);

  await openReport(app, 'height', getReportLocation(getSession())!).commit();

  expect(app.queue.store.getState().writes).toMatchObject([
    { url: '/restriction-reports', body: { kind: 'height', roadName: 'Main Street' } },
  ]);
});
