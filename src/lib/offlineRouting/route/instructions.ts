import { i18n } from '@/lib/i18n';

import type { Maneuver, RouteWarning } from '../types';

type ManeuverFields = Omit<Maneuver, 'instruction'>;
type ArrivalType = 'arrive' | 'arriveLeft' | 'arriveRight';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

const t = i18n.getFixedT(null, 'maneuvers');

function getRoad({ roadName, roadRefs }: ManeuverFields): string | undefined {
  return roadName ?? roadRefs[0];
}

export function formatDeparture(maneuver: ManeuverFields, bearingDeg: number): string {
  const direction = t(`compass.${COMPASS_POINTS[Math.round(bearingDeg / 45) % 8]}`);
  const road = getRoad(maneuver);
  return road ? t('departOn', { direction, road }) : t('depart', { direction });
}

export function formatArrival(type: ArrivalType, label: string | undefined): string {
  return t(`arrival.${type}`, { stop: label || t('destination') });
}

export function formatInstruction(maneuver: ManeuverFields): string {
  const action = formatAction(maneuver);
  const road = getRoad(maneuver);
  if (maneuver.toward.length > 0) return t('toward', { action, names: maneuver.toward.join('/') });
  return road && maneuver.type !== 'ferryEnter'
    ? t('onto', { action, road })
    : t('plain', { action });
}

function formatAction({ type, exitNumber, roundaboutExit }: ManeuverFields): string {
  if (exitNumber && (type === 'exitLeft' || type === 'exitRight')) {
    return t(`numbered.${type}`, { number: exitNumber });
  }
  if (roundaboutExit) return t('numbered.roundaboutEnter', { number: roundaboutExit });
  return t(`action.${type}`);
}

export function formatWarning({ kind, roadName }: RouteWarning): string {
  return t(`warning.${kind}`, { road: roadName ?? t('unnamedRoad') });
}
