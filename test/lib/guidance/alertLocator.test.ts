import { createAlertLocator } from '@/lib/guidance/alertLocator';
import { buildRoutePlan } from '@/lib/guidance/routePlan';
import type { Route } from '@/lib/guidance/types';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';

import { drawRoute, drawTownRoute, type Point } from '../../fakes/api/drawnRoutes';
import { buildWorkZone } from '../../fakes/api/traffic';

/** The stretches of `route` that `alert` covers, rounded to 100 m. */
function findSpansM(route: Route, alert: TrafficAlert): number[][] {
  const { locateAlerts } = createAlertLocator(buildRoutePlan(route), 0, Infinity);
  return locateAlerts([alert]).map(({ startM, endM }) =>
    [startM, endM].map((alongM) => Math.round(alongM / 100) * 100),
  );
}

// prettier-ignore
test.each<[string, Point[], Partial<TrafficAlert>, number[][]]>([
  ['in the direction of travel', [[0, 500], [0, 1500]], { headingDeg: 0 }, [[500, 1500]]],
  ['that the route joins part-way', [[-3000, 2000], [1000, 2000]], { headingDeg: 90 }, [[2000, 3000]]],
  ['that the route leaves part-way', [[0, 1000], [0, 6000]], { headingDeg: 0 }, [[1000, 2000]]],
  ['for both directions, drawn against the route', [[0, 1500], [0, 500]], {}, [[500, 1500]]],
  ['that gives only its ends, around a bend', [[0, 1000], [700, 2000]], {}, [[1000, 2700]]],
  ['for the opposite direction', [[0, 1500], [0, 500]], { headingDeg: 180 }, []],
  ['on a road that crosses the route', [[-500, 1000], [500, 1000]], {}, []],
  ['on a frontage road', [[20, 500], [20, 1500]], { roadName: 'Frontage Road' }, []],
])('a work zone %s', (_name, points, values, expected) => {
  expect(findSpansM(drawTownRoute(), buildWorkZone(points, values))).toEqual(expected);
});

// prettier-ignore
test('a work zone that the route passes twice is two stretches', () => {
  const route = drawRoute([0, 0], [[{ points: [[0, 5000], [0, 0]] }]]);

  expect(findSpansM(route, buildWorkZone([[0, 1000], [0, 2000]]))).toEqual([[1000, 2000], [8000, 9000]]);
});
