import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { describeRequestError, FormTextField, SubmitButton, Text } from '@/components/ui';
import { isAlreadyDecided } from '@/lib/moderation/errors';
import { replySchema } from '@/lib/moderation/replyForm';
import type { ReceivedTicket } from '@/lib/moderation/types';

import { CardInset } from './CardParts';
import { FormSheet } from './FormSheet';
import { useModerationAction } from './useModerationAction';

export function ReplySheet({ ticket, onClose }: { ticket: ReceivedTicket; onClose(): void }) {
  const { t } = useTranslation('moderation');
  const { api } = useApp();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { reply: '' },
  });
  const mutation = useModerationAction({
    send: (body: { reply: string }) =>
      api.post('/moderation/tickets/{id}/reply', { path: { id: ticket.id }, body }),
    describeSuccess: () => t('tickets.sent'),
    onSuccess: onClose,
    isForm: true,
  });

  return (
    <FormSheet
      title={t('tickets.answer')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('tickets.send')}
          mutation={mutation}
          describeError={(error) =>
            isAlreadyDecided(error) ? t('alreadyDecided') : describeRequestError(error)
          }
          onPress={handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <FormTextField
        control={control}
        name="reply"
        label={t('tickets.replyLabel')}
        hint={t('tickets.replyHint', { name: ticket.sender.displayName })}
        multiline
      />
      <CardInset title={ticket.subject}>
        <Text variant="support">{ticket.message}</Text>
      </CardInset>
    </FormSheet>
  );
}
