import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import {
  Banner,
  FormTextField,
  Screen,
  SubmitButton,
  useUnsavedChangesGuard,
} from '@/components/ui';
import {
  submitTicket,
  TICKET_WRITE_KIND,
  ticketSchema,
  toQueuedTicket,
  type TicketValues,
} from '@/lib/support/tickets';

/** With `editedTicketId`, edits that ticket while it is still in the write queue. */
export function TicketFormScreen({ editedTicketId }: { editedTicketId?: string }) {
  const { t } = useTranslation('support');
  const app = useApp();
  const { email } = useUser();
  const write = useQueuedWrites(TICKET_WRITE_KIND).find(({ id }) => id === editedTicketId);
  const edited = write && toQueuedTicket(write);
  const [id] = useState(() => edited?.id ?? app.services.createUuid());
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: { subject: edited?.subject ?? '', message: edited?.message ?? '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const mutation = useMutation({
    mutationFn: (values: TicketValues) => submitTicket(app, { id, ...values }),
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      title={t('newTicket')}
      footer={
        <SubmitButton
          label={t('form.send')}
          icon="paper-plane-outline"
          mutation={mutation}
          onPress={handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <FormTextField
        control={control}
        name="subject"
        label={t('form.subject')}
        placeholder={t('form.subjectPlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('message')}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        hint={t('form.replyAddress', { email })}
        multiline
      />
      <Banner icon="call-outline" message={t('form.emergency')} />
    </Screen>
  );
}
