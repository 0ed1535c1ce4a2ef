import type { LatLng } from '@/lib/geo/geometry';

import type { EdgePosition } from '../graph/snapping';
import type { PathStep } from './pathStep';

export interface RouteJoin {
  /** The vertex of the current route at which the step ends. */
  shapeIndex: number;
  remainingDurationS: number;
}

export interface PathQuery {
  origin: LatLng;
  destination: LatLng;
  origins: EdgePosition[];
  destinations: EdgePosition[];
  headingDeg?: number;
  startsOnClosedRoad: boolean;
  findJoin?: (step: PathStep) => RouteJoin | null;
  /** The destination is not snapped, and the search gives up when it gets near it. */
  isJoinOnly?: boolean;
}

export interface Path {
  lastStep: PathStep;
  join: RouteJoin | null;
  /** To the destination, with the route ahead. */
  cost: number;
  durationS: number;
}
