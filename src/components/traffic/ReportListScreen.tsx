import { format } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  ListRow,
  QueryStatus,
  Screen,
  Section,
  StatusView,
  Text,
  useUnitSystem,
} from '@/components/ui';
import { formatLimit } from '@/lib/routes/describeRoute';
import type { Tone } from '@/lib/theme';
import type { RestrictionReport } from '@/lib/traffic/restrictionReports';

import { TRAFFIC_ICONS } from './trafficIcons';
import { useRestrictionReports } from './useRestrictionReports';

const STATE_TONES: Record<RestrictionReport['state'], Tone> = {
  pending: 'warning',
  failed: 'error',
  needsDetails: 'accent',
  open: 'neutral',
  accepted: 'success',
  dismissed: 'neutral',
};

function ReportRow({ report }: { report: RestrictionReport }) {
  const { t } = useTranslation('traffic');
  const limit = formatLimit(report, useUnitSystem());
  const road = report.roadName || t('reports.unnamedRoad');
  return (
    <ListRow
      icon={TRAFFIC_ICONS[report.kind]}
      tone="warning"
      title={[t(`report.kinds.${report.kind}`), limit].filter(Boolean).join(' · ')}
      subtitle={`${road} · ${format(report.createdAt, 'MMM d')}`}
      badge={<Badge label={t(`reports.states.${report.state}`)} tone={STATE_TONES[report.state]} />}
      onPress={() => router.push(`/reports/${report.id}`)}
    />
  );
}

export function ReportListScreen() {
  const { t } = useTranslation('traffic', { keyPrefix: 'reports' });
  const { query, reports } = useRestrictionReports();

  function renderContent() {
    if (reports.length > 0) {
      return (
        <>
          <Text color="textSecondary">{t('intro')}</Text>
          <Section>
            {reports.map((report) => (
              <ReportRow key={report.id} report={report} />
            ))}
          </Section>
        </>
      );
    }
    if (query.data === undefined) return <QueryStatus query={query} />;
    return (
      <StatusView icon={TRAFFIC_ICONS.height} title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }

  return <Screen title={t('title')}>{renderContent()}</Screen>;
}
