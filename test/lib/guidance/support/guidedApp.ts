import { getGuidance } from '@/lib/guidance/controller';
import type { Drive, Route } from '@/lib/guidance/types';
import type { RouteRequest } from '@/lib/routes/types';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';

import { createTestApp } from '../../../support/testApp';
import { TEST_VEHICLE } from './engineDriver';
import { createFixSource } from './fixes';

/** Lets requests, storage and speech run to their end. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 10));
}

/** The real controller on fake services. The test answers each route request itself. */
export async function createGuidedApp(options: Parameters<typeof createTestApp>[0] = {}) {
  const context = await createTestApp(options);
  const { app, services, fakeApi } = context;
  const guidance = getGuidance(app);
  const alerts: TrafficAlert[] = [];
  const routeRequests: {
    body: RouteRequest;
    resolve(route: Route): void;
    reject(error: Error): void;
  }[] = [];
  fakeApi.handle('get', '/traffic', () => ({ results: alerts, next: null }));
  fakeApi.handle(
    'post',
    '/routes',
    ({ body }) => new Promise((resolve, reject) => routeRequests.push({ body, resolve, reject })),
  );
  const gps = createFixSource(services.location.emitFix, Date.now());

  return {
    ...context,
    guidance,
    gps,
    alerts,
    routeRequests,
    getSession: () => guidance.store.getState().session!,
    getSpokenTexts: () => services.speech.utterances.map(({ text }) => text),

    async startDrive(route: Route, values: Partial<Drive> = {}): Promise<void> {
      const stops = route.stops.slice(1);
      await guidance.startDrive({ route, stops, vehicle: TEST_VEHICLE, ...values });
      gps.sendFix([0, 0]);
      await flushPromises();
    },

    async driveTo(...parameters: Parameters<typeof gps.driveTo>): Promise<void> {
      gps.driveTo(...parameters);
      await flushPromises();
    },

    async answerRequest(answer: Route | Error): Promise<void> {
      await flushPromises();
      const request = routeRequests.at(-1)!;
      if (answer instanceof Error) request.reject(answer);
      else request.resolve(answer);
      await flushPromises();
    },
  };
}
