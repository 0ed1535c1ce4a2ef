import type { ApiClient } from '../api/client';
import { fetchCampgroundsInBbox } from '../campgrounds/api';
import { getSiteFit, type RvSize } from '../campgrounds/filters';
import { sortCampgrounds } from '../campgrounds/sorting';
import type { Campground } from '../campgrounds/types';
import { getBoundingBox, movePoint } from '../geo/geometry';
import { ROUTING_TIMEOUT_MS } from './api';
import type { DayOverrun } from './drivingDays';
import type { Detour, TripStop } from './types';

const SEARCH_RADIUS_M = 50_000;
const MIN_RATING = 3;
const GOOD_RATING = 4;
/** The server's limit on one request. */
const MAX_CANDIDATE_COUNT = 8;
const MAX_SUGGESTION_COUNT = 3;
const MAX_ADDED_DURATION_S = 45 * 60;
/** A park that is reached before this share of the daily limit ends the day too early. */
const MIN_LIMIT_RATIO = 0.4;

export interface OvernightSuggestion {
  campground: Campground;
  detour: Detour;
  /** The day's driving if it ends at the park, in the measure of the daily limit. */
  dayAmount: number;
}

interface SuggestionQuery {
  tripId: string;
  stops: readonly TripStop[];
  overrun: DayOverrun;
  rv: RvSize;
}

function isWellRated({ avgRating }: Campground): boolean {
  return avgRating !== null && avgRating >= GOOD_RATING;
}

/** Parks without reviews or a known site length stay: unknown is not the same as bad. */
export function selectCandidates(
  campgrounds: readonly Campground[],
  { stops, overrun, rv }: SuggestionQuery,
): Campground[] {
  const suitable = campgrounds.filter(
    (campground) =>
      (campground.avgRating ?? MIN_RATING) >= MIN_RATING &&
      getSiteFit(campground, rv) !== 'tooShort' &&
      !stops.some((stop) => stop.campgroundId === campground.id),
  );
  const nearestFirst = sortCampgrounds(suitable, 'distance', overrun.point);
  const wellRated = nearestFirst.filter(isWellRated).slice(0, MAX_CANDIDATE_COUNT / 2);
  return [...new Set([...wellRated, ...nearestFirst])].slice(0, MAX_CANDIDATE_COUNT);
}

/** Parks within the daily limit come first, then well-rated ones, then short detours. */
export function rankSuggestions(
  candidates: readonly Campground[],
  detours: readonly Detour[],
  { limit, amountBeforeLeg, excessAmount }: DayOverrun,
): OvernightSuggestion[] {
  const arrivalKey = limit.measure === 'durationS' ? 'arrivalDurationS' : 'arrivalDistanceM';
  const getExcess = ({ dayAmount }: OvernightSuggestion) => Math.max(dayAmount - limit.amount, 0);
  return detours
    .map((detour) => ({
      campground: candidates[detour.pointIndex],
      detour,
      dayAmount: amountBeforeLeg + detour[arrivalKey],
    }))
    .filter(
      (suggestion) =>
        suggestion.detour.addedDurationS <= MAX_ADDED_DURATION_S &&
        suggestion.dayAmount >= limit.amount * MIN_LIMIT_RATIO &&
        getExcess(suggestion) < excessAmount,
    )
    .sort(
      (first, second) =>
        getExcess(first) - getExcess(second) ||
        Number(isWellRated(second.campground)) - Number(isWellRated(first.campground)) ||
        first.detour.addedDurationS - second.detour.addedDurationS,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Parks near the point where a day runs over, each with the detour of its RV-safe route. */
export async function fetchOvernightSuggestions(
  api: ApiClient,
  query: SuggestionQuery,
  signal?: AbortSignal,
): Promise<OvernightSuggestion[]> {
  const { tripId, stops, overrun } = query;
  const bbox = getBoundingBox(
    [0, 90, 180, 270].map((bearingDeg) => movePoint(overrun.point, bearingDeg, SEARCH_RADIUS_M)),
  );
  const candidates = selectCandidates(await fetchCampgroundsInBbox(api, bbox, signal), query);
  if (candidates.length === 0) return [];

  const [origin, destination] = stops.slice(overrun.legIndex);
  const { results } = await api.post('/trips/{id}/detours', {
    path: { id: tripId },
    body: { origin, destination, points: candidates.map(({ lat, lng }) => ({ lat, lng })) },
    signal,
    timeoutMs: ROUTING_TIMEOUT_MS,
  });
  return rankSuggestions(candidates, results, overrun);
}
