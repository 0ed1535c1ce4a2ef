import type { Schemas } from '../api/types';
import type { App } from '../app';
import { i18n } from '../i18n';
import type { QueuedWrite } from '../queue/types';
import { updateCachedValue } from '../storage/cachedValue';
import type { Campground } from './types';

export const SAVED_QUERY_KEY = ['savedCampgrounds'];
export const SAVED_WRITE_KIND = 'savedCampground';
const URL_PREFIX = '/saved-campgrounds/';

/** Resolves with the id of the write. A newer choice for the same park replaces the queued one. */
export async function setCampgroundSaved(
  app: App,
  { id, name }: Campground,
  isSaved: boolean,
): Promise<string> {
  const writeId = `${SAVED_WRITE_KIND}.${id}`;
  await app.queue.enqueue({
    id: writeId,
    kind: SAVED_WRITE_KIND,
    title: i18n.t(isSaved ? 'campgrounds:saved.saveTitle' : 'campgrounds:saved.removeTitle', {
      name,
    }),
    method: isSaved ? 'put' : 'delete',
    url: URL_PREFIX + id,
    invalidatedKeys: [SAVED_QUERY_KEY],
  });
  return writeId;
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

export async function storeSavedResult(app: App, write: QueuedWrite): Promise<void> {
  if (write.kind !== SAVED_WRITE_KIND) return;
  await updateCachedValue<Schemas['SavedCampgrounds']>(app, SAVED_QUERY_KEY, (saved) => ({
    campgroundIds: overlaySavedIds(saved?.campgroundIds ?? [], [write]),
  }));
}
