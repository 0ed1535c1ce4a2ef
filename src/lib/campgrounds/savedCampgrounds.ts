import type { App } from '../app';
import { i18n } from '../i18n';
import type { QueuedWrite } from '../queue/types';
import type { Campground } from './types';

export const SAVED_QUERY_KEY = ['savedCampgrounds'];
export const SAVED_WRITE_KIND = 'savedCampground';
const URL_PREFIX = '/saved-campgrounds/';

/** A newer choice for the same park replaces the queued one. */
export function setCampgroundSaved(
  app: App,
  { id, name }: Campground,
  isSaved: boolean,
): Promise<void> {
  return app.queue.enqueue({
    id: `${SAVED_WRITE_KIND}.${id}`,
    kind: SAVED_WRITE_KIND,
    title: i18n.t(isSaved ? 'campgrounds:saved.saveTitle' : 'campgrounds:saved.removeTitle', {
      name,
    }),
    method: isSaved ? 'put' : 'delete',
    url: URL_PREFIX + id,
    invalidatedKeys: [SAVED_QUERY_KEY],
  });
}

/** Applies the pending `writes` to the server's list, which is newest first. */
export function overlaySavedIds(savedIds: readonly string[], writes: QueuedWrite[]): string[] {
  let ids = [...savedIds];
  for (const write of writes.filter(({ failure }) => failure === null)) {
    const campgroundId = write.url.slice(URL_PREFIX.length);
    ids = ids.filter((id) => id !== campgroundId);
    if (write.method === 'put') ids.unshift(campgroundId);
  }
  return ids;
}
