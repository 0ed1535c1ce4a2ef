import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/lib/theme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';

interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** A unit shown inside the field, after the text. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface InputProps extends BaseInputProps {
  isInvalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

/** The bordered text input without a visible label. */
export function Input({
  suffix,
  leading,
  trailing,
  isInvalid = false,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
      {trailing}
    </View>
  );
}

export type TextFieldProps = BaseInputProps & FieldProps;

export function TextField({ label, hint, error, containerStyle, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} containerStyle={containerStyle}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

interface SearchFieldProps extends BaseInputProps {
  /** The field's name for screen readers, and its default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textMuted"
      label={t('clearSearch')}
      onPress={() => inputProps.onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <Input
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCorrect={false}
      leading={<Icon name="search-outline" />}
      trailing={inputProps.value !== '' && clearButton}
      frameStyle={styles.searchFrame}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0px 0px 0px 1px ${colors.accentText}` },
  invalid: { borderColor: colors.errorText, boxShadow: `0px 0px 0px 1px ${colors.errorText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.search - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  searchFrame: { borderRadius: radii.pill },
  clearButton: { marginRight: -10 },
}));
