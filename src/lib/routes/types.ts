import type { Schemas } from '@/lib/api/types';

export type Route = Schemas['Route'];
export type RouteRequest = Schemas['RouteRequest'];
export type RouteWarning = Schemas['RouteWarning'];
export type Restriction = Omit<Schemas['ExceededRestriction'], 'marginOnly'>;
export type AvoidedRestriction = Schemas['AvoidedRestriction'];
export type AvoidedRoadType = NonNullable<RouteRequest['avoidRoadTypes']>[number];
