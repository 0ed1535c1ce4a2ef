import type { LimitingRestriction } from './types';

export type OfflineRouteFailure = 'no_safe_route' | 'no_safe_exit' | 'outside_packs';

export class OfflineRouteError extends Error {
  constructor(
    readonly reason: OfflineRouteFailure,
    readonly limitingRestrictions: LimitingRestriction[] = [],
  ) {
    super(`No offline route: ${reason}`);
    this.name = 'OfflineRouteError';
  }
}
