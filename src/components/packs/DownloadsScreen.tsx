import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp, useIsPro, useServices } from '@/components/app/runtimeContext';
import { RouteThumbnail } from '@/components/routes/RouteThumbnail';
import {
  Banner,
  IconButton,
  IconTile,
  Screen,
  SkeletonList,
  StatRow,
  StatusView,
} from '@/components/ui';
import { decodePolyline } from '@/lib/geo/polyline';
import { getPackStore, listTripPacks, type TripPacks } from '@/lib/packs/packStore';
import { formatBytes } from '@/lib/units';

import { PackCard } from './PackCard';
import { usePack } from './usePack';

const THUMBNAIL_SIZE = 60;

function StorageSummary({ tripPacks }: { tripPacks: TripPacks[] }) {
  const { t } = useTranslation('packs');
  const { files } = useServices();
  const usedBytes = tripPacks.reduce(
    (sum, { ready, partial }) => sum + (ready?.sizeBytes ?? 0) + (partial?.verifiedBytes ?? 0),
    0,
  );
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: files.getFreeBytes,
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  return (
    <StatRow
      items={[
        { label: t('storage.used'), value: formatBytes(usedBytes) },
        { label: t('storage.free'), value: freeBytes === undefined ? '–' : formatBytes(freeBytes) },
      ]}
    />
  );
}

function PackThumbnail({ outlinePolyline }: { outlinePolyline?: string }) {
  if (outlinePolyline === undefined) {
    return <IconTile icon="cloud-download-outline" tone="accent" size={THUMBNAIL_SIZE} />;
  }
  const points = decodePolyline(outlinePolyline);
  const ends = [points[0], points[points.length - 1]];
  return <RouteThumbnail routePoints={points} stops={ends} size={THUMBNAIL_SIZE} />;
}

function DownloadCard({ packs: { tripId, tripName, ready } }: { packs: TripPacks }) {
  const { t } = useTranslation('packs');
  const pack = usePack({ id: tripId, name: tripName });
  return (
    <PackCard
      pack={pack}
      title={tripName}
      leading={<PackThumbnail outlinePolyline={ready?.outlinePolyline} />}
      trailing={
        ready && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('action.delete', { name: tripName })}
            onPress={pack.confirmDeletion}
          />
        )
      }
    />
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation('packs');
  const isPro = useIsPro();
  const state = useStore(getPackStore(useApp()).store);
  const tripPacks = listTripPacks(state).sort((first, second) =>
    first.tripName.localeCompare(second.tripName),
  );
  const hasPacks = tripPacks.length > 0;
  return (
    <Screen title={t('title')}>
      {!state.isLoaded && <SkeletonList rowCount={2} />}
      {state.isLoaded && !hasPacks && (
        <StatusView
          icon="cloud-download-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.navigate('/trips') }}
        />
      )}
      {hasPacks && !isPro && (
        <Banner
          tone="warning"
          message={t('expired')}
          action={{ label: t('renew'), onPress: () => router.push('/upgrade') }}
        />
      )}
      {hasPacks && <StorageSummary tripPacks={tripPacks} />}
      {tripPacks.map((packs) => (
        <DownloadCard key={packs.tripId} packs={packs} />
      ))}
    </Screen>
  );
}
