import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/components/app/runtimeContext';
import { Screen, StatusView } from '@/components/ui';

/** Explains a deep link to a user without the role. The server enforces the role. */
export function ModeratorGuard({ children }: { children: ReactNode }) {
  const { t } = useTranslation('moderation');
  if (useUser().role === 'moderator') return children;
  return (
    <Screen title={t('title')}>
      <StatusView kind="permission" title={t('forbidden.title')} message={t('forbidden.message')} />
    </Screen>
  );
}
