import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeRequestError, useToast } from '@/components/ui';
import { isAlreadyDecided } from '@/lib/moderation/errors';
import { MODERATION_QUERY_KEY } from '@/lib/moderation/types';

interface ActionOptions<Input> {
  send(input: Input): Promise<unknown>;
  describeSuccess(input: Input): string;
  /** Runs before the queues reload, while the item's component is still mounted. */
  onSuccess?(): void;
  /** A form shows the error beside its button, so that what was typed stays in view. */
  isForm?: boolean;
}

/** Sends a moderator's decision, reports the outcome and reloads the queues. */
export function useModerationAction<Input = void>({
  send,
  describeSuccess,
  onSuccess,
  isForm = false,
}: ActionOptions<Input>) {
  const { t } = useTranslation('moderation');
  const toast = useToast();
  const queryClient = useQueryClient();
  const reloadQueues = () => queryClient.invalidateQueries({ queryKey: [MODERATION_QUERY_KEY] });

  return useMutation({
    mutationFn: send,
    onSuccess(_response, input) {
      toast.show({ message: describeSuccess(input), tone: 'success' });
      onSuccess?.();
      return reloadQueues();
    },
    async onError(error) {
      if (isAlreadyDecided(error)) {
        toast.show({ message: t('alreadyDecided'), tone: 'warning' });
        await reloadQueues();
      } else if (!isForm) {
        toast.show({ message: describeRequestError(error), tone: 'error' });
      }
    },
  });
}
