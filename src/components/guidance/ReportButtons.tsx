import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsOnline } from '@/components/app/runtimeContext';
import { TRAFFIC_ICONS } from '@/components/traffic/trafficIcons';
import { createStyles, Icon, Text } from '@/components/ui';
import type { ReportKind } from '@/lib/guidance/reports';
import { floatingShadow, radii, sizes, spacing } from '@/lib/theme';
import { isTrafficKind, TRAFFIC_KINDS } from '@/lib/traffic/trafficAlert';

import type { Reporting } from './useReporting';

/** A jam comes first in both lists, so that a double tap changes nothing. */
const DEFAULT_KINDS = ['jam', 'height', 'weight'] as const;

interface ReportButtonProps {
  kind: ReportKind;
  isSelected: boolean;
  onPress: () => void;
}

function ReportButton({ kind, isSelected, onPress }: ReportButtonProps) {
  const { t } = useTranslation('traffic', { keyPrefix: 'report' });
  const styles = useStyles();
  const isUnavailable = !useIsOnline() && isTrafficKind(kind);
  const idleColor = isUnavailable ? 'textMuted' : 'text';
  const color = isSelected ? 'onAccent' : idleColor;
  return (
    <Pressable
      role="button"
      aria-label={t(`actions.${kind}`)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Icon
        name={isUnavailable ? 'cloud-offline-outline' : TRAFFIC_ICONS[kind]}
        size={24}
        color={color}
      />
      {!isSelected && !isUnavailable && (
        <View style={styles.plus}>
          <Icon name="mci:plus-circle" size={14} color="accentText" />
        </View>
      )}
      <Text variant="meta" color={color} allowFontScaling={false} style={styles.caption}>
        {t(`captions.${kind}`)}
      </Text>
    </Pressable>
  );
}

/** Each button reports with one tap. After a traffic report they offer its other kinds. */
export function ReportButtons({ openKind, selectKind }: Reporting) {
  const styles = useStyles();
  const kinds = openKind && isTrafficKind(openKind) ? TRAFFIC_KINDS : DEFAULT_KINDS;
  return (
    <View style={styles.group}>
      {kinds.map((kind) => (
        <ReportButton
          key={kind}
          kind={kind}
          isSelected={kind === openKind}
          onPress={() => selectKind(kind)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
  button: {
    width: sizes.drivingTarget,
    height: sizes.drivingTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md - spacing.xxs,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  selected: { backgroundColor: colors.accent },
  plus: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  caption: { fontWeight: '700' },
}));
