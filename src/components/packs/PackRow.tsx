import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton, IconTile } from '@/components/ui';

import { PackCard } from './PackCard';
import { type PackTrip, usePack } from './usePack';

interface PackRowProps {
  trip: PackTrip;
  /** Null while the trip has no complete route. */
  route: { id: string } | null;
}

/** The offline maps of one trip, for its overview. */
export function PackRow({ trip, route }: PackRowProps) {
  const { t } = useTranslation('packs');
  const pack = usePack(trip, route?.id ?? null);
  const isReady = pack.status === 'ready';
  return (
    <PackCard
      pack={pack}
      title={t('title')}
      leading={
        <IconTile
          icon={isReady ? 'cloud-done-outline' : 'cloud-download-outline'}
          tone={isReady ? 'success' : 'accent'}
          size={44}
        />
      }
      trailing={
        pack.packs?.ready && (
          <IconButton
            icon="chevron-forward"
            color="textMuted"
            label={t('action.manage')}
            onPress={() => router.push('/downloads')}
          />
        )
      }
    />
  );
}
