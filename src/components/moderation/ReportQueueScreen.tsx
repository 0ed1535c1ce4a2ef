import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import type { RestrictionReport } from '@/lib/moderation/types';
import { formatDate } from '@/lib/units';

import { CardActions, CardButton } from './CardParts';
import { LimitHeader } from './LimitHeader';
import { QueueScreen } from './QueueScreen';
import { useReportQueue } from './useReportQueue';

function ReportCard({ report }: { report: RestrictionReport }) {
  const { t } = useTranslation('moderation');
  return (
    <Card accessibilityLabel={report.roadName || t('unnamedRoad')}>
      <LimitHeader limit={report} detail={formatDate(report.createdAt)} />
      {report.note !== '' && <Text>{report.note}</Text>}
      <CardActions>
        <CardButton
          label={t('reports.reviewTitle')}
          icon="map-outline"
          onPress={() => router.push(`/moderation/reports/${report.id}`)}
        />
      </CardActions>
    </Card>
  );
}

export function ReportQueueScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'reports' });
  return (
    <QueueScreen
      title={t('title')}
      queue={useReportQueue()}
      renderItem={(report) => <ReportCard report={report} />}
      emptyTitle={t('empty')}
      emptyMessage={t('emptyMessage')}
    />
  );
}
