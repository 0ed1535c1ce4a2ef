import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedWrite } from '@/lib/queue/types';

import { useApp } from './runtimeContext';

/** Pending and failed writes whose `kind` starts with `kindPrefix`, oldest first. */
export function useQueuedWrites(kindPrefix = ''): QueuedWrite[] {
  return useStore(
    useApp().queue.store,
    useShallow(({ writes }) => writes.filter((write) => write.kind.startsWith(kindPrefix))),
  );
}
