import { View } from 'react-native';

import { getToneColors, radii, spacing, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} tint={foreground} />}
        <Text variant="meta" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="meta" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.label}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The row keeps the badge at its content width in a column without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  label: { fontWeight: '700', flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
