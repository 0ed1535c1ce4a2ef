import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useDialog, useToast } from '@/components/ui';
import { getLocationTracker } from '@/lib/location/locationStore';

/** Returns a function that explains the background location permission, and then requests it. */
export function useBackgroundPermission(): () => Promise<void> {
  const { t } = useTranslation('guidance', { keyPrefix: 'screenOn' });
  const app = useApp();
  const dialog = useDialog();
  const toast = useToast();

  return async () => {
    const isAccepted = await dialog.confirm({
      title: t('dialogTitle'),
      message: t('dialogMessage'),
      confirmLabel: t('dialogConfirm'),
    });
    if (!isAccepted) return;
    if ((await getLocationTracker(app).requestBackgroundPermission()) === 'background') return;
    toast.show({
      message: t('settingsMessage'),
      action: { label: t('settingsAction'), onPress: app.services.location.openSettings },
    });
  };
}
