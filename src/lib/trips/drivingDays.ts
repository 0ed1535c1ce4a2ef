import { addDays, parseISO } from 'date-fns';

import type { LatLng } from '../geo/geometry';
import { findPointOnLeg, type DrivingMeasure } from './legGeometry';
import { sumLegs, type DrivingTotals, type TripLeg } from './tripLegs';
import type { TripContent } from './types';

type TripSchedule = Pick<TripContent, 'stops' | 'startDate' | 'dailyLimitS' | 'dailyLimitM'>;

export interface DailyLimit {
  measure: DrivingMeasure;
  amount: number;
}

export interface DayOverrun {
  limit: DailyLimit;
  /** In the limit's measure, like `amountBeforeLeg`. */
  excessAmount: number;
  /** The leg on which the limit is reached, and where. */
  legIndex: number;
  point: LatLng;
  amountBeforeLeg: number;
}

export interface DrivingDay extends DrivingTotals {
  /** Counts every day of the trip, also those spent at a stop. The first is 1. */
  dayNumber: number;
  /** Local midnight, or null without a start date. */
  date: Date | null;
  firstStopIndex: number;
  lastStopIndex: number;
  overrun: DayOverrun | null;
}

/** Less than this is below what the screens display. */
const OVERRUN_TOLERANCE: Record<DrivingMeasure, number> = { durationS: 60, distanceM: 1_000 };

export function getDailyLimit({ dailyLimitS, dailyLimitM }: TripSchedule): DailyLimit | null {
  if (dailyLimitS !== null) return { measure: 'durationS', amount: dailyLimitS };
  return dailyLimitM === null ? null : { measure: 'distanceM', amount: dailyLimitM };
}

function findOverrun(
  dayLegs: readonly TripLeg[],
  firstLegIndex: number,
  limit: DailyLimit,
): DayOverrun | null {
  const excessAmount = sumLegs(dayLegs)[limit.measure] - limit.amount;
  if (excessAmount < OVERRUN_TOLERANCE[limit.measure]) return null;
  let amountBeforeLeg = 0;
  for (const [offset, leg] of dayLegs.entries()) {
    if (leg.status !== 'routed') return null;
    if (amountBeforeLeg + leg[limit.measure] > limit.amount) {
      const point = findPointOnLeg(leg, limit.measure, limit.amount - amountBeforeLeg);
      return { limit, excessAmount, legIndex: firstLegIndex + offset, point, amountBeforeLeg };
    }
    amountBeforeLeg += leg[limit.measure];
  }
  return null;
}

/**
 * The index of each stop that ends a driving day: every stop with nights, and the last.
 * The daily limit never moves a date; it only marks a day as too long.
 */
function getDayEndIndices(stops: TripSchedule['stops']): number[] {
  return [...stops.keys()].filter(
    (index) => index > 0 && (stops[index].nights > 0 || index === stops.length - 1),
  );
}

/** The number of days from the departure to the arrival at the last stop. */
export function countTripDays({ stops }: Pick<TripSchedule, 'stops'>): number {
  return stops.slice(1, -1).reduce((dayCount, stop) => dayCount + stop.nights, 1);
}

export function getTripDate(startDate: string, dayNumber: number): Date {
  return addDays(parseISO(startDate), dayNumber - 1);
}

export function getDrivingDays(trip: TripSchedule, legs: readonly TripLeg[]): DrivingDay[] {
  const limit = getDailyLimit(trip);
  return getDayEndIndices(trip.stops).map((lastStopIndex, dayIndex, endIndices) => {
    const firstStopIndex = endIndices[dayIndex - 1] ?? 0;
    const dayLegs = legs.slice(firstStopIndex, lastStopIndex);
    const dayNumber = countTripDays({ stops: trip.stops.slice(0, lastStopIndex + 1) });
    return {
      ...sumLegs(dayLegs),
      dayNumber,
      date: trip.startDate === null ? null : getTripDate(trip.startDate, dayNumber),
      firstStopIndex,
      lastStopIndex,
      overrun: limit && findOverrun(dayLegs, firstStopIndex, limit),
    };
  });
}
