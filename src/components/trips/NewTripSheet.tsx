import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApp } from '@/components/app/runtimeContext';
import { Banner, Button, describeRequestError, FormTextField, ModalSheet } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/lib/trips/limits';
import { createStoredTrip } from '@/lib/trips/tripRepository';
import type { Trip, TripStop } from '@/lib/trips/types';

interface NewTripSheetProps {
  initialName?: string;
  stops?: TripStop[];
  onCreated: (trip: Trip) => void;
  onClose: () => void;
}

export function NewTripSheet({
  initialName = '',
  stops = [],
  onCreated,
  onClose,
}: NewTripSheetProps) {
  const { t } = useTranslation('trips');
  const app = useApp();
  const [tripId] = useState(app.services.createUuid);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('create.nameRequired')) })),
    defaultValues: { name: initialName },
  });
  const creation = useMutation({
    mutationFn: (name: string) => createStoredTrip(app, tripId, name, stops),
    onSuccess: onCreated,
  });
  const submit = handleSubmit(({ name }) => creation.mutate(name));

  return (
    <ModalSheet
      isVisible
      title={t('newTrip')}
      onClose={onClose}
      footer={<Button label={t('create.submit')} isLoading={creation.isPending} onPress={submit} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('create.name')}
        placeholder={t('create.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {creation.error && <Banner tone="error" message={describeRequestError(creation.error)} />}
    </ModalSheet>
  );
}
