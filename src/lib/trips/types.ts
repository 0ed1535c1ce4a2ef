import type { Schemas } from '../api/types';

export type Trip = Schemas['Trip'];
export type TripRoute = Schemas['TripRoute'];
export type LegFailure = Schemas['LegFailure'];
export type Detour = Schemas['Detour'];

/** A stop without `order`, which is its index in the list. */
export type TripStop = Omit<Schemas['TripStop'], 'order'>;

/** A location that can become a stop. */
export type StopCandidate = Pick<TripStop, 'label' | 'lat' | 'lng'> & {
  campgroundId?: string | null;
};

/** The fields of a trip that a user edits. */
export interface TripContent extends Pick<
  Trip,
  'name' | 'rvId' | 'startDate' | 'dailyLimitS' | 'dailyLimitM'
> {
  stops: TripStop[];
}
