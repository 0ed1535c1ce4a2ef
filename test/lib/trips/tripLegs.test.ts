import { listLegNotices } from '@/lib/trips/describeTrip';
import { getCompleteRoute, getTripLegs, sumLegs } from '@/lib/trips/tripLegs';
import type { LegFailure } from '@/lib/trips/types';

import { buildRestriction, buildWarning } from '../../fakes/api/routes';
import { buildSection, buildStop, buildTrip, buildTripRoute } from '../../fakes/api/trips';

const { stops } = buildTrip();
const [alpha, bravo, charlie] = stops;
const tripRoute = buildTripRoute(stops);

const failure: LegFailure = {
  origin: bravo,
  destination: charlie,
  code: 'no_safe_route',
  stopIndex: 1,
  limitingRestrictions: [buildRestriction()],
};
const blockedRoute = buildTripRoute([alpha, bravo], { failures: [failure] });

test('a route from before an edit serves only the unchanged legs', () => {
  const legs = getTripLegs([alpha, bravo, buildStop('Delta', 37)], tripRoute);

  expect(legs.map(({ status }) => status)).toEqual(['routed', 'pending']);
});

test.each([
  ['reversed', [charlie, bravo, alpha]],
  ['shortened', [alpha, bravo]],
  ['extended', [...stops, buildStop('Delta', 37)]],
])('a route is not complete for %s stops', (_, editedStops) => {
  expect(getCompleteRoute(editedStops, tripRoute)).toBeNull();
});

test('a route is complete for its own stops', () => {
  expect(getCompleteRoute(stops, tripRoute)).toBe(tripRoute.sections[0]);
});

test('totals leave out a failed leg and say so', () => {
  expect(sumLegs(getTripLegs(stops, blockedRoute))).toMatchObject({
    durationS: 3600,
    isComplete: false,
  });
});

test('a failed leg names what blocks it', () => {
  const [, leg] = getTripLegs(stops, blockedRoute);

  expect(listLegNotices(leg, 'imperial')).toMatchObject([
    {
      kind: 'failure',
      title: 'No RV-safe route found',
      detail: 'In the way: 11′0″ bridge on East West Road.',
    },
  ]);
});

test('each leg lists only its own warnings and avoided restrictions', () => {
  const section = buildSection(stops, {
    warningDetails: [buildWarning({ legIndex: 1 })],
    avoidedRestrictions: [buildRestriction({ legIndex: 0 })],
  });
  const legs = getTripLegs(stops, buildTripRoute(stops, { sections: [section] }));

  expect(legs.map((leg) => listLegNotices(leg, 'imperial').map(({ kind }) => kind))).toEqual([
    ['avoidance'],
    ['warning'],
  ]);
});
