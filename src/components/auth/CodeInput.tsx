import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles, Text } from '@/components/ui';
import { radii, spacing } from '@/lib/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that paste and one-time-code autofill work. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === caretIndex && styles.focused,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.errorText },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
