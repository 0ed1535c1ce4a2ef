import { useTranslation } from 'react-i18next';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import type { DetailTabProps } from '@/components/campgrounds/detail/tabProps';
import { openCampgroundForm } from '@/components/campgrounds/navigation';
import { Button, StatusView } from '@/components/ui';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import { overlayReviews } from '@/lib/reviews/overlays';

import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { useOlderItems } from './useOlderItems';

export function ReviewsTab({ campground, detail, placeholder }: DetailTabProps) {
  const { t } = useTranslation(['reviews', 'campgrounds']);
  const { api } = useApp();
  const { id } = campground;
  const { items, loadMoreButton } = useOlderItems({
    queryKey: [...getDetailQueryKey(id), 'reviews'],
    newestItems: detail?.reviews ?? [],
    hasOlderItems: detail?.hasMoreReviews ?? false,
    buttonLabel: t('list.moreReviews'),
    fetchPage: (cursor, signal) =>
      api.get('/campgrounds/{id}/reviews', { path: { id }, query: { cursor }, signal }),
  });
  const reviews = overlayReviews(items, useQueuedWrites(), id, useUser());
  const writeAction = {
    label: t('campgrounds:actions.writeReview'),
    onPress: () => openCampgroundForm(campground, 'review'),
  };

  if (detail && reviews.length === 0) {
    return (
      <StatusView
        icon="star-outline"
        title={t('list.emptyReviewsTitle')}
        message={t('list.emptyReviewsMessage')}
        secondaryAction={writeAction}
      />
    );
  }
  return (
    <>
      {detail && <RatingSummary detail={detail} />}
      <Button {...writeAction} icon="star-outline" variant="secondary" />
      {reviews.map((review) => (
        <ReviewCard key={review.item.id} {...review} />
      ))}
      {detail ? loadMoreButton : placeholder}
    </>
  );
}
