import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/lib/theme';

import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { useGoBack } from './useGoBack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** `stack` has a back button; `tab` sits above the tab bar; `root` has neither. */
  variant?: 'stack' | 'tab' | 'root';
  onBack?: () => void;
}

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Content that scrolls itself and spans the window, such as a `ScreenList`. `children` stay above it. */
  list?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` fill the screen, as a map does. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  showsOfflineBanner?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

function ScreenHeader({ title, subtitle, headerRight, variant, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const goBack = useGoBack();
  const hasBackButton = variant === 'stack';
  return (
    <View
      style={[
        styles.column,
        styles.header,
        hasBackButton ? styles.stackHeader : styles.wrappingHeader,
      ]}
    >
      {hasBackButton && (
        <IconButton icon="arrow-back" label={t('back')} onPress={onBack ?? goBack} />
      )}
      <View style={hasBackButton ? styles.fill : styles.wrappingTitle}>
        <Text variant={hasBackButton ? 'sheet' : 'page'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="support"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {headerRight}
    </View>
  );
}

export function Screen({
  children,
  list,
  footer,
  variant = 'stack',
  isScrollable = true,
  scrollRef,
  showsOfflineBanner = true,
  onRefresh,
  isRefreshing = false,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasBottomInset = variant !== 'tab';
  const paddingBottom = spacing.xl + (hasBottomInset && !footer ? insets.bottom : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={variant !== 'tab' && styles.headerBorder}>
          <ScreenHeader variant={variant} {...headerProps} />
        </View>
        {showsOfflineBanner && <OfflineBanner />}
        {isScrollable && !list ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.textMuted}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, !list && styles.fill]}>{children}</View>
        )}
        {list}
      </View>
      {footer ? <ActionBar hasBottomInset={hasBottomInset}>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border },
  wrappingHeader: { flexWrap: 'wrap', alignContent: 'center' },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  stackHeader: { minHeight: 60, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
}));
