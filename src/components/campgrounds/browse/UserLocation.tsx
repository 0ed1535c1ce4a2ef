import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useLocation, useLocationPermission } from '@/components/location/useLocation';
import { LocationArrow } from '@/components/map/LocationArrow';
import { MapButton, useToast } from '@/components/ui';
import { focusMap, getBrowseStore } from '@/lib/campgrounds/browseStore';
import { getDistanceM } from '@/lib/geo/geometry';
import { getLocationTracker } from '@/lib/location/locationStore';

import { useBrowseState } from '../useBrowseState';

const NEARBY_ZOOM = 10.5;
/** Smaller moves would sort and render the list again on every fix. */
const POSITION_STEP_M = 400;

/** Draws the arrow, and reports the position to the Map tab. Only this renders on each fix. */
export function UserLocation() {
  const app = useApp();
  const { fix, hasPermission } = useLocation();
  const isAwaitingFix = useBrowseState((state) => state.isAwaitingFix);

  useEffect(() => {
    if (fix === null) return;
    const store = getBrowseStore(app);
    const { position, selection } = store.getState();
    if (position === null || getDistanceM(position, fix) > POSITION_STEP_M) {
      store.setState({ position: { lat: fix.lat, lng: fix.lng } });
    }
    if (isAwaitingFix) focusMap(app, fix, NEARBY_ZOOM, selection);
  }, [app, fix, isAwaitingFix]);

  return hasPermission && fix ? <LocationArrow position={fix} headingDeg={fix.headingDeg} /> : null;
}

export function LocateButton() {
  const { t } = useTranslation('campgrounds');
  const app = useApp();
  const toast = useToast();
  const { hasPermission, requestPermission } = useLocationPermission();

  function showLocation() {
    getBrowseStore(app).setState({ isAwaitingFix: true });
    if (!hasPermission) void requestPermission();
    else if (getLocationTracker(app).store.getState().fix === null)
      toast.show({ message: t('map.waitingForLocation') });
  }

  return <MapButton icon="locate" label={t('map.locate')} onPress={showLocation} />;
}
