import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, StatusView } from '@/components/ui';

interface FailureScreenProps {
  kind: 'storage' | 'crash';
  onRetry(): void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps) {
  const { t } = useTranslation(['common', 'ui']);
  const isOnMap = usePathname() === '/';
  const canGoBack = kind === 'crash' && !isOnMap;
  return (
    <Screen title={t('ui:appName')} variant={canGoBack ? 'stack' : 'root'}>
      <StatusView
        kind="error"
        title={t(`${kind}.title`)}
        message={t(`${kind}.message`)}
        action={{ label: t('ui:retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
