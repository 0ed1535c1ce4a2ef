import type { Schemas } from '@/lib/api/types';

export type Route = Schemas['Route'];
export type RouteRequest = Schemas['RouteRequest'];
export type Stop = RouteRequest['stops'][number];
export type ExcludedPoint = NonNullable<RouteRequest['excludedPoints']>[number];
export type Maneuver = Schemas['Maneuver'];
export type ManeuverType = Maneuver['type'];
export type LaneDirection = Schemas['Lane']['directions'][number];
export type RouteWarning = Schemas['RouteWarning'];
export type Restriction = Omit<Schemas['RouteRestriction'], 'shapeIndex'>;
export type NearbyRestriction = Schemas['NearbyRestriction'];
export type LimitingRestriction = Schemas['AvoidedRestriction'];
