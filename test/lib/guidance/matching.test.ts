import { drawRoute, drawTripRoute, type Point } from '../../fakes/api/drawnRoutes';
import { createEngineDriver } from './support/engineDriver';

/** Drives through `path`, and returns the largest change of progress between two fixes. */
function measureLargestJumpM(routePoints: Point[], path: Point[]) {
  const { gps, session } = createEngineDriver(drawRoute([0, 0], [[{ points: routePoints }]]));
  const sendFix = gps.sendFix;
  let largestJumpM = 0;
  gps.sendFix = (...parameters) => {
    const previousM = session.state.progressM;
    sendFix(...parameters);
    if (session.state.status !== 'driving') return;
    largestJumpM = Math.max(largestJumpM, Math.abs(session.state.progressM - previousM));
  };
  path.forEach((point) => gps.driveTo(point));
  return { largestJumpM, status: session.state.status };
}

// prettier-ignore
test.each<[string, Point[], Point[]]>([
  ['out and back on one road', [[0, 1000], [0, 0]], [[0, 1000], [0, 0]]],
  [
    'out and back with fixes nearer the opposite carriageway',
    [[0, 1000], [-20, 1000], [-20, 0]],
    [[-15, 50], [-15, 990], [-5, 990], [-5, 0]],
  ],
  [
    'a cloverleaf that passes under itself',
    [[0, 600], [100, 600], [100, 500], [-500, 500]],
    [[0, 600], [100, 600], [100, 500], [-500, 500]],
  ],
  [
    'a frontage road that the route takes later, with fixes nearer to it',
    [[0, 1000], [300, 1000], [300, 100], [30, 100], [30, 900]],
    [[22, 100], [22, 900], [0, 1000], [300, 1000], [300, 100], [30, 100], [30, 900]],
  ],
])('progress never jumps on %s', (_name, routePoints, path) => {
  const { largestJumpM, status } = measureLargestJumpM(routePoints, path);

  expect(largestJumpM).toBeLessThan(60);
  expect(status).toBe('arrived');
});

test('a round trip does not arrive at its start', () => {
  const route = drawRoute([0, 0], [[{ points: [[0, 5000]] }], [{ points: [[10, 0]] }]]);
  const { gps, session } = createEngineDriver(route);

  gps.sendFix([12, 0]);

  expect(session.state).toMatchObject({ status: 'driving', legIndex: 0 });
});

test('a trip started part-way begins on the leg that the driver is near', () => {
  const { gps, session } = createEngineDriver(drawTripRoute(3));

  gps.sendFix([200, 4500]);

  expect(session.state.legIndex).toBe(2);
});

describe('stops', () => {
  test('waits at a stop without rerouting a driver who parks away from the road', () => {
    const { gps, session, rerouteTimesMs } = createEngineDriver(drawTripRoute(2));
    gps.driveTo([0, 2000]);

    gps.driveTo([250, 2000], 4);

    expect(session.state.status).toBe('atStop');
    expect(rerouteTimesMs).toEqual([]);
  });

  test('continues by itself when the driver goes on from a stop', () => {
    const { gps, session } = createEngineDriver(drawTripRoute(2));

    gps.driveTo([0, 2600]);

    expect(session.state).toMatchObject({ status: 'driving', legIndex: 1 });
    expect(session.state.progressM).toBeCloseTo(2600, -1);
  });

  test('arrives when the driver pulls in just before the destination', () => {
    const { gps, session } = createEngineDriver(drawTripRoute(1));
    gps.driveTo([0, 1920]);

    gps.driveTo([70, 1920], 4);

    expect(session.state.status).toBe('arrived');
  });
});

test('a match that stalled at a bend catches up on the road beside it', () => {
  const points: Point[] = [
    [0, 20],
    [70, 20],
    [70, -20],
    [-600, -20],
  ];
  const { gps, rerouteTimesMs } = createEngineDriver(drawRoute([0, 0], [[{ points }]]));
  gps.driveTo([0, 20], 7);

  gps.driveTo([0, -20], 7);
  gps.driveTo([-300, -20], 7);

  expect(rerouteTimesMs).toEqual([]);
});
