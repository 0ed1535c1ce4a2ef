import { type LatLng, METERS_PER_DEGREE } from '@/lib/geo/geometry';

import { convertLatToUnits, convertLngToUnits, UNITS_PER_DEGREE } from '../graph/format';
import { getMetersPerLngDegree } from '../graph/lines';
import type { RoadTile } from '../graph/roadTile';

export type NodeDistance = (tile: RoadTile, node: number) => number;

/** Returns a function that gives a node's straight distance to `position`, in metres. */
export function createNodeDistance(position: LatLng): NodeDistance {
  const x = convertLngToUnits(position.lng);
  const y = convertLatToUnits(position.lat);
  const metersPerX = getMetersPerLngDegree(position.lat) / UNITS_PER_DEGREE;
  const metersPerY = METERS_PER_DEGREE / UNITS_PER_DEGREE;
  return (tile, node) => {
    const east = (tile.originX + tile.nodeX[node] - x) * metersPerX;
    const north = (tile.originY + tile.nodeY[node] - y) * metersPerY;
    return Math.sqrt(east * east + north * north);
  };
}
