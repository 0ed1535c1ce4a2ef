import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { FormTextField, ModalSheet, SubmitButton } from '@/components/ui';

const MAX_DISPLAY_NAME_LENGTH = 40;

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'ui']);
  const { api, session } = useApp();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ displayName: z.string().trim().min(1, t('displayName.required')) }),
    ),
    defaultValues: { displayName: useUser().displayName },
  });
  const update = useMutation({
    mutationFn: async (body: { displayName: string }) =>
      session.setUser(await api.patch('/me', { body })),
    onSuccess: onClose,
  });
  const submit = handleSubmit((values) => update.mutate(values));

  return (
    <ModalSheet
      isVisible
      title={t('displayName.edit')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('ui:save')} mutation={update} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </ModalSheet>
  );
}
