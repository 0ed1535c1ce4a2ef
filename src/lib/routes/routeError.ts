import type { AvoidedRestriction } from './types';

export type RouteErrorReason =
  | 'no_safe_route'
  | 'no_safe_exit'
  | 'outside_coverage'
  | 'no_road_data'
  | 'unavailable'
  | 'invalid_request'
  | 'offline'
  | 'offline_needs_pro'
  | 'outside_packs';

export class RouteError extends Error {
  constructor(
    readonly reason: RouteErrorReason,
    readonly limitingRestrictions: AvoidedRestriction[] = [],
    /** The index of the stop that cannot be reached, where the server names one. */
    readonly stopIndex: number | null = null,
  ) {
    super(`No route was computed: reason "${reason}"`);
    this.name = 'RouteError';
  }
}

export function convertToRouteError(error: unknown): RouteError {
  return error instanceof RouteError ? error : new RouteError('unavailable');
}
