import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { floatingShadow, radii, sizes, spacing, type ColorName } from '@/lib/theme';

import { CountBadge } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { createStyles } from './theme';

interface IconActionProps extends Action {
  icon: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface IconButtonProps extends IconActionProps {
  /** `overlay` is for use on a picture. */
  variant?: 'plain' | 'filled' | 'overlay';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const isOverlay = variant === 'overlay';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && (isOverlay ? styles.overlayPressed : styles.pressed),
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? (isOverlay ? 'onInverse' : 'text')} />
    </Pressable>
  );
}

interface MapButtonProps extends IconActionProps {
  size?: 'regular' | 'driving';
  isActive?: boolean;
  badgeCount?: number;
}

export function MapButton({
  icon,
  label,
  onPress,
  size = 'regular',
  isActive = false,
  badgeCount = 0,
  disabled = false,
  style,
}: MapButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles.floating,
        styles[size],
        isActive && styles.active,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={size === 'driving' ? 26 : 22}
        color={isActive ? 'accentText' : 'text'}
      />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  filled: { backgroundColor: colors.surfaceMuted },
  overlay: { backgroundColor: colors.scrim },
  overlayPressed: { backgroundColor: colors.inverseSurface },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: 0.4 },
  floating: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: floatingShadow,
  },
  regular: { width: sizes.button, height: sizes.button },
  driving: { width: sizes.drivingTarget, height: sizes.drivingTarget },
  active: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
