import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';

export function openLocation(label: string, { lat, lng }: LatLng): void {
  router.push({ pathname: '/moderation/location', params: { label, lat, lng } });
}

export function LocationButton({ label, position }: { label: string; position: LatLng }) {
  const { t } = useTranslation('moderation');
  return (
    <IconButton
      icon="map-outline"
      variant="filled"
      label={t('showOnMap')}
      onPress={() => openLocation(label, position)}
    />
  );
}

export function ParkButton({ campgroundId }: { campgroundId: string }) {
  const { t } = useTranslation('moderation');
  return (
    <IconButton
      icon="open-outline"
      variant="filled"
      label={t('openPark')}
      onPress={() => router.push(`/campgrounds/${campgroundId}`)}
    />
  );
}
