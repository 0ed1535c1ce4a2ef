import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, StatusView } from '@/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation(['common', 'ui']);
  return (
    <Screen title={t('ui:appName')} variant="root">
      <StatusView
        icon="trail-sign-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
