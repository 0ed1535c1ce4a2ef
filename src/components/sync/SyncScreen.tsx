import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { Button, Screen, ScreenList, StatusView } from '@/components/ui';

import { QueuedWriteCard } from './QueuedWriteCard';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const { queue } = useApp();
  const writes = useQueuedWrites();
  const flush = useMutation({ mutationFn: queue.flush });

  if (writes.length === 0) {
    return (
      <Screen title={t('title')}>
        <StatusView
          icon="cloud-done-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </Screen>
    );
  }
  const hasPendingWrites = writes.some(({ failure }) => failure === null);
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle', { count: writes.length })}
      footer={
        hasPendingWrites && (
          <Button label={t('sendNow')} onPress={() => flush.mutate()} isLoading={flush.isPending} />
        )
      }
      list={
        <ScreenList
          data={writes}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <QueuedWriteCard write={item} />}
        />
      }
    />
  );
}
