import { describeRequestError } from './describeRequestError';
import { useToast } from './ToastHost';
import { useDialog } from './useDialog';

interface DeletionPrompt {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns a function that runs `deleteRecord` after confirmation, and reports its failure. */
export function useConfirmedDeletion() {
  const dialog = useDialog();
  const toast = useToast();
  return async (prompt: DeletionPrompt, deleteRecord: () => Promise<void>): Promise<void> => {
    if (!(await dialog.confirm({ ...prompt, isDestructive: true }))) return;
    await deleteRecord().catch((error) =>
      toast.show({ message: describeRequestError(error), tone: 'error' }),
    );
  };
}
