import { getDetailQueryKey, saveCampgroundDetails } from '@/lib/campgrounds/detailCache';
import { SAVED_QUERY_KEY, setCampgroundSaved } from '@/lib/campgrounds/savedCampgrounds';
import { submitReview, submitTip } from '@/lib/reviews/contributions';
import { createReviewSchema, getReviewValues } from '@/lib/reviews/forms';

import { buildDetail } from '../../fakes/api/directoryBuilders';
import { createDirectoryApp } from '../../support/directoryApp';

const TEXT = 'Level sites and quiet nights.';

/** No screen is open, so nothing refetches: the cache holds only what the write stored. */
async function createAppWithStoredDetail() {
  const context = await createDirectoryApp();
  await saveCampgroundDetails(context.app, [buildDetail()]);
  return context;
}

test('an accepted review is stored without a refetch', async () => {
  const { app, park } = await createAppWithStoredDetail();
  const values = { ...getReviewValues(), overall: 4, text: TEXT };

  await submitReview(app, park, 'mine', createReviewSchema('imperial').parse(values));
  await app.queue.flush();

  expect(await app.cache.read(getDetailQueryKey(park.id))).toMatchObject({
    reviews: [{ id: 'mine', text: TEXT }],
  });
});

test('an accepted tip is stored without a refetch', async () => {
  const { app, park } = await createAppWithStoredDetail();

  await submitTip(app, park, 'mine', { category: 'do', text: TEXT });
  await app.queue.flush();

  expect(await app.cache.read(getDetailQueryKey(park.id))).toMatchObject({
    tips: [{ id: 'mine', text: TEXT }],
  });
});

test('an accepted save is stored without a refetch', async () => {
  const { app, park } = await createAppWithStoredDetail();

  await setCampgroundSaved(app, park, true);
  await app.queue.flush();

  expect(await app.cache.read(SAVED_QUERY_KEY)).toEqual({ campgroundIds: [park.id] });
});
