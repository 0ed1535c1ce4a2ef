import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconTile, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

const BENEFITS = [
  { name: 'planner', icon: 'laptop-outline' },
  { name: 'maps', icon: 'download-outline' },
  { name: 'navigation', icon: 'navigate-outline' },
] as const;

export function BenefitList() {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} tone="accent" />
          <View style={styles.text}>
            <Text variant="card">{t(`benefits.${name}.title`)}</Text>
            <Text variant="support" color="textSecondary">
              {t(`benefits.${name}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
