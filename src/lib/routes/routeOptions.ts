import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { defineAppResource } from '@/lib/app';

import type { AvoidedRoadType } from './types';

interface RouteOptions {
  avoidRoadTypes: AvoidedRoadType[];
}

/** The user's choices in the route preview, kept for the next one. */
export const getRouteOptionsStore = defineAppResource(({ keyValueStore }) =>
  createStore<RouteOptions>()(
    persist((): RouteOptions => ({ avoidRoadTypes: [] }), {
      name: 'routeOptions',
      storage: createJSONStorage(() => keyValueStore),
    }),
  ),
);
