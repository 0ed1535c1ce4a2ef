import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsPro, useServices, useUser } from '@/components/app/runtimeContext';
import { UpgradeScreen } from '@/components/billing/UpgradeScreen';
import { Banner, Button, QueryStatus, Screen, ScreenList, StatusView } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { formatPlannerAddress } from '@/lib/trips/tripLink';
import type { Trip } from '@/lib/trips/types';

import { ExpiredBanner } from './ExpiredBanner';
import { NewTripSheet } from './NewTripSheet';
import { TripCard } from './TripCard';
import { useTrips } from './useTrips';

function TripList({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation('trips');
  const router = useRouter();
  const isPro = useIsPro();
  const address = formatPlannerAddress(useServices().apiBaseUrl);
  return (
    <ScreenList
      data={trips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => (
        <TripCard trip={item} onPress={() => router.push(`/trips/${item.id}`)} />
      )}
      ListHeaderComponent={
        isPro ? null : (
          <View style={styles.header}>
            <ExpiredBanner />
          </View>
        )
      }
      ListFooterComponent={
        isPro ? (
          <Banner
            icon="laptop-outline"
            title={t('list.plannerTitle')}
            message={t('list.plannerMessage', { address })}
            style={styles.footer}
          />
        ) : null
      }
    />
  );
}

export function TripsScreen() {
  const { t } = useTranslation('trips');
  const router = useRouter();
  const isPro = useIsPro();
  const hasBeenPro = useUser().proExpiresAt !== null;
  const address = formatPlannerAddress(useServices().apiBaseUrl);
  const query = useTrips();
  const [isCreating, setIsCreating] = useState(false);
  const trips = query.data;
  const hasTrips = trips !== undefined && trips.length > 0;

  const mayHaveTrips = trips === undefined ? hasBeenPro : hasTrips;
  if (!isPro && !mayHaveTrips) return <UpgradeScreen variant="tab" title={t('title')} />;

  const createAction = { label: t('newTrip'), onPress: () => setIsCreating(true) };
  return (
    <Screen
      variant="tab"
      title={t('title')}
      headerRight={
        isPro &&
        hasTrips && <Button {...createAction} icon="add" variant="secondary" size="small" />
      }
      list={hasTrips && <TripList trips={trips} />}
    >
      {trips === undefined && <QueryStatus query={query} skeletonRowCount={3} />}
      {trips?.length === 0 && (
        <StatusView
          icon="trail-sign-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage', { address })}
          action={createAction}
        />
      )}
      {isCreating && (
        <NewTripSheet
          onClose={() => setIsCreating(false)}
          onCreated={(trip) => {
            setIsCreating(false);
            router.push(`/trips/${trip.id}/edit`);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.lg },
});
