import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSyncedDirectoryApp } from '../../support/directoryApp';
import { pressLabel } from '../../support/pressLabel';
import { renderApp } from '../../support/renderApp';

const PARK_URL = '/campgrounds/park-1';
const TEXT = 'Level sites and very quiet nights.';

const typeText = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function fillReview(text = TEXT) {
  await pressLabel('Write review');
  await typeText('Your review', text);
  await pressLabel('Overall: 4 stars');
}

test('an unverified user asks for verification, and the request shows as pending', async () => {
  renderApp(await createSyncedDirectoryApp({ verified: false }), PARK_URL);
  await pressLabel('Add tip');
  await pressLabel('Request verification');

  await typeText('How do you RV?', 'Full time in a fifth wheel.');
  await pressLabel('Send request');

  expect(await screen.findByText('Your request is in')).toBeOnTheScreen();
});

test('text that is too short names the field and stays', async () => {
  renderApp(await createSyncedDirectoryApp(), PARK_URL);
  await fillReview('Nice');

  await pressLabel('Post review');

  expect(await screen.findByText('Your review needs at least 20 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nice')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const context = await createSyncedDirectoryApp();
  const { unmount } = renderApp(context, PARK_URL);
  await fillReview();
  unmount();

  renderApp(await context.restartApp(), `${PARK_URL}/review`);

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('a posted tip leaves no draft', async () => {
  const context = await createSyncedDirectoryApp();
  renderApp(context, PARK_URL);
  await pressLabel('Add tip');
  await typeText('Your tip', 'Try the diner.');
  await pressLabel('Post tip');
  await screen.findByTestId('tip-card');

  await pressLabel('Add tip');

  expect(await screen.findByLabelText('Your tip')).toHaveDisplayValue('');
});

test('a review posted offline is Pending until the connection returns', async () => {
  const context = await createSyncedDirectoryApp();
  renderApp(context, PARK_URL);
  await fillReview();
  act(() => context.setOnline(false));

  await pressLabel('Post review');
  await screen.findByText('Pending');
  act(() => context.setOnline(true));

  await screen.findByTestId('rating-summary');
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
});

test('an accepted review is thanked for', async () => {
  renderApp(await createSyncedDirectoryApp(), PARK_URL);
  await fillReview();

  await pressLabel('Post review');

  expect(await screen.findByText('Thanks for your review')).toBeOnTheScreen();
});

test('a refused review is announced as refused', async () => {
  const context = await createSyncedDirectoryApp();
  renderApp(context, PARK_URL);
  await fillReview();
  context.server.addReview({ campgroundId: 'park-1', userId: 'user-1' });

  await pressLabel('Post review');

  expect(await screen.findByText('Review not posted')).toBeOnTheScreen();
});

test('a refused review keeps its text, and an edit sends it again', async () => {
  const context = await createSyncedDirectoryApp();
  renderApp(context, PARK_URL);
  await fillReview();
  const earlierReview = context.server.addReview({ campgroundId: 'park-1', userId: 'user-1' });
  await pressLabel('Post review');

  await pressLabel('Edit');
  fireEvent.changeText(await screen.findByDisplayValue(TEXT), `${TEXT} Edited.`);
  Object.assign(earlierReview, { createdAt: '2020-01-01T00:00:00Z' });
  await pressLabel('Send again');

  await waitFor(() => expect(context.server.reviews[0].text).toBe(`${TEXT} Edited.`));
});

test('a second review within 30 days gets a date instead of the form', async () => {
  const context = await createSyncedDirectoryApp();
  context.server.addReview({ campgroundId: 'park-1', userId: 'user-1' });
  renderApp(context, PARK_URL);
  await screen.findByText('Internet speed');

  await pressLabel('Write review');

  expect(await screen.findByText(/You can post a new review on/)).toBeOnTheScreen();
});

test('a photo that is too large is refused with the limits', async () => {
  const context = await createSyncedDirectoryApp();
  context.services.photos.state.nextSelection = { paths: [], refusals: ['tooLarge'] };
  renderApp(context, `${PARK_URL}/review`);

  await pressLabel('Add photos');

  expect(await screen.findByText(/under 15 MB and 50 megapixels/)).toBeOnTheScreen();
});

test('a correction sends the changed field', async () => {
  const context = await createSyncedDirectoryApp();
  renderApp(context, `${PARK_URL}/correction`);

  await pressLabel('Good Sam');
  await pressLabel('Send correction');

  await waitFor(() =>
    expect(context.server.corrections).toEqual([
      { id: expect.any(String), campgroundId: 'park-1', discounts: ['goodSam'] },
    ]),
  );
});

test('a suggestion sends the point that was tapped', async () => {
  const context = await createSyncedDirectoryApp();
  renderApp(context, '/campgrounds/suggest');

  await typeText('Park name', 'Willow RV Park');
  fireEvent(await screen.findByTestId('map'), 'press', { lat: 38.7, lng: -116.1 });
  await pressLabel('Send suggestion');

  await waitFor(() =>
    expect(context.server.suggestions).toMatchObject([
      { name: 'Willow RV Park', lat: 38.7, lng: -116.1 },
    ]),
  );
});
