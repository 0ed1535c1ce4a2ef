import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, createStyles, IconTile, Text, useUnitSystem } from '@/components/ui';
import { estimateStop } from '@/lib/guidance/driveFigures';
import { radii, spacing } from '@/lib/theme';

import { formatEstimate } from './formatEstimate';
import { getStopLabel } from './stepLabels';
import { useGuidance, useSession } from './useGuidance';

function NextStop({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const guidance = useGuidance();
  const unitSystem = useUnitSystem();
  const { label, summary, canSkip, isRerouting } = useSession((session) => {
    const { drive, state } = session;
    const legIndex = Math.min(state.legIndex + 1, drive.stops.length - 1);
    return {
      label: getStopLabel(drive.stops, legIndex),
      summary: formatEstimate(estimateStop(session, legIndex), unitSystem).summary,
      canSkip: legIndex < drive.stops.length - 1,
      isRerouting: state.isRerouting,
    };
  });
  return (
    <>
      <View style={styles.nextStop}>
        <View style={styles.text}>
          <Text variant="card" numberOfLines={2}>
            {t('options.nextStop', { name: label })}
          </Text>
          <Text variant="support" color="textSecondary">
            {summary}
          </Text>
        </View>
        {canSkip && (
          <Button
            label={t('options.skip')}
            accessibilityLabel={t('options.skipLabel', { name: label })}
            variant="plain"
            isLoading={isRerouting}
            onPress={guidance.skipNextStop}
          />
        )}
      </View>
      <View style={styles.row}>
        <Button label={t('arrival.end')} variant="secondary" size="large" onPress={onEnd} />
        <Button
          label={t('arrival.continue')}
          icon="navigate"
          size="large"
          style={styles.text}
          onPress={guidance.continueToNextStop}
        />
      </View>
    </>
  );
}

/** Takes the place of the ETA bar at a stop and at the destination. */
export function ArrivalPanel({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { endDrive } = useGuidance();
  const { label, isFinal } = useSession(({ drive, state }) => ({
    label: getStopLabel(drive.stops, state.legIndex),
    isFinal: state.status === 'arrived',
  }));
  return (
    <View style={styles.panel}>
      <View role="status" style={styles.row}>
        <IconTile icon={isFinal ? 'flag' : 'checkmark'} tone="success" size={56} shape="circle" />
        <View style={styles.text}>
          <Text variant="eyebrow" color="successText">
            {t(isFinal ? 'arrival.arrived' : 'arrival.stopReached')}
          </Text>
          <Text variant="sheet" role="heading" numberOfLines={2}>
            {label}
          </Text>
        </View>
      </View>
      {isFinal ? (
        <View style={styles.actions}>
          <Button label={t('arrival.done')} size="large" onPress={endDrive} />
          <Button
            label={t('options.elsewhere')}
            variant="plain"
            onPress={() => router.push('/navigation-search')}
          />
        </View>
      ) : (
        <NextStop onEnd={onEnd} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: spacing.lg, padding: spacing.xs, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { gap: spacing.xs },
  nextStop: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
