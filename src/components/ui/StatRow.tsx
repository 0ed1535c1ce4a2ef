import { View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

export interface StatItem {
  label: string;
  value: string;
  icon?: IconName;
}

/** A strip of labelled figures, which wraps when they do not fit. */
export function StatRow({ items }: { items: readonly StatItem[] }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {items.map(({ label, value, icon }) => (
          <View key={label} accessible style={styles.item}>
            {icon && <Icon name={icon} color="accentText" />}
            <Text variant="figure" align="center">
              {value}
            </Text>
            <Text variant="meta" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The offset and the clip hide the divider of the first item on each line.
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginLeft: -1 },
  item: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
