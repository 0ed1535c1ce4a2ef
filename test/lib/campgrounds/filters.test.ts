import { listAppliedFilters } from '@/lib/campgrounds/appliedFilters';
import {
  createFilterPredicate,
  EMPTY_FILTERS,
  getSiteFit,
  type CampgroundFilters,
  type RvSize,
} from '@/lib/campgrounds/filters';
import { stepSiteLength } from '@/lib/campgrounds/siteLength';
import type { Campground } from '@/lib/campgrounds/types';
import { METERS_PER_FOOT } from '@/lib/units';

import { buildCampground } from '../../fakes/api/directoryBuilders';

const MOTORHOME: RvSize = { type: 'classA', lengthM: 40 * METERS_PER_FOOT };
const TRAILER: RvSize = { ...MOTORHOME, type: 'fifthWheel' };

test.each<[string, Partial<CampgroundFilters>, Partial<Campground>, boolean]>([
  ['no filter matches a park without data', {}, {}, true],
  ['one of the types is enough', { types: ['blm', 'koa'] }, { types: ['koa'] }, true],
  ['an unknown type matches no type', { types: ['blm'] }, {}, false],
  [
    'one of the discounts is enough',
    { discounts: ['aaa', 'goodSam'] },
    { discounts: ['aaa'] },
    true,
  ],
  [
    'a type does not replace a discount',
    { types: ['blm'], discounts: ['aaa'] },
    { types: ['blm'] },
    false,
  ],
  ['every amenity is required', { amenities: ['wifi', 'pool'] }, { amenities: ['wifi'] }, false],
  ['the minimum rating itself matches', { minRating: 4 }, { avgRating: 4 }, true],
  ['a lower rating does not match', { minRating: 4 }, { avgRating: 3.9 }, false],
  ['an unrated park has no minimum rating', { minRating: 1 }, {}, false],
  ['a short site is hidden', { fitsRv: true }, { maxSiteLengthM: 12 }, false],
  ['a short site stays while the switch is off', {}, { maxSiteLengthM: 12 }, true],
  ['an unknown site length stays', { fitsRv: true }, {}, true],
  [
    'a chosen length replaces the RV length',
    { fitsRv: true, minSiteLengthM: 20 },
    { maxSiteLengthM: 15 },
    false,
  ],
])('%s', (_, filters, campground, expected) => {
  const isMatch = createFilterPredicate({ ...EMPTY_FILTERS, ...filters }, MOTORHOME);

  expect(isMatch(buildCampground(campground))).toBe(expected);
});

test('a 40 ft RV fits a 40 ft site that was rounded to centimetres', () => {
  expect(getSiteFit(buildCampground({ maxSiteLengthM: 12.19 }), MOTORHOME)).toBe('fits');
});

test('the trailer limit applies only to trailers', () => {
  const campground = buildCampground({ maxSiteLengthM: 15, maxTrailerLengthM: 9 });

  expect([getSiteFit(campground, MOTORHOME), getSiteFit(campground, TRAILER)]).toEqual([
    'fits',
    'tooShort',
  ]);
});

test('removing an applied filter leaves the others', () => {
  const filters: CampgroundFilters = { ...EMPTY_FILTERS, types: ['blm', 'koa'], minRating: 4 };

  const blmFilter = listAppliedFilters(filters, 'imperial').find(({ label }) => label === 'BLM');

  expect({ ...filters, ...blmFilter?.removal }).toEqual({ ...filters, types: ['koa'] });
});

test.each([
  [11, 1, 'imperial', 37 * METERS_PER_FOOT],
  [11, -1, 'imperial', 36 * METERS_PER_FOOT],
  [12.19, 1, 'imperial', 41 * METERS_PER_FOOT],
  [11, -1, 'metric', 10.5],
  [60, 1, 'metric', null],
] as const)(
  'a step from %d m in direction %d (%s) gives %p',
  (lengthM, direction, unitSystem, expected) => {
    expect(stepSiteLength(lengthM, direction, unitSystem)).toBe(expected);
  },
);
