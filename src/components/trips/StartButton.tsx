import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useIsPro } from '@/components/app/runtimeContext';
import { useStartGuidance } from '@/components/guidance/useStartGuidance';
import { useLocation } from '@/components/location/useLocation';
import { Button, Text } from '@/components/ui';
import { getDistanceM } from '@/lib/geo/geometry';
import type { Route } from '@/lib/routes/types';
import { SAME_PLACE_RADIUS_M } from '@/lib/trips/tripContent';
import type { Trip, TripStop } from '@/lib/trips/types';

import { NextStopSheet } from './NextStopSheet';
import type { TripRouteState } from './useTripRoute';

/**
 * Drives the planned route from its start. From anywhere else, or if the active RV exceeds a limit
 * on that route, it asks which stop comes next and computes a new route.
 */
export function StartButton(props: TripRouteState & { trip: Trip }) {
  const { trip, route, violations, isLoading } = props;
  const { t } = useTranslation('trips', { keyPrefix: 'overview' });
  const startGuidance = useStartGuidance();
  const { hasPermission, fix } = useLocation();
  const isPro = useIsPro();
  const needsPro = !useIsOnline() && !isPro;
  const [isChoosing, setIsChoosing] = useState(false);
  const isAtStart =
    hasPermission && fix !== null && getDistanceM(fix, trip.stops[0]) < SAME_PLACE_RADIUS_M;
  const canDrivePlannedRoute = route !== null && isAtStart && violations.length === 0;

  function startDrive(chosenRoute: Route, stops: TripStop[]) {
    setIsChoosing(false);
    void startGuidance({ route: chosenRoute, stops, tripId: trip.id });
  }

  return (
    <>
      {needsPro && (
        <Text variant="support" color="textSecondary" align="center">
          {t('offlineNeedsPro')}
        </Text>
      )}
      <Button
        label={t('startNavigation')}
        icon="navigate"
        size="large"
        disabled={route === null || needsPro}
        isLoading={route === null && isLoading}
        onPress={() => (canDrivePlannedRoute ? startDrive(route, trip.stops) : setIsChoosing(true))}
      />
      {isChoosing && (
        <NextStopSheet trip={trip} onRouted={startDrive} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
