import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <Text variant="support" color="errorText" style={styles.errorMessage}>
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Lays out a label above a control, and the control's error or hint below it. */
export function Field({
  label,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="support" style={styles.label}>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="support" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
  label: { fontWeight: '700' },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorMessage: { flex: 1 },
}));
