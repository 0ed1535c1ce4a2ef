import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/components/app/runtimeContext';
import { Card, Screen, StatRow, StatusView, SubmitButton, useUnitSystem } from '@/components/ui';
import { createHistoryCsv } from '@/lib/maintenance/csvExport';
import { formatCost } from '@/lib/maintenance/describeTask';
import { sortLogsNewestFirst } from '@/lib/maintenance/dueStatus';
import type { ServiceLog } from '@/lib/maintenance/types';
import { formatNumber } from '@/lib/units';

import { RvLoader } from './MaintenanceLoader';
import { ServiceLogList } from './ServiceLogList';
import type { RvMaintenance } from './useGarage';
import { useToday } from './useToday';

function formatTotalCost(logs: ServiceLog[]): string {
  return formatCost(logs.reduce((total, { costCents }) => total + (costCents ?? 0), 0));
}

function History({ rv, logs }: RvMaintenance) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'history' });
  const { share } = useServices();
  const unitSystem = useUnitSystem();
  const currentYear = useToday().slice(0, 4);
  const csvExport = useMutation({
    mutationFn: () => share.shareTextFile(createHistoryCsv(sortLogsNewestFirst(logs), unitSystem)),
  });

  if (logs.length === 0) {
    return (
      <Screen title={t('title')} subtitle={rv.name}>
        <StatusView icon="receipt-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }
  const totals = [
    { label: t('serviceCount', { count: logs.length }), value: formatNumber(logs.length) },
    {
      label: t('thisYear'),
      value: formatTotalCost(logs.filter(({ doneAt }) => doneAt.startsWith(currentYear))),
    },
    { label: t('total'), value: formatTotalCost(logs) },
  ];
  return (
    <Screen
      title={t('title')}
      subtitle={rv.name}
      footer={
        <SubmitButton
          label={t('export')}
          icon="share-outline"
          variant="secondary"
          size="regular"
          mutation={csvExport}
          onPress={csvExport.mutate}
        />
      }
      list={
        <ServiceLogList
          logs={logs}
          showsTaskName
          header={
            <Card tone="accent">
              <StatRow items={totals} />
            </Card>
          }
        />
      }
    />
  );
}

export function HistoryScreen({ rvId }: { rvId: string }) {
  const { t } = useTranslation('maintenance');
  return (
    <RvLoader rvId={rvId} title={t('history.title')}>
      {(maintenance) => <History {...maintenance} />}
    </RvLoader>
  );
}
