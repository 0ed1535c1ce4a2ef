/** Finds the edges on which a position lies. Restrictions play no part: a stop is never moved. */
import { getTurnAngleDeg, type LatLng, METERS_PER_DEGREE } from '@/lib/geo/geometry';

import { convertLatToUnits, convertLngToUnits, getTileKey, UNITS_PER_DEGREE } from './format';
import { getMetersPerLngDegree, projectOntoLine } from './lines';
import type { RoadNetwork } from './roadNetwork';
import type { RoadTile } from './roadTile';

export interface EdgePosition {
  tile: RoadTile;
  edge: number;
  /** From the start of the directed edge. */
  offsetM: number;
  /** From the position that was snapped. */
  distanceM: number;
  bearingDeg: number;
}

/** A driver this near to a node is at that node. */
export const NODE_RADIUS_M = 2;
const MAX_SNAP_DISTANCE_M = 2000;
/** Edges that are this much farther than the nearest one count as equally near. */
const TIE_DISTANCE_M = 0.25;
/** A GPS fix can be this much nearer to another road than to the one that is being driven. */
const GPS_ERROR_M = 20;
const MAX_HEADING_DIFFERENCE_DEG = 45;
const MIN_REVERSAL_ANGLE_DEG = 110;
/** Positions and lengths are stored to about a metre. */
const ROUNDING_ERROR_M = 3;

/**
 * Returns the drivable directions of the nearest road, or nothing if none is within 2 km.
 * With `headingDeg`, a nearby road that runs that way is preferred.
 */
export async function snapStop(
  network: RoadNetwork,
  stop: LatLng,
  headingDeg?: number,
  skippedEdgeIds?: Set<number>,
): Promise<EdgePosition[]> {
  if (!network.coversPosition(stop)) return [];
  const marginM = headingDeg === undefined ? TIE_DISTANCE_M : GPS_ERROR_M;
  return selectPositions(await findCandidates(network, stop, marginM, skippedEdgeIds), headingDeg);
}

/** The drivable directions of the road in `tile` that is nearest to a point on a road. */
export function snapWithinTile(tile: RoadTile, point: LatLng, headingDeg?: number): EdgePosition[] {
  const positions = selectPositions(
    findTileCandidates(tile, point, GPS_ERROR_M, Infinity),
    headingDeg,
  );
  return positions.filter((position) => !isAgainstHeading(position.bearingDeg, headingDeg));
}

export function isAlongHeading({ bearingDeg }: EdgePosition, headingDeg?: number): boolean {
  return (
    headingDeg !== undefined &&
    Math.abs(getTurnAngleDeg(bearingDeg, headingDeg)) <= MAX_HEADING_DIFFERENCE_DEG
  );
}

export function isAgainstHeading(bearingDeg: number, headingDeg?: number): boolean {
  return (
    headingDeg !== undefined &&
    Math.abs(getTurnAngleDeg(bearingDeg, headingDeg)) > MIN_REVERSAL_ANGLE_DEG
  );
}

/** The keys of the tiles within `radiusM` of `position`, which is less than a tile's width. */
export function getTileKeysAround({ lat, lng }: LatLng, radiusM: number): Set<number> {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = radiusM / getMetersPerLngDegree(lat);
  const keys = new Set<number>();
  for (const latStep of [0, -latRadius, latRadius]) {
    for (const lngStep of [0, -lngRadius, lngRadius]) {
      keys.add(getTileKey({ lat: lat + latStep, lng: lng + lngStep }));
    }
  }
  return keys;
}

function getNearestDistanceM(positions: EdgePosition[], maxDistanceM = Infinity): number {
  return positions.reduce((nearestM, { distanceM }) => Math.min(nearestM, distanceM), maxDistanceM);
}

function selectPositions(candidates: EdgePosition[], headingDeg?: number): EdgePosition[] {
  const aligned = candidates.filter((candidate) => isAlongHeading(candidate, headingDeg));
  const preferred = aligned.length > 0 ? aligned : candidates;
  const maxDistanceM = getNearestDistanceM(preferred) + TIE_DISTANCE_M;
  const nearest = preferred.filter(({ distanceM }) => distanceM <= maxDistanceM);
  return candidates.filter(({ tile, edge }) =>
    nearest.some((position) => position.tile === tile && position.edge >> 1 === edge >> 1),
  );
}

/** Every drivable direction that is at most `marginM` farther from `stop` than the nearest. */
async function findCandidates(
  network: RoadNetwork,
  stop: LatLng,
  marginM: number,
  skippedEdgeIds?: Set<number>,
): Promise<EdgePosition[]> {
  const candidates: EdgePosition[] = [];
  const getRadiusM = () => getNearestDistanceM(candidates, MAX_SNAP_DISTANCE_M) + marginM;
  for (const key of getTileKeysAround(stop, MAX_SNAP_DISTANCE_M)) {
    const tile = getTileKeysAround(stop, getRadiusM()).has(key) && (await network.loadTile(key));
    if (tile)
      candidates.push(...findTileCandidates(tile, stop, getRadiusM(), marginM, skippedEdgeIds));
  }
  const radiusM = getRadiusM();
  return candidates.filter(({ distanceM }) => distanceM <= radiusM);
}

/** Scans within `radiusM`, which shrinks to `marginM` beyond the nearest edge so far. */
function findTileCandidates(
  tile: RoadTile,
  position: LatLng,
  radiusM: number,
  marginM: number,
  skippedEdgeIds?: Set<number>,
): EdgePosition[] {
  const candidates: EdgePosition[] = [];
  for (const { row, minDistanceM } of findNearbyRows(
    tile,
    position,
    radiusM,
    skippedEdgeIds ? Infinity : marginM,
  )) {
    if (minDistanceM > radiusM) break;
    const edge = 2 * row;
    if (skippedEdgeIds?.has(tile.getEdgeId(edge))) continue;
    const { distanceM, fraction, bearingDeg } = projectOntoLine(tile.getShape(edge), position);
    if (distanceM > radiusM) continue;
    radiusM = Math.min(radiusM, distanceM + marginM);
    const lengthM = tile.lengthsM[row];
    const offsetM = fraction * lengthM;
    candidates.push(
      { tile, edge, offsetM, distanceM, bearingDeg },
      { tile, edge: edge + 1, offsetM: lengthM - offsetM, distanceM, bearingDeg: bearingDeg + 180 },
    );
  }
  return candidates.filter(({ edge }) => tile.isDrivable(edge));
}

/**
 * The edge rows that may lie within `radiusM`, nearest first, without decoding a shape: an edge
 * stays inside the ellipse that its two nodes and its length define. The radius shrinks to
 * `marginM` beyond the nearest node.
 */
function findNearbyRows(tile: RoadTile, position: LatLng, radiusM: number, marginM: number) {
  const { nodeX, nodeY, startNodes, lengthsM } = tile;
  const x = convertLngToUnits(position.lng) - tile.originX;
  const y = convertLatToUnits(position.lat) - tile.originY;
  const metersPerX = getMetersPerLngDegree(position.lat) / UNITS_PER_DEGREE;
  const metersPerY = METERS_PER_DEGREE / UNITS_PER_DEGREE;
  const nodeDistancesM = new Float32Array(nodeX.length);
  for (let node = 0; node < nodeX.length; node++) {
    const east = (nodeX[node] - x) * metersPerX;
    const north = (nodeY[node] - y) * metersPerY;
    const distanceM = Math.sqrt(east * east + north * north);
    nodeDistancesM[node] = distanceM;
    if (distanceM + marginM < radiusM) radiusM = distanceM + marginM;
  }
  const rows = [];
  for (let row = 0; row < lengthsM.length; row++) {
    const detourM = nodeDistancesM[startNodes[2 * row]] + nodeDistancesM[startNodes[2 * row + 1]];
    const minDistanceM = (detourM - lengthsM[row]) / 2 - ROUNDING_ERROR_M;
    if (minDistanceM <= radiusM) rows.push({ row, minDistanceM });
  }
  return rows.sort((first, second) => first.minDistanceM - second.minDistanceM);
}
