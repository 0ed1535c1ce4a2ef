import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsOnline } from '@/components/app/runtimeContext';
import { TRAFFIC_ICONS } from '@/components/traffic/trafficIcons';
import { createStyles, IconTile, ModalSheet, Text } from '@/components/ui';
import { radii, spacing, type Tone } from '@/lib/theme';

import type { ReportKind } from './useReporting';

interface ReportSheetProps {
  onSelect: (kind: ReportKind) => void;
  onClose: () => void;
}

export function ReportSheet({ onSelect, onClose }: ReportSheetProps) {
  const { t } = useTranslation('traffic', { keyPrefix: 'report' });
  const styles = useStyles();
  const isOnline = useIsOnline();

  const renderTile = (kind: ReportKind, tone: Tone) => (
    <Pressable
      key={kind}
      role="button"
      onPress={() => onSelect(kind)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <IconTile icon={TRAFFIC_ICONS[kind]} tone={tone} size={56} shape="circle" />
      <Text variant="card" align="center">
        {t(`kinds.${kind}`)}
      </Text>
    </Pressable>
  );

  return (
    <ModalSheet isVisible title={t('title')} onClose={onClose}>
      <View style={styles.grid}>
        {isOnline && (
          <View style={styles.row}>
            {(['jam', 'incident', 'closure'] as const).map((kind) => renderTile(kind, 'error'))}
          </View>
        )}
        <View style={styles.row}>
          {(['height', 'weight'] as const).map((kind) => renderTile(kind, 'warning'))}
        </View>
      </View>
      <Text variant="support" color="textMuted" align="center">
        {t(isOnline ? 'anonymous' : 'offline')}
      </Text>
    </ModalSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 84,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
