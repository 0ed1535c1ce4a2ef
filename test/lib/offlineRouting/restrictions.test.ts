import {
  findRouteViolations,
  getRestrictionEffect,
  isClosedByMarginOnly,
  type RestrictionRule,
  type Vehicle,
} from '@/lib/offlineRouting/restrictions';
import type { Route } from '@/lib/offlineRouting/types';

import sharedCases from '../../../server/tests/routing/restriction_cases.json';
import { MOTORHOME } from './support/drawnMap';

function createClearance(limitM: number): Route['routeRestrictions'][number] {
  return {
    kind: 'height',
    limitM,
    limitKg: null,
    lat: 0,
    lng: 0,
    roadName: null,
    structure: 'road',
    appliesTo: 'all',
    destinationOnly: false,
    shapeIndex: 0,
  };
}

test.each(sharedCases)("the server's case: $name", ({ restriction, vehicle, expectedEffect }) => {
  expect(getRestrictionEffect(restriction as RestrictionRule, vehicle as Vehicle)).toBe(
    expectedEffect,
  );
});

test('a route is violated by the limits that only the taller vehicle exceeds', () => {
  const route = {
    vehicle: MOTORHOME,
    routeRestrictions: [createClearance(4), createClearance(4.5)],
  };

  expect(findRouteViolations(route, { ...MOTORHOME, heightM: 4.1 })).toEqual([createClearance(4)]);
});

test("a limit that the route's own vehicle may pass is no violation", () => {
  const route = {
    vehicle: MOTORHOME,
    routeRestrictions: [{ ...createClearance(3), destinationOnly: true }],
  };

  expect(findRouteViolations(route, MOTORHOME)).toEqual([]);
});

test.each([
  [3.85, true],
  [3.8, true],
  [3.79, false],
])('only the margin closes a %s m clearance to a 3.8 m vehicle: %s', (limitM, expected) => {
  expect(isClosedByMarginOnly(createClearance(limitM), MOTORHOME)).toBe(expected);
});
