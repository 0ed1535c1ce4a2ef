import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Card } from '@/components/ui';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import type { Campground } from '@/lib/campgrounds/types';
import { formatDate } from '@/lib/units';

import { LocationButton } from './CardLinks';
import { CardActions, CardButton, CardHeader } from './CardParts';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

function ClosedParkCard({ park }: { park: Campground }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'closures' });
  const { api } = useApp();
  const { id, name, locality, dataChangedAt } = park;
  const reopening = useModerationAction({
    send: () => api.post('/moderation/closed-parks/{id}/reopen', { path: { id } }),
    describeSuccess: () => t('reopened', { name }),
  });
  return (
    <Card accessibilityLabel={name}>
      <CardHeader
        icon="lock-closed-outline"
        tone="neutral"
        title={name}
        subtitle={joinDetails([locality, t('closedOn', { date: formatDate(dataChangedAt) })])}
        trailing={<LocationButton label={name} position={park} />}
      />
      <CardActions>
        <CardButton
          label={t('reopen')}
          icon="arrow-undo-outline"
          isLoading={reopening.isPending}
          onPress={() => reopening.mutate()}
        />
      </CardActions>
    </Card>
  );
}

export function ClosedParkListScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'closures' });
  const { api } = useApp();
  const queue = useModerationQueue(['closures'], (cursor) =>
    api.get('/moderation/closed-parks', { query: { cursor } }),
  );
  return (
    <QueueScreen
      title={t('title')}
      queue={queue}
      renderItem={(park) => <ClosedParkCard park={park} />}
      emptyTitle={t('empty')}
      emptyMessage={t('emptyMessage')}
    />
  );
}
