import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { MaxFontScaleContext } from './textScale';
import { createStyles } from './theme';

interface ActionBarProps {
  children: ReactNode;
  /** Pass false above the tab bar, which already clears the home indicator. */
  hasBottomInset?: boolean;
}

/** The bar that pins a screen's main action to its bottom edge. */
export function ActionBar({ children, hasBottomInset = true }: ActionBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(hasBottomInset ? insets.bottom : 0, spacing.md) },
      ]}
    >
      <View style={styles.content}>
        <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
}));
