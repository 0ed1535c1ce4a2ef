import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useApp, useIsPro } from '@/components/app/runtimeContext';
import { UpgradeScreen } from '@/components/billing/UpgradeScreen';
import {
  Badge,
  Banner,
  describeRequestError,
  Icon,
  ListRow,
  QueryStatus,
  Screen,
  ScreenList,
  Section,
  SectionHeader,
  StatusView,
  useGoBack,
  useIsTextCrowded,
  useTheme,
  useToast,
  useUnitSystem,
} from '@/components/ui';
import { formatCoordinates, parsePositionParameters } from '@/lib/map/coordinates';
import { spacing } from '@/lib/theme';
import { describeTripSize } from '@/lib/trips/describeTrip';
import { MAX_NAME_LENGTH } from '@/lib/trips/limits';
import { canAddStop, createStop, normalizeText } from '@/lib/trips/tripContent';
import { addStopToTrip } from '@/lib/trips/tripRepository';
import type { StopCandidate, Trip } from '@/lib/trips/types';

import { NewTripSheet } from './NewTripSheet';
import { TripThumbnail } from './TripThumbnail';
import { useTrips } from './useTrips';

function TripChooser({ candidate }: { candidate: StopCandidate }) {
  const { t } = useTranslation('trips');
  const app = useApp();
  const router = useRouter();
  const goBack = useGoBack();
  const toast = useToast();
  const unitSystem = useUnitSystem();
  const { colors } = useTheme();
  const isTextCrowded = useIsTextCrowded();
  const query = useTrips();
  const [stop] = useState(() => createStop(app.services.createUuid(), candidate));
  const [isCreating, setIsCreating] = useState(false);

  function finishAdding({ id, name, stops }: Trip) {
    const number = stops.findIndex((other) => other.id === stop.id) + 1;
    setIsCreating(false);
    goBack();
    toast.show({
      message: t('addStop.added', { name, number }),
      tone: 'success',
      action: { label: t('addStop.view'), onPress: () => router.push(`/trips/${id}`) },
    });
  }
  const addition = useMutation({
    mutationFn: (trip: Trip) => addStopToTrip(app, trip.id, stop),
    onSuccess: finishAdding,
  });

  function renderTrailing(trip: Trip) {
    if (!canAddStop(trip)) return <Badge label={t('addStop.full')} />;
    if (addition.isPending && addition.variables.id === trip.id) {
      return <ActivityIndicator color={colors.accentText} />;
    }
    return <Icon name="add-circle-outline" size={26} color="accentText" />;
  }

  function describeTripRow(trip: Trip) {
    const hasStop = trip.stops.some(({ lat, lng }) => lat === stop.lat && lng === stop.lng);
    return hasStop ? t('addStop.alreadyAdded') : describeTripSize(trip, unitSystem);
  }

  function renderTrip({ item: trip }: { item: Trip }) {
    return (
      <Section>
        <ListRow
          leading={!isTextCrowded && <TripThumbnail trip={trip} size={56} />}
          title={trip.name}
          subtitle={describeTripRow(trip)}
          trailing={renderTrailing(trip)}
          accessibilityLabel={t('addStop.addTo', { name: trip.name })}
          onPress={
            canAddStop(trip) ? () => !addition.isPending && addition.mutate(trip) : undefined
          }
        />
      </Section>
    );
  }

  const header = (
    <View style={styles.header}>
      <Section>
        <ListRow
          icon="add"
          tone="accent"
          title={t('newTrip')}
          subtitle={t('addStop.newTripHint')}
          onPress={() => setIsCreating(true)}
        />
      </Section>
      {query.data === undefined && <QueryStatus query={query} skeletonRowCount={2} />}
      {Boolean(query.data?.length) && <SectionHeader title={t('addStop.choose')} />}
    </View>
  );
  return (
    <Screen
      title={t('addStop.title')}
      subtitle={stop.label}
      footer={
        addition.error && <Banner tone="error" message={describeRequestError(addition.error)} />
      }
      list={
        <ScreenList
          data={query.data}
          keyExtractor={(trip) => trip.id}
          ListHeaderComponent={header}
          renderItem={renderTrip}
        />
      }
    >
      {isCreating && (
        <NewTripSheet
          initialName={normalizeText(t('defaultName', { label: stop.label }), MAX_NAME_LENGTH)}
          stops={[stop]}
          onCreated={finishAdding}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

export function AddStopScreen() {
  const { t } = useTranslation('trips', { keyPrefix: 'addStop' });
  const isPro = useIsPro();
  const parameters = useLocalSearchParams<Partial<Record<keyof StopCandidate, string>>>();
  const position = parsePositionParameters(parameters);
  if (!isPro) return <UpgradeScreen />;
  if (position === null) {
    return (
      <Screen title={t('title')}>
        <StatusView kind="error" title={t('invalidTitle')} message={t('invalidMessage')} />
      </Screen>
    );
  }
  const label = parameters.label?.trim() || formatCoordinates(position);
  const campgroundId = z.guid().safeParse(parameters.campgroundId).data;
  return <TripChooser candidate={{ ...position, label, campgroundId }} />;
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.sm } });
