import { createStore } from 'zustand/vanilla';

import type { ButtonVariant } from './Button';

export interface DialogOptions<Value extends string = string> {
  title: string;
  message?: string;
  actions: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface DialogRequest extends DialogOptions {
  /** Receives the index of the chosen action, or null on cancel. */
  resolve: (actionIndex: number | null) => void;
}

interface DialogState {
  /** Open dialogs, oldest first. Only the first is displayed. */
  requests: DialogRequest[];
  /** Mounted hosts, innermost last. */
  hostIds: string[];
}

export function createDialogStore() {
  return createStore<DialogState>(() => ({ requests: [], hostIds: [] }));
}

export type DialogStore = ReturnType<typeof createDialogStore>;

/** Resolves to the chosen action's value, or to null on cancel. */
export function openDialog<Value extends string>(
  store: DialogStore,
  options: DialogOptions<Value>,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...options,
      resolve: (actionIndex) => {
        store.setState(({ requests }) => ({
          requests: requests.filter((other) => other !== request),
        }));
        resolve(actionIndex === null ? null : (options.actions[actionIndex]?.value ?? null));
      },
    };
    store.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}
