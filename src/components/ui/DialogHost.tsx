import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { radii, spacing } from '@/lib/theme';

import { Button } from './Button';
import { registerDialogHost } from './dialogStore';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { createStyles } from './theme';
import { useUiStores } from './UiContext';

/**
 * Displays the open dialog. Every modal sheet mounts a host and the innermost host renders, so that
 * the dialog is above the sheet.
 */
export function DialogHost() {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { dialogs } = useUiStores();
  const hostId = useId();
  const request = useStore(dialogs, ({ requests, hostIds }) =>
    hostIds.at(-1) === hostId ? requests[0] : undefined,
  );

  useEffect(() => registerDialogHost(dialogs, hostId), [dialogs, hostId]);

  if (!request) return null;
  const cancel = () => request.resolve(null);
  return (
    <ModalLayer label={request.title} placement="center" onClose={cancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="sheet" role="heading">
          {request.title}
        </Text>
        {request.message !== undefined && <Text color="textSecondary">{request.message}</Text>}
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
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceRaised,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
