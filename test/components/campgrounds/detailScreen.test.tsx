import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveCampgroundDetails } from '@/lib/campgrounds/detailCache';
import { getDirectory } from '@/lib/campgrounds/directory';

import { buildDetail } from '../../fakes/api/directoryBuilders';
import { createDirectoryApp } from '../../support/directoryApp';
import { pressLabel } from '../../support/pressLabel';
import { renderApp } from '../../support/renderApp';

const PARK_URL = '/campgrounds/park-1';

const openReviews = async () => fireEvent.press(await screen.findByText('Reviews'));

test('facts without data read Unknown', async () => {
  renderApp(await createDirectoryApp(), PARK_URL);

  expect(await screen.findAllByText('Unknown')).toHaveLength(4);
});

test('a fact that nobody has reported opens the form that supplies it', async () => {
  const { getPathname } = renderApp(await createDirectoryApp(), PARK_URL);

  fireEvent.press(await screen.findByText('Internet speed'));

  await screen.findByText('How was your stay?');
  expect(getPathname()).toBe(`${PARK_URL}/review`);
});

test('a live event shows another user’s review', async () => {
  const context = await createDirectoryApp();
  renderApp(context, PARK_URL);
  await openReviews();
  await screen.findByText(/Be the first/);

  context.server.addReview({ campgroundId: 'park-1', text: 'Posted from another phone.' });
  act(() =>
    context.services.network.emitLiveEvent({ type: 'campground.changed', campgroundId: 'park-1' }),
  );

  expect(await screen.findByText('Posted from another phone.')).toBeOnTheScreen();
});

test('a newer detail updates the stored summary', async () => {
  const context = await createDirectoryApp();
  const directory = getDirectory(context.app);
  renderApp(context, PARK_URL);
  await screen.findByText('Internet speed');

  context.server.addReview({ campgroundId: 'park-1', overall: 2 });
  act(() =>
    context.services.network.emitLiveEvent({ type: 'campground.changed', campgroundId: 'park-1' }),
  );

  await waitFor(() =>
    expect(directory.store.getState().index.getById('park-1')?.avgRating).toBe(2),
  );
});

test('a detail from an offline pack opens without signal', async () => {
  const context = await createDirectoryApp();
  await saveCampgroundDetails(context.app, [buildDetail({ description: 'Shaded sites.' })]);
  context.setOnline(false);

  renderApp(context, PARK_URL);

  expect(await screen.findByText('Shaded sites.')).toBeOnTheScreen();
});

test('an unlisted park says so', async () => {
  const context = await createDirectoryApp();
  context.server.unlistCampground('park-1');

  renderApp(context, PARK_URL);

  expect(await screen.findByText('This park is no longer listed')).toBeOnTheScreen();
});

test('older reviews load on request, each once', async () => {
  const context = await createDirectoryApp();
  for (let count = 0; count < 22; count++) context.server.addReview({ campgroundId: 'park-1' });
  renderApp(context, PARK_URL);
  await openReviews();

  fireEvent.press(await screen.findByText('Show more reviews'));

  await waitFor(() => expect(screen.getAllByTestId('review-card').length).toBe(22));
});

test('a park saved without signal is listed at once', async () => {
  const context = await createDirectoryApp();
  renderApp(context, PARK_URL);
  await screen.findByText('Internet speed');
  act(() => context.setOnline(false));

  await pressLabel('Save park');
  await screen.findByLabelText('Remove from saved parks');
  act(() => router.push('/saved-parks'));

  expect(await screen.findByLabelText(/^Juniper RV Park/)).toBeOnTheScreen();
});

test('a report reaches the server in plain words', async () => {
  const context = await createDirectoryApp({ verified: false });
  const review = context.server.addReview({ campgroundId: 'park-1' });
  renderApp(context, PARK_URL);
  await openReviews();

  await pressLabel('Report this review');
  await pressLabel('Spam or advertising');
  await pressLabel('Send report');

  await waitFor(() =>
    expect(context.server.flags).toMatchObject([
      { targetId: review.id, reason: 'Spam or advertising' },
    ]),
  );
});
