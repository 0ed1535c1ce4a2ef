import { createStore } from 'zustand/vanilla';

import type { Tone } from '@/lib/theme';

import type { Action } from './Button';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: Action;
}

interface ToastState {
  toast: Toast | null;
  /** The outlets of the open sheets, topmost last. */
  outletIds: string[];
}

export function createToastStore() {
  return createStore<ToastState>(() => ({ toast: null, outletIds: [] }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
