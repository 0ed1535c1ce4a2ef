import type { Schemas } from '@/lib/api/types';
import type { LatLng } from '@/lib/geo/geometry';
import type { AvoidedRoadType, Route } from '@/lib/routes/types';

export type { Restriction, Route, RouteWarning } from '@/lib/routes/types';

export type Maneuver = Schemas['Maneuver'];
export type Lane = Schemas['Lane'];
export type LaneDirection = Lane['directions'][number];
export type ExcludedPoint = NonNullable<Schemas['RouteRequest']['excludedPoints']>[number];

/** The whole combination, as a route request describes it. */
export type Vehicle = Pick<
  Schemas['RouteRequest'],
  'heightM' | 'lengthM' | 'weightKg' | 'widthM' | 'type' | 'towing' | 'carriesPropane'
>;

export interface Destination extends LatLng {
  label?: string;
}

/** What is stored, so that guidance resumes after the app is killed. */
export interface Drive {
  route: Route;
  /** One destination per leg of `route`. */
  stops: Destination[];
  tripId?: string;
  vehicle: Vehicle;
  avoidRoadTypes?: AvoidedRoadType[];
  /** Points on the roads that the driver chose to avoid, and on confirmed closures. */
  excludedPoints: ExcludedPoint[];
}
