import type { App } from '@/lib/app';
import type { LatLng } from '@/lib/geo/geometry';
import {
  type RestrictionReportKind,
  queueRestrictionReport,
} from '@/lib/traffic/restrictionReports';
import { isTrafficKind, type TrafficKind } from '@/lib/traffic/trafficAlert';

import { getGuidance } from './controller';
import { isOnRoute } from './guidanceState';
import { getRoadNamesAt } from './routePlan';
import { getVehicleHeadingDeg, getVehiclePosition, type GuidanceSession } from './session';

export type ReportKind = TrafficKind | RestrictionReportKind;

export interface ReportLocation extends LatLng {
  headingDeg: number | null;
  /** The road's route numbers, then its name. Empty when off route. */
  roadNames: string[];
}

/** A report that the driver can still undo. */
export interface OpenReport {
  kind: ReportKind;
  location: ReportLocation;
  /** Rejects if the server did not accept the report. */
  submission: Promise<unknown>;
  withdraw(): Promise<void>;
  /** Ends the undo period. It does nothing after `withdraw`. */
  commit(): Promise<void>;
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
function openTrafficReport(app: App, kind: TrafficKind, location: ReportLocation): OpenReport {
  const { roadNames, ...position } = location;
  const id = app.services.createUuid();
  getGuidance(app).ignoreAlert(id);
  const body = { id, kind, ...position, roadName: roadNames[0] ?? '' };
  const submission = app.api.post('/traffic', { body });
  return {
    kind,
    location,
    submission,
    async withdraw() {
      // The response is another driver's alert if the report confirmed one.
      const alert = await submission.catch(() => null);
      if (alert) await app.api.delete('/traffic/{id}/report', { path: { id: alert.id } });
    },
    commit: () => Promise.resolve(),
  };
}

/** Queued when the undo period ends, so that it can be undone offline too. */
function openRestrictionReport(
  app: App,
  kind: RestrictionReportKind,
  location: ReportLocation,
): OpenReport {
  const { lat, lng, headingDeg, roadNames } = location;
  let isWithdrawn = false;
  return {
    kind,
    location,
    submission: Promise.resolve(),
    async withdraw() {
      isWithdrawn = true;
    },
    async commit() {
      if (isWithdrawn) return;
      await queueRestrictionReport(app, {
        id: app.services.createUuid(),
        kind,
        lat,
        lng,
        headingDeg: headingDeg ?? undefined,
        roadName: roadNames.at(-1),
      });
    },
  };
}

export function openReport(app: App, kind: ReportKind, location: ReportLocation): OpenReport {
  return isTrafficKind(kind)
    ? openTrafficReport(app, kind, location)
    : openRestrictionReport(app, kind, location);
}

export function voteOnAlert(app: App, id: string, isPresent: boolean): Promise<void> {
  return app.api.put('/traffic/{id}/vote', { path: { id }, body: { isPresent } });
}
