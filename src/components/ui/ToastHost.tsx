import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  floatingShadow,
  getToneColors,
  MAX_PINNED_FONT_SCALE,
  palettes,
  radii,
  sizes,
  spacing,
} from '@/lib/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { MaxFontScaleContext } from './textScale';
import { createStyles, ThemeContext, themes } from './theme';
import type { Toast } from './toastStore';
import { TONE_ICONS } from './toneIcons';
import { useUiStores } from './UiContext';
import { useIsInnermostHost } from './useIsInnermostHost';

const TOAST_DURATION_MS = 4000;
const TOAST_WITH_ACTION_DURATION_MS = 8000;
/** Clears the tab bar and a pinned action bar. */
const BOTTOM_OFFSET = 92;

export function useToast() {
  const { toasts } = useUiStores();
  return useMemo(() => ({ show: (toast: Toast) => toasts.setState({ toast }) }), [toasts]);
}

export function ToastHost() {
  const { toasts } = useUiStores();
  const toast = useStore(toasts, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => toasts.setState({ toast: null }),
      toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, toasts]);

  return <ToastOutlet />;
}

/** Displays the toast. A modal sheet mounts its own outlet, because it covers the app's. */
export function ToastOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toasts } = useUiStores();
  const toast = useStore(toasts, (state) => state.toast);
  const isInnermost = useIsInnermostHost(toasts);

  if (!toast || !isInnermost) return null;
  const { message, tone = 'neutral', action } = toast;
  const runAction = () => {
    toasts.setState({ toast: null });
    action?.onPress();
  };
  return (
    <View
      style={[
        styles.container,
        !action && styles.passive,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <View role="status" style={[styles.toast, !action && styles.passive]}>
        <ThemeContext value={themes.dark}>
          <Icon name={TONE_ICONS[tone]} tint={getToneColors(palettes.dark, tone).foreground} />
          <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
            <Text variant="support" color="onInverse" style={styles.message}>
              {message}
            </Text>
            {action && (
              <Button label={action.label} variant="plain" size="small" onPress={runAction} />
            )}
          </MaxFontScaleContext>
        </ThemeContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    flexShrink: 1,
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, fontWeight: '600', paddingVertical: spacing.md },
}));
