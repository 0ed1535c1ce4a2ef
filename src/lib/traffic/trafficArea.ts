import { type BoundingBox, getBoundingBox, type LatLng } from '@/lib/geo/geometry';

/** The server publishes each alert to the topic of its cell in this grid. */
const CELLS_PER_DEGREE = 2;
/** About 100 m, so that an alert beside the route's extreme point is inside the area. */
const MARGIN_DEG = 0.001;

export interface TrafficArea {
  bbox: BoundingBox;
  topics: string[];
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

export function createTrafficArea(vertices: readonly LatLng[]): TrafficArea {
  const [west, south, east, north] = getBoundingBox(vertices);
  const bbox: BoundingBox = [
    west - MARGIN_DEG,
    south - MARGIN_DEG,
    east + MARGIN_DEG,
    north + MARGIN_DEG,
  ];
  const topics: string[] = [];
  for (let row = getCellIndex(bbox[1]); row <= getCellIndex(bbox[3]); row += 1) {
    for (let column = getCellIndex(bbox[0]); column <= getCellIndex(bbox[2]); column += 1) {
      topics.push(`traffic.${row}_${column}`);
    }
  }
  return { bbox, topics };
}
