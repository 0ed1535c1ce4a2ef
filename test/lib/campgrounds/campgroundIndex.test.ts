import { createCampgroundIndex } from '@/lib/campgrounds/campgroundIndex';
import { SORT_ORDERS, sortCampgrounds } from '@/lib/campgrounds/sorting';
import type { Campground } from '@/lib/campgrounds/types';
import type { BoundingBox } from '@/lib/geo/geometry';

import { buildCampground } from '../../fakes/api/directoryBuilders';
import { createRandom } from '../../support/random';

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

  test.each(SORT_ORDERS)('a limit keeps the start of the order by %s', (sortOrder) => {
    const random = createRandom(3);
    const parks = Array.from({ length: 300 }, (_, number) =>
      buildCampground({
        id: `park-${number}`,
        lat: 30 + random() * 15,
        avgRating: Math.ceil(random() * 5),
        reviewCount: Math.ceil(random() * 4),
      }),
    );

    expect(sortCampgrounds(parks, sortOrder, ORIGIN, 10)).toEqual(
      sortCampgrounds(parks, sortOrder, ORIGIN).slice(0, 10),
    );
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

describe('applyChanges', () => {
  const NEVADA_BBOX: BoundingBox = [-120, 35, -114, 42];
  const park = buildCampground();
  const index = createCampgroundIndex([park]);

  test('a new rating shows in the new index only', () => {
    const updatedIndex = index.applyChanges([{ ...park, avgRating: 4 }]);

    expect(updatedIndex.findInBbox(NEVADA_BBOX)).toMatchObject([{ avgRating: 4 }]);
    expect(index.findInBbox(NEVADA_BBOX)).toMatchObject([{ avgRating: null }]);
  });

  test('a moved park is found only at its new position', () => {
    const updatedIndex = index.applyChanges([{ ...park, lng: -100 }]);

    expect(updatedIndex.findInBbox(NEVADA_BBOX)).toEqual([]);
    expect(getIds(updatedIndex.findInBbox([-101, 35, -99, 42]))).toEqual([park.id]);
  });

  test('adds and deletes parks', () => {
    const updatedIndex = index.applyChanges([buildCampground({ id: 'new' })], [park.id]);

    expect(getIds(updatedIndex.findInBbox(NEVADA_BBOX))).toEqual(['new']);
    expect(updatedIndex.getById(park.id)).toBeUndefined();
  });
});

test.each([
  ['fort', 'Ft. Davis RV Park'],
  ['mou', 'Mt Shasta KOA'],
  ['ft davis', 'Fort Davis RV Park'],
  ['joes', "Joe's Camp"],
  ['vu', 'Lake-Vu Resort'],
])('findByName(%p) finds %p', (query, name) => {
  const index = createCampgroundIndex([buildCampground({ name, locality: '' })]);

  expect(index.findByName(query, ORIGIN, 5)).toHaveLength(1);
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
