import { estimateStop } from '@/lib/guidance/driveFigures';
import { getFollowCamera } from '@/lib/guidance/followCamera';

import {
  drawHighwayRoute,
  type DrawnStretch,
  drawRoute,
  drawTownRoute,
} from '../../fakes/api/drawnRoutes';
import { createEngineDriver } from './support/engineDriver';

function driveTownRouteTo(northM: number) {
  const driver = createEngineDriver(drawTownRoute());
  driver.gps.driveTo([0, northM]);
  return driver;
}

test('ignores a fix with a repeated timestamp', () => {
  const { gps, session } = driveTownRouteTo(300);
  const { fix } = session.state;

  gps.sendFix([0, 305], { timeMs: fix!.timeMs });

  expect(session.state.fix).toBe(fix);
});

test('ignores an impossible jump', () => {
  const { gps, session } = driveTownRouteTo(300);

  gps.sendFix([0, 1500]);

  expect(session.state.progressM).toBeCloseTo(300, 0);
});

test('reports a lost signal after 10 s of repeated timestamps', () => {
  const { gps, session } = driveTownRouteTo(300);
  const { timeMs } = session.state.fix!;

  for (let second = 0; second < 10; second += 1) gps.sendFix([0, 300], { timeMs });

  expect(session.state.signal).toBe('lost');
});

test('announces a lost signal once, after 10 s without a fix', () => {
  const { loseSignalFor, getTexts } = driveTownRouteTo(300);

  loseSignalFor(9);
  expect(getTexts()).not.toContain('GPS signal lost.');

  loseSignalFor(60);
  expect(getTexts().filter((text) => text === 'GPS signal lost.')).toHaveLength(1);
});

test('recovers from a stale first fix far away', () => {
  const { gps, session } = createEngineDriver(drawTownRoute());
  gps.sendFix([80_000, 0]);
  gps.point = [0, 0];

  gps.driveTo([0, 300]);

  expect(session.state.progressM).toBeCloseTo(300, 0);
});

test('gives the final prompt during a short dropout', () => {
  const { loseSignalFor, getTexts } = driveTownRouteTo(1800);

  loseSignalFor(6);

  expect(getTexts().at(-1)).toBe('Turn right onto Oak Road.');
});

test('does not assume that a turn was made during a dropout', () => {
  const { loseSignalFor, session } = driveTownRouteTo(1980);

  loseSignalFor(9);

  expect(session.state.stepIndex).toBe(0);
});

test('announces the third of three close turns during a dropout at the first', () => {
  const stretches: DrawnStretch[] = [
    { points: [[0, 500]] },
    { type: 'right', instruction: 'Turn right.', points: [[40, 500]] },
    { type: 'right', instruction: 'Turn right again.', points: [[40, 470]] },
    { type: 'left', instruction: 'Turn left.', points: [[2000, 470]] },
  ];
  const { gps, loseSignalFor, getTexts } = createEngineDriver(drawRoute([0, 0], [stretches]));
  gps.driveTo([0, 495], 7);

  loseSignalFor(5);

  expect(getTexts().at(-1)).toBe('Turn right again, then turn left.');
});

describe('in a tunnel that ends at an exit', () => {
  function enterTunnel() {
    const route = drawHighwayRoute({ tunnels: [{ startIndex: 160, endIndex: 200 }] });
    const driver = createEngineDriver(route);
    driver.gps.driveTo([0, 7990], 29);
    driver.log.length = 0;
    return driver;
  }

  test('extrapolates and announces the exit, without reporting a lost signal', () => {
    const { loseSignalFor, getTexts } = enterTunnel();

    loseSignalFor(65);

    expect(getTexts()).toEqual([
      expect.stringMatching(/^In three quarters of a mile, take exit 298/),
      expect.stringMatching(/^Take exit 298/),
    ]);
  });

  test('reports a lost signal when none returns after the tunnel', () => {
    const { loseSignalFor, session } = enterTunnel();

    loseSignalFor(90);

    expect(session.state.signal).toBe('lost');
  });

  test('returns to the true position when the vehicle was slower than estimated', () => {
    const { loseSignalFor, gps, session, rerouteTimesMs } = enterTunnel();
    loseSignalFor(65);
    gps.point = [0, 8800];

    gps.driveTo([0, 9000]);

    expect(session.state.progressM).toBeCloseTo(9000, -1);
    expect(rerouteTimesMs).toEqual([]);
  });
});

describe('standing still', () => {
  function standWithNoise({ gps }: ReturnType<typeof createEngineDriver>, onFix = () => {}) {
    for (let second = 0; second < 120; second += 1) {
      const point: [number, number] = [8 * Math.cos(second), 1990 + 12 * Math.sin(second)];
      gps.sendFix(point, { speedMps: 0.4, headingDeg: (second * 77) % 360 });
      onFix();
    }
  }

  test('neither turns nor moves the arrow', () => {
    const driver = driveTownRouteTo(1990);
    const cameras = new Set<string>();

    standWithNoise(driver, () => cameras.add(JSON.stringify(getFollowCamera(driver.session))));

    expect(cameras.size).toBe(1);
  });

  test('moves the ETA', () => {
    const driver = driveTownRouteTo(1990);
    const { arrivalMs } = estimateStop(driver.session, 0);

    standWithNoise(driver);

    expect(estimateStop(driver.session, 0).arrivalMs - arrivalMs).toBeCloseTo(120_000);
  });
});
