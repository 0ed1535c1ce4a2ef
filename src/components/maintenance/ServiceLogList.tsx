import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import {
  Card,
  IconButton,
  IconTile,
  ScreenList,
  Text,
  useConfirmedDeletion,
  useIsTextCrowded,
  useUnitSystem,
} from '@/components/ui';
import { formatCost } from '@/lib/maintenance/describeTask';
import { sortLogsNewestFirst } from '@/lib/maintenance/dueStatus';
import { deleteLog } from '@/lib/maintenance/maintenanceRepository';
import type { ServiceLog } from '@/lib/maintenance/types';
import { spacing } from '@/lib/theme';
import { formatDate, formatOdometer } from '@/lib/units';

import { getTaskIcon } from './taskIcons';

function ServiceLogCard({ log, showsTaskName }: { log: ServiceLog; showsTaskName: boolean }) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'log' });
  const app = useApp();
  const unitSystem = useUnitSystem();
  const confirmDeletion = useConfirmedDeletion();
  const isTextCrowded = useIsTextCrowded();
  const names = { name: log.taskName, date: formatDate(log.doneAt) };
  const details = [
    showsTaskName && names.date,
    log.odometerKm !== null && formatOdometer(log.odometerKm, unitSystem),
  ]
    .filter(Boolean)
    .join(' · ');
  const prompt = {
    title: t('deleteTitle'),
    message: t('deleteMessage', names),
    confirmLabel: t('deleteConfirm'),
  };

  return (
    <Card testID="service-log" style={styles.card}>
      {!isTextCrowded && (
        <IconTile
          icon={showsTaskName ? getTaskIcon(log.taskName) : 'checkmark-done'}
          tone="accent"
          size={36}
        />
      )}
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="card" style={styles.title}>
            {showsTaskName ? names.name : names.date}
          </Text>
          {log.costCents !== null && <Text variant="card">{formatCost(log.costCents)}</Text>}
        </View>
        {details !== '' && (
          <Text variant="support" color="textMuted">
            {details}
          </Text>
        )}
        {log.notes !== '' && (
          <Text variant="support" color="textSecondary">
            {log.notes}
          </Text>
        )}
      </View>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('delete', names)}
        onPress={() => confirmDeletion(prompt, () => deleteLog(app, log))}
        style={styles.deleteButton}
      />
    </Card>
  );
}

interface ServiceLogListProps {
  logs: readonly ServiceLog[];
  showsTaskName: boolean;
  header: ReactElement;
}

export function ServiceLogList({ logs, showsTaskName, header }: ServiceLogListProps) {
  const sortedLogs = useMemo(() => sortLogsNewestFirst(logs), [logs]);
  return (
    <ScreenList
      data={sortedLogs}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ServiceLogCard log={item} showsTaskName={showsTaskName} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  deleteButton: { margin: -spacing.md, marginLeft: -spacing.sm },
});
