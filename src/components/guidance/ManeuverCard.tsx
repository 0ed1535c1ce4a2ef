import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, Text, useTheme, useUnitSystem } from '@/components/ui';
import {
  getCurrentStep,
  getDistanceToStepM,
  getExitAngleDeg,
  isStepNear,
} from '@/lib/guidance/driveFigures';
import type { Step } from '@/lib/guidance/routePlan';
import { fontFamilies, radii, spacing } from '@/lib/theme';
import { getDistanceParts } from '@/lib/units';

import { LaneGuide } from './LaneGuide';
import { ManeuverIcon } from './ManeuverIcon';
import { RouteShield } from './RouteShield';
import { SIGN_COLORS } from './signColors';
import { getStepLabels } from './stepLabels';
import { useGuidance, useSession } from './useGuidance';

/** Nearer than this, a figure would change faster than it can be read. */
const NOW_DISTANCE_M = 15;

function StepDistance() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { value, unit } = useSession((session) => {
    if (session.state.signal === 'lost') return { value: '–', unit: '' };
    const distanceM = getDistanceToStepM(session);
    return distanceM < NOW_DISTANCE_M
      ? { value: t('maneuver.now'), unit: '' }
      : getDistanceParts(distanceM, unitSystem);
  });
  return (
    <Text testID="maneuver-distance" style={styles.distance}>
      {value}
      <Text color="textSecondary" style={styles.unit}>
        {unit && ` ${unit}`}
      </Text>
    </Text>
  );
}

function StepIcon({ step, size }: { step: Step; size: number }) {
  const { colors } = useTheme();
  const plan = useSession((session) => session.context.plan);
  return (
    <ManeuverIcon
      maneuver={step.maneuver}
      size={size}
      color={colors.text}
      exitAngleDeg={getExitAngleDeg(plan, step)}
    />
  );
}

/** The next maneuver, with its lanes and the one after it. Pressing it repeats the prompt. */
export function ManeuverCard() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { repeatPrompt } = useGuidance();
  const { step, thenStep, stops, isNear } = useSession((session) => {
    const step = getCurrentStep(session);
    const { steps } = session.context.plan;
    const thenStep = step.isChainedToNext ? steps[session.state.stepIndex + 1] : null;
    return { step, thenStep, stops: session.drive.stops, isNear: isStepNear(session) };
  });
  const { title, detail, roadRefs, exit } = getStepLabels(step, stops);
  const lanes = step.maneuver.laneDetails;

  return (
    <View testID="maneuver-card">
      <Pressable
        role="button"
        aria-label={step.maneuver.instruction}
        accessibilityHint={t('maneuver.repeatHint')}
        onPress={repeatPrompt}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <StepIcon step={step} size={68} />
        <View style={styles.text}>
          <View style={styles.figures}>
            <StepDistance />
            {exit && (
              <View style={styles.exit}>
                <Text style={styles.exitText}>{exit}</Text>
              </View>
            )}
          </View>
          <View style={styles.road}>
            {roadRefs.map((roadRef) => (
              <RouteShield key={roadRef} roadRef={roadRef} />
            ))}
            <Text role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          </View>
          {detail && (
            <Text color="textSecondary" numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          )}
        </View>
      </Pressable>
      {isNear && lanes.length > 1 && <LaneGuide lanes={lanes} />}
      {isNear && thenStep && (
        <View style={styles.then}>
          <Text variant="section" color="textSecondary">
            {t('maneuver.then')}
          </Text>
          <StepIcon step={thenStep} size={26} />
          <Text variant="section" numberOfLines={1} style={styles.thenTitle}>
            {getStepLabels(thenStep, stops).title}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1, gap: spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  distance: { fontFamily: fontFamilies.condensedBold, fontSize: 44, lineHeight: 48 },
  unit: { fontFamily: fontFamilies.condensed, fontSize: 28, lineHeight: 48 },
  exit: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.xs,
    borderWidth: 1.5,
    borderColor: SIGN_COLORS.white,
    backgroundColor: SIGN_COLORS.guideGreen,
  },
  exitText: { fontFamily: fontFamilies.condensedBold, fontSize: 21, lineHeight: 26 },
  road: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontSize: 22, lineHeight: 27, fontWeight: '700' },
  detail: { fontSize: 17 },
  then: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  thenTitle: { flex: 1 },
}));
