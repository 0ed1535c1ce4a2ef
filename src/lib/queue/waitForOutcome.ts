import type { App } from '../app';
import type { QueuedWrite } from './types';

/** After this long, a message about the write no longer reads as the answer to a button press. */
const OUTCOME_TIMEOUT_MS = 3000;

export type WriteOutcome =
  { status: 'accepted' | 'offline' | 'pending' } | { status: 'refused'; write: QueuedWrite };

/** Resolves with what has become of the write that was just queued as `id`. */
export function waitForOutcome(
  { queue, connectivity }: Pick<App, 'queue' | 'connectivity'>,
  id: string,
): Promise<WriteOutcome> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => settle({ status: 'pending' }), OUTCOME_TIMEOUT_MS);
    const subscriptions = [queue.store, connectivity.store].map(({ subscribe }) =>
      subscribe(checkWrite),
    );

    function settle(outcome: WriteOutcome): void {
      clearTimeout(timeout);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve(outcome);
    }

    function checkWrite(): void {
      const write = queue.store.getState().writes.find((candidate) => candidate.id === id);
      if (write === undefined) settle({ status: 'accepted' });
      else if (write.failure) settle({ status: 'refused', write });
      else if (!connectivity.isOnline()) settle({ status: 'offline' });
    }

    checkWrite();
  });
}
