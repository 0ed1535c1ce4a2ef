import type { Campground } from '@/lib/campgrounds/types';
import type { DayOverrun } from '@/lib/trips/drivingDays';
import { rankSuggestions, selectCandidates } from '@/lib/trips/overnightSuggestions';

import { buildCampground } from '../../fakes/api/directoryBuilders';
import { buildStop } from '../../fakes/api/trips';

const MINUTE_S = 60;

const overrun: DayOverrun = {
  limit: { measure: 'durationS', amount: 180 * MINUTE_S },
  excessAmount: 120 * MINUTE_S,
  legIndex: 0,
  point: { lat: 35, lng: -111 },
  amountBeforeLeg: 0,
};

function selectIds(parks: Partial<Campground>[]): string[] {
  const stops = [buildStop('Alpha', 34, { campgroundId: 'visited' })];
  const query = { tripId: 'trip-1', stops, overrun, rv: { lengthM: 12, type: 'classA' } } as const;
  return selectCandidates(parks.map(buildCampground), query).map(({ id }) => id);
}

function rankIds(rows: [id: string, rating: number, arrivalMin: number, detourMin: number][]) {
  const candidates = rows.map(([id, avgRating]) => buildCampground({ id, avgRating }));
  const detours = rows.map(([, , arrivalMin, detourMin], pointIndex) => ({
    pointIndex,
    arrivalDurationS: arrivalMin * MINUTE_S,
    addedDurationS: detourMin * MINUTE_S,
    arrivalDistanceM: 0,
    addedDistanceM: 0,
  }));
  return rankSuggestions(candidates, detours, overrun).map(({ campground }) => campground.id);
}

test('short sites, poor ratings and existing stops are not candidates', () => {
  expect(
    selectIds([
      { id: 'short', maxSiteLengthM: 10, avgRating: 5 },
      { id: 'poor', maxSiteLengthM: 15, avgRating: 2.9 },
      { id: 'visited', maxSiteLengthM: 15, avgRating: 5 },
      { id: 'unknown', maxSiteLengthM: null, avgRating: null },
    ]),
  ).toEqual(['unknown']);
});

test('a well-rated park is a candidate although many unrated ones are nearer', () => {
  const unrated = Array.from({ length: 10 }, (_, index) => ({
    id: `unrated-${index}`,
    ...overrun.point,
    avgRating: null,
  }));

  expect(selectIds([...unrated, { id: 'good', lat: 35.3, lng: -111, avgRating: 4.6 }])).toContain(
    'good',
  );
});

test('parks rank by the limit, then the rating, then the detour', () => {
  expect(
    rankIds([
      ['overLimit', 5, 200, 0],
      ['average', 3.5, 170, 1],
      ['goodLongDetour', 4.8, 170, 20],
      ['goodShortDetour', 4.2, 170, 5],
    ]),
  ).toEqual(['goodShortDetour', 'goodLongDetour', 'average']);
});

test('a park is left out when it is too far off, too early, or makes the day no shorter', () => {
  expect(
    rankIds([
      ['farOff', 5, 170, 60],
      ['early', 5, 30, 0],
      ['noShorter', 5, 300, 10],
    ]),
  ).toEqual([]);
});
