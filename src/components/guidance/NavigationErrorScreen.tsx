import { type ErrorBoundaryProps, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Button,
  createStyles,
  Icon,
  MaxFontScaleContext,
  StatusView,
  useUnitSystem,
} from '@/components/ui';
import { getCurrentStep, getDistanceToStepM } from '@/lib/guidance/driveFigures';
import { isOnRoute } from '@/lib/guidance/guidanceState';
import { MAX_OVERLAY_FONT_SCALE, sizes, spacing } from '@/lib/theme';
import { formatDistance } from '@/lib/units';

import { DarkPanel, StatusCard } from './StatusCard';
import { useGuidance, useIsDriveActive, useSession } from './useGuidance';

/** The next maneuver as plain text, without the components that may have thrown. */
function PlainInstruction() {
  const unitSystem = useUnitSystem();
  const card = useSession((session) => {
    const { state } = session;
    if (!isOnRoute(state) || state.status !== 'driving' || state.signal === 'lost') return null;
    return {
      title: formatDistance(getDistanceToStepM(session), unitSystem),
      detail: getCurrentStep(session).maneuver.instruction,
    };
  });
  if (card === null) return null;
  return (
    <DarkPanel>
      <StatusCard icon={<Icon name="volume-high" size={48} color="text" />} {...card} />
    </DarkPanel>
  );
}

/** Shown if the driving screen throws. Guidance runs outside React, and goes on speaking. */
export function NavigationErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const guidance = useGuidance();
  const isDriveActive = useIsDriveActive();

  function endDrive(): void {
    guidance.endDrive();
    router.dismissTo('/');
  }

  return (
    <SafeAreaView style={styles.screen}>
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <ScrollView contentContainerStyle={[styles.column, styles.content]}>
          {isDriveActive && <PlainInstruction />}
          <StatusView kind="error" title={t('crash.title')} message={t('crash.message')} />
        </ScrollView>
        <View style={[styles.column, styles.actions]}>
          <Button
            label={t('crash.action')}
            size="large"
            style={styles.action}
            onPress={() => void retry()}
          />
          <Button
            label={t('controls.end')}
            variant="plain"
            size="large"
            style={styles.action}
            onPress={endDrive}
          />
        </View>
      </MaxFontScaleContext>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1, flexBasis: 260 },
}));
