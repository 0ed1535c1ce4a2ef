import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, createStyles, Icon, IconButton, Text, useUnitSystem } from '@/components/ui';
import { estimateStop } from '@/lib/guidance/driveFigures';
import { radii, sizes, spacing } from '@/lib/theme';

import { formatEstimate } from './formatEstimate';
import { getStopLabel } from './stepLabels';
import { useSession } from './useGuidance';

function EtaButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { time, summary, delay, stopLabel } = useSession((session) => {
    const { drive, state } = session;
    return {
      ...formatEstimate(estimateStop(session, state.legIndex), unitSystem),
      stopLabel: drive.stops.length > 1 ? getStopLabel(drive.stops, state.legIndex) : null,
    };
  });
  return (
    <Pressable
      role="button"
      aria-label={t('controls.options', { time, summary })}
      onPress={onPress}
      style={({ pressed }) => [styles.eta, pressed && styles.pressed]}
    >
      <View style={styles.timeRow}>
        <Text variant="hero" style={styles.time}>
          {time}
        </Text>
        {delay ? (
          <Badge label={delay} tone="error" />
        ) : (
          <Icon name="chevron-up" size={20} color="textMuted" />
        )}
      </View>
      <Text color="textSecondary" numberOfLines={1} style={styles.summary}>
        {summary}
      </Text>
      {stopLabel && (
        <Text variant="support" color="textMuted" numberOfLines={1}>
          {t('options.nextStop', { name: stopLabel })}
        </Text>
      )}
    </Pressable>
  );
}

interface EtaBarProps {
  onEnd: () => void;
  onOpenOptions: () => void;
  onShowOverview: () => void;
}

export function EtaBar({ onEnd, onOpenOptions, onShowOverview }: EtaBarProps) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        variant="filled"
        color="errorText"
        label={t('controls.end')}
        onPress={onEnd}
        style={styles.button}
      />
      <EtaButton onPress={onOpenOptions} />
      <IconButton
        icon="map-outline"
        variant="filled"
        label={t('controls.overview')}
        onPress={onShowOverview}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { width: sizes.drivingTarget, height: sizes.drivingTarget },
  eta: { flex: 1, alignItems: 'center', minHeight: sizes.drivingTarget, borderRadius: radii.md },
  pressed: { backgroundColor: colors.surfacePressed },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  time: { fontSize: 32, lineHeight: 36 },
  summary: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
}));
