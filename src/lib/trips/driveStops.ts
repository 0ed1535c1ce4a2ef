import { MAX_STOP_COUNT } from './limits';
import type { TripStop } from './types';

/**
 * Returns the stops of a drive that joins a trip at `nextIndex`. The driver's position counts
 * toward a route's stop limit, so a drive that would exceed it ends at the next stop.
 */
export function selectDriveStops(stops: readonly TripStop[], nextIndex: number): TripStop[] {
  const remainingStops = stops.slice(nextIndex);
  return remainingStops.length < MAX_STOP_COUNT ? remainingStops : remainingStops.slice(0, 1);
}
