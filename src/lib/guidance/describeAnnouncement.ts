import { i18n } from '@/lib/i18n';
import { formatLimit } from '@/lib/routes/describeRoute';
import type { HapticCue } from '@/lib/services/haptics';
import type { UnitSystem } from '@/lib/units';

import { getHazardTitle, getRestrictionTitle } from './describeHazard';
import type { Announcement, ManeuverAnnouncement } from './guidanceState';
import type { Hazard } from './hazards';
import { getRoadNamesAt, isArrival, type RoutePlan, type Step } from './routePlan';
import type { Utterance } from './speechQueue';
import { describeSpokenDistance } from './spokenQuantities';
import type { Destination, Lane, Restriction } from './types';

const t = i18n.getFixedT(null, 'guidance', 'spoken');

/** A hazard nearer than this is announced without a distance. */
const IMMEDIATE_DISTANCE_M = 50;

export interface SpeechContext {
  plan: RoutePlan;
  stops: readonly Destination[];
  unitSystem: UnitSystem;
}

export interface Message extends Utterance {
  cue?: HapticCue;
}

function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function getStopName({ stops }: SpeechContext, legIndex: number): string {
  return stops[legIndex].label || t(legIndex === stops.length - 1 ? 'destination' : 'stop');
}

/** The step as a clause without a full stop. */
function describeStep(step: Step, context: SpeechContext): string {
  if (!isArrival(step.maneuver)) return step.maneuver.instruction.replace(/\.$/, '');
  const side = step.maneuver.type as 'arrive' | 'arriveLeft' | 'arriveRight';
  return t(`approach.${side}`, { name: getStopName(context, step.legIndex) });
}

/** Which lanes to use; null when any lane will do, or when they are not side by side. */
export function describeLanes(lanes: readonly Lane[]): string | null {
  const usable = lanes.map((lane) => lane.usable);
  const count = usable.filter(Boolean).length;
  const firstIndex = usable.indexOf(true);
  const lastIndex = usable.lastIndexOf(true);
  if (count === 0 || count === lanes.length || lastIndex - firstIndex + 1 !== count) return null;
  if (firstIndex === 0) return t('lanes.left', { count });
  if (lastIndex === lanes.length - 1) return t('lanes.right', { count });
  if (firstIndex === lanes.length - 1 - lastIndex) return t('lanes.middle', { count });
  return count === 1
    ? t('lanes.numbered', { number: firstIndex + 1 })
    : t('lanes.range', { first: firstIndex + 1, last: lastIndex + 1 });
}

function describeManeuver(prompt: ManeuverAnnouncement, context: SpeechContext): string {
  const { stage, step, thenStep, distanceM } = prompt;
  const distance = describeSpokenDistance(distanceM, context.unitSystem);
  if (stage === 'continue') {
    const [road] = getRoadNamesAt(context.plan, step.startM - distanceM);
    return road ? t('continueOn', { road, distance }) : t('continue', { distance });
  }
  const first = describeStep(step, context);
  const action = thenStep
    ? t('then', { first, second: lowercaseFirst(describeStep(thenStep, context)) })
    : first;
  const sentence =
    stage === 'final'
      ? `${action}.`
      : t('inDistance', { distance, action: lowercaseFirst(action) });
  const laneAdvice = prompt.includesLanes ? describeLanes(step.maneuver.laneDetails) : null;
  return laneAdvice ? `${sentence} ${laneAdvice}` : sentence;
}

function describeDistanceAhead(subject: string, distanceM: number, unitSystem: UnitSystem): string {
  return distanceM < IMMEDIATE_DISTANCE_M
    ? t('ahead', { subject })
    : t('aheadInDistance', { subject, distance: describeSpokenDistance(distanceM, unitSystem) });
}

function describeRestriction(
  restriction: Restriction,
  distanceM: number,
  isImminent: boolean,
  unitSystem: UnitSystem,
): Message {
  const subject = [getRestrictionTitle(restriction), formatLimit(restriction, unitSystem)]
    .filter(Boolean)
    .join(', ');
  const warning = describeDistanceAhead(subject, distanceM, unitSystem);
  const text = t(isImminent ? 'restrictionImminent' : 'restriction', { warning });
  return { text, priority: 'safety', cue: 'danger' };
}

function describeAdvisory(hazard: Hazard, distanceM: number, unitSystem: UnitSystem): Message {
  const sentences = [describeDistanceAhead(getHazardTitle(hazard), distanceM, unitSystem)];
  if (hazard.type === 'traffic' && hazard.alert.delayS >= 60) {
    sentences.push(t('delay', { count: Math.round(hazard.alert.delayS / 60) }));
  }
  if (hazard.type === 'warning' && hazard.warning.kind === 'hazardousPass') {
    sentences.push(t('passAdvice'));
  }
  return { text: sentences.join(' '), priority: 'normal', cue: 'warning' };
}

export function describeAnnouncement(announcement: Announcement, context: SpeechContext): Message {
  const { plan, unitSystem } = context;
  switch (announcement.type) {
    case 'maneuver': {
      const priority = announcement.stage === 'final' ? 'turn' : 'normal';
      return { text: describeManeuver(announcement, context), priority, isManeuver: true };
    }
    case 'departure': {
      const text = plan.legs[announcement.legIndex].departure.instruction;
      return { text, priority: 'normal' };
    }
    case 'arrival': {
      const text = t('arrived', { name: getStopName(context, announcement.legIndex) });
      return { text, priority: 'normal', cue: 'success', isManeuver: true };
    }
    case 'hazard': {
      const { hazard, distanceM, isReminder } = announcement;
      return hazard.type === 'restriction'
        ? describeRestriction(hazard.restriction, distanceM, isReminder, unitSystem)
        : describeAdvisory(hazard, distanceM, unitSystem);
    }
    case 'nearbyHazard':
      return describeRestriction(
        announcement.hazard.restriction,
        announcement.distanceM,
        true,
        unitSystem,
      );
    case 'rerouting':
      return { text: t('rerouting'), priority: 'normal', cue: 'warning', isManeuver: true };
    case 'signalLost':
      return { text: t('signalLost'), priority: 'normal', cue: 'warning' };
  }
}
