import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Text } from '@/components/ui';
import type { ReportKind } from '@/lib/guidance/reports';
import { radii, spacing } from '@/lib/theme';
import { isTrafficKind } from '@/lib/traffic/trafficAlert';

interface UndoReportBarProps {
  kind: ReportKind;
  isSending: boolean;
  onUndo: () => void;
}

/** Replaces the ETA bar while a report can be undone. */
export function UndoReportBar({ kind, isSending, onUndo }: UndoReportBarProps) {
  const { t } = useTranslation('traffic', { keyPrefix: 'report' });
  const trafficDetail = isSending ? 'sending' : 'trafficSent';
  return (
    <View style={styles.bar}>
      <IconTile
        icon={isSending ? 'paper-plane-outline' : 'checkmark'}
        tone={isSending ? 'neutral' : 'success'}
        size={44}
        shape="circle"
      />
      <View role="status" style={styles.text}>
        <Text variant="section" numberOfLines={1}>
          {t(`kinds.${kind}`)}
        </Text>
        <Text variant="support" color="textSecondary" numberOfLines={1}>
          {t(isTrafficKind(kind) ? trafficDetail : 'restrictionSaved')}
        </Text>
      </View>
      <Button
        label={t('undo')}
        variant="secondary"
        size="large"
        style={styles.undo}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  undo: { borderRadius: radii.pill },
});
