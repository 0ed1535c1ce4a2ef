import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormNumberField, useUnitSystem } from '@/components/ui';
import type { MaintenanceTask } from '@/lib/maintenance/types';
import { spacing } from '@/lib/theme';
import { toOdometerInput, unitSymbols, type UnitSystem } from '@/lib/units';

export function toIntervalInputs(
  { intervalDays, intervalKm }: Pick<MaintenanceTask, 'intervalDays' | 'intervalKm'>,
  unitSystem: UnitSystem,
) {
  return {
    intervalDays: intervalDays?.toString() ?? '',
    intervalKm: toOdometerInput(intervalKm, unitSystem),
  };
}

interface IntervalFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  daysName: FieldPathByValue<Values, string | undefined>;
  /** Omit it to show only the time interval. */
  distanceName?: FieldPathByValue<Values, string | undefined>;
}

export function IntervalFields<Values extends FieldValues, Output>({
  control,
  daysName,
  distanceName,
}: IntervalFieldsProps<Values, Output>) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'task' });
  const distanceSymbol = unitSymbols[useUnitSystem()].distance;
  return (
    <View style={styles.row}>
      <FormNumberField
        control={control}
        name={daysName}
        label={t('intervalDays')}
        suffix={t('daysSuffix')}
        inputMode="numeric"
        containerStyle={styles.field}
      />
      {distanceName && (
        <FormNumberField
          control={control}
          name={distanceName}
          label={t('intervalDistance')}
          suffix={distanceSymbol}
          inputMode="numeric"
          containerStyle={styles.field}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 150 },
});
