import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Card, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import type { PendingVerification } from '@/lib/moderation/types';
import { formatDate } from '@/lib/units';

import { CardHeader } from './CardParts';
import { DecisionButtons } from './DecisionButtons';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

function VerificationCard({ id, sender, message }: PendingVerification) {
  const { t } = useTranslation('moderation');
  const { api } = useApp();
  const mutation = useModerationAction({
    send: (decision: Schemas['SubmissionDecision']) =>
      api.post('/moderation/verifications/{id}/decision', { path: { id }, body: { decision } }),
    describeSuccess: (decision) =>
      t(`verifications.done.${decision}`, { name: sender.displayName }),
  });
  return (
    <Card accessibilityLabel={sender.displayName}>
      <CardHeader icon="person-outline" title={sender.displayName} subtitle={sender.email} />
      <Text>{message}</Text>
      <Text variant="meta" color="textMuted">
        {t('memberSince', { date: formatDate(sender.createdAt) })}
      </Text>
      <DecisionButtons mutation={mutation} />
    </Card>
  );
}

export function VerificationQueueScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'verifications' });
  const { api } = useApp();
  const queue = useModerationQueue(['verifications'], (cursor) =>
    api.get('/moderation/verifications', { query: { cursor } }),
  );
  return (
    <QueueScreen
      title={t('title')}
      queue={queue}
      renderItem={(verification) => <VerificationCard {...verification} />}
      emptyTitle={t('empty')}
      emptyMessage={t('emptyMessage')}
    />
  );
}
