import { addAvoidances } from '@/lib/offlineRouting/addAvoidances';

import { DETOUR, DIRECT, drawDetourMap, type DrawnMap } from './support/drawnMap';

const PASS_OVERRIDE = { at: 'M', kind: 'hazardousPass', road_name: 'BMC', radius_m: 150 };

async function computeExplainedRoute(map: DrawnMap, stops: string) {
  return addAvoidances([map.graph], map.createRequest(stops), await map.computeRoute(stops));
}

test('a detour names the limit that it avoids', async () => {
  const route = await computeExplainedRoute(await drawDetourMap({ maxheight: '3.5' }), 'AD');

  expect(route.avoidedRestrictions).toMatchObject([
    { kind: 'height', limitM: 3.5, roadName: 'BMC', marginOnly: false, legIndex: 0 },
  ]);
});

test("the car's path is listed beside the unchanged route, with the added time", async () => {
  const map = await drawDetourMap({ maxheight: '3.5' });

  const route = await computeExplainedRoute(map, 'AD');

  const [carRoute] = route.carRoutes;
  expect([map.listNodes(route), map.listNodes({ ...route, ...carRoute })]).toEqual([
    DETOUR,
    DIRECT,
  ]);
  expect(carRoute.addedDurationS).toBeCloseTo(route.durationS - carRoute.durationS, -1);
});

test('a limit that only the safety margin closes is marked', async () => {
  const route = await computeExplainedRoute(await drawDetourMap({ maxheight: '3.85' }), 'AD');

  expect(route.avoidedRestrictions).toMatchObject([{ marginOnly: true }]);
});

test('the restriction carries the index of its leg', async () => {
  const route = await computeExplainedRoute(await drawDetourMap({ maxheight: '3.5' }), 'AaD');

  expect(route.avoidedRestrictions).toMatchObject([{ legIndex: 1 }]);
});

test('an avoided pass is listed', async () => {
  const route = await computeExplainedRoute(
    await drawDetourMap({}, { overrides: [PASS_OVERRIDE], cellSizeM: 300 }),
    'AD',
  );

  expect(route.avoidedRestrictions).toMatchObject([{ kind: 'hazardousPass' }]);
});

test.each([
  ['a limit that the RV passes', { maxheight: '4.2' }, 'AD'],
  ['the closed road on which the driver starts', { motorhome: 'no' }, 'bA'],
  ["a stop's exemption", { maxweight: '3', 'maxweight:conditional': 'none @ destination' }, 'Ab'],
])('%s is not listed as avoided', async (_, tags, stops) => {
  const route = await computeExplainedRoute(await drawDetourMap(tags), stops);

  expect(route).toMatchObject({ avoidedRestrictions: [], carRoutes: [] });
});
