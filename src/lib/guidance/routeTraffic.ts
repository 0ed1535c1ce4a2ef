import type { App } from '@/lib/app';
import { createTrafficArea } from '@/lib/traffic/trafficArea';
import { openTrafficFeed, type TrafficFeed } from '@/lib/traffic/trafficFeed';

import { createAlertLocator } from './alertLocator';
import type { TrafficHazard } from './hazards';
import type { RoutePlan } from './routePlan';

/** Traffic further ahead will have changed by the time that the driver gets there. */
const HORIZON_M = 150_000;
const HORIZON_STEP_M = 50_000;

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
