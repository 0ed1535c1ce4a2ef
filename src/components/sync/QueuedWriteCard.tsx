import { format } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { Badge, Button, Card, createStyles, Text, useConfirmedDeletion } from '@/components/ui';
import type { QueuedWrite, WriteFailure } from '@/lib/queue/types';
import { spacing } from '@/lib/theme';

function getFailureKey({ status, code }: WriteFailure) {
  if (code === 'review_too_soon') return 'reviewTooSoon';
  if (code === 'verification_required') return 'notVerified';
  if (code === 'unsendable') return 'missingFile';
  if (status === 404) return 'gone';
  return status === 413 ? 'tooLarge' : 'refused';
}

export function QueuedWriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const confirmDeletion = useConfirmedDeletion();
  const { queue } = useApp();
  const { failure, editHref } = write;

  const discardPrompt = {
    title: t('discardDialog.title'),
    message: t('discardDialog.message', { title: write.title }),
    confirmLabel: t('discard'),
  };

  return (
    <Card accessibilityLabel={write.title}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="card">{write.title}</Text>
          <Text variant="meta" color="textMuted">
            {format(write.createdAt, 'MMM d, p')}
          </Text>
        </View>
        {failure ? (
          <Badge label={t('failed')} tone="error" icon="alert-circle-outline" />
        ) : (
          <Badge label={t('pending')} tone="warning" icon="time-outline" />
        )}
      </View>
      {failure && (
        <Text variant="support" color="textSecondary">
          {t(`failures.${getFailureKey(failure)}`)}
        </Text>
      )}
      <View style={styles.actions}>
        {failure && editHref && (
          <Button
            label={t('edit')}
            variant="secondary"
            size="small"
            onPress={() => router.push(editHref)}
          />
        )}
        {failure && (
          <Button
            label={t('retry')}
            variant="secondary"
            size="small"
            onPress={() => queue.retry(write.id)}
          />
        )}
        <Button
          label={t('discard')}
          variant="secondary"
          size="small"
          onPress={() => confirmDeletion(discardPrompt, () => queue.discard(write.id))}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
