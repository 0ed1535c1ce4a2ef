import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  ListRow,
  QueryStatus,
  Screen,
  ScreenList,
  Section,
  SectionHeader,
  StatusView,
} from '@/components/ui';
import { RvCard } from '@/components/vehicles/RvCard';
import { useActiveRvId } from '@/components/vehicles/useActiveRv';
import { MAINTENANCE_WRITE_PREFIX } from '@/lib/maintenance/pendingWrites';
import { spacing } from '@/lib/theme';
import { formatNumber } from '@/lib/units';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { RV_WRITE_PREFIX } from '@/lib/vehicles/rvRepository';

import { OdometerRow } from './OdometerRow';
import { TaskCard } from './TaskCard';
import { countDueTasks, useGarage, type RvMaintenance } from './useGarage';

function openRvScreen(screen: 'new' | 'starter' | 'history', rvId: string) {
  router.push({ pathname: `/maintenance/${screen}`, params: { rvId } });
}

function FailedWritesBanner() {
  const { t } = useTranslation('maintenance', { keyPrefix: 'failedWrites' });
  const writes = [
    ...useQueuedWrites(MAINTENANCE_WRITE_PREFIX),
    ...useQueuedWrites(RV_WRITE_PREFIX),
  ];
  const count = writes.filter(({ failure }) => failure).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="error"
      title={t('title', { count })}
      action={{ label: t('action'), onPress: () => router.push('/sync') }}
    />
  );
}

interface RvChipsProps {
  rvs: RvProfile[];
  selectedRvId: string;
  maintenance: RvMaintenance[];
}

function RvChips({ rvs, selectedRvId, maintenance }: RvChipsProps) {
  const { t } = useTranslation(['maintenance', 'vehicles']);
  return (
    <ChipGroup role="radiogroup" label={t('vehicles:yourRvs')}>
      {rvs.map(({ id, name }) => {
        const count = countDueTasks(maintenance.filter(({ rv }) => rv.id === id));
        return (
          <Chip
            key={id}
            role="radio"
            label={count > 0 ? t('rvWithDueCount', { name, count }) : name}
            isSelected={id === selectedRvId}
            onPress={() => router.setParams({ rvId: id })}
          />
        );
      })}
    </ChipGroup>
  );
}

function TaskListFooter({ rv, tasks, logs }: RvMaintenance) {
  const { t } = useTranslation(['maintenance', 'vehicles']);
  const hasTasks = tasks.length > 0;
  return (
    <View style={[styles.footer, hasTasks && styles.footerAfterTasks]}>
      {!hasTasks && (
        <Card isPadded={false}>
          <StatusView
            icon="construct-outline"
            title={t('empty.title')}
            message={t('empty.message', { name: rv.name })}
            action={{ label: t('empty.action'), onPress: () => openRvScreen('starter', rv.id) }}
          />
        </Card>
      )}
      <Section>
        <ListRow
          icon="receipt-outline"
          title={t('history.title')}
          value={formatNumber(logs.length)}
          onPress={() => openRvScreen('history', rv.id)}
        />
        {hasTasks && (
          <ListRow
            icon="list-outline"
            title={t('starter.title')}
            onPress={() => openRvScreen('starter', rv.id)}
          />
        )}
      </Section>
    </View>
  );
}

/** Shows the RV `selectedRvId`, or else the active one, with its maintenance. */
export function GarageScreen({ selectedRvId }: { selectedRvId?: string }) {
  const { t } = useTranslation(['vehicles', 'maintenance']);
  const garage = useGarage();
  const activeRvId = useActiveRvId();
  const refresh = useMutation({ mutationFn: garage.refetch });
  const rvs = garage.rvs ?? [];
  const rv =
    rvs.find(({ id }) => id === selectedRvId) ??
    rvs.find(({ id }) => id === activeRvId) ??
    rvs.at(0);
  const maintenance = garage.maintenance?.find((candidate) => candidate.rv === rv);

  const header = rv && (
    <View style={styles.header}>
      <FailedWritesBanner />
      {rvs.length > 1 && (
        <RvChips rvs={rvs} selectedRvId={rv.id} maintenance={garage.maintenance ?? []} />
      )}
      <RvCard rv={rv}>
        <OdometerRow rv={rv} />
      </RvCard>
      <SectionHeader
        title={t('maintenance:title')}
        action={
          maintenance && {
            label: t('maintenance:addTask'),
            onPress: () => openRvScreen('new', rv.id),
          }
        }
      />
    </View>
  );

  return (
    <Screen
      variant="tab"
      title={t('garage')}
      headerRight={
        <Button
          label={t('addRv')}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => router.push('/rv/setup')}
        />
      }
      list={
        <ScreenList
          data={maintenance?.tasks}
          keyExtractor={({ task }) => task.id}
          renderItem={({ item }) => <TaskCard progress={item} />}
          ListHeaderComponent={header}
          ListFooterComponent={
            maintenance ? (
              <TaskListFooter {...maintenance} />
            ) : (
              <QueryStatus query={garage} skeletonRowCount={3} />
            )
          }
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
  footerAfterTasks: { paddingTop: spacing.xl },
});
