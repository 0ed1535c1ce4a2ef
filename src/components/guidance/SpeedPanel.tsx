import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, Text, useUnitSystem } from '@/components/ui';
import { findLimitAhead, getSpeedLimitKph } from '@/lib/guidance/driveFigures';
import { floatingShadow, radii, spacing } from '@/lib/theme';
import { formatDistance, getSpeedParts } from '@/lib/units';

import { RegulatorySign, RestrictionSign } from './RoadSigns';
import { useSession } from './useGuidance';

const KPH_PER_MPS = 3.6;
/** About 3 mph, so that the figure does not flicker at the limit. */
const SPEEDING_TOLERANCE_KPH = 5;

/** The vehicle's speed, beside the posted limit where that is known. */
export function SpeedPanel() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { value, unit, limit, isSpeeding } = useSession((session) => {
    const { signal, speedMps } = session.state;
    const limitKph = getSpeedLimitKph(session);
    const { value, unit } = getSpeedParts(speedMps, unitSystem);
    const isMeasured = signal === 'good';
    return {
      value: isMeasured ? value : '–',
      unit,
      limit: limitKph === null ? null : getSpeedParts(limitKph / KPH_PER_MPS, unitSystem).value,
      isSpeeding:
        isMeasured && speedMps * KPH_PER_MPS > (limitKph ?? Infinity) + SPEEDING_TOLERANCE_KPH,
    };
  });
  const speed = `${value} ${unit}`;

  return (
    <View style={[styles.panel, isSpeeding && styles.speeding]}>
      {limit !== null && (
        <View role="img" aria-label={t('signs.speedLimit', { speed: `${limit} ${unit}` })}>
          <RegulatorySign heading={t('signs.limit')} figure={limit} />
        </View>
      )}
      <View
        role="img"
        aria-label={t(isSpeeding ? 'signs.speeding' : 'signs.speed', { speed })}
        style={styles.speed}
      >
        <Text
          variant="hero"
          allowFontScaling={false}
          color={isSpeeding ? 'onAccent' : 'text'}
          style={styles.speedFigure}
        >
          {value}
        </Text>
        <Text
          variant="meta"
          allowFontScaling={false}
          color={isSpeeding ? 'onAccent' : 'textSecondary'}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}

/** The next posted limit that the RV fits, so that its sign is no surprise. */
export function LimitAhead() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const limit = useSession((session) => {
    const ahead = findLimitAhead(session);
    return (
      ahead && {
        restriction: ahead.restriction,
        distance: formatDistance(ahead.distanceM, unitSystem),
      }
    );
  });
  if (limit === null) return null;
  return (
    <View testID="limit-ahead" style={[styles.panel, styles.limit]}>
      <RestrictionSign restriction={limit.restriction} />
      <View style={styles.limitText}>
        <Text variant="figure">{limit.distance}</Text>
        <View style={styles.fit}>
          <Icon name="checkmark-circle" size={16} color="successText" />
          <Text variant="label" color="successText">
            {t('banner.fits')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
  speeding: { borderColor: colors.errorFill, backgroundColor: colors.errorFill },
  speed: { minWidth: 54, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  speedFigure: { fontSize: 32, lineHeight: 33 },
  limit: { flexDirection: 'column', padding: spacing.sm },
  limitText: { alignItems: 'center' },
  fit: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
