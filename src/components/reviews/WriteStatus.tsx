import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { Badge, Banner, Button, createStyles, useDialog } from '@/components/ui';
import type { QueuedWrite } from '@/lib/queue/types';
import { describeWriteFailure } from '@/lib/reviews/overlays';
import { spacing } from '@/lib/theme';

import { openQueuedWrite } from './openQueuedWrite';

export function WriteStatusBadge({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('reviews');
  return write.failure ? (
    <Badge tone="error" icon="alert-circle" label={t('status.failed')} />
  ) : (
    <Badge tone="warning" icon="time-outline" label={t('status.pending')} />
  );
}

/** Why the server refused `write`, and what to do about it. Renders nothing while it is pending. */
export function WriteFailureActions({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'status' });
  const styles = useStyles();
  const { queue } = useApp();
  const dialog = useDialog();
  if (write.failure === null) return null;

  async function confirmDiscard() {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    };
    if (await dialog.confirm(question)) await queue.discard(write.id);
  }

  return (
    <>
      <Banner tone="error" message={describeWriteFailure(write.failure)} />
      <View style={styles.actions}>
        <Button
          label={t('edit')}
          variant="secondary"
          size="small"
          onPress={() => openQueuedWrite(write)}
          style={styles.action}
        />
        <Button
          label={t('discard')}
          variant="destructive"
          size="small"
          onPress={() => void confirmDiscard()}
          style={styles.action}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
