import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { Badge } from '@/components/ui';
import { getPackStore } from '@/lib/packs/packStore';

/** Says that a trip has maps on this device, or an unfinished download. Otherwise it is empty. */
export function PackBadge({ tripId }: { tripId: string }) {
  const { t } = useTranslation('packs', { keyPrefix: 'badge' });
  const packs = useStore(getPackStore(useApp()).store, (state) => state.packsByTripId[tripId]);
  if (!packs) return null;
  return packs.ready ? (
    <Badge tone="success" icon="cloud-done-outline" label={t('ready')} />
  ) : (
    <Badge tone="warning" icon="cloud-download-outline" label={t('partial')} />
  );
}
