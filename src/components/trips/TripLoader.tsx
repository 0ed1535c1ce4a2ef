import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp, useIsOnline } from '@/components/app/runtimeContext';
import { QueryStatus, Screen, SkeletonList, StatusView } from '@/components/ui';
import { getTripList } from '@/lib/trips/tripRepository';
import type { Trip } from '@/lib/trips/types';

import { useTrips } from './useTrips';

interface TripLoaderProps {
  Content: ComponentType<{ trip: Trip }>;
  /** Keeps `Content` on screen after another device deletes the trip, to protect unsaved edits. */
  keepsDeletedTrip?: boolean;
}

/** Finds the trip that the URL names, and shows why when there is none. */
export function TripLoader({ Content, keepsDeletedTrip = false }: TripLoaderProps) {
  const { t } = useTranslation(['trips', 'ui']);
  const app = useApp();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTrips();
  const tripId = id.toLowerCase();
  // The list may have missed a live event, and a link may name a trip that was planned just now.
  const refresh = useQuery({
    queryKey: ['tripRefresh', tripId],
    queryFn: async () => {
      await getTripList(app).refreshTrip(tripId);
      return null;
    },
    gcTime: 0,
  });
  const listedTrip = query.data?.find((trip) => trip.id === tripId);
  const [keptTrip, setKeptTrip] = useState<Trip>();
  if (keepsDeletedTrip && listedTrip && !keptTrip) setKeptTrip(listedTrip);

  const trip = listedTrip ?? keptTrip;
  if (trip) return <Content key={trip.id} trip={trip} />;

  function renderStatus() {
    if (query.isFetching || refresh.isFetching) return <SkeletonList rowCount={4} />;
    if (!query.data) return <QueryStatus query={query} />;
    if (!isOnline || refresh.isError) {
      return (
        <StatusView kind="offline" action={{ label: t('ui:retry'), onPress: refresh.refetch }} />
      );
    }
    return (
      <StatusView
        icon="trail-sign-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/trips') }}
      />
    );
  }
  return <Screen title={t('trip')}>{renderStatus()}</Screen>;
}
