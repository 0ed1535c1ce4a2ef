import { router, Stack, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Badge,
  createStyles,
  MaxFontScaleContext,
  OfflineBanner,
  useDialog,
} from '@/components/ui';
import { floatingShadow, MAX_OVERLAY_FONT_SCALE, radii, sizes, spacing } from '@/lib/theme';

import { ArrivalPanel } from './ArrivalPanel';
import { BannerSlot } from './BannerSlot';
import { DriveOptionsSheet } from './DriveOptionsSheet';
import { type CameraMode, DrivingMap } from './DrivingMap';
import { EtaBar } from './EtaBar';
import { InstructionPanel } from './InstructionPanel';
import { MapControls } from './MapControls';
import { UndoReportBar } from './UndoReportBar';
import { useGuidance, useIsDriveActive, useSession } from './useGuidance';
import { useReporting } from './useReporting';

const MARGIN = spacing.md;
const LANDSCAPE_COLUMN_WIDTH = 360;
/** The speed panel and the report buttons, side by side. */
const MAP_CONTROLS_WIDTH = 296;
/** Leaves the map's attribution visible below the speed panel. */
const ATTRIBUTION_HEIGHT = 28;
/** The instruction panel at its tallest, which the route overview stays below. */
const INSTRUCTION_HEIGHT = 230;
/** The shorter side of the smallest window, which the panels fill at the default text size. */
const MIN_WINDOW_SIDE = 320;

/** The panels' text is already large, so it grows only as far as the window has room. */
function getMaxFontScale(width: number, height: number): number {
  const windowScale = Math.min(width, height) / MIN_WINDOW_SIDE;
  return Math.max(1, Math.min(windowScale, MAX_OVERLAY_FONT_SCALE));
}

function StatusPills() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const isInTunnel = useSession(({ state }) => state.signal === 'tunnel');
  return (
    <View style={styles.pills}>
      <OfflineBanner variant="floating" />
      {isInTunnel && <Badge label={t('status.tunnel')} icon="mci:tunnel-outline" tone="warning" />}
    </View>
  );
}

function DrivingScreen() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const dialog = useDialog();
  const { endDrive } = useGuidance();
  const reporting = useReporting();
  const isDriving = useSession(({ state }) => state.status === 'driving');
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  const leaveFollowMode = useCallback(() => setCameraMode('free'), []);

  const isLandscape = width > height;
  const landscapeWidth = width - insets.left - insets.right - 3 * MARGIN;
  const columnWidth = Math.min(
    LANDSCAPE_COLUMN_WIDTH,
    Math.max(landscapeWidth / 2, landscapeWidth - MAP_CONTROLS_WIDTH),
  );
  const mapWindow = useMemo(
    () => ({
      width,
      height,
      top: insets.top + (isLandscape ? 0 : INSTRUCTION_HEIGHT),
      right: insets.right,
      bottom: isLandscape ? insets.bottom : barHeight,
      left: insets.left + (isLandscape ? columnWidth + MARGIN : 0),
    }),
    [barHeight, columnWidth, height, insets, isLandscape, width],
  );

  async function confirmEnd(): Promise<void> {
    const options = { title: t('end.title'), confirmLabel: t('end.confirm'), isDestructive: true };
    if (await dialog.confirm(options)) endDrive();
  }

  const instructions = (
    <View style={[styles.stack, styles.instructions]}>
      {isDriving && <InstructionPanel />}
      {!isLandscape && <BannerSlot />}
      <StatusPills />
    </View>
  );
  const mapControls = (
    <MapControls
      isDriving={isDriving}
      isFollowing={cameraMode === 'follow'}
      reporting={reporting}
      onRecenter={() => setCameraMode('follow')}
    />
  );
  const bar = (
    <View
      style={[
        styles.bar,
        isLandscape ? styles.floatingBar : { paddingBottom: insets.bottom + MARGIN },
        // The report buttons must not move under the driver's finger.
        reporting.openKind && { minHeight: barHeight },
      ]}
      onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
    >
      {reporting.openKind ? (
        <UndoReportBar
          kind={reporting.openKind}
          isSending={reporting.isSending}
          onUndo={reporting.undoReport}
        />
      ) : isDriving ? (
        <EtaBar
          onEnd={() => void confirmEnd()}
          onOpenOptions={() => setIsOptionsSheetOpen(true)}
          onShowOverview={() => setCameraMode(cameraMode === 'overview' ? 'follow' : 'overview')}
        />
      ) : (
        <ArrivalPanel onEnd={() => void confirmEnd()} />
      )}
    </View>
  );

  return (
    <View testID="navigation-screen" style={styles.screen}>
      <DrivingMap cameraMode={cameraMode} mapWindow={mapWindow} onUserGesture={leaveFollowMode} />
      <MaxFontScaleContext value={getMaxFontScale(width, height)}>
        {isLandscape ? (
          <View
            style={[
              styles.overlay,
              styles.landscape,
              {
                paddingTop: insets.top + MARGIN,
                paddingRight: insets.right + MARGIN,
                paddingBottom: insets.bottom + MARGIN + ATTRIBUTION_HEIGHT,
                paddingLeft: insets.left + MARGIN,
              },
            ]}
          >
            <View style={[styles.column, { width: columnWidth }]}>
              {instructions}
              {bar}
            </View>
            <View style={[styles.stack, styles.fill]}>
              <BannerSlot />
              {mapControls}
            </View>
          </View>
        ) : (
          <View style={styles.overlay}>
            <View style={[styles.fill, styles.portrait, { paddingTop: insets.top + MARGIN }]}>
              {instructions}
              {mapControls}
            </View>
            {bar}
          </View>
        )}
      </MaxFontScaleContext>
      {isOptionsSheetOpen && isDriving && (
        <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
          <DriveOptionsSheet onClose={() => setIsOptionsSheetOpen(false)} />
        </MaxFontScaleContext>
      )}
    </View>
  );
}

export function NavigationScreen() {
  const isDriveActive = useIsDriveActive();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isDriveActive) router.dismissTo('/');
  }, [isDriveActive, isFocused]);

  return (
    <>
      {/* Panning the map from the screen's edge must not close it. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isDriveActive && <DrivingScreen />}
    </>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Android draws the native map over its siblings unless they have both a z-index and an elevation.
  overlay: { ...StyleSheet.absoluteFill, zIndex: 1, elevation: 1, pointerEvents: 'box-none' },
  portrait: { paddingHorizontal: MARGIN, paddingBottom: ATTRIBUTION_HEIGHT + spacing.sm },
  landscape: { flexDirection: 'row', gap: MARGIN },
  fill: { flex: 1, pointerEvents: 'box-none' },
  column: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
  instructions: { zIndex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  pills: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, pointerEvents: 'none' },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // At night the raised surface is too close to the map's colour.
    backgroundColor: scheme === 'dark' ? colors.background : colors.surface,
    boxShadow: floatingShadow,
  },
  floatingBar: { paddingHorizontal: MARGIN, borderRadius: radii.sheet },
}));
