import {
  findRouteViolations,
  getRestrictionEffect,
  isClosedByMarginOnly,
  type RestrictionRule,
  type Vehicle,
} from '@/lib/offlineRouting/restrictions';
import type { Route } from '@/lib/offlineRouting/types';

import sharedCases from '../../../server/tests/routing/restriction_cases.json';

const VEHICLE: Route['vehicle'] = {
  heightM: 3.8,
  lengthM: 11,
  weightKg: 9000,
  widthM: 2.5,
  type: 'classA',
  towing: false,
  carriesPropane: true,
};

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
  const route = { vehicle: VEHICLE, routeRestrictions: [createClearance(4), createClearance(4.5)] };

  expect(findRouteViolations(route, { ...VEHICLE, heightM: 4.1 })).toEqual([createClearance(4)]);
});

test("a limit that the route's own vehicle may pass is no violation", () => {
  const route = {
    vehicle: VEHICLE,
    routeRestrictions: [{ ...createClearance(3), destinationOnly: true }],
  };

  expect(findRouteViolations(route, VEHICLE)).toEqual([]);
});

test.each([
  [3.85, true],
  [3.8, true],
  [3.79, false],
])('only the margin closes a %s m clearance to a 3.8 m vehicle: %s', (limitM, expected) => {
  expect(isClosedByMarginOnly(createClearance(limitM), VEHICLE)).toBe(expected);
});
