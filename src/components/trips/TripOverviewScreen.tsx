import { useRouter } from 'expo-router';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPro } from '@/components/app/runtimeContext';
import { BaseMap } from '@/components/map/BaseMap';
import { PackRow } from '@/components/packs/PackRow';
import { RestrictionSigns } from '@/components/routes/RestrictionSigns';
import { RouteLayers } from '@/components/routes/RouteLayers';
import { WarningBadge } from '@/components/routes/WarningBadge';
import {
  Button,
  createStyles,
  IconButton,
  MapButton,
  OfflineBanner,
  Sheet,
  SheetScrollView,
  StatRow,
  StatusView,
  Text,
  useGoBack,
  useUnitSystem,
  type SheetHandle,
} from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { CONTIGUOUS_US_BOUNDS } from '@/lib/map/camera';
import { describeRoadDataDate } from '@/lib/routes/describeRoute';
import type { MapController } from '@/lib/services/map';
import { sizes, spacing } from '@/lib/theme';
import { describeTripDates, describeTripEnds, listTripTotals } from '@/lib/trips/describeTrip';
import { getBlockingRestrictions, getTripBounds } from '@/lib/trips/tripLegs';
import type { Trip } from '@/lib/trips/types';

import { DeleteTripButton } from './DeleteTripButton';
import { StartButton } from './StartButton';
import { TripBanners } from './TripBanners';
import { TripLoader } from './TripLoader';
import { TripTimeline } from './TripTimeline';
import { useTripRoute } from './useTripRoute';

const SHEET_HEIGHT_RATIO = 0.56;
const SNAP_POINTS = ['22%', `${SHEET_HEIGHT_RATIO * 100}%`, '100%'];
const DEFAULT_SNAP_INDEX = 1;
const FOOTER_HEIGHT = 80;
const POSITION_ZOOM = 13;

function TripOverview({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['trips', 'ui']);
  const styles = useStyles();
  const router = useRouter();
  const goBack = useGoBack();
  const isPro = useIsPro();
  const unitSystem = useUnitSystem();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const map = useRef<MapController>(null);
  const sheet = useRef<SheetHandle>(null);
  const routeState = useTripRoute(trip);
  const { legs, sections, route, isLoading } = routeState;
  const hasLegs = legs.length > 0;

  const topInset = insets.top + sizes.button + 2 * spacing.sm;
  const footerHeight = FOOTER_HEIGHT + insets.bottom;
  const coveredHeight = footerHeight + (height - footerHeight - topInset) * SHEET_HEIGHT_RATIO;
  const padding = useMemo(
    () => ({
      top: topInset + spacing.lg,
      bottom: coveredHeight + spacing.xxxl,
      left: 40,
      right: 40,
    }),
    [topInset, coveredHeight],
  );
  const camera = useMemo(() => {
    const bounds = getTripBounds(trip.stops, sections) ?? CONTIGUOUS_US_BOUNDS;
    return { bounds, padding, maxZoom: POSITION_ZOOM };
  }, [trip.stops, sections, padding]);
  const blockingRestrictions = useMemo(() => getBlockingRestrictions(legs), [legs]);

  function showPosition(center: LatLng) {
    sheet.current?.snapToIndex(DEFAULT_SNAP_INDEX);
    map.current?.moveCamera({ center, zoom: POSITION_ZOOM, padding });
  }
  const openEditor = () => router.push(`/trips/${trip.id}/edit`);

  const header = (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text variant="sheet" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {trip.name}
        </Text>
        <View style={styles.subtitle}>
          <Text
            variant="support"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.shrink}
          >
            {describeTripDates(trip) ?? describeTripEnds(trip)}
          </Text>
          <WarningBadge routes={sections} />
        </View>
      </View>
      {isPro && (
        <IconButton
          icon="create-outline"
          variant="filled"
          label={t('overview.edit')}
          onPress={openEditor}
        />
      )}
    </View>
  );
  const footer = hasLegs ? (
    <StartButton trip={trip} {...routeState} />
  ) : (
    <Button label={t('overview.addStops')} icon="add" size="large" onPress={openEditor} />
  );

  return (
    <View style={styles.fill} testID="trip-overview">
      <BaseMap ref={map} camera={camera} bottomInset={coveredHeight}>
        <RouteLayers route={sections} stops={trip.stops} areStopsNumbered />
        <RestrictionSigns restrictions={blockingRestrictions} variant="blocking" />
      </BaseMap>
      <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <MapButton icon="arrow-back" label={t('ui:back')} onPress={goBack} />
        <OfflineBanner variant="floating" />
        <MapButton
          icon="scan-outline"
          label={t('overview.showRoute')}
          onPress={() => map.current?.moveCamera(camera)}
        />
      </View>
      <Sheet
        ref={sheet}
        label={t('trip')}
        snapPoints={SNAP_POINTS}
        initialIndex={DEFAULT_SNAP_INDEX}
        topInset={topInset}
        header={header}
        footer={footer}
      >
        <SheetScrollView>
          {hasLegs ? (
            <StatRow items={listTripTotals(trip, legs, unitSystem)} />
          ) : (
            <StatusView
              icon="trail-sign-outline"
              title={t('overview.needsStopsTitle')}
              message={t('overview.needsStopsMessage')}
            />
          )}
          <TripBanners {...routeState} />
          {hasLegs && isPro && <PackRow trip={trip} route={route} />}
          <TripTimeline
            trip={trip}
            legs={legs}
            isLoading={isLoading}
            onShowPosition={showPosition}
          />
          {sections[0] && (
            <Text variant="meta" color="textMuted">
              {describeRoadDataDate(sections[0])}
            </Text>
          )}
          <DeleteTripButton trip={trip} />
        </SheetScrollView>
      </Sheet>
    </View>
  );
}

export function TripOverviewScreen() {
  return <TripLoader Content={TripOverview} />;
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
