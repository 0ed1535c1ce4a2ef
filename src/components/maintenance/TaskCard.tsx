import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import {
  Badge,
  Button,
  Card,
  createStyles,
  Divider,
  IconTile,
  ProgressBar,
  Text,
  useIsTextCrowded,
  useUnitSystem,
  type IconName,
} from '@/components/ui';
import { describeInterval, describeRemaining } from '@/lib/maintenance/describeTask';
import type { DueStatus, TaskProgress } from '@/lib/maintenance/dueStatus';
import { MAINTENANCE_WRITE_PREFIX } from '@/lib/maintenance/pendingWrites';
import { spacing } from '@/lib/theme';

import { getTaskIcon } from './taskIcons';

const STATUS_APPEARANCES = {
  due: { tone: 'error', icon: 'alert-circle' },
  soon: { tone: 'warning', icon: 'time' },
  ok: { tone: 'success', icon: 'checkmark-circle' },
} as const satisfies Record<DueStatus, { tone: string; icon: IconName }>;

/** A task's name, status and remaining interval. */
export function TaskSummary({ progress }: { progress: TaskProgress }) {
  const { t } = useTranslation('maintenance');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const isTextCrowded = useIsTextCrowded();
  const { task, status, fraction } = progress;
  const appearance = STATUS_APPEARANCES[status];
  const isPending = useQueuedWrites(MAINTENANCE_WRITE_PREFIX).some(
    ({ resourceKey, failure }) => !failure && resourceKey?.endsWith(task.id),
  );

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        {!isTextCrowded && (
          <IconTile icon={getTaskIcon(task.name)} tone={appearance.tone} size={44} />
        )}
        <View style={styles.titles}>
          <View style={styles.line}>
            <Text variant="card" style={styles.name}>
              {task.name}
            </Text>
            {isPending && <Badge label={t('pending')} icon="cloud-upload-outline" />}
            <Badge label={t(`status.${status}`)} {...appearance} />
          </View>
          <Text variant="support" color="textMuted">
            {describeInterval(task, unitSystem)}
          </Text>
        </View>
      </View>
      <ProgressBar label={t('progress')} value={fraction} tone={appearance.tone} />
      <Text variant="label" color={status === 'ok' ? 'text' : `${appearance.tone}Text`}>
        {describeRemaining(progress, unitSystem)}
      </Text>
    </View>
  );
}

export function TaskCard({ progress }: { progress: TaskProgress }) {
  const { t } = useTranslation('maintenance');
  const styles = useStyles();
  const { id, name } = progress.task;
  return (
    <Card isPadded={false} testID="task-card">
      <Pressable
        role="button"
        onPress={() => router.push(`/maintenance/${id}`)}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <TaskSummary progress={progress} />
      </Pressable>
      {progress.status !== 'ok' && (
        <>
          <Divider />
          <Button
            label={t('logService')}
            accessibilityLabel={t('logServiceFor', { name })}
            icon="checkmark-done"
            variant="plain"
            size="small"
            onPress={() => router.push(`/maintenance/${id}/log`)}
            style={styles.logButton}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { padding: spacing.lg },
  pressed: { backgroundColor: colors.surfacePressed },
  summary: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  logButton: { borderRadius: 0 },
}));
