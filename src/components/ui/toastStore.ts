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
  /** Mounted outlets, innermost last. */
  hostIds: string[];
}

export function createToastStore() {
  return createStore<ToastState>(() => ({ toast: null, hostIds: [] }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
