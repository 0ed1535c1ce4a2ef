import Flatbush from 'flatbush';

import type { BoundingBox, LatLng } from '../geo/geometry';
import { projectPosition, WORLD_SIZE_PX } from '../map/camera';
import type { MapRegion } from '../services/map';
import type { Campground } from './types';

/** MapLibre parses and clusters its source on the main thread of iOS, so the source stays small. */
export const MAX_PIN_COUNT = 1500;
/** From this zoom the area stops shrinking, and the map always gets single parks. */
const MAX_AREA_ZOOM = 9;
const CELL_SIZE_PX = 24;
const CLUSTER_RADIUS_PX = 46;

/** The part of the world whose pins the map holds. */
export interface PinArea {
  bbox: BoundingBox;
  zoom: number;
}

export interface PinCluster extends LatLng {
  count: number;
}

export interface PinGroups {
  campgrounds: readonly Campground[];
  clusters: PinCluster[];
}

/**
 * Extends `region` by at least half a tile on every side, to the lines of a grid. Most pans
 * therefore keep the area, and none reveals a part without pins.
 */
export function getPinArea({ bbox: [west, south, east, north], zoom }: MapRegion): PinArea {
  const areaZoom = Math.min(Math.floor(zoom), MAX_AREA_ZOOM);
  const stepDeg = 360 / 2 ** areaZoom;
  const extendDown = (degrees: number) => Math.floor(degrees / stepDeg - 0.5) * stepDeg;
  const extendUp = (degrees: number) => Math.ceil(degrees / stepDeg + 0.5) * stepDeg;
  // A view across the antimeridian has a longitude beyond ±180, or a west that exceeds its east.
  const isWrapped = west > east || west < -180 || east > 180;
  return {
    bbox: [
      isWrapped ? -180 : extendDown(west),
      extendDown(south),
      isWrapped ? 180 : extendUp(east),
      extendUp(north),
    ],
    zoom: areaZoom,
  };
}

interface Group {
  first: Campground;
  count: number;
  latSum: number;
  lngSum: number;
}

function getCenter({ count, latSum, lngSum }: Group): LatLng {
  return { lat: latSum / count, lng: lngSum / count };
}

function groupByCell(campgrounds: readonly Campground[], worldSizePx: number): Group[] {
  const columnCount = Math.ceil(worldSizePx / CELL_SIZE_PX);
  const cellsPerDegree = columnCount / 360;
  const groupsByCell = new Map<number, Group>();
  for (const campground of campgrounds) {
    const { lat, lng } = campground;
    const cell = Math.floor(lat * cellsPerDegree) * columnCount + Math.floor(lng * cellsPerDegree);
    const group = groupsByCell.get(cell);
    if (group) {
      group.count += 1;
      group.latSum += lat;
      group.lngSum += lng;
    } else {
      groupsByCell.set(cell, { first: campground, count: 1, latSum: lat, lngSum: lng });
    }
  }
  return [...groupsByCell.values()];
}

/** Each group, largest first, absorbs those within `CLUSTER_RADIUS_PX` and keeps its position. */
function mergeGroups(groups: Group[], worldSizePx: number): PinGroups {
  const sortedGroups = [...groups].sort((first, second) => second.count - first.count);
  const points = sortedGroups.map((group) => projectPosition(getCenter(group)));
  const tree = new Flatbush(points.length);
  points.forEach(({ x, y }) => tree.add(x, y));
  tree.finish();

  const radius = CLUSTER_RADIUS_PX / worldSizePx;
  const mergedIndexes = new Set<number>();
  const isUnmerged = (index: number) => !mergedIndexes.has(index);
  const campgrounds: Campground[] = [];
  const clusters: PinCluster[] = [];
  sortedGroups.forEach((group, index) => {
    if (mergedIndexes.has(index)) return;
    const members = tree.neighbors(points[index].x, points[index].y, Infinity, radius, isUnmerged);
    members.forEach((member) => mergedIndexes.add(member));
    const count = members.reduce((sum, member) => sum + sortedGroups[member].count, 0);
    if (count === 1) campgrounds.push(group.first);
    else clusters.push({ ...getCenter(group), count });
  });
  return { campgrounds, clusters };
}

/** Leaves up to `MAX_PIN_COUNT` parks for the map to cluster, and clusters more than that itself. */
export function groupPins(campgrounds: readonly Campground[], areaZoom: number): PinGroups {
  if (campgrounds.length <= MAX_PIN_COUNT || areaZoom >= MAX_AREA_ZOOM) {
    return { campgrounds, clusters: [] };
  }
  const worldSizePx = WORLD_SIZE_PX * 2 ** areaZoom;
  return mergeGroups(groupByCell(campgrounds, worldSizePx), worldSizePx);
}
