import { fetchAllPages } from '@/lib/api/client';
import { hasErrorStatus } from '@/lib/api/errors';
import type { User } from '@/lib/api/types';
import type { App } from '@/lib/app';
import { i18n } from '@/lib/i18n';
import type { QueuedWrite } from '@/lib/queue/types';
import { getUrlRecordId, updateCachedList, upsertItem } from '@/lib/storage/cachedLists';

import type { RvDetails } from './rvForm';
import type { RvProfile } from './rvProfile';

export const RVS_QUERY_KEY = ['rvs'];
export const RV_WRITE_PREFIX = 'rv.';

const UPDATE_KIND = 'rv.update';
const ACTIVATE_KIND = 'rv.activate';

type RvChanges = Partial<RvDetails>;

export function fetchRvs({ api }: Pick<App, 'api'>, signal?: AbortSignal): Promise<RvProfile[]> {
  return fetchAllPages((cursor) => api.get('/rvs', { query: { cursor }, signal }));
}

/** Returns the fields of `details` that differ from `rv`. */
export function getRvChanges(rv: RvProfile, details: RvChanges): RvChanges {
  return Object.fromEntries(
    Object.entries(details).filter(([field, value]) => rv[field as keyof RvChanges] !== value),
  );
}

/** Needs the server, which decides whether the new RV becomes active. */
export async function createRv(app: App, id: string, details: RvDetails): Promise<RvProfile> {
  let rv = await app.api.post('/rvs', { body: { id, ...details } });
  // After a lost response, the server returns the first attempt, without later corrections.
  const corrections = getRvChanges(rv, details);
  if (Object.keys(corrections).length > 0) {
    rv = await app.api.patch('/rvs/{id}', { path: { id }, body: corrections });
  }
  await updateCachedList<RvProfile>(app, RVS_QUERY_KEY, (rvs) => upsertItem(rvs, rv));
  await app.reloadUser();
  return rv;
}

/** Needs the server, which picks the next active RV. */
export async function deleteRv(app: App, rvId: string): Promise<void> {
  await app.api.delete('/rvs/{id}', { path: { id: rvId } }).catch((error) => {
    if (!hasErrorStatus(error, 404)) throw error;
  });
  const obsoleteWrites = app.queue.store
    .getState()
    .writes.filter(({ resourceKey }) => resourceKey?.startsWith(rvId));
  for (const write of obsoleteWrites) await app.queue.discard(write.id);
  await updateCachedList<RvProfile>(app, RVS_QUERY_KEY, (rvs) =>
    rvs.filter(({ id }) => id !== rvId),
  );
  await app.reloadUser();
}

/** Queued, so that a changed height applies to offline routing at once. */
export async function updateRv(app: App, rv: RvProfile, changes: RvChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await app.queue.enqueue({
    id: app.services.createUuid(),
    kind: UPDATE_KIND,
    title: i18n.t('vehicles:writes.update', { name: rv.name }),
    method: 'patch',
    url: `/rvs/${rv.id}`,
    body: changes,
    resourceKey: rv.id,
  });
}

export function activateRv(app: App, rv: RvProfile): Promise<void> {
  return app.queue.enqueue({
    id: app.services.createUuid(),
    kind: ACTIVATE_KIND,
    title: i18n.t('vehicles:writes.activate', { name: rv.name }),
    method: 'post',
    url: `/rvs/${rv.id}/activate`,
    body: { id: rv.id },
    resourceKey: `${rv.id}/activation`,
  });
}

export function applyRvWrite(rvs: RvProfile[], { kind, url, body }: QueuedWrite): RvProfile[] {
  if (kind !== UPDATE_KIND) return rvs;
  return rvs.map((rv) => (rv.id === getUrlRecordId(url) ? { ...rv, ...(body as RvChanges) } : rv));
}

export function applyPendingRvWrites(rvs: RvProfile[], writes: QueuedWrite[]): RvProfile[] {
  return writes.filter(({ failure }) => !failure).reduce(applyRvWrite, rvs);
}

export function getActiveRvId(user: User, writes: QueuedWrite[]): string | null {
  const activation = writes
    .filter(({ kind, failure }) => kind === ACTIVATE_KIND && !failure)
    .at(-1);
  return activation ? (activation.body as { id: string }).id : user.activeRvId;
}

/** Stores the result of an accepted RV write. */
export async function storeRvResult(
  app: App,
  { kind }: QueuedWrite,
  response: unknown,
): Promise<void> {
  if (kind === ACTIVATE_KIND) await app.session.setUser(response as User);
  if (kind === UPDATE_KIND) {
    await updateCachedList<RvProfile>(app, RVS_QUERY_KEY, (rvs) =>
      upsertItem(rvs, response as RvProfile),
    );
  }
}
