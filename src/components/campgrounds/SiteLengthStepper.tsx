import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconButton, Text, useUnitSystem } from '@/components/ui';
import { stepSiteLength } from '@/lib/campgrounds/siteLength';
import { spacing } from '@/lib/theme';
import { formatDimension } from '@/lib/units';

interface SiteLengthStepperProps {
  label: string;
  hint?: string;
  value: number | null;
  onChange: (lengthM: number) => void;
}

/** A row for a `Section`. */
export function SiteLengthStepper({ label, hint, value, onChange }: SiteLengthStepperProps) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const unitSystem = useUnitSystem();

  function renderButton(direction: 1 | -1) {
    const nextValue = stepSiteLength(value, direction, unitSystem);
    return (
      <IconButton
        variant="filled"
        icon={direction === 1 ? 'add' : 'remove'}
        label={t(direction === 1 ? 'stepper.increase' : 'stepper.decrease', { label })}
        disabled={nextValue === null}
        onPress={() => nextValue !== null && onChange(nextValue)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="card" style={styles.label}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="support" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={styles.controls}>
        {renderButton(-1)}
        <Text
          variant={value === null ? 'meta' : 'figure'}
          align="center"
          aria-live="polite"
          style={styles.value}
        >
          {value === null ? t('unknown') : formatDimension(value, unitSystem)}
        </Text>
        {renderButton(1)}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flexGrow: 1, flexBasis: 130, gap: spacing.xxs },
  label: { fontWeight: '600' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 68 },
}));
