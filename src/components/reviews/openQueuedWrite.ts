import { router } from 'expo-router';

import type { QueuedWrite } from '@/lib/queue/types';

/** Opens the form that edits `write`, or the sync screen when it has none. */
export function openQueuedWrite(write: QueuedWrite): void {
  router.push(write.editHref ?? '/sync');
}
