import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

/** A labelled action that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accentText',
  destructive: 'errorText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        pressed && (variant === 'primary' ? styles.primaryPressed : styles.pressed),
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={labelColor} />
      )}
      <Text
        variant="card"
        color={labelColor}
        align="center"
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  large: { minHeight: sizes.drivingTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.borderStrong },
  plain: {},
  destructive: { backgroundColor: colors.errorTint },
  primaryPressed: { backgroundColor: colors.accentPressed },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { backgroundColor: colors.surfacePressed, borderColor: 'transparent' },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
}));
