import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import {
  Card,
  CountBadge,
  createStyles,
  Icon,
  ListRow,
  Screen,
  Section,
  type IconName,
} from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { MODERATION_QUERY_KEY } from '@/lib/moderation/types';
import { spacing } from '@/lib/theme';

import { CardHeader } from './CardParts';
import { QueueStatus } from './QueueStatus';

const COUNT_REFRESH_INTERVAL_MS = 30_000;

type Counts = Schemas['ModerationCounts'];

const QUEUE_ICONS: Record<keyof Counts | 'overrides' | 'alerts' | 'closures', IconName> = {
  cases: 'flag-outline',
  verifications: 'shield-checkmark-outline',
  suggestions: 'location-outline',
  tickets: 'help-buoy-outline',
  reports: 'warning-outline',
  overrides: 'mci:sign-caution',
  alerts: 'mci:car-multiple',
  closures: 'lock-closed-outline',
};

function QueueRow({ name, count }: { name: keyof typeof QUEUE_ICONS; count?: number }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const title = t(`${name}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`${name}.subtitle`)}
      accessibilityLabel={count ? t('summary.queueLabel', { title, count }) : title}
      icon={QUEUE_ICONS[name]}
      tone={count ? 'accent' : 'neutral'}
      onPress={() => router.push(`/moderation/${name}`)}
      trailing={
        <View style={styles.trailing}>
          <CountBadge count={count ?? 0} />
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      }
    />
  );
}

function QueueSummary({ counts }: { counts: Counts }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'summary' });
  const count = Object.values(counts).reduce((sum, value) => sum + value, 0);
  return (
    <>
      <Card>
        <CardHeader
          icon={count > 0 ? 'file-tray-full-outline' : 'checkmark-done-outline'}
          tone={count > 0 ? 'accent' : 'success'}
          title={count > 0 ? t('waiting', { count }) : t('done')}
          subtitle={t(count > 0 ? 'waitingDetail' : 'doneDetail')}
        />
      </Card>
      <Section title={t('roads')}>
        <QueueRow name="reports" count={counts.reports} />
        <QueueRow name="overrides" />
        <QueueRow name="alerts" />
      </Section>
      <Section title={t('community')}>
        <QueueRow name="cases" count={counts.cases} />
        <QueueRow name="verifications" count={counts.verifications} />
        <QueueRow name="tickets" count={counts.tickets} />
      </Section>
      <Section title={t('directory')}>
        <QueueRow name="suggestions" count={counts.suggestions} />
        <QueueRow name="closures" />
      </Section>
    </>
  );
}

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const { api } = useApp();
  const query = useQuery({
    queryKey: [MODERATION_QUERY_KEY, 'counts'],
    queryFn: () => api.get('/moderation/counts'),
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
  });
  return (
    <Screen title={t('title')} showsOfflineBanner={Boolean(query.data)}>
      {query.data ? <QueueSummary counts={query.data} /> : <QueueStatus query={query} />}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
