import { useSyncExternalStore } from 'react';

export const LIBRARY_HREF = '#/';
const TRIP_HREF_PREFIX = '#/trips/';

export function getTripHref(tripId: string): string {
  return TRIP_HREF_PREFIX + tripId;
}

export function navigateTo(href: string): void {
  location.hash = href;
}

function subscribeToHash(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** The id of the trip in the address, or null on the list of trips. */
export function useOpenTripId(): string | null {
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  return hash.startsWith(TRIP_HREF_PREFIX) ? hash.slice(TRIP_HREF_PREFIX.length) : null;
}
