import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/components/app/runtimeContext';
import { BaseMap } from '@/components/map/BaseMap';
import { LimitsLayer } from '@/components/map/LimitsLayer';
import { LocationArrow } from '@/components/map/LocationArrow';
import {
  ActionBar,
  createStyles,
  MapButton,
  OfflineBanner,
  Sheet,
  type SheetHandle,
  SheetScrollView,
  Text,
  useGoBack,
} from '@/components/ui';
import { ActiveRvChip } from '@/components/vehicles/ActiveRvChip';
import { getBoundingBox, type LatLng } from '@/lib/geo/geometry';
import type { Destination } from '@/lib/routes/destination';
import { getRouteBounds } from '@/lib/routes/routeFeatures';
import type { MapController, MapRegion } from '@/lib/services/map';
import { MAX_OVERLAY_FONT_SCALE, spacing } from '@/lib/theme';

import { RestrictionSigns } from './RestrictionSigns';
import { RouteLayers } from './RouteLayers';
import { RoutePreviewAction } from './RoutePreviewAction';
import { RoutePreviewDetails } from './RoutePreviewDetails';
import { useRoutePreview } from './useRoutePreview';
import { WarningBadge } from './WarningBadge';

const COLLAPSED_SHEET_HEIGHT = 104;
const SHEET_HEIGHT_RATIO = 0.36;
const DEFAULT_SHEET_INDEX = 1;
/** Clears the top controls and a pin's height. */
const TOP_PADDING = 116;
const OFFLINE_BANNER_HEIGHT = 40;
const EDGE_PADDING = 48;
const DETAIL_ZOOM = 15;

export function RoutePreviewScreen({ destination }: { destination: Destination }) {
  const { t } = useTranslation(['routes', 'ui']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const preview = useRoutePreview(destination);
  const { route, error, origin, fix } = preview;
  const mapRef = useRef<MapController>(null);
  const sheetRef = useRef<SheetHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [sheetIndex, setSheetIndex] = useState(DEFAULT_SHEET_INDEX);

  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
  const snapPoints = useMemo(() => [COLLAPSED_SHEET_HEIGHT, sheetHeight, '86%'], [sheetHeight]);
  const padding = useMemo(
    () => ({
      top: insets.top + TOP_PADDING + (isOnline ? 0 : OFFLINE_BANNER_HEIGHT),
      right: EDGE_PADDING,
      bottom: sheetHeight + EDGE_PADDING,
      left: EDGE_PADDING,
    }),
    [insets.top, isOnline, sheetHeight],
  );
  const stops = useMemo(() => [destination], [destination]);
  const overview = useMemo(() => {
    const points = [origin ?? destination, destination, ...(error?.limitingRestrictions ?? [])];
    return { bounds: route ? getRouteBounds(route) : getBoundingBox(points), padding };
  }, [destination, error, origin, padding, route]);
  const showPosition = useCallback(
    ({ lat, lng }: LatLng) => {
      sheetRef.current?.snapToIndex(DEFAULT_SHEET_INDEX);
      mapRef.current?.moveCamera({ center: { lat, lng }, zoom: DETAIL_ZOOM, padding });
    },
    [padding],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <BaseMap
          ref={mapRef}
          camera={overview}
          bottomInset={sheetIndex === 0 ? COLLAPSED_SHEET_HEIGHT : sheetHeight}
          onRegionChange={setRegion}
        >
          <LimitsLayer region={region} />
          <RouteLayers route={route} stops={stops} />
          {error && (
            <RestrictionSigns restrictions={error.limitingRestrictions} variant="blocking" />
          )}
          {fix && <LocationArrow position={fix} headingDeg={fix.headingDeg} />}
        </BaseMap>
        <View style={[styles.top, { top: insets.top + spacing.sm }]}>
          <View style={styles.controls}>
            <MapButton icon="arrow-back" label={t('ui:back')} onPress={goBack} />
            <View style={styles.chip}>
              <ActiveRvChip />
            </View>
            <MapButton
              icon="scan-outline"
              label={t('preview.showRoute')}
              onPress={() => mapRef.current?.moveCamera(overview)}
            />
          </View>
          <OfflineBanner variant="floating" />
        </View>
        <Sheet
          ref={sheetRef}
          label={t('preview.sheetLabel')}
          snapPoints={snapPoints}
          initialIndex={DEFAULT_SHEET_INDEX}
          onIndexChange={setSheetIndex}
        >
          <SheetScrollView contentContainerStyle={styles.sheetContent}>
            <View style={styles.heading}>
              <Text
                style={styles.title}
                variant="card"
                role="heading"
                color="textSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              >
                {t('preview.to', { label: destination.label })}
              </Text>
              {route && <WarningBadge routes={[route]} />}
            </View>
            <RoutePreviewDetails preview={preview} onSelect={showPosition} />
          </SheetScrollView>
        </Sheet>
      </View>
      <ActionBar>
        <RoutePreviewAction preview={preview} destination={destination} />
      </ActionBar>
    </View>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  top: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  chip: { flex: 1, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  sheetContent: { gap: spacing.sm },
}));
