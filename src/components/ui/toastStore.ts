import { createStore } from 'zustand/vanilla';

import type { Tone } from '@/lib/theme';

import type { Action } from './Button';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function createToastStore() {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
