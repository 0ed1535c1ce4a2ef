import { Pressable, ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '@/lib/theme';

import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { MaxFontScaleContext } from './textScale';
import { createStyles } from './theme';

/** Three tabs fit a window of 320 dp at this scale. */
const MAX_LABEL_FONT_SCALE = 1.3;

type TabsProps<Value> = ChoiceProps<Value, { value: Value; label: string; count?: number }>;

export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.fill}
      >
        <View role="tablist" aria-label={label} style={[styles.fill, styles.list]}>
          {options.map((option) => {
            const isSelected = option.value === value;
            const color = isSelected ? 'accentText' : 'textSecondary';
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
              >
                <MaxFontScaleContext value={MAX_LABEL_FONT_SCALE}>
                  <Text variant="support" color={color} style={styles.label}>
                    {option.label}
                  </Text>
                  {option.count !== undefined && (
                    <Text variant="meta" color={color}>
                      {option.count}
                    </Text>
                  )}
                </MaxFontScaleContext>
                {isSelected && <View style={styles.indicator} />}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.border },
  fill: { flexGrow: 1 },
  list: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { fontWeight: '700' },
  indicator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
