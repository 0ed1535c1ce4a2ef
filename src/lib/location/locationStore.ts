import { createStore } from 'zustand/vanilla';

import { defineAppResource } from '@/lib/app';
import { measureMotion } from '@/lib/guidance/fixFilter';
import { getAngleBetween } from '@/lib/guidance/track';
import type { LocationFix, LocationPermission, Unsubscribe } from '@/lib/services/location';

/** The compass reports many times a second, and smaller changes only make the arrow tremble. */
const COMPASS_STEP_DEG = 5;

interface LocationState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  /** Its heading is the course while moving, and the compass's while standing still. */
  fix: LocationFix | null;
}

/** Navigation needs a precise position, so `approximate` is not enough. */
export function isLocationGranted(permission: LocationPermission | null): boolean {
  return permission === 'foreground' || permission === 'background';
}

export const getLocationTracker = defineAppResource(({ services: { location } }) => {
  const store = createStore<LocationState>(() => ({ permission: null, fix: null }));
  let watcherCount = 0;
  let subscriptions: Promise<Unsubscribe | null>[] = [];
  let isMoving = false;

  function storePermission(permission: LocationPermission): LocationPermission {
    store.setState(isLocationGranted(permission) ? { permission } : { permission, fix: null });
    return permission;
  }

  function handleFix(fix: LocationFix): void {
    const previous = store.getState().fix;
    const { headingDeg } = measureMotion(previous, fix);
    isMoving = headingDeg !== null;
    store.setState({ fix: { ...fix, headingDeg: headingDeg ?? previous?.headingDeg ?? null } });
  }

  function handleCompassHeading(headingDeg: number): void {
    const { fix } = store.getState();
    if (fix === null || isMoving) return;
    if (
      fix.headingDeg === null ||
      getAngleBetween(fix.headingDeg, headingDeg) >= COMPASS_STEP_DEG
    ) {
      store.setState({ fix: { ...fix, headingDeg } });
    }
  }

  async function refreshPermission(): Promise<LocationPermission> {
    return storePermission(await location.getPermission());
  }

  return {
    store,
    refreshPermission,

    /** Shows the system prompt, or opens the settings where the system no longer prompts. */
    async requestPermission(): Promise<LocationPermission> {
      const permission = await refreshPermission();
      if (isLocationGranted(permission)) return permission;
      if (permission === 'blocked' || permission === 'approximate') {
        await location.openSettings();
        return permission;
      }
      return storePermission(await location.requestForegroundPermission());
    },

    async requestBackgroundPermission(): Promise<LocationPermission> {
      return storePermission(await location.requestBackgroundPermission());
    },

    /** Keeps `fix` current until the returned function is called. All callers share one watch. */
    watchPosition(): Unsubscribe {
      watcherCount += 1;
      if (watcherCount === 1) {
        // A watch fails while the phone's location services are off, and `fix` then stays null.
        subscriptions = [
          location.watchPosition(handleFix),
          location.watchCompass(handleCompassHeading),
        ].map((subscription) => subscription.catch(() => null));
      }
      return () => {
        watcherCount -= 1;
        if (watcherCount > 0) return;
        for (const subscription of subscriptions) {
          void subscription.then((unsubscribe) => unsubscribe?.());
        }
      };
    },
  };
});
