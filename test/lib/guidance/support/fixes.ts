import { getBearingDeg } from '@/lib/geo/geometry';
import type { LocationFix } from '@/lib/services/location';

import { convertPoint, type Point } from '../../../fakes/api/drawnRoutes';

/** A vehicle that reports one fix per second to `deliverFix`. */
export function createFixSource(deliverFix: (fix: LocationFix) => void, startTimeMs: number) {
  const source = {
    point: [0, 0] as Point,
    timeMs: startTimeMs,

    sendFix(point: Point, fields: Partial<LocationFix> = {}): void {
      source.point = point;
      source.timeMs += 1000;
      const defaults = { accuracyM: 5, headingDeg: null, speedMps: 0, timeMs: source.timeMs };
      deliverFix({ ...convertPoint(point), ...defaults, ...fields });
    },

    /** Drives in a straight line from the last fix. */
    driveTo(end: Point, speedMps = 15, fields: Partial<LocationFix> = {}): void {
      const [startEastM, startNorthM] = source.point;
      const headingDeg = getBearingDeg(convertPoint(source.point), convertPoint(end));
      const count = Math.ceil(Math.hypot(end[0] - startEastM, end[1] - startNorthM) / speedMps);
      for (let index = 1; index <= count; index += 1) {
        const point: Point = [
          startEastM + ((end[0] - startEastM) * index) / count,
          startNorthM + ((end[1] - startNorthM) * index) / count,
        ];
        source.sendFix(point, { headingDeg, speedMps, ...fields });
      }
    },

    standFor(seconds: number): void {
      for (let second = 0; second < seconds; second += 1) source.sendFix(source.point);
    },
  };
  return source;
}
