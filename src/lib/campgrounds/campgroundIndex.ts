import Flatbush from 'flatbush';

import type { BoundingBox, LatLng } from '../geo/geometry';
import { expandWord, hasWordWithPrefix, splitWords } from '../search/searchWords';
import { createFilterPredicate, type CampgroundFilters, type RvSize } from './filters';
import { sortCampgrounds, type SortOrder } from './sorting';
import type { Campground } from './types';

/** Neighbours are ranked in degrees first; this surplus lets true distances reorder them. */
const NEIGHBOR_SURPLUS_FACTOR = 4;

/** An immutable set of campgrounds with look-up by id, position and name. */
export interface CampgroundIndex {
  readonly campgrounds: readonly Campground[];
  readonly size: number;
  getById(id: string): Campground | undefined;
  /** A `bbox` whose west exceeds its east crosses the antimeridian. */
  findInBbox(bbox: BoundingBox): Campground[];
  findNearest(origin: LatLng, limit: number): Campground[];
  /** Each word of `query` must start a word of the name or locality. Nearest first. */
  findByName(query: string, near: LatLng | null | undefined, limit: number): Campground[];
}

function buildTree(campgrounds: readonly Campground[]): Flatbush | null {
  if (campgrounds.length === 0) return null;
  const tree = new Flatbush(campgrounds.length);
  campgrounds.forEach(({ lng, lat }) => tree.add(lng, lat));
  tree.finish();
  return tree;
}

export function createCampgroundIndex(campgrounds: readonly Campground[]): CampgroundIndex {
  const tree = buildTree(campgrounds);
  const campgroundsById = new Map<string, Campground>();
  campgrounds.forEach((campground) => campgroundsById.set(campground.id, campground));
  let searchWords: string[][] | undefined;

  const getCampgrounds = (indexes: number[] = []) => indexes.map((index) => campgrounds[index]);

  function findInBbox([west, south, east, north]: BoundingBox): Campground[] {
    return west > east
      ? [
          ...findInBbox([Math.min(west, 180), south, 180, north]),
          ...findInBbox([-180, south, Math.max(east, -180), north]),
        ]
      : getCampgrounds(tree?.search(west, south, east, north));
  }

  return {
    campgrounds,
    size: campgrounds.length,
    getById: (id) => campgroundsById.get(id),
    findInBbox,
    findNearest(origin, limit) {
      const indexes = tree?.neighbors(origin.lng, origin.lat, limit * NEIGHBOR_SURPLUS_FACTOR);
      return sortCampgrounds(getCampgrounds(indexes), 'distance', origin).slice(0, limit);
    },
    findByName(query, near, limit) {
      const prefixes = splitWords(query);
      if (prefixes.length === 0) return [];
      const words = (searchWords ??= campgrounds.map(({ name, locality }) =>
        splitWords(`${name} ${locality}`).map(expandWord),
      ));
      const matches = campgrounds.filter((_, index) =>
        prefixes.every((prefix) => hasWordWithPrefix(words[index], prefix)),
      );
      return (near ? sortCampgrounds(matches, 'distance', near) : matches).slice(0, limit);
    },
  };
}

export interface CampgroundQuery {
  bbox: BoundingBox;
  filters: CampgroundFilters;
  rv: RvSize | null;
  sortOrder: SortOrder;
  origin: LatLng;
}

export function queryCampgrounds(index: CampgroundIndex, query: CampgroundQuery): Campground[] {
  const matches = index
    .findInBbox(query.bbox)
    .filter(createFilterPredicate(query.filters, query.rv));
  return sortCampgrounds(matches, query.sortOrder, query.origin);
}
