import { format, isFuture } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Screen, StatusView, useGoBack, useUnitSystem } from '@/components/ui';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import { selectQueuedPhotos, selectWrites, submitReview } from '@/lib/reviews/contributions';
import { createReviewSchema, getReviewValues } from '@/lib/reviews/forms';

import { CampgroundFormGuard } from './CampgroundFormGuard';
import { ContributionForm } from './ContributionForm';
import { ReviewFields } from './ReviewFields';

function ReviewForm({ campground, detail }: { campground: Campground; detail?: CampgroundDetail }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'review' });
  const app = useApp();
  const goBack = useGoBack();
  const unitSystem = useUnitSystem();
  const { writeId } = useLocalSearchParams<{ writeId?: string }>();

  // Decided once: a form that is open must not be taken away, least of all by its own submission.
  const [waitMessage] = useState(() => {
    const allowedAt = detail?.nextReviewAllowedAt;
    if (allowedAt && isFuture(allowedAt))
      return t('tooSoonMessage', { date: format(allowedAt, 'PP') });
    const reviewWrites = selectWrites(app.queue.store.getState().writes, 'review');
    const isQueued = reviewWrites.some(
      ({ body, failure }) => body.campgroundId === campground.id && failure === null,
    );
    return isQueued ? t('pendingMessage') : null;
  });

  if (waitMessage !== null && writeId === undefined) {
    return (
      <Screen title={t('title')} subtitle={campground.name}>
        <StatusView
          icon="calendar-outline"
          title={t('tooSoonTitle')}
          message={waitMessage}
          action={{ label: t('backToPark'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <ContributionForm
      kind="review"
      campgroundId={campground.id}
      title={t('title')}
      subtitle={campground.name}
      submitLabel={t('submit')}
      successMessage={t('success')}
      schema={createReviewSchema(unitSystem)}
      getValues={(write) =>
        getReviewValues(
          write?.body,
          write && selectQueuedPhotos(app.queue.store.getState().writes, write.id),
        )
      }
      onSubmit={(id, review) => submitReview(app, campground, id, review)}
    >
      {({ control }) => <ReviewFields control={control} />}
    </ContributionForm>
  );
}

export function ReviewScreen({ campgroundId }: { campgroundId: string }) {
  const { t } = useTranslation('reviews');
  return (
    <CampgroundFormGuard title={t('review.title')} campgroundId={campgroundId}>
      {(campground, detail) => <ReviewForm campground={campground} detail={detail} />}
    </CampgroundFormGuard>
  );
}
