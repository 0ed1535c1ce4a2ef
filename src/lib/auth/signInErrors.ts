import { hasErrorStatus, UnreachableError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import { formatDuration } from '@/lib/units';

const DEFAULT_THROTTLE_DELAY_S = 60;

function classifyError(error: unknown) {
  if (error instanceof UnreachableError) return 'unreachable';
  if (hasErrorStatus(error, 401)) return 'invalidCode';
  return hasErrorStatus(error, 429) ? 'throttled' : 'failed';
}

/** Whether repeating the same request may succeed, so that the button should offer a retry. */
export function isRetryable(error: Error | null): boolean {
  return error !== null && ['unreachable', 'failed'].includes(classifyError(error));
}

export function describeSignInError(error: unknown) {
  const kind = classifyError(error);
  const delayS = (hasErrorStatus(error, 429) && error.retryAfterS) || DEFAULT_THROTTLE_DELAY_S;
  return {
    kind,
    title: i18n.t(`auth:errors.${kind}.title`),
    message: i18n.t(`auth:errors.${kind}.message`, { delay: formatDuration(delayS) }),
  };
}
