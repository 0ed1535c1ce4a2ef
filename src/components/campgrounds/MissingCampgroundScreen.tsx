import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, Skeleton, SkeletonGroup, StatusView } from '@/components/ui';
import { radii } from '@/lib/theme';

import { LoadFailure } from './LoadFailure';
import type { CampgroundState } from './useCampground';

function MissingCampgroundStatus({ isUnlisted, isLoading, error, refetch }: CampgroundState) {
  const { t } = useTranslation('campgrounds');
  if (isUnlisted) {
    return (
      <StatusView
        icon="trail-sign-outline"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
        action={{ label: t('saved.browse'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  if (!isLoading) return <LoadFailure error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton height={220} radius={radii.lg} />
      <Skeleton height={48} radius={radii.md} />
      <Skeleton height={160} radius={radii.lg} />
    </SkeletonGroup>
  );
}

/** Stands in for any screen about a campground of which the phone knows nothing yet. */
export function MissingCampgroundScreen({
  title,
  state,
}: {
  title: string;
  state: CampgroundState;
}) {
  return (
    <Screen title={title}>
      <MissingCampgroundStatus {...state} />
    </Screen>
  );
}
