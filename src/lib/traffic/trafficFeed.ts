import { fetchAllPages } from '@/lib/api/client';
import type { App } from '@/lib/app';
import type { LiveEvent } from '@/lib/live/liveClient';

import type { TrafficAlert } from './trafficAlert';
import type { TrafficArea } from './trafficArea';

/** Nothing is pushed when an alert expires or a planned work zone begins. */
const REFRESH_INTERVAL_MS = 60_000;

export interface TrafficFeed {
  /** Called with each GPS event, because Android suspends timers in the background. */
  refreshIfDue(): void;
  close(): void;
}

function applyEvent(alerts: Map<string, TrafficAlert>, event: LiveEvent): void {
  if (event.type === 'traffic.removed') {
    alerts.delete(event.alertId as string);
  } else {
    const alert = event.alert as TrafficAlert;
    alerts.set(alert.id, alert);
  }
}

/** Reports the active alerts in `area` whenever they change. While offline there are none. */
export function openTrafficFeed(
  { api, live, connectivity }: Pick<App, 'api' | 'live' | 'connectivity'>,
  area: TrafficArea,
  onAlerts: (alerts: TrafficAlert[]) => void,
): TrafficFeed {
  let alerts = new Map<string, TrafficAlert>();
  let refreshedAtMs = 0;
  /** The request in flight. Events that arrive meanwhile may be newer than its response. */
  let pendingRequest: { events: LiveEvent[] } | null = null;

  function publishAlerts(): void {
    const isActive = (alert: TrafficAlert) => Date.parse(alert.expiresAt) > Date.now();
    onAlerts(connectivity.isOnline() ? [...alerts.values()].filter(isActive) : []);
  }

  async function refreshAlerts(): Promise<void> {
    const request = { events: [] };
    pendingRequest = request;
    refreshedAtMs = Date.now();
    const bbox = area.bbox.join(',');
    // After a failure the known alerts stay until they expire, and the next refresh tries again.
    const results = await fetchAllPages((cursor) =>
      api.get('/traffic', { query: { bbox, cursor } }),
    ).catch(() => [...alerts.values()]);
    if (pendingRequest !== request) return;
    pendingRequest = null;
    alerts = new Map(results.map((alert) => [alert.id, alert]));
    request.events.forEach((event) => applyEvent(alerts, event));
    publishAlerts();
  }

  const unsubscribeLive = live.subscribe({
    topics: area.topics,
    onEvent(event) {
      if (!event.type.startsWith('traffic.')) return;
      pendingRequest?.events.push(event);
      applyEvent(alerts, event);
      publishAlerts();
    },
    onSubscribed: () => void refreshAlerts(),
  });
  const unsubscribeConnectivity = connectivity.store.subscribe(({ isOnline }) => {
    if (isOnline) void refreshAlerts();
    else publishAlerts();
  });

  return {
    refreshIfDue() {
      const isDue = Date.now() - refreshedAtMs >= REFRESH_INTERVAL_MS;
      if (isDue && connectivity.isOnline()) void refreshAlerts();
    },
    close() {
      pendingRequest = null;
      unsubscribeLive();
      unsubscribeConnectivity();
    },
  };
}
