import { describeLanes } from '@/lib/guidance/describeAnnouncement';
import { describeSpokenDistance, expandUnitSymbols } from '@/lib/guidance/spokenQuantities';
import { expandRouteNumbers } from '@/lib/guidance/spokenText';

import {
  drawHighwayRoute,
  type DrawnStretch,
  drawRoute,
  drawTownRoute,
} from '../../fakes/api/drawnRoutes';
import { createEngineDriver } from './support/engineDriver';

test('guides a town drive from departure to arrival', () => {
  const { gps, getTexts } = createEngineDriver(drawTownRoute());

  gps.driveTo([0, 2000]);
  gps.driveTo([2000, 2000]);

  expect(getTexts()).toEqual([
    'Drive north on Main Street.',
    'In a quarter mile, turn right onto Oak Road.',
    'Turn right onto Oak Road.',
    'In a quarter mile, arrive at your destination.',
    'Arrive at your destination.',
    'You have arrived at your destination.',
  ]);
});

describe('at highway speed', () => {
  function driveToExit() {
    const driver = createEngineDriver(drawHighwayRoute());
    driver.gps.driveTo([0, 10_000], 29);
    return driver;
  }

  test('gives each prompt once', () => {
    expect(driveToExit().getTexts()).toEqual([
      'Drive north on I 17.',
      'Continue on I 17 for 6 miles.',
      'In 2 miles, take exit 298 onto AZ 89A toward Sedona.',
      'In three quarters of a mile, take exit 298 onto AZ 89A toward Sedona. Use the right lane.',
      'Take exit 298 onto AZ 89A toward Sedona.',
    ]);
  });

  test('gives the first prompt at least 2 miles ahead', () => {
    const prompt = driveToExit().log.find(({ text }) => text.includes('exit 298'))!;

    expect(10_000 - prompt.progressM).toBeGreaterThanOrEqual(3219);
  });

  test('gives lane advice at least 30 s ahead', () => {
    const prompt = driveToExit().log.find(({ text }) => text.includes('right lane'))!;

    expect((10_000 - prompt.progressM) / 29).toBeGreaterThanOrEqual(30);
  });
});

test('does not repeat a prompt in stop-and-go traffic', () => {
  const { gps, getTexts } = createEngineDriver(drawTownRoute());

  for (let northM = 1400; northM <= 2000; northM += 50) {
    gps.driveTo([0, northM], northM % 100 === 0 ? 15 : 3);
    gps.standFor(5);
  }

  expect(getTexts().filter((text) => text.includes('Oak Road'))).toHaveLength(2);
});

describe('two close maneuvers', () => {
  const stretches: DrawnStretch[] = [
    { points: [[0, 1000]] },
    { type: 'right', instruction: 'Turn right onto Oak Road.', points: [[80, 1000]] },
    { type: 'left', instruction: 'Turn left onto Elm Street.', points: [[80, 3000]] },
  ];

  function driveThroughBoth(redLightS: number) {
    const { gps, getTexts } = createEngineDriver(drawRoute([0, 0], [stretches]));
    gps.driveTo([0, 990]);
    gps.standFor(redLightS);
    gps.driveTo([80, 1000]);
    gps.driveTo([80, 1200]);
    return getTexts().slice(2);
  }

  test('are one prompt with "then"', () => {
    expect(driveThroughBoth(0)).toEqual([
      'Turn right onto Oak Road, then turn left onto Elm Street.',
    ]);
  });

  test('get a reminder of the second after a red light', () => {
    expect(driveThroughBoth(60).at(-1)).toBe('Turn left onto Elm Street.');
  });
});

test('a roundabout is one step, which stays current until its exit', () => {
  const route = drawRoute(
    [0, 0],
    [
      [
        { points: [[0, 1000]] },
        { type: 'roundaboutEnter', instruction: 'Take the 2nd exit.', points: [[0, 1080]] },
        { type: 'roundaboutExit', instruction: 'Exit the roundabout.', points: [[0, 3000]] },
      ],
    ],
  );
  const { gps, session, getTexts } = createEngineDriver(route);

  gps.driveTo([0, 1070]);

  expect(session.state.stepIndex).toBe(0);
  expect(getTexts().join()).not.toContain('Exit the roundabout');
});

test.each([
  ['100', 'Use the left lane.'],
  ['0011', 'Use the right 2 lanes.'],
  ['010', 'Use the middle lane.'],
  ['0100', 'Use lane 2 from the left.'],
  ['01100', 'Use lanes 2 to 3 from the left.'],
  ['11', null],
  ['101', null],
  ['', null],
])('usable lanes %s are described as %s', (flags, expected) => {
  const lanes = [...flags].map((flag) => ({
    directions: [],
    usable: flag === '1',
    activeDirection: null,
  }));

  expect(describeLanes(lanes)).toBe(expected);
});

test.each([
  ['I 17', 'Interstate 17'],
  ['AZ 89A', 'Arizona 89 A'],
  ['Take I-40 West.', 'Take Interstate 40 West.'],
  ['US 89/VT 30/West River Road', 'U S 89, Vermont 30, West River Road'],
  ['NE 8th Street', 'NE 8th Street'],
  ['N 19 Avenue', 'N 19 Avenue'],
  ['29 1/2 Road', '29 1/2 Road'],
])('"%s" is spoken as "%s"', (text, expected) => {
  expect(expandRouteNumbers(text)).toBe(expected);
});

test.each([
  ['11′1″, in', '11 feet 1 inch, in'],
  ['11′ ahead', '11 feet ahead'],
  ['3.5 m, in 2 miles', '3.5 meters, in 2 miles'],
  ['10,000 lb', '10,000 pounds'],
])('the limit "%s" is spoken as "%s"', (text, expected) => {
  expect(expandUnitSymbols(text)).toBe(expected);
});

test.each([
  [10, 'imperial', '100 feet'],
  [800, 'imperial', 'half a mile'],
  [1600, 'imperial', '1 mile'],
  [2400, 'imperial', '1.5 miles'],
  [240, 'metric', '250 meters'],
  [990, 'metric', '1 kilometer'],
  [3250, 'metric', '3 kilometers'],
] as const)('%d m in %s units is spoken as %s', (distanceM, unitSystem, expected) => {
  expect(describeSpokenDistance(distanceM, unitSystem)).toBe(expected);
});

test('the third of three close turns is announced before the second is reached', () => {
  const route = drawRoute(
    [0, 0],
    [
      [
        { points: [[0, 300]] },
        { type: 'right', roadName: 'Oak Road', points: [[12, 300]] },
        { type: 'left', roadName: 'Elm Street', points: [[12, 322]] },
        { type: 'right', roadName: 'Ash Avenue', points: [[900, 322]] },
      ],
    ],
  );
  const { gps, log } = createEngineDriver(route);

  gps.driveTo([0, 300], 6);
  gps.driveTo([6, 300], 6);

  expect(log.at(-1)?.announcement).toMatchObject({
    thenStep: { maneuver: { roadName: 'Ash Avenue' } },
  });
});
