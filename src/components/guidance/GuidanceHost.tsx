import { useKeepAwake } from 'expo-keep-awake';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '@/components/app/runtimeContext';
import { SignedInProvider } from '@/components/app/SignedInProvider';
import { useLocationPermission } from '@/components/location/useLocation';
import { Button, createStyles } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { isLocationGranted } from '@/lib/location/locationStore';
import { floatingShadow, radii } from '@/lib/theme';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';

import { useGuidance, useIsDriveActive } from './useGuidance';

/** The driving screen, and the screens that choose another destination from it. */
const DRIVING_PATHS = ['/navigation', '/navigation-search', '/route-preview'];
/** Clears the tab bar and a pinned action bar. */
const BUTTON_BOTTOM_OFFSET = 96;

function ActiveDrive() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const guidance = useGuidance();
  const activeRv = useActiveRv();
  const { permission } = useLocationPermission();
  const isButtonHidden = DRIVING_PATHS.includes(usePathname());
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (activeRv) guidance.setVehicle(getRouteDimensions(activeRv));
  }, [activeRv, guidance]);

  useEffect(() => {
    const locationMode = guidance.store.getState().session?.locationMode;
    if (isLocationGranted(permission) && locationMode && locationMode !== permission) {
      void guidance.startLocationUpdates();
    }
  }, [guidance, permission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      const isUnavailable = guidance.store.getState().session?.locationMode === 'unavailable';
      if (status === 'active' && isUnavailable) void guidance.startLocationUpdates();
    });
    return () => subscription.remove();
  }, [guidance]);

  if (isButtonHidden) return null;
  return (
    <View style={[styles.container, { bottom: insets.bottom + BUTTON_BOTTOM_OFFSET }]}>
      <Button
        label={t('activeDrive')}
        icon="navigate"
        size="large"
        style={styles.button}
        onPress={() => router.dismissTo('/navigation')}
      />
    </View>
  );
}

function DriveResumer() {
  const guidance = useGuidance();
  useEffect(() => {
    void guidance.resumeDrive().then((isResumed) => isResumed && router.navigate('/navigation'));
  }, [guidance]);
  return useIsDriveActive() ? <ActiveDrive /> : null;
}

/**
 * Mounted beside the navigator. It resumes a drive after a restart and, whichever screen is open,
 * keeps the display awake, follows the active RV and the location settings, and offers the
 * way back to the driving screen.
 */
export function GuidanceHost() {
  const app = useStore(useRuntime().store, (state) => state.app);
  if (app === null) return null;
  return (
    <SignedInProvider key={app.userId} app={app}>
      <DriveResumer />
    </SignedInProvider>
  );
}

const useStyles = createStyles(() => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: radii.pill, boxShadow: floatingShadow },
}));
