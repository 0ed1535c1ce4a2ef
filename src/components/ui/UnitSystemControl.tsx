import { useTranslation } from 'react-i18next';

import type { UnitSystem } from '@/lib/units';

import { SegmentedControl } from './SegmentedControl';
import { useSettings, useUnitSystem } from './useSettings';

const UNIT_SYSTEMS = ['imperial', 'metric'] as const;

/** Changes the unit setting. `onChange` runs first, while the previous setting still applies. */
export function UnitSystemControl({ onChange }: { onChange?: (unitSystem: UnitSystem) => void }) {
  const { t } = useTranslation('units');
  const unitSystem = useUnitSystem();
  const setUnitSystem = useSettings((state) => state.setUnitSystem);
  return (
    <SegmentedControl
      label={t('label')}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(value) }))}
      value={unitSystem}
      onChange={(value) => {
        onChange?.(value);
        setUnitSystem(value);
      }}
    />
  );
}
