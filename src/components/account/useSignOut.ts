import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { describeRequestError, useDialog, useToast } from '@/components/ui';

/** Returns the sign-out action. With unsent writes, it offers to sync or discard them first. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { queue, session } = useApp();
  const dialog = useDialog();
  const toast = useToast();
  const getWrites = () => queue.store.getState().writes;

  /** Resolves to true once the user has agreed and the queue is empty. */
  async function confirmSignOut(): Promise<boolean> {
    const count = getWrites().length;
    if (count === 0)
      return dialog.confirm({
        title: t('title'),
        message: t('message'),
        confirmLabel: t('action'),
      });

    const choice = await dialog.choose({
      title: t('pendingTitle', { count }),
      message: t('pendingMessage', { count }),
      actions: [
        { value: 'sync', label: t('sync'), variant: 'primary' },
        { value: 'discard', label: t('discard'), variant: 'destructive' },
      ],
    });
    if (choice === 'discard') {
      // Newest first: removing a failed write releases the writes that wait behind it.
      for (const { id } of [...getWrites()].reverse()) await queue.discard(id);
    }
    if (choice === 'sync') {
      toast.show({ message: t('syncing') });
      await queue.flush();
      if (getWrites().length > 0) toast.show({ message: t('syncFailed'), tone: 'error' });
    }
    return choice !== null && getWrites().length === 0;
  }

  return async () => {
    try {
      if (await confirmSignOut()) await session.signOut();
    } catch (error) {
      toast.show({ message: describeRequestError(error), tone: 'error' });
    }
  };
}
