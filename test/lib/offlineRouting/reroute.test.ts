import { computeOfflineRoute } from '@/lib/offlineRouting/computeOfflineRoute';
import type { Route, RouteRequest } from '@/lib/offlineRouting/types';

import { drawMap, type DrawnMap, type MapOptions, type Tags } from './support/drawnMap';

const SOUTH = 180;

/** The route runs along the top. The driver is at `w`, after a wrong turn at B. */
const DRAWING = `
  A---B---C---D---E-e-F---G---------------------------H
      w   |       |   |                               |
      J---K       L---M                               N`;

function drawRoads(bridgeTags: Tags = {}, options: MapOptions = {}) {
  const road = { name: 'Main Road' };
  const ways = { ABCDE: road, EF: { ...road, ...bridgeTags }, FGHN: road, BJKC: {}, ELMF: {} };
  return drawMap(DRAWING, ways, { cellSizeM: 300, ...options });
}

function reroute(map: DrawnMap, route: Route, stops: string, fields: Partial<RouteRequest> = {}) {
  const currentRoute = { route, shapeIndex: 0 };
  return map.computeRoute(stops, { headingDeg: SOUTH, ...fields }, { currentRoute });
}

/** Marks the instructions, so that a test can tell which ones a reroute kept. */
function markInstructions(route: Route): Route {
  const maneuvers = route.maneuvers.map((maneuver) => ({ ...maneuver, instruction: 'kept' }));
  return { ...route, maneuvers };
}

function listKeptTypes(route: Route): string[] {
  return route.maneuvers
    .filter(({ instruction }) => instruction === 'kept')
    .map(({ type }) => type);
}

test('a wrong turn rejoins the route and keeps the instructions ahead', async () => {
  const map = await drawRoads();
  const original = markInstructions(await map.computeRoute('AN'));

  const route = await reroute(map, original, 'wN');

  expect(map.listNodes(route)).toBe('JKCDEFGHN');
  expect(listKeptTypes(route)).toEqual(['arrive']);
});

test('a spliced route has the figures and indexes of a full search', async () => {
  const map = await drawRoads({ maxheight: '4.5', maxspeed: '30 mph' });
  const expected = await map.computeRoute('wN', { headingDeg: SOUTH });

  const route = await reroute(map, await map.computeRoute('AN'), 'wN');

  expect(route.polyline).toBe(expected.polyline);
  expect(route.distanceM).toBeCloseTo(expected.distanceM, -1);
  expect(route.durationS / expected.durationS).toBeCloseTo(1, 1);
  expect(route.routeRestrictions).toEqual(expected.routeRestrictions);
  expect(route.speedLimits).toEqual(expected.speedLimits);
  expect(route.maneuvers.map(({ shapeIndex }) => shapeIndex)).toEqual(
    expected.maneuvers.map(({ shapeIndex }) => shapeIndex),
  );
});

test('the route ahead is not kept where the active RV is too tall for it', async () => {
  const map = await drawRoads({ maxheight: '4' });
  const original = await map.computeRoute('AN');

  const route = await reroute(map, original, 'wN', { heightM: 4.1 });

  expect(map.listNodes(route)).toBe('JKCDELMFGHN');
});

test('a limit that only the current route knows is avoided too', async () => {
  const newerMap = await drawRoads({ maxheight: '4' });
  const olderMap = await drawRoads();
  const original = await newerMap.computeRoute('AN');

  const route = await reroute(olderMap, original, 'wN', { heightM: 4.1 });

  expect(olderMap.listNodes(route)).toBe('JKCDELMFGHN');
});

test('a limit beside the route that only the current route knows is avoided', async () => {
  const overrides = [{ at: 'e', kind: 'height', limit_m: 3, road_name: 'Main Road' }];
  const newerMap = await drawRoads({}, { overrides });
  const olderMap = await drawRoads();
  const original = await newerMap.computeRoute('AN');

  const route = await reroute(olderMap, original, 'wG');

  expect(olderMap.listNodes(route)).toBe('JKCDELMFG');
});

test('the route ahead is not kept through an excluded point', async () => {
  const map = await drawRoads();
  const original = await map.computeRoute('AN');

  const route = await reroute(map, original, 'wN', { excludedPoints: [map.positions.e] });

  expect(map.listNodes(route)).toBe('JKCDELMFGHN');
});

test('a reroute never joins the route past an unvisited stop', async () => {
  const map = await drawRoads();
  const original = await map.computeRoute('ABN');

  const route = await reroute(map, original, 'wBN');

  expect(map.listNodes(route)).toBe('JKCBCDEFGHN');
});

test('later legs are kept', async () => {
  const map = await drawRoads();
  const original = markInstructions(await map.computeRoute('AGN'));

  const route = await reroute(map, original, 'wGN');

  expect(listKeptTypes(route)).toEqual(['arrive', 'depart', 'arrive']);
});

test('a later leg that the active RV is too tall for is searched again', async () => {
  const map = await drawRoads({ maxheight: '4' });
  const original = await map.computeRoute('ADN');

  const route = await reroute(map, original, 'wDN', { heightM: 4.1 });

  expect(map.listNodes(route)).toBe('JKCDELMFGHN');
});

test('a driver who has nearly reached a far stop by another road is not sent back', async () => {
  const drawing = `
    A-B-C-------------------H
      J-w-------------------N`;
  const map = await drawMap(drawing, { ABCH: {}, BJ: {}, JN: {}, HN: {} }, { cellSizeM: 1000 });
  const original = await map.computeRoute('AH');

  expect(map.listNodes(await reroute(map, original, 'wH', { headingDeg: 90 }))).toBe('NH');
});

test('a skipped stop is left out', async () => {
  const map = await drawRoads();
  const original = await map.computeRoute('ALN');

  const route = await reroute(map, original, 'wN');

  expect(map.listNodes(route)).toBe('JKCDEFGHN');
});

test('a new destination ignores the route ahead', async () => {
  const map = await drawRoads();
  const original = await map.computeRoute('AN');

  expect(map.listNodes(await reroute(map, original, 'wL'))).toBe('JKCDEL');
});

test('a reroute works when the destination lies outside the pack', async () => {
  const wholeMap = await drawRoads();
  const { graph } = await drawRoads({}, { corridor: 'AJE' });
  const currentRoute = { route: await wholeMap.computeRoute('AN'), shapeIndex: 0 };
  const request = wholeMap.createRequest('wN', { headingDeg: SOUTH });

  const route = await computeOfflineRoute([graph], request, { routeId: 'route-id', currentRoute });

  expect(wholeMap.listNodes(route)).toBe('JKCDEFGHN');
});
