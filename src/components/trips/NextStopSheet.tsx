import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { LocationPermissionCard } from '@/components/location/LocationPermissionCard';
import { useLocation } from '@/components/location/useLocation';
import { RouteFailure } from '@/components/routes/RouteFailure';
import { ListRow, ModalSheet, Section, Text, useTheme, useUnitSystem } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { getDistanceM, type LatLng } from '@/lib/geo/geometry';
import { requestRoute } from '@/lib/routes/requestRoute';
import { convertToRouteError } from '@/lib/routes/routeError';
import type { Route } from '@/lib/routes/types';
import { selectDriveStops } from '@/lib/trips/driveStops';
import { SAME_PLACE_RADIUS_M } from '@/lib/trips/tripContent';
import type { Trip, TripStop } from '@/lib/trips/types';
import { formatDistance } from '@/lib/units';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';
import type { RvProfile } from '@/lib/vehicles/rvProfile';

import { StopNumber } from './StopNumber';

interface NextStopSheetProps {
  trip: Trip;
  onRouted: (route: Route, stops: TripStop[]) => void;
  onClose: () => void;
}

/** Routes from the driver's position through the chosen stop and all that follow it. */
export function NextStopSheet({ trip, onRouted, onClose }: NextStopSheetProps) {
  const { t } = useTranslation(['trips', 'routes']);
  const app = useApp();
  const unitSystem = useUnitSystem();
  const { colors } = useTheme();
  const activeRv = useActiveRv();
  const { hasPermission, fix } = useLocation();
  const routing = useMutation({
    mutationFn: ({ origin, rv, index }: { origin: LatLng; rv: RvProfile; index: number }) =>
      requestRoute(app, {
        stops: [{ lat: origin.lat, lng: origin.lng }, ...selectDriveStops(trip.stops, index)],
        ...getRouteDimensions(rv),
        rvId: rv.id,
        tripId: trip.id,
      }),
  });

  function describeDistance(distanceM: number) {
    return distanceM < SAME_PLACE_RADIUS_M
      ? t('nextStop.here')
      : t('nextStop.distance', { distance: formatDistance(distanceM, unitSystem) });
  }

  function chooseStop(index: number) {
    if (!fix || !activeRv || routing.isPending) return;
    // Unlike an option of useMutation, this callback is skipped once the sheet has closed.
    routing.mutate(
      { origin: fix, rv: activeRv, index },
      { onSuccess: (route) => onRouted(route, selectDriveStops(trip.stops, index)) },
    );
  }

  return (
    <ModalSheet isVisible title={t('nextStop.title')} onClose={onClose}>
      <LocationPermissionCard />
      {hasPermission && (
        <Text color="textSecondary">
          {fix ? t('nextStop.message') : t('routes:preview.locating')}
        </Text>
      )}
      {routing.error && (
        <RouteFailure error={convertToRouteError(routing.error)} heightM={activeRv?.heightM} />
      )}
      {hasPermission && fix && (
        <Section>
          {trip.stops.map((stop, index) => (
            <ListRow
              key={stop.id}
              leading={<StopNumber index={index} />}
              title={stop.label}
              subtitle={describeDistance(getDistanceM(fix, stop))}
              trailing={
                routing.isPending && routing.variables.index === index ? (
                  <ActivityIndicator color={colors.accentText} />
                ) : undefined
              }
              onPress={() => chooseStop(index)}
            />
          ))}
        </Section>
      )}
    </ModalSheet>
  );
}
