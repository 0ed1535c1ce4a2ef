import {
  describeFreshness,
  describeHookups,
  describeSiteFit,
} from '@/lib/campgrounds/describeCampground';
import { chooseTerrain, createLandscape } from '@/lib/campgrounds/landscape/landscape';
import { createPinFeatures } from '@/lib/campgrounds/pins';
import type { Amenity } from '@/lib/campgrounds/types';

import { buildCampground } from '../../fakes/api/directoryBuilders';

test.each<[Amenity[], Amenity[], string | null]>([
  [['electric', 'water', 'sewer'], [], 'Full'],
  [['electric'], [], 'Partial'],
  [[], ['electric', 'water', 'sewer'], 'None'],
  [[], ['electric'], null],
])('hookups %p with %p absent read %p', (amenities, absentAmenities, expected) => {
  expect(describeHookups(amenities, absentAmenities)).toBe(expected);
});

test.each([
  ['travelTrailer', 'Not for trailers'],
  ['classC', 'Fits · up to 12 m'],
] as const)('a park without trailer sites tells a %s "%s"', (type, expected) => {
  const campground = buildCampground({ maxSiteLengthM: 12, maxTrailerLengthM: 0 });

  expect(describeSiteFit(campground, { type, lengthM: 8 }, 'metric')).toBe(expected);
});

test('freshness keeps ageing in a stored summary', () => {
  const campground = buildCampground({ dataChangedAt: '2027-01-01T00:00:00Z', tabletWeeks: 0 });

  expect(describeFreshness(campground, new Date('2027-01-23T00:00:00Z'))).toBe(
    'Updated 3 weeks ago',
  );
});

test('a pin shows the rating with one decimal, and no figure when unrated', () => {
  const { features } = createPinFeatures([buildCampground({ avgRating: 3 }), buildCampground()]);

  expect(features.map(({ properties }) => properties?.rating)).toEqual(['3.0', undefined]);
});

test('a park keeps its landscape when its rating changes', () => {
  expect(createLandscape(buildCampground({ avgRating: 4 }))).toEqual(
    createLandscape(buildCampground()),
  );
});

test('two parks get different landscapes', () => {
  expect(createLandscape(buildCampground({ name: 'Aspen Glen' }))).not.toEqual(
    createLandscape(buildCampground()),
  );
});

test('a park in Vermont is not drawn in a desert', () => {
  expect(chooseTerrain(buildCampground({ name: 'Dry Rock Camp', lat: 43, lng: -72.6 }))).toBe(
    'hills',
  );
});
