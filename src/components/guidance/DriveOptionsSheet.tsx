import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  createStyles,
  ListRow,
  ModalSheet,
  Section,
  Text,
  useUnitSystem,
} from '@/components/ui';
import { estimateStop } from '@/lib/guidance/driveFigures';
import { findAvoidableStretch } from '@/lib/guidance/rerouting';
import { radii } from '@/lib/theme';

import { formatEstimate } from './formatEstimate';
import { getStopLabel } from './stepLabels';
import { useBackgroundPermission } from './useBackgroundPermission';
import { useGuidance, useSession } from './useGuidance';
import { VoiceRateRow } from './VoiceRateRow';

interface StopRowProps {
  legIndex: number;
  onSkip?: () => void;
}

function StopRow({ legIndex, onSkip }: StopRowProps) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { label, time, summary } = useSession((session) => ({
    label: getStopLabel(session.drive.stops, legIndex),
    ...formatEstimate(estimateStop(session, legIndex), unitSystem),
  }));
  return (
    <ListRow
      title={label}
      subtitle={`${time} · ${summary}`}
      leading={
        <View style={styles.number}>
          <Text variant="card" color="accentText" maxFontSizeMultiplier={1.3}>
            {legIndex + 1}
          </Text>
        </View>
      }
      trailing={
        onSkip && (
          <Button
            label={t('options.skip')}
            accessibilityLabel={t('options.skipLabel', { name: label })}
            variant="secondary"
            size="large"
            onPress={onSkip}
          />
        )
      }
    />
  );
}

/** The remaining stops with their arrival times, and the less frequent actions. */
export function DriveOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('guidance');
  const guidance = useGuidance();
  const requestBackgroundPermission = useBackgroundPermission();
  const { legIndex, stopCount, canAvoid, roadName, needsScreenOn } = useSession((session) => {
    const stretch = findAvoidableStretch(session);
    return {
      legIndex: session.state.legIndex,
      stopCount: session.drive.stops.length - session.state.legIndex,
      canAvoid: stretch !== null,
      roadName: stretch?.roadName,
      needsScreenOn: session.locationMode === 'foreground',
    };
  });

  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    void action();
  };

  return (
    <ModalSheet isVisible title={t('options.title')} onClose={onClose}>
      <Section>
        {Array.from({ length: stopCount }, (_, index) => (
          <StopRow
            key={legIndex + index}
            legIndex={legIndex + index}
            onSkip={index === 0 && stopCount > 1 ? closeAndRun(guidance.skipNextStop) : undefined}
          />
        ))}
      </Section>
      <Section>
        {canAvoid && (
          <ListRow
            icon="mci:sign-direction-remove"
            title={t('options.avoid')}
            subtitle={
              roadName
                ? t('options.avoidNamedDetail', { road: roadName })
                : t('options.avoidDetail')
            }
            onPress={closeAndRun(guidance.avoidNextStretch)}
          />
        )}
        <ListRow
          icon="search-outline"
          title={t('options.elsewhere')}
          onPress={closeAndRun(() => router.push('/navigation-search'))}
        />
        <ListRow
          icon="repeat-outline"
          title={t('options.repeat')}
          onPress={closeAndRun(guidance.repeatPrompt)}
        />
        <VoiceRateRow />
        {needsScreenOn && (
          <ListRow
            icon="lock-closed-outline"
            title={t('screenOn.rowTitle')}
            subtitle={t('screenOn.rowDetail')}
            onPress={() => void requestBackgroundPermission()}
          />
        )}
      </Section>
    </ModalSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
