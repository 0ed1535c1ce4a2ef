import {
  describeRestriction,
  describeRouteError,
  describeWarning,
  formatRestrictionSign,
  listAvoidanceNotices,
} from '@/lib/routes/describeRoute';
import { parseDestination } from '@/lib/routes/destination';
import { RouteError } from '@/lib/routes/routeError';

import { buildCarRoute, buildRestriction, buildRoute, buildWarning } from '../../fakes/api/routes';

const WEIGHT_LIMIT = { kind: 'weight', limitM: null, limitKg: 7257 } as const;

test.each([
  [{}, '11′0″ bridge on East West Road', '11′0″'],
  [{ structure: 'road', limitM: 4.089, roadName: null }, '13′5″ clearance', '13′5″'],
  [{ limitM: null }, 'Low clearance on East West Road', 'Low'],
  [WEIGHT_LIMIT, '16,000 lb weight limit on East West Road', '16,000 lb'],
  [{ kind: 'length', limitM: 15.24, roadName: null }, '50′ length limit', '50′ long'],
  [{ kind: 'motorhomeBan', limitM: null, roadName: null }, 'Motorhome ban', 'No RVs'],
] as const)('restriction %j reads "%s"', (values, description, sign) => {
  const restriction = buildRestriction(values);

  expect(describeRestriction(restriction, 'imperial')).toBe(description);
  expect(formatRestrictionSign(restriction, 'imperial')).toBe(sign);
});

test('a limit follows the metric setting', () => {
  expect(describeRestriction(buildRestriction(), 'metric')).toBe('3.35 m bridge on East West Road');
});

test("a leg's added time is shown once, and equal restrictions are merged", () => {
  const route = buildRoute({
    avoidedRestrictions: [buildRestriction(), buildRestriction(), buildRestriction(WEIGHT_LIMIT)],
    carRoutes: [buildCarRoute(420)],
  });

  expect(listAvoidanceNotices(route, 'imperial').map(({ title }) => title)).toEqual([
    'Avoids 11′0″ bridge on East West Road, +7 min',
    'Avoids 16,000 lb weight limit on East West Road',
  ]);
});

test('a road that only the margin closes is explained', () => {
  const avoidedRestrictions = [buildRestriction({ limitM: 4.089, marginOnly: true })];

  const [notice] = listAvoidanceNotices(buildRoute({ avoidedRestrictions }), 'imperial');

  expect(notice.detail).toMatch(/your 13′4″ RV.*4 inches/);
});

test('a pass warning names the road and its length', () => {
  const { title, detail } = describeWarning(buildWarning(), 'imperial');

  expect(title).toBe('Steep, winding pass on Ophir Pass Road');
  expect(detail).toMatch(/^3.0 mi /);
});

test('an origin outside the road data is not blamed on the destination', () => {
  expect(describeRouteError(new RouteError('outside_coverage', [], 0)).message).toMatch(
    /starting point/,
  );
});

test.each([{}, { lat: '', lng: '' }, { lat: '91', lng: '0' }, { lat: '35', lng: 'west' }])(
  'link parameters %j are no destination',
  (parameters) => {
    expect(parseDestination(parameters)).toBeNull();
  },
);
