import { measureWayBack } from '@/lib/guidance/driveFigures';
import { failReroute } from '@/lib/guidance/engine';
import { isOnRoute } from '@/lib/guidance/guidanceState';

import { drawTownRoute } from '../../fakes/api/drawnRoutes';
import { createEngineDriver } from './support/engineDriver';

/** The last fix is the first one over 50 m from the route. */
function leaveRoute() {
  const driver = createEngineDriver(drawTownRoute());
  driver.gps.driveTo([0, 600]);
  driver.gps.driveTo([60, 600]);
  return driver;
}

test('reroutes after 5 s over 50 m from the route, and not before', () => {
  const { gps, rerouteTimesMs } = leaveRoute();
  const leftAtMs = gps.timeMs;

  gps.driveTo([300, 600]);

  expect(rerouteTimesMs[0] - leftAtMs).toBe(5000);
});

test('keeps one reroute in flight', () => {
  const { gps, rerouteTimesMs } = leaveRoute();

  gps.driveTo([1500, 600]);

  expect(rerouteTimesMs).toHaveLength(1);
});

test('does not reroute 49 m beside the route', () => {
  const { gps, rerouteTimesMs } = createEngineDriver(drawTownRoute());
  gps.sendFix([49, 0]);

  gps.driveTo([49, 1000]);

  expect(rerouteTimesMs).toEqual([]);
});

test('does not reroute after an excursion of 4 s', () => {
  const { gps, rerouteTimesMs } = leaveRoute();

  gps.standFor(4);
  gps.driveTo([0, 600]);
  gps.driveTo([0, 900]);

  expect(rerouteTimesMs).toEqual([]);
});

test('does not reroute on fixes whose accuracy exceeds their offset', () => {
  const { gps, rerouteTimesMs } = createEngineDriver(drawTownRoute());
  gps.driveTo([0, 300]);
  gps.point = [70, 300];

  gps.driveTo([70, 900], 15, { accuracyM: 80 });

  expect(rerouteTimesMs).toEqual([]);
});

test('reroutes a driver who turns round on the route', () => {
  const { gps, rerouteTimesMs } = createEngineDriver(drawTownRoute());
  gps.driveTo([0, 900]);

  gps.driveTo([0, 650]);

  expect(rerouteTimesMs).toHaveLength(1);
});

test('gives no turn prompts while off route', () => {
  const { gps, log } = leaveRoute();
  log.length = 0;

  gps.driveTo([60, 1900]);

  expect(log.map(({ text }) => text)).toEqual(['Rerouting.']);
});

test('retries a failed reroute after 10 s', () => {
  const { gps, session, rerouteTimesMs } = leaveRoute();
  gps.standFor(5);
  session.state = failReroute(session.state, true);

  gps.standFor(30);

  expect(rerouteTimesMs[1] - rerouteTimesMs[0]).toBe(10_000);
});

test('does not repeat an answered reroute while parked at a fuel stop', () => {
  const { gps, session, rerouteTimesMs } = leaveRoute();
  gps.standFor(5);
  session.state = failReroute(session.state, false);

  gps.standFor(900);

  expect(rerouteTimesMs).toHaveLength(1);
});

test('resumes when the driver rejoins the route further on', () => {
  const { gps, session } = leaveRoute();

  gps.driveTo([1000, 2000]);
  gps.driveTo([1100, 2000]);

  expect(isOnRoute(session.state)).toBe(true);
  expect(session.state.progressM).toBeCloseTo(3100, -1);
});

test('measures the bearing and distance back to the route', () => {
  const { gps, session } = leaveRoute();

  gps.driveTo([400, 600]);

  const wayBack = measureWayBack(session)!;
  expect(wayBack.distanceM).toBeCloseTo(400, -1);
  expect(wayBack.bearingDeg).toBeCloseTo(270, -1);
});

test('does not reroute on two outliers with a dropout between them', () => {
  const { gps, rerouteTimesMs, loseSignalFor } = leaveRoute();

  loseSignalFor(6);
  gps.sendFix([70, 600]);

  expect(rerouteTimesMs).toEqual([]);
});

test('recovers from an outlier that lands on the route ahead', () => {
  const { gps, rerouteTimesMs, session, loseSignalFor } = createEngineDriver(drawTownRoute());
  gps.driveTo([0, 300]);
  loseSignalFor(2);

  gps.sendFix([0, 450]);
  loseSignalFor(2);
  gps.point = [0, 300];
  gps.standFor(10);

  expect(rerouteTimesMs).toEqual([]);
  expect(session.state.progressM).toBeCloseTo(300, -1);
});

test('an outlier on the route ahead does not advance the progress', () => {
  const { gps, session, loseSignalFor } = createEngineDriver(drawTownRoute());
  gps.driveTo([0, 300]);
  gps.standFor(1);
  loseSignalFor(2);

  gps.sendFix([0, 450]);

  expect(session.state.progressM).toBeCloseTo(300, -1);
});
