import type { Schemas } from '../api/types';
import type { App } from '../app';
import { getDetailQueryKey } from '../campgrounds/detailCache';
import type { Campground } from '../campgrounds/types';
import { i18n } from '../i18n';
import type { NewWrite, QueuedWrite } from '../queue/types';
import type { CorrectionInput, ReviewInput, SuggestionInput, TipValues } from './forms';
import type { LocalPhoto } from './types';

/** The request body of each kind of queued write. */
export interface ContributionBodies {
  review: Schemas['ReviewRequest'];
  reviewPhoto: { id: string };
  tip: Schemas['TipRequest'];
  flag: Schemas['FlagRequest'];
  suggestion: Schemas['SuggestionRequest'];
  correction: Schemas['CorrectionRequest'];
  verification: Schemas['VerificationRequest'];
}
export type ContributionKind = keyof ContributionBodies;
export type ContributionWrite<Kind extends ContributionKind> = QueuedWrite & {
  body: ContributionBodies[Kind];
};

type CampgroundReference = Pick<Campground, 'id' | 'name'>;

const t = i18n.getFixedT(null, 'reviews');

export function selectWrites<Kind extends ContributionKind>(
  writes: QueuedWrite[],
  kind: Kind,
): ContributionWrite<Kind>[] {
  return writes.filter((write): write is ContributionWrite<Kind> => write.kind === kind);
}

export function selectQueuedPhotos(writes: QueuedWrite[], reviewId: string): LocalPhoto[] {
  return selectWrites(writes, 'reviewPhoto').flatMap(({ id, resourceKey, attachment }) =>
    resourceKey === reviewId && attachment ? [{ id, path: attachment.uri }] : [],
  );
}

function enqueueContribution<Kind extends ContributionKind>(
  app: App,
  kind: Kind,
  write: Omit<NewWrite, 'id' | 'kind' | 'method'> & { body: ContributionBodies[Kind] },
): Promise<void> {
  return app.queue.enqueue({ ...write, id: write.body.id, kind, method: 'post' });
}

/** Queues the review, then its photos. Submitting the same `id` again replaces both. */
export async function submitReview(
  app: App,
  campground: CampgroundReference,
  id: string,
  { photos, ...review }: ReviewInput,
): Promise<void> {
  const sharedFields = { resourceKey: id, invalidatedKeys: [getDetailQueryKey(campground.id)] };
  for (const queuedPhoto of selectQueuedPhotos(app.queue.store.getState().writes, id)) {
    if (!photos.some((photo) => photo.id === queuedPhoto.id))
      await app.queue.discard(queuedPhoto.id);
  }
  await enqueueContribution(app, 'review', {
    ...sharedFields,
    title: t('writeTitles.review', { name: campground.name }),
    url: '/reviews',
    body: { ...review, id, campgroundId: campground.id },
    editHref: `/campgrounds/${campground.id}/review?writeId=${id}`,
  });
  for (const photo of photos) {
    await enqueueContribution(app, 'reviewPhoto', {
      ...sharedFields,
      title: t('writeTitles.photo', { name: campground.name }),
      url: `/reviews/${id}/photos`,
      body: { id: photo.id },
      attachment: { field: 'file', uri: photo.path, name: `${photo.id}.jpg`, type: 'image/jpeg' },
    });
  }
}

export function submitTip(
  app: App,
  campground: CampgroundReference,
  id: string,
  tip: TipValues,
): Promise<void> {
  return enqueueContribution(app, 'tip', {
    title: t('writeTitles.tip', { name: campground.name }),
    url: '/tips',
    body: { ...tip, id, campgroundId: campground.id },
    editHref: `/campgrounds/${campground.id}/tip?writeId=${id}`,
    invalidatedKeys: [getDetailQueryKey(campground.id)],
  });
}

export function submitFlag(app: App, flag: Schemas['FlagRequest']): Promise<void> {
  return enqueueContribution(app, 'flag', {
    title: t(`writeTitles.flag.${flag.targetType}`),
    url: '/flags',
    body: flag,
  });
}

export function submitSuggestion(
  app: App,
  id: string,
  { position, ...facts }: SuggestionInput,
): Promise<void> {
  return enqueueContribution(app, 'suggestion', {
    title: t('writeTitles.suggestion', { name: facts.name }),
    url: '/suggestions',
    body: { ...facts, ...position, id },
    editHref: `/campgrounds/suggest?writeId=${id}`,
  });
}

export function submitCorrection(
  app: App,
  campground: CampgroundReference,
  id: string,
  changes: CorrectionInput,
): Promise<void> {
  return enqueueContribution(app, 'correction', {
    title: t('writeTitles.correction', { name: campground.name }),
    url: '/corrections',
    body: { ...changes, id, campgroundId: campground.id },
    editHref: `/campgrounds/${campground.id}/correction?writeId=${id}`,
  });
}

export function submitVerification(app: App, id: string, message: string): Promise<void> {
  return enqueueContribution(app, 'verification', {
    title: t('writeTitles.verification'),
    url: '/verification-requests',
    body: { id, message },
    editHref: `/verification?writeId=${id}`,
  });
}
