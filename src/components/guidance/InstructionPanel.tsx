import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, Icon, Text, ThemeContext, themes, useUnitSystem } from '@/components/ui';
import { getTurnAngleDeg } from '@/lib/geo/geometry';
import { measureWayBack } from '@/lib/guidance/driveFigures';
import { isOnRoute } from '@/lib/guidance/guidanceState';
import type { GuidanceSession } from '@/lib/guidance/session';
import { floatingShadow, palettes, radii, spacing } from '@/lib/theme';
import { formatDistance } from '@/lib/units';

import { ManeuverCard } from './ManeuverCard';
import { useSession } from './useGuidance';

const COMPASS_POINTS_DEG = [0, 45, 90, 135, 180, 225, 270, 315] as const;
const ARROW_STEP_DEG = 10;
const { dark } = palettes;

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  detail?: string;
  isDanger?: boolean;
}

function StatusCard({ icon, title, detail, isDanger = false }: StatusCardProps) {
  const styles = useStyles();
  return (
    <View role={isDanger ? 'alert' : 'status'} style={[styles.status, isDanger && styles.danger]}>
      <View style={styles.statusIcon}>{icon}</View>
      <View style={styles.statusText}>
        <Text variant="hero" role="heading" style={styles.statusTitle}>
          {title}
        </Text>
        {detail && <Text color={isDanger ? 'text' : 'textSecondary'}>{detail}</Text>}
      </View>
    </View>
  );
}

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

function selectMode({ state, rerouteFailure }: GuidanceSession) {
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
          icon={<ActivityIndicator aria-hidden size="large" color={dark.text} />}
          title={t(`status.${mode}`)}
          detail={t(`status.${mode}Detail`)}
        />
      );
  }
}

/** The card at the top of the driving screen. It is dark by day too, against glare. */
export function InstructionPanel() {
  const styles = useStyles();
  return (
    <ThemeContext value={themes.dark}>
      <View style={styles.panel}>
        <PanelContent />
      </View>
    </ThemeContext>
  );
}

const useStyles = createStyles(() => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: dark.borderStrong,
    backgroundColor: dark.background,
    boxShadow: floatingShadow,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 104,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  danger: { backgroundColor: dark.errorFill },
  statusIcon: { width: 68, alignItems: 'center' },
  statusText: { flex: 1 },
  statusTitle: { fontSize: 32, lineHeight: 37 },
}));
