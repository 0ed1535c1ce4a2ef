import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenList, StatusView } from '@/components/ui';

import { CampgroundCard, CampgroundCardSkeletons } from './CampgroundCard';
import { LoadFailure } from './LoadFailure';
import { useBrowseState } from './useBrowseState';
import { useDirectory } from './useDirectory';
import { useSavedCampgrounds } from './useSavedCampgrounds';

export function SavedParksScreen() {
  const { t } = useTranslation('campgrounds');
  const { index, status, syncError, synchronize } = useDirectory();
  const { query, savedIds } = useSavedCampgrounds();
  const position = useBrowseState((state) => state.position);
  const campgrounds = savedIds.flatMap((id) => index.getById(id) ?? []);

  function renderEmptyState() {
    const isMissingSummaries = savedIds.length > 0 && status !== 'complete';
    if (query.error) return <LoadFailure error={query.error} onRetry={query.refetch} />;
    if (isMissingSummaries && syncError)
      return <LoadFailure error={syncError} onRetry={synchronize} />;
    if (query.isPending || isMissingSummaries) return <CampgroundCardSkeletons />;
    return (
      <StatusView
        icon="bookmark-outline"
        title={t('saved.emptyTitle')}
        message={t('saved.emptyMessage')}
        action={{ label: t('saved.browse'), onPress: () => router.dismissTo('/') }}
      />
    );
  }

  if (campgrounds.length === 0)
    return <Screen title={t('saved.title')}>{renderEmptyState()}</Screen>;
  return (
    <Screen
      title={t('saved.title')}
      subtitle={t('list.count', { count: campgrounds.length })}
      list={
        <ScreenList
          data={campgrounds}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CampgroundCard campground={item} origin={position} />}
        />
      }
    />
  );
}
