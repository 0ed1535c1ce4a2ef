import { format, isSameDay, isSameYear } from 'date-fns';

import { ApiError, isTransientError, UnreachableError } from '../api/errors';
import type { LatLng } from '../geo/geometry';
import { i18n } from '../i18n';
import {
  describeRestriction,
  describeRouteError,
  describeWarning,
  listAvoidanceNotices,
} from '../routes/describeRoute';
import { formatDistance, formatDuration, type UnitSystem } from '../units';
import {
  countTripDays,
  getDailyLimit,
  getTripDate,
  type DayOverrun,
  type DrivingDay,
} from './drivingDays';
import { getLegManeuvers, type DrivingMeasure } from './legGeometry';
import { sumLegs, type DrivingTotals, type RoutedLeg, type TripLeg } from './tripLegs';
import type { LegFailure, Trip, TripContent } from './types';

const t = i18n.getFixedT(null, 'trips');

export interface LegNotice {
  kind: 'failure' | 'warning' | 'avoidance';
  title: string;
  detail?: string;
  position: LatLng;
}

/** For example, "2 hr 5 min · 128 mi". */
export function describeDriving(
  { distanceM, durationS }: Pick<DrivingTotals, 'distanceM' | 'durationS'>,
  unitSystem: UnitSystem,
): string {
  return `${formatDuration(durationS)} · ${formatDistance(distanceM, unitSystem)}`;
}

/** A step is named after its first road. One this long on an unnumbered road has left that road. */
const MAX_STREET_LENGTH_M = 30_000;

/** For example, "2 hr 5 min · 128 mi · via I-40". The road is the one driven furthest. */
export function describeLeg(leg: RoutedLeg, unitSystem: UnitSystem): string {
  const maneuvers = getLegManeuvers(leg);
  const distancesByRoad = new Map<string, number>();
  for (const { roadRefs, roadName, distanceM } of maneuvers) {
    const road = roadRefs[0]?.replace(/^I /, 'I-') ?? roadName;
    if (road) distancesByRoad.set(road, (distancesByRoad.get(road) ?? 0) + distanceM);
  }
  const [mainRoad] = [...distancesByRoad].sort((first, second) => second[1] - first[1]);
  const driving = describeDriving(leg, unitSystem);
  const hasMisnamedStep = maneuvers.some(
    ({ roadRefs, distanceM }) => roadRefs.length === 0 && distanceM > MAX_STREET_LENGTH_M,
  );
  return mainRoad && !hasMisnamedStep ? t('via', { driving, road: mainRoad[0] }) : driving;
}

export function formatAmount(measure: DrivingMeasure, amount: number, unitSystem: UnitSystem) {
  return measure === 'durationS' ? formatDuration(amount) : formatDistance(amount, unitSystem);
}

export function describeOverrun({ limit, excessAmount }: DayOverrun, unitSystem: UnitSystem) {
  return t('overrun', {
    excess: formatAmount(limit.measure, excessAmount, unitSystem),
    limit: formatAmount(limit.measure, limit.amount, unitSystem),
  });
}

/** For example, "Day 2 · Sat, Mar 6". */
export function describeDay({ dayNumber, date }: DrivingDay): string {
  const title = t('day', { number: dayNumber });
  return date ? `${title} · ${format(date, 'EEE, MMM d')}` : title;
}

/** For example, "Mar 5 – Mar 7, 2027", or null without a start date. */
export function describeTripDates(trip: Pick<TripContent, 'startDate' | 'stops'>): string | null {
  if (trip.startDate === null) return null;
  const firstDate = getTripDate(trip.startDate, 1);
  const lastDate = getTripDate(trip.startDate, countTripDays(trip));
  const lastText = format(lastDate, 'MMM d, yyyy');
  if (isSameDay(firstDate, lastDate)) return lastText;
  return `${format(firstDate, isSameYear(firstDate, lastDate) ? 'MMM d' : 'MMM d, yyyy')} – ${lastText}`;
}

/** For example, "Kingman, AZ to Winslow, AZ". */
export function describeTripEnds({ stops }: Pick<TripContent, 'stops'>): string {
  if (stops.length === 0) return t('noStops');
  if (stops.length === 1) return stops[0].label;
  return t('ends', { first: stops[0].label, last: stops[stops.length - 1].label });
}

/** For example, "4 stops · 3 days · 312 mi". */
export function describeTripSize(
  trip: Pick<TripContent, 'stops'> & Partial<Pick<Trip, 'routeSummary'>>,
  unitSystem: UnitSystem,
): string {
  const { stops, routeSummary } = trip;
  return [
    t('stopCount', { count: stops.length }),
    stops.length > 1 && t('dayCount', { count: countTripDays(trip) }),
    routeSummary && formatDistance(routeSummary.distanceM, unitSystem),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The labelled figures at the head of a trip. */
export function listTripTotals(
  trip: Pick<TripContent, 'stops'> & Partial<Pick<Trip, 'routeSummary'>>,
  legs: readonly TripLeg[],
  unitSystem: UnitSystem,
) {
  const isPending = legs.some((leg) => leg.status === 'pending');
  const totals = isPending ? trip.routeSummary : sumLegs(legs);
  const dayCount = countTripDays(trip);
  const unknown = t('totals.unknown');
  return [
    {
      label: t('totals.distance'),
      value: totals ? formatDistance(totals.distanceM, unitSystem) : unknown,
    },
    { label: t('totals.duration'), value: totals ? formatDuration(totals.durationS) : unknown },
    { label: t('totals.days', { count: dayCount }), value: String(dayCount) },
    { label: t('totals.stops'), value: String(trip.stops.length) },
  ];
}

/** What a user compares to choose between two versions of a trip. */
export function describeTripVersion(content: TripContent, unitSystem: UnitSystem) {
  const limit = getDailyLimit(content);
  const limitText =
    limit && t('dailyLimit', { limit: formatAmount(limit.measure, limit.amount, unitSystem) });
  const stopTexts = content.stops.map(({ label, nights }, index) => {
    const text = `${index + 1}. ${label}`;
    return nights === 0 ? text : `${text} · ${t('nightCount', { count: nights })}`;
  });
  return {
    summary: [content.name, describeTripDates(content), limitText].filter(Boolean).join(' · '),
    stopList: stopTexts.join('\n') || t('noStops'),
  };
}

function describeFailure(failure: LegFailure, unitSystem: UnitSystem): LegNotice {
  const { code, limitingRestrictions, stopIndex, origin, destination } = failure;
  const { title, message } = describeRouteError({ reason: code, limitingRestrictions, stopIndex });
  const names = new Set(limitingRestrictions.map((each) => describeRestriction(each, unitSystem)));
  return {
    kind: 'failure',
    title,
    detail: names.size > 0 ? t('blockedBy', { restrictions: [...names].join('; ') }) : message,
    position: limitingRestrictions.at(-1) ?? (stopIndex === 0 ? origin : destination),
  };
}

/** Why a leg failed, or else its warnings and then what it avoids. */
export function listLegNotices(leg: TripLeg, unitSystem: UnitSystem): LegNotice[] {
  if (leg.status === 'pending') return [];
  if (leg.status === 'failed') return [describeFailure(leg.failure, unitSystem)];
  const isOnLeg = ({ legIndex }: { legIndex: number }) => legIndex === leg.sectionLegIndex;
  const warnings = leg.section.warningDetails.filter(isOnLeg).map((warning): LegNotice => ({
    kind: 'warning',
    ...describeWarning(warning, unitSystem),
    position: warning,
  }));
  const avoidedRestrictions = leg.section.avoidedRestrictions.filter(isOnLeg);
  const avoidances = listAvoidanceNotices({ ...leg.section, avoidedRestrictions }, unitSystem).map(
    ({ restriction, ...text }): LegNotice => ({
      kind: 'avoidance',
      ...text,
      position: restriction,
    }),
  );
  return [...warnings, ...avoidances];
}

export function describeSaveError(error: unknown): string {
  if (error instanceof UnreachableError) return t('saveError.unreachable');
  if (isTransientError(error)) return t('saveError.transient');
  const isExpired = error instanceof ApiError && error.code === 'pro_required';
  return t(isExpired ? 'saveError.proRequired' : 'saveError.refused');
}
