import { useTranslation } from 'react-i18next';

import { useDialog, useUnitSystem } from '@/components/ui';
import { formatOdometer, toDisplayOdometer } from '@/lib/units';
import type { RvProfile } from '@/lib/vehicles/rvProfile';

/** Returns a function that asks before accepting a reading below the RV's odometer. */
export function useConfirmReading({
  odometerKm,
}: RvProfile): (readingKm: number | null) => Promise<boolean> {
  const { t } = useTranslation('maintenance', { keyPrefix: 'odometer' });
  const dialog = useDialog();
  const unitSystem = useUnitSystem();

  return async (readingKm) => {
    if (readingKm === null || odometerKm === null) return true;
    if (toDisplayOdometer(readingKm, unitSystem) >= toDisplayOdometer(odometerKm, unitSystem))
      return true;
    const readings = {
      reading: formatOdometer(readingKm, unitSystem),
      previous: formatOdometer(odometerKm, unitSystem),
    };
    return dialog.confirm({
      title: t('lowerTitle'),
      message: t('lowerMessage', readings),
      confirmLabel: t('lowerConfirm', readings),
    });
  };
}
