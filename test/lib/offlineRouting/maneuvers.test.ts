import type { Route } from '@/lib/offlineRouting/types';

import { drawMap, listWarningKinds } from './support/drawnMap';

const CROSSROADS = `
      C
      |
  A---B---D
      |
      E`;

function listInstructions(route: Route): string[] {
  return route.maneuvers.map((maneuver) => maneuver.instruction);
}

function listTypes(route: Route): string[] {
  return route.maneuvers.map((maneuver) => maneuver.type);
}

test('a turn names the road and lies at its junction', async () => {
  const ways = { ABD: { name: 'Main Street' }, CBE: { name: 'Cañon Road' } };
  const map = await drawMap(CROSSROADS, ways);

  const route = await map.computeRoute('AC');

  expect(listInstructions(route)).toEqual([
    'Drive east on Main Street.',
    'Turn left onto Cañon Road.',
    'Arrive at your destination.',
  ]);
  expect(map.getNodeAt(route, route.maneuvers[1].shapeIndex)).toBe('B');
});

test("each maneuver holds the distance after it, and they add up to the route's", async () => {
  const map = await drawMap(CROSSROADS, { ABD: {}, CBE: {} });

  const route = await map.computeRoute('AE');

  expect(route.maneuvers.map((maneuver) => maneuver.distanceM)).toEqual([400, 200, 0]);
  expect(route.distanceM).toBe(600);
});

test('crossing a junction on the same road needs no instruction', async () => {
  const map = await drawMap(CROSSROADS, { ABD: {}, CBE: {} });

  expect(listTypes(await map.computeRoute('AD'))).toEqual(['depart', 'arrive']);
});

test('a bend without a junction needs no instruction', async () => {
  const map = await drawMap(CROSSROADS, { AB: {}, BC: {} });

  expect(listTypes(await map.computeRoute('AC'))).toEqual(['depart', 'arrive']);
});

test('a fork says which side to keep', async () => {
  const drawing = `
            C
    A---B
            D`;
  const map = await drawMap(drawing, { AB: {}, BC: {}, BD: {} });

  expect(listTypes(await map.computeRoute('AD'))).toEqual(['depart', 'keepRight', 'arrive']);
});

test('a turn marks the lanes that lead into it', async () => {
  const approach = { oneway: 'yes', 'turn:lanes': 'left|left;through|right' };
  const map = await drawMap(CROSSROADS, { AB: approach, BD: {}, CBE: {} });

  const [, turn] = (await map.computeRoute('AC')).maneuvers;

  expect(turn.lanes).toEqual(['left', 'left;through', 'right']);
  expect(turn.laneDetails.map((lane) => lane.activeDirection)).toEqual(['left', 'left', null]);
});

test('lanes follow the direction of travel', async () => {
  const approach = { 'turn:lanes:forward': 'left|through', 'turn:lanes:backward': 'through|right' };
  const map = await drawMap(CROSSROADS, { BA: approach, BD: {}, CBE: {} });

  const [, turn] = (await map.computeRoute('AE')).maneuvers;

  expect(turn.laneDetails.map((lane) => lane.usable)).toEqual([false, true]);
});

describe('on a motorway', () => {
  const drawInterchange = () => {
    const drawing = `
      A-------B-------------C-------D
                    E
                    |
                    F`;
    const link = { highway: 'motorway_link', oneway: 'yes', name: null };
    const ways = {
      ABCD: { highway: 'motorway', oneway: 'yes', ref: 'I 17', name: null },
      BE: { ...link, 'destination:ref': 'AZ 179', destination: 'Sedona' },
      EC: link,
      EF: { name: 'Oak Road' },
    };
    return drawMap(drawing, ways, { nodes: { B: { highway: 'motorway_junction', ref: '298' } } });
  };

  test('an exit has its number and destinations', async () => {
    const map = await drawInterchange();

    const [, exit] = (await map.computeRoute('AF')).maneuvers;

    expect(exit).toMatchObject({
      type: 'exitRight',
      exitNumber: '298',
      toward: ['AZ 179', 'Sedona'],
      instruction: 'Take exit 298 on the right toward AZ 179/Sedona.',
    });
  });

  test('passing an exit needs no instruction', async () => {
    const map = await drawInterchange();

    expect(listTypes(await map.computeRoute('AD'))).toEqual(['depart', 'arrive']);
  });

  test('an entrance is a ramp and a merge', async () => {
    const map = await drawInterchange();

    expect(listInstructions(await map.computeRoute('FD')).slice(1, 3)).toEqual([
      'Take the ramp on the right onto I 17.',
      'Merge onto I 17.',
    ]);
  });
});

test('a roundabout counts its exits', async () => {
  const drawing = `
          H
          E
    A---B   D---G
          C
          F`;
  const ways = { AB: {}, BCDEB: { junction: 'roundabout' }, CF: {}, DG: {}, EH: {} };
  const map = await drawMap(drawing, ways, { cellSizeM: 20 });

  const [, entry, exit] = (await map.computeRoute('AH')).maneuvers;

  expect(entry).toMatchObject({ type: 'roundaboutEnter', roundaboutExit: 3, roadName: 'EH' });
  expect(exit.type).toBe('roundaboutExit');
});

test('two turns across a median are one U-turn', async () => {
  const drawing = `
    F---------E---D
    A---------B---C`;
  const oneWay = { oneway: 'yes' };
  const map = await drawMap(drawing, { ABC: oneWay, DEF: oneWay, BE: {} }, { cellSizeM: 20 });

  expect(listTypes(await map.computeRoute('AF'))).toEqual(['depart', 'uturnLeft', 'arrive']);
});

test('a slip lane and its end are one turn', async () => {
  const drawing = `
    A----B----C----D
            E
              F
              |
              G`;
  const link = { highway: 'secondary_link', oneway: 'yes', name: null };
  const map = await drawMap(drawing, { ABCD: {}, BEF: link, CFG: {} }, { cellSizeM: 10 });

  expect(listInstructions(await map.computeRoute('AG')).slice(1, -1)).toEqual([
    'Turn right onto CFG.',
  ]);
});

test('a ferry has two maneuvers and a warning', async () => {
  const map = await drawMap('A--B----C--D', {
    AB: {},
    BC: { highway: null, route: 'ferry', motorcar: 'yes' },
    CD: {},
  });

  const route = await map.computeRoute('AD');

  expect(listTypes(route)).toEqual(['depart', 'ferryEnter', 'ferryExit', 'arrive']);
  expect(listWarningKinds(route)).toEqual(['ferry']);
});

test('an arrival names the stop and its side', async () => {
  const map = await drawMap('A------B\n     a', { AB: {} }, { cellSizeM: 30 });
  const stops = [map.positions.A, { ...map.positions.a, label: 'Pine Flat' }];

  const route = await map.computeRoute('', { stops });

  expect(listInstructions(route)[1]).toBe('Arrive at Pine Flat, on the right.');
});

test('a stop over 100 m from the road is a warning', async () => {
  const map = await drawMap('A------B\n\n     a', { AB: {} });

  expect((await map.computeRoute('Aa')).warningDetails).toMatchObject([
    { kind: 'stopOffset', distanceM: expect.closeTo(200, -1) },
  ]);
});

test('posted speeds and tunnels are spans of the polyline', async () => {
  const map = await drawMap('A--B--C--D', {
    AB: { maxspeed: '45 mph' },
    BC: { tunnel: 'yes' },
    CD: {},
  });

  const route = await map.computeRoute('AD');

  const describeSpan = (span: { startIndex: number; endIndex: number }) =>
    map.getNodeAt(route, span.startIndex) + map.getNodeAt(route, span.endIndex);
  expect(route.speedLimits.map((span) => [describeSpan(span), span.speedKph])).toEqual([
    ['AB', 72],
  ]);
  expect(route.tunnels.map(describeSpan)).toEqual(['BC']);
});

test('each leg departs and arrives, and starts one index after the last', async () => {
  const map = await drawMap(CROSSROADS, { ABD: {}, CBE: {} });

  const route = await map.computeRoute('ADA');

  expect(listTypes(route)).toEqual(['depart', 'arrive', 'depart', 'arrive']);
  expect(route.legs[1].startIndex).toBe(route.legs[0].endIndex + 1);
});

test('two stops at one position make a route without length', async () => {
  const map = await drawMap('A--a--B', { AB: {} });

  const route = await map.computeRoute('aa');

  expect([route.distanceM, listTypes(route)]).toEqual([0, ['depart', 'arrive']]);
});
