import type { App } from '@/lib/app';
import {
  type RestrictionReportKind,
  queueRestrictionReport,
} from '@/lib/traffic/restrictionReports';
import type { TrafficKind } from '@/lib/traffic/trafficAlert';

import { getGuidance } from './controller';
import { isOnRoute } from './guidanceState';
import { getVehicleHeadingDeg, getVehiclePosition } from './rerouting';
import { getRoadNamesAt } from './routePlan';
import type { GuidanceSession } from './session';

export interface ReportLocation {
  lat: number;
  lng: number;
  headingDeg: number | null;
  /** The road's route numbers, then its name. Empty when off route. */
  roadNames: string[];
}

/** Where a report made now belongs; null while the position is unknown. */
export function getReportLocation(session: GuidanceSession): ReportLocation | null {
  const { context, state } = session;
  const position = getVehiclePosition(session);
  if (position === null || state.signal === 'lost') return null;
  return {
    ...position,
    headingDeg: getVehicleHeadingDeg(session),
    roadNames: isOnRoute(state) ? getRoadNamesAt(context.plan, state.progressM) : [],
  };
}

/** Sent at once and never queued: a late traffic report would mislead. */
async function reportTraffic(app: App, kind: TrafficKind, location: ReportLocation) {
  const { roadNames, ...position } = location;
  const id = app.services.createUuid();
  getGuidance(app).ignoreAlert(id);
  await app.api.post('/traffic', { body: { id, kind, ...position, roadName: roadNames[0] ?? '' } });
}

export function voteOnAlert(app: App, id: string, isPresent: boolean): Promise<void> {
  return app.api.put('/traffic/{id}/vote', { path: { id }, body: { isPresent } });
}

function reportRestriction(app: App, kind: RestrictionReportKind, location: ReportLocation) {
  const { lat, lng, headingDeg, roadNames } = location;
  return queueRestrictionReport(app, {
    id: app.services.createUuid(),
    kind,
    lat,
    lng,
    headingDeg: headingDeg ?? undefined,
    roadName: roadNames.at(-1),
  });
}

/** Sends or queues a report, and resolves to what the driver is told. */
export async function sendReport(
  app: App,
  kind: TrafficKind | RestrictionReportKind,
  location: ReportLocation,
): Promise<'trafficSent' | 'restrictionSaved'> {
  if (kind === 'height' || kind === 'weight') {
    await reportRestriction(app, kind, location);
    return 'restrictionSaved';
  }
  await reportTraffic(app, kind, location);
  return 'trafficSent';
}
