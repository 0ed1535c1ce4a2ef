import { encodePolyline } from '@/lib/geo/polyline';
import { findLimitAhead, findVisibleHazard } from '@/lib/guidance/driveFigures';
import type { Vehicle } from '@/lib/guidance/types';

import {
  convertPoint,
  drawHighwayRoute,
  drawRoute,
  drawTownRoute,
  drawTripRoute,
  type Point,
} from '../../fakes/api/drawnRoutes';
import { buildRestriction, buildWarning } from '../../fakes/api/routes';
import { createEngineDriver, TEST_VEHICLE } from './support/engineDriver';

const TALL_VEHICLE = { ...TEST_VEHICLE, heightM: 4.3 };

test.each([
  ['hazardousPass', 'Steep, winding pass, in 2 miles. Slow down and use a low gear.'],
  ['unpaved', 'Unpaved road, in 1 mile.'],
] as const)('announces a %s warning once, ahead of it', (kind, expected) => {
  const warningDetails = [buildWarning({ kind, startIndex: 100, endIndex: 120 })];
  const { gps, log } = createEngineDriver(drawHighwayRoute({ warningDetails }));

  gps.driveTo([0, 7000]);

  const warnings = log.filter(({ announcement }) => announcement.type === 'hazard');
  expect(warnings.map(({ text }) => text)).toEqual([expected]);
});

test('a restriction that a round trip passes twice is announced both times', () => {
  const restriction = buildRestriction({ limitM: 4.267, ...convertPoint([0, 4000]) });
  const routeRestrictions = [80, 240].map((shapeIndex) => ({ ...restriction, shapeIndex }));
  const route = drawRoute([0, 0], [[{ points: [[0, 8000]] }], [{ points: [[0, 0]] }]], {
    routeRestrictions,
  });
  const { gps, getTexts } = createEngineDriver(route, TALL_VEHICLE);

  gps.driveTo([0, 8000]);
  gps.driveTo([0, 0]);

  expect(getTexts().filter((text) => text.endsWith('Stop before it.'))).toHaveLength(2);
});

describe('a 14 ft clearance on the route', () => {
  function driveTo(northM: number, vehicle: Vehicle) {
    const routeRestrictions = [{ ...buildRestriction({ limitM: 4.267 }), shapeIndex: 100 }];
    const driver = createEngineDriver(drawHighwayRoute({ routeRestrictions }), vehicle);
    driver.gps.driveTo([0, northM], 29);
    return driver;
  }

  test('is announced to a taller RV 2 miles ahead, and again with room to stop', () => {
    const warnings = driveTo(5000, TALL_VEHICLE)
      .getTexts()
      .filter((text) => text.startsWith('Warning'));

    expect(warnings).toEqual([
      'Warning. Low clearance, 14′, in 2 miles. It is not safe for your RV.',
      'Warning. Low clearance, 14′, in half a mile. It is not safe for your RV. Stop before it.',
    ]);
  });

  test('is shown to a taller RV from the start', () => {
    expect(findVisibleHazard(driveTo(50, TALL_VEHICLE).session)?.type).toBe('restriction');
  });

  test('is never shown as fitting a taller RV', () => {
    expect(findLimitAhead(driveTo(4500, TALL_VEHICLE).session)).toBeNull();
  });

  test('is shown as a sign, without a warning, to an RV that fits', () => {
    const { session } = driveTo(4500, TEST_VEHICLE);

    expect(findVisibleHazard(session)).toBeNull();
    expect(findLimitAhead(session)?.distanceM).toBeCloseTo(500, -1);
  });
});

describe('a low bridge 400 m straight on from a turn', () => {
  function driveThrough(path: Point[], limitM = 3.353) {
    const approach: Point[] = [
      [0, 1600],
      [0, 2400],
    ];
    const approachPolylines = [encodePolyline(approach.map(convertPoint))];
    const nearbyRestrictions = [{ ...buildRestriction({ limitM }), approachPolylines }];
    const driver = createEngineDriver(drawTownRoute({ nearbyRestrictions }));
    path.forEach((point) => driver.gps.driveTo(point));
    return driver;
  }

  const countWarnings = ({ log }: ReturnType<typeof driveThrough>) =>
    log.filter(({ announcement }) => announcement.type === 'nearbyHazard').length;

  test('warns a driver who misses the turn, before the reroute', () => {
    const driver = driveThrough([[0, 2060]]);

    expect(driver.getTexts().at(-1)).toMatch(/^Warning\. Low clearance, 11′.*Stop before it\.$/);
    expect(driver.rerouteTimesMs).toEqual([]);
  });

  test('warns only once', () => {
    expect(countWarnings(driveThrough([[0, 2350]]))).toBe(1);
  });

  test('warns again on a second approach', () => {
    // prettier-ignore
    expect(countWarnings(driveThrough([[0, 2100], [0, 1990], [0, 2100]]))).toBe(2);
  });

  test('does not warn an RV that fits', () => {
    expect(countWarnings(driveThrough([[0, 2350]], 4.5))).toBe(0);
  });

  // prettier-ignore
  test.each<[string, Point[]]>([
    ['makes the turn', [[0, 2000], [500, 2000]]],
    ['is on a parallel street', [[0, 1500], [-60, 1500], [-60, 2400]]],
    ['crosses its road', [[0, 1500], [-200, 1500], [-200, 2200], [200, 2200]]],
    ['drives away from it', [[0, 1500], [-200, 1500], [-200, 2380], [0, 2380], [0, 2100]]],
  ])('does not warn a driver who %s', (_name, path) => {
    expect(countWarnings(driveThrough(path))).toBe(0);
  });
});

test('warns a driver who leaves a stop towards a low bridge, without pressing Continue', () => {
  const approachPolylines = [encodePolyline([convertPoint([0, 2000]), convertPoint([300, 2000])])];
  const nearbyRestrictions = [{ ...buildRestriction({ limitM: 3.353 }), approachPolylines }];
  const { gps, getTexts } = createEngineDriver({ ...drawTripRoute(2), nearbyRestrictions });
  gps.driveTo([0, 2000]);

  gps.driveTo([100, 2000], 7);

  expect(getTexts().at(-1)).toMatch(/^Warning\. Low clearance, 11′/);
});
