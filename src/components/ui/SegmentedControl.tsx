import { Pressable, View } from 'react-native';

import { radii, sizes, spacing } from '@/lib/theme';

import { Text } from './Text';
import { createStyles } from './theme';

export interface ChoiceProps<Value, Option = { value: Value; label: string }> {
  /** The control's name for screen readers. */
  label: string;
  options: readonly Option[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="support"
              color={isSelected ? 'accentText' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md - spacing.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  pressed: { backgroundColor: colors.surfacePressed },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.inverseSurface : colors.surface,
    borderColor: colors.borderStrong,
  },
  label: { fontWeight: '700' },
}));
