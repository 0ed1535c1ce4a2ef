import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function ExpiredBanner() {
  const { t } = useTranslation('trips', { keyPrefix: 'expired' });
  const router = useRouter();
  return (
    <Banner
      tone="accent"
      icon="lock-closed-outline"
      title={t('title')}
      message={t('message')}
      action={{ label: t('renew'), onPress: () => router.push('/upgrade') }}
    />
  );
}
