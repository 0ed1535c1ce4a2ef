import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Icon, useUnitSystem } from '@/components/ui';
import { getTurnAngleDeg } from '@/lib/geo/geometry';
import { measureWayBack } from '@/lib/guidance/driveFigures';
import { isOnRoute } from '@/lib/guidance/guidanceState';
import type { GuidanceSession } from '@/lib/guidance/session';
import { palettes, spacing } from '@/lib/theme';
import { formatDistance } from '@/lib/units';

import { ManeuverCard } from './ManeuverCard';
import { DarkPanel, StatusCard } from './StatusCard';
import { useGuidance, useSession } from './useGuidance';

const COMPASS_POINTS_DEG = [0, 45, 90, 135, 180, 225, 270, 315] as const;
const ARROW_STEP_DEG = 10;

/** Points to the route, relative to the direction of travel. No line is drawn: it is not a road. */
function WayBackCard() {
  const { t } = useTranslation('guidance');
  const unitSystem = useUnitSystem();
  const { distance, compassDeg, arrowDeg } = useSession((session) => {
    const { distanceM = 0, bearingDeg = 0 } = measureWayBack(session) ?? {};
    const angleDeg = getTurnAngleDeg(session.state.headingDeg ?? 0, bearingDeg);
    return {
      distance: formatDistance(distanceM, unitSystem),
      compassDeg: COMPASS_POINTS_DEG[Math.round(bearingDeg / 45) % COMPASS_POINTS_DEG.length],
      arrowDeg: Math.round(angleDeg / ARROW_STEP_DEG) * ARROW_STEP_DEG,
    };
  });
  return (
    <StatusCard
      icon={
        <View style={{ transform: [{ rotate: `${arrowDeg}deg` }] }}>
          <Icon name="arrow-up-circle" size={60} color="text" />
        </View>
      }
      title={t('status.offRoute')}
      detail={t('status.wayBack', { distance, direction: t(`directions.${compassDeg}`) })}
    />
  );
}

function LocationOffCard() {
  const { t } = useTranslation('guidance', { keyPrefix: 'status' });
  const { startLocationUpdates } = useGuidance();
  return (
    <>
      <StatusCard
        icon={<Icon name="mci:crosshairs-off" size={52} color="warningText" />}
        title={t('unavailable')}
        detail={t('unavailableDetail')}
      />
      <Button
        label={t('retry')}
        size="large"
        style={styles.retry}
        onPress={() => void startLocationUpdates()}
      />
    </>
  );
}

function selectMode({ state, rerouteFailure, locationMode }: GuidanceSession) {
  if (locationMode === 'unavailable') return 'locationOff';
  if (state.fix === null) return 'searching';
  if (isOnRoute(state)) return 'maneuver';
  if (rerouteFailure?.kind === 'noSafeExit') return 'noSafeExit';
  // Retries are not shown: the way back is more use than a spinner.
  return state.isRerouting && rerouteFailure === null ? 'rerouting' : 'wayBack';
}

function PanelContent() {
  const { t } = useTranslation('guidance');
  const mode = useSession(selectMode);
  switch (mode) {
    case 'maneuver':
      return <ManeuverCard />;
    case 'locationOff':
      return <LocationOffCard />;
    case 'wayBack':
      return <WayBackCard />;
    case 'noSafeExit':
      return (
        <StatusCard
          isDanger
          icon={<Icon name="mci:alert-octagon" size={60} color="text" />}
          title={t('failures.noSafeExit.title')}
          detail={t('failures.noSafeExit.detail')}
        />
      );
    default:
      return (
        <StatusCard
          icon={<ActivityIndicator aria-hidden size="large" color={palettes.dark.text} />}
          title={t(`status.${mode}`)}
          detail={t(`status.${mode}Detail`)}
        />
      );
  }
}

/** The card at the top of the driving screen. */
export function InstructionPanel() {
  return (
    <DarkPanel>
      <PanelContent />
    </DarkPanel>
  );
}

const styles = StyleSheet.create({
  retry: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
