import { UnreachableError } from '@/lib/api/errors';
import type { QueuedWrite } from '@/lib/queue/types';
import { openWriteQueue } from '@/lib/queue/writeQueue';
import type { KeyValueStore } from '@/lib/services/keyValueStore';

import { createApiError } from '../../fakes/api/fakeApi';
import { createFakeKeyValueStore } from '../../fakes/keyValueStore';
import { createRandom } from '../../support/random';

const WRITE_COUNT = 25;
const FAULT_PROBABILITY = 0.12;

/** One app process. It may be killed just before or just after any storage or network effect. */
async function runProcess(
  disk: KeyValueStore,
  committedIds: Set<string>,
  confirmedIds: string[],
  hasFault: () => boolean,
) {
  let reportKilled: () => void;
  let isKilled = false;
  const killed = new Promise<void>((resolve) => (reportKilled = resolve));

  async function runUnlessKilled<Result>(effect: () => Promise<Result>): Promise<Result> {
    isKilled ||= hasFault();
    const result = isKilled ? undefined : await effect();
    isKilled ||= hasFault();
    if (!isKilled) return result as Result;
    reportKilled();
    return new Promise(() => undefined);
  }

  async function commitOnServer({ id }: QueuedWrite) {
    if (hasFault()) throw createApiError(503, 'unavailable');
    committedIds.add(id);
    if (hasFault()) throw new UnreachableError('the response was dropped');
  }

  const storage: KeyValueStore = {
    ...disk,
    setItem: (key, value) => runUnlessKilled(() => disk.setItem(key, value)),
    removeItem: (key) => runUnlessKilled(() => disk.removeItem(key)),
  };
  const queue = await openWriteQueue(storage, (write) =>
    runUnlessKilled(() => commitOnServer(write)),
  );

  async function submitWrites() {
    // The form keeps its draft and its id until `enqueue` resolves.
    while (confirmedIds.length < WRITE_COUNT) {
      const id = `tip-${confirmedIds.length}`;
      await queue.enqueue({ id, kind: 'tip', title: id, method: 'post', url: '/tips' });
      confirmedIds.push(id);
    }
    await queue.flush();
  }

  await Promise.race([submitWrites(), killed]);
  isKilled = true;
  queue.stop();
}

test.each(Array.from({ length: 40 }, (_, seed) => seed))(
  'every confirmed write reaches the server in order under its own id (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const disk = createFakeKeyValueStore();
    const committedIds = new Set<string>();
    const confirmedIds: string[] = [];

    while (confirmedIds.length < WRITE_COUNT || (await disk.getAllKeys()).length > 0) {
      await runProcess(disk, committedIds, confirmedIds, () => random() < FAULT_PROBABILITY);
    }

    expect([...committedIds]).toEqual(confirmedIds);
  },
);
