import { submitReview } from '@/lib/reviews/contributions';
import { createReviewSchema, getReviewValues } from '@/lib/reviews/forms';
import { overlayReviews } from '@/lib/reviews/overlays';

import { buildReview } from '../../fakes/api/directoryBuilders';
import { createDirectoryApp } from '../../support/directoryApp';

const PHOTOS = [1, 2].map((number) => ({ id: `photo-${number}`, path: `${number}.jpg` }));
const REVIEW = createReviewSchema('imperial').parse({
  ...getReviewValues(),
  overall: 4,
  text: 'Level sites and quiet nights.',
  photos: PHOTOS,
});

async function queueReviewOffline() {
  const context = await createDirectoryApp();
  PHOTOS.forEach(({ path }) => context.services.photos.storedPaths.add(path));
  context.setOnline(false);
  await submitReview(context.app, context.park, 'mine', REVIEW);
  return { ...context, getWrites: () => context.app.queue.store.getState().writes };
}

async function queueRefusedReview() {
  const context = await queueReviewOffline();
  context.server.addReview({ campgroundId: 'park-1', userId: context.app.userId });
  context.setOnline(true);
  await context.app.queue.flush();
  return context;
}

test('a review and its photos arrive after a restart, and the files are deleted', async () => {
  const { server, services, fakeApi, restartApp } = await queueReviewOffline();

  const { app } = await restartApp();
  fakeApi.isReachable = true;
  await app.queue.flush();

  expect(server.reviews.map(({ photos }) => photos.length)).toEqual([2]);
  expect(services.photos.storedPaths.size).toBe(0);
});

test('the photos of a refused review wait for it', async () => {
  const { getWrites } = await queueRefusedReview();

  expect(getWrites().map(({ failure }) => failure?.code)).toEqual([
    'review_too_soon',
    undefined,
    undefined,
  ]);
});

test('discarding a refused review discards its photos', async () => {
  const { app, services, getWrites } = await queueRefusedReview();

  await app.queue.discard('mine');
  await app.queue.flush();

  expect(getWrites()).toEqual([]);
  expect(services.photos.storedPaths.size).toBe(0);
});

test('an edit that drops a photo deletes only that file', async () => {
  const { app, park, services } = await queueReviewOffline();

  await submitReview(app, park, 'mine', { ...REVIEW, photos: [PHOTOS[1]] });

  expect([...services.photos.storedPaths]).toEqual(['2.jpg']);
});

test('a queued review shows only on its own park', async () => {
  const { app, getWrites } = await queueReviewOffline();

  const counts = ['park-1', 'park-2'].map(
    (id) => overlayReviews([], getWrites(), id, app.getUser()).length,
  );

  expect(counts).toEqual([1, 0]);
});

test('a review whose response was lost shows once', async () => {
  const { app, getWrites } = await queueReviewOffline();
  const storedReview = buildReview({ id: 'mine' });

  expect(overlayReviews([storedReview], getWrites(), 'park-1', app.getUser())).toEqual([
    { item: storedReview },
  ]);
});
