import Flatbush from 'flatbush';

import type { App } from '@/lib/app';
import { canBeSameRoad } from '@/lib/traffic/roadNames';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';
import { createTrafficArea } from '@/lib/traffic/trafficArea';
import { openTrafficFeed, type TrafficFeed } from '@/lib/traffic/trafficFeed';

import type { Hazard } from './hazards';
import { getRoadNamesAt, type RoutePlan } from './routePlan';
import { findSegmentIndex, getAngleBetween, projectOntoSegment } from './track';

/** Traffic further ahead will have changed by the time that the driver gets there. */
const HORIZON_M = 150_000;
const HORIZON_STEP_M = 50_000;
const MAX_OFFSET_M = 30;
/** At least `MAX_OFFSET_M` of longitude, up to the latitude of northern Alaska. */
const SEARCH_RADIUS_DEG = 0.001;
const HEADING_TOLERANCE_DEG = 45;
/** An alert stays on screen this far past its position, so that the driver can confirm it. */
const ALERT_LENGTH_M = 150;

export type TrafficHazard = Extract<Hazard, { type: 'traffic' }>;

/** Returns a function that keeps the alerts on this road and in this direction, from `fromM` on. */
export function createAlertLocator(plan: RoutePlan, fromM: number, toM: number) {
  const { track } = plan;
  const firstIndex = findSegmentIndex(track, fromM);
  const vertices = track.vertices.slice(firstIndex, findSegmentIndex(track, toM) + 2);
  const segmentIndex = new Flatbush(vertices.length - 1);
  vertices.slice(1).forEach((end, index) => {
    const start = vertices[index];
    segmentIndex.add(
      Math.min(start.lng, end.lng) - SEARCH_RADIUS_DEG,
      Math.min(start.lat, end.lat) - SEARCH_RADIUS_DEG,
      Math.max(start.lng, end.lng) + SEARCH_RADIUS_DEG,
      Math.max(start.lat, end.lat) + SEARCH_RADIUS_DEG,
    );
  });
  segmentIndex.finish();

  function locateAlert(alert: TrafficAlert): TrafficHazard[] {
    const [nearest] = segmentIndex
      .search(alert.lng, alert.lat, alert.lng, alert.lat)
      .map((index) => projectOntoSegment(track, firstIndex + index, alert))
      .filter(
        ({ alongM, offsetM, bearingDeg }) =>
          offsetM <= MAX_OFFSET_M &&
          getAngleBetween(alert.headingDeg ?? bearingDeg, bearingDeg) <= HEADING_TOLERANCE_DEG &&
          canBeSameRoad(alert.roadName, getRoadNamesAt(plan, alongM)),
      )
      .sort((first, second) => first.offsetM - second.offsetM);
    if (!nearest) return [];
    const startM = nearest.alongM;
    return [{ type: 'traffic', key: alert.id, alert, startM, endM: startM + ALERT_LENGTH_M }];
  }

  return { vertices, locateAlerts: (alerts: TrafficAlert[]) => alerts.flatMap(locateAlert) };
}

/** Follows the traffic on the part of a route that lies ahead. */
export function createRouteTraffic(app: App, onHazards: (hazards: TrafficHazard[]) => void) {
  let horizon: { plan: RoutePlan; fromM: number; feed: TrafficFeed } | null = null;

  function close(): void {
    horizon?.feed.close();
    horizon = null;
  }

  return {
    close,
    followProgress(plan: RoutePlan, progressM: number): void {
      if (horizon?.plan !== plan || progressM - horizon.fromM > HORIZON_STEP_M) {
        close();
        const { vertices, locateAlerts } = createAlertLocator(
          plan,
          progressM,
          progressM + HORIZON_M,
        );
        const feed = openTrafficFeed(app, createTrafficArea(vertices), (alerts) =>
          onHazards(locateAlerts(alerts)),
        );
        horizon = { plan, fromM: progressM, feed };
      }
      horizon.feed.refreshIfDue();
    },
  };
}
