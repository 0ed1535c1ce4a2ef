import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusView, type IconName } from '@/components/ui';

interface MissingItemStatusProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The state of a screen whose RV or task was deleted. */
export function MissingItemStatus(props: MissingItemStatusProps) {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  return (
    <StatusView
      {...props}
      action={{ label: t('openGarage'), onPress: () => router.dismissTo('/garage') }}
    />
  );
}
