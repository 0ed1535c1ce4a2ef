import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_PINNED_FONT_SCALE, radii, spacing } from '@/lib/theme';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { MaxFontScaleContext } from './textScale';
import { createStyles } from './theme';
import { useUiStores } from './UiContext';
import { useIsInnermostHost } from './useIsInnermostHost';

/**
 * Displays the open dialog. Every modal sheet mounts a host and the innermost host renders, so that
 * the dialog is above the sheet.
 */
export function DialogHost() {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { dialogs } = useUiStores();
  const isInnermost = useIsInnermostHost(dialogs);
  const request = useStore(dialogs, ({ requests }) => requests.at(0));

  if (!request || !isInnermost) return null;
  const cancel = () => request.resolve(null);
  return (
    <ModalLayer label={request.title} placement="center" onClose={cancel}>
      <View style={styles.dialog}>
        <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
          <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
            <Text variant="sheet" role="heading">
              {request.title}
            </Text>
            {request.message !== undefined && <Text color="textSecondary">{request.message}</Text>}
          </ScrollView>
          <View style={styles.actions}>
            {request.actions.map((action, index) => (
              <Button
                key={action.value}
                label={action.label}
                variant={action.variant ?? 'secondary'}
                onPress={() => request.resolve(index)}
              />
            ))}
            <Button label={request.cancelLabel ?? t('cancel')} variant="plain" onPress={cancel} />
          </View>
        </MaxFontScaleContext>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceRaised,
  },
  // On a phone, a scroll view's default flexGrow would stretch its parent to the maximum height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));
