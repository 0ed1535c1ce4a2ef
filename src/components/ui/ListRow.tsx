import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/lib/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { useIsTextCrowded } from './textScale';
import { createStyles, useTheme } from './theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** Shown beside the title, or below it when the two do not fit. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  value,
  badge,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  accessibilityLabel,
}: ListRowProps) {
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const content = (
    <>
      {leading}
      {icon && !isTextCrowded && (
        <IconTile icon={icon} tone={isDestructive ? 'error' : tone} size={36} />
      )}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="card" color={isDestructive ? 'errorText' : 'text'} style={styles.title}>
            {title}
          </Text>
          {badge}
          {value !== undefined && (
            <Text variant="support" color="textSecondary" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="support" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ??
        (onPress && !isDestructive && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const control = (
    // A native Switch does not translate `aria-label`.
    <Switch
      accessible
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onValueChange}
      disabled={disabled}
      trackColor={{ false: colors.borderStrong, true: colors.accent }}
      thumbColor={colors.onAccent}
      ios_backgroundColor={colors.borderStrong}
    />
  );
  // The whole row toggles for a thumb; screen readers and keyboards use the switch itself.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={disabled ? undefined : () => onValueChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow {...rowProps} trailing={control} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.drivingTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  body: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { fontWeight: '600', flexShrink: 1 },
  value: { flexShrink: 1 },
}));
