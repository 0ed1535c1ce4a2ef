import { useMemo } from 'react';

import { openDialog, type DialogOptions } from './dialogStore';
import { useUiStores } from './UiContext';

interface ConfirmOptions extends Omit<DialogOptions, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export function useDialog() {
  const { dialogs } = useUiStores();
  return useMemo(
    () => ({
      choose: <Value extends string>(options: DialogOptions<Value>) => openDialog(dialogs, options),
      confirm: async ({ confirmLabel, isDestructive, ...options }: ConfirmOptions) => {
        const variant = isDestructive ? 'destructive' : 'primary';
        const choice = await openDialog(dialogs, {
          ...options,
          actions: [{ value: 'confirm', label: confirmLabel, variant }],
        });
        return choice !== null;
      },
    }),
    [dialogs],
  );
}
