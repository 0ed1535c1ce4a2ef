import { createCampgroundIndex } from '@/lib/campgrounds/campgroundIndex';
import { sortCampgrounds } from '@/lib/campgrounds/sorting';
import type { Campground } from '@/lib/campgrounds/types';

import { buildCampground } from '../../fakes/api/directoryBuilders';

const ORIGIN = { lat: 60, lng: 0 };
const getIds = (campgrounds: Campground[]) => campgrounds.map(({ id }) => id);

describe('sorting', () => {
  const campgrounds = [
    buildCampground({ id: 'popular', lat: 63, lng: 0, avgRating: 4, reviewCount: 30 }),
    buildCampground({ id: 'best', lat: 62, lng: 0, avgRating: 5, reviewCount: 2 }),
    buildCampground({ id: 'north', lat: 61, lng: 0 }),
    buildCampground({ id: 'east', lat: 60, lng: 1.5 }),
  ];

  test.each([
    ['distance', ['east', 'north', 'best', 'popular']],
    ['rating', ['best', 'popular', 'east', 'north']],
    ['reviewCount', ['popular', 'best', 'east', 'north']],
  ] as const)('by %s', (sortOrder, expectedIds) => {
    expect(getIds(sortCampgrounds(campgrounds, sortOrder, ORIGIN))).toEqual(expectedIds);
  });

  test('findNearest ranks by ground distance, not by degrees', () => {
    expect(getIds(createCampgroundIndex(campgrounds).findNearest(ORIGIN, 1))).toEqual(['east']);
  });
});

describe('findInBbox', () => {
  const index = createCampgroundIndex([
    buildCampground({ id: 'attu', lat: 52.9, lng: 173 }),
    buildCampground({ id: 'adak', lat: 51.9, lng: -176.6 }),
    buildCampground({ id: 'nevada' }),
  ]);

  test('returns only what the box contains', () => {
    expect(getIds(index.findInBbox([-120, 35, -110, 42]))).toEqual(['nevada']);
  });

  test('crosses the antimeridian', () => {
    expect(getIds(index.findInBbox([170, 50, -170, 55]))).toEqual(['attu', 'adak']);
  });

  test('finds nothing in an empty index', () => {
    expect(createCampgroundIndex([]).findInBbox([-180, -90, 180, 90])).toEqual([]);
  });
});

test.each([
  ['st mary', 1],
  ['SAINT MARYS canon', 1],
  ['mary juniper', 1],
  ['ary', 0],
  [' ?! ', 0],
])('findByName(%p) has %d matches', (query, expectedCount) => {
  const index = createCampgroundIndex([buildCampground({ name: 'St. Mary’s Cañon Camp' })]);

  expect(index.findByName(query, ORIGIN, 5)).toHaveLength(expectedCount);
});
