import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCampground } from '../../fakes/api/directoryBuilders';
import { createApiError } from '../../fakes/api/fakeApi';
import {
  buildCase,
  buildOverride,
  buildReport,
  buildSuggestion,
  SENDER,
} from '../../fakes/api/moderationBuilders';
import { buildTicket } from '../../fakes/api/support';
import { pressLabel } from '../../support/pressLabel';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

const createModeratorApp = () => createTestApp({ user: { role: 'moderator' } });

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('an RVer who follows a link is refused', async () => {
  renderApp(await createTestApp(), '/moderation/cases');

  expect(await screen.findByText('For moderators only')).toBeTruthy();
});

test('the overview totals the queues', async () => {
  const context = await createModeratorApp();
  const counts = { cases: 2, verifications: 0, suggestions: 1, tickets: 0, reports: 4 };
  context.fakeApi.handle('get', '/moderation/counts', () => counts);

  renderApp(context, '/moderation');

  expect(await screen.findByText('7 items are waiting')).toBeTruthy();
});

test('hiding a review sends the decision and empties the queue', async () => {
  const context = await createModeratorApp();
  const decisions: string[] = [];
  context.fakeApi.handle('get', '/moderation/cases', () => ({
    results: decisions.length === 0 ? [buildCase()] : [],
    next: null,
  }));
  context.fakeApi.handle('post', '/moderation/cases/{id}/decision', ({ body }) => {
    decisions.push(body.decision);
    return undefined;
  });
  renderApp(context, '/moderation/cases');

  await pressButton('Hide');

  expect(await screen.findByText('No flagged content')).toBeTruthy();
  expect(decisions).toEqual(['hide']);
});

test('the next page is added to the queue', async () => {
  const context = await createModeratorApp();
  context.fakeApi.handle('get', '/moderation/cases', ({ query }) =>
    query.cursor
      ? { results: [buildCase({ id: 'case-2', text: 'Second page' })], next: null }
      : { results: [buildCase()], next: 'cursor' },
  );
  renderApp(context, '/moderation/cases');

  await pressButton('Load more');

  expect(await screen.findByText('Second page')).toBeTruthy();
});

test('a reopened queue does not claim to be empty while it loads', async () => {
  const context = await createModeratorApp();
  context.fakeApi.handle('get', '/moderation/cases', () => ({ results: [], next: null }));
  renderApp(context, '/moderation/cases');
  await screen.findByText('No flagged content');
  await pressLabel('Hidden');
  await screen.findByText('Nothing is hidden');
  context.fakeApi.handle('get', '/moderation/cases', () => new Promise<never>(() => {}));

  await pressLabel('Needs review');

  expect(screen.queryByText('No flagged content')).toBeNull();
});

test('a request that another moderator decided says so', async () => {
  const context = await createModeratorApp();
  const { createdAt } = SENDER;
  context.fakeApi.handle('get', '/moderation/verifications', () => ({
    results: [{ id: '1', state: 'pending' as const, message: 'Hello', sender: SENDER, createdAt }],
    next: null,
  }));
  context.fakeApi.handle('post', '/moderation/verifications/{id}/decision', () => {
    throw createApiError(409, 'already_decided');
  });
  renderApp(context, '/moderation/verifications');

  await pressButton('Approve');

  expect(await screen.findByText('Another moderator has already handled this.')).toBeTruthy();
});

test('a reply that fails to send is kept', async () => {
  const context = await createModeratorApp();
  context.fakeApi.handle('get', '/moderation/tickets', () => ({
    results: [{ ...buildTicket(), sender: SENDER }],
    next: null,
  }));
  context.fakeApi.handle('post', '/moderation/tickets/{id}/reply', () => {
    throw createApiError(500, 'server_error');
  });
  renderApp(context, '/moderation/tickets');

  await pressButton('Answer');
  fireEvent.changeText(await screen.findByLabelText('Reply'), 'We fixed it.');
  await pressButton('Send reply');

  expect(await screen.findByText(/That didn’t go through/)).toBeTruthy();
  expect(screen.getByDisplayValue('We fixed it.')).toBeTruthy();
});

test('a report is accepted with the corrected figure and position', async () => {
  const context = await createModeratorApp();
  const acceptReport = jest.fn(buildOverride);
  const reportsPath = '/moderation/restriction-reports';
  context.fakeApi.handle('get', reportsPath, () => ({ results: [buildReport()], next: null }));
  context.fakeApi.handle('post', `${reportsPath}/{report_id}/accept`, acceptReport);
  renderApp(context, '/moderation/reports');

  await pressButton('Review report');
  fireEvent(await screen.findByTestId('map'), 'press', { lat: 38.7, lng: -116.2 });
  await pressButton('Set limit');
  fireEvent.changeText(await screen.findByLabelText('Posted limit, inches'), '0');
  await pressButton('Save limit');

  await screen.findByText('Saved. New routes use it now.');
  const body = { limitM: expect.closeTo(3.353, 3), lat: 38.7, lng: -116.2 };
  expect(acceptReport).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

test('a closed park is reopened', async () => {
  const context = await createModeratorApp();
  let closedParks = [buildCampground({ name: 'Willow RV Park' })];
  const path = '/moderation/closed-parks';
  context.fakeApi.handle('get', path, () => ({ results: closedParks, next: null }));
  context.fakeApi.handle('post', `${path}/{id}/reopen`, (request) => {
    closedParks = closedParks.filter(({ id }) => id !== request.path.id);
    return undefined;
  });
  renderApp(context, '/moderation/closures');

  await pressButton('Reopen');

  expect(await screen.findByText('No closed parks')).toBeTruthy();
});

test('a suggested park beside a listed one carries a warning', async () => {
  const context = await createModeratorApp();
  context.fakeApi.handle('get', '/moderation/suggestions', () => ({
    results: [buildSuggestion({ nearbyParkName: 'Willow Campground' })],
    next: null,
  }));

  renderApp(context, '/moderation/suggestions');

  expect(await screen.findByText(/^Willow Campground is already listed/)).toBeTruthy();
});

test('an alert that is sent again after a failure keeps its id', async () => {
  const context = await createModeratorApp();
  const sentIds: string[] = [];
  context.fakeApi.handle('post', '/traffic', ({ body }) => {
    sentIds.push(body.id);
    throw createApiError(500, 'server_error');
  });
  renderApp(context, '/moderation/alerts/new');
  fireEvent(await screen.findByTestId('map'), 'press', { lat: 38.7, lng: -116.2 });
  await pressButton('Continue');

  await pressButton('Send alert');
  await screen.findByText(/That didn’t go through/);
  await pressButton('Send alert');

  await waitFor(() => expect(sentIds).toEqual([sentIds[0], sentIds[0]]));
});
