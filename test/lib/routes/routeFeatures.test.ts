import {
  createRouteLineFeatures,
  createStopFeatures,
  getRouteBounds,
} from '@/lib/routes/routeFeatures';

import { buildCarRoute, buildRestriction, buildRoute, buildWarning } from '../../fakes/api/routes';

const STOP = { lat: 38, lng: -116 };

test('a warning at one point draws no stretch', () => {
  const route = buildRoute({
    carRoutes: [buildCarRoute(60)],
    warningDetails: [buildWarning(), buildWarning({ kind: 'uTurn', startIndex: 1, endIndex: 1 })],
  });

  const { features } = createRouteLineFeatures([route]);

  expect(features.map(({ properties }) => properties?.kind)).toEqual(['car', 'route', 'warning']);
});

test.each([
  [2, ['origin', 'destination']],
  [3, ['1', '2', '3']],
])('%i stops are marked %j', (stopCount, expectedMarks) => {
  const { features } = createStopFeatures(Array(stopCount).fill(STOP));

  expect(features.map(({ properties }) => properties?.number || properties?.image)).toEqual(
    expectedMarks,
  );
});

test("a route's bounds include what it avoids", () => {
  const route = buildRoute({ avoidedRestrictions: [buildRestriction({ lat: 38.4 })] });

  expect(getRouteBounds(route)).toEqual([-116.2, 38.4, -116.1, 38.65]);
});
