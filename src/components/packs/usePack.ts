import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp, useIsPro } from '@/components/app/runtimeContext';
import { useDialog, useToast } from '@/components/ui';
import { convertToFailure } from '@/lib/packs/downloadFailure';
import { getPackDownloads } from '@/lib/packs/packDownloads';
import { fetchPackEstimate } from '@/lib/packs/packsApi';
import { describePackStatus, getPackStatus } from '@/lib/packs/packStatus';
import { getPackStore } from '@/lib/packs/packStore';
import { formatBytes } from '@/lib/units';

export interface PackTrip {
  id: string;
  name: string;
}

/**
 * A trip's pack on this device, and its actions. A new `routeId` refreshes the estimate; null
 * means that the trip has no complete route.
 */
export function usePack({ id: tripId, name: tripName }: PackTrip, routeId?: string | null) {
  const { t } = useTranslation('packs');
  const app = useApp();
  const isPro = useIsPro();
  const dialog = useDialog();
  const toast = useToast();
  const downloads = getPackDownloads(app);
  const packs = useStore(getPackStore(app).store, (state) => state.packsByTripId[tripId]);
  const activity = useStore(downloads.store, (state) => state[tripId]);
  const { data: estimate, error: estimateError } = useQuery({
    queryKey: ['packEstimate', tripId, routeId, packs?.ready?.routeId],
    queryFn: ({ signal }) => fetchPackEstimate(app.api, tripId, signal),
    enabled: isPro && routeId !== null,
  });
  const estimateFailure = estimateError && convertToFailure(estimateError);
  const refusal = estimateFailure?.reason === 'tooLarge' ? estimateFailure : null;
  const facts = { packs, activity, estimate };
  const showRemovalError = () => toast.show({ message: t('saveFailed'), tone: 'error' });

  function confirmCellularUse(): Promise<boolean> {
    const partial = packs?.partial;
    const sizeBytes = partial ? partial.sizeBytes - partial.verifiedBytes : estimate?.sizeBytes;
    return dialog.confirm({
      title: t('cellular.title'),
      message: sizeBytes
        ? t('cellular.message', { size: formatBytes(sizeBytes) })
        : t('cellular.messageWithoutSize'),
      confirmLabel: t('cellular.confirm'),
    });
  }

  return {
    packs,
    status: getPackStatus(facts),
    description: describePackStatus(facts),
    failure: activity?.status === 'failed' ? activity.failure : refusal,
    canDownload: routeId !== null && refusal === null,
    async start() {
      const isCellular = await app.services.network.isCellular();
      if (isCellular && !(await confirmCellularUse())) return;
      await downloads.startDownload({ tripId, tripName, allowsCellular: isCellular });
    },
    pause: () => downloads.pauseDownload(tripId),
    cancel: () => downloads.cancelDownload(tripId).catch(showRemovalError),
    async confirmDeletion() {
      const isConfirmed = await dialog.confirm({
        title: t('delete.title'),
        message: t('delete.message', { name: tripName }),
        confirmLabel: t('delete.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) await downloads.deletePacks(tripId).catch(showRemovalError);
    },
  };
}

export type Pack = ReturnType<typeof usePack>;
