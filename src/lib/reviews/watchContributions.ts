import type { App } from '../app';
import { getDetailQueryKey } from '../campgrounds/detailCache';
import type { CampgroundDetail } from '../campgrounds/types';
import type { QueuedWrite } from '../queue/types';
import { updateCachedValue } from '../storage/cachedValue';
import { selectQueuedPhotos } from './contributions';
import type { Review, Tip } from './types';

/** Adds `item` to the stored detail, so that it stays if the signal drops before the refetch. */
function storeAcceptedItem(app: App, list: 'reviews' | 'tips', item: Review | Tip): Promise<void> {
  return updateCachedValue<CampgroundDetail>(app, getDetailQueryKey(item.campgroundId), (detail) =>
    detail === null || detail[list].some(({ id }) => id === item.id)
      ? detail
      : { ...detail, [list]: [item, ...detail[list]] },
  );
}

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

  queue.onSent(async ({ id, kind }, response) => {
    sentIds.add(id);
    if (kind === 'verification') await app.reloadUser();
    if (kind === 'review') await storeAcceptedItem(app, 'reviews', response as Review);
    if (kind === 'tip') await storeAcceptedItem(app, 'tips', response as Tip);
  });
  queue.store.subscribe(({ writes }, previousState) => {
    const remainingIds = new Set(writes.map(({ id }) => id));
    previousState.writes
      .filter(({ id }) => !remainingIds.has(id))
      .forEach((write) => releaseWrite(write, writes));
  });
}
