import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Button, createStyles, Text, ThemeContext, themes } from '@/components/ui';
import { floatingShadow, palettes, radii, spacing } from '@/lib/theme';

interface DriveBannerProps {
  leading?: ReactNode;
  title: string;
  detail: string;
  tone?: 'neutral' | 'warning' | 'danger';
  /** One action sits beside the text; two get a row of their own. */
  actions?: Action[];
}

export function DriveBanner({
  leading,
  title,
  detail,
  tone = 'neutral',
  actions = [],
}: DriveBannerProps) {
  const styles = useStyles();
  const buttons = actions.map((action) => (
    <Button
      key={action.label}
      {...action}
      variant="secondary"
      size="large"
      style={actions.length > 1 && styles.sharedAction}
    />
  ));
  const text = (
    <View style={styles.text}>
      <Text variant="section">{title}</Text>
      <Text color={tone === 'danger' ? 'text' : 'textSecondary'} style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
  return (
    <View testID="drive-banner" role="status" style={[styles.banner, styles[tone]]}>
      <View style={styles.row}>
        {leading}
        {tone === 'danger' ? <ThemeContext value={themes.dark}>{text}</ThemeContext> : text}
        {actions.length === 1 && buttons}
      </View>
      {actions.length > 1 && <View style={styles.row}>{buttons}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    // In a low window, a warning covers the map controls and not the reverse.
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: floatingShadow,
  },
  neutral: { borderColor: colors.borderStrong, backgroundColor: colors.surface },
  warning: { borderColor: palettes.dark.warningText, backgroundColor: colors.warningTint },
  danger: { borderColor: colors.errorFill, backgroundColor: colors.errorFill },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingLeft: spacing.xxs },
  detail: { lineHeight: 21 },
  sharedAction: { flex: 1 },
}));
