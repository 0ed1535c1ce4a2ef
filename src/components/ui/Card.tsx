import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { getToneColors, radii, spacing, type Tone } from '@/lib/theme';

import { createStyles, useTheme } from './theme';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  tone,
  isPadded = true,
  style,
  testID,
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    tone && { backgroundColor: getToneColors(colors, tone).background, borderColor: 'transparent' },
    style,
  ];

  if (!onPress) {
    return (
      <View
        role={accessibilityLabel ? 'group' : undefined}
        aria-label={accessibilityLabel}
        testID={testID}
        style={cardStyle}
      >
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  pressed: { backgroundColor: colors.surfacePressed },
}));
