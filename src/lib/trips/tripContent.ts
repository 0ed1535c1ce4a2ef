/** Pure edits of a trip. Each returns new content and leaves its argument unchanged. */
import type { Campground } from '../campgrounds/types';
import { getDistanceM, type LatLng } from '../geo/geometry';
import { i18n } from '../i18n';
import { formatCoordinates } from '../map/coordinates';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_STOP_COUNT } from './limits';
import type { StopCandidate, Trip, TripContent, TripStop } from './types';

/** A stop may be a town's centre, so any position this near counts as that place. */
export const SAME_PLACE_RADIUS_M = 2_000;
const STATE_SUFFIX_PATTERN = /, [A-Z]{2}$/;

export function createTripContent(name: string, stops: TripStop[] = []): TripContent {
  return {
    name: normalizeText(name, MAX_NAME_LENGTH),
    rvId: null,
    startDate: null,
    dailyLimitS: null,
    dailyLimitM: null,
    stops,
  };
}

/** The name of a trip that the user has not named, such as "Kingman to Winslow". */
function getAutomaticName(stops: readonly TripStop[]): string {
  if (stops.length < 2) return i18n.t('trips:untitled');
  const [first, last] = [stops[0], stops[stops.length - 1]].map(({ label }) =>
    label.replace(STATE_SUFFIX_PATTERN, ''),
  );
  const name = i18n.t(first === last ? 'trips:roundTrip' : 'trips:ends', { first, last });
  return normalizeText(name, MAX_NAME_LENGTH);
}

/** Returns `edited`, renamed after its stops if `previous` had its automatic name. */
export function updateAutomaticName(previous: TripContent, edited: TripContent): TripContent {
  const isAutomatic =
    edited.name === previous.name && previous.name === getAutomaticName(previous.stops);
  return isAutomatic ? { ...edited, name: getAutomaticName(edited.stops) } : edited;
}

export function getTripContent(trip: Trip): TripContent {
  const { name, rvId, startDate, dailyLimitS, dailyLimitM } = trip;
  const stops = trip.stops.map(({ id, label, lat, lng, campgroundId, nights }) => ({
    id,
    label,
    lat,
    lng,
    campgroundId,
    nights,
  }));
  return { name, rvId, startDate, dailyLimitS, dailyLimitM, stops };
}

/** Replaces control characters and runs of whitespace with one space, and truncates. */
export function normalizeText(text: string, maxLength: number): string {
  const characters = [...text.replace(/[\s\0-\x1f]+/g, ' ').trim()];
  return characters.slice(0, maxLength).join('').trim();
}

/** Appends `suffix` to the name, and shortens the name if the result is too long. */
export function createTripCopy(content: TripContent, suffix: string): TripContent {
  const name = normalizeText(content.name, MAX_NAME_LENGTH - suffix.length - 1);
  return { ...content, name: `${name} ${suffix}` };
}

export function createCampgroundCandidate({ id, name, lat, lng }: Campground): StopCandidate {
  return { label: name, lat, lng, campgroundId: id };
}

/** A campground starts with one night, any other stop with none. */
export function createStop(id: string, candidate: StopCandidate): TripStop {
  const { lat, lng, campgroundId = null } = candidate;
  const label = normalizeText(candidate.label, MAX_LABEL_LENGTH);
  return { id, label, lat, lng, campgroundId, nights: campgroundId ? 1 : 0 };
}

export function canAddStop({ stops }: Pick<TripContent, 'stops'>): boolean {
  return stops.length < MAX_STOP_COUNT;
}

export function insertStop(
  content: TripContent,
  stop: TripStop,
  index = content.stops.length,
): TripContent {
  const { stops } = content;
  return { ...content, stops: [...stops.slice(0, index), stop, ...stops.slice(index)] };
}

export function removeStop(content: TripContent, stopId: string): TripContent {
  return { ...content, stops: content.stops.filter(({ id }) => id !== stopId) };
}

export function moveStop(content: TripContent, stopId: string, toIndex: number): TripContent {
  const stop = content.stops.find(({ id }) => id === stopId);
  return stop ? insertStop(removeStop(content, stopId), stop, toIndex) : content;
}

export function updateStop(
  content: TripContent,
  stopId: string,
  changes: Partial<TripStop>,
): TripContent {
  const stops = content.stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop));
  return { ...content, stops };
}

/** A stop that moves a short way, such as to a park's entrance, is still the same place. */
export function relocateStop(stop: TripStop, position: LatLng): TripStop {
  const isSamePlace =
    stop.label !== formatCoordinates(stop) && getDistanceM(stop, position) < SAME_PLACE_RADIUS_M;
  return isSamePlace
    ? { ...stop, ...position }
    : { ...stop, ...position, label: formatCoordinates(position), campgroundId: null };
}

/** The index, never before the start, at which `point` adds the least straight-line distance. */
export function findBestInsertionIndex(stops: readonly LatLng[], point: LatLng): number {
  const addedDistancesM = stops.map((previous, index) => {
    const next = stops[index + 1];
    const onwardM = next ? getDistanceM(point, next) - getDistanceM(previous, next) : 0;
    return getDistanceM(previous, point) + onwardM;
  });
  return addedDistancesM.indexOf(Math.min(...addedDistancesM)) + 1;
}
