import { View } from 'react-native';

import { getToneColors, radii, type Tone } from '@/lib/theme';

import { createStyles, useTheme } from './theme';

interface ProgressBarProps {
  /** The bar's name for screen readers. */
  label: string;
  /** The completed fraction, clamped to the range 0 to 1. */
  value: number;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ label, value, tone = 'accent', height = 4 }: ProgressBarProps) {
  const styles = useStyles();
  const { foreground } = getToneColors(useTheme().colors, tone);
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[styles.fill, { height, width: `${percentage}%`, backgroundColor: foreground }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  fill: { borderRadius: radii.pill },
}));
