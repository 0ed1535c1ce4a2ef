import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Button, describeRequestError, useDialog, useToast } from '@/components/ui';
import { getPackDownloads } from '@/lib/packs/packDownloads';
import { deleteStoredTrip } from '@/lib/trips/tripRepository';
import type { Trip } from '@/lib/trips/types';

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips', { keyPrefix: 'delete' });
  const app = useApp();
  const dialog = useDialog();
  const toast = useToast();
  const router = useRouter();
  const deletion = useMutation({
    async mutationFn() {
      await deleteStoredTrip(app, trip.id);
      await getPackDownloads(app).deletePacks(trip.id);
    },
    onSuccess: () => {
      router.dismissTo('/trips');
      toast.show({ message: t('done') });
    },
    onError: (error) => toast.show({ message: describeRequestError(error), tone: 'error' }),
  });

  async function confirmDeletion() {
    const isConfirmed = await dialog.confirm({
      title: t('title', { name: trip.name }),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }
  return (
    <Button
      label={t('action')}
      icon="trash-outline"
      variant="plain"
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
