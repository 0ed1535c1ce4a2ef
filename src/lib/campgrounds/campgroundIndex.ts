import Flatbush from 'flatbush';

import type { BoundingBox, LatLng } from '../geo/geometry';
import { createNameMatcher } from '../search/searchWords';
import { filterCampgrounds, type CampgroundFilters, type RvSize } from './filters';
import { sortCampgrounds, type SortOrder } from './sorting';
import type { Campground } from './types';

/** The list sorts this many parks at first, and as many more each time it nears its end. */
export const LIST_PAGE_SIZE = 100;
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
  /** Returns a new index. It shares the spatial tree unless a park is added, moved or deleted. */
  applyChanges(changed: readonly Campground[], deletedIds?: readonly string[]): CampgroundIndex;
}

/** Both map to indexes of the campground array. */
interface LookupTables {
  tree: Flatbush | null;
  indexesById: Map<string, number>;
}

function buildLookupTables(campgrounds: readonly Campground[]): LookupTables {
  const tree = campgrounds.length > 0 ? new Flatbush(campgrounds.length) : null;
  const indexesById = new Map<string, number>();
  campgrounds.forEach(({ id, lng, lat }, index) => {
    tree?.add(lng, lat);
    indexesById.set(id, index);
  });
  tree?.finish();
  return { tree, indexesById };
}

function assembleIndex(campgrounds: readonly Campground[], tables: LookupTables): CampgroundIndex {
  const { tree, indexesById } = tables;
  const getCampgrounds = (indexes: number[] = []) => indexes.map((index) => campgrounds[index]);

  function getById(id: string): Campground | undefined {
    const index = indexesById.get(id);
    return index === undefined ? undefined : campgrounds[index];
  }

  function findInBbox([west, south, east, north]: BoundingBox): Campground[] {
    return west > east
      ? [
          ...findInBbox([Math.min(west, 180), south, 180, north]),
          ...findInBbox([-180, south, Math.max(east, -180), north]),
        ]
      : getCampgrounds(tree?.search(west, south, east, north));
  }

  function findNearest(origin: LatLng, limit: number): Campground[] {
    const indexes = tree?.neighbors(origin.lng, origin.lat, limit * NEIGHBOR_SURPLUS_FACTOR);
    return sortCampgrounds(getCampgrounds(indexes), 'distance', origin, limit);
  }

  function findByName(query: string, near: LatLng | null | undefined, limit: number) {
    const isMatch = createNameMatcher(query);
    const matches = campgrounds.filter(({ name, locality }) => isMatch(`${name} ${locality}`));
    return near ? sortCampgrounds(matches, 'distance', near, limit) : matches.slice(0, limit);
  }

  function applyChanges(changed: readonly Campground[], deletedIds: readonly string[] = []) {
    const updated = campgrounds.slice();
    let hasMoved = false;
    for (const campground of changed) {
      const index = indexesById.get(campground.id) ?? updated.length;
      hasMoved ||= updated[index]?.lat !== campground.lat || updated[index]?.lng !== campground.lng;
      updated[index] = campground;
    }
    const removedIds = new Set(deletedIds.filter((id) => indexesById.has(id)));
    return hasMoved || removedIds.size > 0
      ? createCampgroundIndex(updated.filter(({ id }) => !removedIds.has(id)))
      : assembleIndex(updated, tables);
  }

  const size = campgrounds.length;
  return { campgrounds, size, getById, findInBbox, findNearest, findByName, applyChanges };
}

export function createCampgroundIndex(campgrounds: readonly Campground[]): CampgroundIndex {
  return assembleIndex(campgrounds, buildLookupTables(campgrounds));
}

export interface CampgroundQuery {
  bbox: BoundingBox;
  filters: CampgroundFilters;
  rv: RvSize | null;
  sortOrder: SortOrder;
  origin: LatLng;
  limit: number;
}

/** Returns the first `limit` matches in order, and the number of all matches. */
export function queryCampgrounds(
  index: CampgroundIndex,
  { bbox, filters, rv, sortOrder, origin, limit }: CampgroundQuery,
): { campgrounds: Campground[]; matchCount: number } {
  const matches = filterCampgrounds(index.findInBbox(bbox), filters, rv);
  return {
    campgrounds: sortCampgrounds(matches, sortOrder, origin, limit),
    matchCount: matches.length,
  };
}
