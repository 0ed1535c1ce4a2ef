import { fireEvent, screen } from '@testing-library/react-native';

import { getPackDownloads } from '@/lib/packs/packDownloads';

import { addPackEndpoints } from '../../fakes/api/packs';
import { buildRoute } from '../../fakes/api/routes';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

async function createAppWithPack(proExpiresAt = '2999-01-01T00:00:00Z') {
  const context = await createTestApp({ user: { pro: true, proExpiresAt } });
  const server = addPackEndpoints(context.fakeApi);
  const request = { tripId: 'trip-1', tripName: 'Desert loop', allowsCellular: false };
  await getPackDownloads(context.app).startDownload(request);
  return { ...context, server };
}

test('deleting a pack asks first, and frees its storage', async () => {
  const context = await createAppWithPack();
  renderApp(context, '/downloads');

  fireEvent.press(await screen.findByLabelText('Delete offline maps for Desert loop'));
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('No offline maps yet')).toBeTruthy();
  expect(context.services.files.contents.size).toBe(0);
});

test('a changed route offers an update', async () => {
  const context = await createAppWithPack();
  context.server.replacePack({ route: buildRoute({ id: 'route-2' }) });
  renderApp(context, '/downloads');

  fireEvent.press(await screen.findByText('Update'));

  expect(await screen.findByText(/^Ready offline/)).toBeTruthy();
});

test('nothing is downloaded over cellular data until the user agrees', async () => {
  const context = await createAppWithPack();
  context.server.replacePack({ route: buildRoute({ id: 'route-2' }) });
  context.server.requestedOffsets = [];
  context.services.network.state.isCellular = true;
  renderApp(context, '/downloads');

  fireEvent.press(await screen.findByText('Update'));
  await screen.findByText('Use cellular data?');
  expect(context.server.requestedOffsets).toEqual([]);
  fireEvent.press(screen.getByText('Download now'));

  expect(await screen.findByText(/^Ready offline/)).toBeTruthy();
});

test('an expired member keeps the pack and is told what it no longer does', async () => {
  renderApp(await createAppWithPack('2020-01-01T00:00:00Z'), '/downloads');

  expect(await screen.findByText(/routing needs a signal/)).toBeTruthy();
  expect(screen.getByText('Desert loop')).toBeTruthy();
});
