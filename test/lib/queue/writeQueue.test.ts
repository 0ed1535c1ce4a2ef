import { ApiError, UnreachableError } from '@/lib/api/errors';
import type { NewWrite, QueuedWrite } from '@/lib/queue/types';
import { openWriteQueue } from '@/lib/queue/writeQueue';

import { createApiError } from '../../fakes/api/fakeApi';
import { createFakeKeyValueStore } from '../../fakes/keyValueStore';
import { addCleanup } from '../../support/cleanup';

function buildWrite(id: string, values: Partial<NewWrite> = {}): NewWrite {
  return { id, kind: 'tip', title: id, method: 'post', url: '/tips', ...values };
}

async function createQueue(
  errorsById: Record<string, Error> = {},
  storage = createFakeKeyValueStore(),
) {
  const sentIds: string[] = [];
  const queue = await openWriteQueue(storage, async ({ id }: QueuedWrite) => {
    if (errorsById[id]) throw errorsById[id];
    sentIds.push(id);
  });
  addCleanup(queue.stop);
  async function enqueueAll(...writes: NewWrite[]) {
    for (const write of writes) await queue.enqueue(write);
    await queue.flush();
  }
  return { queue, sentIds, storage, enqueueAll, getWrites: () => queue.store.getState().writes };
}

afterEach(() => jest.useRealTimers());

test('writes stored before a restart are sent oldest first', async () => {
  const offline = await createQueue({ z: new UnreachableError('offline') });
  await offline.enqueueAll(buildWrite('z'), buildWrite('a'), buildWrite('m'));

  const { queue, sentIds } = await createQueue({}, offline.storage);
  await queue.flush();

  expect(sentIds).toEqual(['z', 'a', 'm']);
});

test.each([401, 408, 429, 500, 503])('a %i holds the write and those behind it', async (status) => {
  const { enqueueAll, getWrites } = await createQueue({ a: createApiError(status, 'error') });

  await enqueueAll(buildWrite('a'), buildWrite('b'));

  expect(getWrites().map(({ failure }) => failure)).toEqual([null, null]);
});

test('a refused write stays visible while independent writes go on', async () => {
  const { enqueueAll, sentIds, getWrites } = await createQueue({ a: createApiError(409, 'taken') });

  await enqueueAll(buildWrite('a'), buildWrite('b'));

  expect(sentIds).toEqual(['b']);
  expect(getWrites()).toMatchObject([{ id: 'a', failure: { status: 409, code: 'taken' } }]);
});

test('writes to one resource wait for a refused write, and follow its edit', async () => {
  const errorsById: Record<string, Error> = { a: createApiError(400, 'invalid') };
  const { enqueueAll, sentIds } = await createQueue(errorsById);
  const resource = { resourceKey: 'task-1' };
  await enqueueAll(buildWrite('a', resource), buildWrite('b', resource));

  delete errorsById.a;
  await enqueueAll(buildWrite('a', resource));

  expect(sentIds).toEqual(['a', 'b']);
});

test('a replayed deletion that finds nothing counts as sent', async () => {
  const { enqueueAll, getWrites } = await createQueue({ a: createApiError(404, 'not_found') });

  await enqueueAll(buildWrite('a', { method: 'delete' }));

  expect(getWrites()).toEqual([]);
});

test('a throttled write is retried when Retry-After has passed', async () => {
  jest.useFakeTimers();
  const errorsById: Record<string, Error> = { a: new ApiError(429, { code: '', detail: '' }, 60) };
  const { enqueueAll, sentIds } = await createQueue(errorsById);
  await enqueueAll(buildWrite('a'));
  delete errorsById.a;

  await jest.advanceTimersByTimeAsync(59_000);
  expect(sentIds).toEqual([]);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(sentIds).toEqual(['a']);
});

test('a write that cannot be stored is rejected and not queued', async () => {
  const storage = {
    ...createFakeKeyValueStore(),
    setItem: () => Promise.reject(new Error('full')),
  };
  const { queue, getWrites } = await createQueue({}, storage);

  await expect(queue.enqueue(buildWrite('a'))).rejects.toThrow('full');
  expect(getWrites()).toEqual([]);
});
