import { UnreachableError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

/** Returns the general message for a failed action. */
export function describeRequestError(error: unknown): string {
  return i18n.t(
    error instanceof UnreachableError ? 'ui:requestErrors.unreachable' : 'ui:requestErrors.failed',
  );
}
