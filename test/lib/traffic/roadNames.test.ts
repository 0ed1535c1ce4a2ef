import { canBeSameRoad } from '@/lib/traffic/roadNames';

test.each([
  ['SR-260', ['AZ 260'], true],
  ['I-17 Northbound', ['I 17', 'Black Canyon Freeway'], true],
  ['35TH AVE', ['North 35th Avenue'], true],
  ['', ['Main Street'], true],
  ['I-17', [], true],
  ['AZ 260', ['AZ 89A'], false],
  ['35TH AVE', ['North 19th Avenue'], false],
  ['W Thomas Rd', ['I 17'], false],
])('"%s" on a route along %j: %s', (alertRoadName, routeRoadNames, expected) => {
  expect(canBeSameRoad(alertRoadName, routeRoadNames)).toBe(expected);
});
