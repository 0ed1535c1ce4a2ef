import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/lib/theme';

import { ActionBar } from './ActionBar';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { createStyles } from './theme';
import { ToastOutlet } from './ToastHost';
import { useIsTablet } from './useIsTablet';
import { useConfirmDiscard } from './useUnsavedChangesGuard';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** While true, closing the sheet asks whether to discard the input. */
  hasUnsavedChanges?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet at the bottom of a phone, and a card in the centre of a tablet. */
export function ModalSheet({
  isVisible,
  title,
  onClose,
  hasUnsavedChanges,
  footer,
  children,
}: ModalSheetProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const confirmDiscard = useConfirmDiscard();
  if (!isVisible) return null;

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <ModalLayer label={title} placement="bottom" onClose={requestClose}>
      <View style={[styles.sheet, isTablet ? styles.card : { marginTop: insets.top + spacing.xl }]}>
        <View style={styles.header}>
          <Text variant="sheet" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" variant="filled" label={t('close')} onPress={requestClose} />
        </View>
        <ScrollView
          style={styles.scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.sheetGutter + (footer || isTablet ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
        {footer ? <ActionBar hasBottomInset={!isTablet}>{footer}</ActionBar> : null}
      </View>
      <DialogHost />
      <ToastOutlet />
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  card: {
    maxWidth: 520,
    maxHeight: '85%',
    marginVertical: 'auto',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingLeft: spacing.sheetGutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  // On a phone, a scroll view's default flexGrow would stretch its parent to the maximum height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.sheetGutter, paddingTop: spacing.xs },
}));
