import type { RvProfile } from '../vehicles/rvProfile';
import type { TripContent } from './types';

/** The RV that the server routes the trip for: the trip's own if it exists, else the active one. */
export function findTripRv(
  { rvId }: Pick<TripContent, 'rvId'>,
  rvs: readonly RvProfile[],
  activeRvId: string | null,
): RvProfile | null {
  return rvs.find(({ id }) => id === rvId) ?? rvs.find(({ id }) => id === activeRvId) ?? null;
}
