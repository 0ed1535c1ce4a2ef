/** The comparison of a vehicle with a restriction. The server's shared case table tests it. */
import type { Restriction, Route, RouteRequest } from './types';

/** The whole combination. An absent field takes its safe value. */
export interface Vehicle {
  heightM: number;
  lengthM: number;
  weightKg: number;
  widthM?: number;
  type?: RouteRequest['type'] | null;
  towing?: boolean | null;
  carriesPropane?: boolean;
}

export type RestrictionRule = Pick<Restriction, 'kind' | 'limitM' | 'limitKg' | 'appliesTo'>;
export type RestrictionEffect = 'closed' | 'warning' | 'none';

const HEIGHT_MARGIN_MM = 100;
const DEFAULT_WIDTH_M = 2.6;
const TRAILER_TYPES = ['fifthWheel', 'travelTrailer'];
const CLOSING_KINDS: ReadonlySet<Restriction['kind']> = new Set([
  'height',
  'width',
  'length',
  'weight',
  'motorhomeBan',
  'trailerBan',
  'parkway',
  'propaneTunnel',
  'roughRoad',
] as const);

export function isClosingRestriction(restriction: RestrictionRule): boolean {
  return CLOSING_KINDS.has(restriction.kind);
}

export function getRestrictionEffect(
  restriction: RestrictionRule,
  vehicle: Vehicle,
): RestrictionEffect {
  if (!isInVehicleClass(restriction, vehicle) || !isExceeded(restriction, vehicle)) return 'none';
  return isClosingRestriction(restriction) ? 'closed' : 'warning';
}

export function isRestrictionViolated(restriction: RestrictionRule, vehicle: Vehicle): boolean {
  return getRestrictionEffect(restriction, vehicle) === 'closed';
}

export function findViolatedRestrictions<T extends RestrictionRule>(
  restrictions: readonly T[],
  vehicle: Vehicle,
): T[] {
  return restrictions.filter((restriction) => isRestrictionViolated(restriction, vehicle));
}

/**
 * The limits on `route` that `vehicle` exceeds, except those that the route's own vehicle exceeds
 * too and may pass: a destination exemption, or the exit from a closed road.
 */
export function findRouteViolations(
  route: Pick<Route, 'routeRestrictions' | 'vehicle'>,
  vehicle: Vehicle,
): Route['routeRestrictions'] {
  return findViolatedRestrictions(route.routeRestrictions, vehicle).filter(
    (restriction) => !isRestrictionViolated(restriction, route.vehicle),
  );
}

/** True if the vehicle fits under the clearance, and only the safety margin closes the road. */
export function isClosedByMarginOnly(restriction: RestrictionRule, vehicle: Vehicle): boolean {
  return (
    restriction.kind === 'height' &&
    !isBelowMillimeters(restriction.limitM, toMillimeters(vehicle.heightM))
  );
}

export function applyVehicleDefaults(vehicle: Vehicle): Route['vehicle'] {
  return {
    heightM: vehicle.heightM,
    lengthM: vehicle.lengthM,
    weightKg: vehicle.weightKg,
    widthM: vehicle.widthM ?? DEFAULT_WIDTH_M,
    type: vehicle.type ?? null,
    towing: vehicle.towing ?? true,
    carriesPropane: vehicle.carriesPropane ?? true,
  };
}

function isInVehicleClass({ appliesTo }: RestrictionRule, { type, towing }: Vehicle): boolean {
  if (appliesTo === 'all' || !type) return true;
  const isTrailer = TRAILER_TYPES.includes(type);
  return appliesTo === 'motorhome' ? !isTrailer : isTrailer || towing !== false;
}

function isExceeded({ kind, limitM, limitKg }: RestrictionRule, vehicle: Vehicle): boolean {
  switch (kind) {
    case 'height':
      return isBelowMillimeters(limitM, toMillimeters(vehicle.heightM) + HEIGHT_MARGIN_MM);
    case 'width':
      return isBelowMillimeters(limitM, toMillimeters(vehicle.widthM ?? DEFAULT_WIDTH_M));
    case 'length':
      return isBelowMillimeters(limitM, toMillimeters(vehicle.lengthM));
    case 'weight':
    case 'truckWeight':
      return limitKg === null || Math.round(limitKg) < Math.round(vehicle.weightKg);
    case 'propaneTunnel':
    case 'hazmat':
      return vehicle.carriesPropane !== false;
    default:
      return true;
  }
}

/** A null `limitM` is a sign that could not be read, which no RV may pass. */
function isBelowMillimeters(limitM: number | null, requiredMm: number): boolean {
  return limitM === null || toMillimeters(limitM) < requiredMm;
}

function toMillimeters(meters: number): number {
  return Math.round(meters * 1000);
}
