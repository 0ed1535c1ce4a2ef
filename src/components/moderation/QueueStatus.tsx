import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus, StatusView } from '@/components/ui';
import { UnreachableError } from '@/lib/api/errors';

/** QueryStatus for data that is never saved on the phone. */
export function QueueStatus({ query }: Pick<ComponentProps<typeof QueryStatus>, 'query'>) {
  const { t } = useTranslation(['moderation', 'ui']);
  if (!(query.error instanceof UnreachableError)) return <QueryStatus query={query} />;
  return (
    <StatusView
      kind="offline"
      message={t('offline')}
      action={{ label: t('ui:retry'), onPress: query.refetch }}
    />
  );
}
