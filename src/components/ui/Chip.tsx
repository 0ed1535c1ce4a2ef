import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { radii, sizes, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Without a handler the chip is a static tag. */
  onPress?: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  role = isSelected === undefined ? 'button' : 'checkbox',
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const displayedIcon = isSelected && role === 'checkbox' ? 'checkmark' : icon;
  const content = (
    <>
      {displayedIcon && (
        <Icon name={displayedIcon} size={17} color={isSelected ? 'accentText' : 'textSecondary'} />
      )}
      <Text variant="support" color={isSelected ? 'accentText' : 'text'} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={[styles.chip, styles.tag]}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        styles.control,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {content}
    </Pressable>
  );
}

interface ChipGroupProps {
  /** The group's name for screen readers. */
  label?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    borderRadius: radii.xl,
  },
  tag: { paddingHorizontal: spacing.md, backgroundColor: colors.surfaceMuted },
  control: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accentText },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { fontWeight: '600', flexShrink: 1 },
}));
