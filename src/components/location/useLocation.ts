import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { getLocationTracker, isLocationGranted } from '@/lib/location/locationStore';

/** The location permission, read again whenever the user comes back from the system settings. */
export function useLocationPermission() {
  const tracker = getLocationTracker(useApp());
  const permission = useStore(tracker.store, (state) => state.permission);

  useEffect(() => {
    void tracker.refreshPermission();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void tracker.refreshPermission();
    });
    return () => subscription.remove();
  }, [tracker]);

  return {
    permission,
    hasPermission: isLocationGranted(permission),
    requestPermission: tracker.requestPermission,
  };
}

/** The permission and the current position. The caller renders again with every fix. */
export function useLocation() {
  const tracker = getLocationTracker(useApp());
  const permissionState = useLocationPermission();
  const { hasPermission } = permissionState;
  const fix = useStore(tracker.store, (state) => state.fix);

  useEffect(() => (hasPermission ? tracker.watchPosition() : undefined), [tracker, hasPermission]);

  return { ...permissionState, fix };
}
