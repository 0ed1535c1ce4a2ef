import { isArrival, type Step } from '@/lib/guidance/routePlan';
import type { Destination } from '@/lib/guidance/types';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, 'guidance', 'maneuver');

const MAX_SHIELD_COUNT = 2;
const MAX_TOWARD_COUNT = 2;

export interface StepLabels {
  title: string;
  detail: string | null;
  roadRefs: string[];
  /** A highway exit's number, or which exit of a roundabout. */
  exit: string | null;
}

export function getStopLabel(stops: readonly Destination[], legIndex: number): string {
  if (stops[legIndex].label) return stops[legIndex].label;
  return legIndex === stops.length - 1 ? t('destination') : t('stop', { number: legIndex + 1 });
}

function getExitLabel({ exitNumber, roundaboutExit }: Step['maneuver']): string | null {
  if (exitNumber) return t('exit', { number: exitNumber });
  if (roundaboutExit === 1 || roundaboutExit === 2 || roundaboutExit === 3) {
    return t(`roundaboutExit.${roundaboutExit}`);
  }
  return roundaboutExit ? t('roundaboutExit.other', { number: roundaboutExit }) : null;
}

/** What a driver looks for on the signs. The whole instruction is the last resort. */
export function getStepLabels(step: Step, stops: readonly Destination[]): StepLabels {
  const { maneuver, exitManeuver, legIndex } = step;
  if (isArrival(maneuver)) {
    const { type } = maneuver;
    const detail = type === 'arriveLeft' || type === 'arriveRight' ? t(type) : null;
    return { title: getStopLabel(stops, legIndex), detail, roadRefs: [], exit: null };
  }
  const { roadName, roadRefs, toward } = exitManeuver;
  const places = toward.slice(0, MAX_TOWARD_COUNT).join(', ');
  return {
    title: roadName || places || roadRefs.at(0) || maneuver.instruction.replace(/\.$/, ''),
    detail: roadName && places ? t('toward', { places }) : null,
    roadRefs: roadRefs.slice(0, MAX_SHIELD_COUNT),
    exit: getExitLabel(maneuver),
  };
}
