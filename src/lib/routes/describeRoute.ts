import { format, parseISO } from 'date-fns';

import { i18n } from '@/lib/i18n';
import {
  formatDimension,
  formatDimensionLimit,
  formatDistance,
  formatDuration,
  formatWeightLimit,
  type UnitSystem,
} from '@/lib/units';

import type { RouteError } from './routeError';
import type { AvoidedRestriction, Restriction, Route, RouteWarning } from './types';

const t = i18n.getFixedT(null, 'routes');

/** A shorter detour is not worth a mention. */
const MIN_ADDED_DURATION_S = 30;

type Limit = Pick<Restriction, 'limitM' | 'limitKg'>;

/** Returns the figure on the sign, or null when the restriction has none. */
export function formatLimit({ limitM, limitKg }: Limit, unitSystem: UnitSystem): string | null {
  if (limitM !== null) return formatDimensionLimit(limitM, unitSystem);
  return limitKg === null ? null : formatWeightLimit(limitKg, unitSystem);
}

function formatSignLimit(restriction: Restriction, unitSystem: UnitSystem): string | null {
  const limit = formatLimit(restriction, unitSystem);
  // A clearance sign gives its inches even when they are zero.
  return restriction.kind === 'height' && limit?.endsWith('′') ? `${limit}0″` : limit;
}

function appendRoadName(subject: string, roadName: string | null): string {
  return roadName ? t('onRoad', { subject, roadName }) : subject;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function nameRestriction(restriction: Restriction, unitSystem: UnitSystem): string {
  const { kind, structure, roadName } = restriction;
  const limit = formatSignLimit(restriction, unitSystem);
  if (limit !== null && kind === 'height') {
    return appendRoadName(t(`clearance.${structure}`, { limit }), roadName);
  }
  const name = t(`restriction.${kind}`);
  return appendRoadName(limit === null ? name : `${limit} ${name}`, roadName);
}

/** For example, "11′0″ bridge on East West Road". */
export function describeRestriction(restriction: Restriction, unitSystem: UnitSystem): string {
  return capitalize(nameRestriction(restriction, unitSystem));
}

/** The few characters that stand for a restriction on the map. */
export function formatRestrictionSign(restriction: Restriction, unitSystem: UnitSystem): string {
  const { kind } = restriction;
  const limit = formatSignLimit(restriction, unitSystem);
  if (limit === null) return t(`sign.${kind}`);
  return kind === 'width' || kind === 'length' ? t(`limitSign.${kind}`, { limit }) : limit;
}

/** Explains why a road is closed although its posted clearance is above the RV's height. */
export function describeMargin(heightM: number, unitSystem: UnitSystem): string {
  const height = formatDimension(heightM, unitSystem);
  return t('margin.explanation', { height, margin: t(`margin.${unitSystem}`) });
}

/** For example, "Avoids 11′0″ bridge on East West Road, +7 min". */
function describeAvoidedRestriction(
  restriction: Restriction,
  unitSystem: UnitSystem,
  addedDurationS = 0,
): string {
  const subject = nameRestriction(restriction, unitSystem);
  return addedDurationS < MIN_ADDED_DURATION_S
    ? t('avoids', { subject })
    : t('avoidsWithDetour', { subject, duration: formatDuration(addedDurationS) });
}

export interface AvoidanceNotice {
  restriction: AvoidedRestriction;
  title: string;
  detail?: string;
}

/** Lists each distinct avoided restriction. A leg's added time is shown once, on its first. */
export function listAvoidanceNotices(route: Route, unitSystem: UnitSystem): AvoidanceNotice[] {
  const addedDurationsS = new Map(route.carRoutes.map((car) => [car.legIndex, car.addedDurationS]));
  const notices = new Map<string, AvoidanceNotice>();
  for (const restriction of route.avoidedRestrictions) {
    const { legIndex, marginOnly } = restriction;
    const key = `${legIndex} ${nameRestriction(restriction, unitSystem)}`;
    if (notices.has(key)) continue;
    notices.set(key, {
      restriction,
      title: describeAvoidedRestriction(restriction, unitSystem, addedDurationsS.get(legIndex)),
      detail: marginOnly ? describeMargin(route.vehicle.heightM, unitSystem) : undefined,
    });
    addedDurationsS.delete(legIndex);
  }
  return [...notices.values()];
}

export function describeWarning(
  warning: RouteWarning,
  unitSystem: UnitSystem,
): { title: string; detail: string } {
  const { kind, roadName } = warning;
  const distance = formatDistance(warning.distanceM, unitSystem);
  const limit = formatLimit(warning, unitSystem);
  const title = t(`warning.${kind}.title`, { distance });
  const detail = t(`warning.${kind}.detail`, { distance });
  return {
    title: kind === 'stopOffset' ? title : appendRoadName(title, roadName),
    detail: limit === null ? detail : `${t('postedLimit', { limit })} ${detail}`,
  };
}

export function describeRouteError({
  reason,
  limitingRestrictions,
  stopIndex,
}: Pick<RouteError, 'reason' | 'limitingRestrictions' | 'stopIndex'>) {
  const title = t(`error.${reason}.title`);
  if (reason === 'outside_coverage' && stopIndex === 0) {
    return { title, message: t('error.outside_coverage.originMessage') };
  }
  if (reason === 'no_safe_route' && limitingRestrictions.length === 0) {
    return { title, message: t('error.no_safe_route.disconnectedMessage') };
  }
  return { title, message: t(`error.${reason}.message`) };
}

export function describeRoadDataDate({ roadDataDate }: Pick<Route, 'roadDataDate'>): string {
  if (roadDataDate === null) return t('undatedRoadData');
  return t('roadData', { date: format(parseISO(roadDataDate), 'MMM d, yyyy') });
}
