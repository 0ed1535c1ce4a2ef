import type { LatLng } from '@/lib/geo/geometry';
import { formatCoordinates, parsePositionParameters } from '@/lib/map/coordinates';

const MAX_LABEL_LENGTH = 100;

export type Destination = LatLng & { label: string };

/** Reads a link's parameters. Returns null without a valid position. */
export function parseDestination(parameters: {
  lat?: string;
  lng?: string;
  label?: string;
}): Destination | null {
  const position = parsePositionParameters(parameters);
  const label = String(parameters.label ?? '')
    .trim()
    .slice(0, MAX_LABEL_LENGTH);
  return position && { ...position, label: label || formatCoordinates(position) };
}
