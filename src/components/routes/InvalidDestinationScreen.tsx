import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, StatusView } from '@/components/ui';

export function InvalidDestinationScreen() {
  const { t } = useTranslation('routes');
  return (
    <Screen title={t('preview.sheetLabel')}>
      <StatusView
        kind="error"
        title={t('preview.invalidTitle')}
        message={t('preview.invalidMessage')}
        action={{ label: t('preview.openMap'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
