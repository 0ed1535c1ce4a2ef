import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui';
import { UnreachableError } from '@/lib/api/errors';

interface LoadFailureProps {
  error: unknown;
  onRetry: () => unknown;
  /** Replaces the default text of the offline state. */
  offlineText?: { title: string; message: string };
}

export function LoadFailure({ error, onRetry, offlineText }: LoadFailureProps) {
  const { t } = useTranslation('campgrounds');
  const action = { label: t('retry'), onPress: () => void onRetry() };
  return error instanceof UnreachableError ? (
    <StatusView kind="offline" action={action} {...offlineText} />
  ) : (
    <StatusView kind="error" action={action} />
  );
}
