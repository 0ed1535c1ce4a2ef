import { describeDay, describeTripDates } from '@/lib/trips/describeTrip';
import { getDrivingDays } from '@/lib/trips/drivingDays';
import { getTripLegs } from '@/lib/trips/tripLegs';
import type { Trip } from '@/lib/trips/types';

import { buildSection, buildStop, buildTrip, buildTripRoute } from '../../fakes/api/trips';

const HOUR_S = 3600;

/** Legs of 1, 1 and 4 hours, with two nights at Bravo. */
const stops = [
  buildStop('Alpha', 34),
  buildStop('Bravo', 35, { nights: 2 }),
  buildStop('Charlie', 36),
  buildStop('Delta', 40),
];

function getDays(values: Partial<Trip>, tripRoute = buildTripRoute(stops)) {
  return getDrivingDays(buildTrip({ stops, ...values }), getTripLegs(stops, tripRoute));
}

test('a stop with nights ends a day', () => {
  expect(getDays({})).toMatchObject([
    { dayNumber: 1, firstStopIndex: 0, lastStopIndex: 1, durationS: HOUR_S },
    { dayNumber: 3, firstStopIndex: 1, lastStopIndex: 3, durationS: 5 * HOUR_S },
  ]);
});

test('dates are calendar days, also across a change of clocks', () => {
  expect(getDays({ startDate: '2027-03-13' }).map(describeDay)).toEqual([
    'Day 1 · Sat, Mar 13',
    'Day 3 · Mon, Mar 15',
  ]);
});

test('the dates of a trip over New Year give both years', () => {
  expect(describeTripDates({ stops, startDate: '2027-12-31' })).toBe('Dec 31, 2027 – Jan 2, 2028');
});

test('a time limit marks the point where the day runs over', () => {
  const [firstDay, secondDay] = getDays({ dailyLimitS: 3 * HOUR_S });

  expect(firstDay.overrun).toBeNull();
  expect(secondDay.overrun).toMatchObject({
    legIndex: 2,
    excessAmount: 2 * HOUR_S,
    point: { lat: expect.closeTo(38, 3) },
  });
});

test('a distance limit marks the point where the day runs over', () => {
  const [firstDay] = getDays({ dailyLimitM: 55_598 });

  expect(firstDay.overrun?.point.lat).toBeCloseTo(34.5, 3);
});

test('a day that equals the limit does not run over', () => {
  expect(getDays({ dailyLimitS: 5 * HOUR_S }).map((day) => day.overrun)).toEqual([null, null]);
});

test('the point follows the speed of each stretch', () => {
  const section = buildSection(stops);
  const { distanceM } = section.legs[0];
  const [maneuver] = section.maneuvers;
  section.maneuvers = [{ ...maneuver, distanceM: distanceM / 4, durationS: HOUR_S }];

  const [firstDay] = getDays(
    { dailyLimitS: HOUR_S / 2 },
    buildTripRoute(stops, { sections: [section] }),
  );

  expect(firstDay.overrun?.point.lat).toBeCloseTo(34.125, 3);
});

test('no point is marked after a leg without a route', () => {
  const [, secondDay] = getDays({ dailyLimitS: HOUR_S }, buildTripRoute(stops.slice(2)));

  expect(secondDay.overrun).toBeNull();
});
