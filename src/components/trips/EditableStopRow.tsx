import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { createStyles, IconButton, Text } from '@/components/ui';
import { durations, radii, spacing } from '@/lib/theme';
import { moveStop, removeStop } from '@/lib/trips/tripContent';
import type { TripEditor } from '@/lib/trips/tripEditor';
import type { TripStop } from '@/lib/trips/types';

import { StopNumber } from './StopNumber';

interface EditableStopRowProps {
  editor: TripEditor;
  stop: TripStop;
  index: number;
  isLast: boolean;
}

export function EditableStopRow({ editor, stop, index, isLast }: EditableStopRowProps) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { id, label, nights } = stop;
  const moveToIndex = (toIndex: number) => editor.edit((draft) => moveStop(draft, id, toIndex));
  return (
    <Animated.View
      testID="editable-stop"
      layout={LinearTransition.duration(durations.normal)}
      style={styles.row}
    >
      <StopNumber index={index} />
      <View style={styles.body}>
        <Text variant="card">{label}</Text>
        {nights > 0 && index > 0 && !isLast && (
          <Text variant="meta" color="textSecondary">
            {t('nightCount', { count: nights })}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={t('editor.moveUp', { label })}
          disabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('editor.moveDown', { label })}
          disabled={isLast}
          onPress={() => moveToIndex(index + 1)}
        />
        <IconButton
          icon="close"
          color="textMuted"
          label={t('editor.remove', { label })}
          onPress={() => editor.edit((draft) => removeStop(draft, id))}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
}));
