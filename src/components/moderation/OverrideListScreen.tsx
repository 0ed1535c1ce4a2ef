import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Badge, Card, Text, useDialog, useUnitSystem } from '@/components/ui';
import type { RestrictionOverride } from '@/lib/moderation/types';
import { formatDistance } from '@/lib/units';

import { openLocation } from './CardLinks';
import { CardActions, CardButton } from './CardParts';
import { LimitHeader } from './LimitHeader';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

function OverrideCard({ override }: { override: RestrictionOverride }) {
  const { t } = useTranslation('moderation');
  const { api } = useApp();
  const dialog = useDialog();
  const { id, radiusM, note, isMatched } = override;
  const road = override.roadName || t('unnamedRoad');
  const distance = formatDistance(radiusM, useUnitSystem());
  const removal = useModerationAction({
    send: () => api.delete('/moderation/restriction-overrides/{id}', { path: { id } }),
    describeSuccess: () => t('overrides.removed'),
  });

  async function removeOverride() {
    const isConfirmed = await dialog.confirm({
      title: t('overrides.confirmRemove.title'),
      message: t('overrides.confirmRemove.message', { road }),
      confirmLabel: t('overrides.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Card accessibilityLabel={road}>
      <LimitHeader limit={override} detail={radiusM > 0 && t('overrides.radius', { distance })} />
      {note !== '' && <Text variant="support">{note}</Text>}
      {!isMatched && <Badge label={t('overrides.unmatched')} icon="help-circle-outline" />}
      <CardActions>
        <CardButton
          label={t('overrides.remove')}
          variant="destructive"
          isLoading={removal.isPending}
          onPress={removeOverride}
        />
        <CardButton label={t('showOnMap')} onPress={() => openLocation(road, override)} />
      </CardActions>
    </Card>
  );
}

export function OverrideListScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'overrides' });
  const { api } = useApp();
  const queue = useModerationQueue(['overrides'], (cursor) =>
    api.get('/moderation/restriction-overrides', { query: { cursor } }),
  );
  return (
    <QueueScreen
      title={t('title')}
      queue={queue}
      renderItem={(override) => <OverrideCard override={override} />}
      emptyTitle={t('empty')}
      emptyMessage={t('emptyMessage')}
      addAction={{ label: t('add'), onPress: () => router.push('/moderation/overrides/new') }}
    />
  );
}
