import { differenceInSeconds } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { TRAFFIC_ICONS } from '@/components/traffic/trafficIcons';
import { Badge, Card, Text } from '@/components/ui';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';
import { formatDuration } from '@/lib/units';

import { LocationButton } from './CardLinks';
import { CardActions, CardButton, CardHeader, CardStatusRow } from './CardParts';
import { bindDecision } from './DecisionButtons';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

function AlertCard({ alert, loadedAt }: { alert: TrafficAlert; loadedAt: number }) {
  const { t } = useTranslation(['moderation', 'traffic']);
  const { api } = useApp();
  const { id, kind, isConfirmed } = alert;
  const road = alert.roadName || t('unnamedRoad');
  const duration = formatDuration(Math.max(differenceInSeconds(alert.expiresAt, loadedAt), 0));
  const vote = useModerationAction({
    send: (isPresent: boolean) =>
      api.put('/traffic/{id}/vote', { path: { id }, body: { isPresent } }),
    describeSuccess: (isPresent) => t(isPresent ? 'alerts.confirmed' : 'alerts.cleared'),
  });

  return (
    <Card accessibilityLabel={road}>
      <CardHeader
        icon={TRAFFIC_ICONS[kind]}
        tone={kind === 'closure' ? 'error' : 'warning'}
        title={road}
        subtitle={joinDetails([
          t(`traffic:alerts.${kind}`),
          t(alert.source === 'moderator' ? 'alerts.byModerator' : 'alerts.byDriver'),
        ])}
        trailing={<LocationButton label={road} position={alert} />}
      />
      <CardStatusRow>
        {isConfirmed ? (
          <Badge label={t('alerts.confirmedBadge')} tone="success" icon="checkmark" />
        ) : (
          <Badge label={t('alerts.unconfirmedBadge')} tone="warning" icon="help" />
        )}
        <Text variant="support" color="textSecondary">
          {t('alerts.endsIn', { duration })}
        </Text>
      </CardStatusRow>
      <CardActions>
        <CardButton
          label={t('alerts.clear')}
          variant="destructive"
          {...bindDecision(vote, false)}
        />
        <CardButton
          label={t(isConfirmed ? 'alerts.extend' : 'alerts.confirm')}
          icon={isConfirmed ? 'time-outline' : 'checkmark'}
          {...bindDecision(vote, true)}
        />
      </CardActions>
    </Card>
  );
}

export function AlertListScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'alerts' });
  const { api } = useApp();
  const queue = useModerationQueue(['alerts'], (cursor) =>
    api.get('/moderation/traffic-alerts', { query: { cursor } }),
  );
  return (
    <QueueScreen
      title={t('title')}
      queue={queue}
      renderItem={(alert) => <AlertCard alert={alert} loadedAt={queue.dataUpdatedAt} />}
      emptyTitle={t('empty')}
      emptyMessage={t('emptyMessage')}
      addAction={{ label: t('add'), onPress: () => router.push('/moderation/alerts/new') }}
    />
  );
}
