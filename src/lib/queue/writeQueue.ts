import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorStatus, isTransientError } from '../api/errors';
import { getBackoffDelayMs } from '../backoff';
import type { KeyValueStore } from '../services/keyValueStore';
import type { NewWrite, QueuedWrite, WriteFailure } from './types';

const KEY_PREFIX = 'queue/';

export type SentListener = (write: QueuedWrite, response: unknown) => unknown;

export interface WriteQueue {
  /** Pending and failed writes, oldest first. */
  store: StoreApi<{ writes: QueuedWrite[] }>;
  /** Resolves once `write` is stored. A write with the same id is replaced in its position. */
  enqueue(write: NewWrite): Promise<void>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  /** Sends what can be sent, and resolves when the queue is empty, blocked or backing off. */
  flush(): Promise<void>;
  /** Resolves when no write is being sent. Unlike `flush`, it sends nothing itself. */
  waitUntilIdle(): Promise<void>;
  /** `listener` runs before the accepted write leaves the queue, so its overlay never flickers. */
  onSent(listener: SentListener): () => void;
  stop(): void;
}

async function loadWrites(storage: KeyValueStore): Promise<QueuedWrite[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.flatMap((value) => (value === null ? [] : [JSON.parse(value)]));
}

function sortBySequence(writes: QueuedWrite[]): QueuedWrite[] {
  return [...writes].sort((first, second) => first.sequence - second.sequence);
}

function findNextWrite(writes: QueuedWrite[]): QueuedWrite | undefined {
  const blockedKeys = new Set<string | undefined>();
  for (const write of writes) {
    if (write.failure === null && !blockedKeys.has(write.resourceKey)) return write;
    if (write.resourceKey !== undefined) blockedKeys.add(write.resourceKey);
  }
  return undefined;
}

function describeFailure(error: unknown): WriteFailure {
  return error instanceof ApiError
    ? { status: error.status, code: error.code, fieldErrors: error.fieldErrors }
    : { status: 0, code: 'unsendable', fieldErrors: {} };
}

export async function openWriteQueue(
  storage: KeyValueStore,
  send: (write: QueuedWrite) => Promise<unknown>,
): Promise<WriteQueue> {
  const storedWrites = sortBySequence(await loadWrites(storage));
  const store = createStore(() => ({ writes: storedWrites }));
  const sentListeners = new Set<SentListener>();
  const flushMutex = new Mutex();
  let lastSequence = storedWrites.at(-1)?.sequence ?? 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const findWrite = (id: string) => store.getState().writes.find((write) => write.id === id);
  const getOtherWrites = (id: string) => store.getState().writes.filter((write) => write.id !== id);

  async function saveWrite(write: QueuedWrite): Promise<void> {
    await storage.setItem(KEY_PREFIX + write.id, JSON.stringify(write));
    store.setState({ writes: sortBySequence([...getOtherWrites(write.id), write]) });
  }

  async function removeWrite(id: string): Promise<void> {
    await storage.removeItem(KEY_PREFIX + id);
    store.setState({ writes: getOtherWrites(id) });
  }

  async function deliverWrite(write: QueuedWrite): Promise<void> {
    let response: unknown;
    try {
      response = await send(write);
    } catch (error) {
      if (isTransientError(error) || hasErrorStatus(error, 401)) throw error;
      // A replayed deletion finds nothing to delete.
      if (!(write.method === 'delete' && hasErrorStatus(error, 404))) {
        const isUnchanged = findWrite(write.id) === write;
        if (isUnchanged) await saveWrite({ ...write, failure: describeFailure(error) });
        return;
      }
    }
    await Promise.allSettled([...sentListeners].map(async (listener) => listener(write, response)));
    // A write that was replaced in flight stays queued.
    if (findWrite(write.id) === write) await removeWrite(write.id);
  }

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    const requestedDelayMs = error instanceof ApiError ? (error.retryAfterS ?? 0) * 1000 : 0;
    retryTimer = setTimeout(flush, Math.max(requestedDelayMs, getBackoffDelayMs(failureCount)));
  }

  function flush(): Promise<void> {
    return flushMutex.runExclusive(async () => {
      clearTimeout(retryTimer);
      try {
        while (!isStopped) {
          const write = findNextWrite(store.getState().writes);
          if (write === undefined) return;
          await deliverWrite(write);
          failureCount = 0;
        }
      } catch (error) {
        if (!isStopped) scheduleRetry(error);
      }
    });
  }

  return {
    store,
    async enqueue(write) {
      const sequence = findWrite(write.id)?.sequence ?? ++lastSequence;
      const createdAt = new Date().toISOString();
      await saveWrite({ ...write, formatVersion: 1, sequence, createdAt, failure: null });
      void flush();
    },
    async retry(id) {
      const write = findWrite(id);
      if (write) await saveWrite({ ...write, failure: null });
      void flush();
    },
    async discard(id) {
      await removeWrite(id);
      void flush();
    },
    flush,
    waitUntilIdle: () => flushMutex.waitForUnlock(),
    onSent(listener) {
      sentListeners.add(listener);
      return () => sentListeners.delete(listener);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
