import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { hasErrorStatus, UnreachableError } from '@/lib/api/errors';
import { formatDuration } from '@/lib/units';

const DEFAULT_THROTTLE_DELAY_S = 60;

function classifyError(error: Error) {
  if (error instanceof UnreachableError) return 'unreachable';
  if (hasErrorStatus(error, 401)) return 'invalidCode';
  return hasErrorStatus(error, 429) ? 'throttled' : 'failed';
}

/** Whether repeating the same request may succeed, so that the button should offer a retry. */
export function isRetryable(error: Error | null): boolean {
  return error !== null && ['unreachable', 'failed'].includes(classifyError(error));
}

export function SignInErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation('auth', { keyPrefix: 'errors' });
  const kind = classifyError(error);
  const delayS = (hasErrorStatus(error, 429) && error.retryAfterS) || DEFAULT_THROTTLE_DELAY_S;
  return (
    <Banner
      tone="error"
      icon={kind === 'unreachable' ? 'cloud-offline-outline' : undefined}
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`, { delay: formatDuration(delayS) })}
    />
  );
}
