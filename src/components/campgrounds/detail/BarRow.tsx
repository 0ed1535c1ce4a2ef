import { View } from 'react-native';

import { createStyles, ProgressBar, Text } from '@/components/ui';
import { spacing, type Tone } from '@/lib/theme';

interface BarRowProps {
  label: string;
  /** The figure that the bar depicts. */
  value: string;
  caption?: string;
  fraction: number;
  tone?: Tone;
}

export function BarRow({ label, value, caption, fraction, tone }: BarRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <Text variant="support" style={styles.emphasis}>
          {label}
        </Text>
        <Text variant="meta" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
        <Text variant="support" style={styles.emphasis}>
          {value}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} value={fraction} tone={tone} height={8} />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  emphasis: { fontWeight: '700' },
  caption: { flexGrow: 1 },
}));
