import type { LocationPermission, LocationService } from '@/lib/services/location';

import demoLocations from '../demo-locations.json';
import { createLocationSimulator, type LocationSimulator } from '../simulator/locationSimulator';
import { PERMISSION_KEY, POSITION_KEY } from '../simulator/storageKeys';

declare global {
  interface Window {
    /** The simulator's overlay and the end-to-end tests control it through this. */
    rigwaySimulator?: LocationSimulator;
  }
}

/** The GPS simulator. Its position and permission survive a reload, as a phone's would. */
export function createBrowserLocation(): LocationService {
  const { lat, lng } = demoLocations.juniperFlats;
  // With a real region, the start script names a position inside it.
  const startPosition = process.env.EXPO_PUBLIC_START_POSITION;
  const positionKey = POSITION_KEY + (startPosition ?? '');
  const storedPosition = localStorage.getItem(positionKey) ?? startPosition;
  const simulator = createLocationSimulator(
    storedPosition ? JSON.parse(storedPosition) : { lat, lng },
    (localStorage.getItem(PERMISSION_KEY) ?? 'foreground') as LocationPermission,
  );
  simulator.store.subscribe(({ vehicle, permission }) => {
    localStorage.setItem(positionKey, JSON.stringify(vehicle.position));
    localStorage.setItem(PERMISSION_KEY, permission);
  });
  window.rigwaySimulator = simulator;
  return simulator.service;
}
