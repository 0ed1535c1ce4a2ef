import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui';
import { sizes, spacing } from '@/lib/theme';

/** Insets one block of the detail screen, whose list spans the window for the sake of the hero. */
export function DetailColumn({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.column}>{children}</View>;
}

const useStyles = createStyles(() => ({
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
}));
