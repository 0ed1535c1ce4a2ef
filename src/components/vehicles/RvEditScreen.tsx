import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import {
  Button,
  QueryStatus,
  Screen,
  SubmitButton,
  useConfirmedDeletion,
  useToast,
} from '@/components/ui';
import type { RvDetails } from '@/lib/vehicles/rvForm';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { deleteRv, getRvChanges, updateRv } from '@/lib/vehicles/rvRepository';

import { MissingItemStatus } from './MissingItemStatus';
import { RvFormFields } from './RvFormFields';
import { useRvForm } from './useRvForm';
import { useRvProfiles } from './useRvProfiles';

function RvEditForm({ rv }: { rv: RvProfile }) {
  const { t } = useTranslation('vehicles');
  const app = useApp();
  const confirmDeletion = useConfirmedDeletion();
  const toast = useToast();
  const { form, context, leaveScreen } = useRvForm(rv);

  const update = useMutation({
    mutationFn: (details: RvDetails) => updateRv(app, rv, getRvChanges(rv, details)),
    onSuccess: (_, { name }) => {
      toast.show({ message: t('form.saved', { name }), tone: 'success' });
      leaveScreen();
    },
  });
  const deletion = useMutation({
    mutationFn: () => deleteRv(app, rv.id),
    // Deleting the last RV redirects to RV setup, which must not be held up by unsaved changes.
    onMutate: () => form.reset(undefined, { keepValues: true }),
    onSuccess: () => {
      toast.show({ message: t('deletion.done', { name: rv.name }) });
      if (app.getUser().activeRvId !== null) leaveScreen();
    },
    onError: () => form.reset(form.getValues(), { keepDefaultValues: true }),
  });
  const deletionPrompt = {
    title: t('deletion.title', { name: rv.name }),
    message: t('deletion.message'),
    confirmLabel: t('deletion.confirm'),
  };

  return (
    <Screen
      title={t('form.editTitle')}
      footer={
        <SubmitButton
          label={t('form.save')}
          mutation={update}
          onPress={form.handleSubmit((details) => update.mutate(details))}
        />
      }
    >
      <RvFormFields form={form} context={context} hasOdometerField={false} />
      <Button
        label={t('form.delete')}
        icon="trash-outline"
        variant="destructive"
        isLoading={deletion.isPending}
        onPress={() => confirmDeletion(deletionPrompt, deletion.mutateAsync)}
      />
    </Screen>
  );
}

export function RvEditScreen({ rvId }: { rvId: string }) {
  const { t } = useTranslation('vehicles');
  const query = useRvProfiles();
  // The form stays mounted while its own deletion removes the RV from the list.
  const [rv, setRv] = useState<RvProfile>();
  const listedRv = query.data?.find(({ id }) => id === rvId);
  if (listedRv && !rv) setRv(listedRv);

  if (rv) return <RvEditForm rv={rv} />;
  return (
    <Screen title={t('form.editTitle')}>
      {query.data ? (
        <MissingItemStatus
          icon="mci:rv-truck"
          title={t('notFound.title')}
          message={t('notFound.message')}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
