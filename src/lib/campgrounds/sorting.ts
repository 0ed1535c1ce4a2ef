import { getDistanceM, type LatLng } from '../geo/geometry';
import type { Campground } from './types';

export const SORT_ORDERS = ['distance', 'rating', 'reviewCount'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Exceed every review count and every rating, so that the second criterion only breaks ties. */
const RATING_WEIGHT = 1e9;
const REVIEW_COUNT_WEIGHT = 10;

const SCORE_FUNCTIONS: Record<SortOrder, (campground: Campground) => number> = {
  distance: () => 0,
  rating: ({ avgRating, reviewCount }) => (avgRating ?? 0) * RATING_WEIGHT + reviewCount,
  reviewCount: ({ avgRating, reviewCount }) => reviewCount * REVIEW_COUNT_WEIGHT + (avgRating ?? 0),
};

interface RankedCampground {
  campground: Campground;
  score: number;
  distanceM: number;
}

function compareRanks(first: RankedCampground, second: RankedCampground): number {
  return second.score - first.score || first.distanceM - second.distanceM;
}

/**
 * Returns the best `limit` campgrounds, with unrated parks last. The distance from `origin` breaks
 * ties. It never sorts more than twice `limit` parks at once, so its time is linear in their number.
 */
export function sortCampgrounds(
  campgrounds: readonly Campground[],
  sortOrder: SortOrder,
  origin: LatLng,
  limit = Infinity,
): Campground[] {
  const getScore = SCORE_FUNCTIONS[sortOrder];
  let candidates: RankedCampground[] = [];
  let cutoff = { score: -Infinity, distanceM: Infinity };
  for (const campground of campgrounds) {
    const score = getScore(campground);
    if (score < cutoff.score) continue;
    const distanceM = getDistanceM(origin, campground);
    if (score === cutoff.score && distanceM >= cutoff.distanceM) continue;
    candidates.push({ campground, score, distanceM });
    if (candidates.length >= 2 * limit) {
      candidates = candidates.sort(compareRanks).slice(0, limit);
      cutoff = candidates[limit - 1];
    }
  }
  return candidates
    .sort(compareRanks)
    .slice(0, limit)
    .map(({ campground }) => campground);
}
