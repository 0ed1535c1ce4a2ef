import { describeAnnouncement } from '@/lib/guidance/describeAnnouncement';
import { advanceGuidance } from '@/lib/guidance/engine';
import { type Announcement, createGuidanceState } from '@/lib/guidance/guidanceState';
import { buildRoutePlan } from '@/lib/guidance/routePlan';
import { createContext, type GuidanceSession } from '@/lib/guidance/session';
import type { Drive, Route, Vehicle } from '@/lib/guidance/types';
import type { LocationEvent } from '@/lib/services/location';

import { createFixSource } from './fixes';

export const TEST_VEHICLE: Vehicle = { heightM: 4.064, lengthM: 12.8, weightKg: 10_886 };

export function createSession(route: Route, vehicle = TEST_VEHICLE): GuidanceSession {
  const drive: Drive = { route, stops: route.stops.slice(1), vehicle, excludedPoints: [] };
  return {
    drive,
    context: createContext(buildRoutePlan(route), drive),
    state: createGuidanceState(0),
    startedAtMs: 0,
    rerouteFailure: null,
    locationMode: 'background',
  };
}

/** Feeds events to the pure engine, and records what it announces. */
export function createEngineDriver(route: Route, vehicle = TEST_VEHICLE) {
  const session = createSession(route, vehicle);
  const log: { text: string; announcement: Announcement; progressM: number }[] = [];
  const rerouteTimesMs: number[] = [];

  function sendEvent(event: LocationEvent): void {
    const { context, drive } = session;
    const { state, announcements, needsReroute } = advanceGuidance(context, session.state, event);
    session.state = state;
    if (needsReroute) rerouteTimesMs.push(event.timeMs);
    for (const announcement of announcements) {
      const speech = { plan: context.plan, stops: drive.stops, unitSystem: 'imperial' as const };
      const { text } = describeAnnouncement(announcement, speech);
      log.push({ text, announcement, progressM: state.progressM });
    }
  }

  const gps = createFixSource((fix) => sendEvent({ type: 'fix', timeMs: gps.timeMs, fix }), 0);

  return {
    session,
    gps,
    log,
    rerouteTimesMs,
    getTexts: () => log.map(({ text }) => text),
    loseSignalFor(seconds: number): void {
      for (let second = 0; second < seconds; second += 1) {
        gps.timeMs += 1000;
        sendEvent({ type: 'tick', timeMs: gps.timeMs });
      }
    },
  };
}
