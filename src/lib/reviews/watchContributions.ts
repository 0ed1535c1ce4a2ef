import type { App } from '../app';
import type { QueuedWrite } from '../queue/types';
import { selectQueuedPhotos } from './contributions';

/** Does the follow-up work for contributions that leave the write queue, sent or discarded. */
export function watchContributions(app: App): void {
  const { queue } = app;
  const sentIds = new Set<string>();

  function releaseWrite(
    { id, kind, attachment }: QueuedWrite,
    remainingWrites: QueuedWrite[],
  ): void {
    const wasSent = sentIds.delete(id);
    if (kind === 'reviewPhoto' && attachment) app.services.photos.deletePhoto(attachment.uri);
    if (kind === 'review' && !wasSent) {
      selectQueuedPhotos(remainingWrites, id).forEach((photo) => void queue.discard(photo.id));
    }
  }

  queue.onSent(async ({ id, kind }) => {
    sentIds.add(id);
    if (kind === 'verification') await app.reloadUser();
  });
  queue.store.subscribe(({ writes }, previousState) => {
    const remainingIds = new Set(writes.map(({ id }) => id));
    previousState.writes
      .filter(({ id }) => !remainingIds.has(id))
      .forEach((write) => releaseWrite(write, writes));
  });
}
