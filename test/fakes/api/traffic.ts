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
    roadName: '',
    delayS: 300,
    isConfirmed: false,
    expiresAt: new Date(Date.now() + 1_800_000).toISOString(),
    ...values,
  };
}
