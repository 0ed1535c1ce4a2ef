import type { Schemas } from '../api/types';
import { isTrailer } from '../vehicles/rvProfile';
import type { Amenity, Campground, Discount, ParkType } from './types';

/** Absorbs the rounding of feet to metres, so that a 40 ft RV fits a 40 ft site. */
const LENGTH_TOLERANCE_M = 0.01;

export type RvSize = Pick<Schemas['RvProfile'], 'lengthM' | 'type'>;
export type SiteFit = 'fits' | 'tooShort' | 'unknown';

export interface CampgroundFilters {
  types: ParkType[];
  discounts: Discount[];
  amenities: Amenity[];
  minRating: number | null;
  /** Hides parks whose longest site is known to be too short. */
  fitsRv: boolean;
  /** The length that `fitsRv` requires. Null follows the active RV. */
  minSiteLengthM: number | null;
}

export const EMPTY_FILTERS: CampgroundFilters = {
  types: [],
  discounts: [],
  amenities: [],
  minRating: null,
  fitsRv: false,
  minSiteLengthM: null,
};

/** The longest site for `rv`: a park may give a separate limit for trailers, 0 if it takes none. */
export function getSiteLimitM(campground: Campground, rv: RvSize | null): number | null {
  const trailerLimitM = rv !== null && isTrailer(rv.type) ? campground.maxTrailerLengthM : null;
  return trailerLimitM ?? campground.maxSiteLengthM;
}

/** Whether `rv` is a trailer at a park that takes none. Its fit is `tooShort`. */
export function isTrailerRefused(campground: Campground, rv: RvSize | null): boolean {
  return getSiteLimitM(campground, rv) === 0;
}

function compareSiteLength(limitM: number | null, lengthM: number | null): SiteFit {
  if (limitM === null || lengthM === null) return 'unknown';
  return limitM + LENGTH_TOLERANCE_M >= lengthM ? 'fits' : 'tooShort';
}

export function getSiteFit(campground: Campground, rv: RvSize | null): SiteFit {
  return compareSiteLength(getSiteLimitM(campground, rv), rv?.lengthM ?? null);
}

export function getMinSiteLengthM(filters: CampgroundFilters, rv: RvSize | null): number | null {
  return filters.minSiteLengthM ?? rv?.lengthM ?? null;
}

function includesAny<Value>(values: Value[], choices: Value[]): boolean {
  return choices.some((choice) => values.includes(choice));
}

/** Matches any of the types, any of the discounts, and all of the amenities. */
export function createFilterPredicate(filters: CampgroundFilters, rv: RvSize | null) {
  const { types, discounts, amenities, minRating, fitsRv } = filters;
  const minLengthM = getMinSiteLengthM(filters, rv);
  return (campground: Campground): boolean =>
    (minRating === null || (campground.avgRating ?? 0) >= minRating) &&
    (types.length === 0 || includesAny(campground.types, types)) &&
    (discounts.length === 0 || includesAny(campground.discounts, discounts)) &&
    (amenities.length === 0 || amenities.every((name) => campground.amenities.includes(name))) &&
    (!fitsRv || compareSiteLength(getSiteLimitM(campground, rv), minLengthM) !== 'tooShort');
}

export function filterCampgrounds(
  campgrounds: readonly Campground[],
  filters: CampgroundFilters,
  rv: RvSize | null,
): readonly Campground[] {
  return countActiveFilters(filters) === 0
    ? campgrounds
    : campgrounds.filter(createFilterPredicate(filters, rv));
}

export function countActiveFilters(filters: CampgroundFilters): number {
  const { types, discounts, amenities, minRating, fitsRv } = filters;
  return (
    types.length + discounts.length + amenities.length + Number(minRating !== null) + Number(fitsRv)
  );
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
