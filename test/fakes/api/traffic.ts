import { encodePolyline } from '@/lib/geo/polyline';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';

import { convertPoint, type Point } from './drawnRoutes';

/** A driver's unconfirmed report of a jam, for northbound traffic. */
export function buildAlert(point: Point, values: Partial<TrafficAlert> = {}): TrafficAlert {
  return {
    id: `alert-${point.join('-')}`,
    kind: 'jam',
    source: 'driver',
    ...convertPoint(point),
    headingDeg: 0,
    polyline: '',
    roadName: '',
    delayS: 300,
    isConfirmed: false,
    expiresAt: new Date(Date.now() + 1_800_000).toISOString(),
    ...values,
  };
}

/** A work zone along `points`, for both directions. */
export function buildWorkZone(points: Point[], values: Partial<TrafficAlert> = {}): TrafficAlert {
  return buildAlert(points[0], {
    kind: 'incident',
    source: 'workZone',
    headingDeg: null,
    polyline: encodePolyline(points.map(convertPoint)),
    delayS: 0,
    ...values,
  });
}
