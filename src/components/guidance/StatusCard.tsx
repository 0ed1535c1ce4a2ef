import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, Text, ThemeContext, themes } from '@/components/ui';
import { floatingShadow, palettes, radii, spacing } from '@/lib/theme';

const { dark } = palettes;

/** The frame of the card at the top of the driving screen. It is dark by day too, against glare. */
export function DarkPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ThemeContext value={themes.dark}>
      <View style={styles.panel}>{children}</View>
    </ThemeContext>
  );
}

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  detail?: string;
  isDanger?: boolean;
}

export function StatusCard({ icon, title, detail, isDanger = false }: StatusCardProps) {
  const styles = useStyles();
  return (
    <View role={isDanger ? 'alert' : 'status'} style={[styles.status, isDanger && styles.danger]}>
      <View style={styles.statusIcon}>{icon}</View>
      <View style={styles.statusText}>
        <Text variant="hero" role="heading" style={styles.statusTitle}>
          {title}
        </Text>
        {detail && <Text color={isDanger ? 'text' : 'textSecondary'}>{detail}</Text>}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: dark.borderStrong,
    backgroundColor: dark.background,
    boxShadow: floatingShadow,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 104,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  danger: { backgroundColor: dark.errorFill },
  statusIcon: { width: 68, alignItems: 'center' },
  statusText: { flex: 1 },
  statusTitle: { fontSize: 32, lineHeight: 37 },
}));
