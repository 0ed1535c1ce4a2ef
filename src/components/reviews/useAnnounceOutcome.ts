import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useToast } from '@/components/ui';
import { waitForOutcome } from '@/lib/queue/waitForOutcome';
import type { ContributionKind } from '@/lib/reviews/contributions';

import { openQueuedWrite } from './openQueuedWrite';

/**
 * Returns a function that shows what has become of the write just queued as `id`. It shows
 * `acceptedMessage` only once the server has accepted the write.
 */
export function useAnnounceOutcome(
  kind: ContributionKind,
): (id: string, acceptedMessage: string) => Promise<void> {
  const { t } = useTranslation('reviews', { keyPrefix: 'outcomes' });
  const app = useApp();
  const toast = useToast();
  return async (id, acceptedMessage) => {
    const outcome = await waitForOutcome(app, id);
    if (outcome.status === 'accepted') {
      toast.show({ message: acceptedMessage, tone: 'success' });
    } else if (outcome.status === 'refused') {
      const action = { label: t('seeWhy'), onPress: () => openQueuedWrite(outcome.write) };
      toast.show({ message: t(`refused.${kind}`), tone: 'error', action });
    } else {
      toast.show({ message: t(outcome.status) });
    }
  };
}
